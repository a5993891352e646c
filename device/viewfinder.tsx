import { type BarcodeScanningResult, CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { boxAround, type SeenCode, type Size } from '@/utils/aiming';

export interface ViewfinderProps {
  /** Of the parent, which it fills. */
  size: Size;
  isTorchOn: boolean;
  onCodes(codes: SeenCode[]): void;
  onFailure(): void;
}

// A phone reports one code at a time, so a second one in view is heard of a moment later.
const GATHER_MS = 100;

export function Viewfinder({ size, isTorchOn, onCodes, onFailure }: ViewfinderProps): ReactNode {
  const gathered = useRef<SeenCode[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function gather({ data, cornerPoints }: BarcodeScanningResult): void {
    // A code that comes without corners must still get its holder in.
    const box = cornerPoints?.length ? boxAround(cornerPoints) : { ...size, x: 0, y: 0 };
    if (gathered.current.push({ text: data, box }) === 1)
      timer.current = setTimeout(() => onCodes(gathered.current.splice(0)), GATHER_MS);
  }

  // No `autofocus`: on a phone, "on" focuses once and then locks.
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={gather}
      onMountError={onFailure}
    />
  );
}

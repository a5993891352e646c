import { create } from 'qrcode';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { QR_STYLE } from '@/utils/ticketSheet';

interface Props {
  code: string;
  label: string;
  /** The most room that the code and its margin may take. */
  room: number;
}

export function TicketQr({ code, label, room }: Props): ReactNode {
  const modules = useMemo(() => create(code, QR_STYLE).modules.size, [code]);
  // Whole pixels keep the edges sharp.
  const moduleSize = Math.floor(room / (modules + 2 * QR_STYLE.margin));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      className="bg-white"
      style={{ padding: moduleSize * QR_STYLE.margin }}
    >
      <QRCode value={code} size={moduleSize * modules} ecl={QR_STYLE.errorCorrectionLevel} />
    </View>
  );
}

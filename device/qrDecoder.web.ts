import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the camera module fetches its decoder from a CDN, and is silent when that fails. */
export async function loadQrDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would remember the failure.
    purgeZXingModule();
    throw error;
  }
}

const overrides = { locateFile: (): string => Asset.fromModule(decoderFile).uri };

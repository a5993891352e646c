import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { toBuffer } from 'qrcode';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { QR_STYLE } from '@/utils/ticketSheet';

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm')),
  },
});

export const drawQr = (text) => toBuffer(text, { ...QR_STYLE, scale: 8 });

export const readQrCodes = (png) => readBarcodes(png, { formats: ['QRCode'] });

/** A one-frame video of a picture, for Chromium's own fake camera. */
export async function asVideo(png) {
  const luma = await sharp(png)
    .resize(640, 480, { fit: 'contain', background: '#222' })
    .flatten()
    .greyscale()
    .raw()
    .toBuffer();
  return Buffer.concat([
    Buffer.from('YUV4MPEG2 W640 H480 F15:1 Ip A1:1 C420jpeg\nFRAME\n'),
    luma,
    Buffer.alloc(luma.length / 2, 128),
  ]);
}

import { toCanvas } from 'qrcode';
import { colors } from '@/theme/tokens';
import { QR_STYLE } from '@/utils/ticketSheet';
import { saveFile } from './documents';
import type { TicketPicture } from './ticketPicture';

const [WIDTH, MARGIN, BAND_HEIGHT] = [900, 40, 110];

function wrap(pen: CanvasRenderingContext2D, text: string): string[] {
  const lines: string[] = [];
  for (const word of text.split(/\s+/)) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && pen.measureText(longer).width <= WIDTH - 2 * MARGIN)
      lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

/** Gives the height that the ticket took. */
function draw(pen: CanvasRenderingContext2D, picture: TicketPicture, qr: HTMLCanvasElement): number {
  let top = 32;
  function write(text: string, size: number, weight: number, color: string): void {
    Object.assign(pen, { font: `${weight} ${size}px system-ui, sans-serif`, fillStyle: color });
    for (const line of wrap(pen, text)) {
      pen.fillText(line, WIDTH / 2, top, WIDTH - 2 * MARGIN);
      top += size * 1.35;
    }
  }

  Object.assign(pen, { textAlign: 'center', textBaseline: 'top', fillStyle: colors.surface });
  pen.fillRect(0, 0, WIDTH, pen.canvas.height);
  pen.fillStyle = picture.bandColor;
  pen.fillRect(0, 0, WIDTH, BAND_HEIGHT);
  write(picture.kind, 48, 600, colors.surface);
  pen.drawImage(qr, (WIDTH - qr.width) / 2, BAND_HEIGHT);
  top = BAND_HEIGHT + qr.height;
  write(picture.name, 68, 700, colors.ink);
  write(picture.number, 48, 600, colors.ink);
  for (const line of picture.lines) write(line, 38, 400, colors.secondary);
  return top + MARGIN;
}

export async function saveTicketPicture(picture: TicketPicture): Promise<void> {
  const qr = await toCanvas(picture.code, { ...QR_STYLE, scale: 20 });
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH });
  const pen = canvas.getContext('2d')!;
  // The first drawing only measures, since setting the height clears the canvas.
  canvas.height = draw(pen, picture, qr);
  draw(pen, picture, qr);
  const png = await (await fetch(canvas.toDataURL())).arrayBuffer();
  await saveFile(`${picture.name} ${picture.number}.png`, png, 'image/png');
}

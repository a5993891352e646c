import { File } from 'expo-file-system';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { TicketFace } from '@/utils/ticketWords';
import { saveFile } from './documents';

export interface TicketPicture extends TicketFace {
  code: string;
  bandColor: string;
}

/** A phone takes the picture of `face`, the view that shows the ticket. A browser draws it anew. */
export async function saveTicketPicture(
  { name, number }: TicketPicture,
  face: RefObject<View | null>,
): Promise<void> {
  const uri = await captureRef(face);
  // iOS answers with a bare path.
  const bytes = await new File(uri.replace(/^\//, 'file:///')).arrayBuffer();
  releaseCapture(uri);
  await saveFile(`${name} ${number}.png`, bytes, 'image/png');
}

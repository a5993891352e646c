import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@/utils/fileName';
import { type Paper, PAPERS } from '@/utils/printedPage';
import { usualPaper } from './paper';

// Another app may read a shared file late, so these stay until sign-out.
const outbox = new Directory(Paths.cache, 'outbox');

function outgoing(name: string): File {
  outbox.create({ idempotent: true });
  return new File(outbox, safeFileName(name));
}

/** The share sheet offers both printing and sending. */
export async function printOrShare(html: string, title: string, paper: Paper = usualPaper()): Promise<void> {
  const file = outgoing(`${title}.pdf`);
  const { uri } = await printToFileAsync({ html, ...PAPERS[paper] });
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

/** `name` ends in an extension, from which iOS takes the type. */
export async function saveFile(name: string, bytes: ArrayBuffer, mimeType: string): Promise<void> {
  const file = outgoing(name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}

export async function clearDocuments(): Promise<void> {
  if (outbox.exists) outbox.delete();
}

import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// Another app may read a shared file late, so these stay until sign-out.
const outbox = new Directory(Paths.cache, 'outbox');

function outgoing(name: string): File {
  outbox.create({ idempotent: true });
  return new File(outbox, name);
}

/** The share sheet offers both printing and sending. */
export async function printOrShare(html: string, title: string): Promise<void> {
  const file = outgoing(`${title}.pdf`);
  await new File((await printToFileAsync({ html })).uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function saveSpreadsheet(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = outgoing(name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function clearDocuments(): Promise<void> {
  if (outbox.exists) outbox.delete();
}

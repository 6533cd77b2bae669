import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers the file in the share sheet. It is put with the opened files, which sign-out removes. */
export async function saveCsv(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const folder = new Directory(Paths.cache, 'opened');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

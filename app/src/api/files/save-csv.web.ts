import { openFile } from './device-files';

/** Has the browser download the file. */
export async function saveCsv(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const url = URL.createObjectURL(new Blob([bytes]));
  await openFile({ url, name, mime: 'text/csv', sizeBytes: bytes.length });
  URL.revokeObjectURL(url);
}

import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image, type ImageSource } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { currentSending } from '../client';
import { headersFor } from '../http';
import { attachmentIdOf, keptIdOf, type FileRef, type Transfer } from './file-ref';

/** The system may empty the cache, where pickers put their copies, but never this. */
const keptFolder = () => new Directory(Paths.document, 'outbox');
const openedFolder = () => new Directory(Paths.cache, 'opened');
/** At 4 bytes each, within a file system's 255. */
const NAME_CHARACTERS = 60;

/** iOS moves the app's folders at an update, so a kept file is known by its id, not its path. */
function localFile(url: string): File {
  const id = keptIdOf(url);
  return id ? new File(keptFolder(), id) : new File(url);
}

function onServer(url: string) {
  const sending = currentSending();
  return { uri: sending.server + url, headers: headersFor(sending) };
}

export async function keepFile(id: string, url: string): Promise<void> {
  keptFolder().create({ idempotent: true });
  await localFile(url).copy(new File(keptFolder(), id));
}

export function dropFile(id: string): Promise<void> {
  const file = new File(keptFolder(), id);
  if (file.exists) file.delete();
  return Promise.resolve();
}

/** `null` when the file is no longer there. */
export const sizeOfFile = (url: string): Promise<number | null> =>
  Promise.resolve(localFile(url).exists ? localFile(url).size : null);

export const postFile = (
  to: string,
  { url, name, mime }: FileRef,
  { onProgress, ...transfer }: Transfer,
): Promise<{ status: number; body: string }> =>
  localFile(url).upload(to, {
    ...transfer,
    uploadType: UploadType.MULTIPART,
    // A background session would wait for a network, where the outbox needs to hear of a failure.
    sessionType: 'foreground',
    fieldName: 'file',
    mimeType: mime,
    parameters: { name },
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
  });

/** Shows the file in the system's viewer or, where none takes it, offers it to other apps. */
export async function openFile({ url, name, mime: mimeType }: FileRef): Promise<void> {
  openedFolder().create({ idempotent: true });
  const safeName = [...name.replace(/^\.+|[/\\:*?"<>|%#]/g, '_')].slice(-NAME_CHARACTERS).join('');
  const copy = new File(openedFolder(), safeName);
  if (attachmentIdOf(url)) {
    const { uri, headers } = onServer(url);
    await File.downloadFileAsync(uri, copy, { headers, idempotent: true });
  } else await localFile(url).copy(copy, { overwrite: true });
  if (await copy.canPreview({ mimeType })) await copy.preview({ mimeType });
  else await shareAsync(copy.uri, { mimeType });
}

export const usePicture = (url: string): ImageSource | null =>
  attachmentIdOf(url) ? onServer(url) : { uri: localFile(url).uri };

/** Removes the pictures and files that were fetched for whoever was signed in. */
export async function forgetFetchedFiles(): Promise<void> {
  if (openedFolder().exists) openedFolder().delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

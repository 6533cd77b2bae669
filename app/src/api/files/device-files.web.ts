import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { createStore, del, get, set } from 'idb-keyval';
import { download } from '../client';
import { queryClient } from '../query-client';
import { attachmentIdOf, keptIdOf, type FileRef, type Transfer } from './file-ref';

const kept = createStore('outbox', 'files');
const PICTURE_KEPT_MS = 10 * 60_000;

/** It has no type that a browser would run: a blob's page would have this app's origin. */
async function readBlob(url: string): Promise<Blob> {
  const [id, keptId] = [attachmentIdOf(url), keptIdOf(url)];
  const bytes = id
    ? await download('GET /attachments/:id', { params: { id } })
    : await (keptId ? get<ArrayBuffer>(keptId, kept) : (await fetch(url)).blob());
  if (!bytes) throw new Error('The file is no longer kept.');
  return new Blob([bytes], { type: 'application/octet-stream' });
}

/** As bytes, since Safari's private windows store no Blob. */
export const keepFile = async (id: string, url: string) =>
  set(id, await (await readBlob(url)).arrayBuffer(), kept);

export const dropFile = (id: string) => del(id, kept);

export const sizeOfFile = (url: string): Promise<number | null> =>
  readBlob(url).then(
    ({ size }) => size,
    () => null,
  );

/** `fetch` does not tell how far an upload has come. */
export async function postFile(
  to: string,
  file: FileRef,
  { headers, signal, onProgress }: Transfer,
) {
  const form = new FormData();
  form.append('name', file.name);
  form.append('file', new Blob([await readBlob(file.url)], { type: file.mime }), 'file');
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', to);
    for (const header of Object.entries(headers)) request.setRequestHeader(...header);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / Math.max(total, 1));
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload was cut off.'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export async function openFile({ url, name }: FileRef): Promise<void> {
  const href = URL.createObjectURL(await readBlob(url));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** An `img` cannot send the token, so each picture is fetched once and shown from memory. */
export function usePicture(url: string): ImageSource | null {
  const { data } = useQuery({
    queryKey: ['picture', url],
    queryFn: async () => ({ uri: URL.createObjectURL(await readBlob(url)) }),
    networkMode: attachmentIdOf(url) ? 'online' : 'always',
    staleTime: 'static',
    gcTime: PICTURE_KEPT_MS,
  });
  return data ?? null;
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'removed' || (query.queryKey as unknown[])[0] !== 'picture') return;
  URL.revokeObjectURL((query.state.data as ImageSource | undefined)?.uri ?? '');
});

/** Pictures are in the query cache alone, which a sign-out clears. */
export const forgetFetchedFiles = () => Promise.resolve();

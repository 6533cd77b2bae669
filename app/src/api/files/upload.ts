import type { Attachment } from '@pacemark/domain/contract/attachments';
import { watched } from '../client';
import { ApiError, headersFor, refusalFrom, withDeadline, type Sending } from '../http';
import { postFile, sizeOfFile } from './device-files';
import type { FileRef, Transfer } from './file-ref';

/** An upload may take as long as it needs, so long as it moves. */
const STALLED_AFTER_MS = 60_000;

export async function uploadFile(
  file: FileRef,
  sending: Sending,
  onProgress: Transfer['onProgress'],
): Promise<Attachment> {
  if ((await sizeOfFile(file.url)) === null) {
    throw new ApiError(410, `“${file.name}” is no longer on this device.`);
  }
  const answer = withDeadline(STALLED_AFTER_MS, async (signal, extend) => {
    const { status, body } = await postFile(`${sending.server}/attachments`, file, {
      headers: headersFor(sending),
      signal,
      onProgress(fraction) {
        extend();
        onProgress(fraction);
      },
    });
    if (status !== 200) throw refusalFrom(status, body);
    return JSON.parse(body) as Attachment;
  });
  return watched(sending, answer);
}

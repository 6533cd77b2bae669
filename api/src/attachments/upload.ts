import type { MultipartFile } from '@fastify/multipart';
import { ATTACHMENT_MEGABYTES, fileName } from '@pacemark/domain/contract/attachments';
import { invalid, Refusal } from '@pacemark/domain/refusal';
import type { FastifyRequest } from 'fastify';
import { newId } from '../core/ids.ts';
import type { Services } from '../core/services.ts';
import type { StreamingHandler } from '../http/handlers.ts';
import { toAttachment } from './attachment-store.ts';
import { removeFile, storeFile } from './files.ts';

const MEDIA_TYPE = /^[\w.+-]{1,127}\/[\w.+-]{1,127}$/;
const FIELD_LIMITS = { fields: 10, fieldSize: 2048 };

const noFile = () => invalid('file', 'Send one file as multipart/form-data, in the field "file".');
const cutShort = () => invalid('file', 'The file did not arrive whole. Send it again.');
const tooLarge = () => {
  const message = `A file can be at most ${ATTACHMENT_MEGABYTES} MB.`;
  return new Refusal(413, message, [{ field: 'file', message }]);
};

/** Clients escape a file name in ways that cannot be told apart, so a field can give it as it is. */
function nameOf({ fields: { name }, filename }: MultipartFile): string {
  const parsed = fileName.safeParse(name && 'value' in name ? name.value : filename);
  if (!parsed.success) throw invalid('file', `File name: ${parsed.error.issues[0]?.message}`);
  return parsed.data;
}

/** The sender's faults become refusals here, so that any other error is the disk's. */
async function* contentOf({ file }: MultipartFile, rest: AsyncIterator<MultipartFile>) {
  file.once('limit', () => file.destroy());
  try {
    yield* file as AsyncIterable<Buffer>;
    await rest.next();
  } catch (error) {
    if (file.truncated) throw tooLarge();
    throw (error as NodeJS.ErrnoException).code === 'FST_FILES_LIMIT' ? noFile() : cutShort();
  }
  if (file.truncated) throw tooLarge();
}

async function takeIn(services: Services, request: FastifyRequest, id: string) {
  if (!request.isMultipart()) throw noFile();
  const parts = request.files({ limits: FIELD_LIMITS });
  const first = await parts.next().catch(() => null);
  if (!first || first.done || first.value.fieldname !== 'file') throw noFile();
  const part = first.value;
  const name = nameOf(part);
  const mime = MEDIA_TYPE.test(part.mimetype) ? part.mimetype : 'application/octet-stream';
  return { name, mime, ...(await storeFile(services, id, contentOf(part, parts))) };
}

export const upload: StreamingHandler<'POST /attachments'> = {
  async receive({ services }, request) {
    const id = newId();
    const { sha256, ...file } = await takeIn(services, request, id).finally(() => {
      // Whatever is left is read and dropped, or a sender that is still sending hears no refusal.
      request.raw.unpipe().resume();
    });
    let mayBeStored = false;
    return {
      fingerprint: JSON.stringify([file.name, sha256]),
      async write({ db, org, viewer, now }) {
        const origin = { orgId: org.id, uploadedBy: viewer.id, createdAt: now };
        const row = { id, ownerRef: null, planId: null, ...origin, ...file };
        await db.insertInto('attachments').values(row).execute();
        mayBeStored = true;
        return toAttachment(row);
      },
      async finish() {
        // A commit whose answer was lost can have gone through, and its row then needs the file.
        if (!mayBeStored) await removeFile(services, id);
      },
    };
  },
};

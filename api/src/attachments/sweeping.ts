import type { Services } from '../core/services.ts';
import { KEY_LIFE_MS } from '../http/idempotency.ts';
import { removeFile, removePartialFiles } from './files.ts';

/** As long as its upload's Idempotency-Key, so that a repeat never names a file that has gone. */
const LOOSE_LIFE_MS = KEY_LIFE_MS;

/** Frees the disk of removed files and of uploads that were never attached. */
export async function sweepAttachments(services: Services): Promise<void> {
  const now = services.clock.now();
  const unwanted = await services.store.db
    .deleteFrom('attachments')
    .where('planId', 'is', null)
    .where((eb) =>
      eb.or([
        eb('ownerRef', '!=', eb.ref('uploadedBy')),
        eb('ownerRef', 'is', null).and('createdAt', '<', now - LOOSE_LIFE_MS),
      ]),
    )
    .returning('id')
    .execute();
  for (const { id } of unwanted) await removeFile(services, id);
  await removePartialFiles(services);
}

import type { Attachment } from '@pacemark/domain/contract/attachments';
import { invalid } from '@pacemark/domain/refusal';
import type { Context } from '../core/context.ts';
import type { Tables } from '../db/tables.ts';

// A file is in one of four states:
//   loose     no `ownerRef`: uploaded, and not yet attached
//   in a plan `planId` is set, and `ownerRef` is that plan or one of its reports
//   an avatar `ownerRef` is its uploader
//   removed   any other `ownerRef` without a `planId`, as when its draft is deleted

export type AttachmentRow = Tables['attachments'];

export const isAvatar = (row: AttachmentRow) => row.ownerRef === row.uploadedBy;
export const isRemoved = (row: AttachmentRow) =>
  row.ownerRef !== null && row.planId === null && !isAvatar(row);

export const toAttachment = ({
  id,
  ownerRef,
  name,
  mime,
  sizeBytes,
}: AttachmentRow): Attachment => ({
  id,
  ownerRef,
  name,
  mime,
  sizeBytes,
  url: `/attachments/${id}`,
});

/** Reads the files of several reports or plans at once, and gives the way to look each up. */
export async function attachmentsOf({ db }: Context, owners: { id: string }[]) {
  const ids = owners.map(({ id }) => id);
  const files = db.selectFrom('attachments').selectAll().orderBy('id');
  const rows = ids.length > 0 ? await files.where('ownerRef', 'in', ids).execute() : [];
  const byOwner = Map.groupBy(rows.map(toAttachment), (file) => file.ownerRef);
  return (owner: { id: string }) => byOwner.get(owner.id) ?? [];
}

/** Gives one of the viewer's loose uploads its owner. `field` is where the request named it. */
export async function attach(
  { db, viewer }: Context,
  id: string,
  owner: { ownerRef: string; planId: string | null },
  field: string,
): Promise<Attachment> {
  const row = await db
    .updateTable('attachments')
    .set(owner)
    .where('id', '=', id)
    .where('uploadedBy', '=', viewer.id)
    .where('ownerRef', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw invalid(field, 'This file is not an unused upload of yours. Upload it again.');
  return toAttachment(row);
}

/** Removes an owner's files, or the one with this `id`. Gives how many that was. */
export async function detach({ db }: Context, ownerRef: string, id?: string): Promise<number> {
  let files = db
    .updateTable('attachments')
    .set((eb) => ({ ownerRef: eb.ref('id'), planId: null }))
    .where('ownerRef', '=', ownerRef);
  if (id) files = files.where('id', '=', id);
  return Number((await files.executeTakeFirst()).numUpdatedRows);
}

import { notAllowed, unknown } from '@pacemark/domain/refusal';
import type { Context } from '../core/context.ts';
import { Download } from '../http/handlers.ts';
import { loadVisiblePlan } from '../plans/visibility.ts';
import { isAvatar, isRemoved } from './attachment-store.ts';
import { openFile } from './files.ts';

/** The types that a browser would run, if it ever did show one. */
const ACTIVE_TYPE = /html|[/+]xml$|script|^multipart\//;

export async function download(ctx: Context, id: string): Promise<Download> {
  const row = await ctx.db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', ctx.org.id)
    .executeTakeFirst();
  if (!row || isRemoved(row)) throw unknown('file');
  if (row.planId) await loadVisiblePlan(ctx, row.planId);
  else if (!isAvatar(row) && row.uploadedBy !== ctx.viewer.id) {
    throw notAllowed('This file is not shared with you.');
  }
  const file = await openFile(ctx.services, id);
  const type = ACTIVE_TYPE.test(row.mime) ? 'application/octet-stream' : row.mime;
  return new Download(row.name, type, file.createReadStream());
}

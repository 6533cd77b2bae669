import { invalid } from '@pacemark/domain/refusal';
import type { Context } from '../core/context.ts';
import { reloadDirectory } from '../core/transaction.ts';
import { attach, detach } from './attachment-store.ts';
import { openFile } from './files.ts';

/** Everyone downloads it, in every list that shows this person. */
const AVATAR_MEGABYTES = 5;
/** How a PNG, JPEG, GIF or WebP file begins, read as Latin-1. */
const PICTURE_START = /^(\x89PNG|\xff\xd8\xff|GIF8|RIFF.{4}WEBP)/s;

async function attachPicture(ctx: Context, id: string): Promise<string> {
  const owner = { ownerRef: ctx.viewer.id, planId: null };
  const { url, sizeBytes } = await attach(ctx, id, owner, 'attachmentId');
  await using file = await openFile(ctx.services, id);
  const { buffer } = await file.read(Buffer.alloc(12));
  if (!PICTURE_START.test(buffer.toString('latin1'))) {
    throw invalid('attachmentId', 'Choose a PNG, JPEG, GIF or WebP picture.');
  }
  if (sizeBytes > AVATAR_MEGABYTES * 2 ** 20) {
    throw invalid('attachmentId', `Choose a picture of at most ${AVATAR_MEGABYTES} MB.`);
  }
  return url;
}

export async function setAvatar(ctx: Context, attachmentId: string | null): Promise<void> {
  await detach(ctx, ctx.viewer.id);
  const avatarUrl = attachmentId && (await attachPicture(ctx, attachmentId));
  await ctx.db.updateTable('users').set({ avatarUrl }).where('id', '=', ctx.viewer.id).execute();
  await reloadDirectory(ctx);
}

import * as z from 'zod';
import { limits } from '../limits.ts';
import { me } from './account.ts';
import { byId, id, noFields, pageOf, requiredText } from './fields.ts';
import type { RouteTable } from './route.ts';

export const ATTACHMENT_MEGABYTES = limits.attachmentBytes / 2 ** 20;

export const fileName = requiredText(limits.fileName, 'Give the file a name.');

/** The kinds of picture that every platform draws, and that cannot hold a script. */
export const isPicture = (mime: string) => /^image\/(png|jpeg|gif|webp)$/.test(mime);

export const attachment = z.object({
  id,
  /** The report, plan or user that holds it; `null` until it is attached. */
  ownerRef: id.nullable(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  /** A path on this server. It needs the bearer token. */
  url: z.string(),
});
export type Attachment = z.infer<typeof attachment>;

export const attachmentRoutes = {
  'POST /attachments': {
    summary:
      `Upload the multipart field "file", of at most ${ATTACHMENT_MEGABYTES} MB. ` +
      'A field "name" before it replaces its file name',
    response: attachment,
  },
  'GET /attachments/:id': { summary: 'Download a file', params: byId, response: z.file() },
  'GET /plans/:id/materials': {
    summary: 'The files attached to a plan, oldest first',
    params: byId,
    response: pageOf(attachment).extend({ canChange: z.boolean() }),
  },
  'POST /plans/:id/materials': {
    summary: 'Attach one of my uploads to a plan',
    params: byId,
    body: z.object({ attachmentId: id }),
    response: attachment,
  },
  'DELETE /plans/:id/materials/:attachmentId': {
    summary: 'Remove a file from a plan',
    params: byId.extend({ attachmentId: id }),
    response: noFields,
  },
  'PUT /me/avatar': {
    summary: 'Make one of my uploads my photo or, with null, remove my photo',
    body: z.object({ attachmentId: id.nullable() }),
    response: me,
  },
} satisfies RouteTable;

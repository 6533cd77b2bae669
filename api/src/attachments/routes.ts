import { describeMe } from '../auth/me.ts';
import type { Handlers } from '../http/handlers.ts';
import { setAvatar } from './avatar.ts';
import { download } from './download.ts';
import { addMaterial, listMaterials, removeMaterial } from './materials.ts';
import { upload } from './upload.ts';

export const attachmentHandlers = {
  'POST /attachments': upload,
  'GET /attachments/:id': (ctx, { params }) => download(ctx, params.id),
  'GET /plans/:id/materials': (ctx, { params }) => listMaterials(ctx, params.id),
  'POST /plans/:id/materials': (ctx, { params, body }) =>
    addMaterial(ctx, params.id, body.attachmentId),
  'DELETE /plans/:id/materials/:attachmentId': (ctx, { params }) =>
    removeMaterial(ctx, params.id, params.attachmentId),
  'PUT /me/avatar': async (ctx, { body }) => {
    await setAvatar(ctx, body.attachmentId);
    return describeMe(ctx, ctx.viewer.id);
  },
} satisfies Handlers;

import { upload, uploadRequest } from '../support/uploads.ts';
import { ANY_MEMBER, NONE_OF_THEM, NORTH_ONLY, row } from './row.ts';

const material = async ({ ivo, plan }) =>
  ivo.post(`/plans/${plan.id}/materials`, { attachmentId: (await upload(ivo)).id });
const comment = ({ plan }) => ({ refId: plan.id, text: 'Well done' });

export default {
  'POST /attachments': row(ANY_MEMBER, () => uploadRequest()),
  'GET /attachments/:id': row(NORTH_ONLY, async (s) => [(await material(s)).url]),
  'GET /plans/:id/materials': row(NORTH_ONLY, (s) => [`/plans/${s.plan.id}/materials`]),
  'POST /plans/:id/materials': row(NONE_OF_THEM, async (s) => [
    `/plans/${s.plan.id}/materials`,
    { attachmentId: (await upload(s.mara)).id },
  ]),
  'DELETE /plans/:id/materials/:attachmentId': row(NONE_OF_THEM, async (s) => [
    `/plans/${s.plan.id}/materials/${(await material(s)).id}`,
  ]),
  'PUT /me/avatar': row(ANY_MEMBER, () => ['/me/avatar', { attachmentId: null }]),

  'GET /comments': row(NORTH_ONLY, (s) => [`/comments?refId=${s.plan.id}`]),
  'POST /comments': row(NORTH_ONLY, (s) => ['/comments', comment(s)]),
  'POST /comments/:id/like': row(NORTH_ONLY, async (s) => [
    `/comments/${(await s.ivo.post('/comments', comment(s))).id}/like`,
  ]),
  'POST /feed/:id/like': row(NORTH_ONLY, async (s) => [
    `/feed/${(await s.ivo.get('/feed')).items[0].id}/like`,
  ]),
};

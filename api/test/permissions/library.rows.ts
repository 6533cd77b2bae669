import { ANY_MEMBER, NONE_OF_THEM, OWNERS_ONLY, row, THIS_ORGANISATION } from './row.ts';

const visits = { name: 'Customer visits', defaultTarget: 40 };
const indicatorUrl = async (s) => `/library/${(await s.owner.post('/library', visits)).id}`;

async function templateInput(s) {
  return { name: 'Sales quarter', indicatorIds: [(await s.owner.post('/library', visits)).id] };
}
const templateUrl = async (s) =>
  `/templates/${(await s.owner.post('/templates', await templateInput(s))).id}`;

export default {
  'GET /library': row(ANY_MEMBER, () => ['/library']),
  'GET /library/categories': row(ANY_MEMBER, () => ['/library/categories']),
  'POST /library': row(OWNERS_ONLY, () => ['/library', visits]),
  'GET /library/:id': row(THIS_ORGANISATION, async (s) => [await indicatorUrl(s)]),
  'PATCH /library/:id': row(NONE_OF_THEM, async (s) => [await indicatorUrl(s), { archived: true }]),
  'GET /templates': row(ANY_MEMBER, () => ['/templates']),
  'POST /templates': row(NONE_OF_THEM, async (s) => ['/templates', await templateInput(s)]),
  'GET /templates/:id': row(THIS_ORGANISATION, async (s) => [await templateUrl(s)]),
  'PATCH /templates/:id': row(NONE_OF_THEM, async (s) => [await templateUrl(s), { name: 'X' }]),
  'DELETE /templates/:id': row(NONE_OF_THEM, async (s) => [await templateUrl(s)]),
};

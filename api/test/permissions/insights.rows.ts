import { ANY_MEMBER, NONE_OF_THEM, row, THIS_ORGANISATION } from './row.ts';

const open = (path: string) => row(THIS_ORGANISATION, (s) => [`/departments/${s.north.id}${path}`]);
const ofPerson = (path: string) => row(THIS_ORGANISATION, (s) => [`/users/${s.ivo.id}${path}`]);

const forLeaders = 'summary plans teams people indicators approvals results scorers'
  .split(' ')
  .map((card) => [
    `GET /departments/:id/insights/${card}`,
    row(NONE_OF_THEM, (s) => [`/departments/${s.north.id}/insights/${card}`]),
  ]);

export default {
  'GET /team-progress': row(THIS_ORGANISATION, (s) => [`/team-progress?ids=${s.north.id}`]),
  'GET /departments/:id/trend': open('/trend'),
  'GET /departments/:id/trend/plans': open('/trend/plans?week=2027-02-15'),
  'GET /users/:id/trend': ofPerson('/trend'),
  'GET /users/:id/trend/plans': ofPerson('/trend/plans'),
  'GET /users/:id/scores': ofPerson('/scores'),
  'GET /home/insights': row(ANY_MEMBER, () => ['/home/insights']),
  ...Object.fromEntries(forLeaders),
};

import { planInput } from '../support/company.ts';
import {
  ANY_MEMBER,
  ANYONE,
  NONE_OF_THEM,
  NORTH_ONLY,
  OWNERS_ONLY,
  row,
  SIGNED_IN,
  THIS_ORGANISATION,
} from './row.ts';

const email = 'someone@acme.example';
const reason = { reason: 'Because' };

export default {
  'GET /health': row(ANYONE, () => ['/health']),
  'GET /server': row(ANYONE, () => ['/server']),
  'GET /openapi.json': row(ANYONE, () => ['/openapi.json']),
  // Only a WebSocket is served there; live.test.ts covers who is told what.
  'GET /live': row([404, 404, 404, 404, 404], () => ['/live']),
  'PUT /stand-in': row(ANYONE, () => ['/stand-in', { latencyMs: 0 }]),
  'POST /auth/code': row(ANYONE, () => ['/auth/code', { email }]),
  'POST /auth/verify': row(ANYONE, () => ['/auth/verify', { email, code: '000000' }]),
  'POST /auth/sign-out': row(SIGNED_IN, () => ['/auth/sign-out']),
  'GET /me': row(SIGNED_IN, () => ['/me']),
  'PATCH /me': row(SIGNED_IN, () => ['/me', { displayName: 'New name' }]),

  'POST /orgs': row([401, 409, 409, 409, 409], () => ['/orgs', { name: 'X', timeZone: 'UTC' }]),
  'POST /orgs/join': row([401, 409, 409, 409, 409], (s) => [
    '/orgs/join',
    { inviteCode: s.organisation.inviteCode },
  ]),
  'POST /orgs/join/cancel': row([401, 200, 409, 409, 409], () => ['/orgs/join/cancel']),
  'POST /orgs/invite-code': row(OWNERS_ONLY, () => ['/orgs/invite-code']),
  'POST /orgs/ownership': row(NONE_OF_THEM, (s) => ['/orgs/ownership', { toUserId: s.mara.id }]),

  'GET /departments': row(ANY_MEMBER, () => ['/departments']),
  'POST /departments': row(NONE_OF_THEM, (s) => [
    '/departments',
    { name: 'X', kind: 'group', parentId: s.north.id },
  ]),
  'GET /departments/:id': row(THIS_ORGANISATION, (s) => [`/departments/${s.north.id}`]),
  'PATCH /departments/:id': row(NONE_OF_THEM, (s) => [`/departments/${s.north.id}`, { name: 'X' }]),
  'DELETE /departments/:id': row(NONE_OF_THEM, (s) => [`/departments/${s.north.id}`]),
  'POST /departments/:id/handover': row(NONE_OF_THEM, (s) => [
    `/departments/${s.north.id}/handover`,
    { toUserId: s.mara.id },
  ]),
  'GET /users': row(THIS_ORGANISATION, (s) => [`/users?departmentId=${s.north.id}`]),
  'GET /users/:id': row(THIS_ORGANISATION, (s) => [`/users/${s.ivo.id}`]),
  'PATCH /users/:id': row(NONE_OF_THEM, (s) => [`/users/${s.mara.id}`, { roles: ['planAdmin'] }]),
  'GET /roles': row(ANY_MEMBER, () => ['/roles']),
  'PUT /roles': row(OWNERS_ONLY, () => [
    '/roles',
    { items: [{ role: 'member', perms: ['plan.create'] }] },
  ]),

  'GET /home': row(ANY_MEMBER, () => ['/home']),
  'GET /feed': row(ANY_MEMBER, () => ['/feed']),
  'GET /plans': row(THIS_ORGANISATION, (s) => [`/plans?ownerId=${s.ivo.id}`]),
  'POST /plans': row(NONE_OF_THEM, (s) => ['/plans', planInput(s.ivo.id)]),
  'GET /plans/:id': row(NORTH_ONLY, (s) => [`/plans/${s.plan.id}`]),
  'PATCH /plans/:id': row(NONE_OF_THEM, (s) => [`/plans/${s.plan.id}`, { title: 'X' }]),
  'DELETE /plans/:id': row(NONE_OF_THEM, (s) => [`/plans/${s.draft.id}`]),
  'POST /plans/:id/submit': row(NONE_OF_THEM, (s) => [`/plans/${s.draft.id}/submit`]),
  'POST /plans/:id/withdraw': row(NONE_OF_THEM, async (s) => {
    await s.lead.post(`/plans/${s.draft.id}/submit`);
    return [`/plans/${s.draft.id}/withdraw`];
  }),
  'POST /plans/:id/close': row(NONE_OF_THEM, (s) => [`/plans/${s.plan.id}/close`]),
  'POST /plans/:id/handover': row(NONE_OF_THEM, (s) => [
    `/plans/${s.plan.id}/handover`,
    { toUserId: s.mara.id },
  ]),
  'POST /handovers/:id/withdraw': row(NONE_OF_THEM, (s) => [
    `/handovers/${s.handover.id}/withdraw`,
  ]),

  'GET /plans/:id/reports': row(NORTH_ONLY, (s) => [`/plans/${s.plan.id}/reports`]),
  'POST /plans/:id/reports': row(NONE_OF_THEM, (s) => [
    `/plans/${s.plan.id}/reports`,
    { planIndicatorId: s.plan.indicators[0].id, amount: 1 },
  ]),
  'POST /reports/:id/take-back': row(NONE_OF_THEM, (s) => [
    `/reports/${s.approvedReport.id}/take-back`,
    reason,
  ]),

  'GET /plans/:id/score': row(NONE_OF_THEM, (s) => [`/plans/${s.scoredPlan.id}/score`]),
  'POST /plans/:id/score': row(NONE_OF_THEM, (s) => [
    `/plans/${s.scoredPlan.id}/score`,
    { value: 1, comment: '', status: 'draft' },
  ]),
  'POST /plans/:id/score/reply': row(NONE_OF_THEM, (s) => [
    `/plans/${s.scoredPlan.id}/score/reply`,
    { reply: 'X' },
  ]),
  'GET /scores/ready': row(ANY_MEMBER, () => ['/scores/ready']),

  'GET /todos': row(ANY_MEMBER, () => ['/todos']),
  'POST /todos/:id/approve': row(NONE_OF_THEM, (s) => [`/todos/${s.todo.id}/approve`, {}]),
  'POST /todos/:id/reject': row(NONE_OF_THEM, (s) => [`/todos/${s.todo.id}/reject`, reason]),
};

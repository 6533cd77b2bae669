// Free of any test runner, so that the browser tests build their organisations with it too.
import assert from 'node:assert';

/** An organisation with only its owner, on `server`. */
export async function foundOrganisation(server, name = 'Acme', timeZone = 'UTC') {
  const domain = `${name.toLowerCase()}.example`;
  const owner = await server.signIn(`owner@${domain}`);
  const organisation = await owner.post('/orgs', { name, timeZone });
  const rootId = (await owner.get('/me')).departmentId;

  async function admit(localName: string, departmentId = rootId) {
    const person = await server.signIn(`${localName}@${domain}`);
    const request = await person.post('/orgs/join', { inviteCode: organisation.inviteCode });
    await approve(owner, request.id, { departmentId });
    return person;
  }
  /** A team, and a new person who leads it and belongs to it. */
  async function addTeam(teamName: string, leaderName: string, parentId?: string) {
    const leader = await admit(leaderName);
    const kind = parentId ? 'group' : 'department';
    const team = await owner.post('/departments', {
      name: teamName,
      kind,
      parentId,
      leaderId: leader.id,
    });
    await owner.patch(`/users/${leader.id}`, { departmentId: team.id });
    return [team, leader];
  }
  return { owner, organisation, rootId, admit, addTeam };
}

/**
 * Acme (owner) ─┬─ Sales (head) ── North (lead; members: ivo, mara)
 *               └─ Support (otherLead; member: outsider)
 */
export async function buildCompany(server, timeZone = 'UTC') {
  const acme = await foundOrganisation(server, 'Acme', timeZone);
  const [sales, head] = await acme.addTeam('Sales', 'head');
  const [north, lead] = await acme.addTeam('North', 'lead', sales.id);
  const [support, otherLead] = await acme.addTeam('Support', 'other.lead');
  const ivo = await acme.admit('ivo', north.id);
  const mara = await acme.admit('mara', north.id);
  const outsider = await acme.admit('outsider', support.id);

  /** Made by `by`, submitted, and approved by `approver`. Ivo's, unless `ownerId` is given. */
  async function activePlan(indicators?, { by = lead, approver = lead, ...fields }: any = {}) {
    const plan = await by.post('/plans', planInput(ivo.id, indicators, fields));
    await by.post(`/plans/${plan.id}/submit`);
    await approve(approver, plan.id);
    return plan;
  }
  /** Reports on one indicator and approves it. Gives the report, with the plan's new progress. */
  async function progress(plan, amount: number, { index = 0, by = ivo, approver = lead } = {}) {
    const made = await report(by, plan, amount, index);
    return { ...made, ...(await approve(approver, made.id)) };
  }
  const people = { head, lead, otherLead, ivo, mara, outsider };
  return { ...server, ...acme, ...people, sales, north, support, activePlan, progress };
}

/** `indicators` are `[target, weight]` pairs. */
export function planInput(ownerId: string, indicators = [[10, 100]], fields = {}) {
  return {
    title: 'Renewals, Q1',
    ownerId,
    startDate: '2027-01-01',
    endDate: '2027-03-31',
    visibility: 'all',
    indicators: indicators.map(([target, weight], index) => ({
      name: String.fromCharCode(65 + index),
      unit: 'deals',
      target,
      weight,
    })),
    ...fields,
  };
}

export const report = (reporter, plan, amount: number, index = 0) =>
  reporter.post(`/plans/${plan.id}/reports`, {
    planIndicatorId: plan.indicators[index].id,
    amount,
  });

export const todosOf = async (person) => (await person.get('/todos?limit=200')).items;

export async function todoFor(person, refId: string) {
  const todo = (await todosOf(person)).find((item) => item.refId === refId);
  assert(todo, `${person.email} has no to-do for it`);
  return todo;
}

export const approve = async (person, refId: string, body = {}) =>
  person.post(`/todos/${(await todoFor(person, refId)).id}/approve`, body);

export const reject = async (person, refId: string, reason = 'Not like this') =>
  person.post(`/todos/${(await todoFor(person, refId)).id}/reject`, { reason });

import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect } from 'vitest';
import { startCompany, todosOf } from '../support/company.ts';

const HOUR = 3_600_000;

/** Both change to or from summer time while a history runs; the second by half an hour. */
export const zones = fc.constantFrom('America/Los_Angeles', 'Australia/Lord_Howe', 'UTC');

/** A step is a kind, and the numbers from which it makes its choices. */
export const stepsOf = (weights: Record<string, number>, length: number) =>
  fc.array(
    fc.tuple(
      fc.oneof(
        ...Object.entries(weights).map(([kind, weight]) => ({
          arbitrary: fc.constant(kind),
          weight,
        })),
      ),
      fc.array(fc.nat(9999), { minLength: 24, maxLength: 24 }),
    ),
    { minLength: length, maxLength: length },
  );

/** A company whose people act at random. A step that the rules refuse changes nothing. */
export async function startWorld(timeZone: string) {
  const company = await startCompany({ timeZone });
  const { owner, head, lead, otherLead, ivo, mara, outsider, services } = company;
  const people = [owner, head, lead, otherLead, ivo, mara, outsider];
  const teamIds = [company.rootId, company.sales.id, company.north.id, company.support.id];
  const library = [
    await owner.post('/library', { name: 'Visits', unit: 'visits', defaultTarget: 10 }),
    await owner.post('/library', { name: 'Revenue', unit: 'k€', defaultTarget: 90 }),
  ];
  const { db } = services.store;
  const personOf = (id: string) => people.find((person) => person.id === id);
  const localNow = () => DateTime.fromMillis(services.clock.now(), { zone: timeZone });
  /** Steps leave these plans alone unless they are aimed at them. */
  const reserved = new Set<string>();

  async function attempt(person, method: string, url: string, body = {}) {
    const answer = await person.send(method, url, body);
    expect(answer.status, `${method} ${url}`).toBeLessThan(500);
    return answer.status === 200 ? answer.body : null;
  }

  function actionsWith(numbers: number[], aimedAtReserved: boolean) {
    let used = 0;
    const number = (below: number) => numbers[used++ % numbers.length] % below;
    const pick = (items) => items[number(items.length)];
    const isFairGame = (planId) => reserved.has(planId) === aimedAtReserved;
    const sharing = () =>
      number(3) > 0
        ? { visibility: 'all' }
        : pick([
            { visibility: 'partial', visibleDeptIds: [pick(teamIds)], visibleUserIds: [] },
            { visibility: 'partial', visibleDeptIds: [], visibleUserIds: [pick(people).id] },
          ]);
    const onPlan = (statuses: string[], act) => async () => {
      const plans = await db.selectFrom('plans').selectAll().orderBy('id').execute();
      const plan = pick(plans.filter((it) => statuses.includes(it.status) && isFairGame(it.id)));
      if (plan) await act(plan, personOf(plan.ownerId));
    };
    async function decide(todo, mayReject = true) {
      const verb = mayReject && number(7) === 0 ? 'reject' : 'approve';
      await attempt(personOf(todo.assigneeId), 'POST', `/todos/${todo.id}/${verb}`, {
        reason: 'No',
      });
    }
    const openTodos = async () =>
      (await db.selectFrom('todos').selectAll().where('done', '=', 0).orderBy('id').execute()) //
        .filter((todo) => isFairGame(todo.planId));
    async function decideAbout(refId?: string) {
      const todo = (await openTodos()).find((each) => each.refId === refId);
      if (todo) await decide(todo, false);
    }
    const indicator = (weight: number) => ({
      ...pick([
        { name: 'Visits', unit: 'visits', libraryId: library[0].id },
        { name: 'Site visits', unit: 'visits', libraryId: library[0].id },
        { name: 'Revenue', unit: pick(['k€', '€']), libraryId: library[1].id },
        { name: 'Visits', unit: 'visits' },
      ]),
      target: pick([3, 10, 40, 0.7, 12.5]),
      weight,
    });

    return {
      async plan() {
        const start = localNow().plus({ days: number(24) - 18 });
        const end = DateTime.max(start, localNow()).plus({ days: pick([0, 5, 12, 30, 60, 100]) });
        const by = aimedAtReserved ? lead : owner;
        const plan = await attempt(by, 'POST', '/plans', {
          title: pick(['Renewals', '=1+1', 'Zoë’s, "王"']),
          ownerId: aimedAtReserved ? ivo.id : pick([...people, ivo, ivo, mara]).id,
          startDate: start.toISODate(),
          endDate: end.toISODate(),
          indicators: pick([[100], [60, 40], [33.4, 33.3, 33.3]]).map(indicator),
          ...(aimedAtReserved ? { visibility: 'partial', visibleUserIds: [lead.id] } : sharing()),
        });
        if (!plan) return;
        if (aimedAtReserved) reserved.add(plan.id);
        await attempt(by, 'POST', `/plans/${plan.id}/submit`);
        if (number(6) > 0) await decideAbout(plan.id);
      },
      report: onPlan(['active'], async (plan, reporter) => {
        const { id, target } = pick(
          await db
            .selectFrom('planIndicators')
            .selectAll()
            .where('planId', '=', plan.id)
            .orderBy('position')
            .execute(),
        );
        const amount = Math.ceil(target * pick([0.05, 0.23, 0.4, 0.59, 1.2])) / 1000;
        const body = { planIndicatorId: id, amount };
        const report = await attempt(reporter, 'POST', `/plans/${plan.id}/reports`, body);
        if (report && number(2) === 0) await decideAbout(report.id);
      }),
      async decide() {
        const todo = pick(await openTodos());
        if (todo) await decide(todo);
      },
      takeBack: onPlan(['active', 'closed'], async (plan) => {
        const approver = personOf(plan.approverId);
        const { items } = await approver.get(`/plans/${plan.id}/reports`);
        const report = pick(items.filter(({ canTakeBack }) => canTakeBack));
        if (report) await approver.post(`/reports/${report.id}/take-back`, { reason: 'Typo' });
      }),
      close: onPlan(['active'], (plan, by) => attempt(by, 'POST', `/plans/${plan.id}/close`)),
      score: onPlan(['closed'], (plan) =>
        attempt(personOf(plan.scorerId), 'POST', `/plans/${plan.id}/score`, {
          value: pick([0, 59, 60, 79, 80, 100, number(101)]),
          comment: '',
          status: pick(['draft', 'sent', 'sent', 'sent']),
        }),
      ),
      rename: onPlan(['pending', 'active', 'closed', 'scored'], (plan, by) =>
        attempt(by, 'PATCH', `/plans/${plan.id}`, { title: `Plan ${number(99)}` }),
      ),
      share: onPlan(['active', 'closed', 'scored'], (plan) =>
        attempt(owner, 'PATCH', `/plans/${plan.id}`, sharing()),
      ),
      handOver: onPlan(['active'], async (plan, by) => {
        const body = { toUserId: pick(people).id };
        await decideAbout((await attempt(by, 'POST', `/plans/${plan.id}/handover`, body))?.id);
      }),
      movePerson: () =>
        attempt(owner, 'PATCH', `/users/${pick(people).id}`, { departmentId: pick(teamIds) }),
      moveTeam: () =>
        attempt(owner, 'PATCH', `/departments/${pick(teamIds)}`, { parentId: pick(teamIds) }),
      changeLeader: () =>
        attempt(owner, 'PATCH', `/departments/${pick(teamIds)}`, { leaderId: pick(people).id }),
      async toggleLeaver() {
        const active = !(await owner.get(`/users/${mara.id}`)).active;
        await owner.patch(`/users/${mara.id}`, { active });
        if (active) Object.assign(mara, await company.signIn(mara.email));
      },
      async wait() {
        const now = localNow();
        const nextMonday = now.startOf('week').plus({ weeks: 1 });
        const nextMidnight = now.startOf('day').plus({ days: 1 });
        const edges = [+nextMonday, +nextMonday - 1, +nextMidnight, +nextMidnight - 1];
        services.clock.heldAt = pick([...edges, +now + number(99) * HOUR, +now + number(9999)]);
        // Settles what has fallen due, and keeps the sign-ins from going idle.
        await todosOf(owner);
        await pick(people).send('GET', '/me');
      },
    };
  }

  async function play(steps, { aimedAtReserved = false } = {}) {
    for (const [kind, numbers] of steps) await actionsWith(numbers, aimedAtReserved)[kind]();
  }
  return { ...company, people, teamIds, reserved, play };
}

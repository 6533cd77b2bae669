import { expect } from 'vitest';
import * as slow from './slow-cards.ts';
import { replayHistory } from './slow-figures.ts';

const WEEKS = 12;
const ALL = 'limit=200';
const idsOf = (items) => items.map(({ id }) => id);
const byId = (items) => items.toSorted((a, b) => (a.id < b.id ? -1 : 1));

/** Compares an answer with what the slow calculation gives, and names the request if they differ. */
const checkerFor = (client) => async (url: string, expected) => {
  const answer = await client.get(url);
  expect(answer, url).toMatchObject(expected);
  return answer;
};

async function checkTrend(check, path: string, plans, { weeks }, ownerId?: string) {
  await check(`${path}/trend?weeks=${WEEKS}`, slow.trend(plans, weeks, ownerId));
  const index = WEEKS - (plans.length % 4);
  const values = slow.worstFirst(slow.inWeek(plans, weeks, index, ownerId));
  await check(`${path}/trend/plans?week=${weeks[index].monday}&${ALL}`, {
    items: values.map(({ plan, progress, expected, change }) => ({
      ...slow.row(plan),
      week: { progress, expected, change },
    })),
  });
}

async function checkPeople(check, path: string, plans, teamId: string, world) {
  const expected = world.users
    .map(({ id, active, departmentId }) => {
      const own = plans.filter((plan) => plan.ownerId === id);
      const lastReport =
        own
          .flatMap((plan) => plan.lastReport ?? [])
          .sort()
          .at(-1) ?? null;
      const inTeam = active === 1 && world.isWithin(departmentId, teamId);
      return { id, inTeam, ...slow.standing(own), lastReport, scores: slow.scores(own) };
    })
    .filter((person) => person.inTeam || person.running > 0);
  const withoutPlan = expected.filter((person) => person.running === 0).length;
  const { items } = await check(`${path}/people?${ALL}`, { withoutPlan });
  expect(byId(items)).toMatchObject(expected);
  expectWorstFirst(items);
}

function expectWorstFirst(rows) {
  const gaps = rows.map(({ gap }) => gap ?? 1000);
  expect(gaps).toEqual(gaps.toSorted((a, b) => a - b));
}

async function checkCards(check, plans, teamId: string, viewerId: string, world, teamRowOf) {
  const path = `/departments/${teamId}/insights`;
  async function checkBehind(query: string, expected) {
    const { items } = await check(`${path}/plans?${query}&${ALL}`, { total: expected.length });
    expect(byId(items), query).toMatchObject(expected.map(slow.row));
  }
  const running = slow.running(plans);
  await check(`${path}/summary`, slow.summary(plans, viewerId));
  await check(`${path}/plans?${ALL}`, { items: slow.worstFirst(running).map(slow.row) });
  await checkBehind('only=attention', running.filter(slow.isInNeed));
  await checkPeople(check, path, plans, teamId, world);

  const { items: subTeams } = await check(`${path}/teams`, {});
  const children = world.teams.filter((team) => team.parentId === teamId);
  expect(byId(subTeams)).toMatchObject(children.map(teamRowOf));
  expectWorstFirst(subTeams);

  const indicators = slow.indicators(plans);
  await check(`${path}/indicators?${ALL}`, { items: indicators });
  for (const { id, plans: total } of indicators.slice(0, 1)) {
    await check(`${path}/plans?indicator=${encodeURIComponent(id)}`, { total });
  }

  const team = slow.approvals(plans, world.now);
  const { items: reviewers } = await check(`${path}/approvals`, { team });
  expect(byId(reviewers)).toMatchObject(
    idsOf(world.users)
      .map((id) => ({ id, ...slow.approvals(plans, world.now, id) }))
      .filter(({ waiting, decided }) => waiting + decided > 0),
  );
  const reviewedBy = (key: string, id: string) =>
    plans.filter((plan) => plan[key].some(({ reviewerId }) => reviewerId === id));
  for (const { id } of reviewers.slice(0, 1)) {
    await checkBehind(`set=waiting&reviewerId=${id}`, reviewedBy('waiting', id));
    await checkBehind(`set=decided&reviewerId=${id}`, reviewedBy('decisions', id));
  }

  const lastMonth = world.local.minus({ months: 1 }).toFormat('yyyy-MM');
  const ofLastMonth = plans.filter((plan) => plan.endDate.startsWith(lastMonth));
  await check(`${path}/results?period=lastMonth`, slow.results(ofLastMonth));
  const ever = 'from=2020-01-01&to=2040-01-01';
  const { scorers } = await check(`${path}/results?${ever}`, slow.results(plans));
  await check(`${path}/scorers?${ever}`, { items: scorers });
  await checkBehind(`set=results&${ever}&only=provisional`, plans.filter(slow.isProvisional));
  await checkBehind(`set=results&${ever}&band=0`, slow.inBand(plans, slow.BANDS[0]));
}

/** Checks all that each of the `viewers` is told about each team and person. */
export async function checkEveryFigure(services, viewers) {
  const world = await replayHistory(services, WEEKS);
  for (const viewer of viewers.filter(({ id }) => world.userOf(id).active)) {
    const check = checkerFor(viewer);
    const seesScore = ({ ownerId, score, departmentId }) =>
      [ownerId, score?.leaderId].includes(viewer.id) || world.oversees(viewer.id, departmentId);
    const seen = world.plans
      .filter((plan) => plan.isSeenBy(viewer.id))
      .map((plan) => (seesScore(plan) ? plan : { ...plan, score: null }));
    const plansOf = (teamId) => seen.filter((plan) => world.isWithin(plan.departmentId, teamId));
    const teamRowOf = ({ id }) => ({
      id,
      ...slow.standing(plansOf(id)),
      line: slow.trend(plansOf(id), world.weeks).items.map((week) => week.average),
      peopleCount: world.users.filter((it) => it.active && world.isWithin(it.departmentId, id))
        .length,
      seesInsights: world.oversees(viewer.id, id),
    });

    const { items } = await check('/team-progress', {});
    expect(byId(items)).toMatchObject(world.teams.map(teamRowOf));
    for (const { id } of world.teams) {
      await checkTrend(check, `/departments/${id}`, plansOf(id), world);
      if (!world.oversees(viewer.id, id)) continue;
      await checkCards(check, plansOf(id), id, viewer.id, world, teamRowOf);
    }
    for (const { id } of world.users) {
      await checkTrend(check, `/users/${id}`, seen, world, id);
      const scored = seen.filter((plan) => plan.ownerId === id && plan.score);
      const history = await check(`/users/${id}/scores?${ALL}`, { scores: slow.scores(scored) });
      expect(byId(history.items)).toMatchObject(scored.map(slow.row));
    }
  }
  return world;
}

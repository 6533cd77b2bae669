import { dateOfDay, dayNumber } from '@pacemark/domain/calendar';
import type { InputOf } from '@pacemark/domain/contract/index';
import type { PeopleSort, PersonRow } from '@pacemark/domain/contract/insights-cards';
import type { Directory, Team } from '@pacemark/domain/directory';
import type { CountedPlan } from '@pacemark/domain/insights/counted-plan';
import { finalScoresOf, latestToEndFirst } from '@pacemark/domain/insights/results';
import { runningAmong, tallyOf } from '@pacemark/domain/insights/running';
import { compareFigures } from '@pacemark/domain/insights/statistics';
import { searchable } from '@pacemark/domain/search';
import { actorOf, nameOf, type Context } from '../core/context.ts';
import { planTable, RESULT_COLUMNS } from './plan-rows.ts';
import { plansOfPerson, plansOfTeam, withSeenScores } from './seen-plans.ts';
import { answerWith, type Columns } from './table.ts';
import { STANDING_COLUMNS } from './teams.ts';

const COLUMNS: Columns<PersonRow> = {
  Person: (row) => row.displayName,
  Team: (row) => row.departmentName,
  ...STANDING_COLUMNS,
  'Last report': (row) => row.lastReport,
  'Final scores': (row) => row.scores.count,
  'Mean final score': (row) => row.scores.average,
};

// The directory is in order of name, so a small team is sorted without comparing any text.
const placesByName = new WeakMap<Directory, Map<string, number>>();

function placeByName(org: Directory, personId: string): number {
  let places = placesByName.get(org);
  if (!places) {
    places = new Map([...org.people.keys()].map((id, place) => [id, place]));
    placesByName.set(org, places);
  }
  return places.get(personId) ?? 0;
}

function entryOf(org: Directory, id: string, plans: readonly CountedPlan[], today: number) {
  const reportDays = plans.map((plan) => plan.lastReportDay).filter((day) => day !== null);
  return {
    id,
    place: placeByName(org, id),
    standing: tallyOf(runningAmong(plans, today)).standing(),
    lastReportDay: reportDays.length > 0 ? Math.max(...reportDays) : null,
    scores: finalScoresOf(plans),
  };
}
type Entry = ReturnType<typeof entryOf>;

const SORT_KEYS: Record<PeopleSort, (entry: Entry) => number | null> = {
  name: (entry) => entry.place,
  running: (entry) => entry.standing.running,
  average: (entry) => entry.standing.average,
  gap: (entry) => entry.standing.gap,
  lastReport: (entry) => entry.lastReportDay,
  score: (entry) => entry.scores.average,
};

export async function listPeople(
  ctx: Context,
  team: Team,
  query: InputOf<'GET /departments/:id/insights/people'>['query'],
) {
  const { org } = ctx;
  const today = dayNumber(ctx.today);
  const plans = withSeenScores(ctx, await plansOfTeam(ctx, team));
  const byOwner = Map.groupBy(plans, (plan) => plan.ownerId);
  const members = org.subtreeOf(team.id).flatMap(({ id }) => org.membersOf(id));
  const memberIds = new Set(members.map(({ id }) => id));
  // Someone who has left is listed while a plan of theirs runs here, so that the rows add up.
  const everyone = [...new Set([...memberIds, ...byOwner.keys()])]
    .map((id) => entryOf(org, id, byOwner.get(id) ?? [], today))
    .filter(({ id, standing }) => standing.running > 0 || memberIds.has(id));
  const withoutPlan = everyone.filter(({ standing }) => standing.running === 0);

  const wanted = searchable(query.q ?? '');
  const keyOf = SORT_KEYS[query.sort];
  const direction = query.order === 'asc' ? 1 : -1;
  const entries = (query.only ? withoutPlan : everyone)
    .filter(({ id }) => wanted === '' || searchable(nameOf(ctx, id)).includes(wanted))
    .sort((a, b) => compareFigures(keyOf(a), keyOf(b), direction) || a.place - b.place);

  const toRow = ({ id, standing, lastReportDay, scores }: Entry): PersonRow => ({
    ...actorOf(ctx, id),
    departmentName: org.team(org.person(id).departmentId).name,
    inTeam: memberIds.has(id),
    ...standing,
    lastReport: lastReportDay === null ? null : dateOfDay(lastReportDay),
    daysSinceReport: lastReportDay === null ? null : today - lastReportDay,
    scores,
  });
  const table = { name: `${team.name} people ${ctx.today}`, entries, toRow, columns: COLUMNS };
  return answerWith(table, query, { withoutPlan: withoutPlan.length });
}

export async function listScoreHistory(
  ctx: Context,
  { params: { id }, query }: InputOf<'GET /users/:id/scores'>,
) {
  const scored = withSeenScores(ctx, await plansOfPerson(ctx, id))
    .filter((plan) => plan.ownerId === id && plan.score !== null)
    .sort(latestToEndFirst);
  const table = planTable(ctx, `${nameOf(ctx, id)} scores`, scored, RESULT_COLUMNS);
  return answerWith(table, query, { scores: finalScoresOf(scored) });
}

import { dateOfDay, dayNumber } from '@pacemark/domain/calendar';
import type { InputOf } from '@pacemark/domain/contract/index';
import type { PeopleSort, PersonRow } from '@pacemark/domain/contract/insights-cards';
import { meanPoints, pointScale } from '@pacemark/domain/decimal';
import type { Directory, Person, Team } from '@pacemark/domain/directory';
import type { CountedPlan } from '@pacemark/domain/insights/counted-plan';
import { ranked } from '@pacemark/domain/insights/ranking';
import {
  hasFinalScore,
  latestToEndFirst,
  marksOf,
  meanScoreOf,
} from '@pacemark/domain/insights/results';
import { asRunning, Tally } from '@pacemark/domain/insights/running';
import { compareFigures } from '@pacemark/domain/insights/statistics';
import { matching } from '@pacemark/domain/search';
import { actorOf, nameOf, type Context } from '../core/context.ts';
import { planTable, RESULT_COLUMNS } from './plan-rows.ts';
import { plansOfPerson, plansOfTeam, seenScoreOf } from './seen-plans.ts';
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

/** What one person's plans add up to. */
class Entry {
  readonly person: Person;
  readonly inTeam: boolean;
  readonly running = new Tally();
  lastReportDay: number | null = null;
  private finalScores = 0;
  private scoreTenths = 0;

  constructor(person: Person, inTeam: boolean) {
    this.person = person;
    this.inTeam = inTeam;
  }

  add(plan: CountedPlan, today: number): void {
    const running = asRunning(plan, today);
    if (running) this.running.add(running);
    const { lastReportDay } = plan;
    if (lastReportDay !== null)
      this.lastReportDay = Math.max(this.lastReportDay ?? 0, lastReportDay);
    if (!hasFinalScore(plan)) return;
    this.finalScores += 1;
    this.scoreTenths += pointScale.toScaled(plan.score.value);
  }

  get scores() {
    return { count: this.finalScores, average: meanPoints(this.scoreTenths, this.finalScores) };
  }
}

const SORT_KEYS: Record<PeopleSort, (entry: Entry, place: number) => number | null> = {
  name: (_entry, place) => place,
  running: (entry) => entry.running.plans,
  average: (entry) => entry.running.standing().average,
  gap: (entry) => entry.running.standing().gap,
  lastReport: (entry) => entry.lastReportDay,
  score: (entry) => entry.scores.average,
};

async function entriesOf(ctx: Context, team: Team): Promise<Entry[]> {
  const { org } = ctx;
  const today = dayNumber(ctx.today);
  const plans = await plansOfTeam(ctx, team);
  const entries = new Map<string, Entry>();
  for (const { id } of org.subtreeOf(team.id)) {
    for (const person of org.membersOf(id)) entries.set(person.id, new Entry(person, true));
  }
  for (const plan of plans) {
    let entry = entries.get(plan.ownerId);
    if (!entry) entries.set(plan.ownerId, (entry = new Entry(org.person(plan.ownerId), false)));
    entry.add(plan, today);
  }
  // Someone who has left is listed while a plan of theirs runs here, so that the rows add up.
  return [...entries.values()].filter(({ inTeam, running }) => inTeam || running.plans > 0);
}

export async function listPeople(
  ctx: Context,
  team: Team,
  query: InputOf<'GET /departments/:id/insights/people'>['query'],
) {
  const { org } = ctx;
  const everyone = await entriesOf(ctx, team);
  const withoutPlan = everyone.filter(({ running }) => running.plans === 0);
  const matches = matching(query.q);
  const keyed = (query.only ? withoutPlan : everyone)
    .filter(({ person }) => matches(person))
    .map((entry) => {
      const place = placeByName(org, entry.person.id);
      return { entry, place, key: SORT_KEYS[query.sort](entry, place) };
    });
  const direction = query.order === 'asc' ? 1 : -1;
  const entries = ranked(
    keyed,
    (a, b) => compareFigures(a.key, b.key, direction) || a.place - b.place,
  );

  function toRow({ entry }: { entry: Entry }): PersonRow {
    const { person, inTeam, running, lastReportDay, scores } = entry;
    return {
      ...actorOf(ctx, person.id),
      departmentName: org.team(person.departmentId).name,
      inTeam,
      ...running.standing(),
      lastReport: lastReportDay === null ? null : dateOfDay(lastReportDay),
      daysSinceReport: lastReportDay === null ? null : dayNumber(ctx.today) - lastReportDay,
      scores,
    };
  }
  const table = { name: `${team.name} people ${ctx.today}`, entries, toRow, columns: COLUMNS };
  return answerWith(table, query, { withoutPlan: withoutPlan.length });
}

export async function listScoreHistory(
  ctx: Context,
  { params: { id }, query }: InputOf<'GET /users/:id/scores'>,
) {
  const scored = (await plansOfPerson(ctx, id))
    .filter((plan) => plan.ownerId === id && seenScoreOf(ctx, plan) !== null)
    .sort(latestToEndFirst);
  const table = planTable(ctx, `${nameOf(ctx, id)} scores`, scored, RESULT_COLUMNS);
  return answerWith(table, query, { scores: meanScoreOf(marksOf(scored)) });
}

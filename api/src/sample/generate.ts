import { addDays, HOUR_MS, isoInstant, periodOf } from '@pacemark/domain/calendar';
import { sumOf } from '@pacemark/domain/decimal';
import { ensureUser } from '../auth/sign-in.ts';
import { settleOrganisation } from '../core/deadlines.ts';
import type { Services } from '../core/services.ts';
import { transact } from '../core/transaction.ts';
import { dateAt } from '../core/zoned-time.ts';
import { createMeeting } from '../meetings/meetings.ts';
import { createOrganisation } from '../orgs/organisations.ts';
import { APPLICANT, COMPANY, emailOf, MEETING } from './catalogue.ts';
import { diceOf, nth } from './dice.ts';
import { stockLibrary } from './library.ts';
import { reportingTimeOf, schedulePlan } from './plan-story.ts';
import { apply, hireStaff, type Department, type Shape } from './staff.ts';
import { Stage } from './stage.ts';
import { planWorkload, type Assignment } from './workload.ts';

const TIME_ZONE = 'UTC';

export interface SampleSize extends Shape {
  /** There are never fewer than three for each person who plans, and a few for each team. */
  plans: number;
  reports: number;
}

export interface Sample {
  orgId: string;
  owner: { id: string; email: string };
  departments: Department[];
}

/** Deals out exactly `total` reports, by the square root of each plan's time so far. */
function schedulePlans(stage: Stage, assignments: Assignment[], total: number): void {
  const weightOf = (assignment: Assignment) => Math.sqrt(reportingTimeOf(assignment, stage.now));
  const allWeight = sumOf(assignments, weightOf);
  let weight = 0;
  let dealt = 0;
  for (const assignment of assignments) {
    weight += weightOf(assignment);
    const reports = Math.round((total * weight) / allWeight) - dealt;
    dealt += reports;
    schedulePlan(stage, assignment, reports);
  }
}

/** The to-dos that come from no plan: an applicant, and minutes to confirm. */
function scheduleErrands(stage: Stage, { head, groups }: Department, inviteCode: string): void {
  stage.at(stage.now - 2 * HOUR_MS, () => apply(stage, APPLICANT, inviteCode, head.teamId));
  const metAt = stage.during(addDays(dateAt(TIME_ZONE, stage.now), -1));
  const attendeeIds = nth(groups, 0).map(({ id }) => id);
  const meeting = { ...MEETING, date: isoInstant(metAt - (metAt % HOUR_MS)), attendeeIds };
  stage.at(metAt + HOUR_MS, () => stage.as(head.id, (ctx) => createMeeting(ctx, meeting)));
}

/**
 * Makes an organisation with a history up to the clock's present, through the real use cases.
 * One seed, size and present always give the same people, plans and figures.
 */
export async function generateSample(
  services: Services,
  size: SampleSize,
  { seed, onProgress }: { seed: number; onProgress?: (share: number) => void },
): Promise<Sample> {
  const { clock } = services;
  const { heldAt } = clock;
  const now = clock.now();
  const today = dateAt(TIME_ZONE, now);
  try {
    clock.heldAt = Date.parse(addDays(periodOf(today, 'year', -1).startDate, -14));
    const email = emailOf(0);
    const { id, ownerId, inviteCode } = await transact(services, async (ctx) =>
      createOrganisation(ctx, await ensureUser(ctx, email), {
        name: COMPANY.name,
        timeZone: TIME_ZONE,
      }),
    );
    const stage = new Stage(services, id, diceOf(seed), now);
    const founder = { ownerId, inviteCode: inviteCode ?? '' };
    const departments = await hireStaff(stage, founder, size);
    const library = await stage.as(ownerId, stockLibrary);
    const assignments = planWorkload({ dice: stage.dice, library, today }, departments, size.plans);
    schedulePlans(stage, assignments, size.reports);
    scheduleErrands(stage, nth(departments, 0), founder.inviteCode);
    await stage.play(onProgress);
    clock.heldAt = now;
    await settleOrganisation(services, id);
    return { orgId: id, owner: { id: ownerId, email }, departments };
  } finally {
    clock.heldAt = heldAt;
  }
}

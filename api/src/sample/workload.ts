import { addDays, daysBetween, periodOf, type Period } from '@pacemark/domain/calendar';
import type { IndicatorInput, PlanInput } from '@pacemark/domain/contract/plans';
import { DateTime } from 'luxon';
import { nth, type Dice } from './dice.ts';
import type { LibraryIds } from './library.ts';
import type { Department, Worker } from './staff.ts';

/** The running quarter is at least this old on any day, so that its plans have a story. */
const QUARTER_AGE_DAYS = 35;
const WEIGHTS = [
  [60, 40],
  [70, 30],
  [50, 30, 20],
  [40, 40, 20],
];

export interface Assignment {
  worker: Worker;
  input: PlanInput;
  /** Where it waits today, when it is there to show that state. */
  waitsFor?: 'submission' | 'approval' | 'reply';
}

const monthOf = (date: string, offset: number) => periodOf(date, 'month', offset);
const monthName = (date: string) => DateTime.fromISO(date, { locale: 'en' }).toFormat('LLL');

/** Two finished quarters and the running one, of a fiscal year that is chosen to suit today. */
function quartersUpTo(today: string): Period[] {
  const anchor = addDays(today, -QUARTER_AGE_DAYS);
  return [-6, -3, 0].map((offset) => ({
    startDate: monthOf(anchor, offset).startDate,
    endDate: monthOf(anchor, offset + 2).endDate,
  }));
}

const endingOn = (endDate: string, days: number) => ({
  startDate: addDays(endDate, 1 - days),
  endDate,
});

interface Brief {
  dice: Dice;
  library: LibraryIds;
  today: string;
}

function indicatorsFor({ dice, library }: Brief, { field }: Worker, lead: number, scale: number) {
  return dice.pick(WEIGHTS).map((weight, position): IndicatorInput => {
    const isHandTyped = position === 2 && dice.chance(0.15);
    const measure = isHandTyped ? field.handTyped : nth(field.measures, lead + position);
    const target = Math.round((measure.target * scale * dice.between(0.85, 1.25)) / 2) * 2;
    const { name, unit } = measure;
    return { libraryId: library.get(measure), name, unit, target, weight };
  });
}

function assign(brief: Brief, worker: Worker, period: Period, title: string, lead: number) {
  const quarters = Math.max(daysBetween(period.startDate, period.endDate) / 90, 0.75);
  const input: PlanInput = {
    title,
    ownerId: worker.id,
    ...period,
    visibility: 'all',
    indicators: indicatorsFor(brief, worker, lead, quarters),
  };
  return { worker, input };
}

function quarterPlan(brief: Brief, worker: Worker, quarter: Period, turn: number): Assignment {
  const months = `${monthName(quarter.startDate)}–${monthName(quarter.endDate)}`;
  return assign(brief, worker, quarter, `${nth(worker.field.titles, turn)}, ${months}`, turn);
}

function campaign(brief: Brief, worker: Worker, period: Period): Assignment {
  const title = `${brief.dice.pick(worker.field.campaigns)}, ${monthName(period.endDate)}`;
  return assign(brief, worker, period, title, brief.dice.whole(0, 4));
}

/** One plan in each state that a leader or member would look for, whatever the day. */
function showpieces(brief: Brief, group: Worker[], isFirstGroup: boolean): Assignment[] {
  const { today } = brief;
  const [leader, first, second] = [0, 1, 2].map((at) => nth(group, at)) as [Worker, Worker, Worker];
  const ended = (daysAgo: number) => endingOn(addDays(today, -daysAgo), 28);
  const comingUp = endingOn(addDays(today, 34), 28);
  if (!isFirstGroup) return [campaign(brief, first, ended(4))];
  return [
    campaign(brief, leader, ended(3)),
    campaign(brief, second, ended(5)),
    campaign(brief, first, endingOn(addDays(today, 5), 35)),
    campaign(brief, first, endingOn(monthOf(today, -1).endDate, 26)),
    { ...campaign(brief, first, ended(14)), waitsFor: 'reply' },
    { ...campaign(brief, second, comingUp), waitsFor: 'approval' },
    { ...campaign(brief, leader, comingUp), waitsFor: 'submission' },
  ];
}

/** Some plans are kept to a department; the owner, who is outside it, is listed on half of them. */
function restrict({ input }: Assignment, { head }: Department, dice: Dice): void {
  input.visibility = 'partial';
  input.visibleDeptIds = [head.teamId];
  input.visibleUserIds = dice.chance(0.5) ? [head.boss.id] : [];
}

/** Everyone's plans. Short campaigns are added until there are `count`. */
export function planWorkload(brief: Brief, departments: Department[], count: number) {
  const { dice, today } = brief;
  const quarters = quartersUpTo(today);
  const plannedIn = ({ groups }: Department) =>
    groups.flat().filter(({ habit }) => habit !== 'unplanned');
  const assignments: Assignment[] = [];
  function add(department: Department, assignment: Assignment): void {
    if (dice.chance(0.1)) restrict(assignment, department, dice);
    assignments.push(assignment);
  }

  for (const department of departments) {
    const { head, groups } = department;
    for (const year of [periodOf(today, 'year', -1), periodOf(today, 'year')]) {
      const title = `${head.field.name} goals, ${year.startDate.slice(0, 4)}`;
      assignments.push(assign(brief, head, year, title, 0));
    }
    assignments.push(campaign(brief, head, endingOn(addDays(today, -2), 28)));
    plannedIn(department).forEach((worker, turn) => {
      for (const quarter of quarters) add(department, quarterPlan(brief, worker, quarter, turn));
    });
    assignments.push(...groups.flatMap((group, at) => showpieces(brief, group, at === 0)));
  }

  const firstDay = nth(quarters, 0).startDate;
  while (assignments.length < count) {
    const department = nth(departments, assignments.length);
    const startDate = addDays(firstDay, dice.whole(0, daysBetween(firstDay, today) - 8));
    const period = { startDate, endDate: addDays(startDate, dice.whole(27, 48)) };
    add(department, campaign(brief, dice.pick(plannedIn(department)), period));
  }
  return assignments;
}

import { daysBetween } from '@pacemark/domain/calendar';
import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { elapsedIn } from '@pacemark/domain/pace';

export interface Step {
  date: string;
  /** Days of the plan that were over on that date. */
  elapsed: number;
  progress: number;
}

type Told = Pick<PlanDetail, 'startDate' | 'endDate' | 'progress' | 'history'>;

/**
 * A plan's progress at the end of each day on which it changed, and last where it stands: today,
 * or when it closed. What was approved outside its dates is put at their nearest end.
 */
export function stepsOf(plan: Told, today: string): Step[] {
  const closedOn = plan.history.find(({ kind }) => kind === 'closed')?.date;
  const lastDate = closedOn ?? today;
  const changes = plan.history.filter(
    ({ kind, date }) =>
      (kind === 'reportApproved' || kind === 'reportTakenBack') && daysBetween(date, lastDate) > 0,
  );
  const byDay = new Map<number, Step>();
  for (const { date, progress } of [...changes, { date: lastDate, progress: plan.progress }]) {
    const { elapsed } = elapsedIn(plan, date);
    byDay.set(elapsed, { date, elapsed, progress });
  }
  return [...byDay.values()];
}

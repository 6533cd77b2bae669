import { DAY_MS, HOUR_MS, isoInstant } from '../calendar.ts';
import type { ApprovalFigures } from '../contract/insights-cards.ts';
import { divideRounded } from '../decimal.ts';
import { compareIds, type CountedPlan, type Decision } from './counted-plan.ts';
import { compareFigures, medianOf, points } from './statistics.ts';

export const DECISION_WINDOW_MS = 28 * DAY_MS;
const TENTH_OF_AN_HOUR_MS = HOUR_MS / 10;

export const isRecent = ({ decidedAt }: Decision, now: number) =>
  decidedAt > now - DECISION_WINDOW_MS;

/** The reports that wait for, or were lately decided by, one reviewer or a whole team's. */
export class Queue {
  readonly id: string;
  waiting = 0;
  oldestAt: number | null = null;
  readonly timesTaken: number[] = [];

  constructor(id: string) {
    this.id = id;
  }

  addWaiting(sentAt: number): void {
    this.waiting += 1;
    this.oldestAt = Math.min(this.oldestAt ?? sentAt, sentAt);
  }

  figures(now: number): ApprovalFigures {
    const { waiting, oldestAt, timesTaken } = this;
    return {
      waiting,
      oldestAt: oldestAt === null ? null : isoInstant(oldestAt),
      oldestHours:
        oldestAt === null ? null : points(divideRounded(now - oldestAt, TENTH_OF_AN_HOUR_MS)),
      decided: timesTaken.length,
      medianHours: points(medianOf(timesTaken, TENTH_OF_AN_HOUR_MS)),
    };
  }
}

/** `reviewers` start with the one whose oldest report has waited longest. */
export function queuesOf(plans: readonly CountedPlan[], now: number) {
  const team = new Queue('team');
  const byReviewer = new Map<string, Queue>();
  function queueOf(reviewerId: string): Queue {
    let queue = byReviewer.get(reviewerId);
    if (!queue) byReviewer.set(reviewerId, (queue = new Queue(reviewerId)));
    return queue;
  }
  for (const { waiting, decisions } of plans) {
    for (const { reviewerId, sentAt } of waiting) {
      team.addWaiting(sentAt);
      queueOf(reviewerId).addWaiting(sentAt);
    }
    for (const decision of decisions) {
      if (!isRecent(decision, now)) continue;
      const timeTaken = decision.decidedAt - decision.sentAt;
      team.timesTaken.push(timeTaken);
      queueOf(decision.reviewerId).timesTaken.push(timeTaken);
    }
  }
  const reviewers = [...byReviewer.values()].sort(
    (a, b) => compareFigures(a.oldestAt, b.oldestAt) || compareIds(a, b),
  );
  return { team, reviewers };
}

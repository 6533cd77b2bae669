import type { ReviewerRow } from '@pacemark/domain/contract/insights-cards';
import type { TableQuery } from '@pacemark/domain/contract/insights-fields';
import type { Team } from '@pacemark/domain/directory';
import { queuesOf, type Queue } from '@pacemark/domain/insights/approvals';
import { actorOf, type Context } from '../core/context.ts';
import { plansOfTeam } from './seen-plans.ts';
import { answerWith, type Columns } from './table.ts';

const COLUMNS: Columns<ReviewerRow> = {
  Reviewer: (row) => row.displayName,
  'Reports waiting': (row) => row.waiting,
  'Oldest (hours)': (row) => row.oldestHours,
  'Decided in 28 days': (row) => row.decided,
  'Median time to decide (hours)': (row) => row.medianHours,
};

export async function listReviewers(ctx: Context, team: Team, query: TableQuery) {
  const { now, viewer, today } = ctx;
  const queues = queuesOf(await plansOfTeam(ctx, team), now);
  const toRow = (queue: Queue): ReviewerRow => ({
    ...actorOf(ctx, queue.id),
    isMe: queue.id === viewer.id,
    ...queue.figures(now),
  });
  const name = `${team.name} approvals ${today}`;
  const table = { name, entries: queues.reviewers, toRow, columns: COLUMNS };
  return answerWith(table, query, { team: queues.team.figures(now) });
}

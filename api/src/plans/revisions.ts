import type { OrgContext } from '../core/context.ts';
import { inBatches } from '../db/batches.ts';
import type { PlanRow } from '../db/tables.ts';

/**
 * Tells every server to read these plans again before it next works out a figure. A team's counter
 * stays locked until the commit, so its revisions appear in order and a reader cannot miss one.
 * Call it before `expectDeadline`, so that all transactions take the two locks in one order.
 */
export async function markRevised(
  { db }: OrgContext,
  plans: readonly Pick<PlanRow, 'id' | 'departmentId' | 'approvedBy'>[],
): Promise<void> {
  const approved = plans.filter((plan) => plan.approvedBy !== null);
  for (const [teamId, ofTeam] of Map.groupBy(approved, (plan) => plan.departmentId)) {
    const { revision } = await db
      .insertInto('teamRevisions')
      .values({ teamId, revision: 1 })
      .onConflict((conflict) =>
        conflict
          .column('teamId')
          .doUpdateSet((eb) => ({ revision: eb('teamRevisions.revision', '+', 1) })),
      )
      .returning('revision')
      .executeTakeFirstOrThrow();
    await inBatches(ofTeam, (batch) =>
      db
        .insertInto('planRevisions')
        .values(batch.map(({ id }) => ({ planId: id, teamId, revision })))
        .onConflict((conflict) => conflict.column('planId').doUpdateSet({ revision }))
        .execute(),
    );
  }
}

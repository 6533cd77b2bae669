import { literal } from '../db/expressions.ts';
import { closeDuePlans } from '../plans/closing.ts';
import { finaliseDueScores } from '../scores/finalising.ts';
import type { Services } from './services.ts';
import { enterOrganisation, transact } from './transaction.ts';

/** Closes the plans and finalises the scores whose time has come, each at its own instant. */
export function settleOrganisation(services: Services, orgId: string): Promise<void> {
  return transact(services, async (base) => {
    const ctx = await enterOrganisation(base, orgId);
    if (!ctx.hasDueWork) return;
    await closeDuePlans(ctx);
    await finaliseDueScores(ctx);

    const { plan, score } = await ctx.db
      .selectNoFrom((eb) => [
        eb
          .selectFrom('plans')
          .select(({ fn }) => fn.min('closesAt').as('at'))
          .where('orgId', '=', orgId)
          .where('status', '=', literal('active'))
          .as('plan'),
        eb
          .selectFrom('scores')
          .select(({ fn }) => fn.min('finalAt').as('at'))
          .where('orgId', '=', orgId)
          .where('status', '=', literal('sent'))
          .as('score'),
      ])
      .executeTakeFirstOrThrow();
    const deadlines = [plan, score].filter((at) => at !== null);
    await ctx.db
      .updateTable('organisations')
      .set({ nextDueAt: deadlines.length > 0 ? Math.min(...deadlines) : null })
      .where('id', '=', orgId)
      .execute();
  });
}

export async function settleAllOrganisations(services: Services): Promise<void> {
  const due = await services.store.db
    .selectFrom('organisations')
    .select('id')
    .where('nextDueAt', '<=', services.clock.now())
    .execute();
  for (const { id } of due) await settleOrganisation(services, id);
}

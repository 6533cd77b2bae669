import { setImmediate as letOthersRun } from 'node:timers/promises';
import { DAY_MS } from '@pacemark/domain/calendar';
import { DECISION_WINDOW_MS } from '@pacemark/domain/insights/approvals';
import type { CountedPlan } from '@pacemark/domain/insights/counted-plan';
import { LRUCache } from 'lru-cache';
import type { OrgContext } from '../core/context.ts';
import type { Services } from '../core/services.ts';
import { inBatches } from '../db/batches.ts';
import { loadCountedPlans } from './load-counted-plans.ts';

/** Past this, the teams that were read longest ago are dropped, and loaded again when asked for. */
const MOST_PLANS_KEPT = 100_000;

/** One team's own approved plans, as of one revision or later. */
class TeamMirror {
  readonly teamId: string;
  readonly plans = new Map<string, CountedPlan>();
  revision = 0;
  /** Decisions from before this were not loaded. */
  decidedAfter = -Infinity;
  private loading: Promise<void> | null = null;

  constructor(teamId: string) {
    this.teamId = teamId;
  }

  /** Loads run one at a time, so that an older read never replaces a newer one. */
  async catchUp(ctx: OrgContext, revision: number): Promise<void> {
    while (this.revision < revision) {
      this.loading ??= this.load(ctx, revision).finally(() => (this.loading = null));
      await this.loading;
    }
  }

  private async load({ db, org, now, services }: OrgContext, revision: number): Promise<void> {
    const revised = await db
      .selectFrom('planRevisions')
      .select('planId')
      .where('teamId', '=', this.teamId)
      .where('revision', '>', this.revision)
      .execute();
    const decidedAfter = now - DECISION_WINDOW_MS - DAY_MS;
    this.decidedAfter = Math.max(this.decidedAfter, decidedAfter);
    await inBatches(revised, async (batch) => {
      const ids = batch.map(({ planId }) => planId);
      const plans = await services.store.snapshot((snapshot) =>
        loadCountedPlans(snapshot, ids, { timeZone: org.timeZone, decidedAfter }),
      );
      for (const plan of plans) this.plans.set(plan.id, plan);
      // SQLite answers on this thread, and a first load can be long.
      await letOthersRun();
    });
    this.revision = revision;
  }
}

const mirrorsByServer = new WeakMap<Services, LRUCache<string, TeamMirror>>();

function mirrorsOf(services: Services) {
  let mirrors = mirrorsByServer.get(services);
  if (!mirrors) {
    mirrors = new LRUCache({ maxSize: MOST_PLANS_KEPT });
    mirrorsByServer.set(services, mirrors);
  }
  return mirrors;
}

/**
 * Each team's own approved plans, hidden ones included. Their facts are kept in memory, never any
 * answer. Every call asks the database for the teams' revisions and first reads again whatever any
 * server has changed, so nothing is ever stale.
 */
export async function mirroredPlans(ctx: OrgContext, teamIds: readonly string[]) {
  const byTeam = new Map<string, ReadonlyMap<string, CountedPlan>>();
  if (teamIds.length === 0) return byTeam;
  const mirrors = mirrorsOf(ctx.services);
  const revisions = await ctx.db
    .selectFrom('teamRevisions')
    .selectAll()
    .where('teamId', 'in', teamIds)
    .execute();
  for (const { teamId, revision } of revisions) {
    let mirror = mirrors.get(teamId);
    // A clock that was set back brings unloaded decisions into the window again.
    if (!mirror || mirror.decidedAfter > ctx.now - DECISION_WINDOW_MS) {
      mirror = new TeamMirror(teamId);
      mirrors.set(teamId, mirror, { size: 1 });
    }
    if (mirror.revision < revision) {
      await mirror.catchUp(ctx, revision);
      // The cache takes a new size only with a new entry.
      mirrors.delete(teamId);
      mirrors.set(teamId, mirror, { size: mirror.plans.size + 1 });
    }
    byTeam.set(teamId, mirror.plans);
  }
  return byTeam;
}

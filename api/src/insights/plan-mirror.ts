import { setImmediate as letOthersRun } from 'node:timers/promises';
import { DAY_MS } from '@pacemark/domain/calendar';
import { DECISION_WINDOW_MS } from '@pacemark/domain/insights/approvals';
import type { CountedPlan } from '@pacemark/domain/insights/counted-plan';
import { TeamPlans } from '@pacemark/domain/insights/team-plans';
import { LRUCache } from 'lru-cache';
import type { Services } from '../core/services.ts';
import { toCountedPlan } from './counted-plans.ts';
import { PLANS_PER_READ, selectRevisedPlans, type MirrorContext } from './revised-plans.ts';

/** Past this, the teams that were read longest ago are dropped, and loaded again when asked for. */
const MOST_PLANS_KEPT = 100_000;

/** One team's own approved plans, as of one revision or later. */
class TeamMirror {
  readonly teamId: string;
  readonly byId = new Map<string, CountedPlan>();
  plans = new TeamPlans([]);
  revision = 0;
  /** Decisions from before this were not loaded. */
  decidedAfter = -Infinity;
  private loading: Promise<void> | null = null;

  constructor(teamId: string) {
    this.teamId = teamId;
  }

  /** Loads run one at a time, so that an older read never replaces a newer one. */
  async catchUp(ctx: MirrorContext, revision: number): Promise<void> {
    while (this.revision < revision) {
      this.loading ??= this.load(ctx, revision).finally(() => (this.loading = null));
      await this.loading;
    }
  }

  private async load(ctx: MirrorContext, revision: number): Promise<void> {
    const decidedAfter = ctx.now - DECISION_WINDOW_MS - DAY_MS;
    this.decidedAfter = Math.max(this.decidedAfter, decidedAfter);
    const query = { teamId: this.teamId, afterRevision: this.revision, afterId: '', decidedAfter };
    for (;;) {
      const rows = await selectRevisedPlans(ctx, query);
      for (const row of rows) this.byId.set(row.id, toCountedPlan(ctx.org, row));
      // SQLite answers on this thread, and a first load can be long.
      if (rows.length > 1) await letOthersRun();
      if (rows.length < PLANS_PER_READ) break;
      query.afterId = rows.at(-1)?.id ?? '';
    }
    this.plans = new TeamPlans([...this.byId.values()]);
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
export async function mirroredPlans(ctx: MirrorContext, teamIds: readonly string[]) {
  const byTeam = new Map<string, TeamPlans>();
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
      mirrors.set(teamId, mirror, { size: mirror.byId.size + 1 });
    }
    byTeam.set(teamId, mirror.plans);
  }
  return byTeam;
}

/** Loads plans ahead, so that after a start nobody's first look waits for them. */
export async function preloadPlans(services: Services, stopped: AbortSignal): Promise<void> {
  const { store, clock, directories } = services;
  const { db } = store;
  const organisations = await db
    .selectFrom('organisations')
    .select(['id', 'directoryVersion'])
    .execute();
  for (const { id, directoryVersion } of organisations) {
    const org = await directories.at(id, directoryVersion);
    for (const teamId of org.teams.keys()) {
      if (stopped.aborted || mirrorsOf(services).calculatedSize > MOST_PLANS_KEPT / 2) return;
      await mirroredPlans({ services, db, org, now: clock.now() }, [teamId]);
    }
  }
}

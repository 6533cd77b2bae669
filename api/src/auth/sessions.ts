import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@pacemark/domain/calendar';
import { notSignedIn } from '@pacemark/domain/refusal';
import type { BaseContext } from '../core/context.ts';
import type { Services } from '../core/services.ts';
import { inBatches } from '../db/batches.ts';

export const SESSION_IDLE_MS = 90 * DAY_MS;
/** Use is noted this seldom, so that reading hardly ever writes. */
const NOTE_USE_AFTER_MS = HOUR_MS;

export const sha256 = (text: string) => hash('sha256', text, 'base64url');

export interface Session {
  tokenHash: string;
  userId: string;
  organisation: { orgId: string; directoryVersion: string; nextDueAt: number | null } | null;
}

export async function startSession({ db, now }: BaseContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function findSession({ store, clock }: Services, token: string): Promise<Session> {
  const tokenHash = sha256(token);
  const now = clock.now();
  const row = await store.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['userId', 'lastUsedAt', 'active', 'orgId', 'directoryVersion', 'nextDueAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row?.active || now - row.lastUsedAt >= SESSION_IDLE_MS) {
    throw notSignedIn('Your sign-in has ended. Sign in again.');
  }
  if (now - row.lastUsedAt >= NOTE_USE_AFTER_MS) {
    await store.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute()
      // Reading must go on when the disk is full; a later request notes the use.
      .catch(() => undefined);
  }
  const { userId, orgId, directoryVersion, nextDueAt } = row;
  const organisation = orgId && directoryVersion ? { orgId, directoryVersion, nextDueAt } : null;
  return { tokenHash, userId, organisation };
}

/** Those of the tokens that have been ended. */
export async function endedAmong({ store }: Services, tokenHashes: string[]): Promise<Set<string>> {
  const ended = new Set(tokenHashes);
  await inBatches(tokenHashes, async (batch) => {
    const live = await store.db
      .selectFrom('sessions')
      .select('tokenHash')
      .where('tokenHash', 'in', batch)
      .execute();
    for (const { tokenHash } of live) ended.delete(tokenHash);
  });
  return ended;
}

/** Ends one token, or all of one user's. */
export async function endSessions(ctx: BaseContext, by: 'tokenHash' | 'userId', value: string) {
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where(by, '=', value)
    .returning('tokenHash')
    .execute();
  const endedSessions = ended.map((session) => session.tokenHash);
  ctx.changes.push({ orgId: null, ids: [], audience: [], personal: [], endedSessions });
}

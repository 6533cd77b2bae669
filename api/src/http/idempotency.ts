import { DAY_MS } from '@pacemark/domain/calendar';
import { limits } from '@pacemark/domain/limits';
import { invalid, Refusal } from '@pacemark/domain/refusal';
import type { FastifyRequest } from 'fastify';
import { sha256 } from '../auth/sessions.ts';
import type { BaseContext } from '../core/context.ts';
import { fromJson, toJson } from '../db/tables.ts';

export const KEY_LIFE_MS = 90 * DAY_MS;

const keyReused = () =>
  new Refusal(422, 'This Idempotency-Key was already used for another request.');

/**
 * Does `write` once for each Idempotency-Key, in the caller's transaction: the key is stored if
 * and only if the write is. A repeat gets the first answer. `content` is the request's body.
 */
export async function onceForKey(
  { db, now }: BaseContext,
  request: FastifyRequest,
  { userId, content = request.body }: { userId: string; content?: unknown },
  write: () => unknown,
): Promise<unknown> {
  const key = request.headers['idempotency-key'];
  if (request.method !== 'POST' || key === undefined) return write();
  if (typeof key !== 'string' || key === '' || key.length > limits.idempotencyKey) {
    throw invalid(
      'Idempotency-Key',
      `An Idempotency-Key has 1 to ${limits.idempotencyKey} characters.`,
    );
  }

  const fingerprint = sha256(JSON.stringify([request.url, content]));
  const expiredBy = now - KEY_LIFE_MS;
  const first = await db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'answer'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .where('createdAt', '>', expiredBy)
    .executeTakeFirst();
  if (first) {
    if (first.fingerprint !== fingerprint) throw keyReused();
    return fromJson(first.answer);
  }

  const answer = await write();
  const row = { fingerprint, answer: toJson(answer), createdAt: now };
  const stored = await db
    .insertInto('idempotencyKeys')
    .values({ userId, key, ...row })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'key'])
        .doUpdateSet(row)
        .where('idempotencyKeys.createdAt', '<=', expiredBy),
    )
    .executeTakeFirst();
  // Equal requests wait on the same lock, so only a different one can have got in meanwhile.
  if (stored.numInsertedOrUpdatedRows === 0n) throw keyReused();
  return answer;
}

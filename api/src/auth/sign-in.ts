import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@pacemark/domain/calendar';
import { STAND_IN_CODE } from '@pacemark/domain/contract/server';
import { limits } from '@pacemark/domain/limits';
import { notAllowed, Refusal, tooOften } from '@pacemark/domain/refusal';
import type { BaseContext } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import type { Services } from '../core/services.ts';
import { transact } from '../core/transaction.ts';
import { toJson } from '../db/tables.ts';
import { describeMe } from './me.ts';
import { sha256, startSession } from './sessions.ts';

export const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES_PER_CODE = 5;
const CODES_PER_EMAIL = 5;
const CODES_PER_CLIENT = 300;

/** Counted in the database, so that the limits hold across restarts and servers. */
async function recentCodes({ db, now }: BaseContext, by: 'email' | 'clientAddress', value: string) {
  const { count } = await db
    .selectFrom('signInCodes')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(by, '=', value)
    .where('createdAt', '>', now - CODE_LIFE_MS)
    .executeTakeFirstOrThrow();
  return count;
}

export async function requestCode(services: Services, email: string, clientAddress: string) {
  if (services.settings.standIn) return;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await transact(services, async (ctx) => {
    await services.store.lock(ctx.db, 'sign-in');
    if ((await recentCodes(ctx, 'email', email)) >= CODES_PER_EMAIL) {
      throw tooOften('Too many codes were asked for this address. Try again in 10 minutes.');
    }
    if ((await recentCodes(ctx, 'clientAddress', clientAddress)) >= CODES_PER_CLIENT) {
      throw tooOften('Too many codes were asked for from this network. Try again in 10 minutes.');
    }
    await ctx.db
      .updateTable('signInCodes')
      .set({ triesLeft: 0 })
      .where('email', '=', email)
      .execute();
    const id = newId();
    const codeHash = sha256(`${id}:${code}`);
    await ctx.db
      .insertInto('signInCodes')
      .values({ id, email, clientAddress, codeHash, triesLeft: TRIES_PER_CODE, createdAt: ctx.now })
      .execute();
  });
  await services.settings.codeSender.send(email, code);
}

/** Spends one try of the address's live code, and the code itself if it is right. */
async function spendCode({ services, db, now }: BaseContext, email: string, code: string) {
  if (services.settings.standIn) return code === STAND_IN_CODE;
  const live = await db
    .selectFrom('signInCodes')
    .select(['id', 'codeHash', 'triesLeft'])
    .where('email', '=', email)
    .where('createdAt', '>', now - CODE_LIFE_MS)
    .where('triesLeft', '>', 0)
    .executeTakeFirst();
  if (!live) return false;
  const isRight = live.codeHash === sha256(`${live.id}:${code}`);
  const triesLeft = isRight ? 0 : live.triesLeft - 1;
  await db.updateTable('signInCodes').set({ triesLeft }).where('id', '=', live.id).execute();
  return isRight;
}

/** "ivo.lind@example.com" starts out as "Ivo Lind". */
function nameFrom(email: string): string {
  const local = email.slice(0, email.indexOf('@')).slice(0, limits.name);
  const words = local.split(/[._+-]/).filter(Boolean);
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ') || local;
}

/** The id of the address's user, who is created at their first sign-in. */
export async function ensureUser({ db, now }: BaseContext, email: string): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'active'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (user?.active === 0) {
    throw notAllowed('This account has been deactivated. Ask your organisation’s owner.');
  }
  if (user) return user.id;
  const id = newId();
  await db
    .insertInto('users')
    .values({
      id,
      email,
      displayName: nameFrom(email),
      roles: toJson([]),
      active: 1,
      dailyDigest: 0,
      dueSoonDays: 3,
      createdAt: now,
    })
    .execute();
  return id;
}

export async function verifyCode(services: Services, email: string, code: string) {
  // A wrong code returns instead of throwing, so that the spent try is committed.
  const signedIn = await transact(services, async (ctx) => {
    await services.store.lock(ctx.db, 'sign-in', email);
    if (!(await spendCode(ctx, email, code))) return null;
    const userId = await ensureUser(ctx, email);
    return { token: await startSession(ctx, userId), user: await describeMe(ctx, userId) };
  });
  if (signedIn) return signedIn;
  const message = 'This code is wrong or has expired. Check it, or ask for a new one.';
  throw new Refusal(401, message, [{ field: 'code', message }]);
}

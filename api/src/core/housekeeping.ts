import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@pacemark/domain/calendar';
import { sweepAttachments } from '../attachments/sweeping.ts';
import { SESSION_IDLE_MS } from '../auth/sessions.ts';
import { CODE_LIFE_MS } from '../auth/sign-in.ts';
import { KEY_LIFE_MS } from '../http/idempotency.ts';
import { preloadPlans } from '../insights/plan-mirror.ts';
import { settleAllOrganisations } from './deadlines.ts';
import type { Services } from './services.ts';

/** Requests settle deadlines themselves; this timer only brings them to screens left open. */
const SETTLE_EVERY_MS = 5000;

async function forgetExpired({ store: { db }, clock }: Services): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('signInCodes')
    .where('createdAt', '<', now - CODE_LIFE_MS)
    .execute();
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', now - SESSION_IDLE_MS)
    .execute();
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', now - KEY_LIFE_MS)
    .execute();
}

/** Returns the function that stops it, once the chore in hand is done. */
export function startHousekeeping(services: Services, onError: (error: unknown) => void) {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function repeat(chore: (services: Services) => Promise<void>, everyMs: number) {
    while (!signal.aborted) {
      await chore(services).catch(onError);
      await sleep(everyMs, undefined, { signal }).catch(() => undefined);
    }
  }
  const chores = [
    repeat(settleAllOrganisations, SETTLE_EVERY_MS),
    repeat(forgetExpired, HOUR_MS),
    repeat(sweepAttachments, HOUR_MS),
    preloadPlans(services, signal).catch(onError),
  ];
  return async () => {
    stopping.abort();
    await Promise.all(chores);
  };
}

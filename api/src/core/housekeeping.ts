import { HOUR_MS } from '@pacemark/domain/calendar';
import { SESSION_IDLE_MS } from '../auth/sessions.ts';
import { CODE_LIFE_MS } from '../auth/sign-in.ts';
import { KEY_LIFE_MS } from '../http/idempotency.ts';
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

/** Returns the function that stops it. */
export function startHousekeeping(services: Services, onError: (error: unknown) => void) {
  const timers = [
    setInterval(() => void settleAllOrganisations(services).catch(onError), SETTLE_EVERY_MS),
    setInterval(() => void forgetExpired(services).catch(onError), HOUR_MS),
  ];
  return () => timers.forEach(clearInterval);
}

import { buildCompany } from './people.ts';
import { startServer } from './server.ts';

export * from './people.ts';

/** A new server with the company of `buildCompany` on it. */
export const startCompany = async ({ timeZone = 'UTC', ...options }: any = {}) =>
  buildCompany(await startServer(options), timeZone);

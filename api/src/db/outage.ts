/** The database did not answer, so whether it kept the last statement is unknown. */
export class DatabaseUnreachable extends Error {
  constructor(cause: unknown) {
    // A refused connection to a name with several addresses has a code and no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(message || code, { cause });
  }
}

export type Outage = 'full' | 'unavailable';

/** The system's, SQLite's and PostgreSQL's codes for having no room. */
const FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const UNAVAILABLE = new RegExp(
  [
    '^(EROFS|EIO|ESTALE|EMFILE|ENFILE)$',
    '^SQLITE_(IOERR|BUSY|CANTOPEN|READONLY|NOMEM)',
    // PostgreSQL's classes for connections, rollbacks, resources, shutdown and the system.
    '^(08|40|53|57|58)\\w{3}$',
    // Read-only during a failover, or ended for idling in a transaction.
    '^(25006|25P03)$',
  ].join('|'),
);

/** Tells trouble with storage, which passes, from a fault in the request or the program. */
export function outageOf(error: unknown): Outage | null {
  if (!(error instanceof Error)) return null;
  if (error instanceof DatabaseUnreachable) return 'unavailable';
  const { code = '' } = error as NodeJS.ErrnoException;
  if (FULL.test(code)) return 'full';
  return UNAVAILABLE.test(code) ? 'unavailable' : outageOf(error.cause);
}

import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { outageOf } from './outage.ts';
import type { Db, Store } from './store.ts';

/** Reads wait while a group runs, so it stops taking work after this long. */
const LONGEST_GROUP_MS = 25;

const SAVE = CompiledQuery.raw('savepoint work');
const UNDO = CompiledQuery.raw('rollback to work');
const RELEASE = CompiledQuery.raw('release work');

interface Job {
  work: (db: Db) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** Runs the job so that it can fail alone. Returns what tells its caller how it went. */
async function attempt(db: Db, job: Job): Promise<() => void> {
  await db.executeQuery(SAVE);
  let tell: () => void;
  try {
    const result = await job.work(db);
    tell = () => job.resolve(result);
  } catch (error) {
    if (outageOf(error)) throw error;
    await db.executeQuery(UNDO);
    tell = () => job.reject(error);
  }
  await db.executeQuery(RELEASE);
  return tell;
}

/**
 * SQLite has one writer, and each commit waits for the disk. Transactions that arrive together
 * therefore run in turn and share one commit; none of them is answered before it.
 */
export function withGroupCommit(db: Db): Store['transaction'] {
  const waiting: Job[] = [];
  let isRunning = false;

  async function runGroup(): Promise<void> {
    const group = waiting.splice(0, 1);
    const tells: (() => void)[] = [];
    try {
      await db.transaction().execute(async (transaction) => {
        const until = performance.now() + LONGEST_GROUP_MS;
        for (const job of group) {
          tells.push(await attempt(transaction, job));
          if (performance.now() < until) group.push(...waiting.splice(0, 1));
        }
      });
      for (const tell of tells) tell();
    } catch (error) {
      for (const job of group) job.reject(error);
    }
  }

  async function runAll(): Promise<void> {
    isRunning = true;
    while (waiting.length > 0) {
      // Lets the requests that have already arrived join, and the last group's answers leave.
      await nextTurn();
      await runGroup();
    }
    isRunning = false;
  }

  return <Result>(work: (db: Db) => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ work, resolve: resolve as Job['resolve'], reject });
      if (!isRunning) void runAll();
    });
}

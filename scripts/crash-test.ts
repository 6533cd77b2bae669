import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PlanDetail } from '@pacemark/domain/contract/plans';
import type { Report } from '@pacemark/domain/contract/reports';
import { sumOf } from '@pacemark/domain/decimal';
import { limits } from '@pacemark/domain/limits';
import { call, Refused, signIn, type Caller } from './api-client.ts';
import { startPostgres } from './local-postgres.ts';
import { startServerProcess, type ServerProcess } from './server-process.ts';

const WRITERS = 8;
/** Each unit of either indicator is worth one tenth of a point. */
const INDICATORS = [
  { name: 'Visits', unit: 'visits', target: 600, weight: 60 },
  { name: 'Deals', unit: 'deals', target: 400, weight: 40 },
];
const ALL = { limit: limits.pageSize };

/** What the server has acknowledged of one plan, and the writes that its death cut short. */
interface Ledger {
  plan: PlanDetail;
  reported: Map<string, number>;
  approved: Set<string>;
  unanswered: Set<(server: ServerProcess) => Promise<void>>;
}

async function todoAbout(server: ServerProcess, owner: Caller, refId: string) {
  const { items } = await call(server, owner, 'GET /todos', { query: ALL });
  const todo = items.find((item) => item.refId === refId);
  assert(todo, 'Something pending has no to-do.');
  return { params: { id: todo.id }, body: {} };
}

async function openLedger(server: ServerProcess, owner: Caller & { id: string }): Promise<Ledger> {
  const dates = { startDate: limits.earliestDate, endDate: limits.latestDate };
  const plan = await call(server, owner, 'POST /plans', {
    body: { title: 'Plan', ownerId: owner.id, visibility: 'all', indicators: INDICATORS, ...dates },
  });
  await call(server, owner, 'POST /plans/:id/submit', { params: { id: plan.id } });
  await call(server, owner, 'POST /todos/:id/approve', await todoAbout(server, owner, plan.id));
  return { plan, reported: new Map(), approved: new Set(), unanswered: new Set() };
}

/** Reports and approves until the server dies. */
async function keepWriting(server: ServerProcess, owner: Caller, ledger: Ledger, writer: number) {
  async function write(send: (server: ServerProcess, caller: Caller) => Promise<void>) {
    const caller = { ...owner, idempotencyKey: randomUUID() };
    const attempt = (on: ServerProcess) => send(on, caller);
    ledger.unanswered.add(attempt);
    await attempt(server);
    ledger.unanswered.delete(attempt);
  }
  const params = { id: ledger.plan.id };
  const planIndicatorId = ledger.plan.indicators[writer % 2]?.id ?? '';
  for (let amount = 1; ; amount = (amount % 7) + 1) {
    let reportId = '';
    await write(async (on, caller) => {
      const body = { planIndicatorId, amount };
      reportId = (await call(on, caller, 'POST /plans/:id/reports', { params, body })).id;
      ledger.reported.set(reportId, amount);
    });
    const decision = await todoAbout(server, owner, reportId);
    await write(async (on, caller) => {
      await call(on, caller, 'POST /todos/:id/approve', decision);
      ledger.approved.add(reportId);
    });
  }
}

async function reportsOf(
  server: ServerProcess,
  owner: Caller,
  id: string,
  cursor?: string,
): Promise<Report[]> {
  const query = { ...ALL, ...(cursor && { cursor }) };
  const { items, nextCursor } = await call(server, owner, 'GET /plans/:id/reports', {
    params: { id },
    query,
  });
  return nextCursor ? [...items, ...(await reportsOf(server, owner, id, nextCursor))] : items;
}

async function audit(server: ServerProcess, owner: Caller, ledger: Ledger): Promise<Report[]> {
  const { id } = ledger.plan;
  const reports = await reportsOf(server, owner, id);
  const approved = reports.filter((report) => report.status === 'approved');
  for (const [reportId, amount] of ledger.reported) {
    assert.equal(
      reports.find((report) => report.id === reportId)?.amount,
      amount,
      'A report is lost.',
    );
  }
  for (const reportId of ledger.approved) {
    assert(
      approved.some((report) => report.id === reportId),
      'An approval is lost.',
    );
  }
  if (ledger.unanswered.size === 0) {
    assert.equal(reports.length, ledger.reported.size, 'A report was stored twice.');
    assert.equal(approved.length, ledger.approved.size, 'A report approved itself.');
  }

  const plan = await call(server, owner, 'GET /plans/:id', { params: { id } });
  const tenths = sumOf(plan.indicators, (indicator) => {
    const own = approved.filter((report) => report.planIndicatorId === indicator.id);
    assert.equal(
      indicator.completed,
      sumOf(own, (report) => report.amount),
    );
    return Math.min(indicator.completed, indicator.target);
  });
  assert.equal(plan.progress, tenths / 10, 'Progress differs from the approved reports.');
  assert.equal(
    plan.history.filter(({ kind }) => kind === 'reportApproved').length,
    approved.length,
  );
  return reports;
}

/** Checks what survived, repeats each unanswered write under its key, and checks again. */
async function recover(server: ServerProcess, owner: Caller, ledger: Ledger): Promise<void> {
  await audit(server, owner, ledger);
  for (const attempt of ledger.unanswered) await attempt(server);
  ledger.unanswered.clear();
  for (const { id, status } of await audit(server, owner, ledger)) {
    if (status !== 'pending') continue;
    await call(server, owner, 'POST /todos/:id/approve', await todoAbout(server, owner, id));
    ledger.approved.add(id);
  }
}

/** Kills a server amid reports and approvals, `rounds` times, and throws if anything is amiss. */
export async function crashRepeatedly(rounds: number, databaseUrl?: string) {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'pacemark-crash-'));
  const flags = ['--data', folder.path, ...(databaseUrl ? ['--database-url', databaseUrl] : [])];
  let server = await startServerProcess(flags);
  const ledgers: Ledger[] = [];
  let cutShort = 0;
  try {
    const owner = await signIn(server, 'owner@example.com');
    await call(server, owner, 'POST /orgs', { body: { name: 'Acme', timeZone: 'UTC' } });
    for (let round = 0; round < rounds; round++) {
      const pair = [await openLedger(server, owner), await openLedger(server, owner)];
      const writers = pair.flatMap((ledger) =>
        Array.from({ length: WRITERS / 2 }, (_, writer) =>
          keepWriting(server, owner, ledger, writer),
        ),
      );
      const outcomes = Promise.allSettled(writers);
      await sleep(100 + ((round * 137) % 300));
      await server.stop('SIGKILL');
      for (const outcome of await outcomes) {
        const reason: unknown = outcome.status === 'rejected' && outcome.reason;
        if (reason instanceof Refused || reason instanceof assert.AssertionError) throw reason;
      }
      cutShort += sumOf(pair, (ledger) => ledger.unanswered.size);
      server = await startServerProcess(flags);
      for (const ledger of pair) await recover(server, owner, ledger);
      ledgers.push(...pair);
    }
    for (const ledger of ledgers) await audit(server, owner, ledger);
  } finally {
    await server.stop();
  }
  return { reports: sumOf(ledgers, (ledger) => ledger.reported.size), cutShort };
}

if (import.meta.main) {
  const rounds = Number(process.argv[2] ?? 100);
  await using postgres = await startPostgres({ durable: true });
  for (const [name, url] of [['SQLite'], ['PostgreSQL', `${postgres.url}/postgres`]]) {
    const { reports, cutShort } = await crashRepeatedly(rounds, url);
    console.log(
      `${name}: ${rounds} kills cut ${cutShort} writes short. All ${reports} reports and their approvals were kept, once each.`,
    );
  }
}

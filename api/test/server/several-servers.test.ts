import { setTimeout as sleep } from 'node:timers/promises';
import { LIVE_SIGNED_OUT } from '@pacemark/domain/contract/live';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../scripts/local-postgres.ts';
import { ChangeBus } from '../../src/core/changes.ts';
import { newId } from '../../src/core/ids.ts';
import { Relay } from '../../src/core/relay.ts';
import { migrate } from '../../src/db/migrate.ts';
import { migrations } from '../../src/db/migrations/index.ts';
import { openPostgres } from '../../src/db/postgres.ts';
import { approve, foundOrganisation, report, startCompany } from '../support/company.ts';
import { dialect, newPostgresUrl } from '../support/database.ts';
import { clientOf, startServer } from '../support/server.ts';
import { newFolder, ownActivePlan, PATIENTLY, runServer, untilTold, watch } from './support.ts';

function connect(url: string) {
  const store = openPostgres(url);
  onTestFinished(() => store.db.destroy());
  return store;
}

async function listenersOn(url: string) {
  await using db = openPostgres(url).db;
  const { rows } =
    await sql`select from pg_stat_activity where query ~ '^select (pg_notify|1$)'`.execute(db);
  return rows.length;
}

describe.runIf(dialect === 'postgres')('servers on one PostgreSQL', () => {
  test('show each other’s approvals live, also after the database restarts', async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const url = `${postgres.url}/postgres`;
    const flags = ['--data', await newFolder(), '--database-url', url];
    const [first, second] = await Promise.all([runServer(flags), runServer(flags)]);
    const { owner, admit } = await foundOrganisation(first);
    const ivo = await admit('ivo');
    const plan = await ownActivePlan(owner);
    const later = await ownActivePlan(owner);
    const [early, late] = [await report(owner, plan, 5), await report(owner, later, 2)];
    // Longer than changes take to cross, so that the socket hears of the approvals alone.
    await sleep(400);
    const live = await watch(second.url, ivo);

    await approve(owner, early.id);
    await untilTold(live, plan.id);
    expect((await second.as(ivo).get(`/plans/${plan.id}`)).progress).toBe(50);

    await postgres.stop();
    expect(await second.anonymous.status('GET', '/health')).toBe(503);
    expect(await owner.status('POST', `/plans/${plan.id}/close`)).toBe(503);
    await postgres.start();
    await expect.poll(live.timesReady, PATIENTLY).toBeGreaterThan(1);
    await expect.poll(() => listenersOn(url), PATIENTLY).toBe(2);
    await approve(owner, late.id);
    await untilTold(live, later.id);

    await ivo.post('/auth/sign-out');
    expect(await live.closed).toBe(LIVE_SIGNED_OUT);
    for (const server of [first, second]) expect((await server.stop()).code).toBe(0);
  });

  test('pass on changes of any size, whole and in order', async () => {
    const url = await newPostgresUrl();
    const [sender, receiver] = [new ChangeBus(), new ChangeBus()];
    const errors = [];
    for (const bus of [sender, receiver]) {
      const relay = new Relay(url, bus, (error) => errors.push(error));
      await relay.start();
      onTestFinished(() => relay.stop());
    }
    const [arrived, echoed] = [[], []];
    receiver.on('relayed', (changes) => arrived.push(...changes));
    sender.on('relayed', (changes) => echoed.push(...changes));
    const sent = [1, 1000, 1, 300].map((size) => {
      return { orgId: 'org', ids: [], audience: Array.from({ length: size }, newId), personal: [] };
    });
    for (const change of sent) sender.emit('committed', [change]);
    await expect.poll(() => arrived, PATIENTLY).toEqual(sent);
    expect([echoed, errors]).toEqual([[], []]);
  });

  test('migrate once when they start together', async () => {
    const url = await newPostgresUrl('template0');
    const stores = [1, 2, 3, 4].map(() => connect(url));
    await Promise.all(stores.map(migrate));
    const applied = await stores[0].db
      .selectFrom('kysely_migration')
      .select('name')
      .orderBy('name')
      .execute();
    expect(applied.map(({ name }) => name)).toEqual(Object.keys(migrations).sort());
  });

  test('close a plan once', async () => {
    const url = await newPostgresUrl();
    const { ivo, activePlan, setNow } = await startCompany({ store: connect(url) });
    const plan = await activePlan();
    const now = '2027-04-01T00:00:00Z';
    const other = await startServer({ store: connect(url), now });
    setNow(now);
    const clients = [ivo, clientOf(other.app, ivo.token)];
    const seen = await Promise.all(
      [...clients, ...clients].map((client) => client.get(`/plans/${plan.id}`)),
    );
    for (const { history } of seen) {
      expect(history.filter(({ status }) => status === 'closed')).toHaveLength(1);
    }
  });

  test('share the limit on sign-in codes', async () => {
    const url = await newPostgresUrl();
    const servers = [1, 2].map(() => startServer({ store: connect(url), standIn: false }));
    const asks = (await Promise.all(servers)).flatMap(({ anonymous }) =>
      [1, 2, 3].map(() => anonymous.status('POST', '/auth/code', { email: 'ivo@acme.example' })),
    );
    expect((await Promise.all(asks)).sort()).toEqual([200, 200, 200, 200, 200, 429]);
  });
});

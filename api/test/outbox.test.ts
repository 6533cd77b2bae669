import { readdir } from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { QueryClient } from '@tanstack/react-query';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { expect, onTestFinished, test, vi } from 'vitest';
import { exchange, headersFor, refusalFrom, withDeadline } from '../../app/src/api/http.ts';
import { backOff, createSender } from '../../app/src/api/outbox/sender.ts';
import { openShelf } from '../../app/src/api/outbox/shelf.ts';
import { sweepAttachments } from '../src/attachments/sweeping.ts';
import { startCompany } from './support/company.ts';
import { uploadRequest } from './support/uploads.ts';

const forever = () => new Promise<never>(() => {});

/** Ivo's phone and a listening server. The phone's disk outlives each run of its app. */
async function setUp() {
  const company = await startCompany();
  const plan = await company.activePlan([[1e6, 100]], { endDate: '2027-12-31' });
  const server = await company.app.listen({ host: '127.0.0.1', port: 0 });
  const disk = { items: new Map<string, string>(), files: new Map<string, string>(), keys: 0 };

  /** `step` wraps each thing that the app does to the disk or the network. */
  function startApp({ step = (_name, work) => work(), token = company.ivo.token } = {}) {
    const device = {
      storage: {
        getAllKeys: () => step('read', async () => [...disk.items.keys()]),
        multiGet: (keys) =>
          step('read', async () => keys.map((key) => [key, disk.items.get(key) ?? null])),
        setItem: (key, value) => step('write', async () => void disk.items.set(key, value)),
        removeItem: (key) => step('remove', async () => void disk.items.delete(key)),
      },
      // A picked file's URL stands for its content.
      keepFile: (id, url) => step('keep', async () => void disk.files.set(id, url)),
      dropFile: (id) => step('drop', async () => void disk.files.delete(id)),
      // They fall, so that no order can come from sorting by key.
      newKey: () => `key-${1e6 - disk.keys++}`,
      aloneAmongTabs: (_name, work) => work(),
    };
    async function upload({ id, name }) {
      const headers = headersFor({ server, token, idempotencyKey: id });
      const [url, body, all] = await uploadRequest(disk.files.get(id), { name, headers });
      const response = await fetch(server + url, { method: 'POST', body, headers: all });
      if (!response.ok) throw refusalFrom(response.status, await response.text());
      return response.json();
    }
    const transport = {
      upload: (file) => step('upload', () => withDeadline(15_000, () => upload(file))),
      post: ([key, request], idempotencyKey) =>
        step('post', () => exchange(key, request, { server, token, idempotencyKey })),
    };
    const shelf = openShelf(device, 'ivo', () => {});
    const queryClient = new QueryClient();
    const sender = createSender({ device, shelf, transport, queryClient, retryDelay: () => 0 });
    onTestFinished(sender.stop);
    return { ...shelf, ...sender };
  }

  const about = { planId: plan.id, planTitle: plan.title };
  const comment = (text: string) => ({ ...about, kind: 'comment', text });
  const report = (note: string) => ({
    ...about,
    kind: 'report',
    report: { planIndicatorId: plan.indicators[0].id, amount: 1, note },
  });
  /** The notes and comments that the server has, in the order that it took them. */
  async function stored() {
    const { db } = company.services.store;
    const reports = await db.selectFrom('reports').select(['id', 'note as text']).execute();
    const comments = await db.selectFrom('comments').select(['id', 'text']).execute();
    return [...reports, ...comments].sort((a, b) => (a.id < b.id ? -1 : 1)).map(({ text }) => text);
  }
  return { ...company, plan, disk, startApp, comment, report, stored };
}

const photo = (content: string) => [
  { url: content, name: `${content}.png`, mime: 'image/png', sizeBytes: 1 },
];

test('1,000 reports and comments are stored once and in order, whatever is dropped or restarted', async () => {
  const { startApp, comment, report, stored, disk, ivo, plan, services } = await setUp();
  const generator = xoroshiro128plus(2027);
  const chance = (odds: number) => uniformFloat64(generator) < odds;
  const seen = { lostRequests: 0, lostAnswers: 0, lateRequests: 0, outages: 0, restarts: 0 };

  const realFetch = fetch;
  const late: (() => Promise<unknown>)[] = [];
  const deliverLate = () => Promise.all(late.splice(0).map((send) => send()));
  onTestFinished(() => void vi.unstubAllGlobals());
  vi.stubGlobal('fetch', async (url, init) => {
    const send = async () => {
      const response = await realFetch(url, { ...init, signal: null });
      return new Response(await response.text(), { status: response.status });
    };
    const fail = (fault: keyof typeof seen) =>
      Promise.reject(new TypeError(`Fault ${++seen[fault]}`));
    if (chance(0.08)) return fail('lostRequests');
    if (chance(0.08)) return send().then(() => fail('lostAnswers'));
    if (chance(0.03)) return new Response(`Bad gateway ${++seen.outages}`, { status: 502 });
    if (chance(0.04)) {
      late.push(send);
      return fail('lateRequests');
    }
    // Requests that the app gave up on long ago turn up beside this one.
    const [response] = await Promise.all([send(), chance(0.1) && deliverLate()]);
    return response;
  });

  const texts = Array.from({ length: 1000 }, (_, index) => `Item ${index}`);
  const hasPhoto = (index: number) => index % 20 === 0;
  let saved = 0;
  /** One run of the app, which can die just before or after any step. Gives whether it finished. */
  function runApp(): Promise<boolean> {
    const { promise, resolve, reject } = Promise.withResolvers<boolean>();
    let isDead = false;
    async function mayDie() {
      if (!isDead && chance(0.006)) {
        isDead = true;
        resolve(false);
      }
      if (isDead) await forever();
    }
    const app = startApp({
      async step(name, work) {
        await mayDie();
        const before = disk.items.size;
        const outcome = work();
        // The person types an item again only if it is not there after the restart.
        if (name === 'write') saved += disk.items.size - before;
        return outcome.finally(mayDie);
      },
    });
    async function use() {
      void app.replay();
      while (saved < texts.length) {
        const text = texts[saved];
        await app.add(saved % 2 ? comment(text) : report(text), hasPhoto(saved) ? photo(text) : []);
        const replayed = app.replay();
        await (chance(0.1) ? replayed : nextTurn());
      }
      await app.replay();
      return true;
    }
    use().then(resolve, reject);
    return promise;
  }
  while (!(await runApp())) seen.restarts += 1;
  await deliverLate();

  expect(await stored()).toEqual(texts);
  expect(disk.items.size).toBe(0);
  expect(Math.min(...Object.values(seen)), JSON.stringify(seen)).toBeGreaterThan(20);
  const detail = await ivo.get(`/plans/${plan.id}`);
  expect(detail).toMatchObject({
    pendingReports: 500,
    commentCount: 500,
    indicators: [{ pending: 500 }],
  });

  const photos = await services.store.db
    .selectFrom('attachments')
    .leftJoin('reports', 'reports.id', 'ownerRef')
    .select(['attachments.id', 'note'])
    .orderBy('reports.id')
    .execute();
  expect(photos.map(({ note }) => note)).toEqual(texts.filter((_, index) => hasPhoto(index)));
  for (const { id, note } of photos) expect(await ivo.get(`/attachments/${id}`)).toBe(note);
  expect(await readdir(services.settings.attachmentsDir)).toHaveLength(photos.length + 1);
});

test('two tabs with no lock between them store each item once, in order', async () => {
  const { startApp, comment, report, stored, disk } = await setUp();
  const tabs = [startApp(), startApp()];
  const texts = Array.from({ length: 20 }, (_, index) => `Item ${index}`);
  for (const [index, text] of texts.entries()) {
    await (index % 3
      ? tabs[index % 2].add(comment(text))
      : tabs[index % 2].add(report(text), photo(text)));
  }
  await Promise.all(tabs.map((tab) => tab.replay()));
  expect(await stored()).toEqual(texts);
  expect([disk.items.size, disk.files.size]).toEqual([0, 0]);
});

test('a refusal keeps its item, files and reason, and does not hold up the rest', async () => {
  const { startApp, comment, report, stored, ivo, plan, disk } = await setUp();
  const app = startApp();
  const id = await app.add(report('Late'), photo('site'));
  await app.add(comment('After'));
  await ivo.post(`/plans/${plan.id}/close`);
  await app.replay();
  expect(await app.list()).toMatchObject([
    { id, refusal: 'This plan has closed, so it takes no reports.' },
  ]);
  expect(disk.files.size).toBe(1);

  await app.requeue(id, comment('Late, as a comment'));
  await app.replay();
  expect(await stored()).toEqual(['After', 'Late, as a comment']);
  expect([disk.items.size, disk.files.size]).toEqual([0, 0]);
});

test('after a 401 the items wait, still queued, for the next sign-in', async () => {
  const { startApp, report, stored, ivo, signIn } = await setUp();
  const app = startApp();
  await app.add(report('Waiting'));
  await ivo.post('/auth/sign-out');
  await app.replay();
  expect(await app.list()).toMatchObject([{ refusal: null }]);
  await startApp({ token: (await signIn(ivo.email)).token }).replay();
  expect(await stored()).toEqual(['Waiting']);
});

test('a photo that the server cleared away while its report waited is uploaded again', async () => {
  const { startApp, report, ivo, plan, signIn, setNow, services } = await setUp();
  const cutOff = Promise.withResolvers<void>();
  const app = startApp({
    step: (name, work) => (name === 'post' ? (cutOff.resolve(), forever()) : work()),
  });
  await app.add(report('Slow'), photo('site'));
  void app.replay();
  await cutOff.promise;

  setNow('2027-06-01T12:00:00Z');
  const again = await signIn(ivo.email);
  await sweepAttachments(services);
  await startApp({ token: again.token }).replay();
  const [{ attachments }] = (await again.get(`/plans/${plan.id}/reports`)).items;
  expect(await again.get(attachments[0].url)).toBe('site');
});

test('a full disk refuses an item whole', async () => {
  const { startApp, report, disk } = await setUp();
  const full = new Error('No room');
  const app = startApp({
    step: (name, work) => (name === 'write' ? Promise.reject(full) : work()),
  });
  await expect(app.add(report('No room'), photo('site'))).rejects.toBe(full);
  expect([disk.items.size, disk.files.size]).toEqual([0, 0]);
});

test('retries back off from a second to a minute', () => {
  for (const [failures, longest] of [
    [0, 1000],
    [1, 2000],
    [5, 32_000],
    [6, 60_000],
    [5000, 60_000],
  ]) {
    expect(backOff(failures)).toBeGreaterThanOrEqual(longest / 2);
    expect(backOff(failures)).toBeLessThanOrEqual(longest);
  }
});

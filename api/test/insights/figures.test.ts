import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { toCsv } from '../../src/insights/table.ts';
import { approve, report, startCompany } from '../support/company.ts';

const HUNDRED = [[100, 100]];

async function startNorth() {
  const company = await startCompany();
  const read = (path: string, viewer = company.head) =>
    viewer.get(`/departments/${company.north.id}/${path}`);
  async function planAt(progress: number, fields = {}) {
    const plan = await company.activePlan(HUNDRED, fields);
    if (progress > 0) await company.progress(plan, progress);
    return plan;
  }
  return { ...company, read, planAt };
}

test('a team with no plans has no data, not zeros', async () => {
  const { read } = await startNorth();
  const nothing = { average: null, expected: null };
  expect(await read('insights/summary')).toMatchObject({ running: 0, forecast: null, ...nothing });
  expect((await read('trend?weeks=1')).items).toEqual([
    { weekStart: '2027-02-15', plans: 0, work: null, mix: null, ...nothing },
  ]);
});

test('a hidden plan is in no chart or export', async () => {
  const { read, planAt, lead, outsider } = await startNorth();
  await planAt(20);
  await planAt(80, { title: 'Secret', visibility: 'partial', visibleUserIds: [lead.id] });
  expect((await read('trend', outsider)).items.at(-1)).toMatchObject({ plans: 1, average: 20 });
  expect((await read('trend', lead)).items.at(-1)).toMatchObject({ plans: 2, average: 50 });
  expect(await read('trend?format=csv', outsider)).toContain('2027-02-15,1,20,');
  expect(await read('insights/plans?format=csv')).not.toContain('Secret');
});

test('the four paces sum to the running plans, and change at their limits', async () => {
  const { read, planAt } = await startNorth();
  for (const progress of [0, 24.9, 25, 39.9, 40]) await planAt(progress);
  const { items } = await read('insights/plans');
  expect(items.map(({ gap, pace }) => `${gap} ${pace}`).join()).toBe(
    '-50 atRisk,-25.1 atRisk,-25 behind,-10.1 behind,-10 onTrack',
  );
  const { pace, story } = await read('insights/summary');
  expect(pace).toEqual({ done: 0, onTrack: 1, behind: 2, atRisk: 2 });
  expect(story.map(({ text }) => text).join('')).toBe(
    'North is 24.0 points behind an even pace. 4 plans need attention.',
  );
});

test('a new plan moves the average by mix, not by work', async () => {
  const { read, planAt, setNow } = await startNorth();
  for (let made = 0; made < 4; made++) await planAt(80);
  setNow('2027-02-22T12:00:00Z');
  await planAt(0);
  expect((await read('trend')).items.at(-1)).toMatchObject({ average: 64, work: 0, mix: -16 });
});

test('a staff move leaves last week as it was', async () => {
  const { read, planAt, setNow, owner, ivo, support } = await startNorth();
  await planAt(20);
  await planAt(60);
  setNow('2027-02-22T12:00:00Z');
  await owner.patch(`/users/${ivo.id}`, { departmentId: support.id });
  expect((await read('trend')).items.at(-2)).toMatchObject({ plans: 2, average: 40 });
});

test('one plan’s pace, forecast and progress if approved', async () => {
  const { read, activePlan, progress, ivo } = await startNorth();
  const plan = await activePlan([
    [100, 60],
    [10, 40],
  ]);
  await progress(plan, 20);
  await progress(plan, 8, { index: 1 });
  await report(ivo, plan, 15);
  expect((await read('insights/plans')).items).toMatchObject([
    { progress: 44, expected: 50, gap: -6, pace: 'onTrack', forecast: 64, ifApproved: 53 },
  ]);
});

test('an unscored plan is not a zero, and a scorer shows from five final scores', async () => {
  const { read, planAt, ivo, lead } = await startNorth();
  async function score(value: number) {
    const { id } = await planAt(70);
    await ivo.post(`/plans/${id}/close`);
    const sent = await lead.post(`/plans/${id}/score`, { value, comment: '', status: 'sent' });
    await approve(ivo, sent.id);
  }
  await planAt(0);
  for (const value of [80, 90]) await score(value);
  const results = () => read('insights/results?from=2027-03-31&to=2027-03-31');
  expect(await results()).toMatchObject({
    plans: 3,
    scores: { count: 2, average: 85 },
    scorers: [],
  });
  for (const value of [60, 75, 100]) await score(value);
  expect((await results()).scorers).toMatchObject([{ id: lead.id, count: 5, median: 10 }]);
});

test('an export keeps text as text and numbers as numbers', async () => {
  const { read, planAt, ivo } = await startNorth();
  await ivo.patch('/me', { displayName: 'Zoë 王' });
  await planAt(45, { title: '=1+1' });
  const [header, line] = (await read('insights/plans?format=csv')).split('\r\n');
  expect(header).toMatch(/^\uFEFFPlan,Owner,/);
  expect(line).toMatch(/^'=1\+1,Zoë 王,North,2027-01-01,2027-03-31,45,50,-5,On track,/);
});

test.each([
  ['@SUM(A1)', "'@SUM(A1)"],
  ['-2+3', "'-2+3"],
  ['＝1+1', "'＝1+1"],
  ['=1\n+1', `"'=1\n+1"`],
  ['a;=1+1', '"a;=1+1"'],
  ['a "b", c', '"a ""b"", c"'],
  ['a, b', '"a, b"'],
  ['5" nails', '"5"" nails"'],
  ['a\nb', '"a\nb"'],
  ['a\rb', '"a\rb"'],
  ['\t=1', "'\t=1"],
  [0, '0'],
  [-100, '-100'],
  [-100.1, '-100.1'],
  [28.8, '28.8'],
  [100.1, '100.1'],
  [2.555, '2.555'],
  [null, ''],
])('an export writes %j as %j', async (value, cell) => {
  const columns = { Name: (row) => row };
  const { content } = toCsv({ name: 'x', entries: [value], toRow: (row) => row, columns });
  expect((await buffer(content)).toString()).toBe(`\uFEFFName\r\n${cell}\r\n`);
});

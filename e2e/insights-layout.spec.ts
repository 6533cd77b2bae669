import { report } from '../api/test/support/people.ts';
import { button, expect, expectAccessible, openTab, part, test } from './support/fixtures.ts';
import { signInToDemo } from './support/demo.ts';
import { enlargeText, expectTidy, expectWholeWords, settle } from './support/layout.ts';
import { buildSales } from './support/sales.ts';

const title = (page) => page.getByRole('heading', { level: 1 });
/** The even ones have nowhere to break. */
const longName = (index: number) =>
  (index % 2 ? `${index} Customer Operations and Regional Partner Development West` : `${index}`)
    .padEnd(60, 'Wm')
    .slice(0, 60);

test('a team with no plans, and then with one, says so tidily', async ({ company, open }) => {
  const page = await open(company.head, `teams/${company.sales.id}`);
  await expect(part(page, 'card-summary')).toContainText('Sales has no running plans.');
  await expect(part(page, 'card-trend')).toContainText('No data');
  await expect(page.getByRole('main')).not.toContainText(/NaN|0\.0%|undefined/);
  await expectTidy(page);
  await expectAccessible(page);

  await company.activePlan();
  await expect(part(page, 'card-trend')).toContainText('This week: 0.0% over 1 plan');
  await expectTidy(page);
});

test('40 sub-teams and 60-character names stay tidy', async ({ company, open }) => {
  const { owner, ivo, lead, sales, north } = company;
  for (let index = 1; index < 40; index++) {
    await owner.post('/departments', { name: longName(index), kind: 'group', parentId: sales.id });
  }
  await owner.patch(`/departments/${sales.id}`, { name: longName(41) });
  await owner.patch(`/departments/${north.id}`, { name: longName(49) });
  await ivo.patch('/me', { displayName: longName(43) });
  await lead.patch('/me', { displayName: longName(45) });
  const indicators = [{ name: longName(46), unit: 'kilowatt-hours', target: 9e11, weight: 100 }];
  const plan = await company.activePlan(undefined, { title: longName(47), indicators });
  await company.progress(plan, 123456789012.345);
  await report(ivo, plan, 1e11);

  const page = await open(company.head);
  const steps = [
    async () => part(page, 'leader-card').waitFor(),
    () => openTab(page, 'My team'),
    () => part(page, 'own-team').click(),
    () => button(part(page, 'card-teams'), 'See all 40').click(),
    async () => {
      await button(page, 'Back').click();
      await button(page, /^Search and sort/).click();
    },
    () => part(page, 'line').first().click(),
    () => button(page, new RegExp(`^${plan.title}`)).click(),
  ];
  for (const step of steps) {
    await step();
    await expectTidy(page);
  }
  await expect(title(page)).toHaveText(plan.title);
});

test('text at 200% splits no word, and leaves the score bands level', async ({ server, open }) => {
  const { lead, head, sales } = await buildSales(server);
  const visit = async (person, paths: string[]) => {
    const page = await open(person, '', { serviceWorkers: 'block' });
    await enlargeText(page);
    for (const path of paths) {
      await page.goto(`${server.url}/app/${path}`);
      await expectWholeWords(page);
    }
    return page;
  };
  await visit(lead, ['todos', 'plans/new']);
  const page = await visit(head, ['', `teams/${sales.id}`]);
  await expect(title(page)).toHaveCSS('font-size', '56px');
  await page.getByRole('radio', { name: 'Last quarter' }).click();
  const bars = button(page, / scores$/).locator('svg');
  await expect(bars).toHaveCount(5);
  const bases = await bars.evaluateAll((all) =>
    all.map((bar) => Math.round(bar.getBoundingClientRect().bottom)),
  );
  expect(new Set(bases).size).toBe(1);
});

test.describe('the demo', () => {
  test.use({ serverArgs: [['demo'], { scope: 'test' }] });

  test('a department head is two taps from the plan that most needs them', async ({
    server,
    open,
  }) => {
    const head = await signInToDemo(server, 'Department head');
    const [{ teamId, teamName }] = (await head.get('/home/insights')).items;
    const [worst] = (await head.get(`/departments/${teamId}/insights/plans`)).items;

    const wide = { viewport: { width: 1280, height: 900 }, colorScheme: 'dark' };
    const page = await open(head, '', wide);
    await expect(part(page, 'most-urgent')).toContainText(worst.title);
    await button(part(page, 'leader-card'), new RegExp(`^${teamName}`)).click();
    await settle(page);
    await expectAccessible(page);
    await expectTidy(page);
    const first = part(page, 'plan-row').first();
    await expect(first).toBeInViewport();
    await first.click();
    await expect(title(page)).toHaveText(worst.title);
    await expect(page).toHaveURL(new RegExp(worst.id));
    await expectTidy(page);
  });
});

import { readFile } from 'node:fs/promises';
import { approve } from '../api/test/support/people.ts';
import {
  button,
  expect,
  expectAccessible,
  field,
  openTab,
  part,
  sheet,
  test as base,
  text,
} from './support/fixtures.ts';
import { settle } from './support/layout.ts';
import { buildSales } from './support/sales.ts';

const test = base.extend({ company: async ({ server }, use) => use(await buildSales(server)) });

const card = (page, name: string) => part(page, `card-${name}`);
const title = (page) => page.getByRole('heading', { level: 1 });
const choose = (scope, name: string | RegExp) => scope.getByRole('radio', { name }).click();

/** Presses a figure, sees these plans behind it, and comes back. */
async function expectBehind(page, figure, heading: string, plans: (string | RegExp)[]) {
  await figure.click();
  await expect(title(page)).toHaveText(heading);
  await expect(part(page, 'plan-row')).toContainText(plans);
  await expect(part(page, 'plan-row')).toHaveCount(plans.length);
  await button(page, 'Back').click();
}

test('each card answers its question, and changes as a report is approved', async ({
  company,
  open,
}) => {
  const page = await open(company.head);
  await button(part(page, 'leader-card'), /^Sales/).click();

  const summary = card(page, 'summary');
  await expect(summary).toContainText(
    'Sales is 12.0 points behind an even pace. 1 plan needs attention, and North has the widest gap.',
  );
  await expect(summary).toContainText(/38\.0%progress.*50\.0%even pace.*61\.3%at this pace/s);
  await expect(summary).toContainText(/0 done.*2 on track.*0 behind.*1 at risk/);
  await expect(summary).toContainText('1 waiting: 41.0% if approved');
  await expect(part(card(page, 'attention'), 'plan-row')).toHaveText([
    /New accounts.*At risk.*Mara · 40\.0\spoints\sbehind · no\sreport\sfor\s35\sdays.*Weakest: Customer visits, 10 of 100/,
  ]);
  await expect(card(page, 'trend')).toContainText('This week: 38.0% over 3 plans');
  await expect(card(page, 'trend')).toContainText('Work +6.7 · plans starting or ending 0.0');
  await expect(part(card(page, 'teams'), 'line')).toHaveText([
    /North27\.0%3 people · 2 plansBehind · −23\.0/,
    /South60\.0%2 people · 1 planOn track · \+10\.0/,
  ]);
  const firstPerson = part(card(page, 'people'), 'line').first();
  await expect(firstPerson).toContainText(/Mara10\.0%North · 1 plan40\.0 behind/);
  await choose(card(page, 'people'), 'Best gap');
  await expect(firstPerson).toContainText(/Zoe60\.0%.*10\.0 ahead/);
  await choose(card(page, 'people'), 'No plan · 3');
  await expect(part(card(page, 'people'), 'line')).toContainText(['Head', 'Lead', 'Sam']);
  await expect(part(card(page, 'indicators'), 'line')).toHaveText([
    /Customer visits24\.0%60 of 250 visits · 3 plans26\.0 behind/,
    /Deals80\.0%8 of 10 · Renewals30\.0 ahead/,
  ]);
  await expect(part(card(page, 'approvals'), 'line').first()).toContainText(
    /Lead1 waiting.*oldest 3 days/,
  );
  const results = card(page, 'results');
  await expect(results).toContainText(/50\.0%delivered\s6 plans.*16\.7%reached.*72\.0mean score/s);
  await expect(results).toContainText(/5 final.*0 sent.*1 unscored/);
  await expect(results).toContainText('Score 60 for 20.0% done');
  await expect(part(results, 'line')).toContainText('5 scores, 10.0 above progress');
  await expectAccessible(page);

  await approve(company.lead, company.waiting.id);
  await expect(summary).toContainText('Sales is 9.0 points behind');
  await expect(card(page, 'trend')).toContainText('This week: 41.0%');
  await expect(card(page, 'teams')).toContainText('North31.5%');
  await expect(card(page, 'indicators')).toContainText('75 of 250 visits');
  await expect(button(card(page, 'approvals'), /^0 waiting/)).toBeVisible();
});

test('figures open the plans behind them, at addresses of their own', async ({ company, open }) => {
  const page = await open(company.head, `teams/${company.sales.id}`);
  const figure = (name: string, label: RegExp) => button(card(page, name), label);
  await expectBehind(page, figure('summary', /2 on track/), 'On track', ['Renewals', 'Upselling']);
  await expectBehind(page, figure('indicators', /^Deals/), 'Deals', ['Renewals']);
  await expectBehind(page, figure('approvals', /^Lead/), 'Waiting for Lead', ['53.0% if approved']);
  await expectBehind(page, figure('results', /0–59/), 'Scores 0–59', ['Score 50']);

  await figure('summary', /1 silent/).click();
  await page.reload();
  await expect(text(page, 'Unfinished, with no report for 14 days or more.')).toBeVisible();
  await expectAccessible(page);
  await part(page, 'plan-row').click();
  await expect(title(page)).toHaveText('New accounts');
  await expect(part(page, 'plan-progress')).toContainText(
    /10\.0% done.*20\.0% at this pace.*Today: 40\.0 behind/s,
  );
  await button(page, /^Owner/).click();
  await expect(title(page)).toHaveText('Mara');
  await expect(card(page, 'trend')).toContainText('This week: 10.0% over 1 plan');
});

test('the trend follows keys and the pointer, and takes sub-teams and ranges', async ({
  company,
  open,
}) => {
  const wide = { viewport: { width: 1280, height: 900 }, colorScheme: 'dark' };
  const page = await open(company.head, `teams/${company.sales.id}`, wide);
  const trend = card(page, 'trend');
  const chart = trend.getByRole('slider');
  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', /^Week of 8 Feb: 31\.3% over 3 plans/);
  await button(trend, /Compare sub-teams/).click();
  await sheet(page).getByRole('checkbox', { name: 'South' }).click();
  await button(sheet(page), 'Done').click();
  await expect(trend).toContainText('South 40.0%');
  await expectBehind(page, button(trend, /^Week of/), 'Week of 8 Feb', [
    /New accounts.*0\.0 that week/,
    /Upselling.*\+40\.0 that week/,
    /Renewals.*\+44\.0 that week/,
  ]);
  await choose(trend, '26 weeks');
  await expect(chart).toHaveAttribute('aria-valuemax', '25');
  await chart.hover({ position: { x: 30, y: 60 } });
  await expect(trend).toContainText('Week of 24 Aug: No data');

  await choose(card(page, 'results'), 'Other…');
  await page.getByLabel('Last day').fill('2026-09-01');
  await button(page, 'Show these dates').click();
  await expect(text(page, 'The last day cannot be before the first.')).toBeVisible();
  await page.getByLabel('Last day').fill('2027-03-31');
  await button(page, 'Show these dates').click();
  await expect(card(page, 'results')).toContainText(/Provisional.*46\.0%delivered\s9 plans/s);
  await expectAccessible(page);
});

test('on a touch screen, a drag across the chart moves its cursor and a drag up scrolls', async ({
  company,
  open,
}) => {
  const page = await open(company.mara, `teams/${company.sales.id}`, {
    hasTouch: true,
    viewport: { width: 390, height: 640 },
  });
  await settle(page);
  const chart = card(page, 'trend').getByRole('slider');
  const { x, y, width } = await chart.boundingBox();
  const finger = await page.context().newCDPSession(page);
  async function drag(from: number, across: number, down: number) {
    for (let step = 0; step <= 8; step++) {
      const touchPoints = [{ x: from + (across * step) / 8, y: y + 120 + (down * step) / 8 }];
      await finger.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await drag(x + 100, width - 134, 0);
  await expect(card(page, 'trend')).toContainText('Week of 8 Feb');
  await drag(x + 100, 4, -160);
  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 50);
  await expect(card(page, 'trend')).toContainText('Week of 8 Feb');
});

test('a leader copies the summary, and sorts, searches and exports people', async ({
  company,
  open,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(company.head, `teams/${company.sales.id}`, { permissions });
  await button(page, 'Copy summary').click();
  await expect(text(page, 'Summary copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Progress: 38.0% over 3 running plans',
  );

  await button(page, /^Search and sort/).click();
  await button(page, 'Sort by Score').click();
  await expect(part(page, 'line').first()).toContainText('score 72.0 over 5');
  await page.getByRole('searchbox', { name: 'Search people' }).fill('MARA');
  await expect(part(page, 'line')).toHaveCount(1);
  const downloading = page.waitForEvent('download');
  await button(page, 'Export people as CSV').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Sales-people-2027-02-15.csv');
  const [headings, ...rows] = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(headings).toMatch(/^\uFEFF.*Average,Even pace,Gap/);
  expect(rows).toEqual([expect.stringMatching(/^Mara,.*10,50,-40,/), '']);
});

test('a card that fails can be retried, and offline it says how old it is', async ({
  company,
  open,
}) => {
  const page = await open(company.head, '', { serviceWorkers: 'block' });
  await page.route('**/insights/teams?*', (route) => route.fulfill({ status: 500 }));
  await button(part(page, 'leader-card'), /^Sales/).click();
  await expect(card(page, 'teams')).toContainText('This could not be loaded');
  await expect(card(page, 'summary')).toContainText('38.0%');
  await page.unrouteAll();
  await button(card(page, 'teams'), 'Retry').click();
  await expect(card(page, 'teams')).toContainText('North');

  await page.context().setOffline(true);
  await expect(card(page, 'summary')).toContainText(/38\.0%.*Last updated just now/s);
  await choose(card(page, 'trend'), '52 weeks');
  await expect(card(page, 'trend')).toContainText('Not available offline');
});

test('a member sees trends and people, but no leader’s card and no colleague’s score', async ({
  company,
  open,
}) => {
  const page = await open(company.mara);
  await expect(part(page, 'home-summary')).toBeVisible();
  await expect(part(page, 'leader-card')).toHaveCount(0);
  await openTab(page, 'My team');
  await expect(part(page, 'own-team')).toContainText([
    /My department.*Sales.*38\.0%/,
    /My group.*North.*27\.0%/,
  ]);
  await expectAccessible(page);
  await part(page, 'own-team').last().click();
  await expect(card(page, 'trend')).toContainText('This week: 27.0% over 2 plans');
  await expect(card(page, 'summary')).toHaveCount(0);
  await button(part(page, 'members'), 'Ivo').click();
  await expect(text(page, 'No scores to show')).toBeVisible();
  await expectAccessible(page);
});

test('appraisal: a draft, a wait for a report, a sent score and the one reply', async ({
  company,
  open,
}) => {
  await company.ivo.post(`/plans/${company.renewals.id}/close`);
  const leader = await open(company.lead, 'todos');
  const ready = button(part(leader, 'ready-to-score'), /^Renewals/);
  await ready.click();
  await expect(text(leader, '1 waiting report must be decided before')).toBeVisible();
  await expect(button(leader, 'Send score')).toBeDisabled();
  await field(leader, 'Score').fill('101');
  await button(leader, 'Save draft').click();
  await expect(text(leader, 'Enter a whole number from 0 to 100.')).toBeVisible();
  await field(leader, 'Score').fill('70');
  await button(leader, 'Save draft').click();
  await expect(ready).toContainText('draft saved');

  await ready.click();
  await expect(field(leader, 'Score')).toHaveValue('70');
  await field(leader, 'Comment').fill('Good on deals.');
  await approve(company.lead, company.waiting.id);
  await expect(text(leader, /^53\.0%$/)).toBeVisible();
  await expectAccessible(leader);
  await button(leader, 'Send score').click();
  await expect(text(leader, 'A sent score cannot be changed.')).toBeVisible();
  await button(leader, 'Send').click();
  await expect(title(leader)).toHaveText('To-do');
  await expect(ready).toHaveCount(0);

  const member = await open(company.ivo, `plans/${company.renewals.id}`);
  await expect(part(member, 'score')).toContainText(/Score 70Sent.*Lead.*Good on deals\./);
  await button(part(member, 'score'), 'Reply').click();
  await expect(text(member, 'You can reply only once')).toBeVisible();
  await field(member, 'Your reply').fill('Fair.');
  await button(member, 'Send reply').click();
  await expect(part(member, 'score')).toContainText(/Score 70Final.*Ivo replied: “Fair\.”/);
  await expect(button(member, 'Reply')).toHaveCount(0);
  await expectAccessible(member);
  await button(member, /^Owner/).click();
  await expect(part(member, 'score-history')).toContainText('Mean 71.7over 6 final scores');
});

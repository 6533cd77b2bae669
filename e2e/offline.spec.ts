import { report } from '../api/test/support/people.ts';
import { chooseFile, expectPicture, PHOTO } from './support/files.ts';
import {
  button,
  expect,
  expectAccessible,
  field,
  openTab,
  part,
  sheet,
  test,
  text,
} from './support/fixtures.ts';
import { sendReport, signIn } from './support/steps.ts';

const offlineBar = (page) => page.getByRole('status').filter({ hasText: 'Offline' });
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const reportsOn = async (person, plan) => (await person.get(`/plans/${plan.id}/reports`)).items;

/** Waits until the device holds the plan, unopened, and the app itself. */
async function readyForOffline(page, plan) {
  await expect.poll(() => stored(page)).toContain(plan.indicators[0].id);
  await expect.poll(() => stored(page)).toContain('GET /comments');
  await page.evaluate(() => navigator.serviceWorker.ready);
}

async function postComment(page, words: string) {
  await field(page, 'Add a comment').fill(words);
  await button(page, 'Post comment').click();
  await expect(field(page, 'Add a comment')).toHaveValue('');
}

test('offline report: it is queued under an Offline bar, and is pending after reconnecting', async ({
  company,
  open,
}) => {
  const plan = await company.activePlan();
  const page = await open(company.ivo);
  await readyForOffline(page, plan);
  await page.context().setOffline(true);
  await expect(offlineBar(page)).toBeVisible();

  await openTab(page, 'Plans');
  await button(page, /Renewals, Q1/).click();
  await sendReport(page, 'A', '5');
  await postComment(page, 'No signal here');
  await expect(part(page, 'unsent')).toHaveText([/\+5 deals.*Queued/, /Queued.*No signal here/]);
  await expectAccessible(page);
  expect(await reportsOn(company.ivo, plan)).toEqual([]);

  await page.context().setOffline(false);
  await expect(part(page, 'report')).toHaveText([/\+5 deals.*Pending/]);
  await expect(part(page, 'comment')).toHaveText([/No signal here/]);
  await expect(part(page, 'unsent')).toHaveCount(0);
  await expect(offlineBar(page)).toHaveCount(0);
});

test('a report with a photo outlasts a closed page and a week offline', async ({
  company,
  server,
  open,
}) => {
  const plan = await company.activePlan();
  const first = await open(company.ivo, `plans/${plan.id}`);
  const context = first.context();
  await readyForOffline(first, plan);
  await context.setOffline(true);
  await server.switchTo({ offline: true });
  await button(first, 'Report progress').click();
  await field(first, 'Amount in this batch').fill('2,5');
  await chooseFile(first, 'Add photo');
  await expectPicture(sheet(first));
  await button(first, 'Send report').click();
  await expect(part(first, 'unsent')).toContainText('Queued');
  await first.close();

  await server.switchTo({ now: '2027-02-22T12:00:00Z' });
  await context.clock.setSystemTime(Date.now() + 7 * 24 * 3600 * 1000);
  const page = await context.newPage();
  await page.goto(`${server.url}/app/`);
  await expect(offlineBar(page)).toBeVisible();
  await expect(part(page, 'home-summary')).toContainText('1active plan');
  await expect(part(page, 'unsent')).toContainText(/7 days ago.*Queued/);
  await expectPicture(part(page, 'unsent'));
  await expectAccessible(page);
  await button(page, /^\+2.5 deals/).click();
  await expect(button(page, 'Report progress')).toBeVisible();

  await server.switchTo({ offline: false });
  await context.setOffline(false);
  await expect(part(page, 'report')).toHaveText([/\+2.5 deals.*Pending/]);
  const [{ attachments }] = await reportsOn(company.lead, plan);
  expect(attachments).toMatchObject([
    { name: PHOTO.name, mime: 'image/png', sizeBytes: PHOTO.buffer.length },
  ]);
});

test('two tabs share one queue, and send each item once, in order', async ({
  company,
  server,
  open,
}) => {
  const plan = await company.activePlan();
  const one = await open(company.ivo, `plans/${plan.id}`);
  const two = await one.context().newPage();
  await two.goto(one.url());
  await expect(text(two, 'No comments yet.')).toBeVisible();

  // The network stays up: only the server is out of reach.
  await server.switchTo({ offline: true });
  for (const [amount, tab] of [one, two, one].entries()) {
    await tab.bringToFront();
    await expect(offlineBar(tab)).toBeVisible();
    await sendReport(tab, 'A', String(amount + 1));
  }
  for (const tab of [one, two]) await expect(part(tab, 'unsent')).toHaveCount(3);

  const posted = [];
  one.context().on('request', (request) => {
    if (request.url().endsWith('/reports')) posted.push(request.postDataJSON().amount);
  });
  await server.switchTo({ offline: false, latencyMs: 200 });
  for (const tab of [one, two]) {
    await expect(part(tab, 'report')).toHaveText([/\+3/, /\+2/, /\+1/]);
    await expect(part(tab, 'unsent')).toHaveCount(0);
  }
  expect(posted).toEqual([1, 2, 3]);

  await openTab(one, 'Settings');
  await button(one, 'Sign out').click();
  await expect(field(two, 'E-mail address')).toBeVisible();
});

test('a report that arrives after the close is kept as Not sent, and can become a comment', async ({
  company,
  open,
}) => {
  const plan = await company.activePlan();
  const page = await open(company.ivo, `plans/${plan.id}`);
  await readyForOffline(page, plan);
  await page.context().setOffline(true);
  await sendReport(page, 'A', '4');
  await postComment(page, 'Queued behind it');
  await company.ivo.post(`/plans/${plan.id}/close`);
  await page.context().setOffline(false);

  await expect(part(page, 'comment')).toHaveText([/Queued behind it/]);
  await expect(part(page, 'unsent')).toContainText(/Not sent.*This plan has closed/);
  await expectAccessible(page);
  await button(page, 'Post as comment').click();
  await button(sheet(page), 'Post').click();
  await expect(part(page, 'comment')).toHaveText([
    /Queued behind it/,
    /Late report: \+4 deals · A/,
  ]);
  await expect(part(page, 'unsent')).toHaveCount(0);
});

test('signing out warns, clears the cache, and leaves the queue to its owner alone', async ({
  company,
  open,
}) => {
  const { ivo, mara } = company;
  const plan = await company.activePlan();
  const page = await open(ivo, `plans/${plan.id}`);
  await readyForOffline(page, plan);
  await page.context().setOffline(true);
  await sendReport(page, 'A', '3');
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(text(page, '1 item has not been sent')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect.poll(() => stored(page)).not.toContain('GET /');

  await page.context().setOffline(false);
  await signIn(page, mara.email);
  await openTab(page, 'Home');
  await expect(part(page, 'home-summary')).toBeVisible();
  await expect(part(page, 'unsent')).toHaveCount(0);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  expect(await reportsOn(ivo, plan)).toEqual([]);

  await signIn(page, ivo.email);
  await expect.poll(() => reportsOn(ivo, plan)).toMatchObject([{ amount: 3, reporterId: ivo.id }]);
});

test('offline, approvals wait and other writes keep their input', async ({ company, open }) => {
  await report(company.ivo, await company.activePlan(), 2);
  const page = await open(company.lead);
  await openTab(page, 'To-do');
  await expect(button(page, 'Approve')).toBeVisible();
  await page.context().setOffline(true);
  await expect(button(page, 'Reconnect to approve')).toBeDisabled();

  await openTab(page, 'Settings');
  await button(page, /^Name/).click();
  await field(page, 'Name').fill('Noor Aziz');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached.');
  await expect(field(page, 'Name')).toHaveValue('Noor Aziz');
});

test('a plan that the server now refuses leaves the device', async ({ company, open }) => {
  const plan = await company.activePlan(undefined, { title: 'Secret merger' });
  const page = await open(company.outsider);
  await button(page, /Secret merger/).click();
  await expect.poll(() => stored(page)).toContain(plan.indicators[0].id);
  await company.lead.patch(`/plans/${plan.id}`, {
    visibility: 'partial',
    visibleDeptIds: [company.north.id],
  });
  // Its cards may each be refused a moment before the plan is.
  await expect(text(page, 'Secret merger')).toHaveCount(0);
  await expect(text(page, 'This plan is not shared with you.')).toHaveCount(1);
  await expect.poll(() => stored(page)).not.toContain('Secret merger');
});

test('when storage is full the form stays open and says so', async ({ company, open }) => {
  const plan = await company.activePlan();
  const page = await open(company.ivo, `plans/${plan.id}`);
  await readyForOffline(page, plan);
  await page.context().setOffline(true);
  await button(page, 'Report progress').click();
  await field(page, 'Amount in this batch').fill('5');
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size));
      } catch {
        // A smaller piece may still fit.
      }
    }
  });
  await button(page, 'Send report').click();
  await expect(text(sheet(page), /storage is full/).first()).toBeVisible();
  await expect(field(page, 'Amount in this batch')).toHaveValue('5');
});

import { planInput } from '../api/test/support/people.ts';
import { button, expect, expectAccessible, test, text } from './support/fixtures.ts';

/** What the frame round every screen needs. */
const isScreensRead = ({ pathname }: URL) => !/^\/(app\/|me$|server$|health$|live$)/.test(pathname);

test('each screen opens over its tab, shows loading and failure, retries, and passes axe', async ({
  open,
  company,
}) => {
  const { owner, lead, ivo } = company;
  const plan = await company.activePlan(undefined, { by: owner });
  const minutes = { title: 'Review', date: '2027-02-12T10:00:00Z', minutes: 'Renewals first.' };
  const meeting = await owner.post('/meetings', { ...minutes, attendeeIds: [ivo.id, lead.id] });
  const screens = [
    ['', 'Home', /Ivo’s plan/],
    ['plans', 'Plans', 'You have no plans yet'],
    ['todos', 'To-do', 'All clear.'],
    [`plans/${plan.id}`, 'Plans', 'Nothing has been reported yet.'],
    [`plans/${plan.id}/edit`, 'Plans', /were locked/],
    [`plans/${plan.id}/score`, 'Plans', 'You cannot score this plan'],
    ['library', 'Plans', 'No indicators yet'],
    ['library?show=templates', 'Plans', 'No templates yet'],
    ['meetings', 'My team', '0/2 confirmed'],
    [`meetings/${meeting.id}`, 'My team', 'Renewals first.'],
    [`meetings/${meeting.id}/edit`, 'My team', 'Choose attendees'],
    ['settings/teams', 'Settings', 'North'],
    ['roles', 'Settings', 'Outsider'],
    ['settings/permissions', 'Settings', 'Create plans'],
  ];

  const options = {
    viewport: { width: 1280, height: 800 },
    colorScheme: 'dark',
    serviceWorkers: 'block',
  };
  const page = await open(owner, 'settings', options);
  await page.addInitScript(() => localStorage.removeItem('reads'));
  let answer = Promise.withResolvers<'fail' | 'pass'>();
  await page.route(isScreensRead, async (route) => {
    if ((await answer.promise) === 'pass') return route.continue();
    return route.fulfill({ status: 500, json: { detail: 'Something went wrong.', errors: [] } });
  });
  await page.clock.install();

  for (const [path, tab, words] of screens) {
    await test.step(`/${path}`, async () => {
      answer = Promise.withResolvers();
      await page.goto(`${company.url}/app/${path}`);
      await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(tab);
      await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
      answer.resolve('fail');
      // A read is tried once more by itself, a second later.
      await expect(async () => {
        await page.clock.fastForward(1000);
        await expect(button(page, 'Retry').last()).toBeVisible({ timeout: 50 });
      }).toPass({ intervals: [0] });
      if (path === '') await expectAccessible(page);

      answer = Promise.withResolvers();
      answer.resolve('pass');
      await button(page, 'Retry').last().click();
      await expect(text(page, words)).toBeVisible();
      await expect(button(page, 'Retry')).toHaveCount(0);
      await expectAccessible(page);
    });
  }
  await button(page, 'Cancel').click();
  await expect(page).toHaveURL(/\/app\/settings$/);
});

test('a long list fills as it is scrolled, even if the browser is never idle', async ({
  company,
  open,
}) => {
  for (let index = 0; index < 20; index++) {
    await company.lead.post(
      '/plans',
      planInput(company.ivo.id, undefined, { title: `Plan ${index}` }),
    );
  }
  const page = await open(company.ivo, 'plans');
  await page.addInitScript(() => void (window.requestIdleCallback = () => 1));
  await page.reload();
  await text(page, 'Plan 19').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(text(page, 'Plan 0')).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 15_000 });
});

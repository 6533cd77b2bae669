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
import { approveTodo } from './support/steps.ts';

test('minutes confirmation: P confirms, the meeting shows 1/2, and Q still has the to-do', async ({
  open,
  company,
}) => {
  const page = await open(company.lead, 'meetings', { timezoneId: 'Europe/Oslo' });
  await expect(text(page, 'No meetings yet')).toBeVisible();
  await button(page, 'New meeting').click();
  await field(page, 'Title').fill('Weekly review');
  await page.getByLabel('Date', { exact: true }).fill('2027-02-12');
  await page.getByLabel('Time', { exact: true }).fill('00:30');
  await field(page, 'Minutes').fill('Renewals come first.');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose at least one attendee.')).toBeVisible();
  await button(page, 'Choose attendees').click();
  for (const name of [/^Ivo/i, /^Mara/i]) await sheet(page).getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, '0/2 confirmed')).toBeVisible();
  const [meeting] = (await company.mara.get('/meetings')).items;
  expect(meeting.date).toBe('2027-02-11T23:30:00.000Z');

  await approveTodo(await open(company.ivo), 'minutes', 'Confirm');
  await expect(text(page, '1/2 confirmed')).toBeVisible();
  await expectAccessible(page);
  const q = await open(company.mara, 'todos');
  await expect(part(q, 'todo-minutes')).toContainText('Weekly review');

  await button(page, 'Edit meeting').click();
  await field(page, 'Minutes').fill('New accounts come first.');
  await button(page, 'Save').click();
  await expect(text(page, '0/2 confirmed')).toBeVisible();
  await expect(text(page, /12 Feb 2027, 00:30/)).toBeVisible();
  await expect(part(q, 'todo-minutes')).toContainText('New accounts come first.');
  await button(page, 'Back').click();
  await expect(button(page, /^Weekly review.*0\/2 confirmed/)).toBeVisible();
  await expectAccessible(page);
});

test('reminder preferences are saved from Settings', async ({ open, company }) => {
  const page = await open(company.ivo);
  await openTab(page, 'Settings');
  const { dailyDigest } = (await company.ivo.get('/me')).reminderPrefs;
  const digest = page.getByRole('checkbox', { name: /^Daily digest/ });
  await digest.click();
  await expect(digest).toBeChecked({ checked: !dailyDigest });
  await button(page, /^When a plan of mine/).click();
  await page.getByRole('radio', { name: 'On its last day' }).click();
  await expect(button(page, /^When a plan of mine.*On its last day/)).toBeVisible();
  await expectAccessible(page);
  expect((await company.ivo.get('/me')).reminderPrefs).toEqual({
    dailyDigest: !dailyDigest,
    dueSoonDays: 0,
  });
});

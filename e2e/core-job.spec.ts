import { planInput, report } from '../api/test/support/people.ts';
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
import {
  approveTodo,
  askToJoin,
  createOrganisation,
  fillPlan,
  pick,
  readInviteCode,
  sendReport,
  signIn,
} from './support/steps.ts';

const A_AND_B = [
  [10, 50],
  [4, 50],
];

test('empty start: a new owner is led from an empty Home to an approved report', async ({
  open,
}) => {
  const page = await open(null);
  await signIn(page, '  Noor.Aziz@Example.com ');
  await expectAccessible(page);
  await createOrganisation(page, 'Noor Aziz', 'Acme');
  await expect(text(page, 'No activity yet — create your first plan.')).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Settings');
  await expect(text(page, /Template administrator, Owner/)).toBeVisible();

  await openTab(page, 'Home');
  await button(page, 'Create a plan').click();
  await fillPlan(page, 'Launch', [['Demos', '10', '100']]);
  await button(page, 'Submit').click();
  await expect(text(page, 'Waiting for you to approve it.')).toBeVisible();
  await button(page, 'Approve').click();
  await sendReport(page, 'Demos', '2,55');
  await openTab(page, 'Home');
  await button(page, 'Open To-do').click();
  await approveTodo(page, 'reportApproval');
  await openTab(page, 'Home');
  await expect(part(page, 'home-summary')).toContainText('25.5%');
  await expect(text(page, 'Getting started')).toHaveCount(0);
});

test('join request: the owner admits a second user to the chosen department', async ({ open }) => {
  const owner = await open(null);
  await signIn(owner, 'noor@example.com');
  await createOrganisation(owner, 'Noor Aziz', 'Acme');
  const code = await readInviteCode(owner);
  await button(owner, 'Departments and groups').click();
  await button(owner, 'Add team').click();
  await field(owner, 'Name').fill('Sales');
  await button(owner, 'Save').click();
  await expect(button(owner, /^Sales/)).toBeVisible();

  const applicant = await open(null);
  await signIn(applicant, 'tomas@example.com');
  await askToJoin(applicant, 'Tomas Reyes', ` ${code.toLowerCase()} `);

  await openTab(owner, 'To-do');
  await expect(part(owner, 'todo-joinRequest')).toContainText('Tomas Reyes asks to join');
  await pick(owner, 'Department', 'Sales');
  await approveTodo(owner, 'joinRequest');
  await expect(text(applicant, 'Tomas Reyes · Sales')).toBeVisible();
});

test('weights: 60 and 30 cannot be submitted, and 10 remain', async ({ open, company }) => {
  const page = await open(company.lead, 'plans');
  await button(page, 'New plan').click();
  await fillPlan(page, 'Renewals', [
    ['A', '10', '60'],
    ['B', '4', '30'],
  ]);
  await expectAccessible(page);
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toHaveText(/10 remaining/);
  await expect(page.getByRole('status')).toContainText('10 remaining');
  await expect(field(page, 'Title')).toHaveValue('Renewals');
  expect((await company.lead.get('/plans')).items).toEqual([]);
});

test('plan approval: the plan becomes active and the to-do leaves', async ({ open, company }) => {
  const lead = await open(company.lead, 'plans/new');
  await fillPlan(lead, 'Renewals', [
    ['A', '10', '50'],
    ['B', '4', '50'],
  ]);
  await pick(lead, 'Owner', 'Ivo');
  await button(lead, 'Submit').click();
  await expect(part(lead, 'plan-status')).toContainText('Pending');

  const ivo = await open(company.ivo, 'plans');
  await expect(button(ivo, /^Renewals/)).toContainText('Pending');
  await expect(button(ivo, 'New plan')).toHaveCount(0);
  await expect(lead.getByRole('tab', { name: 'To-do, 1 open' })).toBeVisible();
  await approveTodo(lead, 'planApproval');
  await expect(text(lead, 'All clear.')).toBeVisible();
  await expect(button(ivo, /^Renewals/)).toContainText('Active');
  await expectAccessible(ivo);
});

test('progress from batches: 5 of 10 at weight 50 shows 25.0, with no reload', async ({
  open,
  company,
}) => {
  const plan = await company.activePlan(A_AND_B);
  const detail = await open(company.ivo, `plans/${plan.id}`);
  const home = await open(company.ivo);
  const lead = await open(company.lead, 'todos');
  await sendReport(detail, 'A', '5');
  await expect(part(detail, 'plan-indicators')).toContainText('5 more waiting for approval');
  await expect(part(home, 'home-summary')).toContainText('0.0%');
  await expect(part(lead, 'todo-reportApproval')).toContainText('0.0% → 25.0% if approved');
  await expectAccessible(lead);

  await approveTodo(lead, 'reportApproval');
  await expect(part(detail, 'plan-progress')).toContainText('25.0% done');
  await expect(part(home, 'home-summary')).toContainText('25.0%');
  await expectAccessible(detail);
});

test('rejected report: progress stays, and the reporter sees the reason', async ({
  open,
  company,
}) => {
  const plan = await company.activePlan(A_AND_B);
  await company.progress(plan, 5);
  const ivo = await open(company.ivo, `plans/${plan.id}`);
  await sendReport(ivo, 'B', '3');

  const lead = await open(company.lead, 'todos');
  await button(lead, 'Reject').click();
  await button(sheet(lead), 'Reject').click();
  await expect(text(lead, 'Give a reason.')).toBeVisible();
  await expectAccessible(lead);
  await field(lead, 'Reason').fill('Two of them are not signed');
  await button(sheet(lead), 'Reject').click();
  await expect(text(lead, 'All clear.')).toBeVisible();

  await expect(part(ivo, 'report').first()).toContainText('Two of them are not signed');
  await expect(part(ivo, 'plan-progress')).toContainText('25.0% done');
});

test('partial visibility: another department sees neither the plan nor its event', async ({
  open,
  company,
}) => {
  await company.activePlan(undefined, { title: 'Open plan' });
  const lead = await open(company.lead, 'plans/new');
  await fillPlan(lead, 'Quiet plan', [['A', '10', '100']]);
  await lead.getByRole('radio', { name: 'Departments' }).click();
  await expect(button(lead, 'Remove Head')).toBeVisible();
  await button(lead, 'Choose departments').click();
  await sheet(lead)
    .getByRole('checkbox', { name: /^Sales/ })
    .click();
  await button(lead, 'Done').click();
  await button(lead, 'Submit').click();
  await expect(part(lead, 'plan-status')).toContainText('Pending');

  for (const [person, shown] of [
    [company.mara, 1],
    [company.outsider, 0],
  ]) {
    const page = await open(person);
    await expect(text(page, 'Open plan')).toBeVisible();
    await expect(text(page, 'Quiet plan')).toHaveCount(shown);
    await openTab(page, 'Plans');
    await page.getByRole('radio', { name: 'Visible to me' }).click();
    await expect(button(page, /^Open plan/)).toBeVisible();
    await expect(button(page, /^Quiet plan/)).toHaveCount(shown);
  }
});

test('mistakes can be undone: withdraw, edit, delete, and take back', async ({ open, company }) => {
  const { lead, ivo } = company;
  const pending = await lead.post('/plans', planInput(lead.id));
  await lead.post(`/plans/${pending.id}/submit`);
  const page = await open(lead, `plans/${pending.id}`);
  await button(page, 'Withdraw').click();
  await expect(part(page, 'plan-status')).toContainText('Draft');
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Second thoughts');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save draft').click();
  await expect(page.getByRole('heading', { name: 'Second thoughts' })).toBeVisible();
  await button(page, 'Delete').click();
  await button(page, 'Delete plan').click();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();

  const plan = await company.activePlan([[100, 100]]);
  await report(ivo, plan, 500);
  await approveTodo(page, 'reportApproval');
  await openTab(page, 'Home');
  await text(page, 'approved progress on').click();
  await expect(part(page, 'plan-progress')).toContainText('100.0% done');
  await button(page, 'Take back approval').click();
  await field(page, 'Reason').fill('500 typed for 50');
  await button(page, 'Take back').click();
  await expect(part(page, 'plan-progress')).toContainText(/(^|[^\d])0\.0% done/);
  await expect(text(page, 'A report’s approval taken back by Lead')).toBeVisible();
});

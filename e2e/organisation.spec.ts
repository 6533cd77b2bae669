import { report, todosOf } from '../api/test/support/people.ts';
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
import { approveTodo, pick, signIn } from './support/steps.ts';

const checkbox = (scope, name: string | RegExp) => scope.getByRole('checkbox', { name });
const expectClosed = (page) => expect(page.getByRole('dialog')).toHaveCount(0);

test('team handover: declining changes nothing, and accepting moves the to-dos', async ({
  open,
  company,
}) => {
  await report(company.ivo, await company.activePlan(), 5);
  const lead = await open(company.lead, 'teams');
  async function offer() {
    await button(lead, 'Hand over team').click();
    await expect(button(sheet(lead), /^Mara/)).toBeVisible();
    await expect(button(sheet(lead), /^Lead/)).toHaveCount(0);
    await button(sheet(lead), /^Mara/).click();
    await expect(text(lead, /^Offered to Mara/)).toBeVisible();
  }
  await offer();
  const mara = await open(company.mara, 'todos');
  await button(mara, 'Decline').click();
  await field(mara, 'Reason').fill('Not this quarter');
  await button(sheet(mara), 'Decline').click();
  await expect(text(mara, 'All clear.')).toBeVisible();
  expect(await todosOf(company.lead)).toHaveLength(1);

  await offer();
  await approveTodo(mara, 'handover', 'Accept');
  await expect(part(mara, 'todo-reportApproval')).toBeVisible();
  await expect(button(lead, 'Hand over team')).toHaveCount(0);
  expect(await todosOf(company.lead)).toEqual([]);
});

test('invite: the code is replaced and copied, and a team’s link reaches its leader', async ({
  open,
  company,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const owner = await open(company.owner, `teams/${company.north.id}`, { permissions });
  async function copy(what: string) {
    await button(owner, `Copy ${what}`).click();
    await expect(text(owner, new RegExp(`${what} copied`, 'i'))).toBeVisible();
    return owner.evaluate(() => navigator.clipboard.readText());
  }
  await button(owner, 'Invite').click();
  const oldCode = await copy('code');
  expect(oldCode).toBe(company.organisation.inviteCode);
  await button(owner, 'Replace the code').click();
  await button(owner, 'Replace').click();
  await expect(part(owner, 'invite-code')).not.toHaveText(oldCode);
  const link = await copy('link');
  await expectAccessible(owner);

  const newcomer = await open(null, link.split('/app/')[1]);
  await signIn(newcomer, 'noor@acme.example');
  const newCode = await part(owner, 'invite-code').innerText();
  await expect(field(newcomer, 'Invite code')).toHaveValue(newCode);
  await field(newcomer, 'Your name').fill('Noor Aziz');
  await field(newcomer, 'Invite code').fill(oldCode);
  await button(newcomer, 'Ask to join').click();
  await expect(field(newcomer, 'Invite code')).toHaveAttribute('aria-invalid', 'true');
  await field(newcomer, 'Invite code').fill(newCode);
  await button(newcomer, 'Ask to join').click();
  await expect(text(newcomer, 'Waiting for Acme')).toBeVisible();

  const [todo] = await todosOf(company.lead);
  await company.lead.post(`/todos/${todo.id}/approve`, { departmentId: todo.details.departmentId });
  await expect(text(newcomer, 'Noor Aziz · North')).toBeVisible();
});

test('the owner keeps the organisation up from Settings', async ({ open, company }) => {
  await report(company.ivo, await company.activePlan(), 5);
  const page = await open(company.owner, 'settings');

  await test.step('a team is added, moved and deleted, and a cycle is refused', async () => {
    await button(page, 'Departments and groups').click();
    await button(page, 'Add team').click();
    await expect(field(page, 'Name')).toBeFocused();
    await field(page, 'Name').fill('Academy');
    await pick(page, 'Leader', 'Mara');
    await expectAccessible(page);
    await button(page, 'Save').click();

    await button(page, /^Academy.*Led by Mara/s).click();
    await page.getByRole('radio', { name: 'Group' }).click();
    await pick(page, 'Part of', 'Support');
    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    // Keyboards and screen readers meet the rows in the order shown.
    await expect(button(page, /Led by/)).toHaveText([
      /Acme/,
      /Sales/,
      /North/,
      /Support/,
      /AcademyGroup/,
    ]);

    await button(page, /^Support/).click();
    await pick(page, 'Part of', 'Academy');
    await button(page, 'Save').click();
    await expect(text(page, /cannot go under itself/)).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Discard').click();

    await button(page, /^Academy/).click();
    await button(page, 'Delete team').click();
    await button(page, 'Delete').click();
    await expectClosed(page);
    await expect(button(page, /Led by/)).toHaveCount(4);
    await button(page, 'Back').click();
  });

  await test.step('the matrix moves to-dos and permissions', async () => {
    await button(page, 'Role permissions').click();
    const row = (name: string) => page.getByRole('group', { name });
    await checkbox(row('Approve'), 'Leader').click();
    await checkbox(row('Create plans'), 'Member').click();
    await expect(row('Edit the library').getByRole('checkbox')).toHaveCount(0);
    await button(page, 'Save').click();
    await expect(page.getByRole('tab', { name: 'To-do, 1 open' })).toBeVisible();
    expect((await company.ivo.get('/me')).membership.permissions).toEqual(['plan.create']);
  });

  await test.step('roles and teams change, a leaver goes and returns, and ownership passes on', async () => {
    await button(page, 'People and roles').click();
    await button(page, /^Ivo/).click();
    await checkbox(page, /^Plan administrator/).press('Space');
    await pick(page, 'Department', 'Support');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(button(page, /^Ivo/)).toContainText('Support · Plan administrator');

    await button(page, /^Mara/).click();
    await button(page, 'Deactivate').click();
    await button(sheet(page), 'Deactivate').click();
    await expect(button(page, /^Mara/)).toContainText('Deactivated');
    expect((await company.mara.send('GET', '/me')).status).toBe(401);
    await button(page, /^Mara/).click();
    await button(page, 'Reactivate').click();
    await expect(button(page, /^Mara/)).not.toContainText('Deactivated');

    await button(page, /^Head/).click();
    await button(page, 'Make owner').click();
    await button(page, 'Pass it on').click();
    await expect(button(page, /^Head/)).toContainText('Owner');

    // The former owner still leads the top department, and now only reads.
    await expect(text(page, 'Only the organisation’s owner changes these.')).toBeVisible();
    await button(page, 'What each role may do').click();
    const approve = page.getByRole('group', { name: 'Approve' });
    await expect(approve.getByRole('img', { name: 'Leader: no' })).toBeVisible();
    await expect(approve.getByRole('img', { name: 'Owner: yes' })).toBeVisible();
    await expect(page.getByRole('checkbox')).toHaveCount(0);
    await expectAccessible(page);
    await button(page, 'Back').click();
    await openTab(page, 'Settings');
  });

  await test.step('a name changes, and the next person starts at Home', async () => {
    await button(page, /^Name/).click();
    await field(page, 'Name').fill('  Helen Marsh ');
    await button(page, 'Save').click();
    await expectClosed(page);
    await openTab(page, 'Home');
    await expect(text(page, 'Helen Marsh · Acme')).toBeVisible();

    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await signIn(page, company.ivo.email);
    await expect(text(page, 'Ivo · Support')).toBeVisible();
  });
});

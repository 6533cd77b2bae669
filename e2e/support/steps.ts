import { expect, type Page } from '@playwright/test';
import { button, field, openTab, part, sheet, text } from './fixtures.ts';

/** `readCode` gives the code once it has been asked for. */
export async function signIn(page: Page, email: string, readCode = async () => '000000') {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(await readCode());
  await button(page, 'Sign in').click();
}

export async function createOrganisation(page: Page, ownerName: string, name: string) {
  await field(page, 'Your name').fill(ownerName);
  await field(page, 'Organisation name').fill(name);
  await button(page, 'Create organisation').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

export async function readInviteCode(page: Page) {
  await openTab(page, 'Settings');
  await button(page, 'Invite people').click();
  const code = await part(page, 'invite-code').innerText();
  await button(sheet(page), 'Close').click();
  return code;
}

export async function askToJoin(page: Page, name: string, inviteCode: string) {
  await field(page, 'Your name').fill(name);
  const join = page.getByRole('radio', { name: 'Join' });
  if (await join.isVisible()) await join.click();
  await field(page, 'Invite code').fill(inviteCode);
  await button(page, 'Ask to join').click();
  await expect(text(page, /^Waiting for/)).toBeVisible();
}

/** Opens the picker whose field has this label, and picks. */
export async function pick(page: Page, label: string, choice: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  await button(sheet(page), new RegExp(`^${choice}`)).click();
}

/** Fills the open editor. Each indicator is `[name, target, weight]`. */
export async function fillPlan(page: Page, title: string, indicators: string[][]) {
  await field(page, 'Title').fill(title);
  for (const [index, [name, target, weight]] of indicators.entries()) {
    if (index > 0) await button(page, 'Add indicator').click();
    const card = part(page, `indicator-${index}`);
    await field(card, 'What to measure').fill(name);
    await field(card, 'Target').fill(target);
    await field(card, 'Weight').fill(weight);
  }
}

export async function sendReport(page: Page, indicator: string, amount: string) {
  await button(page, 'Report progress').click();
  await sheet(page).getByRole('radio', { name: indicator, exact: true }).click();
  await field(page, 'Amount in this batch').fill(amount);
  await button(page, 'Send report').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Approves the one to-do of this kind, and sees it leave the list. */
export async function approveTodo(page: Page, kind: string, label = 'Approve') {
  await openTab(page, 'To-do');
  await button(part(page, `todo-${kind}`), label).click();
  await expect(part(page, `todo-${kind}`)).toHaveCount(0);
}

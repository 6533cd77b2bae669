import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { buildCompany } from '../../api/test/support/people.ts';
import { launchServer } from './server.ts';

export { expect };

/** A Monday, in the middle of the plans that `company.activePlan` makes. */
export const NOW = '2027-02-15T12:00:00.000Z';

export const test = base.extend<any>({
  /** The command that `server` runs. */
  serverArgs: [['serve', '--stand-in'], { option: true }],

  server: async ({ serverArgs }, use) => {
    const server = await launchServer(serverArgs);
    await use(server);
    await server.stop();
  },

  /** The company of `buildCompany`, made through the API, with the server's clock held at `NOW`. */
  company: async ({ server }, use) => {
    await server.switchTo({ now: NOW });
    await use(await buildCompany(server));
  },

  /**
   * `open(person, path, options)` gives a page in a browser context of its own, signed in as
   * `person` unless that is `null`. An uncaught error on any such page fails the test.
   */
  open: async ({ browser, server }, use) => {
    const contexts = [];
    const errors: Error[] = [];
    await use(async (person, path = '', options = {}) => {
      const account = person && { token: person.token, userId: person.id };
      const session = { name: 'session', value: JSON.stringify({ server: server.url, account }) };
      const origins = person ? [{ origin: server.url, localStorage: [session] }] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(failure.error()));
      const page = await context.newPage();
      await page.goto(`${server.url}/app/${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });
/** Covered screens stay in the page, so text is looked for only where it shows. */
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words).filter({ visible: true });
export const part = (scope: Scope, testId: string) =>
  scope.getByTestId(testId).filter({ visible: true });
export const sheet = (page: Page) => page.getByRole('dialog').last();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function expectAccessible(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  // There are no frames, and this mode spares opening a second page.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect(found).toEqual([]);
}

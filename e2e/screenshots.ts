// Takes the README's pictures from the demo: node e2e/screenshots.ts
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import config from '../playwright.config.ts';
import { buildWeb } from '../scripts/build-web.ts';
import { signInToDemo } from './support/demo.ts';
import { settle } from './support/layout.ts';
import { launchServer } from './support/server.ts';

const FOLDER = join(import.meta.dirname, '../docs/images');
const PHONE = { viewport: { width: 390, height: 864 }, deviceScaleFactor: 1.5 };
const DESKTOP = { viewport: { width: 1280, height: 1006 } };

await buildWeb();
const server = await launchServer(['demo']);
const browser = await chromium.launch(config.use.launchOptions);
try {
  const head = await signInToDemo(server, 'Department head');
  const [{ teamId }] = (await head.get('/home/insights')).items;
  const { items } = await head.get(`/departments/${teamId}/insights/plans?only=attention`);
  const plan = items.find(({ pendingReports, progress }) => pendingReports && progress > 20);
  const session = { server: server.url, account: { token: head.token, userId: head.id } };

  async function take(name: string, path: string, options, card?: string) {
    const page = await browser.newPage(options);
    await page.addInitScript(
      (value) => localStorage.setItem('session', value),
      JSON.stringify(session),
    );
    await page.goto(`${server.url}/app/${path}`);
    await settle(page);
    if (card) await page.getByTestId(card).evaluate((element) => element.scrollIntoView());
    const banner = await page
      .getByText(/^Stand-in server/)
      .locator('..')
      .boundingBox();
    const clip = { ...options.viewport, x: 0, y: banner.y + banner.height };
    await page.screenshot({ path: join(FOLDER, `${name}.png`), clip });
    await page.close();
  }
  const team = `teams/${teamId}`;
  await take('dashboard', team, DESKTOP);
  await take('home', '', PHONE);
  await take('team', team, PHONE);
  await take('trend', team, PHONE, 'card-trend');
  await take('results', team, PHONE, 'card-results');
  await take('plan', `plans/${(plan ?? items[0]).id}`, { ...PHONE, colorScheme: 'dark' });
} finally {
  await browser.close();
  await server.stop();
}

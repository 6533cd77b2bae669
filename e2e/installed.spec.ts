import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServerProcess } from '../scripts/server-process.ts';
import { button, expect, openTab, part, test } from './support/fixtures.ts';
import { approveTodo, createOrganisation, fillPlan, sendReport, signIn } from './support/steps.ts';

const command = process.env.INSTALLED_PACEMARK;
test.skip(!command, '`npm run test:package` installs the package and runs this on it.');

test('the installed package serves the core job', async ({ page }) => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'pacemark-installed-'));
  await using server = await startServerProcess([], { entry: [command], cwd: folder.path });
  await page.goto(server.url);
  await signIn(page, 'noor@example.com', () => server.waitFor(/code for \S+: (\d{6})/));
  await createOrganisation(page, 'Noor Aziz', 'Acme');
  await button(page, 'Create a plan').click();
  await fillPlan(page, 'Launch', [['Demos', '10', '100']]);
  await button(page, 'Submit').click();
  await button(page, 'Approve').click();
  await sendReport(page, 'Demos', '4');
  await openTab(page, 'To-do');
  await approveTodo(page, 'reportApproval');
  await openTab(page, 'Home');
  await expect(part(page, 'home-summary')).toContainText('40.0%');
  await page.close();
});

import { button, expect, openTab, sheet, test, text } from './support/fixtures.ts';
import { approveTodo } from './support/steps.ts';

test('plan handover: once Mara accepts, the plan is under her Mine', async ({ open, company }) => {
  const plan = await company.activePlan();
  const ivo = await open(company.ivo, `plans/${plan.id}`);
  await expect(button(ivo, 'Report progress')).toBeInViewport();
  await button(ivo, 'Hand over plan').click();
  await button(sheet(ivo), /^Mara/).click();
  await expect(text(ivo, /^Offered to Mara/)).toBeVisible();

  const mara = await open(company.mara, 'todos');
  await approveTodo(mara, 'handover', 'Accept');
  await openTab(mara, 'Plans');
  await expect(mara.getByRole('radio', { name: 'Mine' })).toBeChecked();
  await expect(button(mara, /^Renewals, Q1/)).toContainText('Mara');
  await expect(button(ivo, 'Report progress')).toHaveCount(0);
});

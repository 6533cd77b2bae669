import { expect, openTab, part, test, text } from './support/fixtures.ts';

test('the server is told which plan is open, for as long as it is', async ({ company, open }) => {
  const plan = await company.activePlan();
  const page = await open(company.mara, 'plans?filter=team');
  const sent: unknown[] = [];
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => sent.push(JSON.parse(String(payload)))),
  );
  await page.reload();
  await text(page, plan.title).click();
  await expect.poll(() => sent.at(-1)).toEqual({ watching: [plan.id] });
  await page.goBack();
  await expect.poll(() => sent.at(-1)).toEqual({ watching: [] });
});

test('a covered screen reads nothing, and is up to date once it is back in front', async ({
  company,
  open,
}) => {
  const plan = await company.activePlan();
  const page = await open(company.mara, 'plans?filter=team');
  await expect(text(page, /^0\.0%$/)).toBeVisible();
  await openTab(page, 'Home');
  await expect(part(page, 'feed-event')).toHaveCount(1);
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));

  await company.progress(plan, 4);
  await expect(part(page, 'feed-event')).toHaveCount(2);
  expect(asked.filter((url) => url.includes('filter=team'))).toEqual([]);
  await page.goBack();
  await expect(text(page, /^40\.0%$/)).toBeVisible();
});

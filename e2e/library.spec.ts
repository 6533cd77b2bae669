import {
  button,
  expect,
  expectAccessible,
  field,
  part,
  sheet,
  test,
  text,
} from './support/fixtures.ts';

const VISITS = { name: 'Customer visits', unit: 'visits', category: 'Sales', defaultTarget: 40 };

async function stock(owner) {
  const entries = [];
  for (const entry of [
    VISITS,
    { name: 'Études livrées', category: 'Research', defaultTarget: 2.5 },
    { name: 'Signed deals', category: 'Sales', defaultTarget: 12 },
  ]) {
    entries.push(await owner.post('/library', entry));
  }
  return entries;
}

async function expectIndicators(page, indicators: string[][]) {
  for (const [index, [name, target, weight]] of indicators.entries()) {
    const card = part(page, `indicator-${index}`);
    await expect(field(card, 'What to measure')).toHaveValue(name);
    await expect(field(card, 'Target')).toHaveValue(target);
    await expect(field(card, 'Weight')).toHaveValue(weight);
  }
  await expect(part(page, `indicator-${indicators.length}`)).toHaveCount(0);
}

test('library reuse: one tap copies an entry’s name and target into a plan', async ({
  open,
  company,
}) => {
  const [visits] = await stock(company.owner);
  const page = await open(company.lead, 'plans');
  await button(page, 'Library').click();
  await button(page, 'Start a plan with Customer visits').click();
  await expectIndicators(page, [['Customer visits', '40', '100']]);

  await button(page, 'From library').click();
  await sheet(page)
    .getByRole('checkbox', { name: /^Signed deals/ })
    .click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expectIndicators(page, [
    ['Customer visits', '40', '50'],
    ['Signed deals', '12', '50'],
  ]);
  await field(page, 'Title').fill('Field work');
  await button(page, 'Submit').click();
  await expect(page.getByRole('heading', { name: 'Field work' })).toBeVisible();
  const [{ id }] = (await company.lead.get('/plans')).items;
  expect((await company.lead.get(`/plans/${id}`)).indicators[0]).toMatchObject({
    libraryId: visits.id,
    name: 'Customer visits',
    target: 40,
  });
});

test('template permission: a member searches and filters, but cannot change anything', async ({
  open,
  company,
}) => {
  const [visits] = await stock(company.owner);
  await company.owner.post('/templates', { name: 'Sales quarter', indicatorIds: [visits.id] });
  const page = await open(company.ivo, 'library');
  const entries = part(page, 'library-entry');
  const controls = button(page, /^(New|Edit|Start) /);
  await expect(entries).toHaveCount(3);
  await expect(controls).toHaveCount(0);
  await page.getByRole('searchbox').fill('ÉTUDES');
  await expect(entries).toHaveText([/Études livrées/]);
  await page.getByRole('radio', { name: 'Sales' }).click();
  await expect(text(page, 'No indicator matches')).toBeVisible();
  await page.getByRole('radio', { name: 'Plan templates' }).click();
  await expect(entries).toHaveText([/Sales quarter/]);
  await expect(controls).toHaveCount(0);

  expect((await company.ivo.send('POST', '/library', VISITS)).status).toBe(403);
  expect((await company.ivo.send('PATCH', `/library/${visits.id}`, { name: 'X' })).status).toBe(
    403,
  );
});

test('an administrator adds an entry, keeps it through a failed save, archives and restores it', async ({
  open,
  company,
}) => {
  const page = await open(company.owner, 'library');
  await expect(text(page, 'No indicators yet')).toBeVisible();
  await button(page, 'New indicator').click();
  await field(page, 'Name').fill('Margin');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a number.')).toBeVisible();
  await field(page, 'Default target').fill('2,55');
  await expect(text(page, 'Read as 2.55')).toBeVisible();
  await expectAccessible(page);
  await company.switchTo({ forbid: true });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await company.switchTo({ forbid: false });
  await button(page, 'Save').click();
  await expect(part(page, 'library-entry')).toContainText('Target 2.55');
  await expectAccessible(page);

  await button(page, 'Edit Margin').click();
  await button(page, 'Archive').click();
  await expect(text(page, 'No indicators yet')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await button(page, 'Edit Margin').click();
  await button(page, 'Restore').click();
  await expect(text(page, 'Nothing is archived')).toBeVisible();
});

test('a plan starts from a template with weights that sum to 100, less what is archived', async ({
  open,
  company,
}) => {
  const [visits] = await stock(company.owner);
  const page = await open(company.owner, 'library?show=templates');
  await button(page, 'New template').click();
  await field(page, 'Name').fill('Sales quarter');
  await button(page, 'Save').click();
  await expect(text(page, 'Add at least one indicator.')).toBeVisible();
  await button(page, 'Choose indicators').click();
  for (const name of [/^Signed/, /^Customer/, /^Études/]) {
    await sheet(page).getByRole('checkbox', { name }).click();
  }
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Start a plan with Sales quarter').click();
  await expect(field(page, 'Title')).toHaveValue('Sales quarter');
  await expectIndicators(page, [
    ['Signed deals', '12', '34'],
    ['Customer visits', '40', '33'],
    ['Études livrées', '2.5', '33'],
  ]);

  await button(page, 'Cancel').click();
  await company.owner.patch(`/library/${visits.id}`, { archived: true });
  await expect(part(page, 'library-entry')).toContainText('archived');
  await button(page, 'Start a plan with Sales quarter').click();
  await field(part(page, 'indicator-1'), 'Target').fill('99');
  await expect(part(page, 'indicator-2')).toHaveCount(0);
  await button(page, 'Use a template').click();
  await button(sheet(page), /^Sales quarter.*archived/).click();
  await button(page, 'Replace').click();
  await expectIndicators(page, [
    ['Signed deals', '12', '50'],
    ['Études livrées', '2.5', '50'],
  ]);
});

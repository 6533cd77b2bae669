import { chooseFile, expectPicture, expectSaved, PHOTO } from './support/files.ts';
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

const NOTES = {
  name: 'Zoë’s notes.html',
  mimeType: 'text/html',
  buffer: Buffer.from('<h1>Notes</h1>'),
};

test('a report’s photo and file reach the reviewer, and one too large is never sent', async ({
  company,
  open,
}) => {
  const plan = await company.activePlan();
  const page = await open(company.ivo, `plans/${plan.id}`);
  let uploads = 0;
  page.on('request', (request) => (uploads += Number(request.url().endsWith('/attachments'))));
  await button(page, 'Report progress').click();
  await field(page, 'Amount in this batch').fill('4');
  await chooseFile(page, 'Add file', {
    ...NOTES,
    name: 'big.zip',
    buffer: Buffer.alloc(20 * 2 ** 20 + 1),
  });
  await expect(page.getByRole('alert')).toContainText(
    '“big.zip” is too large. A file can be at most 20 MB.',
  );
  await chooseFile(page, 'Add photo');
  await expect(part(page, 'file')).toHaveCount(1);
  await chooseFile(page, 'Add file', NOTES);
  await expect(part(page, 'file')).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(part(page, 'report')).toContainText(PHOTO.name);
  expect(uploads).toBe(2);

  const reviewer = await open(company.lead);
  await openTab(reviewer, 'To-do');
  await expectPicture(part(reviewer, 'todo-reportApproval'));
  await expectAccessible(reviewer);
  expect(await expectSaved(reviewer, /^Save Zoë’s notes/, NOTES)).toBe(NOTES.name);
  await button(reviewer, /^View Signed/).click();
  await expectPicture(sheet(reviewer));
  await expectAccessible(reviewer);
  await expectSaved(reviewer, 'Save');
});

test('materials are attached with progress, kept through a failure, and removed', async ({
  company,
  server,
  open,
}) => {
  const plan = await company.activePlan();
  const page = await open(company.ivo, `plans/${plan.id}`);
  await button(page, 'Attach materials').click();
  await chooseFile(page, 'Add file', NOTES);
  await server.switchTo({ forbid: true });
  await button(page, 'Attach').click();
  await expect(page.getByRole('alert')).toContainText('refuse every write');
  await server.switchTo({ forbid: false, latencyMs: 500 });
  await button(page, 'Attach').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await server.switchTo({ latencyMs: 0 });

  await expectSaved(page, /^Save Zoë’s notes/, NOTES);
  await expectAccessible(page);
  await button(page, `Remove ${NOTES.name}`).click();
  await button(sheet(page), 'Remove').click();
  await expect(text(page, 'No files are attached to this plan.')).toBeVisible();
});

test('comments, likes and a profile photo reach a colleague’s screen', async ({
  company,
  server,
  open,
}) => {
  const plan = await company.activePlan();
  const owner = await open(company.ivo, `plans/${plan.id}`);
  const colleague = await open(company.mara);
  await button(colleague, 'Like, 0 likes').click();
  await expect(button(colleague, /^Mara liked Renewals/)).toBeVisible();
  await expectAccessible(colleague);
  await button(colleague, 'Liked, 1 like').click();
  await expect(part(colleague, 'feed-event')).toHaveCount(1);

  await openTab(colleague, 'Settings');
  await chooseFile(colleague, 'Add a photo');
  await expect(button(colleague, 'Remove photo')).toBeVisible();
  await openTab(colleague, 'Home');
  await button(colleague, /created Renewals/).click();
  await button(colleague, 'Post comment').click();
  await expect(text(colleague, 'Write a comment.')).toBeVisible();
  await field(colleague, 'Add a comment').fill('<b>Good</b> start');
  await server.switchTo({ forbid: true });
  await button(colleague, 'Post comment').click();
  await expect(text(colleague, /^Not sent: /)).toBeVisible();
  await expect(field(colleague, 'Add a comment')).toHaveValue('<b>Good</b> start');
  await server.switchTo({ forbid: false });
  await button(colleague, 'Post comment').click();

  await expect(part(owner, 'comment')).toHaveText([/<b>Good<\/b> start/]);
  await expectPicture(part(owner, 'comment'));
  await button(owner, 'Like, 0 likes').click();
  await expect(button(part(colleague, 'comment'), 'Like, 1 like')).toBeVisible();
  await expectAccessible(owner);
});

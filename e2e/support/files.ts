import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './fixtures.ts';

export const PHOTO = {
  name: 'Signed “on site” 王.png',
  mimeType: 'image/png',
  buffer: readFileSync(join(import.meta.dirname, '../../app/assets/icon.png')),
};

/** Presses the button that opens a picker, and picks. */
export async function chooseFile(page: Page, label: string, file = PHOTO) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

/** The picture in `scope` has been fetched and drawn. */
export const expectPicture = (scope: Locator) =>
  expect
    .poll(() => scope.locator('img').evaluateAll((images) => images[0]?.naturalWidth ?? 0))
    .toBeGreaterThan(0);

/** The bytes that pressing this button saves, under this name. */
export async function expectSaved(page: Page, label: string | RegExp, file = PHOTO) {
  const saving = page.waitForEvent('download');
  await button(page, label).click();
  const saved = await saving;
  expect(readFileSync(await saved.path()).equals(file.buffer)).toBe(true);
  return saved.suggestedFilename();
}

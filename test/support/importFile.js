import { button, openTab } from './browser.js';

/** On the Import screen, picks a file: a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (await chooser).setFiles(file);
}

/** From any tab, opens the Import screen. The app must be in English. */
export async function openImport(page) {
  await openTab(page, 'Rotation');
  const importButton = button(page, 'Import a file');
  await importButton.or(button(page, 'More')).first().waitFor();
  if (!(await importButton.isVisible())) await button(page, 'More').click();
  await importButton.click();
}

/** From any tab, imports a file as the preview offers it, and ends on the Rotation tab. */
export async function importFile(page, file) {
  await openImport(page);
  await chooseFile(page, file);
  await button(page, 'Import').click();
  await button(page, 'Import').waitFor({ state: 'hidden' });
  await page.getByRole('tablist').waitFor();
}

/** A file for `chooseFile`, from its text or bytes. */
export const fileOf = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

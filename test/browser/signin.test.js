import { button, expect, openApp, openSignedIn, setOffline, test } from '../support/browserTest.js';
import { inbox } from '../support/emulator.js';
import { newEmail } from '../support/identities.js';
import { askForCode, enterCode } from '../support/signIn.js';

test('a wrong code is refused, and a new one pasted with spaces signs in', async ({ page }) => {
  const email = newEmail();
  await openApp(page);
  await askForCode(page, 'farmer@');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole e-mail address.');

  await askForCode(page, ` ${email.toUpperCase()} `);
  const shown = await page.getByTestId('dev-notice').textContent();
  expect(shown).toBe(await inbox.codeFor(email));
  await enterCode(page, shown === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');

  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  const code = await inbox.codeFor(email);
  await enterCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(page.getByRole('heading', { name: 'Fields', exact: true })).toBeVisible();
});

test('an unreachable server is named, and the address stays', async ({ page }) => {
  const email = newEmail();
  await openApp(page);
  await setOffline(page, true);
  await askForCode(page, email);
  await expect(page.getByRole('alert')).toContainText("The server can't be reached");
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
});

test('a slow server shows progress, times out and allows a retry', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await page.route(/requestCode$/, () => {}, { times: 1 });
  const asked = page.waitForRequest(/requestCode$/);
  await askForCode(page, newEmail());
  await asked;
  await expect(button(page, 'Send code')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(21000);
  await expect(page.getByRole('alert')).toContainText('taking too long');
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
});

test('a signed-in user opens the app offline with a token that is weeks old', async ({ page }) => {
  await openSignedIn(page);
  await page.clock.setSystemTime(Date.now() + 40 * 24 * 3600 * 1000);
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('tab')).toHaveCount(5);
});

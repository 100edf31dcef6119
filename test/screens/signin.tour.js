import { openApp, setOffline } from '../support/browser.js';
import { newEmail } from '../support/identities.js';
import { tour } from './tour.js';

tour('sign-in', async ({ page, app }) => {
  await openApp(page);
  await app.shoot('signin-empty');
  await app.input('auth.email').fill(newEmail());
  await setOffline(page, true);
  await app.tap('auth.sendCode');
  await page.getByRole('alert').waitFor();
  await app.shoot('signin-offline');
  await setOffline(page, false);

  const held = new Promise((resolve) => page.route(/requestCode$/, resolve, { times: 1 }));
  await app.tap('auth.sendCode');
  await app.shoot('signin-loading');
  await (await held).fallback();
  await app.input('auth.code').fill('12345');
  await app.tap('auth.signIn');
  await app.shoot('signin-failed');
});

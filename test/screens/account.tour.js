import { button, expect, openSignedIn, setOffline } from '../support/browserTest.js';
import { saveNoteWithPhoto, saveRecord, syncNow, syncStatus } from '../support/sync/browser.js';
import { LONG_NAME, tour } from './tour.js';

const FIRESTORE = /\/documents/;

tour('account', async ({ page, app }) => {
  await openSignedIn(page);
  await syncNow(page);
  await app.tab('Account');
  await app.shoot('account-synced');
  await page.getByRole('button', { name: app.t('account.language.title') }).click();
  await app.shoot('account-language');
  await page.keyboard.press('Escape');

  const held = new Promise((resolve) => page.route(FIRESTORE, resolve));
  await app.tap('account.sync.now');
  await app.shoot('account-loading');
  await (await held).abort();
  await expect(syncStatus(page)).toContainText(app.t('common.errors.unreachable'));
  await app.shoot('account-failed');

  await setOffline(page, true);
  await page.unroute(FIRESTORE);
  await saveNoteWithPhoto(page);
  await app.shoot('account-offline');
  await app.tap('account.signOut.label');
  await page.getByRole('alertdialog').waitFor();
  await app.shoot('account-sign-out');
  await app.tap('common.cancel');
  await app.tap('account.delete.label');
  await app.shoot('account-delete');
  await app.tap('account.delete.confirm');
  await app.shoot('account-delete-offline');
});

tour('refused changes', async ({ page, app }) => {
  await openSignedIn(page);
  await saveRecord(page, 'fields', { id: 'field', name: LONG_NAME, areaHa: 10001 });
  await saveRecord(page, 'seasons', { id: 'season', sowingDate: 'never' });
  await syncNow(page);
  await app.tab('Account');
  await app.shoot('account-refused');
  await app.tap('account.refused.count', { count: 2 });
  await app.shoot('refused-full');

  const held = new Promise((resolve) => page.route(FIRESTORE, resolve, { times: 1 }));
  await app.tap('common.retry');
  await app.shoot('refused-loading');
  await (await held).fallback();
  await page.getByText(app.t('account.refused.again')).waitFor();
  await app.shoot('refused-failed');

  const take = app.t('account.refused.take');
  await button(page, take).first().click();
  await app.shoot('refused-question');
  await button(page.getByRole('alertdialog'), take).click();
  await page.getByText(app.t('account.refused.none')).waitFor();
  await app.shoot('refused-empty');
});

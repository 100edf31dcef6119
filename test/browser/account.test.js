import {
  button,
  expect,
  openSignedIn,
  openTab,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import { adminAuth, adminDb } from '../support/emulator.js';
import { saveNoteWithPhoto, saveRecord, syncNow } from '../support/sync/browser.js';

const dialog = (page) => page.getByRole('alertdialog');

async function choose(page, setting, option) {
  await page.getByRole('button', { name: setting }).click();
  await page.getByRole('radio', { name: option }).click();
}

/** The keys of all that the browser has stored: records, files, uploads and the token. */
async function storedKeys(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return origins.flatMap(({ localStorage, indexedDB }) => [
    ...localStorage.map(({ name }) => name),
    ...indexedDB
      .filter(({ name }) => name !== 'firebase-heartbeat-database')
      .flatMap(({ stores }) => stores.flatMap(({ records }) => records))
      .map(({ key, value }) => key ?? value.fbase_key),
  ]);
}

test('acceptance check 11: choosing Czech switches the labels without a restart', async ({
  page,
}) => {
  const inCzech = ['Pole', 'Poznámky', 'Počasí', 'Osev', 'Účet'];
  await openSignedIn(page);
  let restarts = 0;
  page.on('load', () => (restarts += 1));
  await openTab(page, 'Notes');
  await expect(page.getByText('No notes yet')).toBeVisible();

  await openTab(page, 'Account');
  await choose(page, 'Language', 'Čeština');
  await expect(page.getByRole('tab')).toContainText(inCzech);
  await expect(page.getByText('Chat s podporou')).toBeVisible();
  await openTab(page, 'Poznámky');
  await expect(page.getByRole('heading', { name: 'Poznámky', exact: true })).toBeVisible();
  await expect(page.getByText('No notes yet')).toHaveCount(0);
  expect(restarts).toBe(0);

  await page.reload();
  await openTab(page, 'Účet');
  await choose(page, 'Jazyk', 'Podle zařízení');
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('acres reach the grid, and the units reach the server', async ({ page }) => {
  const { uid } = await adminAuth.getUserByEmail(await openSignedIn(page));
  await openTab(page, 'Account');
  await choose(page, 'Area', 'Acres');
  await choose(page, 'Temperature', 'Fahrenheit');
  await expect
    .poll(async () => (await adminDb.doc(`users/${uid}/settings/${uid}`).get()).data())
    .toMatchObject({ language: null, areaUnit: 'ac', tempUnit: 'F' });

  await setOffline(page, true);
  await saveRecord(page, 'fields', { id: 'field', areaHa: 10 });
  await openTab(page, 'Rotation');
  await expect(page.getByTestId('grid')).toContainText(/24\.7\d?\sac/);
});

test('sign-out asks about unsent work, sends it when it can, and clears the phone', async ({
  page,
}) => {
  const email = await openSignedIn(page);
  await openTab(page, 'Account');
  await setOffline(page, true);
  await saveNoteWithPhoto(page);
  await saveRecord(page, 'notes', { id: 'another', fieldId: null });
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText(
    '2 changes are only on this phone. 1 photo is only on this phone.',
  );
  await button(dialog(page), 'Cancel').click();
  for (const kind of [/authUser/, /rows\/notes/, /photo\.jpg/])
    expect(await storedKeys(page)).toContainEqual(expect.stringMatching(kind));

  await setOffline(page, false);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await storedKeys(page)).toEqual([expect.stringMatching(/^media\//)]);

  await openSignedIn(page, { email });
  await expect.poll(() => recordsOf(page, 'notes')).toHaveLength(2);
});

test('deleting the account, once confirmed, leaves nothing here or on the server', async ({
  page,
}) => {
  const { uid } = await adminAuth.getUserByEmail(await openSignedIn(page));
  const account = adminDb.doc(`users/${uid}`);
  await saveNoteWithPhoto(page);
  await syncNow(page);
  await openTab(page, 'Account');
  await button(page, 'Delete account').click();
  await button(dialog(page), 'Cancel').click();
  expect(await storedKeys(page)).toContainEqual(expect.stringMatching(/^media\//));
  expect(await account.listCollections()).toHaveLength(2);

  await button(page, 'Delete account').click();
  await button(dialog(page), 'Delete everything').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
  expect(await account.listCollections()).toEqual([]);
  await expect(adminAuth.getUser(uid)).rejects.toThrow('no user record');
});

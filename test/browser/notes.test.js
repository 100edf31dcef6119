import {
  button,
  expect,
  openSignedIn,
  openTab,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import { adminDb } from '../support/emulator.js';
import { openField } from '../support/fields.js';
import { tapMap } from '../support/map.js';
import {
  addNotes,
  choosePhotos,
  coordinates,
  drawPhoto,
  noteCards,
  noteIn,
  openFarm,
  saveNote,
  startNote,
  textbox,
  uploadsOf,
} from '../support/notes.js';
import { syncNow } from '../support/sync/browser.js';

const COORDINATES = /^-?\d+\.\d{5}, -?\d+\.\d{5}$/;

async function onServer({ userId }, collection) {
  const { docs } = await adminDb.collection(`users/${userId}/${collection}`).get();
  return docs.map((doc) => doc.data());
}

test('acceptance check 5: a note with two photos and a new field name, made offline, reach the server in one sync', async ({
  page,
}) => {
  const [field] = await openFarm(page, 1);
  await syncNow(page);
  await setOffline(page, true);

  await startNote(page, 'Slug damage');
  await choosePhotos(page, 'Camera', await drawPhoto(page, 600, 2400));
  await choosePhotos(page, 'Library', await drawPhoto(page, 320, 240, 'image/png'));
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await tapMap(page, 0.5, 0.5);
  await saveNote(page);
  await openTab(page, 'Fields');
  await openField(page, field.name);
  await button(page, 'Edit field').click();
  await textbox(page, 'Field name').fill('Wheat north');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Wheat north' })).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Notes');
  await expect(noteCards(page).locator('img')).toHaveJSProperty('naturalHeight', 2048);
  await noteCards(page).click();
  const waiting = page.getByText('2 photos are on this phone, waiting to upload.');
  await expect(waiting).toBeVisible();
  expect(await onServer(field, 'notes')).toEqual([]);

  // Stopping at the first success shows that no second sync was needed.
  await page.evaluate(() => {
    const { sync } = window.fieldturn.session.getState().workspace;
    window.syncedOnce = new Promise((resolve) =>
      sync.subscribe(({ running, failure }) => !running && !failure && resolve()),
    )
      .then(sync.photosSent)
      .then(sync.stop);
  });
  await setOffline(page, false);
  await page.evaluate(() => window.syncedOnce);

  const notes = await onServer(field, 'notes');
  const photos = await onServer(field, 'photos');
  const uploaded = { noteId: notes[0].id, uploadState: 'uploaded' };
  expect(notes).toMatchObject([{ title: 'Slug damage', fieldId: field.id }]);
  expect(photos).toMatchObject([uploaded, uploaded]);
  expect((await uploadsOf(page, photos)).sort()).toEqual(['JPEG 320x240', 'JPEG 512x2048']);
  expect(await onServer(field, 'fields')).toMatchObject([{ name: 'Wheat north' }]);
  await expect(waiting).toBeHidden();
});

test('acceptance check 8: Share sends five decimals and the title, with a decimal point in Czech too', async ({
  page,
}) => {
  const [field] = await openFarm(page, 1);
  await addNotes(page, [{ fieldId: field.id, title: 'weed patch', lat: 52.4123, lon: 21.108444 }]);
  const shared = page.getByTestId('dev-notice');
  const text = `${field.name}, 52.41230, 21.10844 — weed patch https://www.google.com/maps/search/?api=1&query=52.41230%2C21.10844`;
  await openTab(page, 'Notes');
  await noteCards(page).click();
  await button(page, 'Share coordinates').click();
  await expect(shared).toHaveText(text);

  await shared.click();
  await expect(shared).toBeHidden();
  await page.evaluate(() => {
    const { records, user } = window.fieldturn.session.getState().workspace;
    const czech = { id: user.uid, language: 'cs', areaUnit: 'ha', tempUnit: 'C' };
    return records.transact((tx) => tx.save('settings', czech));
  });
  await button(page, 'Sdílet souřadnice').click();
  await expect(shared).toHaveText(text);
});

test('acceptance check 9: with location denied there is no "My location", and a map tap sets the position', async ({
  page,
  context,
}) => {
  // Chromium denies whatever a list of granted permissions leaves out.
  await context.grantPermissions([]);
  await openSignedIn(page);
  await startNote(page, 'Wet spot');
  await expect(page.getByText('Location is off for Fieldturn.')).toBeVisible();
  await expect(button(page, 'My location')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(page.getByText('A note needs a location.')).toBeInViewport();

  await tapMap(page, 0.4, 0.6);
  await expect(coordinates(page)).toHaveText(COORDINATES);
  const shown = await coordinates(page).textContent();
  await page.evaluate(() => {
    window.fieldturn.services.location.canAsk = async () => false;
  });
  await button(page, 'Allow').click();
  await page.getByText('its settings for Fieldturn').click();
  await saveNote(page);
  const [{ lat, lon }] = await recordsOf(page, 'notes');
  expect(`${lat.toFixed(5)}, ${lon.toFixed(5)}`).toBe(shown);
});

test("acceptance check 12: a deleted field's three notes remain, with no field", async ({
  page,
}) => {
  const [field] = await openFarm(page, 1);
  await openTab(page, 'Fields');
  await openField(page, field.name);
  await tapMap(page, 0.5, 0.5);
  await expect(coordinates(page)).toHaveText(COORDINATES);
  await textbox(page, 'Title').fill('Thistles');
  await saveNote(page);
  await addNotes(
    page,
    ['Slugs', 'Ruts'].map((title) => noteIn(field, { title })),
  );
  await syncNow(page);
  const links = async () => (await onServer(field, 'notes')).map((note) => note.fieldId);
  expect(await links()).toEqual([field.id, field.id, field.id]);

  await button(page, 'Edit field').click();
  await button(page, 'Delete field').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Add your first field')).toBeVisible();
  await openTab(page, 'Notes');
  await expect(noteCards(page)).toContainText(['No field', 'No field', 'No field']);
  await syncNow(page);
  expect(await links()).toEqual([null, null, null]);
});

test('a list of 5,000 notes draws few, filters by field and status, and follows a resolve', async ({
  page,
}) => {
  const [first, second] = await openFarm(page, 2);
  await setOffline(page, true);
  await addNotes(page, [
    ...Array.from({ length: 4998 }, (_, i) => noteIn(first, { title: `Walk ${i}` })),
    noteIn(second, { title: 'Blocked drain' }),
    noteIn(second, { title: 'Fallen tree', status: 'resolved' }),
  ]);
  const choose = (name) => page.getByRole('radio', { name, exact: true }).click();
  await openTab(page, 'Notes');
  await expect(page.getByText('5000 notes')).toBeVisible();
  await expect(noteCards(page).first()).toContainText('Walk 0');
  expect(await noteCards(page).count()).toBeLessThan(50);

  await button(page, 'Filter by field: All fields').click();
  await choose(second.name);
  await expect(noteCards(page)).toHaveText([/Blocked drain/, /Fallen tree/]);
  await choose('Open');
  await expect(noteCards(page)).toHaveText([/Blocked drain/]);
  await noteCards(page).click();
  await button(page, 'Resolve').click();
  await expect(page.getByText('No notes match these filters')).toBeVisible();
  await choose('Resolved');
  await expect(noteCards(page)).toHaveText([/Blocked drain/, /Fallen tree/]);
});

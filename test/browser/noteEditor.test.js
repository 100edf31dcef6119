import { button, expect, openSignedIn, openTab, recordsOf, test } from '../support/browserTest.js';
import { tapMap } from '../support/map.js';
import {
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

test('GPS places a new note in its field, and a moved note is offered the field under it', async ({
  page,
  context,
}) => {
  const [first, second] = await openFarm(page, 2);
  const { lat, lon } = noteIn(second);
  await context.setGeolocation({ latitude: lat, longitude: lon });
  await context.grantPermissions(['geolocation']);
  await startNote(page, 'Rust');
  await button(page, `Field: ${second.name}`).click();
  await page.getByRole('radio', { name: first.name }).click();
  await tapMap(page, 0.05, 0.05);
  await button(page, 'My location').click();
  await expect(coordinates(page)).toHaveText(`${lat.toFixed(5)}, ${lon.toFixed(5)}`);
  await expect(button(page, `Field: ${first.name}`)).toBeVisible();
  await button(page, `Link to ${second.name}`).click();
  await saveNote(page);
  expect(await recordsOf(page, 'notes')).toMatchObject([{ fieldId: second.id, lat, lon }]);
});

test('a GPS fix that never comes, a rough one, and a denied camera or library are explained', async ({
  page,
  context,
}) => {
  await page.clock.install();
  await context.grantPermissions(['geolocation']);
  await openSignedIn(page);
  // A browser's picker needs no permission, so the phone's refusals are played here.
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => {};
    Object.assign(window.fieldturn.services.camera, {
      take: () => Promise.reject({ code: 'camera-denied' }),
      pick: () => Promise.reject({ code: 'library-denied' }),
    });
  });
  await startNote(page, 'Aphids');
  await expect(button(page, 'My location')).toHaveAttribute('aria-busy', 'true');
  await expect(async () => {
    await page.clock.fastForward(41000);
    expect(await page.getByText('No GPS position was found.').count()).toBe(1);
  }).toPass();
  await page.evaluate(() => delete navigator.geolocation.getCurrentPosition);
  await context.setGeolocation({ latitude: 50, longitude: 15, accuracy: 2000 });
  await button(page, 'My location').click();
  await expect(page.getByRole('alert')).toContainText('may be 2000 m off');
  await expect(coordinates(page)).toHaveCount(0);
  await tapMap(page, 0.5, 0.5);

  await button(page, 'Camera').click();
  await expect(page.getByRole('alert')).toContainText('open Fieldturn and allow Camera');
  await button(page, 'Library').click();
  await expect(page.getByRole('alert')).toContainText('open Fieldturn and allow Photos');
  await button(page, 'Open settings').click();
  await expect(page.getByTestId('dev-notice')).toHaveText('its settings for Fieldturn');
  await page.getByTestId('dev-notice').click();
  await saveNote(page);
});

test('the editor holds its limits and asks before typed text is lost', async ({ page }) => {
  await openSignedIn(page);
  await startNote(page, ' ');
  await textbox(page, 'Text').fill('я'.repeat(2001));
  await expect(page.getByRole('alert')).toHaveText('Use at most 2000 characters. This has 2001.');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(textbox(page, 'Text')).toHaveValue('я'.repeat(2001));

  const photo = await drawPhoto(page, 40, 30);
  await choosePhotos(page, 'Library', [photo, { ...photo, buffer: Buffer.from('not a picture') }]);
  await expect(page.getByText('A photo could not be read')).toBeVisible();
  await choosePhotos(page, 'Library', Array(10).fill(photo));
  await expect(page.getByText('at most 10 photos, so the rest were left out')).toBeVisible();
  await expect(button(page, 'Camera')).toHaveCount(0);
  await button(page, 'Photo 10 of 10').click();
  await button(page, 'Remove photo').click();
  await expect(page.getByText('Photos (9 of 10)')).toBeVisible();

  await button(page, 'Save').click();
  await expect(page.getByText('Give the note a title.')).toBeInViewport();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
  await expect(button(page, 'Finish the note')).toHaveCount(0);
});

test('a failed upload can be retried, and deleting the note removes the upload', async ({
  page,
}) => {
  await openSignedIn(page);
  await page.evaluate(() => {
    const { mediaStore } = window.fieldturn.services;
    const { put } = mediaStore;
    mediaStore.put = async () => {
      mediaStore.put = put;
      throw new Error('refused');
    };
  });
  await startNote(page, 'Lodging');
  await choosePhotos(page, 'Camera', await drawPhoto(page, 40, 30));
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await tapMap(page, 0.5, 0.5);
  await saveNote(page);
  await noteCards(page).click();
  await expect(page.getByText('1 photo did not upload. The next try is at')).toBeVisible();
  await button(page, 'Retry upload').click();
  await expect.poll(() => recordsOf(page, 'photos')).toMatchObject([{ uploadState: 'uploaded' }]);
  const photos = await recordsOf(page, 'photos');
  expect(await uploadsOf(page, photos)).toEqual(['JPEG 40x30']);

  await button(page, 'Delete note').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
  await syncNow(page);
  expect(await uploadsOf(page, photos)).toEqual([null]);
});

test('a note outlives the app being ended behind the camera, with the photo just taken', async ({
  page,
}) => {
  await openSignedIn(page);
  await startNote(page, 'Hail');
  await tapMap(page, 0.5, 0.5);
  await choosePhotos(page, 'Library', await drawPhoto(page, 40, 30));
  await expect
    .poll(() => recordsOf(page, 'meta'))
    .toContainEqual(expect.objectContaining({ added: [expect.anything()] }));

  await page.reload();
  const { buffer } = await drawPhoto(page, 20, 50);
  await page.evaluate(
    (uri) => {
      window.fieldturn.services.camera.interrupted = async () => [uri];
    },
    `data:image/jpeg;base64,${buffer.toString('base64')}`,
  );
  await openTab(page, 'Notes');
  await button(page, 'Finish the note').click();
  await expect(button(page, 'Photo 1 of 2').locator('img')).toHaveJSProperty('naturalWidth', 40);
  await saveNote(page);
  await expect(noteCards(page)).toHaveText([/Hail/]);
  await expect(button(page, 'Finish the note')).toHaveCount(0);
  expect(await recordsOf(page, 'photos')).toMatchObject([{ width: 40 }, { width: 20 }]);
});

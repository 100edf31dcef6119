import { button, openSignedIn, recordsOf, setOffline } from '../support/browser.js';
import {
  addNotes,
  choosePhotos,
  coordinates,
  drawPhoto,
  noteCards,
  noteIn,
  textbox,
} from '../support/notes.js';
import { LONG_NAME, lengthenAName, tour } from './tour.js';

const LONG_TITLE =
  'Black-grass is coming through along the headland, worst between the gateway and the second pylon';
const BODY =
  'About 40 plants a square metre. Check again after the next rain, and map it for spot spraying.';

/** Changes every photo's record, as uploads and sync would. */
const changePhotos = (page, changes) =>
  page.evaluate(
    (values) =>
      window.fieldturn.session.getState().workspace.records.transact((tx) => {
        for (const photo of tx.tables.photos.all()) tx.put('photos', { ...photo, ...values });
      }),
    changes,
  );

tour('notes', async ({ page, context, app }) => {
  const photo = (number) => button(page, app.t('notes.photoOf', { number, total: 5 }));
  const choose = (name) => page.getByRole('radio', { name, exact: true }).click();
  const labelled = (key) => page.getByRole('button', { name: new RegExp(`^${app.t(key)}: `) });

  await openSignedIn(page, { farm: { seasonCount: 1 } });
  await lengthenAName(page);
  const fields = await recordsOf(page, 'fields');
  const { lat, lon } = noteIn(fields.find((field) => field.name === LONG_NAME));
  await app.tab('Notes');
  await app.shoot('notes-empty');

  await context.setGeolocation({ latitude: lat, longitude: lon });
  await context.grantPermissions(['geolocation']);
  await addNotes(page, [
    noteIn(fields[0], { title: 'Slug damage' }),
    noteIn(fields[1], { title: 'Blocked drain', status: 'resolved' }),
    { title: 'Fallen tree', lat, lon },
  ]);
  await app.tap('notes.add');
  await coordinates(page).waitFor();
  await app.shoot('notes-new');
  await textbox(page, app.t('notes.title')).fill(LONG_TITLE);
  await textbox(page, app.t('notes.body')).fill(BODY);
  await choosePhotos(page, app.t('notes.library'), Array(5).fill(await drawPhoto(page, 300, 400)));
  await photo(1).click();
  await app.shoot('notes-photo');

  await setOffline(page, true);
  await page.reload();
  await app.tab('Notes');
  await app.shoot('notes-draft');
  await app.tap('notes.resumeDraft');
  await app.tap('common.back');
  await app.shoot('notes-discard');
  await app.tap('common.keepEditing');
  await app.tap('common.save');
  await noteCards(page).filter({ hasText: LONG_TITLE }).click();
  await app.shoot('notes-offline');
  await changePhotos(page, { uploadState: 'failed', attempts: 4 });
  await button(page, app.t('notes.retryUpload')).scrollIntoViewIfNeeded();
  await page.getByText(app.t('notes.saved')).waitFor({ state: 'hidden' });
  await app.shoot('notes-upload-failed');
  await app.tap('notes.delete');
  await app.shoot('notes-delete');
  await app.tap('common.cancel');
  await app.tap('common.back');
  await app.shoot('notes-list');

  await page.evaluate(() => delete window.fieldturn.services.mediaStore);
  await noteCards(page).first().click();
  await page.getByText(app.t('notes.photosStayHere')).scrollIntoViewIfNeeded();
  await app.shoot('notes-no-media-store');
  await changePhotos(page, { localUri: null });
  await photo(2).click();
  await app.shoot('notes-photo-elsewhere');
  await app.tap('common.close');
  await app.tap('common.back');
  await noteCards(page).last().click();
  await page.getByText(app.t('notes.linkTo', { name: LONG_NAME })).scrollIntoViewIfNeeded();
  await app.shoot('notes-link');
  await app.tap('common.back');

  await labelled('notes.fieldFilter').click();
  await app.shoot('notes-filter');
  await choose(LONG_NAME);
  await choose(app.t('notes.filter.resolved'));
  await app.shoot('notes-no-match');
});

tour('notes with a slow or refusing phone', async ({ page, context, app }) => {
  await context.grantPermissions(['geolocation']);
  await openSignedIn(page, { farm: { seasonCount: 1 } });
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (onFix) => (window.giveFix = onFix);
    Object.assign(window.fieldturn.services.camera, {
      take: () => Promise.reject({ code: 'camera-denied' }),
      pick: () => new Promise(() => {}),
    });
  });
  await app.tab('Notes');
  await app.tap('notes.add');
  await app.tap('notes.library');
  await app.shoot('notes-loading');
  await page.evaluate(() => window.giveFix({ coords: { accuracy: 2000 } }));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await app.shoot('notes-rough-fix');
  await app.tap('common.back');
  await app.tap('common.discard');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.tap('notes.add');
  await app.tap('notes.camera');
  await app.tap('common.save');
  await app.shoot('notes-camera-denied');
  await textbox(page, app.t('notes.title')).fill('Wet spot');
  await app.tap('common.save');
  await app.shoot('notes-location-denied');
});

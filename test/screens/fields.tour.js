import { button, openSignedIn, recordsOf, setOffline } from '../support/browser.js';
import {
  CORNERS,
  ON_THE_FARM,
  openField,
  overlays,
  pickDate,
  pickScene,
  preparedScenes,
  sceneAged,
  tapCorners,
} from '../support/fields.js';
import { addNotes, noteIn } from '../support/notes.js';
import { LONG_NAME, lengthenAName, tour } from './tour.js';

const year = new Date().getFullYear();

/** Changes this device's copy of a record that the server wrote. */
const overwrite = (page, collection, changes) =>
  page.evaluate(
    ([name, { id, ...values }]) =>
      window.fieldturn.session
        .getState()
        .workspace.records.transact(
          (tx) => void tx.put(name, { ...tx.stored(name, id), ...values }),
        ),
    [collection, changes],
  );

tour('drawing', async ({ page, app }) => {
  await openSignedIn(page);
  await app.shoot('fields-empty');
  await app.tap('fields.addFirst');
  await app.shoot('draw-far');
  await page.context().grantPermissions(ON_THE_FARM.permissions);
  await page.context().setGeolocation(ON_THE_FARM.geolocation);
  await app.tap('common.back');
  await app.tap('fields.addFirst');
  await page.getByText(app.t('fields.draw.hints.corners')).waitFor();
  await tapCorners(page, CORNERS.slice(0, 2));
  await app.shoot('draw-two-points');
  await tapCorners(page, [CORNERS[3], CORNERS[2]]);
  await app.shoot('draw-crossing');
  await app.tap('fields.draw.undo');
  await app.tap('fields.draw.undo');
  await tapCorners(page, [[0.85, 0.6], ...CORNERS.slice(2)]);
  await app.tap('fields.draw.point', { number: 2 });
  await app.tap('common.save');
  await app.shoot('draw-point');

  await app.tap('fields.draw.point', { number: 2 });
  await setOffline(page, true);
  await app.input('fields.name').fill(LONG_NAME);
  await page.getByRole('button', { name: app.t('fields.cropOf', { year }) }).click();
  await app.input('crops.search').fill('winter wheat');
  await app.input('crops.search').press('Enter');
  await app.shoot('draw-named');
  await pickDate(page, app.t('crops.sowingDate'), `${year}-10-05`);
  await app.shoot('draw-autumn');
  await app.tap('common.save');
  await app.shoot('field-new-offline');
});

tour('fields', async ({ page, app }) => {
  await openSignedIn(page, { farm: { fieldCount: 9 } });
  await lengthenAName(page);
  const field = (await recordsOf(page, 'fields')).find(({ name }) => name === LONG_NAME);
  const { id } = field;
  await app.shoot('fields-new');
  await openField(page, LONG_NAME);
  const scenes = await preparedScenes(page, id);
  await addNotes(page, [noteIn(field, { title: 'Thistles along the drain' })]);

  const worst = scenes.reduce((a, b) => (b.problemAreaHa > (a.problemAreaHa ?? 0) ? b : a));
  await app.shoot('ndvi-full');
  await pickScene(page, worst);
  await overlays(page).waitFor();
  await app.shoot('ndvi-zones');
  await page.getByRole('img', { name: app.t('ndvi.curve') }).scrollIntoViewIfNeeded();
  await app.shoot('ndvi-curve');
  await button(page, app.t('fields.addNote')).scrollIntoViewIfNeeded();
  await app.shoot('field-notes');
  await app.tap('ndvi.compare');
  await overlays(page).nth(1).waitFor();
  await app.shoot('ndvi-compare');
  await app.tap('common.back');
  await pickScene(page, scenes[0]);
  await app.shoot('ndvi-cloudy-date');

  const asked = new Promise((resolve) => page.route('**/getSceneTiles', resolve));
  await pickScene(page, sceneAged(scenes, 200));
  await app.shoot('ndvi-loading');
  await (await asked).abort();
  await app.shoot('ndvi-not-loaded');
  await page.unroute('**/getSceneTiles');

  await app.tap('fields.edit');
  await pickDate(page, app.t('crops.sowingDate'), `${year}-10-05`);
  await app.shoot('field-edit');
  await page.getByRole('button', { name: app.t('fields.editBoundary') }).click();
  await app.shoot('field-boundary');
  await app.tap('common.back');
  await app.tap('fields.delete');
  await app.shoot('field-delete');

  await page.reload();
  await page.getByTestId('map-ground').waitFor();
  await app.shoot('fields-full');
  await app.tap('fields.map.enlarge');
  await app.shoot('fields-map');

  // These states are rare on the server, so they are set on the device while it is out of reach.
  await page.route(/\/(listScenes|documents)/, (route) => route.abort());
  await app.tap('fields.map.showList');
  await openField(page, LONG_NAME);
  await overlays(page).waitFor();
  await overwrite(page, 'scenes', { id, scenes: [] });
  for (const status of ['preparing', 'failed']) {
    await overwrite(page, 'imagery', { id, status });
    await app.shoot(`ndvi-${status}`);
  }
  await overwrite(page, 'imagery', { id, status: 'ready' });
  await overwrite(page, 'scenes', { id, scenes: scenes.filter(({ cloudPct }) => cloudPct > 60) });
  await app.shoot('ndvi-all-cloudy');
  await overwrite(page, 'scenes', { id, scenes });

  await setOffline(page, true);
  await page.reload();
  await page.getByTestId('map-ground').waitFor();
  await app.shoot('fields-offline');
  await openField(page, LONG_NAME);
  await app.shoot('ndvi-offline');
  await pickScene(page, sceneAged(scenes, 200));
  await app.shoot('ndvi-available-online');
});

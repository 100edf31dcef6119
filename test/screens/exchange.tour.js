import { fromRoot } from '../../dev/stack/paths.js';
import { openSignedIn, setOffline } from '../support/browser.js';
import { feature, geoJson, inARow, polygon, ring, square } from '../support/farmFiles.js';
import { fileOf } from '../support/importFile.js';
import { LONG_NAME, lengthenAName, tour } from './tour.js';

const year = new Date().getFullYear();

const MAP = geoJson([
  feature(
    { name: 'Orchard Corner' },
    polygon(ring([0, 500], [100, 500], [100, 602], [102, 600], [0, 600])),
  ),
  ...inARow(
    ...[LONG_NAME, 'Dip', 'Dip', 'Могилата', ''].map((name) => ({ name, [year - 1]: 'Rye' })),
  ),
  feature({ name: 'Yard' }, polygon(square(0, 900, 20))),
  feature({ name: 'Grain store' }, null),
]);
const SHEET = `Field;Code;${year - 1};${year + 1};Cover ${year + 1}
  ${LONG_NAME};0801/3;Poppy;Wildflower margins, beetle banks and winter bird food strips;
  Long Acre;0802;Hemp;WW;Mustard
  Barn Close;0803;;Pšenice ozimá;Vetch
  Church Piece;0804/1;;Oats;
  Church Piece;0804/2;;Pea;
  Behind the church;0805;Rye;WW;`;

tour('exchange', async ({ page, app, context }, { project }) => {
  const shoot = (name) => app.shoot(`exchange-${name}`);
  const row = (name) => page.getByRole('button', { name }).first();
  async function choose(key, name, content) {
    const chooser = page.waitForEvent('filechooser');
    await app.tap(`exchange.${key}`);
    await (await chooser).setFiles(fileOf(name, content));
  }
  async function shootCard(key, name) {
    const card = page.getByRole('group', { name: app.t(`exchange.${key}`), exact: true });
    await card.evaluate((element) => element.scrollIntoView());
    await shoot(name);
  }
  async function shootSheet(opener, name) {
    await opener.click();
    await shoot(name);
    await app.tap('common.close');
  }

  await page.clock.install();
  await openSignedIn(page);
  await setOffline(page, true);
  await page.evaluate(() => window.fieldturn.addFarm({ fieldCount: 32 }));
  await lengthenAName(page);
  await app.tab('Rotation');
  await app.tap('rotation.more');
  await app.tap('rotation.import');
  await shoot('empty');
  await choose('choose', 'fields.shp', 'shapes');
  await shoot('refused');

  // With the clock stopped, reading waits for ever at its first report of progress.
  await page.clock.pauseAt(Date.now() + 60000);
  await choose('choose', `${LONG_NAME}.geojson`, MAP);
  await page.getByText(app.t('exchange.reading')).waitFor();
  await page.screenshot({
    path: fromRoot('.work/screenshots', project.name, 'exchange-reading.png'),
  });
  await page.clock.resume();
  await shoot('boundaries');
  await shootSheet(row(app.t('exchange.showAll', { total: 6 })), 'all-new');
  await shootCard('counts.skipped', 'skipped');

  await choose('chooseOther', 'neighbour.csv', 'Field,2020\nNorth,Rye');
  await shoot('nothing-matched');
  await choose('chooseOther', 'history.csv', SHEET);
  await shoot('sheet');
  await shootSheet(row(app.t('exchange.nameColumn')), 'name-column');
  await shootSheet(row('Church Piece (1)'), 'which-field');
  await shootSheet(row('WW'), 'which-crop');
  await shootCard('crops.title', 'conflicts');
  await shootCard('changes', 'changes');
  await app.tap('exchange.confirm');
  await shoot('done');

  await app.tap('rotation.more');
  await app.tap('rotation.export');
  await shoot('export');
  await row(app.t('exchange.export.print.title')).click();
  const paper = await context.newPage();
  await paper.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  await paper.pdf({
    preferCSSPageSize: true,
    path: fromRoot('.work/screenshots', project.name, 'exchange-print.pdf'),
  });
});

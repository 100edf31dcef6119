import { openSignedIn, setOffline } from '../support/browser.js';
import { pickDate } from '../support/fields.js';
import { gridCell } from '../support/grid.js';
import { lengthenAName, tour } from './tour.js';

const year = new Date().getFullYear();

tour('rotation', async ({ page, app }) => {
  async function typeCrop(text) {
    await app.input('crops.search').fill(text);
    await app.input('crops.search').press('Enter');
  }
  async function fromMenu(key) {
    await app.tap('rotation.more');
    await app.tap(key);
  }
  async function shootAnd(leave, name) {
    await app.shoot(`rotation-${name}`);
    await app.tap(`common.${leave}`);
  }

  await openSignedIn(page);
  await setOffline(page, true);
  await app.tab('Rotation');
  await app.shoot('rotation-empty');
  await page.evaluate(() => window.fieldturn.addFarm());
  await lengthenAName(page);
  for (const [name, crop] of [
    ['Barn Close', 'oilseed rape'],
    ['Church Piece', 'oilseed rape'],
    ['Crossroads', 'sunflower'],
    ['Home Field', 'Wildflower margins and beetle banks'],
  ]) {
    await gridCell(page, name, year + 1).click();
    await typeCrop(crop);
  }
  await app.shoot('rotation-grid');
  const fitAll = page.getByRole('checkbox', { name: app.t('rotation.allSeasons') });
  if (await fitAll.count()) {
    await fitAll.click();
    await app.shoot('rotation-grid-six');
    await fitAll.click();
  }

  await gridCell(page, 'Lime Kiln', year + 1).click();
  await app.shoot('rotation-cell-empty');
  await app.input('crops.search').fill('beans');
  await shootAnd('close', 'cell-search');
  await page
    .getByLabel(new RegExp(`${year + 1}, .*, ${app.t('crops.speech.warning')}$`))
    .first()
    .click();
  await app.shoot('rotation-cell-warning');
  await app.tap('crops.dates');
  await shootAnd('close', 'dates');
  await page
    .getByRole('button', { name: app.t('crops.rulesOf', { name: '' }) })
    .first()
    .click();
  await shootAnd('close', 'crop-rules');
  await app.tap('common.close');

  await app.tap('rotation.summaryOf', { year });
  await app.shoot('rotation-summary');
  await app.tap('rotation.selectSeason', { year });
  await app.shoot('rotation-selection');
  await app.tap('rotation.endSelection');

  await app.tap('rotation.more');
  await shootAnd('close', 'menu');
  for (const tool of ['sortAndFilter', 'copySeason', 'replaceCrop']) {
    await fromMenu(`rotation.${tool}`);
    await shootAnd('close', tool);
  }
  await fromMenu('rotation.sequences');
  await app.tap('rotation.newSequence');
  for (const crop of ['oilseed rape', 'winter wheat', 'grain maize', 'spring barley']) {
    await app.tap('rotation.addCrop');
    await typeCrop(crop);
  }
  await shootAnd('save', 'sequence-editor');
  await shootAnd('close', 'sequences');

  await fromMenu('rotation.cropRules');
  await app.shoot('rotation-rules');
  await typeCrop('Wildflower margins and beetle banks');
  await shootAnd('close', 'own-crop');
  await app.tap('common.back');
  await app.tap('rotation.cropMap');
  await shootAnd('back', 'map');
  await page
    .getByRole('button', { name: /^Brook Side, behind/ })
    .first()
    .click();
  await app.shoot('rotation-history');

  const thisSeason = page.getByRole('button', { name: new RegExp(`^${year}`) });
  await thisSeason.click();
  await typeCrop('rye');
  await thisSeason.click();
  await app.tap('crops.dates');
  await pickDate(page, app.t('crops.sowingDate'), `${year}-10-05`);
  await shootAnd('save', 'dates-autumn');
  await app.tap('common.close');
  await app.tap('rotation.undo');
  await app.tap('rotation.undo');
  await app.shoot('rotation-undone');
});

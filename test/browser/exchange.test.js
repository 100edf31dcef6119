import { readFileSync } from 'node:fs';
import {
  button,
  expect,
  openSignedIn,
  openTab,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import { feature, geoJson, inARow } from '../support/farmFiles.js';
import { fromGridMenu, gridCell } from '../support/grid.js';
import { chooseFile, fileOf, importFile, openImport } from '../support/importFile.js';

const year = new Date().getFullYear() - 1;

async function openOffline(page, farm) {
  await openSignedIn(page);
  await setOffline(page, true);
  if (farm) await page.evaluate((options) => window.fieldturn.addFarm(options), farm);
}

async function storedCells(page) {
  const names = new Map((await recordsOf(page, 'fields')).map(({ id, name }) => [id, name]));
  const seasons = await recordsOf(page, 'seasons');
  return seasons
    .map((season) => `${names.get(season.fieldId)} ${season.year} ${season.crop}`)
    .sort();
}

const card = (page, name) => page.getByRole('group', { name, exact: true });

async function answer(page, row, option) {
  await row.click();
  await page.getByRole('radio', { name: option }).click();
}

test('boundaries are previewed, stored only on confirming, and add nothing twice', async ({
  page,
}) => {
  const map = fileOf(
    'farm.geojson',
    geoJson([
      ...inARow({ name: '<b>', [`Y${year}`]: 'OSR' }, { name: '=1+1' }),
      feature({ name: 'Yard' }, null),
    ]),
  );
  await openOffline(page);
  await openImport(page);
  await chooseFile(page, fileOf('fields.shp', 'shapes'));
  await expect(page.getByText(/This is a shapefile.*GeoJSON.*Nothing was changed/)).toBeVisible();
  await chooseFile(page, fileOf('crops.csv', 'Field,2020\nNorth,Rye'));
  await expect(page.getByText(/A sheet has no boundaries/)).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();

  await chooseFile(page, map);
  await expect(card(page, 'New fields').getByRole('button')).toHaveText([
    /^<b>1\.0+\sha/,
    /^=1\+1/,
  ]);
  await expect(card(page, 'Skipped')).toContainText('YardNo boundary');
  expect(await recordsOf(page, 'fields')).toEqual([]);
  await button(page, 'Import').dblclick();
  await expect(gridCell(page, '<b>', year)).toHaveAccessibleName(/Oilseed rape/);
  expect(await recordsOf(page, 'fields')).toHaveLength(2);

  await openImport(page);
  await chooseFile(page, map);
  await expect(page.getByText('The file has nothing new for the matched fields.')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
});

test("a sheet's name column, unknown names, crops and filled cells are settled in the preview", async ({
  page,
}) => {
  const fields = inARow(
    { name: 'North', 2020: 'Pea' },
    { name: 'South' },
    { name: 'Dip' },
    { name: 'Dip' },
  );
  const sheet = `Field;Known as;2020;2021
    F1;north;Rye;WW
    F2;Southern;WW;Pigs
    F3;Dip;Oats;
    F4;Sold land;Rye;Rye`;
  await openOffline(page);
  await importFile(page, fileOf('farm.geojson', geoJson(fields)));
  await openImport(page);
  await chooseFile(page, fileOf('history.csv', sheet));
  await expect(page.getByText(/No name matches one of your fields/)).toBeVisible();

  const row = (title, name) => card(page, title).getByRole('button', { name });
  await answer(page, page.getByRole('button', { name: 'Column with field names' }), 'Known as');
  await answer(page, row('Not matched', 'Southern'), 'South');
  await answer(page, row('Which field is meant?', 'Dip'), 'All of these');
  await answer(page, row('Unknown crops', 'WW'), 'Winter wheat');
  await expect(card(page, 'Not matched')).toContainText('Sold landNo field of yours has this name');
  await expect(card(page, 'Already filled')).toContainText('North2020: Pea → Rye');
  await expect(card(page, 'Cells that will change')).not.toContainText('Pea → Rye');
  await page.getByRole('checkbox', { name: 'Overwrite' }).click();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  expect(await storedCells(page)).toEqual(['North 2020 pea']);
  await button(page, 'Import').click();
  await expect(page.getByText('Imported. New fields: 0. Cells: 6.')).toBeVisible();
  expect(await storedCells(page)).toEqual([
    'Dip (1) 2020 oats',
    'Dip (2) 2020 oats',
    'North 2020 rye',
    'North 2021 winter-wheat',
    'South 2020 winter-wheat',
    'South 2021 Pigs',
  ]);
});

test('each exported file imports again with nothing to change', async ({ page }) => {
  await openOffline(page, { fieldCount: 3 });
  await openTab(page, 'Rotation');
  for (const kind of ['XLSX', 'CSV', 'GeoJSON']) {
    await fromGridMenu(page, 'Export or print');
    const downloading = page.waitForEvent('download');
    await page.getByRole('button', { name: `(${kind})` }).click();
    const download = await downloading;
    const name = download.suggestedFilename();
    expect(name).toMatch(new RegExp(`^Crop rotation .*\\.${kind.toLowerCase()}$`));

    await openImport(page);
    await chooseFile(page, fileOf(name, readFileSync(await download.path())));
    await expect(card(page, 'Matched fields').getByRole('button')).toHaveCount(3);
    await expect(page.getByText('The file has nothing new for the matched fields.')).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('the print fits A4, with the header on every page', async ({ page, context }) => {
  await openOffline(page, { fieldCount: 40 });
  await openTab(page, 'Rotation');
  await fromGridMenu(page, 'Export or print');
  await page.getByRole('button', { name: 'Print or save as PDF' }).click();

  const paper = await context.newPage();
  await paper.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  await expect(paper.locator('thead')).toHaveText([/^FieldArea/, /^FieldArea/, /^Crop/]);
  await expect(paper.locator('section:has(.area) tbody tr')).toHaveCount(40);
  const pdf = (await paper.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/\/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/g)).toHaveLength(3);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@fieldturn/contract';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { CROP_IDS, cropColour, matchCrop } from '../../../src/domain/crops/index.js';
import { readFarmFile } from '../../../src/domain/exchange/index.js';
import { tidyText } from '../../../src/domain/text.js';
import { cropsByName, openAccount } from '../../support/exchangeAccount.js';

const FARM = [
  { name: '=1+1', crops: { 2019: 'rye', 2028: 'pea' }, side: 150 },
  { name: '<b>', crops: { 2019: 'rye', 2026: '@pigs & "hens"' } },
];

test('CSV has the grid, areas and totals, and nothing that a spreadsheet would run', async () => {
  const account = await openAccount(FARM);
  assert.deepEqual(String(await account.exported('csv')).split('\r\n'), [
    '\ufeffField,Area (ha),2019,2024,2025,2026,2027,2028,2029',
    `<b>,1.00,Rye,,,"'@pigs & ""hens""",,,`,
    `"'=1+1",2.25,Rye,,,,,Pea,`,
    'Total,3.25,,,,,,,',
    ',,,,,,,,',
    'Season totals (ha),,,,,,,,',
    'Crop,2019,2024,2025,2026,2027,2028,2029,',
    `"'@pigs & ""hens""",,,,1.00,,,,`,
    'Pea,,,,,,2.25,,',
    'Rye,3.25,,,,,,,',
    '',
  ]);
  assert.match(String(await account.exported('csv', 'cs', 'ac')), /^<b>;2,47;Žito;/m);
});

test('XLSX holds names as text and areas as numbers, with no formula', async () => {
  const bytes = await (await openAccount(FARM)).exported('xlsx');
  const [grid, totals] = await readExcelFile(new Uint8Array(bytes));
  assert.deepEqual(grid.data[2].slice(0, 3), ['=1+1', 2.25, 'Rye']);
  assert.deepEqual(totals.data.at(-1).slice(0, 2), ['Rye', 3.25]);
  for (const part of Object.values(unzipSync(bytes)))
    assert.doesNotMatch(strFromU8(part), /<f[ >]/);
});

test('the printed page has the six seasons, with names as text, in crop colours, with plans marked', async () => {
  const html = await (await openAccount(FARM)).exported('print');
  assert.doesNotMatch(html, /<b>/);
  assert.match(html, />&#60;b&#62;</);
  assert.ok(html.includes(`<div class="plan" style="background:${cropColour('pea')}">Pea<`));
  assert.match(html, /<div class="" style="[^"]+">@pigs &#38; &#34;hens&#34;</);
  assert.doesNotMatch(html, /2019|Rye/);
});

// Each of these means something to a spreadsheet, to markup or to the reader.
const AWKWARD = `=1+1|'=A1|-5|+|@|<b>|&amp;|"|a,b|a;b|_x000D_|2025|2024/25|0|1,5|12 ha|-|?|n/a|'?|NaN|
  Total|Celkem|Общо|Field|Pole|Crop|Year|Crop 25|Cover crop|Area|Rye|North (1)|__proto__|sep=;`;
const text = fc
  .oneof(
    fc.constantFrom(...AWKWARD.split('|')),
    fc.string({ maxLength: 60 }),
    fc.string({ unit: fc.constantFrom(...'řžșțжщ 🌾1') }),
  )
  .map(tidyText)
  .filter(Boolean);
const crop = fc.oneof(
  fc.constantFrom(...CROP_IDS),
  text.map((typed) => matchCrop(typed) ?? typed),
);
const field = fc.record({
  name: text,
  side: fc.integer({ min: 40, max: 190 }),
  crops: fc.dictionary(fc.integer({ min: 2019, max: 2029 }).map(String), crop, { maxKeys: 5 }),
});
const farms = fc.array(field, { minLength: 1, maxLength: 6 });

for (const kind of ['csv', 'xlsx', 'geojson'])
  LANGUAGES.forEach((language, seed) =>
    test(`any farm's ${kind} in ${language} imports again to the same crops`, () =>
      fc.assert(
        fc.asyncProperty(farms, fc.constantFrom('ha', 'ac'), async (farm, unit) => {
          const account = await openAccount(farm);
          const bytes = await account.exported(kind, language, unit);
          assert.deepEqual((await account.plan(bytes)).skipped, []);

          const bare = kind === 'geojson' ? [] : farm.map((each) => ({ ...each, crops: {} }));
          const other = await openAccount(bare);
          await other.take(bytes);
          assert.deepEqual(other.crops(), account.crops());
        }),
        { seed, numRuns: 25 },
      )),
  );

test('every catalogue crop comes back from every language', async () => {
  const account = await openAccount(
    CROP_IDS.map((id) => ({ name: `Under ${id}`, crops: { 2026: id } })),
  );
  for (const language of LANGUAGES) {
    const file = await readFarmFile(await account.exported('csv', language), 'farm.csv');
    assert.deepEqual(cropsByName(file), account.crops());
  }
});

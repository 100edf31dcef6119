import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFarmFile } from '../../../src/domain/exchange/index.js';
import { withPart, workbook } from '../../support/farmFiles.js';
import { cropsByName } from '../../support/exchangeAccount.js';

const FARM = { North: { 2024: 'rye', 2025: 'oats' }, South: { 2024: 'pea', 2025: 'rye' } };
const ROWS = 'North,Rye,Oats / South,Pea,Rye';

/** Reads a CSV whose lines are parted by " / ". */
const read = (lines, options) =>
  readFarmFile(Buffer.from(lines.split(/\s+\/\s+/).join('\n')), 'farm.csv', options);
const reasonsOf = ({ skipped }) => skipped.map(({ name, reason }) => `${name}: ${reason}`);

const LAYOUTS = {
  'an empty corner': `,2024,2025 / ${ROWS}`,
  'years of two digits': `Field,Crop 24,CROP_25 / ${ROWS}`,
  'short spans': `Field,23-24,24/25 / ${ROWS}`,
  'dates shown as years': `Field,2024-01-01,2025-01-01 / ${ROWS}`,
  'counted years': `Field,Year 1 (2024),Year 2 (2025) / ${ROWS}`,
  'years among unknown words': `Field,LU_2024,LU_2025 / ${ROWS}`,
  'previous and current crops': `Field,Previous crop 2024,Current crop 2025 / ${ROWS}`,
  "Excel's delimiter line": 'sep=; / Field;2024;2025 / North;Rye;Oats / South;Pea;Rye',
  'spaces before quotes': 'Field, 2024, 2025 / "North", "Rye", "Oats" / "South", "Pea", "Rye"',
  'a row of units': 'Field,Area,2024,2025 / -,ha,, / North,5,Rye,Oats / South,4,Pea,Rye',
  'yields beside crops': 'Field,2024,Yield 2024,2025 / North,Rye,5,Oats / South,Pea,4,Rye',
  'a word over the years': `Field,Year, / ,2024,2025 / ${ROWS}`,
  'years over two columns each': `,2024,,2025, / Field,Yield,Crop,Yield,Crop /
    North,5,Rye,6,Oats / South,4,Pea,3,Rye`,
  'a year repeated over its columns': `,2024,2024,2025,2025 / Field,Variety,Crop,Variety,Crop /
    North,Bono,Rye,Elyann,Oats / South,Karpate,Pea,Bono,Rye`,
  'varieties and crops over two runs of years': `,Variety,,Crop, / Field,2024,2025,2024,2025 /
    North,Bono,Elyann,Rye,Oats / South,Karpate,Bono,Pea,Rye`,
  'codes beside names': `Field,crop_code_2024,crop_name_2024,crop_code_2025,crop_name_2025 /
    North,101,Rye,102,Oats / South,103,Pea,101,Rye`,
  'three rows for each field': `Field,,2024,2025 / North,Variety,Bono,Elyann / ,Crop,Rye,Oats /
    ,Yield,5,6 / South,Variety,Karpate,Bono / ,Crop,Pea,Rye / ,Yield,4,3`,
  'totals for each crop below': `Field,ha,2024,2025 / North,5,Rye,Oats / South,4,Pea,Rye /
    Total,9,, / ,,, / Rye,,5,4 / Oats,,0,5 / Pea,,4,0`,
  'fields side by side': 'Field,2024,2025,,Field,2024,2025 / North,Rye,Oats,,South,Pea,Rye',
  'seasons side by side, in different orders': `2024,,,2025, / Field,Crop,,Field,Crop /
    North,Rye,,South,Rye / South,Pea,,North,Oats`,
  'a header on each printed page': `Field,2024,2025 / North,Rye,Oats /
    Field,2024,2025 / South,Pea,Rye`,
  'a list for each season': `Harvest 2024 / Field,Crop / North,Rye / South,Pea / , /
    Harvest 2025 / Field,Crop / South,Rye / North,Oats`,
  'years as lines of a list': `Field,Crop / 2024, / North,Rye / South,Pea /
    2025, / North,Oats / South,Rye`,
  'a card for each field': `Field: North / Year,Crop,Yield / 2024,Rye,5.1 / 2025,Oats,6.2 / ,, /
    Field,South / Year,Crop,Yield / 2024,Pea,3.2 / 2025,Rye,4.4`,
  'years down, with areas and notes': `Field,North,South,Notes / ha,5,4, /
    2024,Rye,Pea,wet / 2025,Oats,Rye,`,
  'years down, with two columns for each field': `,North,,South, / Year,Crop,Yield,Crop,Yield /
    2024,Rye,5,Pea,4 / 2025,Oats,6,Rye,3`,
  'a name given once for its years': `Field,Year,Crop / North,2024,Rye / ,2025,Oats /
    South,2024,Pea / ,2025,Rye`,
  'harvest years after other years': `Field,Year,Harvest year,Crop / North,2023,2024,Rye /
    North,2025,2025,Oats / South,2024,2024,Pea / South,2024,2025,Rye`,
  'harvest dates for years': `Field,Crop,Sowing date,Harvest date / North,Rye,2023-10-01,2024-08-01 /
    North,Oats,,1. 8. 2025 / South,Pea,,20/07/2024 / South,Rye,1 Oct 2024,3 Aug 2025`,
  "a farm program's export": `NAME,FARMNAME,FIELD_ID,FIELDNAME,CropYear,CropType /
    Bob,Home,7,North,2024,RYE / Bob,Home,8,South,2024,PEAS /
    Bob,Home,9,North,2025,OATS / Bob,Home,8,South,2025,RYE`,
  'a year column beside the seasons': `Field,Year,2024,2025 / North,2019,Rye,Oats /
    South,2020,Pea,Rye`,
  'the year of printing under the season': `Harvest year:,2024 / Printed,2026 / Field,Crop /
    North,Rye / South,Pea / 2025, / North,Oats / South,Rye`,
  'villages before names': `№;Землище;Местност;Площ, дка;2023/2024 г.;2024/2025 г. /
    1;Ясен;North;52,3;ръж;овес / 2;Ясен;South;41;грах;ръж / ;ОБЩО:;;93,3;;`,
};

for (const [layout, lines] of Object.entries(LAYOUTS))
  test(`a sheet with ${layout} reads as a clean one`, async () => {
    const file = await read(lines);
    assert.deepEqual(cropsByName(file), FARM);
    assert.deepEqual(file.skipped, []);
  });

const WITH_SKIPS = {
  'a cover crop column': [
    'Field,2024,Cover 2025,2025 / North,Rye,Mustard,Oats / South,Pea,,Rye',
    'Cover 2025: no-season',
  ],
  'a column of autumn sowings': [
    'Field,2024,2025,Autumn 2026 / North,Rye,Oats,Winter wheat / South,Pea,Rye,',
    'Autumn 2026: no-season',
  ],
  'a mistyped year': [
    'Field,2O23,2024,2025 / North,Pea,Rye,Oats / South,Oats,Pea,Rye',
    '2O23: no-season',
  ],
  'a table of cover crops': [
    `Cover crops / Field,2023,2024 / North,Vetch,Mustard / ,, / Field,2024,2025 / ${ROWS}`,
    'Cover crops: other-table',
  ],
  'a cover crop listed before the main one': [
    `Field,Year,Use,Crop / North,2025,Cover crop,Mustard / North,2025,Main,Oats /
      North,2024,Main,Rye / South,2024,Main,Pea / South,2025,Main,Rye`,
    'North: second-crop',
  ],
  'an unquoted comma': [`Field,2024,2025 / ${ROWS} / East, upper,Pea,Rye`, 'East: extra-cells'],
  'a row with no name': [`Field,2024,2025 / ${ROWS} / ,Pea,Rye`, ': no-name'],
  'a column of figures among years down': [
    'Year,North,South,Rainfall / 2024,Rye,Pea,612 / 2025,Oats,Rye,500',
    'Rainfall: only-figures',
  ],
};

for (const [oddity, [lines, reason]] of Object.entries(WITH_SKIPS))
  test(`${oddity} is skipped with its reason`, async () => {
    const file = await read(lines);
    assert.deepEqual(cropsByName(file), FARM);
    assert.deepEqual(reasonsOf(file), [reason]);
  });

test('a million empty rows after the table do not count', async () => {
  const file = await read(`Field,2024,2025 / ${ROWS}${'\n,,'.repeat(1e6)}`);
  assert.deepEqual(cropsByName(file), FARM);
});

test('crops that fit several of the catalogue still show where the crops are', async () => {
  for (const lines of [
    'Field,Rotation 2024,Rotation 2025 / North,Wheat, / South,,Corn',
    'Field,Year,Grown / North,2024,Wheat / South,2025,Corn',
  ])
    assert.deepEqual(cropsByName(await read(lines)), {
      North: { 2024: 'Wheat' },
      South: { 2025: 'Corn' },
    });
});

test('a row after a gap is no header for holding the word "Paddock" and a year', async () => {
  const file = await read(
    'Field,Limed,2025 / North,2019,WW / ,, / Paddock,2020,WW / South,2021,Pea',
  );
  assert.deepEqual(Object.keys(cropsByName(file)), ['North', 'Paddock', 'South']);
});

test('a forgotten year is not taken from the row above', async () => {
  const file = await read('Field,Year,Crop / North,2024,Rye / North,2025,Oats / A,,Pea / B,,Pea');
  assert.deepEqual(reasonsOf(file), ['A: no-year', 'B: no-year']);
});

test('dashes, zeros and spreadsheet errors are empty cells', async () => {
  const file = await read('Field,2022,2023,2024,2025,2026 / North,-,0,#REF!,n/a,WW');
  assert.deepEqual(cropsByName(file), { North: { 2026: 'WW' } });
});

test('parcel numbers that look like years stay names', async () => {
  for (const lines of [
    'Parcel,2025 / 2001,Rye / , / 2002,Pea / 2003,Oats',
    'Crops 2025 / Parcel,Crop / 2001,Rye / 2002,Pea / 2003,Oats',
    'Parcel,Year,Crop / 2001,2025,Rye / 2002,2025,Pea / 2003,2025,Oats',
  ])
    assert.deepEqual(cropsByName(await read(lines)), {
      2001: { 2025: 'rye' },
      2002: { 2025: 'pea' },
      2003: { 2025: 'oats' },
    });
});

test('two fields of one name are never merged into one history', async () => {
  for (const lines of [
    'Field,ha,2024,2025 / North,3,Oats,Pea / North,8,,Rye',
    'Farm,Field,Year,Crop / Home,North,2024,Oats / Home,North,2025,Pea / Hill,North,2025,Rye / Hill,East,2025,',
    'Field ID,Field name,Year,Crop / 1,North,2024,Oats / 2,North,2025,Rye / 1,North,2025,Pea / 3,East,2025,',
  ])
    assert.deepEqual((await read(lines)).fields.slice(0, 2), [
      { name: 'North (1)', sharedName: 'North', crops: { 2024: 'oats', 2025: 'pea' } },
      { name: 'North (2)', sharedName: 'North', crops: { 2025: 'rye' } },
    ]);
});

test('the name column can be changed', async () => {
  const lines = 'Field,Local,2024,2025 / F1,North,Rye,Oats / F2,South,Pea,Rye';
  const { nameColumns } = await read(lines);
  assert.deepEqual(
    nameColumns.map(({ id }) => id),
    ['Field', 'Local'],
  );
  assert.deepEqual(cropsByName(await read(lines, { nameColumn: 'Local' })), FARM);
});

const readBook = async (sheets) => readFarmFile(await workbook(sheets), 'farm.xlsx');
const rowsOf = (lines) => lines.split(' / ').map((line) => line.split(','));
const GRID = rowsOf(`Field,2024,2025 / ${ROWS}`);

test('a workbook may have a sheet for each season, or for each field', async () => {
  const bySeason = await readBook({
    '2023-24': rowsOf('Field,Crop / North,Rye / South,Pea'),
    'Harvest 2025': rowsOf('Field,Crop / South,Rye / North,Oats'),
  });
  const byField = await readBook({
    North: rowsOf('Crop record / Year,Crop,Fertiliser / 2024,Rye,AN / 2025,Oats,Urea'),
    South: rowsOf('Crop record / Year,Crop,Fertiliser / 2024,Pea,MOP / 2025,Rye,Urea'),
  });
  assert.deepEqual([bySeason, byField].map(cropsByName), [FARM, FARM]);
});

test('sheets of notes, yields and varieties are passed over', async () => {
  const file = await readBook({
    'Read me': rowsOf('Kept since 2024'),
    Sheet2: rowsOf('Field,2023,2024 / North,5.5,6'),
    Sheet3: rowsOf('Field,2023,2024 / North,Skyfall,Bono'),
    Sheet4: GRID,
  });
  assert.deepEqual(cropsByName(file), FARM);
  assert.deepEqual(reasonsOf(file), ['Sheet3: other-table']);
});

test('a sheet that is only a chart is passed over', async () => {
  const book = await workbook({ Chart: [['x']], Crops: GRID });
  const bytes = withPart(book, 'xl/_rels/workbook.xml.rels', (xml) =>
    xml.replace('/worksheet"', '/chartsheet"'),
  );
  assert.deepEqual(cropsByName(await readFarmFile(bytes, 'farm.xlsx')), FARM);
});

test('a merged crop fills every season and field that it covers, and a merged title none', async () => {
  const file = await readBook({
    Notes: [[{ value: 'Wet year', columnSpan: 2 }, null]],
    Plan: [
      ['Field', 2023, 2024, 2025],
      [{ value: 'Home Farm', columnSpan: 4 }, null, null, null],
      ['North', { value: 'Lucerne', columnSpan: 3 }, null, null],
      ['South', 'Pea', { value: 'Rye', rowSpan: 2 }, null],
      ['East', 'Oats', null, null],
    ],
  });
  assert.deepEqual(cropsByName(file), {
    'Home Farm': {},
    North: { 2023: 'lucerne', 2024: 'lucerne', 2025: 'lucerne' },
    South: { 2023: 'pea', 2024: 'rye' },
    East: { 2023: 'oats', 2024: 'rye' },
  });
});

test('a long workbook needs no Worker, and reports its progress', async () => {
  const rows = Array.from({ length: 5000 }, (_, i) => [
    `F${i % 500}`,
    2017 + Math.floor(i / 500),
    'Rye',
  ]);
  const bytes = await workbook({ Crops: [['Field', 'Year', 'Crop'], ...rows] });
  const shares = [];
  const file = await readFarmFile(bytes, 'farm.xlsx', {
    onProgress: (share) => shares.push(share),
  });
  assert.equal(file.fields.flatMap(({ crops }) => Object.keys(crops)).length, 5000);
  assert.ok(shares.length >= 10);
  assert.ok(shares.every((share, i) => share <= 1 && share >= (shares[i - 1] ?? 0)));
});

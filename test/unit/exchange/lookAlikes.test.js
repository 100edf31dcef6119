// Files in which data looks like structure: a header, a total, a quote or another field.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFarmFile } from '../../../src/domain/exchange/index.js';
import { feature, geoJson, kml, kmlPolygon, polygon, square } from '../../support/farmFiles.js';

const summary = ({ fields }) =>
  fields.map(({ name, crops }) => `${name}: ${Object.values(crops).join(' ')}`.trim());

const SHEETS = [
  [
    'a row whose words could be headings',
    'Field,2024,2025\nNorth,Pea,Rye\nNew,,\nPaddock,Cover crop,Game crop\nSouth,Oats,Pea',
    ['North: pea rye', 'New:', 'Paddock: Cover crop Game crop', 'South: oats pea'],
  ],
  [
    'a field named like a crop heading',
    'Year,Top Crop,North,South,East\n2024,WW,WB,SB,WW\n2025,WB,WW,WW,SB',
    ['Top Crop: WW WB', 'North: WB WW', 'South: SB WW', 'East: WW SB'],
  ],
  [
    'a field named like an area heading',
    'Year,North,The Acres,Ha Ha\n2024,Pea,Rye,Oats\n2025,Rye,Oats,Pea',
    ['North: pea rye', 'The Acres: rye oats', 'Ha Ha: oats pea'],
  ],
  [
    'a column of crop types beside the crops',
    'Field,Year,Crop type,Crop\nA,2024,Cereal,Rye\nB,2024,Potatoes,Potatoes\nC,2024,Oilseed,OSR',
    ['A: rye', 'B: potato', 'C: winter-rape'],
  ],
  [
    'groups of rows, the first of one row',
    'Field,Year,Crop\nA,2025,Pea\nB,2023,Rye\n,2024,Oats\n,2025,Pea\nC,2023,Oats\n,2024,Rye\n,2025,Pea',
    ['A: pea', 'B: rye oats pea', 'C: oats rye pea'],
  ],
  [
    'quoted words in a TSV',
    '"Агро" ЕООД\nField\t2024\t2025\n"U lesa" horní\tPea\tRye\nSouth\tOats\tPea',
    ['"U lesa" horní: pea rye', 'South: oats pea'],
  ],
  [
    'a total with units',
    'Field,Area,2024,2025\nNorth,7,Pea,Rye\nTotal,7,7 acres,7 acres',
    ['North: pea rye'],
  ],
];

for (const [name, text, fields] of SHEETS)
  test(name, async () => {
    assert.deepEqual(summary(await readFarmFile(Buffer.from(text), 'farm.csv')), fields);
  });

test('a field that a register redraws each year is one field, with its newest boundary', async () => {
  const listed = (year, crop, outline) => feature({ name: 'A', year, crop }, polygon(outline));
  const newest = listed(2025, 'Rye', square(3));
  const read = (...features) => readFarmFile(geoJson(features), 'register.geojson');
  const farm = await read(listed(2024, 'Pea', square()), newest, listed(2023, 'Oats', square(500)));
  assert.deepEqual(summary(farm), ['A (1): pea rye', 'A (2): oats']);
  assert.deepEqual(farm.fields[0].boundary, (await read(newest)).fields[0].boundary);
});

test('a blank name column leaves a placemark its own name', async () => {
  const blank = '<ExtendedData><Data name="name"><value></value></Data></ExtendedData>';
  const file = kml([`<name>North</name>${blank}${kmlPolygon(square())}`]);
  assert.deepEqual(summary(await readFarmFile(Buffer.from(file), 'farm.kml')), ['North:']);
});

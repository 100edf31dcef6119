import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { readFarmFile } from '../../../src/domain/exchange/index.js';
import { areaHaOf, boundaryProblem } from '../../../src/domain/fields/boundary.js';
import {
  at,
  feature,
  geoJson,
  inARow,
  kml,
  kmlPolygon,
  polygon,
  ring,
  square,
} from '../../support/farmFiles.js';
import { cropsByName } from '../../support/exchangeAccount.js';

const read = (...features) => readFarmFile(geoJson(features), 'farm.geojson');
const readShape = (geometry) => read(feature({ name: 'North' }, geometry));
const areasOf = ({ fields }) =>
  Object.fromEntries(fields.map(({ name, boundary }) => [name, +areaHaOf(boundary).toFixed(2)]));

const [a, b, c, d] = square();
const SAME_SQUARE = {
  heights: polygon(square().map((point) => [...point, 312])),
  'an unclosed ring': polygon([a, b, c, d]),
  'repeated points': polygon([a, b, b, b, c, d, a, a]),
  'numbers as text': polygon(square().map((point) => point.map(String))),
  'a closed line for a polygon': { type: 'LineString', coordinates: square() },
  'a label point': {
    type: 'GeometryCollection',
    geometries: [{ type: 'Point', coordinates: at(50, 50) }, polygon(square())],
  },
};

for (const [quirk, geometry] of Object.entries(SAME_SQUARE))
  test(`a boundary with ${quirk} reads as a clean one`, async () => {
    const { fields, skipped } = await readShape(geometry);
    assert.deepEqual(fields, [{ name: 'North', boundary: polygon(square()), crops: {} }]);
    assert.deepEqual(skipped, []);
  });

test('a hole is kept, also when it touches the outline or comes first', async () => {
  const pond = square(20, 20, 50);
  for (const rings of [
    [square(), pond],
    [pond, square()],
    [square(), ring([0, 0], [80, 30], [30, 73.75])],
  ])
    assert.deepEqual(areasOf(await readShape(polygon(...rings))), { North: 0.75 });
});

test('each part of 0.1 ha or more is a field with the whole history', async () => {
  const coordinates = [[square()], [square(200, 0, 20)], [square(400, 0, 200)]];
  const file = await read(
    feature({ name: 'North', Y2025: 'Rye' }, { type: 'MultiPolygon', coordinates }),
  );
  assert.deepEqual(areasOf(file), { 'North (1)': 4, 'North (2)': 1 });
  assert.deepEqual(Object.values(cropsByName(file)), [{ 2025: 'rye' }, { 2025: 'rye' }]);
  assert.deepEqual(file.skipped, [{ name: 'North', reason: 'too-small', isPart: true }]);
});

test('repeated names get the same suffix in any order, within the longest name', async () => {
  const name = 'N'.repeat(60);
  const features = [100, 200].map((side) => feature({ name }, polygon(square(side * 3, 0, side))));
  const areas = areasOf(await read(...features));
  assert.deepEqual(areasOf(await read(...features.reverse())), areas);
  assert.deepEqual(areas, { [`${name.slice(5)}… (1)`]: 4, [`${name.slice(5)}… (2)`]: 1 });
});

test('a missing name comes from a field number, or else from the place in the file', async () => {
  const file = await read(...inARow({ name: 'North', field_no: 1 }, { field_no: 27 }, null));
  assert.deepEqual(Object.keys(areasOf(file)), ['27', 'North', 'Unnamed 3']);
});

const REPAIRABLE = {
  'barely crosses itself': [ring([0, 0], [100, 0], [100, 102], [102, 100], [0, 100]), 1],
  'has a spike': [ring([0, 0], [100, 0], [150, 0], [100, 0], [100, 100], [0, 100]), 1],
  'touches itself round a pond': [
    ring([0, 0], [50, 0], [30, 40], [70, 40], [50, 0], [100, 0], [100, 100], [0, 100]),
    0.92,
  ],
};

for (const [fault, [outline, areaHa]] of Object.entries(REPAIRABLE))
  test(`a ring that ${fault} is repaired`, async () => {
    const file = await readShape(polygon(outline));
    assert.deepEqual(areasOf(file), { North: areaHa });
    assert.equal(boundaryProblem(file.fields[0].boundary), null);
    assert.deepEqual([file.repaired, file.skipped], [['North'], []]);
  });

test('what cannot be a field is skipped with its reason', async () => {
  const faulty = [
    ['no-boundary', null],
    ['no-boundary', { type: 'MultiPolygon', coordinates: [] }],
    ['no-boundary', { type: 'Point', coordinates: a }],
    ['no-boundary', { type: 'LineString', coordinates: [a, b, c, d] }],
    ['too-few-points', polygon([a, b, a])],
    ['bad-coordinates', polygon([a, b, [null, 50], a])],
    ['not-degrees', polygon([a, b, [500000, 50], a])],
    ['crosses-itself', polygon(ring([0, 0], [300, 200], [300, 0], [0, 100]))],
    [
      'crosses-itself',
      polygon(
        Array.from({ length: 7000 }, (_, i) => at(500 * Math.sin(i * i), 500 * Math.cos(3 * i))),
      ),
    ],
    ['too-small', polygon(square(0, 0, 31))],
    ['too-large', polygon(square(0, 0, 10100))],
  ];
  const file = await read(
    ...inARow({ name: 'North' }),
    ...faulty.map(([name, geometry]) => feature({ name }, geometry)),
  );
  assert.deepEqual(areasOf(file), { North: 1 });
  assert.deepEqual(
    file.skipped,
    faulty.map(([reason]) => ({ name: reason, reason })),
  );
});

const HISTORY = { North: { 2024: 'rye', 2025: 'WW' } };

test('crops come from year columns, nested or in a list, and yields do not', async () => {
  for (const properties of [
    { crop_2024: 'Rye', Y2025: 'WW', yield_2025: 7.5, 2023: 6.1 },
    { CROP24: 'Rye', CROP25: 'WW' },
    { crops: { 2024: 'Rye', 2025: 'WW' } },
    {
      history: [
        { year: 2024, crop: 'Rye' },
        { year: '2024/25', crop: 'WW' },
      ],
    },
  ])
    assert.deepEqual(cropsByName(await read(...inARow({ name: 'North', ...properties }))), HISTORY);
});

test('a field listed once for each year is one field', async () => {
  const listed = (year, crop) => feature({ name: 'North', year, crop }, polygon(square()));
  assert.deepEqual(cropsByName(await read(listed(2024, 'Rye'), listed(2025, 'WW'))), HISTORY);
});

test('a crop with no year is reported, and its field is kept', async () => {
  const file = await read(...inARow({ name: 'North', crop: 'Rye' }));
  assert.deepEqual(cropsByName(file), { North: {} });
  assert.deepEqual(file.skipped, [{ name: 'crop', reason: 'no-season' }]);
});

test("Python's NaN is an empty value, but not inside a name", async () => {
  const text = String(geoJson(inARow({ name: '"NaN" NaN', 2024: null, 2025: 'Rye' })));
  const file = await readFarmFile(Buffer.from(text.replace('null', 'NaN')), 'farm.geojson');
  assert.deepEqual(cropsByName(file), { '"NaN" NaN': { 2025: 'rye' } });
});

const KML_COLUMNS = {
  'extended data': `<ExtendedData><Data name="label"><value>North</value></Data>
    <Data name="2024"><value>Rye</value></Data><Data name="2025"><value>WW</value></Data></ExtendedData>`,
  "QGIS's schema data": `<ExtendedData><SchemaData schemaUrl="#s"><SimpleData name="Název">North</SimpleData>
    <SimpleData name="Y2024">Rye</SimpleData><SimpleData name="Y2025">WW</SimpleData></SchemaData></ExtendedData>`,
  "ArcGIS's table in the description": `<name>0</name><description><![CDATA[<html><body><table>
    <tr><td>0</td></tr><tr><td><table><tr><td>Field_name</td> <td>&#78;orth</td></tr>
    <tr bgcolor="#D4E4F3"><td>Crop2023</td><td>&lt;Null&gt;</td></tr><tr><td>Crop2024</td><td>Rye</td></tr>
    <tr><td>Crop2025</td><td>WW</td></tr></table></td></tr></table></body></html>]]></description>`,
};

for (const [place, columns] of Object.entries(KML_COLUMNS))
  test(`KML and KMZ give names and crops from ${place}`, async () => {
    const document = kml([columns + kmlPolygon(square().map((point) => `${point.join(', ')}, 0`))]);
    for (const bytes of [document, zipSync({ 'doc.kml': document })]) {
      const file = await readFarmFile(bytes, 'attachment');
      assert.deepEqual([cropsByName(file), areasOf(file)], [HISTORY, { North: 1 }]);
    }
  });

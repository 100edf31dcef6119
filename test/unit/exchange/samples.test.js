import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { groupBy, sumBy } from '../../../src/domain/collect.js';
import { readFarmFile } from '../../../src/domain/exchange/index.js';
import { areaHaOf, boundaryProblem } from '../../../src/domain/fields/boundary.js';
import { needsSamples, samplePath } from '../../support/samples.js';
import { cropsByName, openAccount } from '../../support/exchangeAccount.js';

const bytesOf = (path) => readFileSync(samplePath(path));
const read = (path) => readFarmFile(bytesOf(path), path.split('/')[1]);

// The GeoJSON files' counts and areas agree with Shapely's.
const SAMPLES = {
  'farms/spen.geojson': {
    counts: { fields: 38, cells: 306, hectares: 250, withHoles: 4 },
    cell: ["Hume's Field", 2018, 'permanent-grass'],
  },
  'farms/spen-as-published.geojson': {
    counts: {
      fields: 54,
      cells: 2066,
      hectares: 303,
      withHoles: 4,
      'too-small': 4,
      'no-boundary': 7,
    },
    cell: ["Hume's Field", 1970, 'PP'],
  },
  'farms/bavaria-301.geojson': {
    counts: { fields: 293, cells: 293, hectares: 692, withHoles: 9, repaired: 1, 'too-small': 8 },
    cell: ['DEBYLI8310000056 52 1', 2018, 'Winterweizen (Weichweizen)'],
  },
  'farms/fr-vineyard.kml': {
    counts: { fields: 70, hectares: 131 },
    cell: ['2- Le Cimetière', 2025, undefined],
  },
  'sheets/marsden-long.csv': { counts: { fields: 36, cells: 288 }, cell: ['14', 2012, 'A'] },
  'sheets/marsden-long.xlsx': { counts: { fields: 36, cells: 288 }, cell: ['49', 2019, 'O4'] },
  'sheets/broadbalk-years-down.xlsx': {
    counts: { fields: 10, cells: 190 },
    cell: ['8*', 1994, 'F'],
  },
};

function countsOf({ fields, skipped, repaired }) {
  const boundaries = fields.flatMap(({ boundary }) => boundary ?? []);
  const counts = Object.entries({
    fields: Object.keys(cropsByName({ fields })).length,
    cells: sumBy(fields, ({ crops }) => Object.keys(crops).length),
    hectares: Math.round(sumBy(boundaries, areaHaOf)),
    withHoles: boundaries.filter(({ coordinates }) => coordinates.length > 1).length,
    invalid: boundaries.filter(boundaryProblem).length,
    repaired: repaired.length,
  });
  for (const [reason, { length }] of groupBy(skipped, (each) => each.reason))
    counts.push([reason, length]);
  return Object.fromEntries(counts.filter(([, count]) => count));
}

for (const [
  path,
  {
    counts,
    cell: [name, year, crop],
  },
] of Object.entries(SAMPLES)) {
  test(`${path} is read whole`, needsSamples, async () => {
    const file = await read(path);
    assert.deepEqual(countsOf(file), counts);
    assert.equal(cropsByName(file)[name][year], crop);
  });

  if (counts.hectares)
    test(`${path} adds nothing a second time, nor do its exports`, needsSamples, async () => {
      const account = await openAccount();
      await account.take(bytesOf(path));
      const exports = await Promise.all(
        ['csv', 'xlsx', 'geojson'].map((kind) => account.exported(kind, 'cs')),
      );
      for (const bytes of [bytesOf(path), ...exports]) {
        const { entries, added, changes, conflicts } = await account.plan(bytes);
        assert.equal(entries.filter(({ status }) => status === 'matched').length, counts.fields);
        assert.deepEqual([added, changes, conflicts], [[], [], []]);
      }
    });
}

test('farms/bg-shapefile.zip is refused as a shapefile', needsSamples, () =>
  assert.rejects(read('farms/bg-shapefile.zip'), { code: 'shapefile' }),
);

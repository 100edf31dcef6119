import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FIELD,
  GRID,
  computeOver,
  fieldOn,
  makeItem,
  rectangle,
} from '../../support/imagery/catalogue.js';

const within = (left, top, right, bottom) => (x, y) =>
  x >= left && x < right && y >= top && y < bottom;
const where = (isThere, there, elsewhere) => (x, y) => (isThere(x, y) ? there : elsewhere);
const inWest = (x) => x < 20;

/** The one scene of these items, as `[cloudPct, meanNdvi]`. */
async function figuresOf(items, field = FIELD) {
  const { scenes, problems } = await computeOver(items.map(makeItem), { fields: [field] });
  assert.deepEqual(problems, []);
  assert.equal(scenes.length, 1);
  return [scenes[0].cloudPct, scenes[0].meanNdvi];
}

test('only vegetation, soil and water are seen', async () => {
  const items = Array.from({ length: 12 }, (_, kind) =>
    makeItem({ date: `2021-06-${30 - kind}`, scl: where(inWest, kind, 4) }),
  );
  const { scenes } = await computeOver(items);
  assert.deepEqual(
    scenes.map((scene) => scene.cloudPct),
    [25, 25, 25, 25, 0, 0, 0, 25, 25, 25, 25, 25],
  );
});

test('cloud counts neither in the stats nor as a problem zone', async () => {
  const item = makeItem({ red: where(inWest, 4500, 500), scl: where(inWest, 9, 4) });
  const [scene] = (await computeOver([item])).scenes;
  assert.deepEqual([scene.minNdvi, scene.meanNdvi, scene.problemAreaHa], [0.8, 0.8, 0]);
  assert.deepEqual(await figuresOf([{ scl: 9 }]), [100, null]);
});

test('a swath edge in any band counts as hidden, and no data is no scene', async () => {
  for (const [band, value] of Object.entries({ red: 500, nir: 4500, scl: 4 })) {
    assert.deepEqual(await figuresOf([{ [band]: where(inWest, 0, value) }]), [25, 0.8]);
    assert.deepEqual((await computeOver([makeItem({ [band]: 0 })])).scenes, []);
  }
});

test('a hole is no part of the field', async () => {
  const field = fieldOn(GRID, [rectangle(10, 10, 50, 50), rectangle(20, 20, 30, 40)]);
  const pond = { nir: where(within(20, 20, 30, 40), 100, 4500) };
  assert.deepEqual(await figuresOf([pond], field), [0, 0.8]);
});

test('a field in a southern zone is read from its own pixels', async () => {
  // In Western Australia. The corners are pixels 10 and 50 of this grid, as GDAL converts them.
  const grid = { ...GRID, epsg: 32750, left: 560000, top: 6500000 };
  const ring = [
    [117.633773, -31.634515],
    [117.633797, -31.638124],
    [117.638015, -31.638103],
    [117.63799, -31.634494],
  ];
  const field = { id: 'south', boundary: { type: 'Polygon', coordinates: [[...ring, ring[0]]] } };
  const item = { grid, nir: where(within(10, 10, 50, 50), 4500, 1), scl: where(inWest, 9, 4) };
  assert.deepEqual(await figuresOf([item], field), [25, 0.8]);
});

test('a field across two tiles is joined, each with its own offset', async () => {
  const west = { id: 'west', grid: { ...GRID, left: GRID.left - 340 } };
  const east = {
    id: 'east',
    grid: { ...GRID, left: GRID.left + 300 },
    red: 2000,
    nir: 5000,
    properties: { 's2:processing_baseline': '05.00' },
  };
  assert.deepEqual(await figuresOf([west]), [50, 0.8]);
  assert.deepEqual(await figuresOf([west, east]), [0, 0.7]);
});

test('a field across two UTM zones is joined', async () => {
  // 18° E, 50° N is in the middle of both grids, which are turned against each other.
  const [zone33, zone34] = [
    { ...GRID, epsg: 32633, left: 714660, top: 5543260 },
    { ...GRID, epsg: 32634, left: 284700, top: 5543260 },
  ];
  const first = { id: 'b', grid: zone33, red: where(inWest, 0, 500) };
  const second = { id: 'a', grid: zone34, red: 1500, nir: where((x) => x < 26, 3500, 1) };
  const field = fieldOn(zone33, [rectangle(10, 10, 50, 50)]);
  assert.deepEqual(await figuresOf([first, second], field), [0, 0.7]);
});

test('of several items for one day, the newest processing wins', async () => {
  const processed = (id, baseline, bands) => ({
    id,
    ...bands,
    properties: { 's2:processing_baseline': baseline, 'earthsearch:boa_offset_applied': true },
  });
  const older = processed('z', '02.14', { red: 1000, nir: 4000 });
  assert.deepEqual(await figuresOf([older, processed('a', '05.00')]), [0, 0.8]);
  assert.deepEqual(await figuresOf([older, processed('a', '05.00', { red: 0 })]), [0, 0.6]);
});

test('two halves of a split datastrip make one scene', async () => {
  const halves = [
    { id: 'a', red: where(inWest, 500, 0) },
    { id: 'b', red: where(inWest, 0, 500) },
  ];
  assert.deepEqual(await figuresOf(halves), [0, 0.8]);
});

test('block edges change nothing, and no block is fetched twice', async () => {
  const grid = { ...GRID, width: 250, height: 250 };
  const rough = (x, y) => 300 + ((x * x * 7919 + y * y * 104729 + x * y * 31) % 4001);
  const bands = {
    grid,
    red: rough,
    nir: (x, y) => rough(y, x),
    scl: (x, y) => 3 + (rough(x, y) % 4),
  };
  const fields = Array.from({ length: 36 }, (_, i) => {
    const [x, y] = [3 + 40 * (i % 6), 3 + 40 * Math.floor(i / 6)];
    return fieldOn(grid, [rectangle(x, y, x + 44, y + 44)], `field ${i}`);
  });
  const whole = await computeOver([makeItem({ ...bands, block: 256 })], { fields });
  const { scenes, reads } = await computeOver([makeItem({ ...bands, block: 64 })], { fields });
  assert.equal(scenes.length, 36);
  assert.deepEqual(scenes, whole.scenes);
  assert.ok(reads.length > 20);
  assert.deepEqual(reads, [...new Set(reads)]);
});

test('bands are floored at 1 once the offset is removed', async () => {
  const item = { red: 900, nir: 1003, properties: { 's2:processing_baseline': '05.00' } };
  assert.deepEqual(await figuresOf([item]), [0, 0.5]);
});

test('where Earth Search’s flag is false, the pixels decide on the offset', async () => {
  const properties = { 's2:processing_baseline': '04.00', 'earthsearch:boa_offset_applied': false };
  assert.deepEqual(await figuresOf([{ properties, red: 1500, nir: 5500 }]), [0, 0.8]);
  assert.deepEqual(await figuresOf([{ properties, red: 500, nir: 4500 }]), [0, 0.8]);
  const brightSoilByAWood = { properties, red: where((x) => x < 5, 300, 2000), nir: 3000 };
  assert.deepEqual(await figuresOf([brightSoilByAWood]), [0, 0.2]);
});

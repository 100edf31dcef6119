import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HIDDEN_PIXEL_COLOUR, ndviColour } from '@fieldturn/contract';
import { randomLcg } from 'd3-random';
import { PNG } from 'pngjs';
import { storableScene } from '../../../functions/src/imagery/store/storable.js';
import {
  GRID,
  computeOver,
  fieldOn,
  makeItem,
  rectangle,
} from '../../support/imagery/catalogue.js';

const mercatorY = (lat) => Math.asinh(Math.tan((lat * Math.PI) / 180));

/** What a map shows at a position of the image's grid, with the picture laid over its bounds. */
function colourReader({ png, bounds: [west, south, east, north] }, grid) {
  const { width, height, data } = PNG.sync.read(png);
  return (...position) => {
    const [[[lon, lat]]] = fieldOn(grid, [[position]]).boundary.coordinates;
    const x = (lon - west) / (east - west);
    const y = (mercatorY(north) - mercatorY(lat)) / (mercatorY(north) - mercatorY(south));
    const at = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
    return data[at + 3] === 0 ? 'clear' : `#${data.toString('hex', at, at + 3)}`;
  };
}

test('the picture is clipped to the field, lies true on a map, and shows cloud as hidden', async () => {
  // Far from the zone's middle and far north, the image is turned by 5° against the map.
  const grid = { ...GRID, left: 780000, top: 7100000 };
  const item = makeItem({
    grid,
    red: (x, y) => (x === 47 && y === 12 ? 3000 : 500),
    scl: (x, y) => (x < 20 && y >= 40 ? 9 : 4),
  });
  const fields = [fieldOn(grid, [rectangle(10, 10, 50, 50), rectangle(28, 28, 32, 32)])];
  const colourAt = colourReader((await computeOver([item], { fields })).scenes[0], grid);

  assert.equal(colourAt(47.5, 12.5), ndviColour(0.2));
  for (const step of [-1, 1]) {
    assert.equal(colourAt(47.5 + step, 12.5), ndviColour(0.8));
    assert.equal(colourAt(47.5, 12.5 + step), ndviColour(0.8));
  }
  assert.equal(colourAt(19.5, 40.5), HIDDEN_PIXEL_COLOUR);
  assert.equal(colourAt(20.5, 40.5), ndviColour(0.8));
  assert.equal(colourAt(30, 30), 'clear');
  assert.equal(colourAt(9.5, 30), 'clear');
});

test('dates of pure cloud are all hidden, whatever came between them', async () => {
  const items = [9, 4, 8].map((scl, i) => makeItem({ scl, date: `2021-06-1${i}` }));
  assert.deepEqual(
    (await computeOver(items)).scenes.map((scene) => colourReader(scene, GRID)(30, 30)),
    [HIDDEN_PIXEL_COLOUR, ndviColour(0.8), HIDDEN_PIXEL_COLOUR],
  );
});

test('10,000 ha of pure noise fits a function’s memory and Firestore’s documents', async () => {
  const grid = { ...GRID, width: 1024, height: 1024 };
  const random = randomLcg(1);
  const ndvi = Float32Array.from({ length: 1024 ** 2 }, random);
  const band = (sign) => (x, y) => 1 + 3000 * (1 + sign * ndvi[y * 1024 + x]);
  const item = makeItem({ grid, block: 512, red: band(-1), nir: band(1) });
  const fields = [fieldOn(grid, [rectangle(10, 10, 1010, 1010)])];
  const [scene] = (await computeOver([item], { fields })).scenes;
  const { png, zones, summary } = storableScene(scene);

  assert.ok(Math.abs(summary.meanNdvi - 0.5) < 0.002);
  assert.ok(summary.problemAreaHa > 1000);
  assert.ok(png.length < 1e6, `The picture takes ${png.length} bytes`);
  assert.ok(zones.length < 1e6, `The zones take ${zones.length} bytes`);
  assert.ok(JSON.parse(zones).coordinates.length > 100);
  assert.ok(process.resourceUsage().maxRSS < 2 ** 20, 'It stays under half of the 2 GiB');
});

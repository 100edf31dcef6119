import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { tileSchema } from '../../../functions/src/radar/tile.js';
import { codedError } from '../../../src/domain/codedError.js';
import { boundsAround, isWithin } from '../../../src/domain/fields/geometry.js';
import { radarTilesFor, tileBounds, tileKey } from '../../../src/domain/weather/index.js';
import { createRadarStore } from '../../../src/store/radar/radarStore.js';

const BOHEMIA = boundsAround([15.12, 50.21], 500);
const THRACE = boundsAround([26, 42.2], 500);

const between = (min, max) => fc.integer({ min: min * 997, max: max * 997 }).map((n) => n / 997);

function setUp() {
  const server = { times: ['10:00', '10:10'], asked: [], failures: {} };
  async function callFunction(name, { time = 'index', tiles } = {}) {
    if (server.failures[time]) throw codedError(server.failures[time]);
    if (name === 'getRadarFrames') return { times: server.times };
    const uris = tiles.map((tile) => `${time} ${tileKey(tile)}`);
    server.asked.push(...uris);
    return uris;
  }
  const radar = createRadarStore({ callFunction }, BOHEMIA);
  const shown = () => radar.getState().frames.map((frame) => frame.overlays?.[0].uri);
  return { server, radar, shown };
}

test('any view asks for at most four tiles, all of which the server accepts', () => {
  fc.assert(
    fc.property(between(-400, 400), between(-84, 84), between(1, 24), (lon, lat, size) => {
      const tiles = radarTilesFor(boundsAround([lon, lat], 2 ** size));
      assert.ok(tiles.length >= 1 && tiles.length <= 4);
      for (const tile of tiles) tileSchema.validateSync(tile);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("the tiles cover a view's corners, from a field's size to a continent's", () => {
  fc.assert(
    fc.property(between(-120, 120), between(-60, 60), between(5, 20), (lon, lat, size) => {
      const view = boundsAround([lon, lat], 2 ** size);
      for (const corner of [view.slice(0, 2), view.slice(2)])
        assert.ok(radarTilesFor(view).some((tile) => isWithin(tileBounds(tile), corner)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the newest frame loads first, and no picture is fetched twice', async () => {
  const { server, radar, shown } = setUp();
  await radar.refresh();
  assert.deepEqual(server.asked, ['10:10 7/69/43', '10:00 7/69/43']);

  const moving = radar.show(THRACE);
  assert.deepEqual(shown(), [undefined, undefined]);
  await moving;
  await radar.show(BOHEMIA);
  server.times = ['10:10', '10:20'];
  await radar.refresh();
  assert.deepEqual(shown(), ['10:10 7/69/43', '10:20 7/69/43']);
  assert.equal(server.asked.length, 5);
});

test('a failure is reported beside what has loaded, until a retry works', async () => {
  const { server, radar, shown } = setUp();
  server.failures = { '10:00': 'source-busy' };
  await radar.refresh();
  assert.deepEqual(shown(), [undefined, '10:10 7/69/43']);
  assert.equal(radar.getState().error.code, 'source-busy');
  server.failures = {};
  await radar.refresh();
  assert.deepEqual([shown()[0], radar.getState().error], ['10:00 7/69/43', null]);
});

test('a frame that the source no longer has is dropped without an error', async () => {
  const { server, radar, shown } = setUp();
  server.failures = { '10:00': 'frame-gone' };
  await radar.refresh();
  assert.deepEqual([shown(), radar.getState().error], [['10:10 7/69/43'], null]);
});

test('moving the map does not hide that the radar has stopped', async () => {
  const { server, radar } = setUp();
  await radar.refresh();
  server.failures = { index: 'no-radar' };
  await radar.refresh();
  await radar.show(THRACE);
  assert.equal(radar.getState().error.code, 'no-radar');
});

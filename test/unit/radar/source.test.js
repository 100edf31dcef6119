import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { Router } from 'express';
import { PNG } from 'pngjs';
import { creditFor, framesOf, lastHourOf } from '../../../functions/src/radar/radarIndex.js';
import { openRadarSource } from '../../../functions/src/radar/source.js';
import { needsSamples, samplePath } from '../../support/samples.js';
import { FAULTS, refusedFor, serveFor } from '../weather/localServer.js';

const TILE = { z: 7, x: 69, y: 43 };

const solidTile = (size) =>
  PNG.sync.write({
    width: size,
    height: size,
    data: Buffer.alloc(size * size * 4, '0077aaff', 'hex'),
  });
const RAIN = solidTile(512);

const frameOf = (minutesAgo, path) => ({
  time: Math.floor(Date.now() / 1000) - minutesAgo * 60,
  path,
});

/** An index on one server that names tiles on another, as RainViewer's does. */
async function setUp(t, options) {
  const tileServer = await serveFor(t, (_, reply) => reply.send(RAIN));
  const past = [frameOf(15, '/v2/radar/bc627c')];
  const indexServer = await serveFor(
    t,
    Router().get('/maps.json', (_, reply) => reply.json({ host: tileServer.url, radar: { past } })),
  );
  const source = openRadarSource({ indexUrl: `${indexServer.url}/maps.json`, ...options });
  return { indexServer, tileServer, past, source };
}

test('a tile is fetched once, from where the index says, and made see-through', async (t) => {
  const { source, indexServer, tileServer } = await setUp(t);
  const [time] = (await source.frames()).times;
  await Promise.all([source.tilesAt(time, [TILE]), source.tilesAt(time, [TILE])]);
  const [uri] = await source.tilesAt(time, [TILE], () => assert.fail('It costs no allowance'));

  assert.deepEqual(tileServer.requests, ['/v2/radar/bc627c/512/7/69/43/2/1_0.png']);
  assert.equal(indexServer.requests.length, 1);
  const { data } = PNG.sync.read(Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64'));
  assert.deepEqual([...data.subarray(-4)], [0x00, 0x77, 0xaa, 178]);
});

test('a time that the index does not list fetches no tile, until it is listed', async (t) => {
  const { source, tileServer, past } = await setUp(t);
  const newer = frameOf(5, '/v2/radar/663004');
  const time = new Date(newer.time * 1000).toISOString();
  await assert.rejects(source.tilesAt(time, [TILE]), refusedFor('frame-gone'));
  assert.deepEqual(tileServer.requests, []);
  past.push(newer);
  assert.equal((await source.tilesAt(time, [TILE])).length, 1);
});

test('a frame that has just left the hour is still served to a map that knows of it', async (t) => {
  const { source, past } = await setUp(t);
  past.push(frameOf(85, '/v2/radar/0a41f2'));
  assert.equal((await source.frames()).times.length, 1);
  const time = new Date(past[1].time * 1000).toISOString();
  assert.equal((await source.tilesAt(time, [TILE])).length, 1);
});

test('a path that could leave the named folder or host makes the index unreadable', async (t) => {
  const { source, past } = await setUp(t);
  for (const path of ['@other/v2', '/v2/../secret', '/v2?x=', '']) {
    past[0].path = path;
    await assert.rejects(source.frames(), refusedFor('source-unreadable'));
  }
});

test('an empty index, or one that stopped over an hour ago, has no radar', async (t) => {
  for (const frames of [[], [frameOf(61, '/v2/radar/old')]]) {
    const { source, past } = await setUp(t);
    past.splice(0, 1, ...frames);
    await assert.rejects(source.frames(), refusedFor('no-radar'));
  }
});

for (const [what, reason, fault, options] of FAULTS)
  test(`a radar server that ${what} gives ${reason}`, async (t) => {
    const { source, indexServer } = await setUp(t, options);
    indexServer.fault = fault;
    await assert.rejects(source.frames(), refusedFor(reason));
  });

test('what is not the picture asked for is refused, and not cached', async (t) => {
  const { source, tileServer } = await setUp(t);
  const [time] = (await source.frames()).times;
  for (const body of [
    '',
    '<html>Zoom level not supported</html>',
    solidTile(8),
    RAIN.subarray(0, 99),
  ]) {
    tileServer.fault = (_, reply) => reply.send(body);
    await assert.rejects(source.tilesAt(time, [TILE]), refusedFor('source-unreadable'));
  }
  tileServer.fault = null;
  assert.equal((await source.tilesAt(time, [TILE])).length, 1);
});

test('without an address the radar is not set up', () => {
  assert.throws(() => openRadarSource({}), refusedFor('not-set-up'));
});

test('the credit follows the address', () => {
  assert.equal(creditFor('https://api.rainviewer.com/public/weather-maps.json').name, 'RainViewer');
  assert.equal(creditFor('https://radar.fieldturn.example/maps.json').name, 'LibreWXR');
});

test('the last hour of a recorded index is its newest seven frames', needsSamples, () => {
  const index = JSON.parse(fs.readFileSync(samplePath('weather', 'rainviewer-weather-maps.json')));
  const frames = lastHourOf(framesOf(index), index.generated * 1000);
  assert.equal(frames.length, 7);
  assert.equal(Date.parse(frames[6].time) - Date.parse(frames[0].time), 3600000);
  assert.equal(frames[6].url, 'https://tilecache.rainviewer.com/v2/radar/df09895a0674');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { counterRef } from '../../functions/src/shared/rateLimit.js';
import { outlookAt } from '../../src/domain/weather/index.js';
import { adminDb, post, signedInClient } from '../support/emulator.js';

const { callFunction } = (await signedInClient()).services;
const FUNCTIONS = ['getForecast', 'getRadarFrames', 'getRadarTiles'];

test('a signed-in user gets five days and 48 rated hours', async () => {
  const forecast = await callFunction('getForecast', { lat: 43.4, lon: 24.6 });
  const { days, hours } = outlookAt(forecast, Date.now());
  assert.deepEqual([days.length, hours.length], [5, 48]);
  assert.doesNotMatch(JSON.stringify(forecast), /null/);
});

test('a signed-in user gets an hour of radar', async () => {
  const { times } = await callFunction('getRadarFrames');
  assert.equal(times.length, 7);
  const tiles = [{ z: 7, x: 69, y: 43 }];
  const [uri] = await callFunction('getRadarTiles', { time: times.at(-1), tiles });
  assert.match(uri, /^data:image\/png;base64,iVBOR/);
});

test('nobody gets weather without an account', async () => {
  const { services, user } = await signedInClient();
  await adminDb.doc(`users/${user.uid}`).delete();
  for (const name of FUNCTIONS) {
    assert.equal((await post(name, {})).error.status, 'UNAUTHENTICATED');
    await assert.rejects(services.callFunction(name, {}), { code: 'signed-out' });
  }
});

test('a place off the globe, and tiles off the map or past its zoom, are refused', async () => {
  const refused = (name, data) => assert.rejects(callFunction(name, data), { code: 'bad-request' });
  for (const place of [null, { lat: 50 }, { lat: 91, lon: 0 }, { lat: '50', lon: '15&x=1' }])
    await refused('getForecast', place);

  const tile = { z: 7, x: 1, y: 1 };
  const wrong = [{ z: 8 }, { x: 128 }, { y: -1 }, { x: 1.5 }, { y: '1/..' }, { y: '1' }];
  const lists = [[], [null], Array(5).fill(tile), ...wrong.map((each) => [{ ...tile, ...each }])];
  for (const tiles of lists) await refused('getRadarTiles', { time: 'now', tiles });
});

test('an account that has used up its downloads is told when to come back', async () => {
  const { services, user } = await signedInClient();
  await adminDb
    .doc(counterRef('forecast-downloads', user.uid).path)
    .set({ used: 120, expiresAt: new Date(Date.now() + 3600000) });
  await assert.rejects(services.callFunction('getForecast', { lat: -33, lon: 147 }), (error) => {
    assert.equal(error.code, 'rate-limited');
    return error.details.minutes > 0;
  });
});

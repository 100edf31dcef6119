import assert from 'node:assert/strict';
import { test } from 'node:test';
import { forecastServer } from '../../../dev/servers/forecast.js';
import { openForecastSource } from '../../../functions/src/weather/source.js';
import { FAULTS, refusedFor, serveFor } from './localServer.js';

const PLACE = { lat: 50.21234, lon: 15.12345 };

async function setUp(t, options) {
  const server = await serveFor(t, forecastServer());
  return { server, source: openForecastSource({ url: `${server.url}/`, ...options }) };
}

test('neighbouring fields share one download, which names no exact position', async (t) => {
  const { server, source } = await setUp(t, { apiKey: 'a&b' });
  const neighbour = { lat: 50.2141, lon: 15.1192 };
  const [first, second] = await Promise.all([PLACE, neighbour].map((at) => source.forecastAt(at)));
  await source.forecastAt(PLACE, () => assert.fail('A cached forecast costs no allowance'));
  assert.deepEqual(first.hourly, second.hourly);
  assert.equal(server.requests.length, 1);
  assert.match(
    server.requests[0],
    /^\/v1\/forecast\?.*latitude=50.21&longitude=15.12&apikey=a%26b$/,
  );
});

test('a refused allowance stops the download', async (t) => {
  const { server, source } = await setUp(t);
  await assert.rejects(
    source.forecastAt(PLACE, () => Promise.reject(new Error('used up'))),
    /used up/,
  );
  assert.deepEqual(server.requests, []);
});

for (const [what, reason, fault, options] of FAULTS)
  test(`a forecast server that ${what} gives ${reason}`, async (t) => {
    const { server, source } = await setUp(t, options);
    server.fault = fault;
    await assert.rejects(source.forecastAt(PLACE), refusedFor(reason));
  });

test('a rate limit is neither retried nor cached, and a passing fault is retried', async (t) => {
  const { server, source } = await setUp(t);
  server.fault = (_, reply) => reply.sendStatus(429);
  await assert.rejects(source.forecastAt(PLACE));
  assert.equal(server.requests.length, 1);
  server.fault = (_, reply) => {
    server.fault = null;
    reply.sendStatus(502);
  };
  assert.equal((await source.forecastAt(PLACE)).daily.length, 6);
});

test('only a place that the source does not cover has no forecast', async (t) => {
  const { server, source } = await setUp(t);
  const refuse = (reason) => (_, reply) => reply.status(400).json({ error: true, reason });
  server.fault = refuse('Forecast days is invalid');
  await assert.rejects(source.forecastAt(PLACE), refusedFor('source-failed'));
  server.fault = refuse('No data is available for this location');
  await assert.rejects(source.forecastAt(PLACE), refusedFor('no-forecast'));
  server.fault = (_, reply) => reply.type('json').send('{"latitude":nan,"longitude":nan}');
  await assert.rejects(source.forecastAt({ lat: 0, lon: 0 }), refusedFor('no-forecast'));
});

test('without an address the forecast is not set up', () => {
  assert.throws(() => openForecastSource({ url: '' }), refusedFor('not-set-up'));
});

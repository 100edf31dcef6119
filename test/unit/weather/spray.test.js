import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextSprayWindow, rateSprayHour } from '../../../src/domain/weather/index.js';

const GOOD = { daylight: true, windKmh: 9, tempC: 15, humidityPct: 60, rainPct: [0, 0, 0, 0] };
const MISSING = [null, undefined, NaN];

const EDGES = [
  ['daylight', 'daylight', [true], [false]],
  ['wind', 'windKmh', [3, 15], [0, 2.9, 15.1, '9']],
  ['temperature', 'tempC', [5, 25], [-5, 4.9, 25.1]],
  ['humidity', 'humidityPct', [40, 100], [0, 39.9]],
  [
    'rain',
    'rainPct',
    [
      [29.9, 29, 29, 29],
      [0, 0, 0, 0, 100],
    ],
    [[30, 0, 0, 0], [0, 30, 0, 0], [0, 0, 30, 0], [0, 0, 0, 30], [0, null, 0, 0, 0], [0, 0, 0], []],
  ],
];

for (const [condition, key, passing, failing] of EDGES) {
  const rate = (value) => rateSprayHour({ ...GOOD, [key]: value });

  test(`${condition} is met up to its limits, and missed past them or when unknown`, () => {
    for (const value of passing) assert.deepEqual(rate(value), { rating: 'good', missed: [] });
    for (const value of [...failing, ...MISSING])
      assert.deepEqual(rate(value), { rating: 'caution', missed: [condition] }, String(value));
  });
}

test('two or more missed conditions mean avoid', () => {
  assert.deepEqual(rateSprayHour({ ...GOOD, daylight: false, windKmh: 20 }), {
    rating: 'avoid',
    missed: ['daylight', 'wind'],
  });
  assert.deepEqual(rateSprayHour({}), { rating: 'avoid', missed: EDGES.map(([name]) => name) });
});

test('rain in several of the four hours is one missed condition', () => {
  assert.equal(rateSprayHour({ ...GOOD, rainPct: [90, 90, 90, 90] }).rating, 'caution');
});

test('the next window is the first unbroken run of good hours', () => {
  const windowIn = (...ratings) =>
    nextSprayWindow(ratings.map((rating, at) => ({ rating, at }))).map(({ at }) => at);
  assert.deepEqual(windowIn('avoid', 'good', 'good', 'caution', 'good'), [1, 2]);
  assert.deepEqual(windowIn('good', 'good'), [0, 1]);
  assert.deepEqual(windowIn('caution', 'avoid'), []);
});

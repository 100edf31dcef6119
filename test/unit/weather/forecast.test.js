import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { forecastReply } from '../../../dev/servers/forecast.js';
import { forecastFrom } from '../../../functions/src/weather/forecast.js';
import { FORECAST_QUERY } from '../../../functions/src/weather/openMeteo.js';
import { outlookAt, skyOf } from '../../../src/domain/weather/index.js';
import { needsSamples, samplePath } from '../../support/samples.js';

const HOUR = 3600000;
const MAY = Date.parse('2027-05-10T10:20+02:00');
const steady = {
  temperature_2m: 15,
  relative_humidity_2m: 60,
  wind_speed_10m: 9,
  precipitation_probability: 0,
};

const replyAt = (now, latitude = 50) =>
  forecastReply({ ...FORECAST_QUERY, latitude, longitude: 15 }, { now, steady });
const outlookOf = (reply, now, later = now) => outlookAt(forecastFrom(reply, now), later);
const clocksOf = (hours, date) =>
  hours.filter((hour) => hour.date === date).map((hour) => hour.clock);
const recorded = (name) => JSON.parse(fs.readFileSync(samplePath('weather', name)));

function withRainStamped(time) {
  const reply = replyAt(MAY);
  reply.hourly.precipitation_probability[reply.hourly.time.indexOf(Date.parse(time) / 1000)] = 80;
  return outlookOf(reply, MAY).hours.filter((hour) => hour.missed.includes('rain'));
}

test('the outlook has five days, and 48 hours from the running one', () => {
  const { days, hours } = outlookOf(replyAt(MAY), MAY);
  assert.deepEqual([days.length, days[0].date], [5, '2027-05-10']);
  assert.deepEqual([hours.length, hours[0].clock, hours.at(-1).clock], [48, '10:00', '09:00']);
});

test('hours and days gone by are dropped, and a day later the outlook is still whole', () => {
  const after = (hours) => outlookOf(replyAt(MAY), MAY, MAY + hours * HOUR);
  const { days, hours } = after(23);
  assert.deepEqual([days.length, days[0].date], [5, '2027-05-11']);
  assert.deepEqual([hours.length, hours[0].clock], [48, '09:00']);
  assert.deepEqual(after(6 * 24), { days: [], hours: [] });
});

test('rain stamped 15:00 falls from 14:00, and spoils that hour and the three before', () => {
  assert.deepEqual(clocksOf(withRainStamped('2027-05-10T15:00+02:00'), '2027-05-10'), [
    '11:00',
    '12:00',
    '13:00',
    '14:00',
  ]);
});

test('the last hour still looks three hours ahead', () => {
  assert.deepEqual(clocksOf(withRainStamped('2027-05-12T13:00+02:00'), '2027-05-12'), ['09:00']);
  assert.deepEqual(withRainStamped('2027-05-12T14:00+02:00'), []);
});

test('each day has its own sunrise and sunset, and one without them has no known daylight', () => {
  const reply = replyAt(MAY);
  reply.daily.sunrise[1] = Date.parse('2027-05-11T11:00+02:00') / 1000;
  reply.daily.sunset[1] = Date.parse('2027-05-11T13:00+02:00') / 1000;
  reply.daily.sunset[2] = null;
  const { hours } = outlookOf(reply, MAY);
  const light = hours.filter((hour) => hour.daylight);
  assert.equal(clocksOf(light, '2027-05-10').at(-1), '20:00');
  assert.deepEqual(clocksOf(light, '2027-05-11'), ['11:00', '12:00']);
  assert.deepEqual([hours.at(-1).daylight, hours.at(-1).missed], [null, ['daylight']]);
});

test('a polar day is all daylight, and a polar night none', () => {
  const daylightOn = (date, now = Date.parse(date)) =>
    new Set(outlookOf(replyAt(now, 75), now).hours.map((hour) => hour.daylight));
  assert.deepEqual(daylightOn('2027-06-20'), new Set([true]));
  assert.deepEqual(daylightOn('2027-12-20'), new Set([false]));
});

test('a clock change skips or repeats an hour, and the day still ends at midnight', () => {
  for (const [date, clocks, end] of [
    ['2027-03-28', ['01:00', '03:00', '04:00'], '2027-03-28T22:00:00.000Z'],
    ['2027-10-31', ['01:00', '02:00', '02:00'], '2027-10-31T23:00:00.000Z'],
  ]) {
    const dayBefore = Date.parse(date) - 12 * HOUR;
    const { days, hours } = outlookOf(replyAt(dayBefore), dayBefore);
    assert.deepEqual(clocksOf(hours, date).slice(1, 4), clocks);
    assert.deepEqual([hours.length, days[1].date, days[1].endsAt], [48, date, end]);
  }
});

test('a reply in other units gets the same ratings, right at the limits', () => {
  const [metric, imperial] = [replyAt(MAY), replyAt(MAY)];
  metric.hourly.temperature_2m.splice(10, 4, 4.9, 5, 25, 25.1);
  imperial.hourly.temperature_2m = metric.hourly.temperature_2m.map((c) => c * 1.8 + 32);
  imperial.hourly.wind_speed_10m.fill(2.5);
  Object.assign(imperial.hourly_units, { temperature_2m: '°F', wind_speed_10m: 'm/s' });
  assert.deepEqual(outlookOf(imperial, MAY), outlookOf(metric, MAY));
});

test('a null stays unknown, and a reply of nothing but nulls is no forecast', () => {
  const reply = replyAt(MAY);
  reply.hourly.wind_speed_10m.fill(null);
  assert.deepEqual(outlookOf(reply, MAY).hours[0].missed, ['wind']);
  reply.hourly.temperature_2m.fill(null);
  assert.equal(forecastFrom(reply, MAY), null);
});

test('a reply that could be misread is refused', () => {
  for (const spoil of [
    (reply) => reply.hourly.wind_speed_10m.shift(),
    (reply) => reply.hourly.temperature_2m.fill('15'),
    (reply) => reply.hourly.time.fill(null),
    (reply) => (reply.hourly_units.wind_speed_10m = 'constructor'),
    (reply) => (reply.timezone = 'Europe/Nowhere'),
    (reply) => delete reply.daily,
  ]) {
    const reply = replyAt(MAY);
    spoil(reply);
    assert.throws(() => forecastFrom(reply, MAY), Error, String(spoil));
  }
});

test('a recorded reply with older spellings and no rain is never good', needsSamples, () => {
  const now = Date.parse('2026-02-07T07:30+01:00');
  const { days, hours } = outlookOf(recorded('open-meteo-munich-unixtime.json'), now);
  assert.deepEqual(hours[1], {
    time: '2026-02-07T07:00:00.000Z',
    date: '2026-02-07',
    clock: '08:00',
    daylight: true,
    windKmh: 6.7,
    tempC: 5.2,
    humidityPct: 89,
    rainPct: [null, null, null, null],
    rating: 'caution',
    missed: ['rain'],
  });
  assert.deepEqual(hours[0].missed, ['daylight', 'rain']);
  assert.ok(hours.every((hour) => hour.rating !== 'good'));
  assert.deepEqual([days[3].date, days[3].minC, days[3].rainMm], ['2026-02-10', -1.3, null]);
});

test('a recorded imperial reply is read rightly across its clock change', needsSamples, () => {
  const now = Date.parse('2026-03-07T12:00-05:00');
  const { days, hours } = outlookOf(recorded('open-meteo-toronto-iso.json'), now);
  const { date, maxC, rainMm, windKmh, weatherCode } = days[0];
  assert.deepEqual([date, maxC, rainMm, windKmh], ['2026-03-07', 17.6, 38.6, 30.9]);
  assert.equal(skyOf(weatherCode), 'rain');
  assert.equal(clocksOf(hours, '2026-03-08').length, 23);
  // The reply has 06:41 and 18:14 in winter time, when the clocks showed an hour more.
  const light = clocksOf(
    hours.filter((hour) => hour.daylight),
    '2026-03-08',
  );
  assert.deepEqual([light[0], light.at(-1)], ['08:00', '19:00']);
  assert.ok(hours.every((hour) => hour.missed.includes('humidity')));
});

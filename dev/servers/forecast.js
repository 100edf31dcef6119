import { Router, json } from 'express';
import { sumBy } from '../../src/domain/collect.js';
import { sunOf, weatherAt } from './sky.js';

const HOUR = 3600000;
const DAY = 24 * HOUR;

const UNITS = [
  [/^temperature/, '°C'],
  [/humidity|probability/, '%'],
  [/^wind/, 'km/h'],
  [/^precipitation/, 'mm'],
  [/^weather_code/, 'wmo code'],
  [/^(time|sun)/, 'unixtime'],
];

const seconds = (time) => Math.round(time / 1000);

/** Rough, but with real clock changes where the app's languages are spoken. */
function zoneAt(lat, lon) {
  if (lat > 35 && lon > 2 && lon < 30) return lon < 22.5 ? 'Europe/Prague' : 'Europe/Sofia';
  const east = Math.round(lon / 15);
  return `Etc/GMT${east > 0 ? '-' : '+'}${Math.abs(east)}`;
}

function offsetOf(timeZone, now) {
  const wall = Date.parse(`${new Date(now).toLocaleString('sv', { timeZone })}Z`);
  return Math.round((wall - now) / HOUR) * HOUR;
}

function summarise(hours) {
  const all = (name) => hours.map((hour) => hour[name]);
  const rain = sumBy(hours, (hour) => hour.precipitation);
  const chance = Math.max(...all('precipitation_probability'));
  return {
    time: hours[0].time,
    weather_code: rain > 2 ? 61 : rain > 0.2 ? 51 : Math.min(3, Math.ceil(chance / 15)),
    temperature_2m_min: Math.min(...all('temperature_2m')),
    temperature_2m_max: Math.max(...all('temperature_2m')),
    precipitation_probability_max: chance,
    precipitation_sum: rain,
    wind_speed_10m_max: Math.max(...all('wind_speed_10m')),
  };
}

/** Rows as Open-Meteo's parallel arrays and their units, for the variables asked for. */
function section(name, rows, asked) {
  const variables = ['time', ...(asked?.split(',') ?? [])];
  const unknown = variables.find((variable) => !Object.hasOwn(rows[0], variable));
  if (unknown) throw new Error(`Cannot initialize a variable from invalid value ${unknown}`);
  const each = (valueOf) => Object.fromEntries(variables.map((key) => [key, valueOf(key)]));
  return {
    [`${name}_units`]: each((key) => UNITS.find(([pattern]) => pattern.test(key))[1]),
    [name]: each((key) => rows.map((row) => row[key] && Number(row[key].toFixed(1)))),
  };
}

/** The reply to a query, in Unix times. `steady` fixes hourly variables at one value each. */
export function forecastReply(query, { now = Date.now(), steady } = {}) {
  const [lat, lon] = [Number(query.latitude), Number(query.longitude)];
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) throw new Error('Invalid coordinates');
  if (query.timeformat !== 'unixtime') throw new Error('This server gives only unixtime');
  const timezone = query.timezone === 'auto' ? zoneAt(lat, lon) : (query.timezone ?? 'GMT');
  // As on the real server, today's offset serves the whole reply.
  const offset = offsetOf(timezone, now);
  const start = Math.floor((now + offset) / DAY) * DAY - offset;
  const dayCount = Math.min(16, query.forecast_days ?? 7);

  const hours = Array.from({ length: dayCount * 24 }, (_, i) => ({
    time: seconds(start + i * HOUR),
    ...weatherAt(lat, lon, start + i * HOUR),
    ...steady,
  }));
  const days = Array.from({ length: dayCount }, (_, i) => {
    const { sunrise, sunset } = sunOf(lat, lon, start + i * DAY);
    const itsHours = hours.slice(i * 24, (i + 1) * 24);
    return { ...summarise(itsHours), sunrise: seconds(sunrise), sunset: seconds(sunset) };
  });

  return {
    latitude: lat,
    longitude: lon,
    utc_offset_seconds: seconds(offset),
    timezone,
    ...section('hourly', hours, query.hourly),
    ...section('daily', days, query.daily),
  };
}

/**
 * Open-Meteo's forecast API. `PUT /places/50.21,15.12` scripts one place: `{ steady }` fixes its
 * weather, and `{ status, body }` replaces its reply.
 */
export function forecastServer() {
  const scripts = new Map();
  return Router()
    .put('/places/:place', json(), ({ params, body }, reply) => {
      scripts.set(params.place, body);
      reply.sendStatus(204);
    })
    .get('/v1/forecast', ({ query }, reply) => {
      const { steady, status, body } = scripts.get(`${query.latitude},${query.longitude}`) ?? {};
      if (status) return reply.status(status).send(body);
      try {
        reply.json(forecastReply(query, { steady }));
      } catch (error) {
        reply.status(400).json({ error: true, reason: error.message });
      }
    });
}

import { array, number, object, string } from 'yup';

const same = (value) => value;
const TEMPERATURE = { '°C': same, '°F': (value) => (value - 32) / 1.8 };
const SPEED = {
  'km/h': same,
  'm/s': (value) => value * 3.6,
  'mp/h': (value) => value * 1.609344,
  kn: (value) => value * 1.852,
};
const DEPTH = { mm: same, inch: (value) => value * 25.4 };
const PERCENT = { '%': same };
const INSTANT = 'instant';

/** Our name for each variable, with Open-Meteo's name and the units that it can come in. */
const VARIABLES = {
  hourly: {
    tempC: ['temperature_2m', TEMPERATURE],
    humidityPct: ['relative_humidity_2m', PERCENT],
    windKmh: ['wind_speed_10m', SPEED],
    rainPct: ['precipitation_probability', PERCENT],
  },
  daily: {
    weatherCode: ['weather_code', { 'wmo code': same }],
    minC: ['temperature_2m_min', TEMPERATURE],
    maxC: ['temperature_2m_max', TEMPERATURE],
    rainPct: ['precipitation_probability_max', PERCENT],
    rainMm: ['precipitation_sum', DEPTH],
    windKmh: ['wind_speed_10m_max', SPEED],
    sunrise: ['sunrise', INSTANT],
    sunset: ['sunset', INSTANT],
  },
};

const namesOf = (variables) =>
  Object.values(variables)
    .map(([name]) => name)
    .join();

export const FORECAST_QUERY = {
  hourly: namesOf(VARIABLES.hourly),
  daily: namesOf(VARIABLES.daily),
  // One more than the app shows, so that five are left after midnight.
  forecast_days: 6,
  timezone: 'auto',
  timeformat: 'unixtime',
};

const tableSchema = object({ time: array().required() }).required();
const replySchema = object({
  timezone: string().required(),
  utc_offset_seconds: number().required(),
  hourly: tableSchema,
  daily: tableSchema,
}).typeError('The reply is not a JSON object');

// ISO times all use the reply's one offset, also past a clock change.
function readInstant(value, unit, offsetMs) {
  const time = unit === 'unixtime' ? value * 1000 : Date.parse(`${value}Z`) - offsetMs;
  if (value === null || !Number.isFinite(time)) throw new Error('The reply has an unreadable time');
  return time;
}

function readTable(reply, name, offsetMs) {
  const table = reply[name];
  const units = reply[`${name}_units`];

  function readColumn([variable, kind]) {
    // Older spellings differ only in their underscores: windspeed_10m.
    const bare = (text) => text.replaceAll('_', '');
    const key = Object.keys(table).find((each) => bare(each) === bare(variable));
    if (!key) return [];
    if (table[key].length !== table.time.length) throw new Error(`${key} does not fit its times`);
    return table[key].map((value) => {
      if (value === null) return null;
      if (kind === INSTANT) return readInstant(value, units[key], offsetMs);
      if (!Number.isFinite(value) || !Object.hasOwn(kind, units[key]))
        throw new Error(`${key} is not a number in a known unit`);
      return Math.round(kind[units[key]](value) * 10) / 10;
    });
  }

  const columns = Object.entries(VARIABLES[name]).map(([ours, its]) => [ours, readColumn(its)]);
  return table.time.map((time, i) => ({
    time: readInstant(time, units.time, offsetMs),
    ...Object.fromEntries(columns.map(([ours, values]) => [ours, values[i] ?? null])),
  }));
}

/** A reply as rows in metric units and epoch milliseconds. What it lacks is null; nonsense throws. */
export function readReply(reply) {
  replySchema.validateSync(reply, { strict: true });
  const offsetMs = reply.utc_offset_seconds * 1000;
  return {
    timeZone: reply.timezone,
    offsetMs,
    hours: readTable(reply, 'hourly', offsetMs),
    days: readTable(reply, 'daily', offsetMs),
  };
}

/** Outside its models a server gives either an error or, with status 200, JSON that is broken. */
export const isUncoveredPlace = (reply) =>
  /^(No data is available|\{"latitude":nan)/.test(reply?.reason ?? reply);

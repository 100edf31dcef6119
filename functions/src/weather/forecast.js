import { readReply } from './openMeteo.js';

const HOUR = 3600000;
const DAY = 24 * HOUR;
// The app shows 48, and still can after a day with no signal.
const HOURS_KEPT = 72;

const iso = (time) => (time === null ? null : new Date(time).toISOString());

/** Reads the clocks of a time zone. It is done here because Hermes refuses some zones' names. */
function wallClock(timeZone) {
  // Swedish writes dates and times as ISO 8601 does.
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return (time) => {
    const [date, clock] = format.format(time).split(' ');
    return { date, clock, offsetMs: Date.parse(`${date}T${clock}Z`) - time };
  };
}

/** The app's forecast from an Open-Meteo reply, or null if that has no weather from `now` on. */
export function forecastFrom(reply, now) {
  const { timeZone, offsetMs, hours, days } = readReply(reply);
  const coming = hours.filter((hour) => hour.time + HOUR > now).slice(0, HOURS_KEPT);
  if (coming.every((hour) => hour.tempC === null && hour.windKmh === null)) return null;

  const atField = wallClock(timeZone);
  const rainUntil = new Map(hours.map((hour) => [hour.time, hour.rainPct]));
  const dateOf = (day) => iso(day.time + offsetMs).slice(0, 10);
  const sunKnown = days.filter((day) => day.sunrise !== null && day.sunset !== null);

  function daylightAt(time, date) {
    // Far north, one day's sun sets in the next.
    if (sunKnown.some((day) => day.sunrise <= time && time < day.sunset)) return true;
    return sunKnown.some((day) => dateOf(day) === date) ? false : null;
  }

  const hourly = coming.map(({ time, ...weather }) => {
    const { date, clock } = atField(time);
    return {
      ...weather,
      time: iso(time),
      date,
      clock,
      daylight: daylightAt(time, date),
      // This hour and the next three. The source stamps each probability at its hour's end.
      rainPct: [1, 2, 3, 4].map((ahead) => rainUntil.get(time + ahead * HOUR) ?? null),
    };
  });

  const daily = days.map(({ time, sunrise, sunset, ...weather }) => ({
    ...weather,
    date: dateOf({ time }),
    endsAt: iso(time + DAY + offsetMs - atField(time + DAY).offsetMs),
    sunrise: iso(sunrise),
    sunset: iso(sunset),
  }));

  return { daily, hourly };
}

import { rateSprayHour } from './spray.js';

const HOUR = 3600000;
const DAYS_SHOWN = 5;
const HOURS_SHOWN = 48;
const FRESH_MS = 60 * 60000;
const SAME_PLACE_DEGREES = 0.02;

/** What is left of a saved forecast at `now`: five days, and 48 hours with their ratings. */
export const outlookAt = ({ daily, hourly }, now) => ({
  days: daily.filter((day) => Date.parse(day.endsAt) > now).slice(0, DAYS_SHOWN),
  hours: hourly
    .filter((hour) => Date.parse(hour.time) + HOUR > now)
    .slice(0, HOURS_SHOWN)
    .map((hour) => ({ ...hour, ...rateSprayHour(hour) })),
});

/** A forecast from the future means that the clock was put back, so its age is unknown. */
export function isFresh({ fetchedAt }, now) {
  const age = now - Date.parse(fetchedAt);
  return age >= 0 && age < FRESH_MS;
}

/** A corrected boundary keeps its forecast; a field redrawn elsewhere does not. */
export const isForPlace = (forecast, { lat, lon }) =>
  Math.hypot(forecast.lat - lat, forecast.lon - lon) < SAME_PLACE_DEGREES;

/** Each kind of sky with the last WMO weather code that it covers. */
const SKIES = [
  [1, 'clear'],
  [2, 'partlyCloudy'],
  [3, 'overcast'],
  [49, 'fog'],
  [59, 'drizzle'],
  [69, 'rain'],
  [79, 'snow'],
  [84, 'showers'],
  [90, 'snow'],
  [99, 'thunder'],
];

export const skyOf = (weatherCode) =>
  weatherCode === null ? undefined : SKIES.find(([last]) => weatherCode <= last)?.[1];

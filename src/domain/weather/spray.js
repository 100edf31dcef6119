export const SPRAY_LIMITS = {
  minWindKmh: 3,
  maxWindKmh: 15,
  minTempC: 5,
  maxTempC: 25,
  minHumidityPct: 40,
  rainBelowPct: 30,
};

const RAIN_HOURS = 4;

const within = (value, min, max = Infinity) =>
  Number.isFinite(value) && value >= min && value <= max;

/** The highest chance of rain in an hour and the next three, or null if one of them is unknown. */
export function peakRainPct(rainPct) {
  const known = (rainPct || []).slice(0, RAIN_HOURS).filter(Number.isFinite);
  return known.length === RAIN_HOURS ? Math.max(...known) : null;
}

/**
 * Rates an hour for spraying as good, caution or avoid, and names the conditions that it misses.
 * `rainPct` lists that hour and the next three. A missing value misses its condition.
 */
export function rateSprayHour({ daylight, windKmh, tempC, humidityPct, rainPct }) {
  const met = {
    daylight: daylight === true,
    wind: within(windKmh, SPRAY_LIMITS.minWindKmh, SPRAY_LIMITS.maxWindKmh),
    temperature: within(tempC, SPRAY_LIMITS.minTempC, SPRAY_LIMITS.maxTempC),
    humidity: within(humidityPct, SPRAY_LIMITS.minHumidityPct),
    rain: (peakRainPct(rainPct) ?? Infinity) < SPRAY_LIMITS.rainBelowPct,
  };
  const missed = Object.keys(met).filter((condition) => !met[condition]);
  return { rating: ['good', 'caution'][missed.length] ?? 'avoid', missed };
}

/** The first unbroken run of good hours among rated ones. It is empty if none is good. */
export function nextSprayWindow(hours) {
  const start = hours.findIndex((hour) => hour.rating === 'good');
  if (start < 0) return [];
  const end = hours.findIndex((hour, i) => i > start && hour.rating !== 'good');
  return hours.slice(start, end < 0 ? undefined : end);
}

import { randomLcg } from 'd3-random';
import { createNoise3D } from 'simplex-noise';
import SunCalc from 'suncalc';

const HOUR = 3600000;
const noise = createNoise3D(randomLcg(7));
const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** From about -1 to 1, drifting east. It rains above 0.3. */
function wetnessAt(lat, lon, time) {
  const hours = time / HOUR;
  const x = lon - hours * 0.4;
  return 0.6 * noise(x / 9, lat / 6, hours / 60) + 0.55 * noise(x * 1.3, lat * 2, hours / 6);
}

const rainMmOf = (wetness) => Math.max(0, wetness - 0.3) ** 2 * 40;

/** Showers scattered everywhere, so that the rain map has something to show on any day. */
export function showerMmAt(lat, lon, time) {
  const hours = time / HOUR;
  const x = lon - hours * 0.4;
  return rainMmOf(0.85 * noise(x * 1.3, lat * 2, hours / 6) + 0.2 * noise(x * 6, lat * 9, hours));
}

/** Made-up weather of an endless spring, so that every spray rating turns up in any month. */
export function weatherAt(lat, lon, time) {
  const wetness = wetnessAt(lat, lon, time);
  const sun = Math.sin(SunCalc.getPosition(new Date(time - 2 * HOUR), lat, lon).altitude);
  const spell = (layer, hours) => noise(lon / 8 + layer, lat / 8, time / HOUR / hours);
  return {
    temperature_2m: 13 + 7 * sun + 5 * spell(100, 70),
    relative_humidity_2m: Math.round(clamp(66 - 22 * sun + 25 * wetness, 20, 100)),
    wind_speed_10m: Math.max(0, 11 + 3 * sun + 11 * spell(200, 20)),
    precipitation_probability: Math.round(clamp((wetness - 0.1) * 150, 0, 100)),
    precipitation: rainMmOf(wetness),
  };
}

/** Sunrise and sunset of the day that starts at `midnight`, with Open-Meteo's polar conventions. */
export function sunOf(lat, lon, midnight) {
  const { sunrise, sunset, solarNoon } = SunCalc.getTimes(new Date(midnight + 12 * HOUR), lat, lon);
  if (!Number.isNaN(+sunrise)) return { sunrise: +sunrise, sunset: +sunset };
  const polarDay = SunCalc.getPosition(solarNoon, lat, lon).altitude > 0;
  return { sunrise: midnight, sunset: midnight + (polarDay ? 24 * HOUR : 0) };
}

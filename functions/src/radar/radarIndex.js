import { array, number, object, string } from 'yup';

const HOUR = 3600000;

const indexSchema = object({
  host: string()
    .required()
    .matches(/^https?:\/\/[^?#@]+$/),
  radar: object({
    past: array(
      object({
        time: number().required().integer(),
        path: string()
          .required()
          .matches(/^(\/[\w-]+)+$/),
      }),
    ).required(),
  }).required(),
}).typeError('The index is not a JSON object');

/** The frames of a `weather-maps.json` as `{ time, url }`, oldest first. Nonsense throws. */
export function framesOf(index) {
  const { host, radar } = indexSchema.validateSync(index, { strict: true });
  return radar.past
    .toSorted((a, b) => a.time - b.time)
    .map(({ time, path }) => ({
      time: new Date(time * 1000).toISOString(),
      url: host.replace(/\/$/, '') + path,
    }));
}

/** The hour up to the newest frame. If that is over an hour old there is none: it is not live. */
export function lastHourOf(frames, now) {
  const newest = Date.parse(frames.at(-1)?.time);
  if (now - newest > HOUR) return [];
  return frames.filter(({ time }) => newest - Date.parse(time) <= HOUR);
}

/** Two servers speak this format: RainViewer's own, and LibreWXR wherever it is hosted. */
export const creditFor = (indexUrl) =>
  /(^|\.)rainviewer\.com$/.test(new URL(indexUrl).hostname)
    ? { name: 'RainViewer', url: 'https://www.rainviewer.com/' }
    : { name: 'LibreWXR', url: 'https://github.com/JoshuaKimsey/LibreWXR' };

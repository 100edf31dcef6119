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

/**
 * The frames of a `weather-maps.json` for the hour up to its newest, as `{ time, url }`, oldest
 * first. An index that stopped over an hour ago has none: old rain must not pass for today's.
 */
export function lastHourOf(index, now) {
  const { host, radar } = indexSchema.validateSync(index, { strict: true });
  const frames = radar.past
    .map(({ time, path }) => ({ at: time * 1000, url: host.replace(/\/$/, '') + path }))
    .sort((a, b) => a.at - b.at);
  const newest = frames.at(-1)?.at;
  if (now - newest > HOUR) return [];
  return frames
    .filter(({ at }) => newest - at <= HOUR)
    .map(({ at, url }) => ({ time: new Date(at).toISOString(), url }));
}

/** Two servers speak this format: RainViewer's own, and LibreWXR wherever it is hosted. */
export const creditFor = (indexUrl) =>
  /(^|\.)rainviewer\.com$/.test(new URL(indexUrl).hostname)
    ? { name: 'RainViewer', url: 'https://www.rainviewer.com/' }
    : { name: 'LibreWXR', url: 'https://github.com/JoshuaKimsey/LibreWXR' };

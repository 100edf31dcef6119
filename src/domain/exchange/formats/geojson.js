import { codedError } from '../../codedError.js';
import { orDamaged } from './damaged.js';

const TEXT_OR_NAN = /"[^"\\]*(?:\\.[^"\\]*)*"?|NaN/g;

/** Python writes an empty value as NaN, which is not JSON. */
const withoutNaN = (text) =>
  text.includes('NaN') ? text.replace(TEXT_OR_NAN, (it) => (it === 'NaN' ? 'null' : it)) : text;

const isGeometry = (item) => Boolean(item?.coordinates ?? item?.geometries);
const isFeature = (item) => item?.type === 'Feature' || Boolean(item?.geometry?.type);

/** The features of a collection, of a bare list, or of a single feature or geometry. */
export async function readGeoJson(text) {
  const root = await orDamaged(() => JSON.parse(withoutNaN(text)));
  const features = [root]
    .flat()
    .flatMap((item) => item?.features ?? [item])
    .map((item) => (isGeometry(item) ? { type: 'Feature', geometry: item } : (item ?? {})));
  if (features.length && !features.some(isFeature)) throw codedError('unknown-format');
  return features;
}

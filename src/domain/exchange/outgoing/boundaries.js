import { sumBy } from '../../collect.js';
import { encodeText } from '../formats/text.js';
import { cropCell } from '../tables/cells.js';
import { roundArea } from './report.js';

const isClockwise = (ring) =>
  sumBy(
    [...ring.keys()].slice(1),
    (i) => (ring[i][0] - ring[i - 1][0]) * (ring[i][1] + ring[i - 1][1]),
  ) > 0;

/** RFC 7946 has outlines run anticlockwise and holes clockwise. */
const wound = (ring, i) => (isClockwise(ring) === i > 0 ? ring : [...ring].reverse());

export function toGeoJson({ years, rows }, words) {
  const features = rows.map(({ name, area, cells, boundary }) => ({
    type: 'Feature',
    properties: {
      name,
      [words.area]: roundArea(area),
      ...Object.fromEntries(
        cells.map((cell, i) => [`crop_${years[i]}`, cell ? cropCell(cell.label) : null]),
      ),
    },
    geometry: { type: 'Polygon', coordinates: boundary.coordinates.map(wound) },
  }));
  return encodeText(JSON.stringify({ type: 'FeatureCollection', features }));
}

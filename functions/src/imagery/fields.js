import { boxAround, ringsOf } from './boxes.js';
import { remember } from './remember.js';
import { createFootprint } from './scene/footprint.js';

const KM_PER_DEGREE = 111.32;
// Memory grows with the box around a field, which a sliver can make huge at any area.
const MAX_EXTENT_KM = 40;

/** A field as the pipeline works with it. Throws for a boundary that it cannot work with. */
export function prepareField({ id, boundary }) {
  const rings = ringsOf(boundary);
  const bounds = boxAround(rings.flat());
  const [west, south, east, north] = bounds;
  if (!(west >= -180 && west < east && east <= 180 && south > -90 && south < north && north < 90))
    throw new Error('The boundary is not a shape in longitude and latitude');
  const across = (east - west) * KM_PER_DEGREE * Math.cos((south * Math.PI) / 180);
  const down = (north - south) * KM_PER_DEGREE;
  if (Math.max(across, down) > MAX_EXTENT_KM)
    throw new Error(`The field is more than ${MAX_EXTENT_KM} km across`);
  const footprintOn = remember(
    (image) => createFootprint({ rings, bounds }, image),
    (image) => image.lattice,
  );
  return { id, bounds, boxKm2: across * down, footprintOn };
}

/** Groups fields by the square of so many degrees that they lie in, row by row from the south. */
export function groupByPlace(fields, degrees) {
  const groups = new Map();
  for (const field of fields) {
    const [column, row] = field.bounds.map((edge) => Math.floor(edge / degrees));
    const place = row * 1e5 + column;
    if (!groups.has(place)) groups.set(place, []);
    groups.get(place).push(field);
  }
  return [...groups].sort(([a], [b]) => a - b).map(([, group]) => group);
}

import { LIMITS } from '@fieldturn/contract';
import { area } from '@turf/area';
import { kinks } from '@turf/kinks';

const samePoint = (a, b) => a[0] === b[0] && a[1] === b[1];

/** Closes a ring and drops repeated points, which would otherwise count as crossings. */
export function closeRing(points) {
  const corners = points.filter((point, i) => !samePoint(point, points[(i + 1) % points.length]));
  return corners.length ? [...corners, corners[0]] : [];
}

export const areaHaOf = (boundary) => area(boundary) / 10000;

const crossesItself = (ring) => kinks({ type: 'Polygon', coordinates: [ring] }).features.length > 0;

/** Why a polygon of closed rings cannot be a field, or null when it can. */
export function boundaryProblem(boundary) {
  const rings = boundary.coordinates;
  if (rings[0].length < 4) return 'too-few-points';
  if (rings.flat().length > LIMITS.boundaryPoints) return 'too-many-points';
  if (rings.some(crossesItself)) return 'crosses-itself';
  const areaHa = areaHaOf(boundary);
  if (areaHa < LIMITS.minAreaHa) return 'too-small';
  if (areaHa > LIMITS.maxAreaHa) return 'too-large';
  return null;
}

import { LIMITS } from '@fieldturn/contract';
import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { sumBy } from '../collect.js';
import { ringsMeet } from './crossings.js';

/** Boundaries are stored to seven decimals, which is about a centimetre. */
export const STEPS_PER_DEGREE = 1e7;

export const roundPoint = (point) =>
  point.map((degrees) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE);

export const samePoint = (a, b) => a[0] === b[0] && a[1] === b[1];

/** Closes a ring and drops repeated points, which would otherwise count as crossings. */
export function closeRing(points) {
  const corners = points.filter((point, i) => !samePoint(point, points[(i + 1) % points.length]));
  return corners.length ? [...corners, corners[0]] : [];
}

export const areaHaOf = (boundary) => area(boundary) / 10000;

// Three points in a line enclose nothing, but they do not cross.
const crossesItself = (ring) => ring.length > 4 && ringsMeet([ring]);

export const holds = (outline, points) =>
  points.every((point) =>
    booleanPointInPolygon(point, { type: 'Polygon', coordinates: [outline] }),
  );

/** Whether a ring crosses itself, or a hole pokes out of the outline. */
export const isTangled = (rings) =>
  rings.some(crossesItself) || !holds(rings[0], rings.slice(1).flat());

export const hasTooManyPoints = (rings) =>
  sumBy(rings, (ring) => ring.length) > LIMITS.boundaryPoints;

export function areaProblem(areaHa) {
  if (areaHa < LIMITS.minAreaHa) return 'too-small';
  return areaHa > LIMITS.maxAreaHa ? 'too-large' : null;
}

/** Why a polygon of closed rings cannot be a field, or null when it can. */
export function boundaryProblem(boundary) {
  const rings = boundary.coordinates;
  if (rings[0].length < 4) return 'too-few-points';
  if (hasTooManyPoints(rings)) return 'too-many-points';
  if (rings.some(crossesItself)) return 'crosses-itself';
  return areaProblem(areaHaOf(boundary));
}

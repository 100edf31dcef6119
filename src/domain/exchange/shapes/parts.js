import { bbox } from '@turf/bbox';
import { sumBy } from '../../collect.js';
import {
  areaHaOf,
  areaProblem,
  boundaryProblem,
  closeRing,
  hasTooManyPoints,
  holds,
  isTangled,
  roundPoint,
  samePoint,
} from '../../fields/boundary.js';
import { ringsMeet } from '../../fields/crossings.js';
import { nestRings, untangle } from './clipping.js';

const REPAIR_TOLERANCE = 0.01;
const ROUNDING = 0.0001;
const MOST_DIAGONALS = 100;
const DEEPEST_COLLECTION = 10;

const listOf = (value) => (Array.isArray(value) ? value : []);
const polygon = (coordinates) => ({ type: 'Polygon', coordinates });
const degrees = (value) => (typeof value === 'string' && value.trim() ? Number(value) : value);
const flatPoint = (point) => [degrees(point?.[0]), degrees(point?.[1])];
const isLoop = (line) =>
  listOf(line).length > 3 && samePoint(flatPoint(line[0]), flatPoint(line.at(-1)));

function polygonsIn(geometry, depth = 0) {
  const coordinates = listOf(geometry?.coordinates);
  switch (geometry?.type) {
    case 'Polygon':
      return [coordinates];
    case 'MultiPolygon':
      return coordinates.map(listOf);
    // Guidance systems save a boundary as the closed line that was driven.
    case 'LineString':
      return isLoop(coordinates) ? [[coordinates]] : [];
    case 'MultiLineString':
      return [coordinates.filter(isLoop)];
    case 'GeometryCollection':
      if (depth === DEEPEST_COLLECTION) return [];
      return listOf(geometry.geometries).flatMap((each) => polygonsIn(each, depth + 1));
    default:
      return [];
  }
}

const sized = (rings) => ({
  boundary: polygon(rings),
  problem: areaProblem(areaHaOf(polygon(rings))),
});

/** Points out of order cross so often that untangling them would take minutes, and then fail. */
function isScribble(rings) {
  const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);
  const edges = rings.flatMap((ring) => ring.slice(1).map((point, i) => distance(point, ring[i])));
  const box = bbox(polygon(rings));
  return sumBy(edges, (length) => length) > MOST_DIAGONALS * distance(box, box.slice(2));
}

function repair(rings) {
  if (isScribble(rings)) return [{ problem: 'crosses-itself' }];
  const before = areaHaOf(polygon(rings));
  const keepsArea = (parts, tolerance) =>
    Math.abs(sumBy(parts, ({ boundary }) => areaHaOf(boundary)) - before) < before * tolerance;
  const pieces = untangle(rings)
    .map(polygon)
    .map((boundary) => ({ boundary, problem: boundaryProblem(boundary), repaired: true }));

  // A hole may touch the outline or another hole.
  if (pieces.length === 1 && keepsArea(pieces, ROUNDING) && !isTangled(rings))
    return [sized(rings)];
  const large = pieces.filter(({ problem }) => problem !== 'too-small');
  if (!large.length) return [{ problem: 'too-small' }];
  return (
    [large, pieces].find((parts) => keepsArea(parts, REPAIR_TOLERANCE)) ?? [
      { problem: 'crosses-itself' },
    ]
  );
}

function partsOfPolygon(source) {
  const lines = source.map((ring) => listOf(ring).map(flatPoint));
  const hasPoint = (test) => lines.some((line) => line.some((point) => test(point[0], point[1])));
  if (hasPoint((x, y) => !Number.isFinite(x) || !Number.isFinite(y)))
    return [{ problem: 'bad-coordinates' }];
  if (hasPoint((x, y) => Math.abs(x) > 180 || Math.abs(y) > 90))
    return [{ problem: 'not-degrees' }];

  // Rounded first, so that every check is of what will be stored.
  const [outline, ...inner] = lines.map((line) => closeRing(line.map(roundPoint)));
  if (outline.length < 4) return [{ problem: 'too-few-points' }];
  const holes = inner.filter((ring) => ring.length >= 4);
  const rings = [outline, ...holes];
  if (hasTooManyPoints(rings)) return [{ problem: 'too-many-points' }];
  if (ringsMeet(rings)) return repair(rings);
  const firstPoints = holes.map(([point]) => point);
  return holds(outline, firstPoints) ? [sized(rings)] : nestRings(rings).map(sized);
}

/** Each separate piece of any GeoJSON geometry, as `{ boundary, repaired? }` or `{ problem }`. */
export function partsOf(geometry) {
  const polygons = polygonsIn(geometry).filter(([outline]) => listOf(outline).length);
  return polygons.length ? polygons.flatMap(partsOfPolygon) : [{ problem: 'no-boundary' }];
}

// Positions are [lon, lat], and bounds [west, south, east, north].
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

const METRES_PER_DEGREE = 111320;

/** Czechia to Bulgaria, for an account with nothing to show yet. */
export const DEFAULT_BOUNDS = [12, 41, 30, 51];

/** How long a degree of longitude is at this latitude, as a share of a degree of latitude. */
const lonShareAt = (lat) => Math.cos((lat * Math.PI) / 180);

const knownBounds = new WeakMap();

export function geometryBounds(geometry) {
  if (!knownBounds.has(geometry)) knownBounds.set(geometry, bbox(geometry, { recompute: true }));
  return knownBounds.get(geometry);
}

export function boundsOf(fields) {
  if (!fields.length) return DEFAULT_BOUNDS;
  const boxes = fields.map((field) => geometryBounds(field.boundary));
  return [Math.min, Math.min, Math.max, Math.max].map((outermost, side) =>
    outermost(...boxes.map((box) => box[side])),
  );
}

/** The square that reaches `metres` from the position on each side. */
export function boundsAround([lon, lat], metres) {
  const up = metres / METRES_PER_DEGREE;
  const across = up / lonShareAt(lat);
  return [lon - across, lat - up, lon + across, lat + up];
}

/** Grows or shrinks bounds about their middle. */
export function scaleBounds([west, south, east, north], factor) {
  const across = ((east - west) * (factor - 1)) / 2;
  const up = ((north - south) * (factor - 1)) / 2;
  return [west - across, south - up, east + across, north + up];
}

export const widthInMetres = ([west, south, east, north]) =>
  (east - west) * lonShareAt((south + north) / 2) * METRES_PER_DEGREE;

/** Metres east and north of an origin. Over a field, the ground is as good as flat. */
const offsetFrom = (origin, [lon, lat]) => [
  (lon - origin[0]) * lonShareAt(origin[1]) * METRES_PER_DEGREE,
  (lat - origin[1]) * METRES_PER_DEGREE,
];

export const metresBetween = (a, b) => Math.hypot(...offsetFrom(a, b));

/** An edge stops a centimetre short of its ends, so that beyond a corner the facing one is nearer. */
export function metresToEdge(position, from, to) {
  const [x, y] = offsetFrom(position, from);
  const [toX, toY] = offsetFrom(position, to);
  const [edgeX, edgeY] = [toX - x, toY - y];
  const length = Math.max(0.02, Math.hypot(edgeX, edgeY));
  const along = -(x * edgeX + y * edgeY) / length;
  const share = Math.min(length - 0.01, Math.max(0.01, along)) / length;
  return Math.hypot(x + edgeX * share, y + edgeY * share);
}

export const boundsMeet = (a, b) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
export const isWithin = (bounds, [lon, lat]) => boundsMeet(bounds, [lon, lat, lon, lat]);

/** The middle of the field's widest stretch at half its height: inside it, whatever its shape. */
export function centreOf({ boundary }) {
  const [west, south, , north] = geometryBounds(boundary);
  const lat = (south + north) / 2;
  const crossings = [];
  for (const ring of boundary.coordinates) {
    for (let i = 1; i < ring.length; i++) {
      const [from, to] = [ring[i - 1], ring[i]];
      if (from[1] > lat !== to[1] > lat)
        crossings.push(from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1]));
    }
  }
  crossings.sort((a, b) => a - b);

  let widest = { start: west, width: 0 };
  for (let i = 1; i < crossings.length; i += 2) {
    const width = crossings[i] - crossings[i - 1];
    if (width > widest.width) widest = { start: crossings[i - 1], width };
  }
  return [widest.start + widest.width / 2, lat];
}

/** The field at a position, if any. Where fields overlap, the smallest. */
export const fieldAt = (fields, position) =>
  fields
    .filter(
      ({ boundary }) =>
        isWithin(geometryBounds(boundary), position) && booleanPointInPolygon(position, boundary),
    )
    .sort((a, b) => a.areaHa - b.areaHa)[0];

/** Where the next field is likely to be: around the one added last, with room for a neighbour. */
export function boundsForNextField(fields) {
  if (!fields.length) return DEFAULT_BOUNDS;
  const latest = fields.reduce((a, b) => (b.createdAt > a.createdAt ? b : a));
  const side = Math.sqrt(latest.areaHa) * 100;
  return boundsAround(centreOf(latest), Math.max(400, side * 1.5));
}

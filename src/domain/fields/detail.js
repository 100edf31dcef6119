import { simplify } from '@turf/simplify';
import { boundsMeet, geometryBounds, scaleBounds } from './geometry.js';

const FEW_POINTS = 16;
// About a screen's worth of pixels: finer detail than this share of the view cannot be seen.
const STEPS_ACROSS = 1000;

const coarsened = new WeakMap();

function coarsenRing(ring, tolerance) {
  if (ring.length <= FEW_POINTS) return ring;
  const { coordinates } = simplify({ type: 'LineString', coordinates: ring }, { tolerance });
  if (coordinates.length >= 4) return coordinates;
  return [0, 1, 2, 3].map((third) => ring[Math.round(((ring.length - 1) * third) / 3)]);
}

/** The polygon without detail finer than about `degrees`. Near tolerances give the same object. */
function coarsen(polygon, degrees) {
  if (polygon.coordinates.every((ring) => ring.length <= FEW_POINTS)) return polygon;
  const tolerance = 2 ** Math.floor(Math.log2(degrees));
  if (!coarsened.has(polygon)) coarsened.set(polygon, new Map());
  const levels = coarsened.get(polygon);
  if (!levels.has(tolerance)) {
    const coordinates = polygon.coordinates.map((ring) => coarsenRing(ring, tolerance));
    levels.set(tolerance, { type: 'Polygon', coordinates });
  }
  return levels.get(tolerance);
}

/** The shapes in or near the view, each with only as much `geometry` as shows there. */
export function shapesInView(shapes, view) {
  const reach = scaleBounds(view, 3);
  const degrees = (view[2] - view[0]) / STEPS_ACROSS;
  return shapes
    .filter(({ geometry }) => boundsMeet(geometryBounds(geometry), reach))
    .map((shape) => ({ ...shape, geometry: coarsen(shape.geometry, degrees) }));
}

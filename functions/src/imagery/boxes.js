// A box is [west, south, east, north], or the same corners in projected metres.

export function boxAround(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    box[0] = Math.min(box[0], x);
    box[1] = Math.min(box[1], y);
    box[2] = Math.max(box[2], x);
    box[3] = Math.max(box[3], y);
  }
  return box;
}

export const ringsOf = ({ type, coordinates }) =>
  type === 'MultiPolygon' ? coordinates.flat() : coordinates;

/** `outer` may cross the antimeridian, where STAC puts its west above its east. */
export function contains(outer, [west, south, east, north]) {
  const sides = [west >= outer[0], east <= outer[2]];
  const across = outer[0] > outer[2] ? sides.some(Boolean) : sides.every(Boolean);
  return across && south >= outer[1] && north <= outer[3];
}

export const overlaps = (outer, [west, south, east, north]) =>
  contains(outer, [east, north, west, south]);

import { kinks } from '@turf/kinks';

const westToEast = (a, b) => a[0] - b[0] || a[1] - b[1];

/** Positive when the point lies north of an edge that runs east, and zero when it is in line. */
const sideOf = ({ from, to }, point) =>
  (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);

const straddles = (a, b) => sideOf(a, b.from) * sideOf(a, b.to) <= 0;

function edgesCross(a, b) {
  if (!a || !b || a.to === b.to || !straddles(a, b) || !straddles(b, a)) return false;
  const coordinates = [a, b].map(({ from, to }) => [from, to]);
  return kinks({ type: 'MultiLineString', coordinates }).features.length > 0;
}

function countSouthOf(point, edges) {
  let low = 0;
  let high = edges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sideOf(edges[middle], point) > 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function cornersOf(ring) {
  const count = ring.length - 1;
  return ring.slice(0, count).map((point, i) => ({
    point,
    before: ring[(i + count - 1) % count],
    after: ring[(i + 1) % count],
  }));
}

/**
 * Whether closed rings touch or cross, themselves or each other. Given a whole ring, `kinks` tries
 * every pair of edges, which takes a phone minutes on a boundary recorded by GPS. So a line sweeps
 * from west to east (Shamos and Hoey), and only edges that are neighbours on it are tried.
 */
export function ringsMeet(rings) {
  const corners = rings.flatMap(cornersOf).sort((a, b) => westToEast(a.point, b.point));
  const onSweep = [];

  return corners.some(({ point, before, after }, i) => {
    if (i > 0 && westToEast(corners[i - 1].point, point) === 0) return true;

    const starting = [];
    if (westToEast(point, before) < 0) starting.push({ from: point, to: before });
    if (westToEast(point, after) < 0) starting.push({ from: point, to: after });
    if (starting.length === 2 && sideOf(starting[0], after) < 0) starting.reverse();

    const at = countSouthOf(point, onSweep);
    let ending = 0;
    while (onSweep[at + ending] && sideOf(onSweep[at + ending], point) === 0) ending++;
    // A corner has two edges, so any more is another edge passing through it.
    if (starting.length + ending !== 2) return true;

    if (ending === 1) onSweep[at] = starting[0];
    else onSweep.splice(at, ending, ...starting);
    const north = at + starting.length;
    return (
      (at > 0 && edgesCross(onSweep[at - 1], onSweep[at])) ||
      (north > at && edgesCross(onSweep[north - 1], onSweep[north]))
    );
  });
}

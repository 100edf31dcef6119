// A boundary while it is drawn: `rings` that are not closed, the outline first and then its holes.
// A spot, `{ ring, index }`, names a point. Each change keeps the sketch `before` it, for undo.
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { boundaryProblem, closeRing, roundPoint } from './boundary.js';
import { ringsMeet } from './crossings.js';
import { metresBetween, metresToEdge } from './geometry.js';

/** The problems that leave a boundary with no inside to measure. */
export const TANGLED = ['crosses-itself', 'cuts-hole'];

export const startSketch = (boundary) => ({
  rings: boundary ? boundary.coordinates.map((ring) => closeRing(ring).slice(0, -1)) : [[]],
});

const pointAt = ({ rings }, { ring, index }) => rings[ring][index];
export const boundaryOf = ({ rings }) => ({ type: 'Polygon', coordinates: rings.map(closeRing) });

function splice(sketch, { ring, index }, removed, ...added) {
  const points = [...sketch.rings[ring]];
  points.splice(index, removed, ...added.map(roundPoint));
  const rings = sketch.rings
    .map((each, i) => (i === ring ? points : each))
    .filter((each, i) => i === 0 || each.length >= 3);
  return { rings, before: sketch };
}

export const movePoint = (sketch, spot, position) => splice(sketch, spot, 1, position);

/** A hole goes once it has fewer than three points. */
export const deletePoint = (sketch, spot) => splice(sketch, spot, 1);

export const insertPoint = (sketch, spot, position) => ({
  ...splice(sketch, spot, 0, position),
  newest: spot,
});

export const spotAtEnd = ({ rings }) => ({ ring: 0, index: rings[0].length });

/** The spot that puts a new point on the nearest edge of the outline. */
export function spotOnNearestEdge({ rings: [outline] }, position) {
  const distances = outline.map((point, i) =>
    metresToEdge(position, point, outline[(i + 1) % outline.length]),
  );
  const least = distances.reduce((a, b) => Math.min(a, b), Infinity);
  return { ring: 0, index: distances.indexOf(least) + 1 };
}

/** Whether a tap is the second half of a double tap. */
export const repeatsNewest = (sketch, position, metres) =>
  !!sketch.newest && metresBetween(pointAt(sketch, sketch.newest), position) <= metres;

/** `boundaryProblem`, and whether an edit of the `original` has cut into a hole or left one out. */
export function drawingProblem(boundary, original) {
  const problem = boundaryProblem(boundary);
  const [outline, ...holes] = boundary.coordinates;
  if (!holes.length || (problem && problem !== 'too-small')) return problem;

  const meet = ringsMeet(boundary.coordinates);
  // An imported hole may touch the outline, and then only its points can be checked.
  if (meet && !ringsMeet(original.coordinates)) return 'cuts-hole';
  const ground = { type: 'Polygon', coordinates: [outline] };
  const probes = meet ? holes.flat() : holes.map(([first]) => first);
  return probes.every((point) => booleanPointInPolygon(point, ground)) ? problem : 'cuts-hole';
}

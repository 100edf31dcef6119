import { isWithin, metresBetween } from './geometry.js';

export const MAX_CORNERS = 60;
// Lengths on the screen, in points.
const CROWDED_GAP = 36;
const ROOMY_EDGE = 80;

/** Keeps corners that are `gap` apart along the ring, and widens the gap until few are left. */
function spaceOut(corners, gap) {
  if (corners.length <= MAX_CORNERS) return corners;
  const kept = [corners[0]];
  for (const corner of corners)
    if (metresBetween(kept.at(-1).position, corner.position) >= gap) kept.push(corner);
  return spaceOut(kept, gap * 1.5);
}

/**
 * The `corners` and edge `midpoints` to offer in a view, each `{ ring, index, position }`. Where
 * thousands of points crowd it, some are `hidden` until the user zooms in.
 */
export function handlesInView({ rings }, view, metresPerPoint) {
  const inView = [];
  const midpoints = [];
  rings.forEach((points, ring) =>
    points.forEach((position, index) => {
      if (isWithin(view, position)) inView.push({ ring, index, position });
      const next = points[(index + 1) % points.length];
      if (points.length < 3 || metresBetween(position, next) < ROOMY_EDGE * metresPerPoint) return;
      const middle = [(position[0] + next[0]) / 2, (position[1] + next[1]) / 2];
      if (isWithin(view, middle)) midpoints.push({ ring, index: index + 1, position: middle });
    }),
  );
  const corners = spaceOut(inView, CROWDED_GAP * metresPerPoint);
  const hidden = inView.length - corners.length;
  return { corners, midpoints: hidden ? [] : midpoints, hidden };
}

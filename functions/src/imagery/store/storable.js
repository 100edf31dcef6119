import { crc32 } from 'node:zlib';
import simplify from 'simplify-js';
import { boxAround } from '../boxes.js';

// About 500 kB as text: well inside a document, and as much as a phone's map can draw.
const MAX_ZONE_POINTS = 20000;
const FIRST_TOLERANCE_DEGREES = 0.00005;

const pointsIn = (zones) => zones.flat().reduce((count, ring) => count + ring.length, 0);

function coarserRing(ring, tolerance) {
  const [west, south, east, north] = boxAround(ring);
  if (Math.max(east - west, north - south) < 8 * tolerance) return null;
  const points = simplify(
    ring.map(([x, y]) => ({ x, y })),
    tolerance,
    true,
  );
  return points.length > 3 ? points.map(({ x, y }) => [x, y]) : null;
}

/** Outlines that are too detailed to store are smoothed, and lose their smallest zones and holes. */
function withinPointLimit(exact) {
  let zones = exact;
  for (let tolerance = FIRST_TOLERANCE_DEGREES; pointsIn(zones) > MAX_ZONE_POINTS; tolerance *= 1.3)
    zones = zones
      .map((rings) => rings.map((ring) => coarserRing(ring, tolerance)))
      .filter(([outer]) => outer)
      .map((rings) => rings.filter(Boolean));
  return zones;
}

/** A computed scene in the shape that Firestore takes. `tileKey` changes with its content. */
export function storableScene({
  png,
  problemZones,
  bounds,
  fieldId,
  isSample,
  isPartial,
  ...stats
}) {
  const coordinates = withinPointLimit(problemZones.coordinates);
  const zones = JSON.stringify({ ...problemZones, coordinates });
  const tileKey = crc32(zones, crc32(png)).toString(36);
  return {
    summary: { ...stats, tileKey, ...(isPartial && { isPartial }) },
    png,
    zones,
    bounds,
    isSample,
    bytes: png.length + zones.length,
  };
}

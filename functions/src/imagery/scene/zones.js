import { scratch } from '../raster/scratch.js';

const DROP_BELOW_MEAN = 0.15;
const MIN_ZONE_M2 = 500;

const borrowLabels = scratch(Int32Array);
const borrowMarks = scratch(Uint8Array);

const rounded = (degrees) => Math.round(degrees * 1e6) / 1e6;

/** Each group of edge-joined pixels below a limit, as its indexes, with the top left one first. */
function findPatches({ ndvi, spans, width, limit, labels }) {
  const patches = [];
  const steps = [-width, -1, 1, width];
  for (let s = 0; s < spans.length; s += 2)
    for (let first = spans[s]; first < spans[s + 1]; first++) {
      if (!(ndvi[first] < limit) || labels[first]) continue;
      const patch = [first];
      labels[first] = first;
      for (const pixel of patch)
        for (const step of steps)
          if (ndvi[pixel + step] < limit && !labels[pixel + step]) {
            labels[pixel + step] = first;
            patch.push(pixel + step);
          }
      patches.push(patch);
    }
  return patches;
}

/**
 * The corners of the ring that starts eastwards along a pixel's top edge, with the patch on its
 * right. A corner has the index of the pixel to its south-east. Where two of the patch's pixels
 * meet at a corner it turns left, so that no ring touches itself, which GeoJSON readers refuse.
 */
function traceRing(start, { width, labels, traced }) {
  const label = labels[start];
  // East, south, west and north.
  const forward = [1, width, -1, -width];
  const aheadRight = [0, -1, -width - 1, -width];
  const corners = [];
  let at = start;
  let heading = 0;
  do {
    if (heading === 0) traced[at] = 1;
    at += forward[heading];
    const leftward = (heading + 3) % 4;
    if (labels[at + aheadRight[leftward]] === label) heading = leftward;
    else if (labels[at + aheadRight[heading]] !== label) heading = (heading + 1) % 4;
    else continue;
    corners.push(at);
  } while (at !== start || heading !== 0);
  return corners;
}

/** A scene's problem zones and their area. `ndvi` is NaN wherever a pixel is not seen. */
export function findZones(ndvi, mean, { grid: { width, size }, spans, toLonLat }) {
  const labels = borrowLabels(ndvi.length);
  const traced = borrowMarks(ndvi.length);
  const zones = findPatches({ ndvi, spans, width, limit: mean - DROP_BELOW_MEAN, labels }).filter(
    (patch) => patch.length * size ** 2 >= MIN_ZONE_M2,
  );

  function positionOf(corner) {
    const point = toLonLat(corner % width, Math.floor(corner / width));
    return [rounded(point[0]), rounded(point[1])];
  }

  function outline(zone) {
    const rings = [];
    for (const pixel of zone) {
      if (labels[pixel - width] === labels[pixel] || traced[pixel]) continue;
      const corners = traceRing(pixel, { width, labels, traced });
      // GeoJSON closes its rings, and winds the outer one anticlockwise.
      rings.push([...corners, corners[0]].reverse().map(positionOf));
    }
    return rings;
  }

  return {
    problemZones: { type: 'MultiPolygon', coordinates: zones.map(outline) },
    problemAreaHa: (zones.reduce((sum, zone) => sum + zone.length, 0) * size ** 2) / 10000,
  };
}

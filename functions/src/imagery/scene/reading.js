import { findZones } from './zones.js';

// Sentinel-2's scene classes 4 to 6: vegetation, bare soil and water.
const isGround = (sceneClass) => sceneClass >= 4 && sceneClass <= 6;

const rounded = (value, decimals) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** One field on one date, filled from one image or more. `ndvi` is NaN where nothing is seen. */
export function createReading(footprint) {
  const length = footprint.grid.width * footprint.grid.height;
  return {
    footprint,
    ndvi: new Float64Array(length).fill(NaN),
    hasData: new Uint8Array(length),
    missing: footprint.pixelCount,
    isSample: false,
  };
}

/** Fills the pixels that have no data yet. */
export function addBands(reading, { red, nir, classes, offset, isSample }) {
  const { ndvi, hasData } = reading;
  const { spans } = reading.footprint;
  let added = 0;
  for (let s = 0; s < spans.length; s += 2)
    for (let i = spans[s]; i < spans[s + 1]; i++) {
      if (hasData[i] || !red[i] || !nir[i] || !classes[i]) continue;
      hasData[i] = 1;
      added++;
      if (!isGround(classes[i])) continue;
      const visible = Math.max(red[i] - offset, 1);
      const infrared = Math.max(nir[i] - offset, 1);
      ndvi[i] = (infrared - visible) / (infrared + visible);
    }
  reading.missing -= added;
  if (added && isSample) reading.isSample = true;
}

function statsOf(ndvi, spans) {
  let seen = 0;
  let sum = 0;
  let min = 1;
  let max = -1;
  for (let s = 0; s < spans.length; s += 2)
    for (let i = spans[s]; i < spans[s + 1]; i++) {
      const value = ndvi[i];
      if (Number.isNaN(value)) continue;
      seen++;
      sum += value;
      if (value < min) min = value;
      if (value > max) max = value;
    }
  return { seen, mean: sum / seen, min, max };
}

export function sceneFrom({ footprint, ndvi, missing, isSample }) {
  const { seen, mean, min, max } = statsOf(ndvi, footprint.spans);
  const stat = (value) => (seen ? rounded(value, 4) : null);
  return {
    cloudPct: rounded(100 - (100 * seen) / footprint.pixelCount, 2),
    meanNdvi: stat(mean),
    minNdvi: stat(min),
    maxNdvi: stat(max),
    ...findZones(ndvi, mean, footprint),
    isPartial: missing > 0,
    isSample,
    png: footprint.paint(ndvi, seen),
  };
}

import { randomLcg } from 'd3-random';
import dayjs from 'dayjs';
import { LRUCache } from 'lru-cache';
import { createNoise2D } from 'simplex-noise';
import { LON_LAT, reprojector, toPixel } from '../../../functions/src/imagery/raster/grid.js';
import { spansInside } from '../../../functions/src/imagery/raster/spans.js';
import { remember } from '../../../functions/src/imagery/remember.js';
import { DEMO_CENTRE, generateFarm } from '../../demo/generateFarm.js';
import { BARE_SOIL, greenness } from './growth.js';

const OFFSET = 1000;
const CLASS = { shadow: 3, vegetation: 4, soil: 5, cloud: 9 };

const noise = createNoise2D(randomLcg(7));
const today = dayjs();
const farm = generateFarm({ today: today.format('YYYY-MM-DD') });

// What each parcel grows. Parcel 0 is all the land outside the demo farm.
const SEASONS = [
  [-1, 0, 1].map((step) => ({ crop: 'winter-wheat', year: today.year() + step })),
  ...farm.fields.map(({ id }) => farm.seasons.filter(({ fieldId }) => fieldId === id).slice(-2)),
];

const greennessOn = remember((date) =>
  SEASONS.map((seasons) => Math.max(...seasons.map((season) => greenness(season, date)))),
);

export const utmZoneAt = ([lon, lat]) =>
  (lat < 0 ? 32701 : 32601) + (Math.floor((lon + 180) / 6) % 60);

function parcelsIn(grid) {
  const parcels = new Uint8Array(grid.width * grid.height);
  if (grid.epsg !== utmZoneAt(DEMO_CENTRE)) return parcels;
  const project = reprojector(LON_LAT, grid.epsg);
  for (const [i, { boundary }] of farm.fields.entries()) {
    const ring = boundary.coordinates[0].map((point) => toPixel(grid, project(point)));
    const spans = spansInside([ring], grid.width, grid.height);
    for (let s = 0; s < spans.length; s += 2) parcels.fill(i + 1, spans[s], spans[s + 1]);
  }
  return parcels;
}

function overGrid({ left, top, size, width, height }, valueAt) {
  const values = new Float32Array(width * height);
  for (let i = 0; i < values.length; i++)
    values[i] = valueAt(left + (i % width) * size, top - Math.floor(i / width) * size);
  return values;
}

/** How well crops do on this spot, from about 0.3 in a wet hollow to 1. */
function vigourAt(x, y) {
  const texture = noise(x / 45, y / 45);
  const soil = noise(x / 330, y / 330) + 0.08 * texture;
  const weakness = Math.min(Math.max((soil - 0.58) / 0.16, 0), 1);
  return 0.96 - 0.05 * soil + 0.015 * texture - 0.6 * weakness;
}

const grounds = new LRUCache({
  max: 400,
  memoMethod: (_key, _old, { context: grid }) => ({
    parcels: parcelsIn(grid),
    vigour: overGrid(grid, vigourAt),
  }),
});

/** The bands of a 10 m grid on a date, with about `cloud` (0 to 1) of the sky covered. */
export function paintBands(grid, date, cloud) {
  const { parcels, vigour } = grounds.memo(JSON.stringify(grid), { context: grid });
  const green = greennessOn(date);
  const drift = Date.parse(date) / 1e8;
  const sky = overGrid(grid, (x, y) =>
    cloud % 1
      ? 0.5 + 0.42 * noise(x / 1500 + drift, y / 1100) + 0.08 * noise(x / 240, y / 240)
      : 0.5,
  );
  const [red, nir] = [new Uint16Array(sky.length), new Uint16Array(sky.length)];
  const classes = new Uint8Array(sky.length);
  for (let i = 0; i < sky.length; i++) {
    const isCloud = sky[i] < cloud;
    const ndvi = isCloud
      ? 0.02
      : 0.06 * vigour[i] + 0.09 + (green[parcels[i]] - BARE_SOIL) * vigour[i];
    const brightness = isCloud ? 6000 : 1700 + 700 * ndvi;
    red[i] = OFFSET + brightness * (1 - ndvi);
    nir[i] = OFFSET + brightness * (1 + ndvi);
    classes[i] = ndvi > 0.3 ? CLASS.vegetation : CLASS.soil;
    if (sky[i] < cloud + 0.03) classes[i] = isCloud ? CLASS.cloud : CLASS.shadow;
  }
  return { red, nir, scl: classes };
}

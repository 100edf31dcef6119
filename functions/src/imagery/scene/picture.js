import { HIDDEN_PIXEL_COLOUR, ndviColour } from '@fieldturn/contract';
import { LON_LAT, WEB_MERCATOR, reprojector, toPixel } from '../raster/grid.js';
import { scratch } from '../raster/scratch.js';
import { spansInside } from '../raster/spans.js';
import { approximate, planWarp, warp } from '../raster/warp.js';
import { paletteEncoder } from './png.js';

// Maps blur an overlay as they enlarge it, so a small field gets several pixels for each real one.
const LONG_SIDE = { least: 128, most: 2048 };

const HIDDEN = 1;
const FIRST_SHADE = 2;
const SHADE_STEPS = 50;
const shades = Array.from({ length: SHADE_STEPS + 1 }, (_, i) => ndviColour(i / SHADE_STEPS));
const encode = paletteEncoder(['#000000', HIDDEN_PIXEL_COLOUR, ...shades]);
const borrowColours = scratch(Uint16Array);
const borrowRows = scratch(Uint8Array);

/**
 * Pairs of a pixel just outside the field and a neighbour inside. The boundary cuts through such
 * pixels; their own values mix in hedges and tracks, so they take the neighbour's colour.
 */
function rimOf({ width, height }, spans) {
  const taken = new Uint8Array(width * height);
  for (let s = 0; s < spans.length; s += 2) taken.fill(1, spans[s], spans[s + 1]);
  const pairs = [];
  for (const step of [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1])
    for (let s = 0; s < spans.length; s += 2)
      for (let i = spans[s]; i < spans[s + 1]; i++)
        if (!taken[i + step]) {
          taken[i + step] = 1;
          pairs.push(i + step, i);
        }
  return new Int32Array(pairs);
}

function shade(ndvi, spans, rim) {
  const colours = borrowColours(ndvi.length);
  for (let s = 0; s < spans.length; s += 2)
    for (let i = spans[s]; i < spans[s + 1]; i++)
      colours[i] = Number.isNaN(ndvi[i])
        ? HIDDEN
        : FIRST_SHADE + Math.max(ndvi[i], 0) * SHADE_STEPS + 0.5;
  for (let r = 0; r < rim.length; r += 2) colours[rim[r]] = colours[rim[r + 1]];
  return colours;
}

/** A function from NDVI on the field's grid to a Web Mercator PNG that fills the field's bounds. */
export function createPainter({ rings, bounds, grid, spans }) {
  const toMercator = reprojector(LON_LAT, WEB_MERCATOR);
  const [west, south] = toMercator(bounds);
  const [east, north] = toMercator(bounds.slice(2));
  const [across, down] = [east - west, north - south];
  const longSide = Math.min(Math.max(grid.width, grid.height, LONG_SIDE.least), LONG_SIDE.most);
  const [width, height] = [across, down].map((metres) =>
    Math.ceil(longSide * (metres / Math.max(across, down))),
  );

  // The picture is drawn from column 1, which leaves each row its filter byte.
  const stride = width + 1;
  const toPicture = ([x, y]) => [1 + ((x - west) / across) * width, ((north - y) / down) * height];
  const fromPicture = ([x, y]) => [west + ((x - 1) / width) * across, north - (y / height) * down];
  const toImage = reprojector(WEB_MERCATOR, grid.epsg);
  const outline = rings.map((ring) => ring.map((point) => toPicture(toMercator(point))));
  const plan = planWarp(
    { spans: spansInside(outline, stride, height), width: stride },
    approximate((point) => toPixel(grid, toImage(fromPicture(point))), stride, height),
  );
  const rim = rimOf(grid, spans);

  function paint(ndvi) {
    const rows = warp(plan, shade(ndvi, spans, rim), grid.width, borrowRows(stride * height));
    return encode(rows, width, height);
  }

  // Many of a year's dates are all cloud, and those share one picture.
  let allHidden;
  return (ndvi, seenCount) => (seenCount ? paint(ndvi) : (allHidden ??= paint(ndvi)));
}

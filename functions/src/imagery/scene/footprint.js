import { boxAround } from '../boxes.js';
import {
  LON_LAT,
  fromPixel,
  gridAround,
  pixelMapping,
  reprojector,
  toPixel,
} from '../raster/grid.js';
import { spansInside } from '../raster/spans.js';
import { approximate, planWarp, warp } from '../raster/warp.js';
import { remember } from '../remember.js';
import { createPainter } from './picture.js';

// The widest field fits with room to turn. More means that an image's resolution is wrong.
const MAX_GRID_PIXELS = 5000 ** 2;

/** How to bring a band of another lattice, such as the 20 m classes, onto the field's pixels. */
function planResampling(grid, spans, band) {
  const { width, height } = grid;
  const corners = [0, width].flatMap((x) => [0, height].map((y) => [x, y]));
  const window = gridAround(band, boxAround(corners.map(pixelMapping(grid, band))));
  const plan = planWarp({ spans, width }, approximate(pixelMapping(grid, window), width, height));
  return { window, plan };
}

/** All that depends on a field and the pixel lattice of an image, but not on the date. */
export function createFootprint({ rings, bounds }, image) {
  const project = reprojector(LON_LAT, image.epsg);
  const projected = rings.map((ring) => ring.map(project));
  const pixelsIn = (target) => projected.map((ring) => ring.map((at) => toPixel(target, at)));
  const grid = gridAround(image, boxAround(pixelsIn(image).flat()));
  const { width, height } = grid;
  if (!(width * height <= MAX_GRID_PIXELS)) throw new Error('The field does not fit the image');
  const spans = spansInside(pixelsIn(grid), width, height);
  const unproject = reprojector(image.epsg, LON_LAT);
  const resamplingFor = remember(
    (band) => planResampling(grid, spans, band),
    (band) => band.lattice,
  );

  return {
    grid,
    spans,
    pixelCount: spans.reduce((count, at, i) => count + (i % 2 ? at : -at), 0),
    toLonLat: approximate((pixel) => unproject(fromPixel(grid, pixel)), width, height),
    paint: createPainter({ rings, bounds, grid, spans }),

    /** A band's values at the field's pixels. */
    sample(band, read, ArrayType = Uint16Array) {
      if (band.lattice === image.lattice) return read(band, grid);
      const { window, plan } = resamplingFor(band);
      return read(band, window).then((values) =>
        warp(plan, values, window.width, new ArrayType(width * height)),
      );
    },
  };
}

import { fromPixel, toPixel } from '../raster/grid.js';

// With the offset in the pixels, hardly any red value lies this far below it.
const DARK_MARGIN = 100;
const DARK_SHARE = 0.005;
const SAMPLE_SIDE = 512;

/** The square of an image, 5 km wide, in which the middle of a field's grid lies. */
export function surroundingsOf(grid, image) {
  const middle = toPixel(image, fromPixel(grid, [grid.width / 2, grid.height / 2]));
  const corner = [image.width, image.height].map((limit, axis) => {
    const inImage = Math.min(Math.max(middle[axis], 0), limit - 1);
    return Math.floor(inImage / SAMPLE_SIDE) * SAMPLE_SIDE;
  });
  const [left, top] = fromPixel(image, corner);
  return { left, top, width: SAMPLE_SIDE, height: SAMPLE_SIDE };
}

/** Dark pixels prove that an offset is absent. Bright ones prove nothing, so then it stands. */
export function confirmedOffset(offset, red) {
  let withData = 0;
  let dark = 0;
  for (const value of red) {
    if (value) withData++;
    if (value && value < offset - DARK_MARGIN) dark++;
  }
  return dark > withData * DARK_SHARE ? 0 : offset;
}

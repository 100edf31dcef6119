import { PNG } from 'pngjs';
import { number, object } from 'yup';

// Past this, RainViewer answers with a picture of an error.
const MAX_ZOOM = 7;
const TILE_PX = 512;
const OPACITY = 0.7;
const PNG_SIZE_OFFSETS = [16, 20];

const whole = number().required().integer().min(0);

export const tileSchema = object({ z: whole.max(MAX_ZOOM), x: whole, y: whole })
  .required()
  .strict()
  .test('on-the-map', (tile) => Math.max(tile.x, tile.y) < 2 ** tile.z);

/** Colour scheme 2, smoothed, with snow in the colours of rain. */
export const tileUrl = (frame, { z, x, y }) => `${frame.url}/${TILE_PX}/${z}/${x}/${y}/2/1_0.png`;

/** The tile as a see-through data URI, since Android ignores an overlay's opacity. */
export function seeThroughTile(bytes) {
  // Checked first, because a small file can unpack into a huge picture.
  if (PNG_SIZE_OFFSETS.some((offset) => bytes.readUInt32BE(offset) !== TILE_PX))
    throw new Error('The tile is not a PNG of the size asked for');
  const { width, height, data } = PNG.sync.read(bytes);
  for (let alpha = 3; alpha < data.length; alpha += 4) data[alpha] *= OPACITY;
  // Radar has few colours in long runs, which pack best unfiltered.
  const png = PNG.sync.write(
    { width, height, data },
    { filterType: 0, deflateStrategy: 0, deflateLevel: 6 },
  );
  return `data:image/png;base64,${png.toString('base64')}`;
}

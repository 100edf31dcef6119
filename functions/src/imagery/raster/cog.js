import { GeoTIFF } from 'geotiff';
import { blockDecoder } from './decode.js';
import { isUtm, latticeOf } from './grid.js';

// A COG starts with its directories, so one request opens it.
const HEAD_BYTES = 2 ** 15;
const MAX_BLOCK_PIXELS = 4096 ** 2;
const PIXEL_IS_POINT = 2;

const bufferOf = (bytes) =>
  (bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)).buffer;

async function openByteSource(http, url) {
  const get = (offset, length) =>
    http.get(url, {
      responseType: 'arraybuffer',
      headers: { Range: `bytes=${offset}-${offset + length - 1}`, 'Accept-Encoding': 'identity' },
    });
  const head = await get(0, HEAD_BYTES);
  const hasWholeFile = head.status === 200 || head.data.length < HEAD_BYTES;

  async function read({ offset, length }) {
    if (hasWholeFile || offset + length <= HEAD_BYTES)
      return bufferOf(head.data.subarray(offset, offset + length));
    const { status, data } = await get(offset, length);
    return bufferOf(status === 200 ? data.subarray(offset, offset + length) : data);
  }

  return { fetch: (slices) => Promise.all(slices.map(read)) };
}

function gridOf(image, statedEpsg) {
  const keys = image.getGeoKeys();
  const epsg = [keys?.ProjectedCSTypeGeoKey, statedEpsg].find(isUtm);
  if (!epsg) throw new Error('The image is not on a UTM grid');
  const [x, y] = image.getOrigin();
  const [size] = image.getResolution();
  const toCorner = keys?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? size / 2 : 0;
  const [width, height] = [image.getWidth(), image.getHeight()];
  return { epsg, left: x - toCorner, top: y + toCorner, size, width, height };
}

/** One band of a GeoTIFF on the web: its grid, and a way to read a block of its pixels. */
export async function openCog(http, url, statedEpsg) {
  const image = await (await GeoTIFF.fromSource(await openByteSource(http, url))).getImage();
  const [blockWidth, blockHeight] = [image.getTileWidth(), image.getTileHeight()];
  if (!(blockWidth * blockHeight > 0 && blockWidth * blockHeight <= MAX_BLOCK_PIXELS))
    throw new Error('The image is not divided into blocks of a readable size');
  const grid = gridOf(image, statedEpsg);
  const readBlock = blockDecoder(image);
  return { ...grid, lattice: latticeOf(grid), url, blockWidth, blockHeight, readBlock };
}

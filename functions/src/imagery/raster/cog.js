import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { GeoTIFF } from 'geotiff';

// A COG starts with its directories, so one request opens it.
const HEAD_BYTES = 2 ** 15;
const MAX_BLOCK_PIXELS = 4096 ** 2;
const DEFLATE = [8, 32946];
const USER_DEFINED_CRS = 32767;

const inflate = promisify(zlib.inflate);

const copyOf = (bytes) => new Uint8Array(bytes).buffer;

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
      return copyOf(head.data.subarray(offset, offset + length));
    const { status, data } = await get(offset, length);
    return copyOf(status === 200 ? data.subarray(offset, offset + length) : data);
  }

  return { fetch: (slices) => Promise.all(slices.map(read)) };
}

function undoRowDifferences(pixels, width) {
  for (let row = 0; row < pixels.length; row += width)
    for (let i = row, sum = 0; i < row + width; i++) pixels[i] = sum = (sum + pixels[i]) | 0;
}

/** Sentinel-2's usual layout goes through zlib, off the main thread; any other through geotiff.js. */
function blockReader(image) {
  const [width, height] = [image.getTileWidth(), image.getTileHeight()];
  const tags = image.getFileDirectory();
  const predictor = tags.getValue('Predictor') ?? 1;
  const bytes = (width * height * image.getBitsPerSample()) / 8;
  const isUsual =
    DEFLATE.includes(tags.getValue('Compression')) &&
    [8, 16].includes(image.getBitsPerSample()) &&
    image.getSamplesPerPixel() === 1 &&
    image.getSampleFormat() === 1 &&
    image.littleEndian;

  if (!isUsual)
    return (x, y) =>
      image.readRasters({
        window: [x * width, y * height, (x + 1) * width, (y + 1) * height],
        samples: [0],
        interleave: true,
      });

  const limits = { chunkSize: bytes + zlib.constants.Z_MIN_CHUNK, maxOutputLength: bytes };
  const decoder = { decode: async (packed) => copyOf(await inflate(packed, limits)) };
  return async (x, y) => {
    const pixels = image.getArrayForSample(0, (await image.getTileOrStrip(x, y, 0, decoder)).data);
    if (predictor === 2) undoRowDifferences(pixels, width);
    return pixels;
  };
}

/** One band of a GeoTIFF on the web: its grid, and a way to read a block of its pixels. */
export async function openCog(http, url) {
  const image = await (await GeoTIFF.fromSource(await openByteSource(http, url))).getImage();
  const [blockWidth, blockHeight] = [image.getTileWidth(), image.getTileHeight()];
  if (!(blockWidth * blockHeight > 0 && blockWidth * blockHeight <= MAX_BLOCK_PIXELS))
    throw new Error('The image is not divided into blocks of a readable size');
  const [left, top] = image.getOrigin();
  const epsg = image.getGeoKeys()?.ProjectedCSTypeGeoKey;
  return {
    url,
    epsg: epsg === USER_DEFINED_CRS ? undefined : epsg,
    left,
    top,
    size: image.getResolution()[0],
    width: image.getWidth(),
    height: image.getHeight(),
    blockWidth,
    blockHeight,
    readBlock: blockReader(image),
  };
}

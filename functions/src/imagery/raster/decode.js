// A block is a function `(top, bottom) => pixels`: all its pixels, of which those rows are ready.
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const DEFLATE = [8, 32946];
const ROW_DIFFERENCES = 2;

const inflate = promisify(zlib.inflate);

function addUpRow(pixels, start, end, mask) {
  for (let i = start, sum = 0; i < end; i++) pixels[i] = sum = (sum + pixels[i]) & mask;
}

// Fields cover a small part of a block, so a row is added up only when one needs it.
function fromDifferences(pixels, width, bits) {
  const isReady = new Uint8Array(pixels.length / width);
  return (top, bottom) => {
    for (let row = top; row < bottom; row++)
      if (!isReady[row]) addUpRow(pixels, row * width, (row + 1) * width, (1 << bits) - 1);
    isReady.fill(1, top, bottom);
    return pixels;
  };
}

/** Sentinel-2's usual layout goes through zlib, off the main thread; any other through geotiff.js. */
export function blockDecoder(image) {
  const [width, height] = [image.getTileWidth(), image.getTileHeight()];
  const bits = image.getBitsPerSample();
  const tags = image.getFileDirectory();
  const hasDifferences = tags.getValue('Predictor') === ROW_DIFFERENCES;
  // geotiff.js would add these up in the wrong byte order, and give wrong pixels without a word.
  if (hasDifferences && !image.littleEndian)
    throw new Error('The image is big-endian with a predictor');
  const bytes = (width * height * bits) / 8;
  const limits = { chunkSize: bytes + zlib.constants.Z_MIN_CHUNK, maxOutputLength: bytes };
  const inflater = { decode: (packed) => inflate(packed, limits) };

  async function decodeUsual(x, y) {
    const { data } = await image.getTileOrStrip(x, y, 0, inflater);
    // A sparse file leaves its empty blocks out.
    const raw = Buffer.isBuffer(data) ? data : Buffer.alloc(bytes);
    const pixels =
      bits === 8
        ? new Uint16Array(raw)
        : new Uint16Array(raw.buffer, raw.byteOffset, raw.length / 2);
    return hasDifferences ? fromDifferences(pixels, width, bits) : () => pixels;
  }

  async function decodeAny(x, y) {
    const window = [x * width, y * height, (x + 1) * width, (y + 1) * height];
    const [values] = await image.readRasters({ window, samples: [0] });
    const pixels = new Uint16Array(values.map((value) => Math.max(value, 0)));
    return () => pixels;
  }

  const isUsual =
    DEFLATE.includes(tags.getValue('Compression')) &&
    [8, 16].includes(bits) &&
    image.getSamplesPerPixel() === 1 &&
    image.getSampleFormat() === 1 &&
    image.littleEndian;
  return isUsual ? decodeUsual : decodeAny;
}

// pngjs writes only true colour. With a palette a tile is a quarter of the bytes to compress.
import { constants, crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_PALETTE = [8, 3];
// Most tiles fit one such chunk, which Node takes from a pool instead of allocating it.
const PACKING = { level: constants.Z_BEST_SPEED, chunkSize: 4000 };

function chunk(type, data) {
  const bytes = Buffer.allocUnsafe(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4);
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), data.length + 8);
  return bytes;
}

/**
 * Encodes pictures in these hex colours, of which the first is transparent. `rows` holds an index
 * for each pixel, and a zero (PNG's "no filter") before each row.
 */
export function paletteEncoder(colours) {
  const palette = chunk('PLTE', Buffer.from(colours.join('').replaceAll('#', ''), 'hex'));
  const transparency = chunk('tRNS', [0]);
  const end = chunk('IEND', []);
  return (rows, width, height) => {
    const header = Buffer.alloc(13);
    header.writeUInt32BE(width);
    header.writeUInt32BE(height, 4);
    header.set(EIGHT_BIT_PALETTE, 8);
    const pixels = chunk('IDAT', deflateSync(rows, PACKING));
    return Buffer.concat([SIGNATURE, chunk('IHDR', header), palette, transparency, pixels, end]);
  };
}

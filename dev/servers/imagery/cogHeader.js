// geotiff.js writes neither blocks nor compression, and this header must exist before the pixels.
const SHORT = { code: 3, Values: Uint16Array };
const LONG = { code: 4, Values: Uint32Array };
const DOUBLE = { code: 12, Values: Float64Array };
const ENTRY_BYTES = 12;
const TILE_OFFSETS = 324;

/** The start of a one-band, DEFLATE, little-endian COG, whose blocks follow it row by row. */
export function cogHeader({ grid, block, bits, predictor = 1, byteCounts }) {
  const { epsg, left, top, size, width, height } = grid;
  const tags = [
    [256, LONG, [width]],
    [257, LONG, [height]],
    [258, SHORT, [bits]],
    [259, SHORT, [8]], // compression
    [262, SHORT, [1]], // black is zero
    [277, SHORT, [1]], // samples per pixel
    [317, SHORT, [predictor]],
    [322, SHORT, [block]],
    [323, SHORT, [block]],
    [TILE_OFFSETS, LONG, byteCounts],
    [325, LONG, byteCounts],
    [33550, DOUBLE, [size, size, 0]],
    [33922, DOUBLE, [0, 0, 0, left, top, 0]],
    [34735, SHORT, [1, 1, 0, 3, 1024, 0, 1, 1, 1025, 0, 1, 1, 3072, 0, 1, epsg]], // geo keys
  ].map(([tag, { code, Values }, values]) => ({ tag, code, values: Values.from(values) }));

  let free = 14 + tags.length * ENTRY_BYTES;
  const header = Buffer.alloc(tags.reduce((sum, { values }) => sum + values.byteLength, free));
  const offsets = tags.find(({ tag }) => tag === TILE_OFFSETS).values;
  for (const i of offsets.keys())
    offsets[i] = i ? offsets[i - 1] + byteCounts[i - 1] : header.length;

  header.write('49492a0008000000', 'hex');
  header.writeUInt16LE(tags.length, 8);
  for (const [i, { tag, code, values }] of tags.entries()) {
    const entry = 10 + i * ENTRY_BYTES;
    const fitsInEntry = values.byteLength <= 4;
    header.writeUInt16LE(tag, entry);
    header.writeUInt16LE(code, entry + 2);
    header.writeUInt32LE(values.length, entry + 4);
    header.set(new Uint8Array(values.buffer), fitsInEntry ? entry + 8 : free);
    if (fitsInEntry) continue;
    header.writeUInt32LE(free, entry + 8);
    free += values.byteLength;
  }
  return header;
}

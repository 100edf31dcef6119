import { LRUCache } from 'lru-cache';

// Room for two rows of blocks across 250 km, the order in which fields are worked through.
const CACHE_BYTES = 256 * 2 ** 20;

function copyRow(source, from, target, to, length) {
  for (let i = 0; i < length; i++) target[to + i] = source[from + i];
}

/** Reads windows of COGs, fetching and decoding each block once for all the fields in it. */
export function createBlockReader() {
  const cache = new LRUCache({ maxSize: CACHE_BYTES });

  function blockOf(cog, x, y) {
    const key = `${x}/${y}/${cog.url}`;
    const size = cog.blockWidth * cog.blockHeight * 2;
    if (!cache.has(key)) cache.set(key, cog.readBlock(x, y), { size });
    return cache.get(key);
  }

  /** The pixels of a grid on the image's lattice. Beyond the image they are 0, as for no data. */
  return async function read(cog, grid) {
    const { blockWidth, blockHeight } = cog;
    const left = Math.round((grid.left - cog.left) / cog.size);
    const top = Math.round((cog.top - grid.top) / cog.size);
    const right = Math.min(left + grid.width, cog.width);
    const bottom = Math.min(top + grid.height, cog.height);
    const window = new Uint16Array(grid.width * grid.height);

    function copy(block, x, y) {
      const length = Math.min(blockWidth - (x % blockWidth), right - x);
      const rows = Math.min(blockHeight - (y % blockHeight), bottom - y);
      const pixels = block(y % blockHeight, (y % blockHeight) + rows);
      let from = (y % blockHeight) * blockWidth + (x % blockWidth);
      let to = (y - top) * grid.width + x - left;
      for (let row = 0; row < rows; row++, from += blockWidth, to += grid.width)
        copyRow(pixels, from, window, to, length);
    }

    const copies = [];
    for (let y = Math.max(top, 0); y < bottom; y += blockHeight - (y % blockHeight))
      for (let x = Math.max(left, 0); x < right; x += blockWidth - (x % blockWidth)) {
        const decoded = blockOf(cog, Math.floor(x / blockWidth), Math.floor(y / blockHeight));
        copies.push(decoded.then((block) => copy(block, x, y)));
      }
    await Promise.all(copies);
    return window;
  };
}

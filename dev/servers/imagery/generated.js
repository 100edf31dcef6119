import { deflateSync } from 'node:zlib';
import dayjs from 'dayjs';
import { LRUCache } from 'lru-cache';
import { boxAround } from '../../../functions/src/imagery/boxes.js';
import { LON_LAT, fromPixel, reprojector } from '../../../functions/src/imagery/raster/grid.js';
import { cogHeader } from './cogHeader.js';
import { paintBands, utmZoneAt } from './landscape.js';
import { stacItem } from './stacItem.js';

// Small blocks take a millisecond or two each, so nothing else in this process waits for them.
const BLOCK = 128;
const BLOCKS_ACROSS = 32;
const TILE_METRES = BLOCK * BLOCKS_ACROSS * 10;

// Age in days, and the share of the sky under cloud.
const KEY_PASSES = { 3: 1, 8: 0, 30: 0, 200: 0 };
// prettier-ignore
const OTHER_PASSES = {
  15: 0.3, 50: 0.7, 70: 0, 95: 0.2, 125: 0, 155: 0, 178: 0.25,
  220: 0, 240: 0.35, 262: 0, 290: 0, 320: 0.75, 350: 0,
};
// The Firestore emulator would take minutes over every pass of a farm wider than this.
const LARGE_FARM_DEGREES = 0.035;

const cornersOf = ([west, south, east, north]) =>
  [west, east].flatMap((x) => [south, north].map((y) => [x, y]));

/** The box in longitude and latitude around a grid. */
export function lonLatBoxOf(grid) {
  const corners = cornersOf([0, 0, grid.width, grid.height]).map((pixel) => fromPixel(grid, pixel));
  return boxAround(corners.map(reprojector(grid.epsg, LON_LAT)));
}

const tileGrid = ({ epsg, column, row }) => ({
  epsg: Number(epsg),
  left: column * TILE_METRES,
  top: row * TILE_METRES + TILE_METRES,
  size: 10,
  width: BLOCK * BLOCKS_ACROSS,
  height: BLOCK * BLOCKS_ACROSS,
});

function tilesOver(bbox) {
  const epsg = utmZoneAt(bbox);
  const [west, south, east, north] = boxAround(cornersOf(bbox).map(reprojector(LON_LAT, epsg))).map(
    (metres) => Math.floor(metres / TILE_METRES),
  );
  const range = (from, to) =>
    Array.from({ length: Math.min(to - from + 1, 10) }, (_, i) => from + i);
  return range(west, east).flatMap((column) =>
    range(south, north).map((row) => ({ epsg, column, row })),
  );
}

/** Sample items over any place, dated from today. */
export function generatedItems(bbox, isInRange) {
  const isLarge = bbox[3] - bbox[1] > LARGE_FARM_DEGREES;
  return Object.entries({ ...KEY_PASSES, ...(!isLarge && OTHER_PASSES) }).flatMap(
    ([age, cloud]) => {
      const date = dayjs().subtract(age, 'day').format('YYYY-MM-DD');
      return (isInRange(date) ? tilesOver(bbox) : []).map((tile) => {
        const id = `generated/${tile.epsg}/${tile.column}/${tile.row}/${date}/${cloud}`;
        return stacItem({
          id: id.replaceAll('/', '_'),
          date,
          bbox: lonLatBoxOf(tileGrid(tile)),
          hrefs: { red: `${id}/red.tif`, nir: `${id}/nir.tif`, scl: `${id}/scl.tif` },
          properties: { keywords: ['sample'], 's2:processing_baseline': '05.11' },
        });
      });
    },
  );
}

// Stored without compression, every block has one length, so a file needs no pixels to be opened.
const packed = (pixels) => deflateSync(pixels, { level: 0 });

const blocks = new LRUCache({ max: 600, memoMethod: (key) => paintBands(...JSON.parse(key)) });

/** Serves a byte range of a generated COG, painting only the blocks within it. */
export function serveGeneratedBand(request, response) {
  const { date, cloud, band } = request.params;
  if (!['red', 'nir', 'scl'].includes(band)) return response.sendStatus(404);
  const grid = tileGrid(request.params);
  const bits = band === 'scl' ? 8 : 16;
  const blockBytes = packed(Buffer.alloc((BLOCK ** 2 * bits) / 8)).length;
  const byteCounts = Array(BLOCKS_ACROSS ** 2).fill(blockBytes);
  const header = cogHeader({ grid, block: BLOCK, bits, byteCounts });
  const length = header.length + byteCounts.length * blockBytes;
  const { start, end } = request.range(length)?.[0] ?? {};
  if (!(end - start < 2 ** 20)) return response.status(416).send('Ask for a range of up to 1 MiB.');

  const blockAt = (byte) => Math.floor((byte - header.length) / blockBytes);
  const first = Math.max(blockAt(start), 0);
  const parts = [header];
  for (let i = first; i <= blockAt(end); i++) {
    const corner = [i % BLOCKS_ACROSS, Math.floor(i / BLOCKS_ACROSS)].map((at) => at * BLOCK);
    const [left, top] = fromPixel(grid, corner);
    const block = { ...grid, left, top, width: BLOCK, height: BLOCK };
    parts.push(packed(blocks.memo(JSON.stringify([block, date, Number(cloud)]))[band]));
  }
  const leftOut = first * blockBytes;
  response
    .status(206)
    .type('tif')
    .set('Content-Range', `bytes ${start}-${end}/${length}`)
    .end(Buffer.concat(parts).subarray(start - leftOut, end + 1 - leftOut));
}

import { deflateSync } from 'node:zlib';
import express from 'express';
import { cogHeader } from '../../../dev/servers/imagery/cogHeader.js';
import { lonLatBoxOf } from '../../../dev/servers/imagery/generated.js';
import { searchHandler, stacItem } from '../../../dev/servers/imagery/stacItem.js';
import { overlaps } from '../../../functions/src/imagery/boxes.js';
import { LON_LAT, fromPixel, reprojector } from '../../../functions/src/imagery/raster/grid.js';
import { computeAll, serve } from './serve.js';

export const GRID = { epsg: 32633, left: 600000, top: 5560000, size: 10, width: 64, height: 64 };

/** A COG laid out as Earth Search's are: DEFLATE blocks of row differences. */
function writeCog({ grid, block, bits }, valueAt) {
  const blocks = [];
  for (let top = 0; top < grid.height; top += block)
    for (let left = 0; left < grid.width; left += block) {
      const pixels = new (bits === 8 ? Uint8Array : Uint16Array)(block ** 2);
      for (let i = 0; i < pixels.length; i++)
        pixels[i] = valueAt(left + (i % block), top + Math.floor(i / block));
      for (let i = pixels.length - 1; i > 0; i--) if (i % block) pixels[i] -= pixels[i - 1];
      blocks.push(deflateSync(pixels));
    }
  const byteCounts = blocks.map((bytes) => bytes.length);
  return Buffer.concat([cogHeader({ grid, block, bits, predictor: 2, byteCounts }), ...blocks]);
}

/** An item with its files. A band is one value, or a function of a 10 m column and row. */
export function makeItem({ grid = GRID, block = 32, red = 500, nir = 4500, scl = 4, ...item }) {
  const { date = '2021-06-01', id = date, properties } = item;
  const at = (band) => (typeof band === 'function' ? band : () => band);
  const coarse = { ...grid, size: 20, width: grid.width / 2, height: grid.height / 2 };
  const hrefs = { red: `${id}/red`, nir: `${id}/nir`, scl: `${id}/scl` };
  return {
    feature: stacItem({ id, date, bbox: lonLatBoxOf(grid), hrefs, properties }),
    files: {
      red: writeCog({ grid, block, bits: 16 }, at(red)),
      nir: writeCog({ grid, block, bits: 16 }, at(nir)),
      scl: writeCog({ grid: coarse, block: block / 2, bits: 8 }, (x, y) => at(scl)(2 * x, 2 * y)),
    },
  };
}

/** A STAC server of made items, which notes each range that is asked of it in `reads`. */
export function catalogueOf(items, reads = []) {
  const itemsOver = (bbox, isInRange) =>
    items
      .map((item) => item.feature)
      .filter(
        (each) => overlaps(each.bbox, bbox) && isInRange(each.properties.datetime.slice(0, 10)),
      );

  return express
    .Router()
    .post('/search', express.json(), searchHandler(itemsOver))
    .get('/:id/:band', (request, response) => {
      const { id, band } = request.params;
      const file = items.find((item) => item.feature.id === id)?.files[band];
      if (!file) return response.sendStatus(404);
      const [{ start, end }] = request.range(file.length);
      reads.push(`${id}/${band} ${start}-${end}`);
      response.status(206).set('Content-Range', `bytes ${start}-${end}/${file.length}`);
      response.end(file.subarray(start, end + 1));
    });
}

/** A field from rings of a grid's pixel positions. */
export function fieldOn(grid, rings, id = 'field') {
  const toLonLat = (pixel) => reprojector(grid.epsg, LON_LAT)(fromPixel(grid, pixel));
  const coordinates = rings.map((ring) => [...ring, ring[0]].map(toLonLat));
  return { id, boundary: { type: 'Polygon', coordinates } };
}

// prettier-ignore
export const rectangle = (left, top, right, bottom) =>
  [[left, top], [left, bottom], [right, bottom], [right, top]];

/** 16 ha, over all four blocks of an item on the usual grid. */
export const FIELD = fieldOn(GRID, [rectangle(10, 10, 50, 50)]);

/** Runs the pipeline on made items. `meddle` is an Express handler that comes before the server. */
export async function computeOver(items, { fields = [FIELD], meddle = [], ...options } = {}) {
  const reads = [];
  const server = await serve(meddle, catalogueOf(items, reads));
  return { ...(await computeAll(server.url, fields, options).finally(server.close)), reads };
}

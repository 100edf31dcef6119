import { Router } from 'express';
import { PNG } from 'pngjs';
import { toPosition } from '../../src/domain/fields/viewport.js';
import { tileGrid } from '../../src/domain/weather/radarTiles.js';
import { showerMmAt } from './sky.js';

const FRAME_SECONDS = 600;
const FRAMES = 13;
const MAX_ZOOM = 7;
const CELLS_ACROSS = 256;

/** Colour scheme 2, by the millimetres an hour at which each colour starts. */
const COLOURS = [
  [14, 'ff4400ff'],
  [5, 'ffee00ff'],
  [1.3, '0077aaff'],
  [0.1, '88ddeeff'],
  [0, '00000000'],
].map(([from, hex]) => ({ from, rgba: Number.parseInt(hex, 16) }));

function frameTimes() {
  const newest = Math.floor(Date.now() / 1000 / FRAME_SECONDS) * FRAME_SECONDS;
  return Array.from({ length: FRAMES }, (_, i) => newest - (FRAMES - 1 - i) * FRAME_SECONDS);
}

function drawTile({ time, size, z, x, y }) {
  const cells = Array.from({ length: CELLS_ACROSS ** 2 }, (_, i) => {
    const [across, down] = [i % CELLS_ACROSS, Math.floor(i / CELLS_ACROSS)];
    const [lon, lat] = toPosition(tileGrid(z), [
      x + across / CELLS_ACROSS,
      y + down / CELLS_ACROSS,
    ]);
    const rain = showerMmAt(lat, lon, time * 1000);
    return COLOURS.find(({ from }) => rain >= from).rgba;
  });
  const cellAt = (pixel) => Math.floor((pixel * CELLS_ACROSS) / size);
  const png = new PNG({ width: size, height: size });
  for (let i = 0; i < size ** 2; i++)
    png.data.writeUInt32BE(cells[cellAt(i / size) * CELLS_ACROSS + cellAt(i % size)], i * 4);
  return PNG.sync.write(png, { filterType: 1 });
}

/** The `weather-maps.json` index and its tiles, as LibreWXR serves them. */
export const radarServer = () =>
  Router()
    .get('/public/weather-maps.json', (request, reply) =>
      reply.json({
        version: '2.0',
        generated: Math.floor(Date.now() / 1000),
        host: `http://${request.host}${request.baseUrl}`,
        radar: {
          past: frameTimes().map((time) => ({ time, path: `/v2/radar/${time}` })),
          nowcast: [],
        },
        satellite: { infrared: [] },
      }),
    )
    .get('/v2/radar/:time/:size/:z/:x/:y/2/:options.png', ({ params }, reply) => {
      const tile = Object.fromEntries(Object.entries(params).map(([key, text]) => [key, +text]));
      const served =
        frameTimes().includes(tile.time) && [256, 512].includes(tile.size) && tile.z <= MAX_ZOOM;
      return served ? reply.type('png').send(drawTile(tile)) : reply.sendStatus(404);
    });

import L from 'leaflet';

const TILE = 256;
const TILT = 0.3;
const SOILS = ['#46563a', '#4c5c3d', '#526040', '#585f42', '#5e5f45', '#435238', '#4f5a3f'];
const HEDGE = 'rgba(34, 48, 30, 0.45)';
// A block of strips is 64 pixels wide at zoom 14, about 400 m. Further out, blocks stand for more.
const blockPixels = (zoom) => (zoom >= 12 ? 2 ** (zoom - 8) : 16 * 2 ** (zoom % 2));

/** The same number from 0 to 1 for the same whole numbers, so that tiles join. */
function noise(...keys) {
  const mix = (hash, key) => Math.imul(hash ^ (hash >>> 15) ^ key, 0x9e3779b1);
  return (mix(keys.reduce(mix, 1), 0) >>> 0) / 2 ** 32;
}

function paintBlock(pen, column, row, [x, y], size) {
  const strips = 1 + Math.floor(noise(column, row, -1) * 3);
  const upright = noise(column, row, -2) < 0.5;
  const width = size / strips;
  for (let i = 0; i < strips; i++) {
    pen.fillStyle = SOILS[Math.floor(noise(column, row, i) * SOILS.length)];
    if (upright) pen.fillRect(x + i * width, y, width, size);
    else pen.fillRect(x, y + i * width, size, width);
  }
}

function paintTile(pen, tile) {
  const size = blockPixels(tile.z);
  const [east, south] = [(tile.x + 0.5) * TILE, (tile.y + 0.5) * TILE];
  const middleX = east * Math.cos(TILT) + south * Math.sin(TILT);
  const middleY = south * Math.cos(TILT) - east * Math.sin(TILT);
  const reach = TILE * 0.75;
  const blocks = [];
  for (let row = Math.floor((middleY - reach) / size); row * size < middleY + reach; row++) {
    const x = middleX + noise(row) * size;
    for (let column = Math.floor((x - reach) / size); column * size < x + reach; column++)
      blocks.push({ column, row, corner: [column * size - x, row * size - middleY] });
  }

  pen.translate(TILE / 2, TILE / 2);
  pen.rotate(TILT);
  for (const { column, row, corner } of blocks) paintBlock(pen, column, row, corner, size);
  pen.strokeStyle = HEDGE;
  pen.lineWidth = size / 70;
  for (const { corner } of blocks) pen.strokeRect(...corner, size, size);
}

/** Made-up farmland as seen from above, in place of satellite tiles. */
export const Ground = L.GridLayer.extend({
  options: { maxZoom: 20 },
  createTile(tile) {
    const canvas = Object.assign(document.createElement('canvas'), { width: TILE, height: TILE });
    paintTile(canvas.getContext('2d'), tile);
    return canvas;
  },
});

export const GROUND_COLOUR = SOILS[0];

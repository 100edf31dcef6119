// A grid is `{ epsg, left, top, size, width, height }`: square pixels of `size` metres, north up.
import proj4 from 'proj4';

export const LON_LAT = 4326;
export const WEB_MERCATOR = 3857;

export const isUtm = (epsg) => /^32[67]\d\d$/.test(epsg);

const converters = new Map();

/** A function from points of one EPSG system to points of another. */
export function reprojector(from, to) {
  if (from === to) return (point) => point;
  const key = `${from}/${to}`;
  if (!converters.has(key)) converters.set(key, proj4(`EPSG:${from}`, `EPSG:${to}`));
  const converter = converters.get(key);
  return ([x, y]) => converter.forward([x, y]);
}

export const toPixel = ({ left, top, size }, [x, y]) => [(x - left) / size, (top - y) / size];

export const fromPixel = ({ left, top, size }, [x, y]) => [left + x * size, top - y * size];

/** A function from pixel positions in one grid to those in another. */
export function pixelMapping(from, to) {
  const reproject = reprojector(from.epsg, to.epsg);
  return (pixel) => toPixel(to, reproject(fromPixel(from, pixel)));
}

/** Equal for grids whose pixels coincide where they overlap. */
export const latticeOf = ({ epsg, left, top, size }) =>
  `${epsg}/${size}/${left % size}/${top % size}`;

/** The grid on another's lattice that holds a box of its pixels, with one to spare on each side. */
export function gridAround(lattice, [minX, minY, maxX, maxY]) {
  const [x, y] = [Math.floor(minX) - 1, Math.floor(minY) - 1];
  const [left, top] = fromPixel(lattice, [x, y]);
  const { epsg, size } = lattice;
  return { epsg, left, top, size, width: Math.ceil(maxX) + 1 - x, height: Math.ceil(maxY) + 1 - y };
}

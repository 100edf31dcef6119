// A viewport is a window of `width` by `height` points on the Web Mercator plane, on which the
// world is one unit wide. Its corner is at `left` and `top`, and `scale` is points for each unit.
const MAX_LATITUDE = 85;
const MIN_SCALE = 256 * 2 ** 2;
const MAX_SCALE = 256 * 2 ** 20;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

function toPlane([lon, lat]) {
  const angle = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return [lon / 360, -Math.asinh(Math.tan(angle)) / (2 * Math.PI)];
}

/** The closest viewport of this size that shows all of the bounds. */
export function fitViewport([west, south, east, north], { width, height }) {
  const [left, top] = toPlane([west, north]);
  const [right, bottom] = toPlane([east, south]);
  const scale = Math.min(width / (right - left), height / (bottom - top), MAX_SCALE);
  return {
    width,
    height,
    scale,
    left: (left + right - width / scale) / 2,
    top: (top + bottom - height / scale) / 2,
  };
}

export function toScreen({ left, top, scale }, position) {
  const [x, y] = toPlane(position);
  return [(x - left) * scale, (y - top) * scale];
}

export const toPosition = ({ left, top, scale }, [x, y]) => [
  (left + x / scale) * 360,
  (Math.atan(Math.sinh(-2 * Math.PI * (top + y / scale))) * 180) / Math.PI,
];

export const viewportBounds = (viewport) => [
  ...toPosition(viewport, [0, viewport.height]),
  ...toPosition(viewport, [viewport.width, 0]),
];

/** Where bounds lie on the screen. */
export function screenBox(viewport, [west, south, east, north]) {
  const [left, top] = toScreen(viewport, [west, north]);
  const [right, bottom] = toScreen(viewport, [east, south]);
  return { left, top, width: right - left, height: bottom - top };
}

export const panViewport = (viewport, [right, down]) => ({
  ...viewport,
  left: viewport.left - right / viewport.scale,
  top: viewport.top - down / viewport.scale,
});

/** Zooms so that what is at the screen point stays there. */
export function zoomViewport(viewport, factor, [x, y]) {
  const scale = clamp(viewport.scale * factor, MIN_SCALE, MAX_SCALE);
  return panViewport({ ...panViewport(viewport, [-x, -y]), scale }, [x, y]);
}

function trace(viewport, { type, coordinates }) {
  const point = (position) => toScreen(viewport, position).map((value) => value.toFixed(1));
  const line = (positions) => `M${positions.map(point).join('L')}`;
  return type === 'Polygon'
    ? coordinates.map((ring) => `${line(ring)}Z`).join('')
    : line(coordinates);
}

const lastTraced = new WeakMap();

/** SVG path data for a Polygon or a LineString. */
export function svgPath(viewport, geometry) {
  if (lastTraced.get(geometry)?.viewport !== viewport)
    lastTraced.set(geometry, { viewport, path: trace(viewport, geometry) });
  return lastTraced.get(geometry).path;
}

import { toPosition, toScreen } from '../fields/viewport.js';

// The source has nothing closer than 7, and a wider tile than at 2 spans half the globe.
const ZOOMS = [7, 6, 5, 4, 3, 2];

/** A viewport in which each map tile of a zoom is one point wide. */
export const tileGrid = (z) => ({ left: -0.5, top: -0.5, scale: 2 ** z });

export const tileKey = ({ z, x, y }) => `${z}/${x}/${y}`;

export const tileBounds = ({ z, x, y }) => [
  ...toPosition(tileGrid(z), [x, y + 1]),
  ...toPosition(tileGrid(z), [x + 1, y]),
];

/** The first and last column, and the first and last row, that the bounds touch. */
function spansAt(z, [west, south, east, north]) {
  const [left, top] = toScreen(tileGrid(z), [west, north]).map(Math.floor);
  const [right, bottom] = toScreen(tileGrid(z), [east, south]).map(Math.floor);
  return [
    [left, right],
    [top, bottom],
  ];
}

function middleTwo([first, last]) {
  const middle = Math.floor((first + last) / 2);
  return first === last ? [first] : [middle, middle + 1];
}

/** The sharpest tiles of which two by two cover the view. Seven frames of more would strain the source. */
export function radarTilesFor(view) {
  const fits = (z) => spansAt(z, view).every(([first, last]) => last - first < 2);
  const z = ZOOMS.find(fits) ?? ZOOMS.at(-1);
  const [columns, rows] = spansAt(z, view).map(middleTwo);
  const aroundTheWorld = (x) => ((x % 2 ** z) + 2 ** z) % 2 ** z;
  return rows.flatMap((y) => columns.map((x) => ({ z, x: aroundTheWorld(x), y })));
}

/** What the source paints rain in, from light to heavy. These are its colours, not the theme's. */
export const RADAR_COLOURS = ['#88ddee', '#0077aa', '#ffee00', '#ff4400', '#ffaaff'];

import { colours } from '../../constants/theme.js';

/** A `#rrggbb` colour with an opacity, since a phone's map takes none apart from the colour. */
export const seeThrough = (colour, opacity) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** A field as a map's polygon, in the background. */
export const quietOutline = ({ id, boundary }) => ({
  id,
  geometry: boundary,
  fill: seeThrough(colours.white, 0.16),
  stroke: colours.white,
  strokeWidth: 1,
});

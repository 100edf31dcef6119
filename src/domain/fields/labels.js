import { centreOf, geometryBounds, isWithin } from './geometry.js';
import { fitViewport, screenBox, toScreen } from './viewport.js';

const MAX_LABELS = 30;
const LETTER_WIDTH = 6.5;

/** The fields with room in the view for their name, at most `labelSize`, each with its `position`. */
export function placeLabels(fields, view, mapSize, labelSize) {
  const viewport = fitViewport(view, mapSize);
  const widthOf = ({ name }) => Math.min(labelSize.width, (name.length + 2) * LETTER_WIDTH);
  const roomy = fields.filter((field) => {
    const { width, height } = screenBox(viewport, geometryBounds(field.boundary));
    return width >= widthOf(field) * 0.8 && height >= labelSize.height * 2;
  });

  const placed = [];
  for (const field of roomy.sort((a, b) => b.areaHa - a.areaHa)) {
    const position = centreOf(field);
    const [x, y] = toScreen(viewport, position);
    const overlaps = (other) =>
      Math.abs(other.x - x) < (widthOf(other.field) + widthOf(field)) / 2 &&
      Math.abs(other.y - y) < labelSize.height;
    if (isWithin(view, position) && !placed.some(overlaps)) placed.push({ field, position, x, y });
  }
  return placed.slice(0, MAX_LABELS);
}

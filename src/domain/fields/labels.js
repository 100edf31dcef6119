import { centreOf, geometryBounds, isWithin } from './geometry.js';
import { fitViewport, screenBox, toScreen } from './viewport.js';

const MAX_LABELS = 30;

/** The fields that have room for a label of `labelSize` in the view, each with its `position`. */
export function placeLabels(fields, view, mapSize, labelSize) {
  const viewport = fitViewport(view, mapSize);
  const roomy = fields.filter(({ boundary }) => {
    const { width, height } = screenBox(viewport, geometryBounds(boundary));
    return width >= labelSize.width * 0.7 && height >= labelSize.height * 2;
  });

  const placed = [];
  for (const field of roomy.sort((a, b) => b.areaHa - a.areaHa)) {
    const position = centreOf(field);
    const [x, y] = toScreen(viewport, position);
    const overlaps = (other) =>
      Math.abs(other.x - x) < labelSize.width && Math.abs(other.y - y) < labelSize.height;
    if (isWithin(view, position) && !placed.some(overlaps)) placed.push({ field, position, x, y });
  }
  return placed.slice(0, MAX_LABELS);
}

import {
  ClipType,
  EndType,
  FillRule,
  JoinType,
  PolyTree64,
  areaPaths,
  booleanOpWithPolyTree,
  inflatePaths,
  intersect,
  polyTreeToPaths64,
  union,
} from 'clipper2-ts';
import { STEPS_PER_DEGREE, closeRing, isTangled } from '../../fields/boundary.js';

// Clipper works on whole numbers: the steps in which boundaries are stored.
const PARTING_STEPS = 3;

/** Counts steps from the nearest tenth of a degree, which keeps Clipper's products exact. */
function gridAround(point) {
  const toSteps = (degrees) => Math.round(degrees * STEPS_PER_DEGREE);
  const [west, south] = point.map((degrees) => toSteps(Math.round(degrees * 10) / 10));
  const toRing = (path) =>
    closeRing(
      path.map(({ x, y }) => [(x + west) / STEPS_PER_DEGREE, (y + south) / STEPS_PER_DEGREE]),
    );
  const childrenOf = (node) => Array.from({ length: node.count }, (_, i) => node.child(i));
  const toPolygons = (tree) =>
    childrenOf(tree).flatMap((outer) => [
      [outer, ...childrenOf(outer)].map((node) => toRing(node.polygon)),
      ...childrenOf(outer).flatMap(toPolygons),
    ]);
  const toPath = (ring) =>
    ring.slice(1).map(([x, y]) => ({ x: toSteps(x) - west, y: toSteps(y) - south }));
  return { toPath, toPolygons };
}

function subtract(paths, cutOut) {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Difference, paths, cutOut, tree, FillRule.EvenOdd);
  return tree;
}

/** Sorts rings that do not meet into outlines and their holes, whatever order they came in. */
export function nestRings(rings) {
  const { toPath, toPolygons } = gridAround(rings[0][0]);
  return toPolygons(subtract(rings.map(toPath), []));
}

/** The ground inside a faulty outline and outside its holes, as polygons of clean rings. */
export function untangle([outline, ...holes]) {
  const { toPath, toPolygons } = gridAround(outline[0]);
  const ground = (ring) => union([toPath(ring)], FillRule.NonZero);
  const tree = subtract(ground(outline), union(holes.flatMap(ground), FillRule.NonZero));
  const polygons = toPolygons(tree);
  if (!polygons.some(isTangled)) return polygons;
  // Clipper lets rings touch, or cross by less than a step. Drawing them in by a hair parts them.
  const drawnIn = inflatePaths(
    polyTreeToPaths64(tree),
    -PARTING_STEPS,
    JoinType.Miter,
    EndType.Polygon,
  );
  return toPolygons(subtract(drawnIn, []));
}

/** The ground that two boundaries share, as a part of all that they cover: 0 to 1. */
export function overlapOf(a, b) {
  const { toPath } = gridAround(a.coordinates[0][0]);
  const [first, second] = [a, b].map(({ coordinates }) => coordinates.map(toPath));
  return (
    areaPaths(intersect(first, second, FillRule.EvenOdd)) /
    areaPaths(union(first, second, FillRule.EvenOdd))
  );
}

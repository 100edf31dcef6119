import fc from 'fast-check';
import { areaHaOf, closeRing } from '../../../src/domain/fields/boundary.js';

export const SEEDED = { seed: 2, numRuns: 200 };

/** The position so many metres east and north of a spot in Bohemia. */
export const at = (east, north) => [15 + east / 71555, 50 + north / 111320];

export const box = (west, south, side) => [
  at(west, south),
  at(west + side, south),
  at(west + side, south + side),
  at(west, south + side),
];

export const polygon = (...rings) => ({ type: 'Polygon', coordinates: rings.map(closeRing) });

export function fieldOf(id, ...rings) {
  const boundary = polygon(...rings);
  return { id, name: id, boundary, areaHa: areaHaOf(boundary) };
}

export function spoke(degrees, metres) {
  const angle = (degrees * Math.PI) / 180;
  return at(metres * Math.cos(angle), metres * Math.sin(angle));
}

/** A ring with a corner at the end of each of these evenly spread spokes. */
export const star = (lengths) =>
  lengths.map((metres, i) => spoke((360 * i) / lengths.length, metres));

const metres = fc.integer({ min: -900, max: 900 });
export const anyPosition = fc.tuple(metres, metres).map(([east, north]) => at(east, north));

export const anyStar = fc
  .array(fc.integer({ min: 50, max: 800 }), { minLength: 3, maxLength: 40, size: 'max' })
  .map(star);

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@fieldturn/contract';
import fc from 'fast-check';
import { partsOf } from '../../../src/domain/exchange/shapes/parts.js';
import { areaHaOf } from '../../../src/domain/fields/boundary.js';
import {
  boundaryOf,
  drawingProblem,
  movePoint,
  startSketch,
} from '../../../src/domain/fields/sketch.js';
import { polygon, square } from '../../support/farmFiles.js';

const EIGHT_DECIMALS = /\.\d{8}/;

/** An open ring where coordinates take the most characters. */
const circle = (length) =>
  Array.from({ length }, (_, i) => (2 * Math.PI * i) / length).map((angle) => [
    -176.5 + Math.cos(angle) / 50,
    -43.9 + Math.sin(angle) / 50,
  ]);

test('the most detailed boundary fits a trigger’s event twice, and one more point is refused', () => {
  const [{ boundary, problem }] = partsOf(polygon(circle(LIMITS.boundaryPoints - 1)));
  assert.deepEqual([problem, boundary.coordinates[0].length], [null, LIMITS.boundaryPoints]);
  assert.ok(JSON.stringify(boundary).length <= 240000);
  assert.deepEqual(partsOf(polygon(circle(LIMITS.boundaryPoints))), [
    { problem: 'too-many-points' },
  ]);
});

test('a drawn point is rounded too', () => {
  const sketch = movePoint(startSketch(polygon(square())), { ring: 0, index: 0 }, [
    43 / 3,
    349 / 7,
  ]);
  assert.doesNotMatch(JSON.stringify(boundaryOf(sketch)), EIGHT_DECIMALS);
});

// In hundred-thousandths of a degree, so that rounding is to the second decimal.
// prettier-ignore
const NEAR_MISSES = {
  'a neck of a millimetre': [[[0, 0], [50, 0], [30, 40], [70, 40], [50.001, 0], [100, 0], [100, 100], [0, 100]]],
  'a notch that nearly cuts through': [[[0, 0], [200, 14.003], [200, 100], [110, 100], [100, 7.002], [90, 100], [0, 100]]],
  'a hole that nearly touches': [[[0, 0], [100, 14.003], [100, 100], [0, 100]], [[50, 7.002], [70, 40], [30, 40]]],
  'the jitter of a standing GPS': [[[0, 0], [100, 0], [100.006, 0.001], [100.002, 0.003], [100.007, 0.006], [100, 100], [0, 100]]],
};

for (const [shape, rings] of Object.entries(NEAR_MISSES))
  test(`a boundary with ${shape} is valid however rounding falls`, () => {
    const shift = fc.nat(999).map((n) => n / 1e10);
    const isValid = (east, north) => {
      const place = ([x, y]) => [14.4 + east + x / 1e5, 50 + north + y / 1e5];
      const source = polygon(...rings.map((ring) => [...ring, ring[0]].map(place)));
      let areaHa = 0;
      for (const { boundary, problem } of partsOf(source)) {
        assert.equal(problem ?? drawingProblem(boundary, boundary), null);
        assert.doesNotMatch(JSON.stringify(boundary), EIGHT_DECIMALS);
        areaHa += areaHaOf(boundary);
      }
      assert.ok(Math.abs(areaHa / areaHaOf(source) - 1) < 0.005);
    };
    fc.assert(fc.property(shift, shift, isValid), { seed: 1 });
  });

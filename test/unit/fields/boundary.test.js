import assert from 'node:assert/strict';
import { test } from 'node:test';
import { areaHaOf, boundaryProblem, closeRing } from '../../../src/domain/fields/boundary.js';

const polygon = (points) => ({ type: 'Polygon', coordinates: [closeRing(points)] });
const square = (side) => [
  [0, 0],
  [side, 0],
  [side, side],
  [0, side],
];
const [a, b, c, d] = square(0.001);

test('a thousandth of a degree squared at the equator is 1.24 ha', () => {
  assert.equal(areaHaOf(polygon([a, b, c, d])).toFixed(2), '1.24');
});

test('a double tap and a tap on the first point are no crossing', () => {
  assert.equal(boundaryProblem(polygon([a, b, b, c, d, a, a])), null);
});

test('each limit of a boundary has its own problem', () => {
  assert.equal(boundaryProblem(polygon([a, b, b])), 'too-few-points');
  assert.equal(boundaryProblem(polygon([a, c, b, d])), 'crosses-itself');
  assert.equal(boundaryProblem(polygon(square(0.0002))), 'too-small');
  assert.equal(boundaryProblem(polygon(square(0.1))), 'too-large');
});

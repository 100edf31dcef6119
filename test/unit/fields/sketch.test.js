import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boundsAround, metresBetween } from '../../../src/domain/fields/geometry.js';
import { MAX_CORNERS, handlesInView } from '../../../src/domain/fields/handles.js';
import {
  boundaryOf,
  deletePoint,
  drawingProblem,
  insertPoint,
  movePoint,
  repeatsNewest,
  spotAtEnd,
  spotOnNearestEdge,
  startSketch,
} from '../../../src/domain/fields/sketch.js';
import { SEEDED, anyPosition, anyStar, at, box, polygon, spoke, star } from './shapes.js';

const draw = (points) =>
  points.reduce((sketch, point) => insertPoint(sketch, spotAtEnd(sketch), point), startSketch());
const problemOf = (sketch, original) => drawingProblem(boundaryOf(sketch), original);

test('a drawing is refused for the limit that it breaks', () => {
  const [a, b, c, d] = box(0, 0, 100);
  for (const [points, problem] of [
    [[], 'too-few-points'],
    [[a, b], 'too-few-points'],
    [[a, b, b], 'too-few-points'],
    [[a, b, c], null],
    [[a, b, b, c, d, a], null],
    [[a, b, d, c], 'crosses-itself'],
    [[a, b, at(200, 0)], 'too-small'],
    [box(0, 0, 31), 'too-small'],
    [box(0, 0, 32), null],
    [box(0, 0, 9950), null],
    [box(0, 0, 10050), 'too-large'],
  ])
    assert.equal(problemOf(draw(points)), problem);
});

test('a tap repeats only the point that was just placed', () => {
  const sketch = draw(box(0, 0, 100));
  assert.ok(repeatsNewest(sketch, at(3, 102), 5));
  assert.ok(!repeatsNewest(sketch, at(8, 100), 5));
  assert.ok(!repeatsNewest(sketch, at(0, 0), 5));
  assert.ok(!repeatsNewest(deletePoint(sketch, { ring: 0, index: 3 }), at(0, 100), 5));
});

test('edits do what they do to a plain list, and undo retraces each one', () => {
  const anyEdit = fc.tuple(fc.constantFrom('move', 'insert', 'delete'), fc.nat(), anyPosition);
  const EDITS = { move: movePoint, insert: insertPoint, delete: deletePoint };
  fc.assert(
    fc.property(anyStar, fc.array(anyEdit), (ring, edits) => {
      let sketch = startSketch(polygon(ring));
      const lists = [ring];
      for (const [kind, number, position] of edits) {
        const list = [...lists[0]];
        if (!list.length) break;
        const index = number % list.length;
        sketch = EDITS[kind](sketch, { ring: 0, index }, position);
        if (kind !== 'insert') list.splice(index, 1);
        if (kind !== 'delete') list.splice(index, 0, position);
        lists.unshift(list);
      }
      for (const list of lists) {
        assert.equal(sketch.rings[0].length, list.length);
        assert.ok(sketch.rings[0].every((point, i) => metresBetween(point, list[i]) < 0.01));
        sketch = sketch.before;
      }
      assert.equal(sketch, undefined);
    }),
    SEEDED,
  );
});

test('a tap outside a convex field extends it and never crosses it', () => {
  const angles = fc.uniqueArray(fc.nat(35), { minLength: 3, maxLength: 6 });
  fc.assert(
    fc.property(angles, fc.nat(359), (tens, towards) => {
      const ring = tens.sort((a, b) => a - b).map((each) => spoke(each * 10, 900));
      const sketch = startSketch(polygon(ring));
      const tap = spoke(towards, 1200);
      assert.equal(problemOf(insertPoint(sketch, spotOnNearestEdge(sketch, tap), tap)), null);
    }),
    SEEDED,
  );
});

test('editing keeps a hole, which must stay inside and goes with its third point', () => {
  const original = polygon(box(0, 0, 400), box(300, 300, 50).slice(1));
  const sketch = startSketch(original);
  assert.deepEqual(boundaryOf(sketch), original);

  const pulledTo = (position) =>
    problemOf(movePoint(sketch, { ring: 0, index: 2 }, position), original);
  assert.equal(pulledTo(at(500, 500)), null);
  assert.equal(pulledTo(at(335, 335)), 'cuts-hole');
  assert.equal(pulledTo(at(220, 220)), 'cuts-hole');
  assert.equal(deletePoint(sketch, { ring: 1, index: 0 }).rings.length, 1);
});

test('edges with room get a midpoint, which inserts between their ends', () => {
  const sketch = draw([at(0, 0), at(300, 0), at(300, 20)]);
  const { corners, midpoints } = handlesInView(sketch, boundsAround(at(0, 0), 500), 2);
  assert.equal(corners.length, 3);
  assert.deepEqual(
    midpoints.map(({ index }) => index),
    [1, 3],
  );
  assert.ok(metresBetween(midpoints[0].position, at(150, 0)) < 0.1);
});

test('a boundary recorded by GPS offers few handles, and all of them from close up', () => {
  const sketch = startSketch(polygon(star(Array(19000).fill(3000))));
  const far = handlesInView(sketch, boundsAround(at(0, 0), 3600), 20);
  assert.ok(far.corners.length > 10 && far.corners.length <= MAX_CORNERS);
  assert.equal(far.corners.length + far.hidden, 19000);

  const near = handlesInView(sketch, boundsAround(at(3000, 0), 20), 0.1);
  assert.deepEqual([near.corners.length, near.hidden], [41, 0]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { areaHaOf } from '../../../src/domain/fields/boundary.js';
import { shapesInView } from '../../../src/domain/fields/detail.js';
import {
  boundsAround,
  boundsForNextField,
  boundsOf,
  centreOf,
  fieldAt,
  isWithin,
  metresBetween,
} from '../../../src/domain/fields/geometry.js';
import { placeLabels } from '../../../src/domain/fields/labels.js';
import {
  fitViewport,
  screenBox,
  toPosition,
  toScreen,
  zoomViewport,
} from '../../../src/domain/fields/viewport.js';
import { fromRegion, toRegion } from '../../../src/services/device/map/coordinates.js';
import { SEEDED, anyPosition, anyStar, at, box, fieldOf, polygon, star } from './shapes.js';

const SIZE = { width: 360, height: 300 };
const assertNear = (actual, expected, within) =>
  actual.forEach((value, i) =>
    assert.ok(Math.abs(value - expected[i]) < within, `${actual} is not ${expected}`),
  );

test('distances agree with the WGS84 lengths of a degree at 50°N', () => {
  const lengths = [metresBetween([15, 50], [15.01, 50]), metresBetween([15, 50], [15, 50.01])];
  assertNear(lengths, [716.96, 1112.29], 2);
});

test('the centre of a field of any shape is on its ground, not in its hole', () => {
  fc.assert(
    fc.property(anyStar, (ring) => {
      const field = fieldOf('a', ring, box(-10, -10, 20));
      assert.equal(fieldAt([field], centreOf(field)), field);
    }),
    SEEDED,
  );
});

test('a tap finds the smallest field under it, and none in a hole', () => {
  const fields = [
    fieldOf('large', box(0, 0, 400), box(300, 300, 50)),
    fieldOf('small', box(50, 50, 100)),
  ];
  const found = [at(100, 100), at(200, 200), at(320, 320), at(-5, 5)].map(
    (tap) => fieldAt(fields, tap)?.id,
  );
  assert.deepEqual(found, ['small', 'large', undefined, undefined]);
});

test('drawing starts beside the field that was added last', () => {
  const start = boundsForNextField([
    { ...fieldOf('new', box(30000, 0, 200)), createdAt: '2026-02-01' },
    { ...fieldOf('old', box(0, 0, 200)), createdAt: '2026-01-01' },
  ]);
  assert.ok(isWithin(start, at(30400, 100)));
  assert.ok(!isWithin(start, at(100, 100)));
});

test('a viewport fits its bounds tightly, and zooms about the finger', () => {
  fc.assert(
    fc.property(anyStar, anyPosition, (ring, position) => {
      const bounds = boundsOf([fieldOf('a', ring)]);
      const viewport = fitViewport(bounds, SIZE);
      const { left, top, width, height } = screenBox(viewport, bounds);
      assertNear([Math.min(left, top), 2 * left + width, 2 * top + height], [0, 360, 300], 1e-4);

      const finger = toScreen(viewport, position);
      assertNear(toPosition(zoomViewport(viewport, 2, finger), finger), position, 1e-9);
      assertNear(fromRegion(toRegion(bounds)), bounds, 1e-9);
    }),
    SEEDED,
  );
});

test('a square on the ground is square on the screen', () => {
  const bounds = boundsAround(at(0, 0), 500);
  const { width, height } = screenBox(fitViewport(bounds, SIZE), bounds);
  assertNear([width, height], [300, 300], 0.1);
});

test('a map gets only the shapes near its view, with the detail that shows there', () => {
  const round = { id: 'round', geometry: polygon(star(Array(5000).fill(300))) };
  const shapes = [round, { id: 'far', geometry: polygon(box(50000, 0, 100)) }];
  const [shown, ...others] = shapesInView(shapes, boundsAround(at(0, 0), 500));
  assert.deepEqual(others, []);
  assert.ok(shown.geometry.coordinates[0].length < 100);
  assertNear([areaHaOf(shown.geometry) / areaHaOf(round.geometry)], [1], 0.01);
  assert.equal(shapesInView(shapes, boundsAround(at(90, 0), 500))[0].geometry, shown.geometry);

  const [speck] = shapesInView(shapes, boundsAround(at(0, 0), 900000));
  assert.equal(speck.geometry.coordinates[0].length, 4);
  assert.equal(round.geometry.coordinates[0].length, 5001);
});

test('names go on fields in view that have room, the larger where two would overlap', () => {
  const fields = [
    fieldOf('inner', box(-150, -150, 300)),
    fieldOf('outer', box(-200, -200, 400)),
    fieldOf('tiny', box(300, 300, 40)),
    fieldOf('away', box(5000, 0, 400)),
  ];
  const labels = placeLabels(fields, boundsAround(at(0, 0), 500), SIZE, { width: 100, height: 20 });
  assert.deepEqual(
    labels.map(({ field }) => field.id),
    ['outer'],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import isInside from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { spansInside } from '../../../functions/src/imagery/raster/spans.js';
import { findZones } from '../../../functions/src/imagery/scene/zones.js';
import { rectangle } from '../../support/imagery/catalogue.js';

const SIDE = 12;
const PIXELS = [...Array(SIDE ** 2).keys()];
const centreOf = (pixel) => [(pixel % SIDE) + 0.5, Math.floor(pixel / SIDE) + 0.5];
const pixelsIn = (shape) => PIXELS.filter((pixel) => isInside(centreOf(pixel), shape));
const pixelsOf = (spans) => PIXELS.filter((i) => spans.findLastIndex((at) => at <= i) % 2 === 0);

const spans = spansInside([rectangle(1, 1, SIDE - 1, SIDE - 1)], SIDE, SIDE);
const footprint = { grid: { width: SIDE, size: 10 }, spans, toLonLat: (x, y) => [x, y] };

function zonesOf(weak, value = 0.2) {
  const ndvi = Float64Array.from(PIXELS, (pixel) => (weak.includes(pixel) ? value : 0.75));
  return findZones(ndvi, 0.75, footprint);
}

test('a zone is five pixels joined by edges, more than 0.15 below the mean', () => {
  const row = [13, 14, 15, 16, 17];
  assert.equal(zonesOf(row, 0.59).problemAreaHa, 0.05);
  assert.equal(zonesOf(row, 0.6).problemAreaHa, 0);
  assert.equal(zonesOf(row.slice(1)).problemAreaHa, 0);
  assert.equal(zonesOf([13, 26, 39, 52, 65, 78]).problemAreaHa, 0);
});

test('outlines hold exactly the zones’ pixels, and no ring touches itself', () => {
  const property = fc.property(fc.subarray(pixelsOf(spans)), (weak) => {
    const expected = weak.filter((start) => {
      const joined = new Set([start]);
      for (const pixel of joined)
        for (const step of [-1, 1, -SIDE, SIDE])
          if (weak.includes(pixel + step)) joined.add(pixel + step);
      return joined.size >= 5;
    });
    const { problemZones, problemAreaHa } = zonesOf(weak);
    assert.deepEqual(pixelsIn(problemZones), expected);
    assert.equal(problemAreaHa, expected.length / 100);
    for (const ring of problemZones.coordinates.flat())
      assert.equal(new Set(ring.map(String)).size, ring.length - 1);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a pixel belongs to a shape when its centre is inside', () => {
  // The odd steps keep edges off the centres, where either answer is right.
  const corner = fc
    .tuple(fc.nat(1000), fc.nat(1000))
    .map(([x, y]) => [x * 0.0161803 - 2.01, y * 0.0157079 - 2.02]);
  const property = fc.property(fc.array(corner, { minLength: 3 }), (corners) => {
    const coordinates = [[...corners, corners[0]]];
    assert.deepEqual(
      pixelsOf(spansInside(coordinates, SIDE, SIDE)),
      pixelsIn({ type: 'Polygon', coordinates }),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

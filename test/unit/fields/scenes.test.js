import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  changeIn,
  cloudShare,
  datesToCompare,
  zonesOf,
} from '../../../src/domain/fields/scenes.js';
import { box, polygon } from './shapes.js';

const june = (day) => `2026-06-${day}`;
const scene = (day, cloudPct = 0) => ({ date: june(day), cloudPct, meanNdvi: 0.5 });

test('a greyed scene never reads as 60% cloud', () => {
  const shares = [0, 59.6, 60, 60.1, 100].map((cloudPct) => cloudShare({ cloudPct }));
  assert.deepEqual(shares, [0, 0.6, 0.6, 0.61, 1]);
});

test('a comparison starts from the chosen date and a clear one ten days before', () => {
  const scenes = [scene(30, 90), scene(28), scene(25), scene(18, 61), scene(15), scene(10)];
  for (const [chosen, dates] of [
    [28, [15, 28]],
    [30, [15, 28]],
    [15, [10, 15]],
    [10, [10, 15]],
  ])
    assert.deepEqual(datesToCompare(scenes, june(chosen)), dates.map(june));
  assert.equal(datesToCompare(scenes.slice(0, 2), june(28)), null);
});

test('a change is the difference of the figures as they are shown', () => {
  assert.equal(changeIn('value', { value: 0.414 }, { value: 0.516 }), 0.11);
  assert.equal(changeIn('value', { value: null }, { value: 0.5 }), null);
  const shown = (value) => Number(value.toLocaleString('en', { maximumFractionDigits: 2 }));
  for (let thousandths = -1000; thousandths <= 1000; thousandths++) {
    const value = thousandths / 1000;
    assert.ok(changeIn('value', { value: 0 }, { value }) === shown(value), `${value}`);
  }
});

test("zones come largest first, and add up to the scene's figure", () => {
  const coordinates = [box(0, 0, 50), box(200, 0, 100)].map((ring) => polygon(ring).coordinates);
  const areas = zonesOf({ coordinates }, 1.25).map((zone) => zone.areaHa.toFixed(2));
  assert.deepEqual(areas, ['1.00', '0.25']);
  assert.deepEqual(zonesOf(undefined, 0), []);
});

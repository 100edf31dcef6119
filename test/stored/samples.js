import assert from 'node:assert/strict';
import fs from 'node:fs';
import { isUsableScene } from '@fieldturn/contract';
import { fromRoot } from '../../dev/stack/paths.js';
import { selectPreferences } from '../../src/store/rotation/preferences.js';
import { sceneListOf } from '../../src/store/scenes/selectors.js';
import { newestFirst } from '../../src/store/support/messages.js';
import { openWorkspace } from '../../src/store/workspace.js';
import { phoneServices } from './phone.js';

export const RELEASES = fs.readdirSync(fromRoot('test/stored/releases'));

/** What a release stored, as its own user's or, with `uid`, as another's. */
export function readSample(release, uid) {
  const text = fs.readFileSync(fromRoot('test/stored/releases', release), 'utf8');
  return JSON.parse(uid ? text.replaceAll(JSON.parse(text).user.uid, uid) : text);
}

/** Today's app on a phone that holds a sample's `storage` and `files`, closed when the test ends. */
export async function openPhone(t, sample, firebase) {
  const workspace = await openWorkspace({ ...firebase, ...phoneServices(sample) }, sample.user);
  t.after(workspace.close);
  return workspace;
}

const columns = (records, ...keys) => records.map((each) => keys.map((key) => each[key])).sort();

/** Checks everything that capture.js entered. */
export async function assertWholeFarm({ records, sceneCache }) {
  const [field, ...otherFields] = records.getState().fields.all();
  await records.load('scenes', [field.id]);
  const tables = records.getState();

  assert.equal(tables.setAside, 0);
  assert.deepEqual([field.name, field.boundary.type, otherFields], ['U křížku', 'Polygon', []]);
  assert.deepEqual(columns(tables.settings.all(), 'language', 'areaUnit', 'tempUnit'), [
    ['en', 'ac', 'F'],
  ]);
  assert.deepEqual(
    columns(tables.seasons.row(field.id), 'year', 'crop', 'isPlan', 'sowingDate', 'harvestDate'),
    [
      [2019, 'Ягоди', false, null, null],
      [2026, 'winter-rape', false, '2025-08-20', '2026-07-22'],
      [2027, 'winter-wheat', false, null, null],
      [2028, 'winter-rape', true, null, null],
      [2029, 'oats', true, null, null],
    ],
  );
  assert.deepEqual(structuredClone(selectPreferences(tables)), {
    cropRules: { pea: { breakYears: 6, maxRun: 1 } },
    ownCrops: { Ягоди: { like: 'potato' } },
    targets: { 2028: { 'winter-rape': 12.5 } },
    sequences: { usual: ['winter-rape', 'winter-wheat'] },
    ruledOut: { [field.id]: ['sugar-beet'] },
    accepted: { [field.id]: { 2028: 'winter-rape' } },
  });
  assert.deepEqual(columns(tables.notes.all(), 'title', 'body', 'fieldId', 'lat', 'lon'), [
    ['Slugs', 'By the gate', field.id, 50.21, 15.12],
    ['Wet patch', 'By the gate', field.id, 50.21, 15.12],
  ]);
  for (const { id } of tables.notes.all())
    assert.deepEqual(columns(tables.photos.row(id), 'width', 'height'), [[2048, 1536]]);
  assert.deepEqual(
    newestFirst(tables.messages.all()).map(({ from, text }) => `${from}: ${text}`),
    ['support: An answer', 'user: A question'],
  );

  const scene = sceneListOf(tables, field.id).scenes.find(isUsableScene);
  const { uri, problemZones } = await sceneCache.open(field.id, scene);
  assert.match(uri, /png/);
  assert.equal(problemZones.type, 'MultiPolygon');
}

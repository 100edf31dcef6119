import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCENE_BATCH } from '@fieldturn/contract';
import { deleteField, updateField } from '../../../src/store/fields.js';
import { sceneListOf } from '../../../src/store/scenes/selectors.js';
import { daysAgo, deviceWithScenes } from '../../support/imagery/device.js';

const TEN_DATES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

const scenesOf = ({ records, fields }, index = 0) =>
  sceneListOf(records.getState(), fields[index].id).scenes;
const savedDates = (device) =>
  scenesOf(device).flatMap((each) => (each.localTilePath ? each.date : []));
const open = (device, index) => device.cache.open(device.fields[0].id, scenesOf(device)[index]);
const tileCounts = ({ replies }) => replies.flatMap((reply) => reply.tiles?.length ?? []);
const offline = () => Promise.reject(new Error('offline'));

async function synced(fieldCount, ages, scene) {
  const device = await deviceWithScenes(fieldCount, scene);
  await device.publish(ages);
  await device.cache.afterSync();
  return device;
}

test('183 days open offline, and older dates stay listed and open online', async () => {
  const device = await synced(1, [30, 183, 184, 200]);
  assert.equal(scenesOf(device).length, 4);
  assert.deepEqual(savedDates(device), [30, 183].map(daysAgo));
  assert.match((await open(device, 3)).uri, /^data:image\/png/);
  assert.equal(device.files.contents.size, 2);

  device.beforeCall = offline;
  assert.match((await open(device, 1)).uri, /^memory:/);
  await assert.rejects(open(device, 2), /offline/);
});

test('tiles and zones that grow too old are purged, with no need of the server', async () => {
  const device = await synced(30, [30, 180], {
    stats: { problemAreaHa: 0.5 },
    tile: { png: btoa('picture'), problemZones: '{"coordinates":["outline"]}' },
  });
  assert.equal(device.files.contents.size, 120);
  Object.assign(device, { daysLater: 4, beforeCall: offline });
  await device.restart();
  await device.cache.afterSync();
  assert.equal(device.files.contents.size, 60);
  assert.equal(scenesOf(device).length, 2);
  assert.deepEqual(savedDates(device), [daysAgo(30)]);
  assert.deepEqual((await open(device, 0)).problemZones, { coordinates: ['outline'] });
});

test('a download comes in batches, and goes on after a restart where it was cut off', async () => {
  const device = await deviceWithScenes(60);
  await device.publish(TEN_DATES);
  device.beforeCall = () => tileCounts(device).length === 3 && offline();
  await device.cache.afterSync();
  assert.equal(device.files.contents.size, 450);

  device.beforeCall = () => {};
  await device.restart();
  await device.cache.afterSync();
  assert.equal(device.files.contents.size, 600);
  assert.deepEqual(tileCounts(device), [SCENE_BATCH.tiles, 50, SCENE_BATCH.tiles, 150]);
});

test('a full disk keeps what was saved, and the next sync fetches the rest', async (t) => {
  const device = await deviceWithScenes(1);
  await device.publish(TEN_DATES);
  t.mock
    .method(device.files, 'write')
    .mock.mockImplementationOnce(() => Promise.reject(new Error('full')), 4);
  await device.cache.afterSync();
  assert.deepEqual(savedDates(device), [1, 2, 3, 4].map(daysAgo));
  await device.cache.afterSync();
  assert.deepEqual(tileCounts(device), [10, 6]);
});

test('with nothing new, neither a start nor a sync reads a list or calls the server', async () => {
  const device = await synced(30, TEN_DATES);
  device.replies = [];
  await device.restart();
  await device.cache.afterSync();
  assert.deepEqual(device.records.getState().scenes.all(), []);
  assert.deepEqual(device.replies, []);
});

test('only new and recomputed dates are sent, and the old picture goes', async () => {
  const device = await synced(1, TEN_DATES);
  device.replies = [];
  await device.publish([0, 2]);
  await device.restart();
  await device.cache.afterSync();
  assert.equal(device.replies[0].fields[0].scenes.length, 2);
  assert.deepEqual(tileCounts(device), [2]);
  assert.equal(scenesOf(device).length, 11);
  assert.deepEqual(
    new Set(device.files.contents.keys()),
    new Set(scenesOf(device).map((scene) => scene.localTilePath)),
  );
});

test('a redrawn or deleted field loses its scenes, and a renamed one keeps them', async () => {
  const device = await synced(3, [5, 10]);
  const [redrawn, deleted, renamed] = device.fields;
  const kept = scenesOf(device, 2).map((scene) => scene.localTilePath);
  await device.records.transact((tx) => {
    updateField(tx, { id: redrawn.id, boundary: deleted.boundary });
    updateField(tx, { id: renamed.id, name: 'New name' });
    deleteField(tx, deleted.id);
  });
  await device.cache.afterSync();
  assert.deepEqual([...device.files.contents.keys()], kept);

  await device.publish([1]);
  await device.cache.afterSync();
  assert.deepEqual(savedDates(device), [daysAgo(1)]);
  assert.equal(scenesOf(device).length, 1);
});

test('a lost file opens from the server, and is saved again by the next sync', async () => {
  const device = await synced(1, [5]);
  device.files.contents.clear();
  assert.match((await open(device, 0)).uri, /^data:/);
  await device.cache.afterSync();
  assert.match((await open(device, 0)).uri, /^memory:/);
});

test('signing out does not wait for a download, and no file arrives afterwards', async () => {
  const device = await deviceWithScenes(1);
  await device.publish([5]);
  device.beforeCall = (name) => name === 'getSceneTiles' && device.cache.stop();
  await device.cache.afterSync();
  await new Promise(setImmediate);
  assert.deepEqual(tileCounts(device), [1]);
  assert.equal(device.files.contents.size, 0);
});

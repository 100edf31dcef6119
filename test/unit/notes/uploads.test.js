import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, openPhone, refuse } from './phone.js';

const statesOf = (phone) => phone.all('photos').map((photo) => photo.uploadState);

test('photos upload once, and only after their note has synced', async (t) => {
  const phone = await openPhone(t);
  await phone.addNote(2);
  await phone.uploads.afterSync();
  assert.deepEqual(statesOf(phone), ['pending', 'pending']);

  await Promise.all([phone.sync(), phone.sync()]);
  assert.deepEqual(statesOf(phone), ['uploaded', 'uploaded']);
  assert.deepEqual(
    phone.uploaded(),
    phone.all('photos').map((photo) => `media/${photo.remoteKey}`),
  );
  assert.equal(phone.records.getState().photos.unsynced().length, 2);
  assert.equal(phone.pictures().length, 2);
});

test('a failure is retried after 1, 5 and 30 minutes, across restarts, then by the user', async (t) => {
  const phone = await openPhone(t);
  const id = await phone.addNote();
  const start = Date.now();
  phone.beforePut = refuse;
  await phone.sync();
  for (const minutes of [3, 10, 120, 60]) {
    await phone.pass(minutes);
    await phone.sync();
    await phone.restart();
  }
  assert.deepEqual(
    phone.putTimes.map((time) => (time - start) / MINUTE),
    [0, 1, 6, 36],
  );
  assert.deepEqual(statesOf(phone), ['failed']);
  assert.equal(Date.parse(phone.all('photos')[0].updatedAt), start);

  phone.beforePut = () => {};
  await phone.uploads.retry(id);
  assert.deepEqual(statesOf(phone), ['uploaded']);
});

test('no attempt is spent offline', async (t) => {
  const phone = await openPhone(t);
  await phone.addNote();
  phone.beforePut = refuse;
  await phone.sync();
  phone.setOnline(false);
  await phone.pass(60);
  assert.equal(phone.putTimes.length, 1);

  phone.setOnline(true);
  phone.beforePut = () => {};
  await phone.sync();
  assert.deepEqual(statesOf(phone), ['uploaded']);
});

test('an upload that hangs holds up no other, and leaves no second copy if it ends', async (t) => {
  const phone = await openPhone(t);
  await phone.addNote(2);
  const finish = await phone.startSlowUpload();
  await phone.pass(3);
  assert.deepEqual(statesOf(phone), ['failed', 'uploaded']);
  await phone.pass(1);
  await finish();
  await phone.sync();
  assert.deepEqual(statesOf(phone), ['uploaded', 'uploaded']);
  assert.equal(phone.uploaded().length, 2);
});

test('stopping does not wait for an upload, and nothing is written afterwards', async (t) => {
  const phone = await openPhone(t);
  await phone.addNote(2);
  const finish = await phone.startSlowUpload();
  await phone.uploads.stop();
  const rows = new Map(phone.storage.rows);
  await finish();
  await phone.pass(60);
  assert.deepEqual(phone.storage.rows, rows);
  assert.deepEqual(phone.uploaded(), []);
  assert.equal(phone.putTimes.length, 1);
});

test('a full disk fails no sync and leaves no upload that nothing names', async (t) => {
  const phone = await openPhone(t);
  await phone.addNote();
  phone.beforePut = () => (phone.storage.beforeWrite = refuse);
  await phone.sync();
  assert.deepEqual(statesOf(phone), ['pending']);
  assert.deepEqual(phone.uploaded(), []);
});

test('with no media store, photos stay on the phone', async (t) => {
  const phone = await openPhone(t, { withMediaStore: false });
  await phone.addNote();
  await phone.sync();
  await phone.uploads.removeAllUploads();
  assert.deepEqual(statesOf(phone), ['pending']);
  assert.equal(phone.pictures().length, 1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ANY, filterNotes, newestFirst } from '../../../src/domain/notes/list.js';
import { fittedSize, uploadProgress, uploadWait } from '../../../src/domain/notes/photos.js';
import { noteSchema } from '../../../src/domain/notes/schema.js';
import { coordinatesText, shareText } from '../../../src/domain/notes/share.js';

const NOTE = { title: 'weed patch', lat: 52.4123, lon: 21.108444 };

test('the share text has the field, five decimals, the title and a map link', () => {
  const [summary, link] = shareText(NOTE, 'Wheat north').split('\n');
  assert.equal(summary, 'Wheat north, 52.41230, 21.10844 — weed patch');
  assert.equal(link, 'https://www.google.com/maps/search/?api=1&query=52.41230%2C21.10844');
  assert.match(shareText(NOTE), /^52\.41230, 21\.10844 — weed patch\n/);
  assert.match(shareText({ ...NOTE, title: ' ' }), /^52\.41230, 21\.10844\n/);
});

test('coordinates keep their sign, and zero has none', () => {
  assert.equal(coordinatesText({ lat: -33.5, lon: -1e-7 }), '-33.50000, 0.00000');
});

test('a note needs a title and a place on Earth, and keeps within its limits', () => {
  assert.ok(
    noteSchema.isValidSync({ title: 'я'.repeat(100), body: 'я'.repeat(2000), lat: 0, lon: 0 }),
  );
  for (const [changes, message] of [
    [{ title: '  ' }, 'no-title'],
    [{ title: 'a'.repeat(101) }, 'too-long'],
    [{ body: 'a'.repeat(2001) }, 'too-long'],
    [{ lat: null }, 'no-position'],
    [{ lat: 90.1 }, 'no-position'],
    [{ lon: NaN }, 'no-position'],
  ])
    assert.throws(() => noteSchema.validateSync({ ...NOTE, ...changes }), { message });
});

test('a picture is fitted to 2048 px in its own shape, and never enlarged', () => {
  assert.deepEqual(fittedSize({ width: 3024, height: 4032 }), { width: 1536, height: 2048 });
  const edge = fc.oneof(fc.integer({ min: 1, max: 2100 }), fc.integer({ min: 1, max: 20000 }));
  fc.assert(
    fc.property(edge, edge, (width, height) => {
      const fitted = fittedSize({ width, height });
      const longest = Math.max(width, height);
      assert.equal(Math.max(fitted.width, fitted.height), Math.min(2048, longest));
      assert.ok(Math.min(fitted.width, fitted.height) >= 1);
      assert.ok(Math.abs(fitted.width * height - fitted.height * width) <= longest);
    }),
    { seed: 7 },
  );
});

test('the list is newest first and filters by field and status', () => {
  const fields = new Map([['north', {}]]);
  const notes = newestFirst([
    { id: 'b', createdAt: '2027-02-01', fieldId: 'north', status: 'resolved' },
    { id: 'd', createdAt: '2027-04-01', fieldId: 'deleted', status: 'open' },
    { id: 'a', createdAt: '2027-01-01', fieldId: 'north', status: 'open' },
    { id: 'c', createdAt: '2027-03-01', fieldId: null, status: 'open' },
  ]);
  const shown = (fieldId, status) =>
    filterNotes(notes, { fieldId, status }, fields)
      .map((note) => note.id)
      .join('');
  assert.equal(shown(ANY, ANY), 'dcba');
  assert.equal(shown(ANY, 'resolved'), 'b');
  assert.equal(shown('north', 'open'), 'a');
  assert.equal(shown(null, ANY), 'dc');
});

test('a clock that was put back does not postpone a retry', () => {
  const photo = { attempts: 1, retryAt: '2027-05-01T12:00:00.000Z' };
  assert.equal(uploadWait(photo, Date.parse('2027-05-01T11:30:00Z')), 30 * 60000);
  assert.equal(uploadWait(photo, Date.parse('2026-05-01T12:00:00Z')), 0);
});

test("a note's uploads are told by the worst of those that this phone must send", () => {
  const waiting = { localUri: 'a' };
  const retrying = (retryAt) => ({ localUri: 'b', attempts: 1, retryAt });
  assert.equal(uploadProgress([{ localUri: 'a', remoteKey: 'k' }, { remoteKey: null }]), null);
  assert.deepEqual(uploadProgress([waiting]), { state: 'waiting', count: 1 });
  assert.deepEqual(uploadProgress([waiting, retrying('12:05'), retrying('12:01')]), {
    state: 'retrying',
    count: 2,
    retryAt: '12:01',
  });
  assert.equal(uploadProgress([retrying('12:05'), retrying(null)]).state, 'failed');
});

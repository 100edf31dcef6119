import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMON_KEYS, LANGUAGES, LIMITS, RECORD_KEYS } from '@fieldturn/contract';
import { selectPreferences } from '../../src/store/rotation/preferences.js';
import { accountRef, newAccount } from '../support/sync/bareProject.js';
import { EARLIER, EDITED, LATER, maySet, sampleDocument } from '../support/sync/rules.js';

// Each is `[values allowed, values refused]`.
const text = (longest, { optional } = {}) => [
  ['ж'.repeat(longest), '🌾'.repeat(longest / 2), ...(optional ? [''] : [])],
  ['x'.repeat(longest + 1), 7, ...(optional ? [] : [''])],
];
const range = (lowest, highest, step) => [
  [lowest, highest],
  [lowest - step, highest + step, String(lowest), NaN, null],
];
const whole = (lowest, highest) => {
  const [allowed, refused] = range(lowest, highest, 1);
  return [allowed, [...refused, lowest + 0.5]];
};
const oneOf = (...values) => [values, ['other']];
const orNull = ([allowed, refused]) => [[...allowed, null], refused];
const ID = [['a-1'], ['', 'a/b', 'x'.repeat(65), 7]];
const DATE = [['2028-02-29'], ['2027-13-01', '1.3.2027', EDITED]];
const TIME = [[LATER], ['2026-04-03', '2026-04-03T08:00:00+02:00', 1775203200000, null]];

const VALUES = {
  settings: {
    language: oneOf(null, ...LANGUAGES),
    areaUnit: oneOf('ha', 'ac'),
    tempUnit: oneOf('C', 'F'),
  },
  fields: {
    name: text(LIMITS.fieldName),
    boundary: [['x'.repeat(240000)], ['', 'x'.repeat(240001), { type: 'Polygon' }]],
    areaHa: range(LIMITS.minAreaHa, LIMITS.maxAreaHa, 0.001),
    createdAt: TIME,
  },
  seasons: {
    fieldId: ID,
    year: whole(LIMITS.firstYear, LIMITS.lastYear),
    crop: orNull(text(LIMITS.cropText)),
    sowingDate: orNull(DATE),
    harvestDate: orNull(DATE),
    isPlan: oneOf(true, false),
  },
  preferences: {
    kind: oneOf(...Object.keys(selectPreferences({ preferences: { all: () => [] } }))),
    key: text(200, { optional: true }),
    fieldId: orNull(ID),
    value: text(20000),
  },
  notes: {
    fieldId: orNull(ID),
    title: text(LIMITS.noteTitle),
    body: text(LIMITS.noteBody, { optional: true }),
    lat: range(-90, 90, 0.001),
    lon: range(-180, 180, 0.001),
    status: oneOf('open', 'resolved'),
    createdAt: TIME,
  },
  photos: {
    noteId: ID,
    remoteKey: orNull(text(1024)),
    width: whole(1, LIMITS.photoEdgePx),
    height: whole(1, LIMITS.photoEdgePx),
    uploadState: oneOf('pending', 'uploaded', 'failed'),
    createdAt: TIME,
  },
  messages: { from: [['user'], ['support']], text: text(LIMITS.supportMessage), createdAt: TIME },
};

const EDITABLE = Object.keys(RECORD_KEYS).filter((name) => name !== 'messages');
const owner = await newAccount();

async function mayCreate(name, change) {
  const document = sampleDocument(name, owner.uid);
  if (name === 'settings') await accountRef(owner.uid).collection(name).doc(owner.uid).delete();
  return maySet(owner, name, change(document), document.id);
}

/** Creates a record, and gives what tells whether it may be replaced by a changed one. */
async function created(name) {
  const account = await newAccount();
  const first = sampleDocument(name, account.uid);
  assert.ok(await maySet(account, name, first));
  return (changes) =>
    maySet(account, name, sampleDocument(name, account.uid, { id: first.id, ...changes }));
}

for (const [name, keys] of Object.entries(RECORD_KEYS)) {
  test(`${name}: each value has its type and stays within its limits`, async () => {
    for (const key of keys)
      for (const [i, values] of VALUES[name][key].entries())
        for (const value of values)
          assert.equal(
            await mayCreate(name, (document) => ({ ...document, [key]: value })),
            i === 0,
            `${key}: ${String(value).slice(0, 40)}`,
          );
  });

  test(`${name}: every key is needed, with the right id, owner and times`, async () => {
    for (const key of [...COMMON_KEYS, ...keys])
      assert.ok(!(await mayCreate(name, ({ [key]: _, ...rest }) => rest)), key);
    for (const wrong of [
      { id: 'another' },
      { userId: 'another' },
      { updatedAt: 'zzzz' },
      { syncedAt: new Date(EDITED) },
    ])
      assert.ok(!(await mayCreate(name, (document) => ({ ...document, ...wrong }))));
  });
}

test('only a newer version replaces a record, and its owner never changes', async () => {
  for (const name of EDITABLE) {
    const mayBecome = await created(name);
    assert.ok(!(await mayBecome({ updatedAt: EARLIER })), name);
    assert.ok(!(await mayBecome({ updatedAt: EDITED })), name);
    assert.ok(!(await mayBecome({ updatedAt: LATER, userId: 'another' })), name);
    assert.ok(await mayBecome({ updatedAt: LATER }), name);
  }
});

test('an edit is checked like a new record', async () => {
  for (const name of EDITABLE) {
    const key = RECORD_KEYS[name][2];
    const [, [refused]] = VALUES[name][key];
    assert.ok(!(await (await created(name))({ updatedAt: LATER, [key]: refused })), name);
  }
});

test('a deletion leaves an empty tombstone, which an older edit cannot replace', async () => {
  const deletion = { updatedAt: LATER, deletedAt: LATER };
  for (const name of EDITABLE.filter((each) => each !== 'settings')) {
    assert.ok(!(await mayCreate(name, (document) => ({ ...document, ...deletion }))), name);
    const mayBecome = await created(name);
    assert.ok(!(await mayBecome({ ...deletion, updatedAt: EARLIER })), name);
    assert.ok(await mayBecome(deletion), name);
    assert.ok(!(await mayBecome({ updatedAt: EDITED })), name);
  }
});

test('a season stays in its cell and a photo with its note', async () => {
  for (const [name, move] of [
    ['seasons', { fieldId: 'another' }],
    ['seasons', { year: 2030 }],
    ['photos', { noteId: 'another' }],
  ])
    assert.ok(!(await (await created(name))({ updatedAt: LATER, ...move })));
});

test('without a newer time, a note can lose or regain its field and change in no other way', async () => {
  const mayBecome = await created('notes');
  assert.ok(!(await mayBecome({ fieldId: 'another' })));
  assert.ok(!(await mayBecome({ fieldId: null, title: 'Changed' })));
  assert.ok(!(await mayBecome({ fieldId: null, updatedAt: EARLIER })));
  assert.ok(await mayBecome({ fieldId: null }));
  assert.ok(!(await mayBecome({ title: 'Changed' })));
  assert.ok(await mayBecome({ fieldId: 'field' }));
});

test('without a newer time, a record can go with its parent and come back', async () => {
  for (const name of ['seasons', 'preferences', 'photos']) {
    const mayBecome = await created(name);
    assert.ok(!(await mayBecome({ deletedAt: EDITED })), name);
    assert.ok(!(await mayBecome({ deletedAt: LATER, updatedAt: EARLIER })), name);
    assert.ok(await mayBecome({ deletedAt: LATER }), name);
    assert.ok(!(await mayBecome({ updatedAt: EARLIER })), name);
    assert.ok(await mayBecome({}), name);
    assert.ok(await mayBecome({ deletedAt: LATER, updatedAt: LATER }), name);
    assert.ok(!(await mayBecome({ updatedAt: LATER })), name);
  }
  for (const name of ['fields', 'notes'])
    assert.ok(!(await (await created(name))({ deletedAt: LATER })), name);
});

test("a photo's tombstone may name its upload", async () => {
  const mayBecome = await created('photos');
  const deletion = { updatedAt: LATER, deletedAt: LATER };
  assert.ok(!(await mayBecome({ ...deletion, remoteKey: 'x'.repeat(1025) })));
  assert.ok(await mayBecome({ ...deletion, remoteKey: 'note/photo.jpg' }));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unsentWork } from '../../src/store/sync/unsent.js';
import { restoreDocuments } from '../stored/documents.js';
import { RELEASES, assertWholeFarm, openPhone, readSample } from '../stored/samples.js';
import { adminDb, signedInClient } from '../support/emulator.js';

for (const release of RELEASES)
  test(`stored documents and an old phone's unsent work reach a new phone whole (${release})`, async (t) => {
    const { services, user } = await signedInClient();
    const sample = readSample(release, user.uid);
    await restoreDocuments(adminDb, sample.documents);

    const oldPhone = await openPhone(t, sample, services);
    assert.ifError((await oldPhone.sync.run()).failure);
    await oldPhone.sync.photosSent();
    assert.deepEqual(unsentWork(oldPhone.records.getState()), {
      waiting: [],
      refused: [],
      photos: [],
    });

    const newPhone = await openPhone(t, { user }, services);
    assert.ifError((await newPhone.sync.runWithScenes()).failure);
    await assertWholeFarm(newPhone);
  });

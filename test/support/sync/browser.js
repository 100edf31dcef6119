import { expect } from '@playwright/test';
import { SAMPLES } from './samples.js';

export const syncStatus = (page) => page.getByTestId('sync-status');

/** Waits for a whole sync that works. */
export async function syncNow(page) {
  const failure = await page.evaluate(async () => {
    const { sync } = window.fieldturn.session.getState().workspace;
    return (await sync.run().finally(sync.photosSent)).failure?.code;
  });
  expect(failure).toBeUndefined();
}

/** Saves a sample record past the forms, so that it may also be one that the rules refuse. */
export const saveRecord = (page, collection, changes) =>
  page.evaluate(
    ([name, record]) =>
      window.fieldturn.session.getState().workspace.records.transact((tx) => tx.save(name, record)),
    [collection, { ...SAMPLES[collection], ...changes }],
  );

export async function saveNoteWithPhoto(page) {
  const localUri = 'photos/photo.jpg';
  await page.evaluate(
    (name) => window.fieldturn.session.getState().workspace.files.write(name, new Uint8Array(1)),
    localUri,
  );
  await saveRecord(page, 'notes', { id: 'note', fieldId: null });
  await saveRecord(page, 'photos', { id: 'photo', localUri });
}

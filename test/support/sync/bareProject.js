// A project in the Firestore emulator with the real rules and no triggers, so that hundreds of
// fields can be written without starting the imagery of each. Functions run in this process.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { HOST } from '../../../dev/addresses.js';
import { TEST_PORTS, fromRoot } from '../../../dev/stack/paths.js';
import { serverRecords } from '../../../src/services/firebase/serverRecords.js';
import '../emulator.js';

const projectId = 'demo-fieldturn-bare';

process.env.GCLOUD_PROJECT = projectId;
export const { db, accountRef } = await import('../../../functions/src/shared/firebase.js');
const { updateFieldCount } = await import('../../../functions/src/account/fieldCount.js');

await initializeTestEnvironment({
  projectId,
  firestore: { rules: readFileSync(fromRoot('firestore.rules'), 'utf8') },
});

/** Firestore as one user sees it, or with no uid, as nobody does. */
export function firestoreAs(uid) {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  const options = uid && { mockUserToken: { sub: uid } };
  connectFirestoreEmulator(firestore, HOST, TEST_PORTS.firestore, options);
  return firestore;
}

/** An account, with its own view of Firestore and the `server` that its devices sync with. */
export async function newAccount(changes) {
  const uid = randomUUID();
  await accountRef(uid).set({ userId: uid, status: 'active', fieldCount: 0, ...changes });
  const firestore = firestoreAs(uid);
  const server = { ...serverRecords(firestore, uid), recountFields: () => updateFieldCount(uid) };
  return { uid, firestore, server };
}

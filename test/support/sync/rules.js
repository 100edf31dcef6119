import { randomUUID } from 'node:crypto';
import { toDocument } from '@fieldturn/contract';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { SAMPLES } from './samples.js';

export const EARLIER = '2026-04-01T08:00:00.000Z';
export const EDITED = '2026-04-02T08:00:00.000Z';
export const LATER = '2026-04-03T08:00:00.000Z';

/** Whether the rules let a request through. Any other failure fails the test. */
export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );

/** A valid document, made as the app makes it. */
export const sampleDocument = (collection, userId, changes) =>
  toDocument(collection, {
    ...SAMPLES[collection],
    id: collection === 'settings' ? userId : randomUUID(),
    userId,
    updatedAt: EDITED,
    ...changes,
  });

/** Whether `firestore` may write this document into the account `uid`. */
export const maySet = ({ firestore, uid }, collection, document, id = document.id) =>
  isAllowed(
    setDoc(doc(firestore, 'users', uid, collection, id), {
      syncedAt: serverTimestamp(),
      ...document,
    }),
  );

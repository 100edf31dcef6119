import { FieldValue } from 'firebase-admin/firestore';

/** The times for a change to an `imagery` record. Devices keep the later `updatedAt`. */
export function stampAfter(record) {
  const previous = Date.parse(record.get('updatedAt')) || 0;
  return {
    updatedAt: new Date(Math.max(Date.now(), previous + 1)).toISOString(),
    syncedAt: FieldValue.serverTimestamp(),
  };
}

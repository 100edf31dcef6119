import { accountRef } from '../shared/firebase.js';

/**
 * Brings the count that gates new fields up to date. An import starts hundreds of these at once,
 * so they take no lock: each checks again after it writes, and so the last write is right.
 */
export async function updateFieldCount(uid) {
  const liveFields = accountRef(uid).collection('fields').where('deletedAt', '==', null).count();
  for (;;) {
    const { count } = (await liveFields.get()).data();
    const account = await accountRef(uid).get();
    if (account.get('status') !== 'active' || account.get('fieldCount') === count) return;
    await account.ref.update({ fieldCount: count });
  }
}

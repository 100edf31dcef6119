import { DELETED_WITH_FIELD, deletedWithParent, toDocument } from '@fieldturn/contract';
import { FieldValue } from 'firebase-admin/firestore';
import { accountRef, db } from '../shared/firebase.js';

const PAGE = 150;

const tombstoneOf = (document, deletedAt) =>
  toDocument(document.ref.parent.id, deletedWithParent(document.data(), deletedAt));

/** Clears one page, and says whether there may be another. */
async function clearPage(tx, account, fieldId) {
  // Triggers come late and out of order, and a newer edit may have brought the field back.
  const deletedAt = (await tx.get(account.collection('fields').doc(fieldId))).get('deletedAt');
  if (!deletedAt) return false;

  const pages = await Promise.all(
    ['notes', ...DELETED_WITH_FIELD].map((name) =>
      tx.get(account.collection(name).where('fieldId', '==', fieldId).limit(PAGE)),
    ),
  );
  const [notes, ...others] = pages.map((page) => page.docs);
  const syncedAt = FieldValue.serverTimestamp();
  // A note's updatedAt stays, so an edit of its text that is still on a phone wins later.
  for (const note of notes) tx.update(note.ref, { fieldId: null, syncedAt });
  for (const each of others.flat()) tx.set(each.ref, { ...tombstoneOf(each, deletedAt), syncedAt });
  return pages.some((page) => page.size === PAGE);
}

/** Deletes a deleted field's seasons and preferences and unlinks its notes. Safe to repeat. */
export async function clearDeletedField(uid, fieldId) {
  let more = true;
  while (more) more = await db.runTransaction((tx) => clearPage(tx, accountRef(uid), fieldId));
}

import { randomUUID } from 'node:crypto';
import { LIMITS } from '@fieldturn/contract';
import { FieldValue } from 'firebase-admin/firestore';
import { accountRef, db } from '../shared/firebase.js';

/** Adds support's answer to an account's chat, and gives the account's address. */
export async function replyTo(uid, answer) {
  const text = answer.trim();
  if (!text || text.length > LIMITS.supportMessage)
    throw new Error(`An answer has 1 to ${LIMITS.supportMessage} characters.`);
  const messages = accountRef(uid).collection('messages');
  const id = randomUUID();

  return db.runTransaction(async (tx) => {
    const account = await tx.get(accountRef(uid));
    if (account.get('status') !== 'active') throw new Error(`There is no account ${uid}.`);
    const [last] = (await tx.get(messages.orderBy('createdAt', 'desc').limit(1))).docs;
    // After the question, even if the phone's clock runs ahead.
    const earliest = Date.parse(last?.get('createdAt')) + 1 || 0;
    const createdAt = new Date(Math.max(Date.now(), earliest)).toISOString();
    tx.set(messages.doc(id), {
      id,
      userId: uid,
      from: 'support',
      text,
      createdAt,
      updatedAt: createdAt,
      deletedAt: null,
      syncedAt: FieldValue.serverTimestamp(),
    });
    return account.get('email');
  });
}

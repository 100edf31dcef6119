import { FieldValue } from 'firebase-admin/firestore';
import { accountRef, db } from '../shared/firebase.js';
import { nextMailNumber } from './pace.js';

const MESSAGES_IN_A_MAIL = 50;
// Longer than a function may run, so a lock ends by itself only when its holder has died.
const LOCK_MS = 10 * 60000;

/** One for each message: `{ text, writtenAt }` while it waits, then `{ mailedAt, mailNumber }`. */
const receiptsOf = (uid) => accountRef(uid).collection('supportReceipts');
/** Exists while any of the account's messages waits. */
const lockOf = (uid) => accountRef(uid).collection('supportQueue').doc('lock');

/** Puts a message in line to be mailed. Doing so again changes nothing. */
export const enqueue = (uid, { id, text, createdAt }) =>
  db.runTransaction(async (tx) => {
    const [account, lock, receipt] = await tx.getAll(
      accountRef(uid),
      lockOf(uid),
      receiptsOf(uid).doc(id),
    );
    if (account.get('status') !== 'active' || receipt.exists) return;
    tx.create(receipt.ref, { text, writtenAt: createdAt });
    if (!lock.exists) tx.create(lock.ref, { until: 0 });
  });

/** Locks the queue and gives its next mail, or null if none may go now. */
const takeTurn = (uid, now) =>
  db.runTransaction(async (tx) => {
    const [account, lock] = await tx.getAll(accountRef(uid), lockOf(uid));
    if (account.get('status') !== 'active' || !lock.exists || lock.get('until') > now) return null;
    const waiting = await tx.get(receiptsOf(uid).orderBy('writtenAt').limit(MESSAGES_IN_A_MAIL));
    if (waiting.empty) {
      tx.delete(lock.ref);
      return null;
    }
    const last = await tx.get(receiptsOf(uid).orderBy('mailedAt', 'desc').limit(1));
    const mailNumber = nextMailNumber(last.docs[0]?.data(), now);
    if (!mailNumber) return null;
    tx.update(lock.ref, { until: now + LOCK_MS });
    return { email: account.get('email'), receipts: waiting.docs, mailNumber };
  });

/**
 * Hands an account's waiting messages to `send({ uid, email, messages })`, a mail at a time, for as
 * long as its pace allows. If `send` fails they go on waiting.
 */
export async function deliver(uid, send, now = Date.now) {
  for (let turn; (turn = await takeTurn(uid, now()));) {
    const { email, receipts, mailNumber } = turn;
    const outcome = db.batch().update(lockOf(uid), { until: 0 });
    try {
      await send({ uid, email, messages: receipts.map((receipt) => receipt.data()) });
      const gone = FieldValue.delete();
      const mailed = { text: gone, writtenAt: gone, mailedAt: now(), mailNumber };
      for (const { ref } of receipts) outcome.update(ref, mailed);
    } finally {
      await outcome.commit();
    }
  }
}

export async function accountsWaiting() {
  const locks = await db.collectionGroup('supportQueue').get();
  return locks.docs.map((lock) => lock.ref.parent.parent.id);
}

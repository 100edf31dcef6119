import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES } from '@fieldturn/contract';
import { defineSecret } from 'firebase-functions/params';
import { db } from '../shared/firebase.js';

const TRIES = 5;

// A million codes are quickly tried against a bare hash, so the hash is keyed.
export const codeSecret = defineSecret('SIGNIN_SECRET');

const keyedHash = (text) => createHmac('sha256', codeSecret.value()).update(text).digest();
export const codeRef = (email) =>
  db.collection('signinCodes').doc(keyedHash(email).toString('hex'));

/** Makes a code for the address, in place of any earlier one. */
export async function issueCode(email) {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await codeRef(email).set({
    hash: keyedHash(`${email} ${code}`),
    triesLeft: TRIES,
    expiresAt: new Date(Date.now() + CODE_MINUTES * 60000),
  });
  return code;
}

/** Spends one try. Gives null for the right code, which is then used up, or why it is refused. */
export function tryCode(email, code) {
  const ref = codeRef(email);
  // The refusal is returned, not thrown: throwing would roll back the spent try.
  return db.runTransaction(async (tx) => {
    const issued = (await tx.get(ref)).data();
    if (!issued || issued.expiresAt.toMillis() <= Date.now()) return 'expired-code';
    if (issued.triesLeft === 0) return 'too-many-tries';
    if (timingSafeEqual(issued.hash, keyedHash(`${email} ${code}`))) {
      tx.delete(ref);
      return null;
    }
    tx.update(ref, { triesLeft: issued.triesLeft - 1 });
    return 'wrong-code';
  });
}

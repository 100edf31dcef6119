import { randomUUID } from 'node:crypto';
import { accountRef, auth, db } from '../shared/firebase.js';

const createUser = (email) => auth.createUser({ uid: randomUUID(), email, emailVerified: true });

async function userFor(email) {
  const user = await createUser(email).catch((error) => {
    if (error.code !== 'auth/email-already-exists') throw error;
    return auth.getUserByEmail(email);
  });
  if (user.emailVerified) return user;
  // Whoever registered this address with Firebase directly never proved it, and keeps no way in.
  await auth.deleteUser(user.uid);
  return createUser(email);
}

/** The uid for a proven address. The first sign-in creates the user and the account document. */
export async function uidFor(email) {
  const { uid } = await userFor(email);
  await db.runTransaction(async (tx) => {
    if ((await tx.get(accountRef(uid))).exists) return;
    tx.create(accountRef(uid), {
      userId: uid,
      email,
      displayName: null,
      status: 'active',
      fieldCount: 0,
      createdAt: new Date().toISOString(),
    });
  });
  return uid;
}

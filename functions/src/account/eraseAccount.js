import { accountRef, auth, db } from '../shared/firebase.js';
import { codeRef } from '../signin/codes.js';

/** Removes all of a user. The sign-in goes last, so that a run that is cut off can be repeated. */
export async function eraseAccount(uid) {
  const account = await accountRef(uid).get();
  if (account.exists) {
    // From here on, rules and functions refuse this user, so nothing new arrives.
    await account.ref.update({ status: 'deleting' });
    await codeRef(account.get('email')).delete();
  }
  // One recursive deletion of it all would drop the `deleting` mark even when a record remains.
  for (const collection of await account.ref.listCollections())
    await db.recursiveDelete(collection);
  await account.ref.delete();
  await auth.deleteUser(uid).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

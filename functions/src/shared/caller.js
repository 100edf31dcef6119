import { accountRef } from './firebase.js';
import { refusal } from './refusal.js';

/** The caller's uid. A deleted account's token stays valid for an hour, so check its document. */
export async function activeUid(request) {
  const uid = request.auth?.uid;
  const account = uid && (await accountRef(uid).get());
  if (account?.get('status') !== 'active') throw refusal('unauthenticated', 'signed-out');
  return uid;
}

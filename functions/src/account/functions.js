import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { activeUid } from '../shared/caller.js';
import { refusal } from '../shared/refusal.js';
import { codeSecret } from '../signin/codes.js';
import { clearDeletedField } from './deletedField.js';
import { eraseAccount } from './eraseAccount.js';
import { updateFieldCount } from './fieldCount.js';

const isLive = (field) => field.exists && !field.get('deletedAt');

export const keepAccountInStep = onDocumentWritten(
  { document: 'users/{uid}/fields/{fieldId}', retry: true },
  async ({ data: { before, after }, params: { uid, fieldId } }) => {
    if (isLive(before) !== isLive(after)) await updateFieldCount(uid);
    if (after.get('deletedAt')) await clearDeletedField(uid, fieldId);
  },
);

export const recountFields = onCall(async (request) => {
  await updateFieldCount(await activeUid(request));
});

// It asks for no active account, because it must also finish one that is half deleted.
export const deleteAccount = onCall(
  { secrets: [codeSecret], timeoutSeconds: 540 },
  async ({ auth }) => {
    if (!auth) throw refusal('unauthenticated', 'signed-out');
    await eraseAccount(auth.uid);
  },
);

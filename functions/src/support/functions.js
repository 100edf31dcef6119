import * as logger from 'firebase-functions/logger';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import pLimit from 'p-limit';
import { isMailSetUp, sendMail, smtpPassword } from '../mail/index.js';
import { activeUid } from '../shared/caller.js';
import { refusal } from '../shared/refusal.js';
import { accountsWaiting, deliver, enqueue } from './queue.js';
import { supportMail } from './supportMail.js';

const isSetUp = () => isMailSetUp() && Boolean(process.env.SUPPORT_EMAIL);

const mailToSupport = (batch) =>
  sendMail({ to: process.env.SUPPORT_EMAIL, ...supportMail(batch, process.env.GCLOUD_PROJECT) });

async function tryDelivery(uid) {
  if (!isSetUp()) return logger.error('Support messages wait for SUPPORT_EMAIL and SMTP settings');
  await deliver(uid, mailToSupport).catch(({ code, responseCode }) =>
    logger.error('A support mail was not sent and will be tried again', { code, responseCode }),
  );
}

export const mailSupportMessage = onDocumentCreated(
  { document: 'users/{uid}/messages/{id}', retry: true, secrets: [smtpPassword] },
  async ({ data, params: { uid, id } }) => {
    const { from, text, createdAt, deletedAt } = data.data();
    if (from !== 'user' || deletedAt) return;
    await enqueue(uid, { id, text, createdAt });
    await tryDelivery(uid);
  },
);

/** Sends what had to wait, for the mail server or for its account's turn. */
export const mailWaitingSupportMessages = onSchedule(
  { schedule: 'every 10 minutes', timeoutSeconds: 300, secrets: [smtpPassword] },
  async () => {
    const inTurn = pLimit(4);
    await Promise.all((await accountsWaiting()).map((uid) => inTurn(tryDelivery, uid)));
  },
);

/** Lets the chat say so when nobody would get its messages. */
export const checkSupport = onCall(async (request) => {
  await activeUid(request);
  if (!isSetUp()) throw refusal('failed-precondition', 'not-set-up');
  return { ready: true };
});

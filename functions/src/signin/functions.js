import { codeSchema, emailSchema } from '@fieldturn/contract';
import * as logger from 'firebase-functions/logger';
import { onCall } from 'firebase-functions/v2/https';
import { isMailSetUp, sendMail, smtpPassword } from '../mail/index.js';
import { auth } from '../shared/firebase.js';
import { spend } from '../shared/rateLimit.js';
import { checked, refusal } from '../shared/refusal.js';
import { uidFor } from './accounts.js';
import { callerKey } from './callerKey.js';
import { codeMail } from './codeMail.js';
import { codeSecret, issueCode, tryCode } from './codes.js';

const CODES_FOR_CALLER = { name: 'codes-for-caller', limit: 30, minutes: 60 };
const DAILY_CODES_FOR_PAIR = { name: 'daily-codes-for-pair', limit: 8, minutes: 24 * 60 };
const CODES_FOR_ADDRESS = { name: 'codes-for-address', limit: 5, minutes: 15 };
const DAILY_CODES_FOR_ADDRESS = { name: 'daily-codes-for-address', limit: 20, minutes: 24 * 60 };
const TRIES_FOR_CALLER = { name: 'tries-for-caller', limit: 100, minutes: 60 };

// It never looks the address up, so known and unknown ones get the same answer.
export const requestCode = onCall(
  { secrets: [codeSecret, smtpPassword] },
  async ({ data, rawRequest }) => {
    const email = checked(emailSchema, data?.email);
    if (!isMailSetUp()) throw refusal('failed-precondition', 'not-set-up');
    const caller = callerKey(rawRequest);
    await spend(CODES_FOR_CALLER, caller);
    // Before the address's own allowances, so that one stranger cannot use them up.
    await spend(DAILY_CODES_FOR_PAIR, `${caller}/${email}`);
    await spend(CODES_FOR_ADDRESS, email);
    await spend(DAILY_CODES_FOR_ADDRESS, email);
    const code = await issueCode(email);
    await sendMail({ to: email, ...codeMail(code, data.language) }).catch((error) => {
      logger.error('The sign-in mail was not sent', {
        code: error.code,
        status: error.responseCode,
      });
      throw refusal('unavailable', 'mail-failed');
    });
    return { sent: true };
  },
);

export const verifyCode = onCall({ secrets: [codeSecret] }, async ({ data, rawRequest }) => {
  const email = checked(emailSchema, data?.email);
  const code = checked(codeSchema, data.code);
  await spend(TRIES_FOR_CALLER, callerKey(rawRequest));
  const refused = await tryCode(email, code);
  if (refused) throw refusal('permission-denied', refused);
  return { token: await auth.createCustomToken(await uidFor(email)) };
});

import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { DEV_SECRETS } from '../../dev/stack/functionSettings.js';
import { counterRef } from '../../functions/src/shared/rateLimit.js';
import { adminAuth, adminDb, inbox, post, signedInClient } from '../support/emulator.js';
import { newCaller, newEmail } from '../support/identities.js';

const outcomeOf = ({ error }) => error?.details.reason ?? 'ok';
const request = async (email, caller) => outcomeOf(await post('requestCode', { email }, caller));
const verify = async (email, code) => outcomeOf(await post('verifyCode', { email, code }));
const storedCode = (email) =>
  adminDb.doc(
    `signinCodes/${createHmac('sha256', DEV_SECRETS.SIGNIN_SECRET).update(email).digest('hex')}`,
  );

async function mailedCode() {
  const email = newEmail();
  await request(email);
  return { email, code: await inbox.codeFor(email) };
}

test('a code is stored only as a hash, and works once, whatever its case and spaces', async () => {
  const { email, code } = await mailedCode();
  const stored = (await storedCode(email).get()).data();
  assert.deepEqual(Object.keys(stored).sort(), ['expiresAt', 'hash', 'triesLeft']);
  assert.equal(stored.hash.length, 32);
  assert.equal(await verify(` ${email.toUpperCase()}`, [...code].join(' ')), 'ok');
  assert.equal(await verify(email, code), 'expired-code');
});

test('a code lasts ten minutes', async () => {
  const { email, code } = await mailedCode();
  const stored = await storedCode(email).get();
  assert.equal(Math.round((stored.get('expiresAt').seconds - stored.createTime.seconds) / 60), 10);
  await stored.ref.update({ expiresAt: new Date(Date.now() - 1) });
  assert.equal(await verify(email, code), 'expired-code');
});

test('of guesses made in parallel only five are tried', async () => {
  const { email, code } = await mailedCode();
  const wrong = code === '111111' ? '222222' : '111111';
  const outcomes = await Promise.all(Array.from({ length: 7 }, () => verify(email, wrong)));
  assert.equal(outcomes.filter((outcome) => outcome === 'wrong-code').length, 5);
  assert.equal(await verify(email, code), 'too-many-tries');
});

test('an address keeps its account, whose id is a UUID, and is answered like an unknown one', async () => {
  const { user } = await signedInClient();
  assert.match(user.uid, /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  assert.equal((await signedInClient(user.email)).user.uid, user.uid);
  assert.deepEqual(
    await post('requestCode', { email: user.email }),
    await post('requestCode', { email: newEmail() }),
  );
});

test('a password set on an address before its owner proved it gives no access', async () => {
  const early = await adminAuth.createUser({ email: newEmail(), password: 'not-the-owner' });
  assert.notEqual((await signedInClient(early.email)).user.uid, early.uid);
  await assert.rejects(adminAuth.getUser(early.uid), { code: 'auth/user-not-found' });
});

test('an address gets five codes in a row', async () => {
  const email = newEmail();
  for (let i = 0; i < 5; i++) assert.equal(await request(email), 'ok');
  assert.equal(await request(email), 'rate-limited');
  assert.equal((await inbox.mailFor(email)).length, 5);
});

test('a stranger who asks all day leaves the owner of an address some codes', async () => {
  const [email, stranger] = [newEmail(), newCaller()];
  const waitAQuarterHour = () => adminDb.doc(counterRef('codes-for-address', email).path).delete();
  for (let i = 0; i < 21; i++) {
    if (i === 5) await waitAQuarterHour();
    assert.equal(await request(email, stranger), i < 8 ? 'ok' : 'rate-limited');
  }
  assert.equal(await request(email), 'ok');
});

test('a caller gets thirty codes, whatever it puts before its own address', async () => {
  const own = newCaller()['x-forwarded-for'];
  const fromCaller = (i) => request(newEmail(), { 'x-forwarded-for': `192.0.2.${i}, ${own}` });
  for (let i = 0; i < 30; i++) assert.equal(await fromCaller(i), 'ok');
  assert.equal(await fromCaller(30), 'rate-limited');
});

test('anything but one address is refused', async () => {
  for (const email of [
    undefined,
    null,
    7,
    {},
    'a@b',
    'a@b.example,c@d.example',
    'a@b.example\r\nBcc: c@d.example',
  ])
    assert.equal(await request(email), 'invalid-email');
});

test("the mail is in the user's language", async () => {
  const email = newEmail();
  await post('requestCode', { email, language: 'bg' });
  assert.equal((await inbox.mailFor(email))[0].subject, 'Вашият код за вход във Fieldturn');
});

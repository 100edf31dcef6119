import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { PROJECT_ID } from '../../dev/addresses.js';
import { functionSettings } from '../../dev/stack/functionSettings.js';
import { TEST_PORTS, fromRoot } from '../../dev/stack/paths.js';
import { adminDb, inbox, signedInClient } from '../support/emulator.js';
import { newEmail } from '../support/identities.js';

// The server's modules must find the emulators' addresses when they load.
const settings = functionSettings(TEST_PORTS);
Object.assign(process.env, settings);
const functions = await import('../../functions/src/support/functions.js');
const { accountsWaiting, deliver, enqueue } = await import('../../functions/src/support/queue.js');

async function newAccount() {
  const [uid, email] = [randomUUID(), newEmail()];
  const ref = adminDb.doc(`users/${uid}`);
  await ref.set({ email, status: 'active' });
  const mails = async () =>
    (await inbox.mailFor(settings.SUPPORT_EMAIL)).filter(({ subject }) => subject.includes(email));
  return { uid, email, ref, mails };
}

const message = (text, createdAt = new Date().toISOString()) => ({
  id: randomUUID(),
  from: 'user',
  text,
  createdAt,
});

const trigger = (uid, record) =>
  functions.mailSupportMessage.run({
    data: { data: () => record },
    params: { uid, id: record.id },
  });
const sweep = () => functions.mailWaitingSupportMessages.run();

const reply = (...args) =>
  promisify(execFile)(process.execPath, [
    fromRoot('functions/scripts/reply.js'),
    `--project=${PROJECT_ID}`,
    ...args,
  ]);

test('a message is mailed once, however often its trigger runs, and an answer never', async () => {
  const { uid, mails } = await newAccount();
  const question = message('Къде е полето ми?');
  await Promise.all([trigger(uid, question), trigger(uid, question)]);
  await trigger(uid, question);
  await trigger(uid, { ...message('Here'), from: 'support' });

  const [mail, ...others] = await mails();
  assert.deepEqual(others, []);
  assert.ok(mail.text.includes('> Къде е полето ми?'));
  assert.ok(mail.text.includes(`reply.js --project ${PROJECT_ID} ${uid} `));
  assert.ok(!(await accountsWaiting()).includes(uid));
});

test('messages wait while the mail server is down, and then go together', async () => {
  const { uid, mails } = await newAccount();
  await enqueue(uid, message('Second', '2027-01-02T00:00:00.000Z'));
  await enqueue(uid, message('First', '2027-01-01T00:00:00.000Z'));
  await assert.rejects(
    deliver(uid, () => Promise.reject(new Error('SMTP is down'))),
    /SMTP is down/,
  );
  await sweep();
  await sweep();
  const [mail, ...others] = await mails();
  assert.match(mail.text, /> First.*> Second/s);
  assert.deepEqual(others, []);
});

test('without a support address the app is told, and messages wait for one', async (t) => {
  t.after(() => Object.assign(process.env, settings));
  const { uid, mails } = await newAccount();
  const check = () => functions.checkSupport.run({ auth: { uid } });
  delete process.env.SUPPORT_EMAIL;
  await assert.rejects(check(), { code: 'failed-precondition', message: 'not-set-up' });
  await trigger(uid, message('Anyone there?'));
  assert.deepEqual(await mails(), []);

  Object.assign(process.env, settings);
  await sweep();
  assert.deepEqual([await check(), (await mails()).length], [{ ready: true }, 1]);
});

test('a flood of messages is held back, and arrives an hour later as one mail', async () => {
  const { uid } = await newAccount();
  const sizes = [];
  const send = ({ messages }) => sizes.push(messages.length);
  for (let i = 0; i < 13; i++) {
    await enqueue(uid, message(`Message ${i}`));
    await deliver(uid, send, () => 1000 + i);
  }
  assert.deepEqual(sizes, Array(10).fill(1));
  await deliver(uid, send, () => 3700000);
  assert.deepEqual(sizes.slice(10), [3]);
});

test('an account deleted while its mail is on the way leaves nothing behind', async () => {
  const { uid, ref, mails } = await newAccount();
  await enqueue(uid, message('Goodbye'));
  await assert.rejects(deliver(uid, () => adminDb.recursiveDelete(ref)));
  await trigger(uid, message('A late trigger'));
  assert.deepEqual([await ref.listCollections(), await mails()], [[], []]);
});

test("the operator's answer follows the question, even one from a phone whose clock is ahead", async () => {
  const { uid, email, ref } = await newAccount();
  const question = message('Help', new Date(Date.now() + 3600000).toISOString());
  await ref.collection('messages').doc(question.id).set(question);

  const command = reply(uid, '-');
  command.child.stdin.end("It's under Rotation.\nDěkujeme.\n");
  assert.ok((await command).stdout.includes(email));
  const { docs } = await ref.collection('messages').orderBy('createdAt').get();
  assert.deepEqual(
    docs.map((doc) => [doc.get('from'), doc.get('text')]),
    [
      ['user', 'Help'],
      ['support', "It's under Rotation.\nDěkujeme."],
    ],
  );
});

test('the command refuses an unknown account, an empty answer and unquoted words', async () => {
  const { uid, ref } = await newAccount();
  await assert.rejects(reply(randomUUID(), 'Hello'), { code: 1, stderr: /There is no account/ });
  await assert.rejects(reply(uid, ' '), { code: 1, stderr: /1 to 2000 characters/ });
  await assert.rejects(reply(uid, 'Hello', 'there'), { code: 1, stderr: /^Usage/ });
  assert.deepEqual(await ref.listCollections(), []);
});

test('the app can neither write as support nor change an answer', async () => {
  const { services, user } = await signedInClient();
  const write = (record) =>
    services
      .serverRecords(user.uid)
      .write('messages', [
        { ...record, userId: user.uid, updatedAt: '2200-01-01T00:00:00.000Z', deletedAt: null },
      ]);
  const answer = { ...message('Here'), from: 'support' };
  await assert.rejects(write(answer), { code: 'refused' });
  await adminDb.doc(`users/${user.uid}/messages/${answer.id}`).set(answer);
  await assert.rejects(write({ ...answer, from: 'user' }), { code: 'refused' });
  await write(message('ж'.repeat(2000)));
});

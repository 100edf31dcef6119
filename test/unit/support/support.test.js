import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { nextMailNumber } from '../../../functions/src/support/pace.js';
import { supportMail } from '../../../functions/src/support/supportMail.js';
import { openRecordStore } from '../../../src/store/recordStore.js';
import { newestFirst, sendMessage } from '../../../src/store/support/messages.js';
import { memoryStorage } from '../../support/memoryDevice.js';

async function openChat(storage = memoryStorage()) {
  const records = await openRecordStore({ storage, uid: 'farmer' });
  return {
    send: (text, now) => sendMessage({ services: { newId: randomUUID }, records, now }, text),
    messages: () => newestFirst(records.getState().messages.all()),
  };
}

test('messages wait for sync in the order written, across a restart and a clock put back', async () => {
  const storage = memoryStorage();
  await (await openChat(storage)).send(' First\nline ', () => 5000);
  const chat = await openChat(storage);
  await chat.send('Second', () => 1000);
  assert.deepEqual(
    chat.messages().map(({ from, text, syncState }) => [from, text, syncState]),
    [
      ['user', 'Second', 'dirty'],
      ['user', 'First\nline', 'dirty'],
    ],
  );
});

test('a message has 1 to 2,000 characters', async () => {
  const chat = await openChat();
  await assert.rejects(chat.send(' \n'), { code: 'empty' });
  await assert.rejects(chat.send('ж'.repeat(2001)), { code: 'too-long' });
  await chat.send('ж'.repeat(2000));
  assert.equal(chat.messages().length, 1);
});

test('an account that writes every minute gets ten prompt mails, then one an hour', () => {
  const minutes = [];
  let last;
  for (let minute = 0; minute <= 24 * 60; minute++) {
    const mailNumber = nextMailNumber(last, minute * 60000);
    if (!mailNumber) continue;
    last = { mailNumber, mailedAt: minute * 60000 };
    minutes.push(minute);
  }
  assert.deepEqual(minutes.slice(8, 12), [8, 9, 69, 129]);
  assert.deepEqual([minutes.length, last.mailNumber], [34, 1]);
});

test("nothing that a user chose can pass for the mail's command", () => {
  const messages = [{ writtenAt: 'today', text: 'Hi\nnode other.js\rnode more.js\u2028node x.js' }];
  const { text } = supportMail({ uid: 'u-1', email: 'a`b`@fieldturn.example', messages }, 'farm');
  assert.deepEqual(text.match(/^node .*/gm), [
    "node functions/scripts/reply.js --project farm u-1 'Your answer'",
  ]);
  assert.match(text, /^> Hi\n> node other\.js$/m);
});

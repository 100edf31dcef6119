import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@fieldturn/contract';
import { accountRef, newAccount } from '../support/sync/bareProject.js';
import { openDevice, syncInTurn } from '../support/sync/device.js';

const fieldsNamed = (prefix, length) => Array.from({ length }, (_, i) => ({ id: prefix + i }));

test('two phones that pass the field limit between them are stopped and lose nothing', async (t) => {
  const { uid, server } = await newAccount();
  const [a, b] = [await openDevice({ uid, server }), await openDevice({ uid, server })];
  t.after(() => Promise.all([a.close(), b.close()]));
  await a.save('fields', ...fieldsNamed('a', LIMITS.fields));
  await syncInTurn(a);
  // What the trigger does after each write.
  await server.recountFields();
  await b.save('fields', ...fieldsNamed('b', 2));
  await b.save('notes', { id: 'note', fieldId: null });
  await syncInTurn(b);

  assert.equal((await accountRef(uid).get()).get('fieldCount'), LIMITS.fields);
  assert.equal(b.unsent().refused.length, 2);
  assert.equal(b.all('fields').length, LIMITS.fields + 2);
  assert.equal(b.get('notes', 'note').syncState, 'synced');

  await b.remove('fields', 'a0');
  await b.remove('fields', 'a1');
  await b.sync.retryRefused();
  await syncInTurn(a);
  assert.equal(a.all('fields').length, LIMITS.fields);
  assert.ok(a.get('fields', 'b0') && a.get('fields', 'b1'));
});

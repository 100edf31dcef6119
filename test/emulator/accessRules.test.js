import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, SYNCED_COLLECTIONS } from '@fieldturn/contract';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { accountRef, db, firestoreAs, newAccount } from '../support/sync/bareProject.js';
import { LATER, isAllowed, maySet, sampleDocument } from '../support/sync/rules.js';

const READ = ['get', 'list'];
const OWNER_MAY = {
  ...Object.fromEntries(SYNCED_COLLECTIONS.map((name) => [name, ['create', ...READ, 'update']])),
  messages: ['create', ...READ],
  imagery: READ,
  scenes: READ,
  sceneLists: [],
  sceneTiles: [],
  jobs: [],
  supportQueue: [],
  supportReceipts: [],
  entitlements: [],
};
const ENTITLEMENTS = [{ role: 'admin' }, { plan: 'pro' }, { entitlements: { planner: true } }];

const nobody = firestoreAs();
const { firestore: anotherUser } = await newAccount();

const documentFor = (name, uid) =>
  sampleDocument(SYNCED_COLLECTIONS.includes(name) ? name : 'seasons', uid);

/** The operations that get through on one document and its collection. */
async function allowedOn(firestore, folder, document) {
  const ref = doc(firestore, folder, document.id);
  const syncedAt = serverTimestamp();
  await db.doc(ref.path).delete();
  const create = await isAllowed(setDoc(ref, { ...document, syncedAt }));
  await db.doc(ref.path).set(document);
  const outcomes = {
    create,
    get: await isAllowed(getDoc(ref)),
    list: await isAllowed(getDocs(ref.parent)),
    update: await isAllowed(updateDoc(ref, { updatedAt: LATER, syncedAt })),
    delete: await isAllowed(deleteDoc(ref)),
  };
  return Object.keys(outcomes).filter((operation) => outcomes[operation]);
}

for (const [name, operations] of Object.entries(OWNER_MAY))
  test(`${name}: the owner may ${operations.join(', ') || 'do nothing'}, and others nothing`, async () => {
    const { uid, firestore } = await newAccount();
    const folder = `users/${uid}/${name}`;
    const allowedTo = (caller) => allowedOn(caller, folder, documentFor(name, uid));
    assert.deepEqual(await allowedTo(firestore), operations);

    for (const caller of [anotherUser, nobody]) {
      assert.deepEqual(await allowedTo(caller), []);
      for (const scope of [collection(caller, folder), collectionGroup(caller, name)])
        assert.ok(!(await isAllowed(getDocs(query(scope, where('userId', '==', uid))))));
    }
  });

test("a record in the writer's own name cannot be put into another account", async () => {
  const [owner, writer] = [await newAccount(), await newAccount()];
  for (const name of SYNCED_COLLECTIONS) {
    const document = sampleDocument(name, writer.uid);
    assert.ok(!(await maySet({ ...writer, uid: owner.uid }, name, document)), name);
    assert.ok(await maySet(writer, name, document), name);
  }
});

test('the account document is read by its owner and written by no client', async () => {
  const { uid, firestore } = await newAccount();
  const account = { id: uid, userId: uid, status: 'active', fieldCount: 3 };
  assert.deepEqual(await allowedOn(firestore, 'users', account), ['get']);
  for (const caller of [anotherUser, nobody])
    assert.deepEqual(await allowedOn(caller, 'users', account), []);
  for (const change of [...ENTITLEMENTS, { fieldCount: 0 }])
    assert.ok(!(await isAllowed(updateDoc(doc(firestore, 'users', uid), change))));
});

test('no record can carry a role, a plan or an entitlement, on create or update', async () => {
  const owner = await newAccount();
  for (const name of SYNCED_COLLECTIONS) {
    const document = sampleDocument(name, owner.uid);
    async function assertEachIsRefused() {
      for (const extra of ENTITLEMENTS)
        assert.ok(!(await maySet(owner, name, { ...document, updatedAt: LATER, ...extra })), name);
    }
    await assertEachIsRefused();
    assert.ok(await maySet(owner, name, document), name);
    await assertEachIsRefused();
  }
});

test('sign-in codes and rate counters are closed to every client', async () => {
  const { uid, firestore } = await newAccount();
  for (const folder of ['signinCodes', 'rateCounters'])
    for (const caller of [firestore, anotherUser, nobody])
      assert.deepEqual(await allowedOn(caller, folder, { id: uid, userId: uid }), []);
});

test('a user reads the replies of support, and cannot write, change or remove one', async () => {
  const owner = await newAccount();
  const reply = sampleDocument('messages', owner.uid, { from: 'support' });
  assert.deepEqual(await allowedOn(owner.firestore, `users/${owner.uid}/messages`, reply), READ);
  for (const change of [{ from: 'user' }, { deletedAt: LATER }]) {
    const changed = sampleDocument('messages', owner.uid, {
      ...reply,
      ...change,
      updatedAt: LATER,
    });
    assert.ok(!(await maySet(owner, 'messages', changed)));
  }
});

test('at the field limit, fields can be edited and deleted but not added or revived', async () => {
  const owner = await newAccount({ fieldCount: LIMITS.fields - 1 });
  const mayWrite = (changes) =>
    maySet(owner, 'fields', sampleDocument('fields', owner.uid, changes));
  assert.ok(await mayWrite({ id: 'kept' }));
  assert.ok(await mayWrite({ id: 'dropped' }));

  await accountRef(owner.uid).update({ fieldCount: LIMITS.fields });
  assert.ok(!(await mayWrite({ id: 'another' })));
  assert.ok(await mayWrite({ id: 'kept', name: 'Renamed', updatedAt: LATER }));
  assert.ok(await mayWrite({ id: 'dropped', deletedAt: LATER, updatedAt: LATER }));
  const revived = { id: 'dropped', updatedAt: '2026-05-01T08:00:00.000Z' };
  assert.ok(!(await mayWrite(revived)));

  await owner.server.recountFields();
  assert.ok(await mayWrite(revived));
});

for (const [state, close] of Object.entries({
  'being deleted': (account) => account.update({ status: 'deleting' }),
  deleted: (account) => account.delete(),
}))
  test(`the token of an account that is ${state} can do nothing`, async () => {
    const { uid, firestore } = await newAccount();
    await close(accountRef(uid));
    for (const [name, operations] of Object.entries(OWNER_MAY)) {
      if (!operations.length) continue;
      const allowed = await allowedOn(firestore, `users/${uid}/${name}`, documentFor(name, uid));
      assert.deepEqual(allowed, [], name);
    }
    const account = doc(firestore, 'users', uid);
    assert.ok(!(await isAllowed(getDoc(account))));
    assert.ok(!(await isAllowed(setDoc(account, { userId: uid, status: 'active' }))));
  });

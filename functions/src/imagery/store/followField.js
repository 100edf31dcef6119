import { boundaryKeyOf } from '@fieldturn/contract';
import { GrpcStatus } from 'firebase-admin/firestore';
import { accountRef, db } from '../../shared/firebase.js';
import { stampAfter } from './imageryRecord.js';
import { fieldsOf, imageryOf, isActive, listsOf, scenesOf, tilesOf } from './refs.js';
import { dueNow } from './sceneList.js';
import { isImagerySetUp } from './settings.js';

/** A field document's `{ boundary, boundaryKey }`. The key of a deleted field is null. */
export function shapeOf(field) {
  if (!field.exists || field.get('deletedAt')) return { boundaryKey: null };
  try {
    const boundary = JSON.parse(field.get('boundary'));
    return { boundary, boundaryKey: boundaryKeyOf(boundary) };
  } catch {
    // The rules cannot look inside the text. The pipeline will report this field as failed.
    return { boundaryKey: 'unreadable' };
  }
}

/** Starts a new or redrawn field's scenes afresh, and ends a deleted one's. Safe to repeat. */
export const followField = (uid, fieldId) =>
  db.runTransaction(async (tx) => {
    const [account, field, imagery] = await tx.getAll(
      accountRef(uid),
      fieldsOf(uid).doc(fieldId),
      imageryOf(uid).doc(fieldId),
    );
    const { boundaryKey } = shapeOf(field);
    if (!isActive(account) || boundaryKey === (imagery.get('boundaryKey') ?? null)) return;
    const stamp = stampAfter(imagery);
    const owned = { id: fieldId, fieldId, userId: uid };
    const list = listsOf(uid).doc(fieldId);
    if (!boundaryKey) {
      tx.set(imagery.ref, { ...owned, ...stamp, deletedAt: stamp.updatedAt }).delete(list);
      return;
    }
    const status = isImagerySetUp() ? 'preparing' : 'not-set-up';
    const empty = { deletedAt: null, latest: null, revision: null, sample: false };
    tx.set(imagery.ref, { ...owned, ...stamp, ...empty, boundaryKey, status });
    tx.set(list, { ...owned, ...dueNow, boundaryKey, startedAt: stamp.updatedAt, scenes: '[]' });
  });

/** Deletes the scenes of a deleted field, or of a field's earlier boundaries. */
export async function removeOutdatedScenes(uid, fieldId) {
  const found = await Promise.all(
    [scenesOf(uid), tilesOf(uid)].map((all) =>
      all.where('fieldId', '==', fieldId).select('startedAt').get(),
    ),
  );
  const current = (await listsOf(uid).doc(fieldId).get()).get('startedAt');
  const writer = db.bulkWriter();
  const deletions = found
    .flatMap(({ docs }) => docs)
    .filter((each) => each.get('startedAt') !== current)
    .map((each) =>
      writer.delete(each.ref, { lastUpdateTime: each.updateTime }).catch((error) => {
        // The new boundary's scene has the same id, and may have replaced this one meanwhile.
        if (![GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code))
          throw error;
      }),
    );
  await Promise.all([...deletions, writer.close()]);
}

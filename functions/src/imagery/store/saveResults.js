import { sceneId } from '@fieldturn/contract';
import { accountRef, db } from '../../shared/firebase.js';
import { stampAfter } from './imageryRecord.js';
import { imageryOf, isActive, listsOf, scenesOf, tilesOf } from './refs.js';
import { mergeScenes, utcToday } from './sceneList.js';

// Firestore takes 10 MiB in a commit, and a long one keeps others waiting for its locks.
const COMMIT = { parts: 200, bytes: 4 * 2 ** 20 };

/** Divides results among commits. A field's progress goes with the last of its scenes. */
function* inCommits(results) {
  let commit = new Map();
  let parts = 0;
  let bytes = 0;
  for (const { list, scenes = [], ...outcome } of results) {
    const entry = () => commit.get(list) ?? commit.set(list, { list, scenes: [] }).get(list);
    for (const scene of [...scenes, null]) {
      if (scene) entry().scenes.push(scene);
      else Object.assign(entry(), outcome);
      bytes += scene?.bytes ?? list.scenes.length;
      if (++parts < COMMIT.parts && bytes < COMMIT.bytes) continue;
      yield [...commit.values()];
      [commit, parts, bytes] = [new Map(), 0, 0];
    }
  }
  if (commit.size) yield [...commit.values()];
}

function writeScenes(tx, { userId, fieldId, startedAt, scenes: listed }, scenes, savedAt) {
  for (const { summary, zones, png, bounds } of scenes) {
    const id = sceneId(fieldId, summary.date);
    const owned = { id, userId, fieldId, startedAt };
    const tileUrl = `sceneTile/${id}.png`;
    tx.set(scenesOf(userId).doc(id), {
      ...owned,
      ...summary,
      bounds,
      tileUrl,
      problemZones: zones,
    });
    tx.set(tilesOf(userId).doc(id), { ...owned, png });
  }
  const summaries = scenes.map((scene) => ({ ...scene.summary, savedAt }));
  const { kept, expired, latest } = mergeScenes(JSON.parse(listed), summaries, utcToday());
  for (const id of expired.map(({ date }) => sceneId(fieldId, date)))
    tx.delete(scenesOf(userId).doc(id)).delete(tilesOf(userId).doc(id));
  return {
    list: { scenes: JSON.stringify(kept), bounds: scenes[0].bounds },
    imagery: { latest, sample: scenes.some((scene) => scene.isSample) },
  };
}

function writeResult(tx, { list, imagery }, { scenes, progress, status = imagery.get('status') }) {
  const stamp = stampAfter(imagery);
  const changes = scenes.length ? writeScenes(tx, list.data(), scenes, stamp.updatedAt) : null;
  if (changes || progress) tx.update(list.ref, { ...changes?.list, ...progress });
  // An untouched record is one that no device has to pull.
  if (!changes && status === imagery.get('status')) return;
  const news = changes && { ...changes.imagery, revision: stamp.updatedAt };
  tx.update(imagery.ref, { ...stamp, ...news, status });
}

/**
 * Stores `{ list, scenes, progress, status }` for each field; all but `list` are optional. Nothing
 * is stored for a field that was redrawn or deleted after its list was read.
 */
export async function saveResults(uid, results) {
  for (const commit of inCommits(results))
    await db.runTransaction(async (tx) => {
      const [account, ...stored] = await tx.getAll(
        accountRef(uid),
        ...commit.flatMap(({ list }) => [listsOf(uid).doc(list.id), imageryOf(uid).doc(list.id)]),
      );
      if (!isActive(account)) return;
      for (const result of commit) {
        const [list, imagery] = stored.splice(0, 2);
        if (list.get('startedAt') === result.list.startedAt)
          writeResult(tx, { list, imagery }, result);
      }
    });
}

import * as logger from 'firebase-functions/logger';
import { db } from '../../shared/firebase.js';
import { isPassing } from '../http.js';
import { computeScenes } from '../index.js';
import { followField, shapeOf } from './followField.js';
import { fieldsOf } from './refs.js';
import { saveResults } from './saveResults.js';
import { datesToCheck, progressAfter } from './sceneList.js';
import { catalogue } from './settings.js';
import { storableScene } from './storable.js';

const SLICE_MS = 3 * 60000;
const MAX_UNSAVED_BYTES = 32 * 2 ** 20;
const MAX_BOUNDARY_TEXT = 16 * 2 ** 20;
const MAX_TILE_BYTES = 1e6;
const FIELDS_PER_READ = 50;

function workFor(list, boundary, today) {
  const listed = JSON.parse(list.scenes);
  return {
    ...datesToCheck(list, today),
    id: list.id,
    boundary,
    list,
    // The rest of a partly covered field may be in an item that is published later.
    done: new Set(listed.filter((scene) => !scene.isPartial).map((scene) => scene.date)),
    gotScene: false,
    problems: [],
    unsaved: [],
  };
}

/** The work for as many of these lists as fit in memory, by field id. */
async function loadWork(uid, lists, today) {
  const work = new Map();
  for (let i = 0, text = 0; i < lists.length && text < MAX_BOUNDARY_TEXT; i += FIELDS_PER_READ) {
    const some = lists.slice(i, i + FIELDS_PER_READ);
    const fields = await db.getAll(...some.map(({ id }) => fieldsOf(uid).doc(id)));
    for (const [n, list] of some.entries()) {
      const { boundary, boundaryKey } = shapeOf(fields[n]);
      if (boundaryKey === list.boundaryKey) work.set(list.id, workFor(list, boundary, today));
      else await followField(uid, list.id);
      text += fields[n].get('boundary')?.length ?? 0;
    }
  }
  return work;
}

function outcomeOf({ list, from, problems, gotScene }, today, stoppedAt) {
  // A refused image among good ones is a bad item. With no good one, the host may be at fault.
  const hasFailed = problems.length > 0 && !gotScene;
  const missedDates = problems
    .filter(({ error }) => hasFailed || isPassing(error))
    .map(({ date }) => date ?? from);
  const progress = progressAfter(list, { today, stoppedAt, missedDates });
  return progress.resumeAt ? { progress } : { progress, status: hasFailed ? 'failed' : 'ready' };
}

/** Computes and stores the newest missing dates of these lists, up to about `maxScenes`. */
export async function runSlice(uid, lists, { today, maxScenes }) {
  const work = await loadWork(uid, lists, today);
  const fields = [...work.values()];
  const takeUnsaved = ({ list, unsaved }) => ({ list, scenes: unsaved.splice(0) });
  const skipped = new Map();
  let deadline;
  let stoppedAt;
  let count = 0;
  let unsavedBytes = 0;

  function onProblem(problem) {
    work.get(problem.fieldId)?.problems.push(problem);
    skipped.set(problem.itemId ?? problem.fieldId, problem.error.message);
  }

  const scenes = computeScenes(fields, {
    ...catalogue(),
    from: fields.map((field) => field.from).sort()[0],
    to: fields
      .map((field) => field.to)
      .sort()
      .at(-1),
    skip(fieldId, date) {
      const { from, to, done } = work.get(fieldId);
      return date < from || date > to || done.has(date);
    },
    stopAt(date) {
      // Counted from the first date, so that a slice after a slow search still gets somewhere.
      deadline ??= Date.now() + SLICE_MS;
      if (count >= maxScenes || Date.now() > deadline) stoppedAt = date;
      return Boolean(stoppedAt);
    },
    onProblem,
  });

  for await (const computed of scenes) {
    const field = work.get(computed.fieldId);
    // Only a boundary past the area limit can do this, and it must not fail other fields' commit.
    if (computed.png.length > MAX_TILE_BYTES) {
      onProblem({ error: new Error('The picture is too large to store'), fieldId: field.id });
      continue;
    }
    const scene = storableScene(computed);
    field.unsaved.push(scene);
    field.gotScene = true;
    count++;
    unsavedBytes += scene.bytes;
    if (unsavedBytes < MAX_UNSAVED_BYTES) continue;
    await saveResults(uid, fields.filter(({ unsaved }) => unsaved.length).map(takeUnsaved));
    unsavedBytes = 0;
  }

  if (skipped.size) logger.warn('Some imagery was skipped', { skipped: [...skipped].slice(0, 20) });
  await saveResults(
    uid,
    fields.map((field) => ({ ...takeUnsaved(field), ...outcomeOf(field, today, stoppedAt) })),
  );
}

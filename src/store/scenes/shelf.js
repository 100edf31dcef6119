import { withScenes } from '@fieldturn/contract';
import { groupBy } from '../../domain/collect.js';
import { sceneFiles } from '../../services/scenes/sceneFiles.js';
import { ifCurrent } from './selectors.js';

const LEDGER = 'scenes-ledger';

const nameOf = (scene) => `${scene.date}/${scene.tileKey}`;
const idsOf = (entries) => entries.map((entry) => entry.fieldId);

/** A field's list with the server's answer worked in, newest first. */
function updatedList(list, { imagery: { id, boundaryKey, revision }, bounds, scenes, keepFrom }) {
  const kept = keepFrom ? list.scenes.filter((scene) => scene.date >= keepFrom) : [];
  return { id, fieldId: id, boundaryKey, revision, bounds, scenes: withScenes(kept, scenes) };
}

/**
 * The scenes on this device: a list for each field, files for each saved scene, and one ledger
 * that tells which fields need attention without loading their lists.
 */
export function createShelf({ records, files }) {
  const disk = sceneFiles(files);
  const listOf = (fieldId) => records.getState().scenes.get(fieldId);
  const ledger = () => records.getState().meta.get(LEDGER)?.entries ?? [];

  function putLists(tx, lists, firstDay, replacedIds = idsOf(lists)) {
    const entries = lists.map(({ fieldId, boundaryKey, revision, scenes }) => ({
      fieldId,
      boundaryKey,
      revision,
      isWhole: scenes.every((scene) => scene.localTilePath || scene.date < firstDay),
      oldestSaved: scenes.findLast((scene) => scene.localTilePath)?.date,
    }));
    for (const list of lists) tx.put('scenes', list);
    const others = ledger().filter((entry) => !replacedIds.includes(entry.fieldId));
    tx.put('meta', { id: LEDGER, entries: [...others, ...entries] });
  }

  /** Carries saved tiles over to a field's new list, and removes those that it no longer needs. */
  async function withSavedTiles(list, firstDay) {
    const saved = listOf(list.fieldId)?.scenes.filter((scene) => scene.localTilePath) ?? [];
    const needed = new Set(list.scenes.filter((scene) => scene.date >= firstDay).map(nameOf));
    const paths = new Map();
    for (const scene of saved)
      if (needed.has(nameOf(scene))) paths.set(scene.date, scene.localTilePath);
      else await disk.remove(scene);
    const scenes = list.scenes.map((scene) => ({ ...scene, localTilePath: paths.get(scene.date) }));
    return { ...list, scenes };
  }

  /** Stores the server's answers of `{ imagery, scenes }`. Their rows must be loaded. */
  async function storeListings(answers, firstDay) {
    const { fields } = records.getState();
    const current = answers.filter(({ imagery }) => ifCurrent(fields.get(imagery.id), imagery));
    const changed = current.filter(
      ({ imagery }) => listOf(imagery.id)?.revision !== imagery.revision,
    );
    const lists = await Promise.all(
      changed.map((answer) =>
        withSavedTiles(updatedList(listOf(answer.imagery.id), answer), firstDay),
      ),
    );
    await records.transact((tx) => {
      if (lists.length) putLists(tx, lists, firstDay);
      for (const { imagery } of current)
        if (imagery.updatedAt > (tx.stored('imagery', imagery.id)?.updatedAt ?? ''))
          tx.put('imagery', { ...imagery, syncState: 'synced' });
    });
  }

  const missingTiles = (fieldIds, firstDay) =>
    fieldIds.flatMap((fieldId) =>
      (listOf(fieldId)?.scenes ?? [])
        .filter((scene) => scene.date >= firstDay && !scene.localTilePath)
        .map((scene) => ({ ...scene, fieldId })),
    );

  /** Notes where tiles are: `{ fieldId, date, localTilePath }`, with no path for a lost one. */
  function setTilePaths(tiles, firstDay) {
    const lists = [...groupBy(tiles, (tile) => tile.fieldId)].map(([fieldId, itsTiles]) => {
      const paths = new Map(itsTiles.map((tile) => [tile.date, tile.localTilePath]));
      const scenes = listOf(fieldId).scenes.map((scene) =>
        paths.has(scene.date) ? { ...scene, localTilePath: paths.get(scene.date) } : scene,
      );
      return { ...listOf(fieldId), scenes };
    });
    return records.transact((tx) => putLists(tx, lists, firstDay));
  }

  const isOutdated = (entry) => !ifCurrent(records.getState().fields.get(entry.fieldId), entry);

  /** The fields that were deleted or redrawn, or that have a tile from before the first day. */
  const fieldsToPurge = (firstDay) =>
    idsOf(ledger().filter((entry) => isOutdated(entry) || entry.oldestSaved < firstDay));

  async function purge(fieldIds, firstDay) {
    await records.load('scenes', fieldIds);
    const dropped = fieldIds.filter((id) => !listOf(id) || isOutdated(listOf(id)));
    const kept = [];
    for (const id of fieldIds)
      if (dropped.includes(id)) await disk.removeField(id);
      else kept.push(await withSavedTiles(listOf(id), firstDay));
    await records.transact((tx) => {
      for (const id of dropped) tx.purge('scenes', id);
      putLists(tx, kept, firstDay, fieldIds);
    });
  }

  /** The fields of which the server has more than this device. */
  function fieldsBehind() {
    const { fields, imagery } = records.getState();
    const entries = new Map(ledger().map((entry) => [entry.fieldId, entry]));
    const isUpToDate = ({ id, revision }) =>
      entries.get(id)?.isWhole && entries.get(id).revision >= revision;
    return imagery
      .all()
      .filter((each) => each.revision && !isUpToDate(each) && ifCurrent(fields.get(each.id), each))
      .map((each) => each.id);
  }

  return {
    disk,
    fieldsBehind,
    storeListings,
    missingTiles,
    setTilePaths,
    fieldsToPurge,
    purge,
    revisionOf: (fieldId) => listOf(fieldId)?.revision ?? null,
  };
}

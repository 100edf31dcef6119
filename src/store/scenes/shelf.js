import { groupBy } from '../../domain/collect.js';
import { sceneFiles } from '../../services/scenes/sceneFiles.js';
import { ifCurrent } from './selectors.js';

const LEDGER = 'scenes-ledger';

const nameOf = (scene) => `${scene.date}/${scene.tileKey}`;

/**
 * The scenes on this device: a list for each field, files for each saved scene, and one ledger
 * that tells which fields need attention without loading their lists.
 */
export function createShelf({ records, files }) {
  const disk = sceneFiles(files);
  const listOf = (fieldId) => records.getState().scenes.get(fieldId);
  const ledger = () => records.getState().meta.get(LEDGER)?.entries ?? [];

  function setLedger(tx, fieldIds, entries) {
    const others = ledger().filter((entry) => !fieldIds.includes(entry.fieldId));
    tx.put('meta', { id: LEDGER, entries: [...others, ...entries] });
  }

  function putLists(tx, lists, firstDay) {
    const entries = lists.map(({ fieldId, boundaryKey, revision, scenes }) => ({
      fieldId,
      boundaryKey,
      revision,
      isWhole: scenes.every((scene) => scene.localTilePath || scene.date < firstDay),
      oldestSaved: scenes.findLast((scene) => scene.localTilePath)?.date,
    }));
    for (const list of lists) tx.put('scenes', list);
    const fieldIds = lists.map((list) => list.fieldId);
    setLedger(tx, fieldIds, entries);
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
      changed.map(({ imagery: { id, boundaryKey, revision }, bounds, scenes }) =>
        withSavedTiles({ id, fieldId: id, boundaryKey, revision, bounds, scenes }, firstDay),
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

  async function purgeBefore(firstDay) {
    const fieldIds = ledger()
      .filter((entry) => entry.oldestSaved < firstDay)
      .map((entry) => entry.fieldId);
    if (!fieldIds.length) return;
    await records.load('scenes', fieldIds);
    const lists = await Promise.all(
      fieldIds.flatMap((id) => (listOf(id) ? withSavedTiles(listOf(id), firstDay) : [])),
    );
    await records.transact((tx) => putLists(tx, lists, firstDay));
  }

  /** Drops what belongs to deleted and redrawn fields. */
  async function purgeOutdated() {
    const { fields } = records.getState();
    const fieldIds = ledger()
      .filter((entry) => !ifCurrent(fields.get(entry.fieldId), entry))
      .map((entry) => entry.fieldId);
    if (!fieldIds.length) return;
    await records.load('scenes', fieldIds);
    for (const fieldId of fieldIds) await disk.removeField(fieldId);
    await records.transact((tx) => {
      for (const fieldId of fieldIds) tx.purge('scenes', fieldId);
      setLedger(tx, fieldIds, []);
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
    purgeBefore,
    purgeOutdated,
  };
}

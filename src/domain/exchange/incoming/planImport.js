import { LIMITS } from '@fieldturn/contract';
import { isCatalogueCrop } from '../../crops/catalogue.js';
import { createNumbering, nameKey, withoutSuffix } from '../names.js';

/**
 * What the user has decided in the preview. `targets` maps a name in the file to `{ fieldIds }`,
 * none to skip it, or to `{ isNew: true }`. `crops` maps an unknown crop's key to a catalogue id,
 * or to null to leave its cells out.
 */
export const NO_CHOICES = { targets: new Map(), crops: new Map(), overwrite: false };

function statusOf(entry, match, chosen) {
  if ((chosen ?? match).fieldIds?.length) return 'matched';
  if (chosen) return chosen.isNew ? 'new' : 'left-out';
  if (entry.boundary) return 'new';
  return match.candidateIds.length ? 'ambiguous' : 'no-such-field';
}

function placeEntries(file, matches, fields, targets) {
  const inUse = new Set(fields.map((field) => nameKey(field.name)));
  const alive = new Set(fields.map((field) => field.id));
  const number = createNumbering([...fields, ...file.fields].map((field) => field.name));

  return file.fields.map((entry, i) => {
    const wanted = targets.get(entry.name);
    // A sync may have deleted the field since it was chosen.
    const chosen = wanted?.fieldIds?.some((id) => !alive.has(id)) ? undefined : wanted;
    const status = statusOf(entry, matches[i], chosen);
    const clashes = status === 'new' && inUse.has(nameKey(entry.name));
    return {
      ...entry,
      status,
      candidateIds: matches[i].candidateIds,
      fieldIds: (chosen ?? matches[i]).fieldIds ?? [],
      newName: clashes ? number(withoutSuffix(entry.name), 2) : entry.name,
    };
  });
}

function createCropMapper(chosenCrops) {
  const unknown = new Map();

  function map(text) {
    if (isCatalogueCrop(text)) return text;
    const key = nameKey(text);
    if (!unknown.has(key)) unknown.set(key, { key, text, count: 0, crop: chosenCrops.get(key) });
    unknown.get(key).count++;
    return chosenCrops.has(key) ? chosenCrops.get(key) : text;
  }

  return { map, unknown: () => [...unknown.values()].sort((a, b) => b.count - a.count) };
}

/**
 * What importing a file would do. `cropAt(fieldId, year)` reads the account. It gives:
 *   entries       the file's fields, each with a `status`, its `fieldIds` and its `newName`
 *   added         those of them that become new fields
 *   changes       the cells to write: { entry, fieldId?, year, crop, before? }
 *   conflicts     the filled cells that differ, which are among the changes only on `overwrite`
 *   unknownCrops  [{ key, text, count, crop? }], the commonest first
 *   skipped       the file's, and any crop for a cell that an earlier entry fills
 *   excess        how many new fields are over the account's limit
 */
export function planImport({ file, matches, fields, cropAt, choices = NO_CHOICES }) {
  const entries = placeEntries(file, matches, fields, choices.targets);
  const crops = createCropMapper(choices.crops);
  const claimed = new Map();
  const changes = [];
  const conflicts = [];
  const skipped = [...file.skipped];

  function fill(cell) {
    const { entry, fieldId, year, crop } = cell;
    const earlier = claimed.get(`${fieldId}/${year}`);
    if (earlier && earlier !== crop)
      skipped.push({ name: entry.name, reason: 'second-crop', year, crop });
    if (earlier) return;
    claimed.set(`${fieldId}/${year}`, crop);

    const before = cropAt(fieldId, year);
    if (!before) changes.push(cell);
    else if (before !== crop && nameKey(before) !== nameKey(crop))
      conflicts.push({ ...cell, before });
  }

  const added = entries.filter((entry) => entry.status === 'new');
  for (const entry of [...entries.filter((each) => each.status === 'matched'), ...added]) {
    for (const [year, text] of Object.entries(entry.crops)) {
      const cell = { entry, year: Number(year), crop: crops.map(text) };
      if (!cell.crop) continue;
      if (entry.status === 'new') changes.push(cell);
      for (const fieldId of entry.fieldIds) fill({ ...cell, fieldId });
    }
  }

  return {
    entries,
    added,
    changes: choices.overwrite ? [...conflicts, ...changes] : changes,
    conflicts,
    unknownCrops: crops.unknown(),
    skipped,
    excess: added.length && Math.max(0, fields.length + added.length - LIMITS.fields),
  };
}

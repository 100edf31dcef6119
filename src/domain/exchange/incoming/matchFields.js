import { bbox } from '@turf/bbox';
import { groupBy } from '../../collect.js';
import { areaHaOf } from '../../fields/boundary.js';
import { foldText } from '../../text.js';
import { nameKey, withoutSuffix } from '../names.js';
import { overlapOf } from '../shapes/clipping.js';

// How much two boundaries must overlap to be one field. One drawn by finger is rough.
const OVERLAP = { byGroundAlone: 0.8, withSameName: 0.3 };

/** A name without its case, accents, punctuation or leading zeros. */
function looseKey(name) {
  const words = foldText(name)
    .replace(/['’`]/g, '')
    .match(/\p{L}+|\d+/gu);
  return words?.map((word) => word.replace(/^0+(?=\d)/, '')).join(' ') ?? name;
}

const familyKey = (name) => looseKey(withoutSuffix(name));

function matchByName(entries, fields) {
  const index = (keyOf) => groupBy(fields, (field) => keyOf(field.name));
  const [exact, loose, families] = [nameKey, looseKey, familyKey].map(index);
  const namedExactly = entries.map(
    (entry) => !entry.sharedName && exact.get(nameKey(entry.name))?.[0],
  );
  const spokenFor = new Set(namedExactly);

  const candidates = entries.map(({ name, sharedName }, i) => {
    const key = looseKey(sharedName ?? name);
    const fitting = new Set([...(loose.get(key) ?? []), ...(families.get(key) ?? [])]);
    return [namedExactly[i], ...[...fitting].filter((field) => !spokenFor.has(field))]
      .filter(Boolean)
      .map((field) => field.id);
  });
  const claims = groupBy(candidates.flat(), (id) => id);
  const isSure = (ids) => ids.length === 1 && claims.get(ids[0]).length === 1;
  return candidates.map((ids) => ({ fieldIds: isSure(ids) ? ids : [], candidateIds: ids }));
}

const outline = ({ id, name, boundary }) => ({
  id,
  name,
  boundary,
  family: familyKey(name),
  box: bbox(boundary),
  areaHa: areaHaOf(boundary),
});

function boxOverlap(a, b) {
  const width = Math.min(a[2], b[2]) - Math.max(a[0], b[0]);
  const height = Math.min(a[3], b[3]) - Math.max(a[1], b[1]);
  if (width <= 0 || height <= 0) return 0;
  const size = (box) => (box[2] - box[0]) * (box[3] - box[1]);
  return (width * height) / Math.max(size(a), size(b));
}

/** Above 0 when two outlines are one field, and higher the surer that is. */
function likeness(a, b) {
  const needed = a.family === b.family ? OVERLAP.withSameName : OVERLAP.byGroundAlone;
  const boxes = boxOverlap(a.box, b.box);
  if (boxes < needed * 0.75) return 0;
  const overlap = boxes === 1 && a.areaHa === b.areaHa ? 1 : overlapOf(a.boundary, b.boundary);
  return overlap < needed ? 0 : overlap + (a.name === b.name ? 0.01 : 0);
}

// Ground counts before names, so a field renamed since the last import is not added again.
function matchByGround(entries, fields) {
  const existing = fields.map(outline);
  const pairs = [];
  entries.map(outline).forEach((entry, i) => {
    for (const field of existing) {
      const score = likeness(entry, field);
      if (score) pairs.push({ i, id: field.id, score });
    }
  });

  const matches = entries.map(() => ({ fieldIds: [], candidateIds: [] }));
  const spokenFor = new Set();
  for (const { i, id } of pairs.sort((a, b) => b.score - a.score)) {
    if (matches[i].fieldIds.length || spokenFor.has(id)) continue;
    matches[i] = { fieldIds: [id], candidateIds: [id] };
    spokenFor.add(id);
  }
  return matches;
}

/**
 * For each field of a file, `fieldIds`, the account's field that it surely is, and `candidateIds`,
 * those that it may be. The account's `fields` have distinct names.
 */
export const matchFields = (entries, fields) =>
  (entries[0]?.boundary ? matchByGround : matchByName)(entries, fields);

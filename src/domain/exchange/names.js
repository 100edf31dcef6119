import { LIMITS } from '@fieldturn/contract';
import { groupBy } from '../collect.js';
import { areaHaOf } from '../fields/boundary.js';
import { cellText, clipText } from './tables/cells.js';

export const clipName = (name) => clipText(name, LIMITS.fieldName);

/** Accents count here: in Czech they are all that tells some names apart. */
export const nameKey = (name) => cellText(name).toLowerCase();

export const withoutSuffix = (name) => name.replace(/ \(\d+\)$/, '');

/** Gives a function that numbers a name, as in "Long Field (2)", avoiding the names in use. */
export function createNumbering(namesInUse) {
  const taken = new Set(namesInUse.map(nameKey));
  const lastNumbers = new Map();
  return (name, first = 1) => {
    for (let number = lastNumbers.get(nameKey(name)) ?? first; ; number++) {
      const suffix = ` (${number})`;
      const numbered = clipText(name, LIMITS.fieldName - suffix.length) + suffix;
      if (taken.has(nameKey(numbered))) continue;
      taken.add(nameKey(numbered));
      lastNumbers.set(nameKey(name), number);
      return numbered;
    }
  };
}

/**
 * A name for each field that no other has. Namesakes are numbered from the largest down, so that
 * each keeps its number in whatever order a file or an account lists them.
 */
export function distinctNames(fields) {
  const names = fields.map((field) => field.name);
  const number = createNumbering(names);

  for (const namesakes of groupBy(names.keys(), (i) => nameKey(names[i])).values()) {
    if (namesakes.length === 1) continue;
    const ranked = namesakes
      .map((i) => {
        const { boundary } = fields[i];
        const [x, y] = boundary?.coordinates[0][0] ?? [0, 0];
        return { i, x, y, size: boundary ? Math.round(areaHaOf(boundary) * 1000) : 0 };
      })
      .sort((a, b) => b.size - a.size || a.x - b.x || a.y - b.y || a.i - b.i);
    for (const { i } of ranked) names[i] = number(names[i]);
  }
  return names;
}

/** The fields, with namesakes numbered as they are in every export. */
export function withDistinctNames(fields) {
  const names = distinctNames(fields);
  return fields.map((field, i) => ({ ...field, name: names[i] }));
}

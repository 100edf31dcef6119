import { sumBy } from '../collect.js';
import { historyOf } from './history.js';
import { clashesOf, isWarning } from './rules/clashes.js';
import { profileOf } from './rules/profile.js';

// Each year outweighs all those further from the first empty cell.
const FADE = 0.25;
const SAME_SPECIES = 0.6;

function likeness(grown, wanted) {
  if (grown.crop === wanted.crop) return 1;
  return grown.species && grown.species === wanted.species ? SAME_SPECIES : 0;
}

/**
 * Fills a field's empty cells in `years` from a repeating sequence. It carries on from the field's
 * nearest known crop. Where that leaves a choice, it takes the fewest warnings, then the best match
 * with the other seasons, then place `stagger`, which spreads fields with no history over the crops.
 */
export function continueSequence(seasons, crops, years, { preferences, stagger = 0 } = {}) {
  const history = historyOf(seasons, preferences);
  const empty = years.filter((year) => !history.has(year)).sort((a, b) => a - b);
  if (!crops.length || !empty.length) return [];

  const { length } = crops;
  const profiles = crops.map((crop) => profileOf(crop, preferences));
  // A match further back than one turn of the sequence says nothing about where the field is.
  const recent = [...history].filter(([year]) => year >= empty[0] - length);
  const distance = (year) => Math.abs(year - empty[0] + FADE);
  const [nearest] = [...recent].sort(([a], [b]) => distance(a) - distance(b));

  const entries = profiles.map((_, i) => {
    const at = (year) => profiles[(stagger + i + year - empty[0] + length) % length];
    const filled = new Map([...history, ...empty.map((year) => [year, at(year)])]);
    return {
      at,
      carriesOn: nearest ? Math.sign(likeness(nearest[1], at(nearest[0]))) : 0,
      fit: sumBy(recent, ([year, grown]) => likeness(grown, at(year)) * FADE ** distance(year)),
      warnings: sumBy([...filled], ([year, grown]) =>
        Number(clashesOf(filled, year, grown).some(isWarning)),
      ),
    };
  });
  const [best] = entries.sort(
    (a, b) => b.carriesOn - a.carriesOn || a.warnings - b.warnings || b.fit - a.fit,
  );
  return empty.map((year) => ({ year, crop: best.at(year).crop }));
}

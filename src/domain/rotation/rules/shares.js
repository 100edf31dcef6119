import { groupBy, sumOfAreas } from '../../collect.js';
import { profileOf } from './profile.js';
import { SPECIES, cropsOf } from './species.js';

const THIRD = 1 / 3;
// A share that rounds to its limit is not over it.
const TOLERANCE = 0.005;

const GROUPS = [
  { crops: ['silage-maize'], limit: THIRD },
  { crops: cropsOf('maize'), limit: 0.5 },
  {
    group: 'cereals',
    crops: cropsOf('wheat', 'barley', 'rye', 'triticale', 'oats'),
    limit: 2 * THIRD,
  },
  {
    group: 'brassicasAndBeet',
    crops: cropsOf('rape', 'mustard', 'camelina', 'cabbage', 'beet'),
    limit: THIRD,
  },
  {
    group: 'legumes',
    crops: ['pea', 'faba-bean', 'lupin', 'soybean', 'lentil', 'chickpea', 'common-bean', 'vetch'],
    limit: 0.2,
  },
  { group: 'oilseeds', crops: cropsOf('rape', 'sunflower', 'soybean'), limit: THIRD },
];

/** The share of the land that a crop can keep up, year after year, within its break. */
function lastingShare({ species, stand, idealBreak, maxRun }) {
  if (!species || stand) return 1;
  const run = maxRun === SPECIES[species].maxRun ? 1 : maxRun;
  return run / (run + idealBreak);
}

/** Hints for the crops, and groups of crops, that take too much of one season's arable land. */
export function overShares(cropAreas, arableHa, preferences) {
  const grown = cropAreas.map((entry) => ({ ...entry, ...profileOf(entry.crop, preferences) }));
  const ofSpecies = [...groupBy(grown, (entry) => entry.species).values()].map((members) => ({
    members,
    limit: lastingShare(members[0]),
  }));
  const ofGroups = GROUPS.map(({ crops, ...rest }) => ({
    ...rest,
    members: grown.filter((entry) => crops.includes(entry.like)),
  }));
  const over = [...ofSpecies, ...ofGroups]
    .map(({ members, ...rest }) => ({
      level: 'hint',
      rule: 'share',
      crops: members.map((entry) => entry.crop),
      share: sumOfAreas(members) / arableHa,
      ...rest,
    }))
    .filter(({ share, limit }) => share > limit + TOLERANCE);
  return [...groupBy(over, ({ crops }) => JSON.stringify(crops)).values()].map(([first]) => first);
}

import { groupBy, sumOfAreas } from '../collect.js';
import { historiesOf, lastBefore } from './history.js';
import { diversificationOf } from './rules/diversification.js';
import { entryOf } from './rules/profile.js';
import { overShares } from './rules/shares.js';

const areasByCrop = (cells) =>
  [...groupBy(cells, (cell) => cell.profile?.crop)]
    .filter(([crop]) => crop)
    .map(([crop, group]) => ({ crop, areaHa: sumOfAreas(group) }));

/** How one season divides the farm. Land last under a crop that stays in place is not arable. */
export function seasonAreas({ fields, preferences }, histories, year) {
  const cells = fields.map(({ id, areaHa }) => {
    const history = histories.get(id);
    return { areaHa, history, profile: history.get(year) };
  });
  const arable = cells.filter((cell) => !(cell.profile ?? lastBefore(cell.history, year))?.stays);
  // A farm of one field cannot share its land out.
  const overShare =
    arable.length > 1 ? overShares(areasByCrop(arable), sumOfAreas(arable), preferences) : [];
  return {
    cells,
    arable,
    crops: areasByCrop(cells),
    overShare: overShare.map((hint) => ({ year, ...hint })),
  };
}

function changedShare(arable, year) {
  const kindOf = (profile) => profile.species ?? profile.crop;
  const known = arable.filter(({ profile, history }) => profile && history.has(year - 1));
  const changed = known.filter(
    ({ profile, history }) => kindOf(profile) !== kindOf(history.get(year - 1)),
  );
  return known.length ? sumOfAreas(changed) / sumOfAreas(known) : null;
}

/**
 * One season in figures. `crops`, largest first, includes those with only a target or only an area
 * last season. `changeHa` is null when last season is unknown. `changedShare` is of the arable land
 * whose crop is known in both seasons, and null when there is none.
 */
export function summariseSeason(farm, year) {
  const histories = historiesOf(farm);
  const { cells, arable, crops, overShare } = seasonAreas(farm, histories, year);
  const byCrop = (entries) => new Map(entries.map((entry) => [entry.crop, entry]));
  const now = byCrop(crops);
  const last = byCrop(seasonAreas(farm, histories, year - 1).crops);
  const targets = farm.preferences?.targets?.[year] ?? {};
  const wanted = Object.keys(targets).filter((crop) => targets[crop] > 0);
  const totalHa = sumOfAreas(cells);

  return {
    year,
    totalHa,
    arableHa: sumOfAreas(arable),
    unplannedHa: sumOfAreas(cells.filter((cell) => !cell.profile)),
    crops: [...new Set([...now.keys(), ...wanted, ...last.keys()])]
      .map((crop) => {
        const areaHa = now.get(crop)?.areaHa ?? 0;
        return {
          crop,
          areaHa,
          share: totalHa ? areaHa / totalHa : 0,
          targetHa: entryOf(targets, crop) ?? null,
          changeHa: last.size ? areaHa - (last.get(crop)?.areaHa ?? 0) : null,
        };
      })
      .sort((a, b) => b.areaHa - a.areaHa),
    changedShare: changedShare(arable, year),
    diversification: diversificationOf(arable),
    overShare,
  };
}

import { groupBy, sumBy } from '../../collect.js';
import { lastBefore } from '../history.js';
import { clashesOf, isWarning } from '../rules/clashes.js';
import { isRotated } from '../rules/profile.js';

// A season counts for this much of the one after it.
const FADE = 0.8;
const SEASONS_READ = 15;
const CELLS_READ = 2000;
// A narrower habit has to outweigh this many cells, and half of its own, of the broader one.
const DOUBT = { cells: 4, share: 0.5 };
// A rule is broken regularly when that has happened this often, at this part of the crop's usual rate.
const REGULAR = { times: 2, rate: 1 / 3 };
const UNTRIED_LEEWAY = 0.3;
const OFTEN = 0.15;

const weightOf = (cells) => sumBy(cells, (cell) => cell.weight);
const holding = (cells, crop) => cells.filter(({ profile }) => profile.crop === crop);

function tallyOf(cells) {
  const weights = new Map();
  for (const { profile, weight } of cells)
    weights.set(profile.crop, (weights.get(profile.crop) ?? 0) + weight);
  return { weights, total: weightOf(cells) };
}

/** A chance, corrected by each tally in turn, from the broadest to the narrowest. */
const corrected = (chance, tallies, crop) =>
  tallies.reduce((broader, { weights, total }) => {
    const doubt = DOUBT.cells + DOUBT.share * total;
    return ((weights.get(crop) ?? 0) + doubt * broader) / (total + doubt);
  }, chance);

/** The farm's cells in the seasons nearest to the year, each with its weight. */
function nearCells(histories, year) {
  const known = new Set();
  for (const history of histories.values()) history.forEach((_, season) => known.add(season));
  const ageOf = (season) => Math.abs(year - season);
  const seasons = [...known].sort((a, b) => ageOf(a) - ageOf(b) || a - b);

  const cells = [];
  for (const season of seasons.slice(0, SEASONS_READ)) {
    if (cells.length >= CELLS_READ) break;
    const weight = FADE ** (ageOf(season) - ageOf(seasons[0]));
    for (const history of histories.values())
      if (history.has(season))
        cells.push({ history, season, profile: history.get(season), weight });
  }
  return cells;
}

/** Crops that take land out of rotation: by their rules, or own text that mostly follows itself. */
function settledCrops(cells) {
  const others = cells.filter(({ profile }) => !isRotated(profile));
  const isSettled = ([crop, grown]) => {
    const after = grown.flatMap(({ history, season }) => history.get(season + 1)?.crop ?? []);
    return (
      grown[0].profile.stays || after.filter((next) => next === crop).length > after.length / 2
    );
  };
  return new Set(
    [...groupBy(others, ({ profile }) => profile.crop)].filter(isSettled).map(([crop]) => crop),
  );
}

/** What the farm tends to do with a field that has this history. */
export function habitsOf(histories, own, year) {
  const near = nearCells(histories, year);
  const settled = settledCrops(near);
  settled.delete(lastBefore(own, year)?.crop);
  const cells = near.filter(({ profile }) => !settled.has(profile.crop));
  const rotated = cells.filter(({ profile }) => isRotated(profile));
  const alike = (among, back) => {
    const crop = own.get(year - back)?.crop;
    return crop
      ? among.filter(({ history, season }) => history.get(season - back)?.crop === crop)
      : [];
  };
  const afterOne = alike(cells, 1);
  const afterTwo = alike(afterOne, 2);
  const here = cells.filter(({ history }) => history === own);
  const grown = [rotated, here].map(tallyOf);
  const followed = [afterOne, afterTwo, alike(afterTwo, 3)].map(tallyOf);

  /**
   * The chance of a crop here: how much it is grown, times how well the rules say that it `suits`,
   * corrected by what has really followed these crops on the farm.
   */
  const chanceOf = (crop, prior, suits) =>
    corrected(suits * corrected(prior, grown, crop), followed, crop);

  function oftenFollows(crop) {
    const times = holding(afterOne, crop);
    return times.length >= REGULAR.times && weightOf(times) >= OFTEN * weightOf(afterOne);
  }

  /** How freely the farm grows a crop against a rule: `rate` runs from 0, never, to 1, as if it had none. */
  function leewayOf(profile, rule) {
    const chances = rotated.filter(({ history, season }) =>
      clashesOf(history, season, profile).some((clash) => isWarning(clash) && clash.rule === rule),
    );
    const taken = holding(chances, profile.crop);
    const expected =
      (weightOf(chances) * weightOf(holding(rotated, profile.crop))) / (weightOf(rotated) || 1);
    return {
      rate: Math.min(1, (weightOf(taken) + UNTRIED_LEEWAY) / (expected + 1)),
      isRegular: taken.length >= REGULAR.times && weightOf(taken) >= REGULAR.rate * expected,
    };
  }

  const crops = new Set([...grown, ...followed].flatMap(({ weights }) => [...weights.keys()]));
  const hasSequences = near.some(({ history, season }) => history.has(season - 1));
  return { crops, hasSequences, chanceOf, oftenFollows, leewayOf };
}

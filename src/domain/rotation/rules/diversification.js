import { groupBy, sumOfAreas } from '../../collect.js';

// GAEC 7, by arable area, largest band first.
const BANDS = [
  { overHa: 30, crops: 3, largest: 0.75, twoLargest: 0.95 },
  { overHa: 10, crops: 2, largest: 0.75 },
];
const ROUNDING = 1e-9;

// States differ here. The stricter reading is taken: winter and spring forms are one crop.
const kindOf = ({ like, species, crop }) => (like === 'spelt' ? like : (species ?? crop));

/**
 * The EU thresholds for one season's arable cells, as `[{ test, limit, value, met }]`, where `test`
 * is 'crops' (at least), 'largest' or 'twoLargest' (at most). None applies up to 10 ha.
 */
export function diversificationOf(arable) {
  const arableHa = sumOfAreas(arable);
  const band = BANDS.find(({ overHa }) => arableHa > overHa);
  if (!band) return [];

  const filled = arable.filter((cell) => cell.profile);
  const shares = [...groupBy(filled, (cell) => kindOf(cell.profile)).values()]
    .map((cells) => sumOfAreas(cells) / arableHa)
    .sort((a, b) => b - a);
  const [first = 0, second = 0] = shares;
  const atMost = (test, value) => ({
    test,
    limit: band[test],
    value,
    met: value <= band[test] + ROUNDING,
  });
  return [
    { test: 'crops', limit: band.crops, value: shares.length, met: shares.length >= band.crops },
    atMost('largest', first),
    atMost('twoLargest', first + second),
  ].filter(({ limit }) => limit);
}

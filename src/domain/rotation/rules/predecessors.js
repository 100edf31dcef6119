import { cropsOf } from './species.js';

export const GRADE = { tooLate: -1, avoid: 0, poor: 1, acceptable: 2, good: 3 };

const T = GRADE.tooLate;
// Too late in cool districts only, so it counts as poor.
const L = 'late';

const NEXT = [
  cropsOf('wheat'),
  ['winter-barley'],
  ['rye', 'triticale'],
  ['spring-barley'],
  ['oats'],
  cropsOf('maize'),
  ['winter-rape'],
  ['sunflower'],
  ['pea', 'faba-bean'],
  ['soybean'],
  cropsOf('beet'),
  ['potato'],
  ['lucerne', 'red-clover'],
];

// Each row is an earlier crop, graded before each group of NEXT.
// prettier-ignore
const ROWS = [
  [cropsOf('wheat'),     [1, 2, 2, 2, 2, 3, 3, 3, 3, 3, 3, 3, 2]],
  [['winter-barley'],    [1, 1, 2, 1, 2, 3, 3, 3, 3, 3, 3, 3, 3]],
  [['rye', 'triticale'], [1, 2, 1, 2, 2, 3, 3, 3, 3, 3, 3, 3, 2]],
  [['spring-barley'],    [1, 1, 2, 1, 2, 3, 2, 3, 3, 3, 3, 3, 3]],
  [['oats'],             [2, 2, 2, 2, 0, 3, 1, 3, 3, 3, 1, 3, 3]],
  [['grain-maize'],      [1, L, 1, 2, 2, 1, T, 2, 2, 2, 1, 2, 2]],
  [['silage-maize'],     [2, L, 2, 2, 2, 1, T, 2, 2, 2, 1, 2, 2]],
  [['sorghum'],          [1, L, 1, 2, 2, 1, T, 2, 2, 2, 1, 2, 1]],
  [['rice'],             [2, 2, 2, 2, 2, 2, T, 2, 2, 2, 2, 2, 2]],
  [cropsOf('rape'),      [3, 3, 3, 2, 2, 3, 0, 0, 1, 0, 0, 2, 1]],
  [['sunflower'],        [2, 2, 2, 2, 2, 3, T, 0, 1, 0, 1, 1, 1]],
  [['pea'],              [3, 3, 3, 2, 2, 3, 3, 2, 0, 0, 3, 3, 0]],
  [['faba-bean'],        [3, 2, 3, 2, 2, 3, T, 1, 0, 0, 3, 3, 0]],
  [['soybean'],          [2, 1, 2, 2, 2, 3, T, 0, 0, 0, 3, 2, 0]],
  [cropsOf('beet'),      [2, T, T, 3, 3, 3, T, 1, 2, 2, 0, 2, 2]],
  [['potato'],           [2, 1, 2, 3, 3, 3, T, 1, 2, 2, 3, 0, 2]],
  [['poppy'],            [3, 3, 3, 2, 2, 2, 1, 1, 2, 1, 2, 2, 2]],
  [['linseed'],          [3, 3, 3, 2, 2, 3, 1, 1, 2, 2, 2, 2, 2]],
  [['red-clover'],       [3, 2, 2, 1, 2, 3, 2, 1, 0, 0, 1, 2, 0]],
  [['lucerne'],          [2, 2, 2, 1, 2, 3, 2, 1, 0, 0, 1, 2, 0]],
];

const TABLE = new Map(
  ROWS.flatMap(([crops, marks]) => {
    const row = new Map(NEXT.flatMap((group, i) => group.map((next) => [next, marks[i]])));
    return crops.map((crop) => [crop, row]);
  }),
);

const markOf = (earlier, next) => TABLE.get(earlier?.like)?.get(next?.like) ?? GRADE.acceptable;

export const isOftenLate = (earlier, next) => markOf(earlier, next) === L;

/** How well one crop's profile suits the next one's. Either may be unknown. */
export function gradeOf(earlier, next) {
  const mark = markOf(earlier, next);
  return mark === L ? GRADE.poor : mark;
}

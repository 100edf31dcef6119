import dayjs from 'dayjs';

export const BARE_SOIL = 0.15;

// [day of the harvest year, NDVI]. Days before New Year are negative.
// prettier-ignore
const WINTER_CEREAL = [[-90, 0.15], [-35, 0.56], [50, 0.58], [125, 0.88], [170, 0.82], [210, 0.15]];
// prettier-ignore
const SPRING_CROP = [[85, 0.15], [145, 0.82], [175, 0.8], [220, 0.15]];
// prettier-ignore
const MAIZE = [[125, 0.15], [190, 0.86], [240, 0.8], [285, 0.15]];

// prettier-ignore
const CURVES = new Map([
  ['winter-wheat', WINTER_CEREAL],
  ['winter-barley', WINTER_CEREAL.map(([day, ndvi]) => [day - 16, ndvi])],
  ['winter-rape', [[-128, 0.15], [-65, 0.78], [45, 0.62], [105, 0.86], [160, 0.78], [200, 0.15]]],
  ['grain-maize', MAIZE],
  ['silage-maize', MAIZE],
  ['sugar-beet', [[105, 0.15], [180, 0.86], [280, 0.78], [295, 0.15]]],
  ['permanent-grass', [[0, 0.6], [130, 0.87], [160, 0.6], [205, 0.78], [290, 0.72], [366, 0.6]]],
]);

/** The NDVI of a healthy crop of one harvest year on a date. */
export function greenness({ crop, year }, date) {
  const curve = CURVES.get(crop) ?? SPRING_CROP;
  const day = dayjs(date).diff(`${year}-01-01`, 'day');
  const next = curve.findIndex(([at]) => at > day);
  if (next <= 0) return BARE_SOIL;
  const [[startDay, start], [endDay, end]] = curve.slice(next - 1);
  return start + ((end - start) * (day - startDay)) / (endDay - startDay);
}

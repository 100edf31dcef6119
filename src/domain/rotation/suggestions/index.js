import { CROP_IDS } from '../../crops/index.js';
import { findingsIfGrown } from '../check.js';
import { historyOf } from '../history.js';
import { isWarning } from '../rules/clashes.js';
import { GRADE, gradeOf } from '../rules/predecessors.js';
import { profileOf } from '../rules/profile.js';

/** Crops for one cell, best first. */
export function suggestCrops({ seasons, preferences }, fieldId, year) {
  const own = seasons.filter((season) => season.fieldId === fieldId);
  const last = historyOf(own, preferences).get(year - 1);
  return CROP_IDS.map((crop) => ({ crop, grade: gradeOf(last, profileOf(crop, preferences)) }))
    .filter(({ crop }) => !findingsIfGrown(fieldId, own, year, crop, preferences).some(isWarning))
    .sort((a, b) => b.grade - a.grade)
    .slice(0, 3)
    .map(({ crop, grade }) => ({
      crop,
      reasons: [
        grade === GRADE.good ? { kind: 'predecessor', crop: last.crop } : { kind: 'clear' },
      ],
    }));
}

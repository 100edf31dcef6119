import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@fieldturn/contract';
import fc from 'fast-check';
import {
  checkRotation,
  findingsIfGrown,
  suggestCrops,
} from '../../../src/domain/rotation/index.js';
import { i18n } from '../../../src/locales/index.js';
import { createFormat } from '../../../src/utils/format.js';
import { findingBrief, findingText, reasonsText } from '../../../src/utils/rotationText.js';
import { anyCrop, anyFarm, farmOf } from './farms.js';

const formatIn = (language) =>
  createFormat({ language, areaUnit: 'ha', t: i18n.getFixedT(language) });

test('a finding says what clashes, why it matters and when the crop may return', () => {
  const [finding] = checkRotation(farmOf(['rape wheat rape']));
  assert.equal(
    findingText(finding, formatIn('en')),
    'Oilseed rape in 2024 is too recent: its pests and diseases are still in the soil, so the crop may return in 2028.',
  );
});

test("the user's own crop name stays text", () => {
  const name = '$t(common.save){{run}}<b>';
  const [finding] = checkRotation(
    farmOf([`${name} rape`], { ownCrops: { [name]: { like: 'winter-rape' } } }),
  );
  assert.ok(findingText(finding, formatIn('en')).startsWith(`${name} in 2025`));
});

for (const language of LANGUAGES)
  test(`every finding and reason has a whole sentence in ${language}`, () => {
    const format = formatIn(language);
    fc.assert(
      fc.property(anyFarm, anyCrop, (farm, crop) => {
        const own = farm.seasons.filter(({ fieldId }) => fieldId === 'f0');
        const findings = [
          ...checkRotation(farm),
          ...findingsIfGrown('f0', own, 2027, crop, farm.preferences),
        ];
        const texts = [
          ...findings.flatMap((finding) => [
            findingText(finding, format),
            findingBrief(finding, format),
          ]),
          ...suggestCrops(farm, 'f0', 2027).map(({ reasons }) => reasonsText(reasons, format)),
        ];
        for (const text of texts)
          assert.doesNotMatch(text, /^$|reasons\.|{{|undefined|NaN| {2}|\(\)/);
        for (const finding of findings.filter(({ returnYear }) => returnYear))
          assert.ok(findingText(finding, format).includes(finding.returnYear));
      }),
      { seed: 3, numRuns: 40 },
    );
  });

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@fieldturn/contract';
import fc from 'fast-check';
import {
  checkRotation,
  findingsIfGrown,
  planRotation,
  suggestCrops,
} from '../../../src/domain/rotation/index.js';
import { i18n } from '../../../src/locales/index.js';
import { createFormat } from '../../../src/utils/format.js';
import { planTexts } from '../../../src/utils/planText.js';
import { findingBrief, findingText, reasonsText } from '../../../src/utils/rotationText.js';
import { anyCrop, anyFarm, farmOf } from './farms.js';

const formatIn = (language, areaUnit = 'ha') =>
  createFormat({ language, areaUnit, t: i18n.getFixedT(language) });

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

test("a plan's misses and gaps are told in the account's unit", async () => {
  const farm = farmOf(['barley', 'rape', 'rape wheat wheat', 'Pigs']);
  const targets = { 2027: { 'winter-rape': 29, 'winter-wheat': 1 } };
  const plan = await planRotation(farm, { years: [2027], targets });
  const { missed, untouched } = planTexts(plan, 0, formatIn('en', 'ac'));
  assert.equal(missed[0], 'Oilseed rape: only 24.7\u00a0ac can take it in 2027 without a warning.');
  assert.match(
    untouched.join(' '),
    /^1 cell stays empty, .* 1 field was last under a crop of your own/,
  );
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

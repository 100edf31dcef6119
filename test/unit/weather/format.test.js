import assert from 'node:assert/strict';
import { test } from 'node:test';
import { i18n } from '../../../src/locales/index.js';
import { createWeatherFormat } from '../../../src/screens/Weather/weatherFormat.js';
import { createFormat } from '../../../src/utils/format.js';

function formatIn(language, tempUnit = 'C') {
  const t = i18n.getFixedT(language);
  return createWeatherFormat({
    format: createFormat({ language, areaUnit: 'ha', t }),
    tempUnit,
    t,
  });
}

test('values follow the language and the unit', () => {
  assert.equal(formatIn('en', 'F').temperature(25.1, 1), '77.2\u00a0°F');
  assert.equal(formatIn('bg').wind(15.2, 1), '15,2\u00a0км/ч');
});

test('a slight frost is not minus zero, and a missing value is not zero', () => {
  assert.equal(formatIn('en').temperature(-0.3), '0\u00a0°C');
  assert.equal(formatIn('en', 'F').temperature(null), '–');
  assert.equal(formatIn('en').percent(null), '–');
});

test("days are named from the field's own today", () => {
  const names = ['2027-03-27', '2027-03-28', '2027-03-29'].map((date) =>
    formatIn('cs').dayName(date, '2027-03-27'),
  );
  assert.deepEqual(names, ['Dnes', 'Zítra', 'Pondělí']);
  assert.equal(formatIn('cs').shortDay('2027-03-29'), 'po');
});

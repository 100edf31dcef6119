import dayjs from 'dayjs';
import { cropName, cropShortName } from '../domain/crops/index.js';

const HECTARES_PER_ACRE = 0.40468564224;
const LOCALES = { en: 'en-GB', bg: 'bg-BG', cs: 'cs-CZ', ro: 'ro-RO' };

/** Numbers, areas, dates and crop names in the user's language and units. */
export function createFormat({ language, areaUnit, t }) {
  const locale = LOCALES[language];
  const numberFormats = [0, 1, 2].map(
    (digits) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const collator = new Intl.Collator(locale, { numeric: true });

  function dateFormat(options) {
    const formatter = new Intl.DateTimeFormat(locale, options);
    // dayjs reads a bare date as local midnight; Date would read it as UTC.
    return (value) => formatter.format(dayjs(value).toDate());
  }

  const unitInHa = areaUnit === 'ac' ? HECTARES_PER_ACRE : 1;
  const areaUnitName = t(`common.units.${areaUnit}`);
  const number = (value, digits = 0) => numberFormats[digits].format(value);
  const fromHa = (ha) => ha / unitInHa;

  function areaNumber(ha, digits) {
    const value = fromHa(ha);
    const size = Math.abs(value);
    return number(value, digits ?? (size === 0 || size >= 100 ? 0 : size < 1 ? 2 : 1));
  }

  return {
    language,
    locale,
    areaUnitName,
    number,
    percent: (share) => percentFormat.format(share),
    fromHa,
    toHa: (value) => value * unitInHa,
    areaNumber,
    area: (ha, digits) => `${areaNumber(ha, digits)}\u00a0${areaUnitName}`,
    date: dateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    dayMonth: dateFormat({ day: 'numeric', month: 'short' }),
    time: dateFormat({ hour: '2-digit', minute: '2-digit' }),
    dateTime: dateFormat({ day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' }),
    crop: (crop) => cropName(crop, language),
    cropShort: (crop) => cropShortName(crop, language),
    /** Orders names, with numbers by value. */
    compare: (a, b) => collator.compare(a, b),
  };
}

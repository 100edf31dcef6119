import { i18n } from '../locales/index.js';

// Crop names stand alone, before a colon or in brackets, so no language has to decline them.

const REASONS_SHOWN = 2;
const GRADED_RULES = ['timing', 'predecessor'];

const translator = (format) => i18n.getFixedT(format.language);

const keyOf = ({ rule, level, accepted }) =>
  GRADED_RULES.includes(rule) ? `${rule}-${accepted ? 'warning' : level}` : rule;

function valuesOf(finding, format, t) {
  const { rule, crop, crops, group, share, limit, earlierCrop, disease = 'other' } = finding;
  if (rule === 'share')
    return {
      crop: group ? t(`reasons.groups.${group}`) : crops.map(format.crop).join(' + '),
      share: format.percent(share),
      limit: format.percent(limit),
    };
  return {
    ...finding,
    crop: format.crop(crop),
    earlierCrop: earlierCrop && format.crop(earlierCrop),
    risk: t(`reasons.risks.${disease}`),
  };
}

/** One sentence: what clashes, why it matters and when the crop may return. */
export function findingText(finding, format) {
  const t = translator(format);
  const key = finding.disease === 'fusarium' ? 'fusarium' : keyOf(finding);
  return t(`reasons.text.${key}`, { replace: valuesOf(finding, format, t) });
}

/** The short line under a crop's name in the crop list. */
export function findingBrief(finding, format) {
  const t = translator(format);
  const key = finding.later ? `later-${finding.level}` : keyOf(finding);
  return t(`reasons.brief.${key}`, { replace: valuesOf(finding, format, t) });
}

/** Why a crop is suggested, in one line. */
export function reasonsText(reasons, format) {
  const t = translator(format);
  return reasons
    .slice(0, REASONS_SHOWN)
    .map(({ kind, crop, areaHa, seasons }) =>
      t(`reasons.why.${kind}`, {
        crop: crop && format.crop(crop),
        area: areaHa && format.area(areaHa),
        count: seasons,
      }),
    )
    .join(' · ');
}

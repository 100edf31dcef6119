import { useTranslation } from 'react-i18next';
import { findingsOf } from '../../domain/grid/cells.js';
import { useFormat } from '../../store/format.js';
import { useRotationEdits } from '../../store/rotation/edits.js';
import { usePreferences } from '../../store/rotation/farm.js';
import { acceptedChoice } from '../../store/rotation/preferences.js';
import { findingText } from '../../utils/rotationText.js';
import { Button, Notice, attempt } from '../index.js';

/** Why a cell's crop clashes, and the way to accept that. */
export function Findings({ row: { field, seasons, warned }, season: { year, crop } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { setPreference } = useRotationEdits();
  const findings = findingsOf(field.id, seasons, usePreferences()).filter(
    (finding) => finding.year === year,
  );
  const accept = (accepted) =>
    attempt(() => setPreference(acceptedChoice(field.id, year, accepted)));

  return (
    <>
      {findings.map((finding, i) => (
        <Notice
          key={i}
          tone={finding.level === 'warning' ? 'fault' : 'caution'}
          text={findingText(finding, format)}
        />
      ))}
      {warned.includes(year) && (
        <Button kind="second" label={t('crops.accept')} onPress={() => accept(crop)} />
      )}
      {findings.some((finding) => finding.accepted) && (
        <Button kind="second" label={t('crops.warnAgain')} onPress={() => accept(null)} />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useRotationEdits } from '../../store/rotation/edits.js';
import { usePreferences } from '../../store/rotation/farm.js';
import { Button, Card, attempt } from '../index.js';
import { Stepper } from './Stepper.jsx';

const LONGEST = 12;
const seasonsText = (seasons) => seasons ?? '∞';

/** A species' break and how long it may run, for the whole farm. */
export function CropLimits({ rule: { species, defaults, ...rule } }) {
  const { t } = useTranslation();
  const edited = usePreferences().cropRules[species];
  const { setPreference } = useRotationEdits();
  const save = (value) => attempt(() => setPreference({ kind: 'cropRules', key: species, value }));

  const stepper = (key, min) => (
    <Stepper
      label={t(`crops.${key}`)}
      detail={t('crops.usually', { seasons: seasonsText(defaults[key]) })}
      value={rule[key] ?? LONGEST + 1}
      text={seasonsText(rule[key])}
      min={min}
      max={LONGEST}
      onChange={(seasons) => save({ ...edited, [key]: seasons })}
    />
  );

  return (
    <Card>
      {stepper('breakYears', 0)}
      {stepper('maxRun', 1)}
      <Button kind="quiet" label={t('crops.reset')} disabled={!edited} onPress={() => save(null)} />
    </Card>
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { suggestCrops } from '../../domain/rotation/index.js';
import { useFormat } from '../../store/format.js';
import { useFarm } from '../../store/rotation/farm.js';
import { findingBrief, reasonsText } from '../../utils/rotationText.js';
import { AppText } from '../index.js';
import { CropCard } from './CropCard.jsx';

/** The three best crops for a cell, other than the `present` one. */
export function Suggestions({ fieldId, year, present, ...actions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const farm = useFarm();
  const ranked = useMemo(() => suggestCrops(farm, fieldId, year), [farm, fieldId, year]);
  const title = t(present ? 'crops.alternatives' : 'crops.suggested');

  return (
    <>
      <AppText kind="strong" role="heading">
        {title}
      </AppText>
      <View role="group" aria-label={title}>
        {ranked
          .filter(({ crop }) => crop !== present)
          .slice(0, 3)
          .map(({ crop, reasons, warning }) => (
            <CropCard
              key={crop}
              crop={crop}
              note={[reasonsText(reasons, format), warning && findingBrief(warning, format)]
                .filter(Boolean)
                .join(' · ')}
              tone={warning ? 'fault' : 'neutral'}
              {...actions}
            />
          ))}
      </View>
    </>
  );
}

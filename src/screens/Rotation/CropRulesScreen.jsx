import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CropList } from '../../components/crops/CropList.jsx';
import { CropRulesSheet } from '../../components/crops/index.js';
import { Notice, Screen } from '../../components/index.js';
import { centredColumn } from '../../constants/theme.js';
import { isCatalogueCrop } from '../../domain/crops/index.js';
import { cropRule } from '../../domain/rotation/index.js';
import { useFormat } from '../../store/format.js';
import { usePreferences } from '../../store/rotation/farm.js';

export function CropRulesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const preferences = usePreferences();
  const [openCrop, setOpenCrop] = useState(null);

  function describe(crop) {
    if (isCatalogueCrop(crop)) {
      const { species, breakYears } = cropRule(crop, preferences);
      const note = breakYears
        ? t('rotation.breakOf', { count: breakYears })
        : t('rotation.noBreak');
      return preferences.cropRules[species]
        ? { note: `${note} · ${t('rotation.yourRule')}`, tone: 'good' }
        : { note };
    }
    const { like, stays } = preferences.ownCrops[crop] ?? {};
    if (like) return { note: `${t('crops.behavesLike')}: ${format.crop(like)}` };
    return stays ? { note: t('crops.stays') } : { note: t('crops.noRules'), tone: 'caution' };
  }

  return (
    <Screen title={t('rotation.cropRules')}>
      <Notice strip text={t('rotation.rulesAreAdvice')} />
      <View style={styles.column}>
        <CropList describe={describe} onPick={setOpenCrop} />
      </View>
      {!!openCrop && <CropRulesSheet crop={openCrop} onClose={() => setOpenCrop(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, ...centredColumn } });

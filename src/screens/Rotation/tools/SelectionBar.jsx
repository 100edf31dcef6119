import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CropPickerSheet } from '../../../components/crops/index.js';
import { AppText, Icon, Row, Touchable } from '../../../components/index.js';
import { colours, space } from '../../../constants/theme.js';
import { yearOf } from '../../../domain/seasons/index.js';
import { useToday } from '../../../store/today.js';
import { useQuickEdit } from './useQuickEdit.js';

const Tool = ({ icon, label, ...props }) => (
  <Touchable style={styles.tool} {...props}>
    <Icon name={icon} size={22} colour={colours.lime} />
    <AppText kind="tag" centred colour={colours.white} maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  </Touchable>
);

export function SelectionBar({ selection: { cells, end }, onSequence }) {
  const { t } = useTranslation();
  const thisYear = yearOf(useToday());
  const [picking, setPicking] = useState(false);
  const [apply] = useQuickEdit(end);
  const setCrop = (crop) => apply(cells.map((cell) => ({ ...cell, crop })));
  // The calendar decides for other years.
  const sowable = cells.filter((cell) => cell.year === thisYear);

  return (
    <Row style={styles.bar}>
      {cells.length ? (
        <>
          <Tool
            icon="leaf-outline"
            label={t('rotation.setCrop')}
            onPress={() => setPicking(true)}
          />
          <Tool icon="repeat" label={t('rotation.sequence')} onPress={onSequence} />
          <Tool
            icon="checkmark-done"
            label={t('crops.markSown')}
            disabled={!sowable.length}
            onPress={() => apply(sowable.map((cell) => ({ ...cell, isPlan: false })))}
          />
          <Tool icon="backspace-outline" label={t('crops.clear')} onPress={() => setCrop(null)} />
        </>
      ) : (
        <AppText kind="small" centred colour={colours.white} style={styles.hint}>
          {t('rotation.selectHint')}
        </AppText>
      )}
      {picking && (
        <CropPickerSheet
          subtitle={t('rotation.selected', { total: cells.length })}
          onPick={setCrop}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, gap: 0, backgroundColor: colours.forest },
  tool: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 10,
  },
  hint: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
});

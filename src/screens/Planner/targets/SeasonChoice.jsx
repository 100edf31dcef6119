import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Chip, ChoiceSheet, Row } from '../../../components/index.js';

/** The card's title, and which season its areas are for. A null `year` is each of them. */
export function SeasonChoice({ years, year, onPick }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const titleOf = (value) => (value ? String(value) : t('planner.eachSeason'));

  return (
    <Row wrap style={styles.row}>
      <AppText kind="strong" role="heading">
        {t('planner.areas')}
      </AppText>
      {years.length > 1 && (
        <Chip icon="chevron-down" label={titleOf(year)} onPress={() => setPicking(true)} />
      )}
      {picking && (
        <ChoiceSheet
          title={t('planner.areas')}
          options={[null, ...years].map((value) => ({ value, title: titleOf(value) }))}
          value={year}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });

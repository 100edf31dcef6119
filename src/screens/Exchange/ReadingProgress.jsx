import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/index.js';
import { colours, radii } from '../../constants/theme.js';

export function ReadingProgress({ fileName, share }) {
  const { t } = useTranslation();
  const percent = Math.round(share * 100);
  return (
    <EmptyState busy title={t('exchange.reading')} text={fileName}>
      <View
        accessible
        role="progressbar"
        aria-label={fileName}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colours.line },
  done: { height: 8, backgroundColor: colours.green },
});

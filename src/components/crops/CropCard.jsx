import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colours, space, tones } from '../../constants/theme.js';
import { useFormat } from '../../store/format.js';
import { AppText, Card, Fill, IconButton, Touchable } from '../index.js';
import { CropSwatch } from './CropSwatch.jsx';

/** A crop to pick, with a line that says why or why not. `onRules` adds a button for its rules. */
export function CropCard({ crop, title, note, tone = 'neutral', onPick, onRules }) {
  const { t } = useTranslation();
  const name = useFormat().crop(crop);
  return (
    <Card flush style={styles.card}>
      <Touchable onPress={() => onPick(crop)} style={styles.choice}>
        <CropSwatch crop={crop} size={32} />
        <Fill>
          <AppText kind="label">{title ?? name}</AppText>
          {!!note && (
            <AppText kind="caption" colour={tones[tone].colour}>
              {note}
            </AppText>
          )}
        </Fill>
      </Touchable>
      {onRules && (
        <IconButton
          icon="options-outline"
          size={20}
          colour={colours.muted}
          label={t('crops.rulesOf', { name })}
          onPress={() => onRules(crop)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: space.sm },
  choice: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});

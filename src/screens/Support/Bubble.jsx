import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/index.js';
import { colours, radii, shadows, space } from '../../constants/theme.js';
import { useFormat } from '../../store/format.js';

export function Bubble({ message: { from, text, createdAt, syncState } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const own = from === 'user';
  return (
    <View testID="chat-message" style={[styles.bubble, own ? styles.own : styles.answer]}>
      {!own && (
        <AppText kind="tag" colour={colours.green}>
          {t('support.sender')}
        </AppText>
      )}
      <AppText selectable>{text}</AppText>
      <AppText kind="caption" muted colour={syncState === 'conflict' && colours.red}>
        {format.dateTime(createdAt)}
        {own && ` · ${t(`support.states.${syncState}`)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', gap: space.xs, padding: space.md, borderRadius: radii.card },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colours.greenWash,
  },
  answer: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colours.white,
    boxShadow: shadows.card,
  },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, radii, space } from '../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { useFeedback } from './feedback.js';
import { Overlay } from './Overlay.jsx';
import { Scrim } from './Scrim.jsx';

export function ConfirmDialog() {
  const { t } = useTranslation();
  const question = useFeedback((state) => state.question);
  if (!question) return null;
  const { title, text, confirmLabel, cancelLabel = t('common.cancel'), danger, answer } = question;
  const decline = () => answer(false);

  return (
    <Overlay onClose={decline}>
      <View style={styles.stage}>
        <Scrim onPress={decline} />
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText kind="title" role="heading">
              {title}
            </AppText>
            {!!text && <AppText muted>{text}</AppText>}
            <Button
              kind={danger ? 'danger' : 'main'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
            <Button kind="second" label={cancelLabel} onPress={decline} />
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colours.white,
  },
  content: { gap: space.md, padding: space.xl },
});

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { useRecords } from '../../store/context.js';
import { anyDraft } from '../../store/noteDrafts.js';

/** Leads back to a note that was being edited when the app was ended. */
export function DraftNotice({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const noteId = useRecords((state) => focused && anyDraft(state.meta)?.noteId);
  if (!noteId) return null;

  return (
    <View style={[styles.notice, style]}>
      <Notice tone="caution" icon="create-outline" text={t('notes.draftLeft')}>
        <Button
          kind="second"
          label={t('notes.resumeDraft')}
          onPress={() => navigation.navigate('NoteEditor', { noteId })}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: space.md } });

import { LIMITS } from '@fieldturn/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  HeaderButton,
  Page,
  Row,
  Screen,
  TextField,
  confirm,
  showToast,
  useAction,
} from '../../../components/index.js';
import { shareText } from '../../../domain/notes/share.js';
import { useRecords, useServices } from '../../../store/context.js';
import { useFormat } from '../../../store/format.js';
import { deleteNote, saveNote } from '../../../store/notes.js';
import { StatusBadge } from '../StatusBadge.jsx';
import { NotePhotos } from './NotePhotos.jsx';
import { NotePlace } from './NotePlace.jsx';
import { useKeptDraft } from './useKeptDraft.js';
import { useNoteForm } from './useNoteForm.js';
import { usePhotoSources } from './usePhotoSources.js';

const TOGGLES = {
  open: { status: 'resolved', label: 'notes.resolve', done: 'notes.resolved' },
  resolved: { status: 'open', label: 'notes.reopen', done: 'notes.reopened' },
};

export function NoteEditorScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const services = useServices();
  const format = useFormat();
  const page = useRef(null);
  const form = useNoteForm(params);
  const { values, isNew } = form;
  const note = useRecords((state) => state.notes.get(form.noteId));
  const photoSources = usePhotoSources(form);
  const field = useRecords((state) => state.fields.get(values.fieldId));
  const finish = useKeptDraft(form, form.unsaved || photoSources.busy);
  const toggle = TOGGLES[note?.status];

  const [save, saving] = useAction(async (changes, message) => {
    const wrong = await form.check();
    if (wrong.includes('title') || wrong.includes('body')) return page.current.scrollTo({ y: 0 });
    if (wrong.length) return page.current.scrollToEnd();
    await finish(saveNote, changes);
    showToast(message);
  }, 'notes');

  const [remove] = useAction(async () => {
    const agreed = await confirm({
      title: t('notes.deleteTitle'),
      text: t('notes.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await finish(deleteNote);
    showToast(t('notes.deleted'));
  }, 'notes');

  const [share] = useAction(() => services.share(shareText(values, field?.name)), 'notes');

  return (
    <Screen
      title={isNew ? t('notes.newNote') : t('notes.note')}
      actions={
        <>
          <HeaderButton
            icon="share-social-outline"
            label={t('notes.share')}
            disabled={values.lat === null}
            onPress={share}
          />
          {!isNew && (
            <HeaderButton icon="trash-outline" label={t('notes.delete')} onPress={remove} />
          )}
        </>
      }
      footer={
        <Row wrap>
          {!isNew && toggle && (
            <Button
              kind="second"
              label={t(toggle.label)}
              disabled={saving || photoSources.busy}
              onPress={() => save({ status: toggle.status }, t(toggle.done))}
              style={styles.action}
            />
          )}
          <Button
            label={t('common.save')}
            busy={saving}
            disabled={photoSources.busy}
            onPress={() => save({}, t('notes.saved'))}
            style={styles.action}
          />
        </Row>
      }
    >
      <Page ref={page}>
        {!isNew && note && (
          <Row wrap>
            <StatusBadge status={note.status} />
            <AppText kind="small" muted>
              {format.date(note.createdAt)}, {format.time(note.createdAt)}
            </AppText>
          </Row>
        )}
        <TextField
          label={t('notes.title')}
          placeholder={t('notes.titleExample')}
          value={values.title}
          error={form.errorOf('title', { limit: LIMITS.noteTitle, length: values.title.length })}
          onChangeText={(title) => form.change({ title })}
        />
        <TextField
          label={t('notes.body')}
          multiline
          value={values.body}
          hint={`${format.number(values.body.length)} / ${format.number(LIMITS.noteBody)}`}
          error={form.errorOf('body', { limit: LIMITS.noteBody, length: values.body.length })}
          onChangeText={(body) => form.change({ body })}
        />
        <NotePhotos form={form} sources={photoSources} />
        <NotePlace
          lat={values.lat}
          lon={values.lon}
          fieldId={values.fieldId}
          isNew={isNew && !form.resumed}
          error={form.errorOf('lat')}
          onChange={form.change}
        />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '40%' } });

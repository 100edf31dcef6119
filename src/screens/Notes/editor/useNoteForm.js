import { useFormik } from 'formik';
import { useCallback, useState } from 'react';
import { oldestFirst } from '../../../domain/notes/list.js';
import { noteSchema } from '../../../domain/notes/schema.js';
import { useRecords, useServices, useWorkspace } from '../../../store/context.js';
import { saveNote } from '../../../store/notes.js';
import { errorText } from '../../../utils/errorText.js';

function openingValues(note, { fieldId = null, position: [lon, lat] = [null, null] }) {
  const start = note ?? { title: '', body: '', status: 'open', fieldId, lat, lon };
  return Object.fromEntries(Object.keys(noteSchema.fields).map((key) => [key, start[key]]));
}

/** A note as it is being edited. Nothing, photos included, is stored before `save`. */
export function useNoteForm(params) {
  const { newId } = useServices();
  const workspace = useWorkspace();
  const [id] = useState(() => params.noteId ?? newId());
  const note = useRecords((state) => state.notes.get(id));
  const savedPhotos = useRecords((state) => state.photos.row(id));
  const [opened] = useState(() => openingValues(note, params));
  const [drafts, setDrafts] = useState([]);
  const [removedIds, setRemovedIds] = useState([]);
  const isKept = (photo) => !removedIds.includes(photo.id);
  const isUnsaved = (draft) => !savedPhotos.some((photo) => photo.id === draft.id);
  const added = drafts.filter(isKept).filter(isUnsaved);

  const form = useFormik({ initialValues: opened, validationSchema: noteSchema });
  const { values, errors, setValues } = form;
  // Always the same function, so that typing does not redraw the map.
  const change = useCallback(
    (changes) => setValues((current) => ({ ...current, ...changes })),
    [setValues],
  );
  const [checked, setChecked] = useState(false);
  // A place alone, which GPS may have set unasked, is not worth a question on leaving.
  const edited = params.noteId ? form.dirty : Boolean(values.title.trim() || values.body.trim());

  return {
    id,
    note,
    values,
    photos: [...oldestFirst(savedPhotos).filter(isKept), ...added],
    unsaved: edited || added.length > 0 || !savedPhotos.every(isKept),
    change,
    addPhotos: (more) => setDrafts((current) => [...current, ...more]),
    removePhoto: (photo) => setRemovedIds((current) => [...current, photo.id]),

    // Too much text is said at once; something missing only once a save was tried.
    errorOf: (key, details) =>
      errors[key] && (checked || errors[key] === 'too-long')
        ? errorText({ code: errors[key], details }, 'notes')
        : undefined,

    /** Gives the names of the values that keep the note from being saved. */
    async check() {
      setChecked(true);
      return Object.keys(await form.validateForm());
    },

    save: (changes) =>
      saveNote(workspace, {
        id,
        values: { ...values, ...changes },
        opened,
        drafts: added,
        removedIds,
      }),
  };
}

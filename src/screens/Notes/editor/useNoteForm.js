import { useFormik } from 'formik';
import { useCallback, useState } from 'react';
import { oldestFirst } from '../../../domain/notes/list.js';
import { noteSchema } from '../../../domain/notes/schema.js';
import { useRecords, useServices, useWorkspace } from '../../../store/context.js';
import { draftOf } from '../../../store/noteDrafts.js';
import { dropPictures } from '../../../store/photos/pictures.js';
import { errorText } from '../../../utils/errorText.js';

const KEYS = Object.keys(noteSchema.fields);

function startOf({ notes, meta }, noteId, { fieldId = null, position: [lon, lat] = [null, null] }) {
  const note = notes.get(noteId);
  const source = note ?? { title: '', body: '', status: 'open', fieldId, lat, lon };
  const opened = Object.fromEntries(KEYS.map((key) => [key, source[key]]));
  const untouched = { noteId, opened, values: opened, added: [], removedIds: [] };
  const draft = draftOf(meta, noteId);
  return { ...(draft ?? untouched), isNew: !note, resumed: Boolean(draft) };
}

/** A note as it is being edited. It goes on from its draft, if one was left. */
export function useNoteForm(params) {
  const { newId } = useServices();
  const { records, files } = useWorkspace();
  const [start] = useState(() => startOf(records.getState(), params.noteId ?? newId(), params));
  const { noteId, opened, isNew, resumed } = start;
  const savedPhotos = useRecords((state) => state.photos.row(noteId));
  const [added, setAdded] = useState(start.added);
  const [removedIds, setRemovedIds] = useState(start.removedIds);
  const isKept = (photo) => !removedIds.includes(photo.id);

  const form = useFormik({ initialValues: start.values, validationSchema: noteSchema });
  const { values, errors, setValues } = form;
  // Always the same function, so that typing does not redraw the map.
  const change = useCallback(
    (changes) => setValues((current) => ({ ...current, ...changes })),
    [setValues],
  );
  const [checked, setChecked] = useState(false);
  // A place alone, which GPS may have set unasked, is not worth a question on leaving.
  const edited = isNew
    ? Boolean(values.title.trim() || values.body.trim())
    : KEYS.some((key) => values[key] !== opened[key]);

  return {
    noteId,
    isNew,
    resumed,
    opened,
    values,
    added,
    removedIds,
    photos: [
      ...oldestFirst(savedPhotos).filter(isKept),
      ...added.filter(({ id }) => !savedPhotos.some((photo) => photo.id === id)),
    ],
    unsaved: edited || added.length > 0 || !savedPhotos.every(isKept),
    change,
    addPhotos: (more) => setAdded((current) => [...current, ...more]),

    removePhoto(photo) {
      if (!added.includes(photo)) return setRemovedIds((current) => [...current, photo.id]);
      setAdded((current) => current.filter((each) => each !== photo));
      dropPictures(files, [photo]);
    },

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
  };
}

import { useMemo } from 'react';
import { newestFirst } from '../../../domain/notes/list.js';
import { useRecords } from '../../../store/context.js';

export function useFieldNotes(fieldId) {
  const notes = useRecords((state) => state.notes.all());
  return useMemo(
    () => newestFirst(notes.filter((note) => note.fieldId === fieldId)),
    [notes, fieldId],
  );
}

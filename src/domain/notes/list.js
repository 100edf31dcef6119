/** As a filter's `fieldId` or `status`, lets every note through. */
export const ANY = 'any';

const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const byAge = (a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const oldestFirst = (records) => [...records].sort(byAge);
export const newestFirst = (records) => oldestFirst(records).reverse();

/** Null too when another device has deleted the field and the note has yet to hear of it. */
export const linkedFieldId = (note, fields) => (fields.get(note.fieldId) ? note.fieldId : null);

/** A null `fieldId` asks for the notes with no field. */
export const filterNotes = (notes, { fieldId, status }, fields) =>
  notes.filter(
    (note) =>
      (status === ANY || note.status === status) &&
      (fieldId === ANY || linkedFieldId(note, fields) === fieldId),
  );

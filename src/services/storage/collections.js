const byId = (record) => record.id;
const byField = (record) => record.fieldId;
// 256 rows: few enough to list quickly, and each far below Android's 2 MB row limit.
const byIdPrefix = (record) => record.id.slice(0, 2);

const isText = (value) => typeof value === 'string';

/**
 * Every kind of record on the device. Records that share a `rowOf` key are stored and redrawn
 * together. `isWhole` names what the screens cannot do without. Rows of an `onDemand`
 * collection are not read at start.
 */
export const COLLECTIONS = {
  settings: { rowOf: byId },
  fields: {
    rowOf: byId,
    isWhole: (field) =>
      isText(field.name) && field.areaHa > 0 && Array.isArray(field.boundary?.coordinates?.[0]),
  },
  seasons: {
    rowOf: byField,
    isWhole: (season) =>
      Number.isInteger(season.year) && (season.crop === null || isText(season.crop)),
  },
  preferences: { rowOf: byIdPrefix, isWhole: (preference) => isText(preference.kind) },
  notes: {
    rowOf: byIdPrefix,
    isWhole: (note) => isText(note.title) && Number.isFinite(note.lat) && Number.isFinite(note.lon),
  },
  photos: { rowOf: (photo) => photo.noteId },
  messages: { rowOf: byIdPrefix },
  imagery: { rowOf: byId },
  scenes: { rowOf: byField, onDemand: true },
  weather: { rowOf: byId, onDemand: true },
  meta: { rowOf: byId },
};

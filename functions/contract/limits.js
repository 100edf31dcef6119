export const LANGUAGES = ['en', 'bg', 'cs', 'ro'];

export const LIMITS = {
  fields: 500,
  fieldName: 60,
  minAreaHa: 0.1,
  maxAreaHa: 10000,
  // Keeps a boundary well inside Firestore's 1 MiB document.
  boundaryPoints: 20000,
  cropText: 60,
  firstYear: 1800,
  lastYear: 2200,
  noteTitle: 100,
  noteBody: 2000,
  notePhotos: 10,
  photoEdgePx: 2048,
  photoBytes: 8 * 1024 * 1024,
  supportMessage: 2000,
};

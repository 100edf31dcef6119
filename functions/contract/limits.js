export const LANGUAGES = ['en', 'bg', 'cs', 'ro'];

export const LIMITS = {
  fields: 500,
  fieldName: 60,
  minAreaHa: 0.1,
  maxAreaHa: 10000,
  // A trigger's event holds a field twice in 512 KB, and a point takes up to 27 characters.
  boundaryPoints: 8000,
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

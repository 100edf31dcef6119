const createdAt = '2026-03-01T08:00:00.000Z';

const BOUNDARY = {
  type: 'Polygon',
  coordinates: [
    [
      [15, 50],
      [15.001, 50],
      [15.001, 50.001],
      [15, 50],
    ],
  ],
};

/** The own keys of one valid record of each synced collection. */
export const SAMPLES = {
  settings: { language: null, areaUnit: 'ha', tempUnit: 'C' },
  fields: { name: 'Long Acre', boundary: BOUNDARY, areaHa: 0.4, createdAt },
  seasons: {
    fieldId: 'field',
    year: 2027,
    crop: 'pea',
    sowingDate: '2027-03-20',
    harvestDate: null,
    isPlan: true,
  },
  preferences: { kind: 'targets', key: '2027', fieldId: null, value: [['pea', 20]] },
  notes: {
    fieldId: 'field',
    title: 'Weeds',
    body: '',
    lat: 50.001,
    lon: 15.005,
    status: 'open',
    createdAt,
  },
  photos: {
    noteId: 'note',
    remoteKey: null,
    width: 2048,
    height: 1536,
    uploadState: 'pending',
    createdAt,
  },
  messages: { from: 'user', text: 'How do I import?', createdAt },
};

/** Edits a record, which starts as its collection's sample. */
export const saveSample = (tx, collection, changes) =>
  tx.save(collection, {
    ...(!tx.tables[collection].get(changes.id) && SAMPLES[collection]),
    ...changes,
  });

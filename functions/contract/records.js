/** The keys of every record. */
export const COMMON_KEYS = ['id', 'userId', 'updatedAt', 'deletedAt'];

/** What devices write, parents before children. firestore.rules allows exactly these keys. */
export const RECORD_KEYS = {
  settings: ['language', 'areaUnit', 'tempUnit'],
  fields: ['name', 'boundary', 'areaHa', 'createdAt'],
  seasons: ['fieldId', 'year', 'crop', 'sowingDate', 'harvestDate', 'isPlan'],
  preferences: ['kind', 'key', 'fieldId', 'value'],
  notes: ['fieldId', 'title', 'body', 'lat', 'lon', 'status', 'createdAt'],
  photos: ['noteId', 'remoteKey', 'width', 'height', 'uploadState', 'createdAt'],
  messages: ['from', 'text', 'createdAt'],
};

/** All that a deleted record keeps of its own. With it, any device can remove a photo's upload. */
const TOMBSTONE_KEYS = { photos: ['remoteKey'] };

/** Held in Firestore as JSON text, since it refuses an array inside an array. */
const JSON_KEY = { fields: 'boundary', preferences: 'value' };

export const SYNCED_COLLECTIONS = Object.keys(RECORD_KEYS);
export const PULLED_COLLECTIONS = [...SYNCED_COLLECTIONS, 'imagery'];

/** Deleted along with the field that their `fieldId` names. Notes only lose the link. */
export const DELETED_WITH_FIELD = ['seasons', 'preferences'];

/**
 * The record, deleted because its field or note was. That is no edit, so `updatedAt` stays and
 * every edit beats it. Only such a deletion has a `deletedAt` later than its `updatedAt`.
 */
export function deletedWithParent(record, parentDeletedAt) {
  const time = Math.max(Date.parse(parentDeletedAt), Date.parse(record.updatedAt) + 1);
  return { ...record, deletedAt: new Date(time).toISOString() };
}

export const wentWithParent = ({ deletedAt, updatedAt }) =>
  Boolean(deletedAt) && deletedAt > updatedAt;

/** A device's record as Firestore holds it, but for `syncedAt`, which the server stamps. */
export function toDocument(collection, record) {
  const ownKeys = record.deletedAt
    ? (TOMBSTONE_KEYS[collection] ?? []).filter((key) => record[key])
    : RECORD_KEYS[collection];
  return Object.fromEntries(
    [...COMMON_KEYS, ...ownKeys].map((key) => {
      const value = record[key] ?? null;
      return [key, key === JSON_KEY[collection] ? JSON.stringify(value) : value];
    }),
  );
}

/** The record in a document, or null when its JSON text is unreadable, which rules cannot check. */
export function fromDocument(collection, { syncedAt, ...record }) {
  const key = JSON_KEY[collection];
  if (!key || record.deletedAt) return record;
  try {
    return { ...record, [key]: JSON.parse(record[key]) };
  } catch {
    return null;
  }
}

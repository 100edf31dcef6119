// Firestore documents as JSON. Times and bytes, which JSON lacks, are tagged.
import { Timestamp } from 'firebase-admin/firestore';

const mapValues = (data, convert) =>
  Object.fromEntries(Object.entries(data).map(([key, value]) => [key, convert(value)]));

function tagged(value) {
  if (value instanceof Timestamp) return { $time: value.toMillis() };
  return Buffer.isBuffer(value) ? { $bytes: value.toString('base64') } : value;
}

function untagged(value) {
  if (value?.$time) return Timestamp.fromMillis(value.$time);
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/** `[path, data]` for a document and for each in its collections. */
export async function documentsUnder(ref) {
  const collections = await Promise.all((await ref.listCollections()).map((each) => each.get()));
  const all = [await ref.get(), ...collections.flatMap(({ docs }) => docs)];
  return all.map((doc) => [doc.ref.path, mapValues(doc.data(), tagged)]);
}

export function restoreDocuments(db, documents) {
  const batch = db.batch();
  for (const [path, data] of Object.entries(documents))
    batch.set(db.doc(path), mapValues(data, untagged));
  return batch.commit();
}

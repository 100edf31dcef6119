import { mergeCopies } from './copies.js';
import { PARENTS, withoutParent } from './parents.js';

const orphansIn = (tables, { parent, key, children }) =>
  children.flatMap((collection) =>
    tables[collection]
      .all()
      .filter((record) => record[key] && !tables[parent].get(record[key]))
      .map((record) => ({ collection, record, parentId: record[key] })),
  );

async function release({ records, server, now }, family) {
  const ids = new Set(orphansIn(records.getState(), family).map(({ parentId }) => parentId));
  if (!ids.size) return;
  const parents = await server.read(family.parent, [...ids]);
  const deletionTimes = new Map(parents.map(({ id, deletedAt }) => [id, deletedAt]));
  await records.transact((tx) => {
    mergeCopies(tx, family.parent, parents, now);
    for (const { collection, record, parentId } of orphansIn(tx.tables, family)) {
      const deletedAt = deletionTimes.get(parentId);
      if (deletedAt)
        tx.put(collection, { ...withoutParent(collection, record, deletedAt), syncState: 'dirty' });
    }
  });
}

/**
 * Clears up after deleted fields and notes. Whichever device meets their records does it, but only
 * on seeing the server's tombstone: a deletion may yet lose, and a parent may not be here yet.
 */
export async function releaseOrphans(link) {
  for (const family of PARENTS) await release(link, family);
}

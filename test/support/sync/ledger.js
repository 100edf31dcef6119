import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { DELETED_WITH_FIELD, SYNCED_COLLECTIONS, toDocument } from '@fieldturn/contract';
import { groupBy } from '../../../src/domain/collect.js';

const contentsOf = (device) =>
  SYNCED_COLLECTIONS.map((name) => device.all(name).toSorted((a, b) => (a.id < b.id ? -1 : 1)));

function contentOf(collection, record) {
  if (!record || record.deletedAt) return null;
  const { updatedAt, ...content } = toDocument(collection, record);
  return content;
}

/** Every edit that a user saved, to hold against what the devices end with. */
export function createLedger() {
  const edits = [];
  const wasDeleted = (fieldId) =>
    edits.some((edit) => edit.collection === 'fields' && edit.id === fieldId && !edit.content);

  /** What an edit may have become: itself, or what the deletion of its field leaves of it. */
  function fatesOf({ collection, content }) {
    if (!content || !wasDeleted(content.fieldId)) return [content];
    return [
      content,
      DELETED_WITH_FIELD.includes(collection) ? null : { ...content, fieldId: null },
    ];
  }

  function checkRecord(history, device) {
    const { collection, id } = history[0];
    const final = device.get(collection, id);
    const newest = Math.max(...history.map((edit) => edit.time));
    const latest = history.filter((edit) => edit.time === newest);
    assert.ok(
      latest.flatMap(fatesOf).some((fate) => isDeepStrictEqual(fate, contentOf(collection, final))),
      `the latest edit of ${collection}/${id} is gone`,
    );
  }

  return {
    note(tx, collection, id) {
      const [before, record] = [tx.tables[collection].stored(id), tx.stored(collection, id)];
      assert.ok(
        !before || record.updatedAt > before.updatedAt,
        'an edit is not later than its base',
      );
      // What is saved after a known deletion is later than it, whatever the clock says.
      const deletion = tx.tables.meta.all().find((memo) => memo.recordId === id);
      const time = Math.max(Date.parse(record.updatedAt), deletion ? deletion.time + 1 : 0);
      edits.push({ collection, id, time, content: contentOf(collection, record) });
    },

    /** Gives the number of records that the devices hold. */
    check([first, ...others]) {
      for (const device of [first, ...others]) {
        assert.deepEqual(device.unsent(), { waiting: [], refused: [], photos: [] });
        assert.deepEqual(contentsOf(device), contentsOf(first));
      }
      for (const { id, fieldId } of contentsOf(first).flat())
        assert.ok(!fieldId || first.get('fields', fieldId), `${id} outlived its field`);
      for (const history of groupBy(edits, (edit) => `${edit.collection}/${edit.id}`).values())
        checkRecord(history, first);
      return contentsOf(first).flat().length;
    },
  };
}

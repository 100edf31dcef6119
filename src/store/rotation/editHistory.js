import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { readCell, sameContent, saveCell, writeCell } from '../seasons.js';
import { readPreference, writePreference } from './preferences.js';

const STEPS_KEPT = 50;

const CELL = { read: readCell, write: writeCell, same: sameContent };
const PREFERENCE = {
  read: readPreference,
  write: writePreference,
  same: (a, b) => JSON.stringify(a.value) === JSON.stringify(b.value),
};

function fieldExists(tx, { fieldId }) {
  const field = fieldId && tx.stored('fields', fieldId);
  return !fieldId || (field && !field.deletedAt);
}

function savePreference(tx, preference) {
  const before = readPreference(tx, preference);
  const after = { ...before, value: preference.value };
  if (PREFERENCE.same(before, after)) return null;
  writePreference(tx, after);
  return { before, after };
}

/** Reverses a step and gives the step that would redo it. What changed since, elsewhere, stays. */
function reverse(tx, step) {
  return [...step].reverse().flatMap((change) => {
    const { kind, before, after } = change;
    if (!fieldExists(tx, after) || !kind.same(kind.read(tx, after), after)) return [];
    kind.write(tx, before);
    return { ...change, before: after, after: before };
  });
}

/** Edits of the rotation, each one step to undo. The state holds the `done` and `undone` steps. */
function createEditHistory(records) {
  const store = createStore(() => ({ done: [], undone: [] }));
  const inTurn = pLimit(1);

  /**
   * Saves cells (see `saveCell`) and preferences together, and gives how many cells changed.
   * What `prepare(tx)` writes first is stored with them, but is not undone.
   */
  const edit = ({ cells = [], preferences = [], prepare, today }) =>
    inTurn(async () => {
      const step = await records.transact((tx) => {
        prepare?.(tx);
        const saveAll = (kind, items, save) =>
          items
            .filter((item) => fieldExists(tx, item))
            .map((item) => ({ kind, isPick: !prepare, ...save(tx, item, today) }));
        return [
          ...saveAll(CELL, cells, saveCell),
          ...saveAll(PREFERENCE, preferences, savePreference),
        ].filter((change) => change.after);
      });
      if (step.length)
        store.setState(({ done }) => ({ done: [...done, step].slice(-STEPS_KEPT), undone: [] }));
      return step.filter((change) => change.kind === CELL).length;
    });

  /** Gives the cells that changed. */
  const move = (from, to) => () =>
    inTurn(async () => {
      const step = store.getState()[from].at(-1);
      if (!step) return [];
      const opposite = await records.transact((tx) => reverse(tx, step));
      store.setState((state) => ({
        [from]: state[from].slice(0, -1),
        [to]: [...state[to], opposite],
      }));
      return opposite.filter((change) => change.kind === CELL).map((change) => change.after);
    });

  /** What a cell held before its crop was picked in the grid. A dated one is no mere pick. */
  function replacedBy({ fieldId, year, crop, sowingDate, harvestDate }) {
    if (sowingDate || harvestDate) return undefined;
    const entered = store
      .getState()
      .done.flat()
      .findLast(
        ({ before, after }) =>
          after.fieldId === fieldId &&
          after.year === year &&
          after.crop === crop &&
          before.crop !== crop,
      );
    return entered?.isPick ? entered.before : undefined;
  }

  return { ...store, edit, undo: move('done', 'undone'), redo: move('undone', 'done'), replacedBy };
}

const histories = new WeakMap();

/** The one history of a user's records. */
export function editHistoryOf(records) {
  if (!histories.has(records)) histories.set(records, createEditHistory(records));
  return histories.get(records);
}

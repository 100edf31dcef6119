import { useStore } from 'zustand';
import { useWorkspace } from '../context.js';
import { useToday } from '../today.js';
import { createEditHistory } from './editHistory.js';

const histories = new WeakMap();

function useEditHistory() {
  const { records } = useWorkspace();
  if (!histories.has(records)) histories.set(records, createEditHistory(records));
  return histories.get(records);
}

/** Each call is one undo step. `setCells` gives how many cells changed. */
export function useRotationEdits() {
  const { edit, replacedBy } = useEditHistory();
  const today = useToday();
  return {
    setCells: (cells, { preferences } = {}) => edit({ cells, preferences, today }),
    setPreference: (preference) => edit({ preferences: [preference] }),
    replacedBy,
  };
}

export function useUndo() {
  const history = useEditHistory();
  return {
    undo: history.undo,
    redo: history.redo,
    canUndo: useStore(history, (state) => state.done.length > 0),
    canRedo: useStore(history, (state) => state.undone.length > 0),
  };
}

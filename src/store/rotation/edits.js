import { useStore } from 'zustand';
import { useWorkspace } from '../context.js';
import { useToday } from '../today.js';
import { editHistoryOf } from './editHistory.js';

const useEditHistory = () => editHistoryOf(useWorkspace().records);

/** Each call is one undo step. `setCells` gives how many cells changed. */
export function useRotationEdits() {
  const { edit, replacedBy } = useEditHistory();
  const today = useToday();
  return {
    setCells: (cells, more) => edit({ ...more, cells, today }),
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

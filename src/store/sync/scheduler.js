import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { codedError } from '../../domain/codedError.js';

const AFTER_EDIT_MS = 1500;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * 60000;

/** Decides when `syncOnce` runs, and never runs two. Its state is `{ running, failure }`. */
export function createScheduler({ syncOnce, hasWork }) {
  const store = createStore(() => ({ running: false, failure: null }));
  const inTurn = pLimit(1);
  let queued, editTimer, retryTimer;
  let failuresInARow = 0;
  let stopped = false;

  async function runNow() {
    queued = null;
    if (stopped) return { failure: codedError('closed') };
    clearTimeout(retryTimer);
    store.setState({ running: true });
    const failure = await syncOnce().then(
      () => null,
      (error) => error,
    );
    if (failure && !stopped)
      retryTimer = setTimeout(
        run,
        Math.min(FIRST_RETRY_MS * 2 ** failuresInARow, LONGEST_RETRY_MS),
      );
    failuresInARow = failure ? failuresInARow + 1 : 0;
    store.setState({ running: false, failure });
    return { failure };
  }

  // Callers who arrive during a sync share the next one.
  const run = () => (queued ??= inTurn(runNow));

  return {
    ...store,

    /** Gives `{ failure }`, null on success, once a sync that began after this call has ended. */
    run,

    /** Gathers a burst of edits into one sync, without waiting for the burst to end. */
    runSoon() {
      editTimer ??= setTimeout(() => {
        editTimer = null;
        inTurn(() => void (hasWork() && run()));
      }, AFTER_EDIT_MS);
    },

    /** Runs other work while no sync does. */
    between: (work) => inTurn(work),

    stop() {
      stopped = true;
      clearTimeout(editTimer);
      clearTimeout(retryTimer);
    },
  };
}

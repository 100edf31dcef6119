import { codedError } from '../../codedError.js';
import { problemOf } from './problem.js';
import { reportOf } from './report.js';
import { search } from './search/index.js';

// The clock decides only when to pause, never what is searched.
const SLICE_MS = 12;

const pause = () => new Promise((resume) => setTimeout(resume));

/**
 * Fills the empty cells of `years`, all together; docs/rotation-rules.md lists the options and the
 * result. It pauses between slices of work, and rejects with `cancelled` once `signal` aborts.
 */
export async function planRotation(farm, { signal, ...options }) {
  let sliceStart = Date.now();
  const problem = problemOf(farm, options);
  const steps = search(problem);
  do {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await pause();
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw codedError('cancelled');
  } while (!steps.next().done);
  return reportOf(problem);
}

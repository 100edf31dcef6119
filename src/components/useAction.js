import { useRef, useState } from 'react';
import { errorText } from '../utils/errorText.js';
import { showToast } from './overlay/feedback.js';

/** Runs what a tap started and shows its failure. Gives whether it worked. */
export async function attempt(work, area) {
  try {
    await work();
    return true;
  } catch (error) {
    showToast(errorText(error, area), { fault: true });
    return false;
  }
}

/** `[run, busy]`: like `attempt`, and a second tap does nothing while the first is under way. */
export function useAction(work, area) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    const worked = await attempt(() => work(...args), area);
    running.current = false;
    setBusy(false);
    return worked;
  }

  return [run, busy];
}

import { useEffect, useReducer } from 'react';
import { createStore } from 'zustand/vanilla';

const REST_MS = 120;

/** Whether a list is `moving`, from the calls to `onScroll`. */
export function createMotion() {
  const store = createStore(() => ({ moving: false }));
  let timer;
  function onScroll() {
    if (!store.getState().moving) store.setState({ moving: true });
    clearTimeout(timer);
    timer = setTimeout(() => store.setState({ moving: false }), REST_MS);
  }
  return { ...store, onScroll };
}

/** Whether this render falls while the list moves. If so, another follows once it rests. */
export function useIsPassing(motion) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  const { moving } = motion.getState();
  useEffect(() => {
    if (moving) return motion.getState().moving ? motion.subscribe(redraw) : redraw();
  });
  return moving;
}

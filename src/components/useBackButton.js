import { useEffect } from 'react';
import { useServices } from '../store/context.js';

/** Takes over Android's back button while there is a `handler`. */
export function useBackButton(handler) {
  const { onBack } = useServices();
  useEffect(() => {
    if (!handler) return;
    return onBack(() => {
      handler();
      return true;
    });
  }, [onBack, handler]);
}

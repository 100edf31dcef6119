import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

const BACKOFF = 1.2;

/**
 * Runs a memoised `work` at once and then `ms` after each run ends, but only while its screen can
 * be seen. With `slowestMs`, each wait is longer than the last, up to that.
 */
export function usePolling(work, ms, { slowestMs = ms, enabled = true } = {}) {
  useFocusEffect(
    useCallback(() => {
      if (!enabled) return;
      let timer;
      let isFocused = true;

      async function poll(wait) {
        clearTimeout(timer);
        if (AppState.currentState === 'background') return;
        try {
          await work();
        } finally {
          // Waking in mid-run starts a second run, and only one may go on.
          clearTimeout(timer);
          if (isFocused) timer = setTimeout(() => poll(Math.min(wait * BACKOFF, slowestMs)), wait);
        }
      }

      const wake = AppState.addEventListener('change', (state) => state === 'active' && poll(ms));
      poll(ms);
      return () => {
        isFocused = false;
        clearTimeout(timer);
        wake.remove();
      };
    }, [work, ms, slowestMs, enabled]),
  );
}

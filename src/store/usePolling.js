import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Runs a memoised `work` at once and then every `ms`, but only while its screen can be seen. */
export function usePolling(work, ms) {
  useFocusEffect(
    useCallback(() => {
      const run = () => AppState.currentState !== 'background' && work();
      const timer = setInterval(run, ms);
      const wake = AppState.addEventListener('change', (state) => state === 'active' && work());
      run();
      return () => {
        clearInterval(timer);
        wake.remove();
      };
    }, [work, ms]),
  );
}

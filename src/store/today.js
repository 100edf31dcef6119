import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const readToday = () => dayjs().format('YYYY-MM-DD');

function watchClock(onTick) {
  const timer = setInterval(onTick, 60000);
  const wake = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    wake.remove();
  };
}

/** The local date as YYYY-MM-DD. It moves on at midnight without a restart. */
export const useToday = () => useSyncExternalStore(watchClock, readToday);

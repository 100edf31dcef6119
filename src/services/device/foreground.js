import { AppState } from 'react-native';

/** Calls back each time that the user returns to the app. */
export const onForeground = (handler) =>
  AppState.addEventListener('change', (state) => state === 'active' && handler());

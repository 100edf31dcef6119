import * as Location from 'expo-location';
import { codedError } from '../../domain/codedError.js';

const FIX_TIMEOUT_MS = 15000;

export const location = {
  /** granted, denied or undetermined. It never prompts. */
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,

  /** Asks for permission if need be, and gives [lon, lat]. */
  async position() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw codedError('location-denied');
    return new Promise((resolve, reject) => {
      const giveUp = (cause) => reject(codedError('no-fix', {}, cause));
      const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
        .then(({ coords }) => resolve([coords.longitude, coords.latitude]), giveUp)
        .finally(() => clearTimeout(timer));
    });
  },
};

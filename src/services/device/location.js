import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { codedError } from '../../domain/codedError.js';

// With no signal to help it, a receiver needs half a minute for its first fix.
const FIX_TIMEOUT_MS = 40000;

const nextFix = () =>
  pTimeout(Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }), {
    milliseconds: FIX_TIMEOUT_MS,
  }).catch((cause) => {
    throw codedError('no-fix', {}, cause);
  });

export const location = {
  /** granted, denied or undetermined. It never prompts. */
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,

  /** Android says denied also when "Only this time" has run out, and then prompts again. */
  canAsk: async () => (await Location.getForegroundPermissionsAsync()).canAskAgain,

  /** Asks for permission if need be, and gives [lon, lat]. */
  async position({ withinMetres = Infinity } = {}) {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw codedError('location-denied');
    const { longitude, latitude, accuracy } = (await nextFix()).coords;
    // "Approximate" counts as granted, and is kilometres off.
    if (accuracy > withinMetres) throw codedError('rough-fix', { metres: Math.round(accuracy) });
    return [longitude, latitude];
  },
};

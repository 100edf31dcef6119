import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
// eslint-disable-next-line import/named -- only the package's React Native build exports it
import { getReactNativePersistence } from 'firebase/auth';
import { BackHandler, Linking, Share } from 'react-native';
import { securePersistence } from '../firebase/securePersistence.js';
import { camera } from './camera.js';
import { DatePicker } from './DatePicker.jsx';
import { documents } from './documents.js';
import { files } from './files.js';
import { MapSurface } from './map/MapSurface.jsx';
import { location } from './location.js';
import { network } from './network.js';
import { secureStore } from './secureStore.js';

export const tokenPersistence = getReactNativePersistence(securePersistence(secureStore));

/** The services that rest on the phone itself. */
export const deviceServices = {
  storage: AsyncStorage,
  files,
  network,
  location,
  documents,
  camera,
  MapSurface,
  DatePicker,
  nativeAnimation: true,
  keyboardScrolling: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' },
  newId: randomUUID,
  share: (message) => Share.share({ message }),
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  onBack: (handler) => BackHandler.addEventListener('hardwareBackPress', handler).remove,
};

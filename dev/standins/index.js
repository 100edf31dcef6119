import { randomUUID } from 'expo-crypto';
import { camera } from '../../src/services/device/camera.js';
import { location } from '../../src/services/device/location.js';
import { showDevNotice } from '../devNotice.js';
import { DatePicker } from './DatePicker.jsx';
import { documents } from './documents.js';
import { files } from './files.js';
import { MapSurface } from './map/MapSurface.jsx';
import { storage } from './storage.js';

function listen(events, handler) {
  events.forEach((event) => window.addEventListener(event, handler));
  return () => events.forEach((event) => window.removeEventListener(event, handler));
}

const network = {
  watch(onChange) {
    onChange(navigator.onLine);
    return listen(['online', 'offline'], () => onChange(navigator.onLine));
  },
};

/** What a browser has in place of the phone's own services. */
export const browserServices = {
  storage,
  files,
  network,
  location,
  documents,
  camera,
  MapSurface,
  DatePicker,
  nativeAnimation: false,
  newId: randomUUID,
  share: async (message) => showDevNotice('Share sheet', message),
  openUrl: async (url) => showDevNotice('A phone opens', url),
  openSettings: async () => showDevNotice('A phone opens', 'its settings for Fieldturn'),
  onBack: (handler) => listen(['keyup'], ({ key }) => key === 'Escape' && handler()),
};

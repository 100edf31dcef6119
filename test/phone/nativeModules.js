// What a phone's native side does, for the modules that jest-expo leaves empty.
import asyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import netInfo from '@react-native-community/netinfo/jest/netinfo-mock';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { NativeModules, UIManager } from 'react-native';
import safeArea from 'react-native-safe-area-context/jest/mock';

const keychain = new Map();

jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
jest.doMock('@react-native-community/netinfo', () => netInfo);
jest.doMock('react-native-safe-area-context', () => safeArea);
jest.doMock('expo-crypto', () => ({ randomUUID }));
jest.doMock('expo-constants', () => ({
  expoConfig: { extra: { firebase: { apiKey: 'key', projectId: 'demo-release' } } },
}));
jest.doMock('expo-secure-store', () => ({
  keychain,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  deleteItemAsync: async (key) => void keychain.delete(key),
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) throw new Error('Refused');
    keychain.set(key, value);
  },
}));
jest.doMock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.doMock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.doMock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(async () => {}),
}));

UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
NativeModules.RNMapsAirModule = {};
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${picker}Picker`] = { open: jest.fn(), dismiss: jest.fn() };

// Hermes has none of these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'])
  delete Intl[name];
for (const name of ['Buffer', 'crypto', 'WebAssembly']) delete globalThis[name];

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';
import { AppRegistry } from 'react-native';
import { files } from '../../src/services/device/files.js';
import sample from '../stored/releases/1.0.0.json';
import { signInOnly } from './firebaseReplies.js';

configure({ asyncUtilTimeout: 30000 });

export const tap = async (name) => userEvent.press(await screen.findByRole('button', { name }));
export const openTab = async (name) => userEvent.press(await screen.findByLabelText(name));
export const fill = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

/** The records of a collection, read back from AsyncStorage. */
export async function stored(collection) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(`/${collection}/`));
  return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => JSON.parse(text));
}

/** Loads the production entry on a phone that holds the sample farm, and signs its owner in. */
export async function installApp() {
  globalThis.fetch = signInOnly(sample.user);
  await AsyncStorage.multiSet(Object.entries(sample.storage));
  for (const [name, text] of Object.entries(sample.files))
    await files.write(name, new Uint8Array(Buffer.from(text, 'base64')));

  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index.js');
  const Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  const launch = () => renderAsync(<Root />);

  await launch();
  await fill('E-mail address', sample.user.email);
  await tap('Send code');
  await fill('Six-digit code', '123456');
  await tap('Sign in');
  await screen.findByTestId('field-card');
  await screen.unmountAsync();
  return launch;
}

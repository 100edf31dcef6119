import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { defineTask } from 'expo-task-manager';
import { Share } from 'react-native';
import MapView, { Overlay } from 'react-native-maps';
import { fill, installApp, openTab, stored, tap } from './app.jsx';

const NEXT_YEAR = new Date().getFullYear() + 1;
const { keychain } = jest.requireMock('expo-secure-store');
const topMap = () => screen.UNSAFE_getAllByType(MapView).at(-1);
const fromNativeMap = (name, nativeEvent) =>
  fireEventAsync(
    topMap().find(({ type }) => typeof type === 'string'),
    name,
    { nativeEvent },
  );
const faults = ['error', 'warn'].map((level) => jest.spyOn(console, level));

let launch;
beforeAll(async () => (launch = await installApp()));
beforeEach(() => launch());
afterEach(() => {
  const lines = faults.flatMap((log) => log.mock.calls.splice(0));
  // Lists and sync update on timers of their own, which no test step can wrap.
  expect(lines.filter(([text]) => !/not wrapped in act/.test(text))).toEqual([]);
});

test('the sign-in is kept in the secure store and nowhere else', async () => {
  expect([...keychain.values()].join('')).toContain('"refreshToken":"refresh"');
  const everything = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(everything.join()).not.toContain('refreshToken');
});

test('the background task syncs, and reports an unreachable server', async () => {
  const [[name, task]] = defineTask.mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  fetch.mockClear();
  expect(await act(task)).toBe(BackgroundTaskResult.Failed);
  expect(fetch.mock.calls[0][0]).toMatch(/projects\/demo-release\/.*:commit/);
});

test("a saved scene is drawn on Google's map from its file, north-east corner first", async () => {
  await tap(/U křížku/);
  await screen.findByTestId('scene-card');
  await fromNativeMap('mapReady', {});
  const { image, bounds } = (await waitFor(() => screen.UNSAFE_getByType(Overlay))).props;
  expect(image.uri).toMatch(/^file:\/\/\/.*\/document\/users\/.*\.png$/);
  const [[north, east], [south, west]] = bounds;
  expect([north > south, east > west, topMap().props.provider]).toEqual([true, true, 'google']);
});

test('a crop picked in the grid reaches AsyncStorage', async () => {
  await openTab('Rotation');
  const rows = screen.UNSAFE_getAllByProps({ id: 'grid-rows' }).at(-1);
  await fireEventAsync(rows, 'layout', { nativeEvent: { layout: { width: 750, height: 600 } } });
  await tap(new RegExp(`^U křížku, ${NEXT_YEAR},`));
  await fill('Search, or type your own crop', 'linseed');
  await tap(/^Linseed/);
  await screen.findByLabelText(`U křížku, ${NEXT_YEAR}, Linseed, plan`);
  expect(await stored('seasons')).toContainEqual(
    expect.objectContaining({ year: NEXT_YEAR, crop: 'linseed', syncState: 'dirty' }),
  );
});

test('a workbook is saved to the picked folder and read again through the file picker', async () => {
  const folder = new Directory(Paths.cache, 'picked');
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  await openTab('Rotation');
  await tap('More');
  await tap('Export or print');
  await tap(/Excel workbook/);
  await screen.findByText(/^Saved: /);

  const [{ name, uri }] = folder.list();
  getDocumentAsync.mockResolvedValue({ assets: [{ name, uri }] });
  await tap('More');
  await tap('Import a file');
  await tap('Choose a file');
  expect(await screen.findByText(/The file has nothing new/)).toBeOnTheScreen();
});

test("a note's coordinates go to the share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openTab('Notes');
  await tap(/Slugs/);
  await tap('Share coordinates');
  expect(share.mock.calls[0][0].message).toContain('U křížku, 50.21000, 15.12000 — Slugs');
});

test("taps on Google's map draw a field", async () => {
  await tap('Add field');
  const region = { latitude: 50.3, longitude: 15.3, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  await fromNativeMap('regionChangeComplete', { region });
  for (const [latitude, longitude] of [
    [50.3, 15.3],
    [50.3, 15.303],
    [50.302, 15.3],
  ])
    await fromNativeMap('press', { coordinate: { latitude, longitude } });
  await fill('Field name', 'Triangle');
  await tap('Save');
  await screen.findByTestId('field-facts');
  expect(await stored('fields')).toContainEqual(
    expect.objectContaining({ name: 'Triangle', areaHa: expect.closeTo(2.37, 1) }),
  );
});

test('Czech plurals work without Intl.PluralRules', async () => {
  async function chooseLanguage(tab, row, language) {
    await openTab(tab);
    await tap(row);
    await userEvent.press(
      await screen.findByRole('radio', { name: new RegExp(`^\\W*${language}`) }),
    );
  }
  await chooseLanguage('Account', /Language/, 'Čeština');
  await openTab('Poznámky');
  expect(await screen.findByText('2 poznámky')).toBeOnTheScreen();
  await chooseLanguage('Účet', /Jazyk/, 'English');
});

test('signing out clears the records, the files and the token', async () => {
  await openTab('Account');
  await tap('Sign out');
  await tap(/^Sign out \w+/);
  await screen.findByLabelText('E-mail address');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(new Directory(Paths.document, 'users').list()).toEqual([]);
  expect(keychain.size).toBe(0);
});

// What a phone's picker does and a browser's never does: refuse, and outlive the app.
import * as ImagePicker from 'expo-image-picker';
import { camera } from '../../src/services/device/camera.js';

jest.mock('expo-image-picker');

describe.each([
  ['camera', camera.take, ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  [
    'library',
    camera.pick,
    ImagePicker.requestMediaLibraryPermissionsAsync,
    ImagePicker.launchImageLibraryAsync,
  ],
])('the %s', (source, choose, ask, launch) => {
  beforeEach(() => ask.mockResolvedValue({ granted: true }));

  test('is not opened without permission', async () => {
    ask.mockResolvedValue({ granted: false });
    await expect(choose()).rejects.toMatchObject({ code: `${source}-denied` });
    expect(launch).not.toHaveBeenCalled();
  });

  test.each([
    ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
    ['ERR_FAILED_TO_PICK_MEDIA', 'failed'],
  ])('reports %s as %s', async (code, outcome) => {
    launch.mockRejectedValue({ code });
    await expect(choose()).rejects.toMatchObject({ code: `${source}-${outcome}` });
  });

  test('gives nothing when the user backs out', async () => {
    launch.mockResolvedValue({ canceled: true, assets: null });
    expect(await choose()).toEqual([]);
  });
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///cache/a.jpg' }] }, ['file:///cache/a.jpg']],
  [null, []],
])('a pending result of %j gives %j', async (result, uris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await camera.interrupted()).toEqual(uris);
});

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { codedError } from '../../domain/codedError.js';
import { JPEG_QUALITY, fittedSize } from '../../domain/notes/photos.js';

const urisOf = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

async function urisFrom(source, askPermission, launch) {
  if (!(await askPermission()).granted) throw codedError(`${source}-denied`);
  try {
    return urisOf(await launch());
  } catch (cause) {
    // Before Android 10 the camera asks for storage as well, once it is launched.
    const denied = cause.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw codedError(`${source}-${denied ? 'denied' : 'failed'}`, {}, cause);
  }
}

/** `take` and `pick` give copies in the cache folder, and none if the user backs out. */
export const camera = {
  take: () =>
    urisFrom('camera', ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync),

  pick: (limit) =>
    urisFrom('library', ImagePicker.requestMediaLibraryPermissionsAsync, () =>
      ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: limit }),
    ),

  /** What `take` or `pick` would have given, had Android not ended the app behind the camera. */
  interrupted: async () => urisOf(await ImagePicker.getPendingResultAsync()),

  /** Gives `{ uri, width, height }` of a JPEG in the cache folder. */
  async resize(uri) {
    const context = ImageManipulator.manipulate(uri);
    let original, fitted;
    try {
      // Measured here, since the picker may report 0 or the size before rotation.
      original = await context.renderAsync();
      const size = fittedSize(original);
      if (size.width < original.width || size.height < original.height)
        fitted = await context.resize(size).renderAsync();
      const saved = await (fitted ?? original).saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { uri: saved.uri, ...size };
    } finally {
      // Ten full-size bitmaps left to the garbage collector would exhaust a phone's memory.
      for (const held of [context, original, fitted]) held?.release();
    }
  },
};

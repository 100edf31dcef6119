import { LIMITS } from '@fieldturn/contract';
import { codedError } from '../../domain/codedError.js';

async function keepPicture(services, files, source) {
  const id = services.newId();
  const localUri = `photos/${id}.jpg`;
  const cached = [source];
  try {
    const { uri, width, height } = await services.camera.resize(source).catch((cause) => {
      throw codedError('photo-unreadable', {}, cause);
    });
    cached.push(uri);
    await files.copyIn(uri, localUri).catch((cause) => {
      throw codedError('save-failed', {}, cause);
    });
    if ((await files.read(localUri)).length > LIMITS.photoBytes)
      throw codedError('photo-too-large', { megabytes: LIMITS.photoBytes / 2 ** 20 });
    return { id, localUri, width, height };
  } catch (error) {
    await dropPictures(files, [{ localUri }]);
    throw error;
  } finally {
    await dropCached(services, cached);
  }
}

// Left in the cache, a picture would outlast its note and a sign-out.
const dropCached = ({ files }, uris) => Promise.allSettled(uris.map(files.removeCached));

/**
 * Resizes chosen pictures into the user's `files`, one at a time and while there is `room`.
 * Each is `{ id, localUri, width, height }`. `problem` says why any were left out.
 */
export async function keepPictures({ services, files }, uris, room) {
  const pictures = [];
  let problem = null;
  for (const [i, uri] of uris.entries()) {
    if (pictures.length >= room) {
      await dropCached(services, uris.slice(i));
      return { pictures, problem: codedError('photos-left-out', { limit: LIMITS.notePhotos }) };
    }
    try {
      pictures.push(await keepPicture(services, files, uri));
    } catch (error) {
      problem = error;
    }
  }
  return { pictures, problem };
}

export const dropPictures = (files, photos) =>
  Promise.allSettled(photos.map(({ localUri }) => localUri && files.remove(localUri)));

/** Where a photo can be shown from: this phone's copy, else its upload, else null. */
export async function pictureUri({ files, mediaStore }, { localUri, remoteKey }) {
  const here = localUri && (await files.uri(localUri));
  return here || (remoteKey && mediaStore ? mediaStore.get(remoteKey) : null);
}

import { UNTRIED } from '../../domain/notes/photos.js';

/**
 * Records where a photo's upload is, or that it has none. The change is stamped just after the
 * version that it changes: with the present time, it would beat a removal on another device.
 */
export const setRemoteKey = (tx, photo, remoteKey) =>
  tx.put('photos', {
    ...nextVersion(photo),
    ...UNTRIED,
    ...(remoteKey && { uploadState: 'uploaded' }),
    remoteKey,
  });

export const nextVersion = (photo) => ({
  ...photo,
  updatedAt: new Date(Date.parse(photo.updatedAt) + 1).toISOString(),
  syncState: 'dirty',
});

// Outside any user's folder, so that uploads outlast a sign-out as they would on a server.
const nameOf = (key) => `media/${key}`;

/** @returns {import('../src/services/mediaStore.js').MediaStore} one in the document folder. */
export const localMediaStore = ({ files, newId }) => ({
  async put(noteId, uri) {
    const key = `${noteId}/${newId()}.jpg`;
    await files.copyIn(uri, nameOf(key));
    return key;
  },
  get: (key) => files.uri(nameOf(key)),
  remove: (key) => files.remove(nameOf(key)),
});

import { Directory, File, Paths } from 'expo-file-system';

const fileAt = (name) => new File(Paths.document, name);

function readyToWrite(name) {
  const file = fileAt(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** Files in the app's document folder. `read` and `uri` give null for a missing one. */
export const files = {
  write: async (name, bytes) => readyToWrite(name).write(bytes),
  copyIn: async (uri, name) => new File(uri).copy(readyToWrite(name), { overwrite: true }),
  read: async (name) => (fileAt(name).exists ? fileAt(name).bytes() : null),
  uri: async (name) => (fileAt(name).exists ? fileAt(name).uri : null),
  remove: async (name) => removeIfPresent(fileAt(name)),
  removeFolder: async (name) => removeIfPresent(new Directory(Paths.document, name)),
  removeCached: async (uri) => removeIfPresent(new File(uri)),
};

/** One user's files, by relative name: iOS moves the app's folder on each update. */
export function userFiles(files, uid) {
  const root = `users/${uid}`;
  const at = (name) => `${root}/${name}`;
  return {
    write: (name, bytes) => files.write(at(name), bytes),
    copyIn: (uri, name) => files.copyIn(uri, at(name)),
    read: (name) => files.read(at(name)),
    uri: (name) => files.uri(at(name)),
    remove: (name) => files.remove(at(name)),
    removeFolder: (name) => files.removeFolder(at(name)),
    erase: () => files.removeFolder(root),
  };
}

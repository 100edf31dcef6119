/**
 * Where photos are kept beyond the phone. An entry point hands one in as `services.mediaStore`;
 * with none, photos stay on the phone that took them. Each call rejects when it fails.
 *
 * @typedef {object} MediaStore
 * @property {(noteId: string, uri: string) => Promise<string>} put
 *   Stores a copy of the JPEG at a local `uri`, and gives its remoteKey.
 * @property {(key: string) => Promise<string | null>} get
 *   Gives a URI that an `Image` can show without headers, or null if the key holds nothing.
 * @property {(key: string) => Promise<void>} remove
 *   Succeeds too if the key holds nothing, since two devices may remove the same photo.
 */

export {};

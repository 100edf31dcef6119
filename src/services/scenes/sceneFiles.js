import { fromBase64 } from '@exodus/bytes/base64.js';
import { strFromU8, strToU8 } from 'fflate';

const NO_ZONES = { type: 'MultiPolygon', coordinates: [] };

const folderOf = (fieldId) => `scenes/${fieldId}`;
const zonesBeside = (tilePath) => tilePath.replace(/png$/, 'json');

/** A scene's picture and zone outlines among the user's files. */
export const sceneFiles = (files) => ({
  /** Gives the picture's path, which changes with its content because maps cache by address. */
  async save(scene, tile) {
    const path = `${folderOf(scene.fieldId)}/${scene.date}-${scene.tileKey}.png`;
    await Promise.all([
      files.write(path, fromBase64(tile.png)),
      scene.problemAreaHa > 0 && files.write(zonesBeside(path), strToU8(tile.problemZones)),
    ]);
    return path;
  },

  /** Gives null if a file is missing. */
  async open({ localTilePath, problemAreaHa }) {
    const uri = await files.uri(localTilePath);
    if (!problemAreaHa) return uri && { uri, problemZones: NO_ZONES };
    const zones = await files.read(zonesBeside(localTilePath));
    return uri && zones && { uri, problemZones: JSON.parse(strFromU8(zones)) };
  },

  async remove({ localTilePath }) {
    await files.remove(localTilePath);
    await files.remove(zonesBeside(localTilePath));
  },

  removeField: (fieldId) => files.removeFolder(folderOf(fieldId)),
});

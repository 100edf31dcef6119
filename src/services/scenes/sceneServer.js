const TILES_TIMEOUT_MS = 60000;

/** The scene functions of the server. */
export const sceneServer = (callFunction) => ({
  /** `{ imagery, scenes }` for each of these fields that the server knows. */
  list: async (fieldIds) => (await callFunction('listScenes', { fieldIds })).fields,

  /** Tiles for as many of the first scenes as fit in one reply, with null for one that is gone. */
  async tiles(wanted) {
    const scenes = wanted.map(({ fieldId, date }) => ({ fieldId, date }));
    return (await callFunction('getSceneTiles', { scenes }, { timeout: TILES_TIMEOUT_MS })).tiles;
  },

  retry: (fieldId) => callFunction('retryScenes', { fieldId }),
});

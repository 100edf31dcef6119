const TILES_TIMEOUT_MS = 60000;

/** The scene functions of the server. */
export const sceneServer = (callFunction) => ({
  /** For each of these fields that the server knows, the scenes that are newer than its revision. */
  list: async (fieldIds, revisions) =>
    (await callFunction('listScenes', { fieldIds, revisions })).fields,

  /** Tiles for as many of the first scenes as fit in one reply, with null for one that is gone. */
  async tiles(wanted) {
    const scenes = wanted.map(({ fieldId, date }) => ({ fieldId, date }));
    return (await callFunction('getSceneTiles', { scenes }, { timeout: TILES_TIMEOUT_MS })).tiles;
  },

  retry: (fieldId) => callFunction('retryScenes', { fieldId }),
});

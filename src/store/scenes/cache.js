export const createSceneCache = () => ({ async afterSync() {}, async stop() {} });

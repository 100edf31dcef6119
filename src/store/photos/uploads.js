export const createPhotoUploads = () => ({
  async afterSync() {},
  async removeAllUploads() {},
  async stop() {},
});

export const catalogue = () => ({
  catalogUrl: process.env.STAC_URL,
  collection: process.env.STAC_COLLECTION,
});

export const isImagerySetUp = () => Object.values(catalogue()).every(Boolean);

const KEY = 'last-user';

/** Who was signed in, so that the app opens without waiting for Firebase or a connection. */
export const lastUser = (storage) => ({
  read: async () => JSON.parse(await storage.getItem(KEY)),
  remember: (user) => storage.setItem(KEY, JSON.stringify(user)),
  forget: () => storage.removeItem(KEY),
});

const STORAGE_PREFIX = 'storage:';
const TOKEN_KEY = 'keychain:token';

export const storage = {
  getItem: async key => localStorage.getItem(STORAGE_PREFIX + key),
  setItem: async (key, text) =>
    localStorage.setItem(STORAGE_PREFIX + key, text),
  removeItem: async key => localStorage.removeItem(STORAGE_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(STORAGE_PREFIX))
      .map(key => key.slice(STORAGE_PREFIX.length)),
};

export const keychain = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

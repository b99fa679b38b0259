import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export function createStorage(databaseName) {
  const database = createAsyncStorage(databaseName);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, text) => database.setItem(key, text),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
  };
}

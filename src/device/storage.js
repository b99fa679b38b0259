import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const DATABASE_NAME = 'app';

export function createStorage() {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, text) => database.setItem(key, text),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
  };
}

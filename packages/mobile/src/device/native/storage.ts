// App state in AsyncStorage, and secrets in the keychain.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { KeyValueStore, ListableStore } from '../types';
import { failStorage } from './files/faults';

const database = createAsyncStorage('vanward');

export const storage: ListableStore = {
  keys: async prefix =>
    (await database.getAllKeys()).filter(key => key.startsWith(prefix)).sort(),
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value).catch(failStorage),
  removeItem: key => database.removeItem(key).catch(failStorage),
};

const entry = (key: string) => ({ service: `app.vanward.${key}` });

// The iOS keychain outlives the app, so a secret counts only if this installation wrote it.
const receipt = (key: string) => `device:secret:${key}`;

export const secrets: KeyValueStore = {
  async getItem(key) {
    if (!(await storage.getItem(receipt(key)))) return null;
    const found = await Keychain.getGenericPassword(entry(key));
    return found ? found.password : null;
  },

  async setItem(key, value) {
    const saved = await Keychain.setGenericPassword(key, value, {
      ...entry(key),
      // A phone locked in a pocket must still be able to upload.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('This phone could not save your sign-in.');
    await storage.setItem(receipt(key), 'saved');
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword(entry(key));
    await storage.removeItem(receipt(key));
  },
};

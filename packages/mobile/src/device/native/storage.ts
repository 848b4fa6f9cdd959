// App state in AsyncStorage, and secrets in the keychain.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { KeyValueStore, ListableStore } from '../types';
import { failStorage } from './files/faults';

const database = createAsyncStorage('vanward');

/** Android cannot read back a value of more than about 2 MB, and a character takes up to three bytes. */
const MOST_CHARACTERS = 400_000;
/** A longer value lies in parts, and its own key holds this, followed by their number. */
const IN_PARTS = 'device:parts:';

const partKeys = (key: string, head: string | null) =>
  head?.startsWith(IN_PARTS)
    ? Array.from(
        { length: Number(head.slice(IN_PARTS.length)) },
        (_, index) => `device:part:${index}:${key}`
      )
    : [];

// A value too long to read was written whole by an earlier release.
const storedPartKeys = async (key: string) =>
  partKeys(key, await database.getItem(key).catch(() => null));

function rowsFor(key: string, value: string) {
  if (value.length <= MOST_CHARACTERS) return [[key, value]];
  const head = IN_PARTS + Math.ceil(value.length / MOST_CHARACTERS);
  // Half of a surrogate pair would not survive the way through UTF-8.
  const startOf = (index: number) => {
    const at = index * MOST_CHARACTERS;
    return /[\udc00-\udfff]/.test(value.charAt(at)) ? at - 1 : at;
  };
  const parts = partKeys(key, head).map((partKey, index) => [
    partKey,
    value.slice(startOf(index), startOf(index + 1)),
  ]);
  return [[key, head], ...parts];
}

async function read(key: string) {
  const head = await database.getItem(key);
  const keys = partKeys(key, head);
  if (keys.length === 0) return head;
  const parts = await database.getMany(keys);
  return keys.map(partKey => parts[partKey]).join('');
}

/** One write, which also empties the parts that a shorter value no longer needs. */
async function write(key: string, value: string) {
  const emptied = (await storedPartKeys(key)).map(partKey => [partKey, '']);
  await database.setMany(
    Object.fromEntries([...emptied, ...rowsFor(key, value)])
  );
}

const remove = async (key: string) =>
  database.removeMany([key, ...(await storedPartKeys(key))]);

export const storage: ListableStore = {
  keys: async prefix =>
    (await database.getAllKeys()).filter(key => key.startsWith(prefix)).sort(),
  getItem: read,
  setItem: (key, value) => write(key, value).catch(failStorage),
  removeItem: key => remove(key).catch(failStorage),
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

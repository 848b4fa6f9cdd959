// Durable storage in IndexedDB.
import { createStore, del, get, keys, set, type UseStore } from 'idb-keyval';
import { FileError } from '../FileError';
import type { ListableStore } from '../types';

const TABLE = 'entries';

/** What Safari throws once it has dropped the connection of a page in the background, without a close event. */
const CONNECTION_LOST = ['InvalidStateError', 'UnknownError'];

const isLost = (error: unknown) =>
  error instanceof DOMException && CONNECTION_LOST.includes(error.name);

/** Browsers confirm a write before it reaches the disk unless told to be strict. */
function connect(name: string): UseStore {
  const withTable = createStore(`vanward-${name}`, TABLE);
  return (mode, run) =>
    withTable('readonly', ({ transaction: { db } }) => {
      const transaction = db.transaction(TABLE, mode, { durability: 'strict' });
      const result = run(transaction.objectStore(TABLE));
      // Left to commit by itself, a write is dropped if the page closes first.
      transaction.commit();
      return result;
    });
}

export function openDatabase(name: string): UseStore {
  let connection = connect(name);
  return async (mode, run) => {
    const used = connection;
    try {
      return await used(mode, run);
    } catch (error) {
      if (!isLost(error)) throw error;
      if (connection === used) connection = connect(name);
      return connection(mode, run);
    }
  };
}

export function failStorage(cause: unknown): never {
  const full =
    cause instanceof DOMException && cause.name === 'QuotaExceededError';
  throw new FileError(full ? 'disk-full' : 'storage', { cause });
}

function createKeyValueStore(name: string): ListableStore {
  const database = openDatabase(name);
  return {
    keys: async prefix =>
      (await keys<string>(database)).filter(key => key.startsWith(prefix)),
    getItem: async key => (await get<string>(key, database)) ?? null,
    setItem: (key, value) => set(key, value, database).catch(failStorage),
    removeItem: key => del(key, database).catch(failStorage),
  };
}

export const storage = createKeyValueStore('state');
export const secrets = createKeyValueStore('secrets');

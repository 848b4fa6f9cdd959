// Storage for redux-persist, which by itself overwrites what it failed to read and hides failed writes.
import type { KeyValueStore } from '../../device/types';

/** Serves one key. A cache can be fetched again, so it is overwritten even if it could not be read. */
export function carefulStorage(store: KeyValueStore, cache = false) {
  let unreadable = false;
  let writeLatest = () => Promise.resolve();
  let written = Promise.resolve();

  // In turn, so that an older value never lands on a newer one.
  const queueWrite = () => (written = written.then(writeLatest, writeLatest));

  return {
    getItem: (key: string) =>
      store.getItem(key).catch((error: unknown) => {
        unreadable = !cache;
        throw error;
      }),
    setItem(key: string, value: string) {
      writeLatest = () =>
        unreadable
          ? Promise.reject(
              new Error(
                'What is stored could not be read, so it is left as it is.'
              )
            )
          : store.setItem(key, value);
      return queueWrite();
    },
    removeItem: (key: string) => store.removeItem(key),
    abandonUnreadable: () => void (unreadable = false),
    /** Resolves once the latest value is on disk, trying a failed write once more. */
    settled: () => written.catch(queueWrite),
  };
}

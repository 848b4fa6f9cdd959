// Adds slices to a running store, so that each role's code brings its own, and keeps some on disk.
import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistConfig,
  type Persistor,
} from 'redux-persist';
import type { Device } from '../../device/types';
import { carefulStorage } from './carefulStorage';

interface NamedReducer<State> {
  reducerPath: string;
  reducer: Reducer<State>;
}

interface Persistence<State> extends Pick<
  PersistConfig<State>,
  | 'migrate'
  | 'whitelist'
  | 'blacklist'
  | 'throttle'
  | 'transforms'
  | 'stateReconciler'
> {
  version: number;
  /** In the device's secret store rather than its plain storage. */
  secret?: boolean;
  /** It only copies what the server has. */
  cache?: boolean;
}

const whenRestored = (persistor: Persistor, key: string) =>
  new Promise<void>(resolve => {
    const unsubscribe = persistor.subscribe(() => {
      if (persistor.getState().registry.includes(key)) return;
      unsubscribe();
      resolve();
    });
  });

export function createSliceRegistry(
  store: Store,
  rootReducer: { inject<State>(slice: NamedReducer<State>): unknown },
  device: Device
) {
  const persistor = persistStore(store);
  const kept = new Map<
    string,
    { restored: Promise<void>; storage: ReturnType<typeof carefulStorage> }
  >();

  function add<State>({ reducerPath, reducer }: NamedReducer<State>) {
    rootReducer.inject({ reducerPath, reducer });
    store.dispatch({ type: 'slices/added' });
  }

  /** Adds a slice that outlives the app. Resolves once what was stored is back in it. */
  function addPersisted<State>(
    { reducerPath: key, reducer }: NamedReducer<State>,
    { secret, cache, ...persistence }: Persistence<State>
  ) {
    const known = kept.get(key);
    if (known) return known.restored;
    const storage = carefulStorage(
      secret ? device.secrets : device.storage,
      cache
    );
    // With a timeout, a slow read counts as an empty one. Failed writes surface in `saved`.
    const config = {
      ...persistence,
      key,
      storage,
      timeout: 0,
      writeFailHandler: () => undefined,
    };
    add({ reducerPath: key, reducer: persistReducer(config, reducer) });
    persistor.persist();
    const restored = whenRestored(persistor, key);
    kept.set(key, { restored, storage });
    return restored;
  }

  /** Resolves once the slice as it is now is on disk, and rejects if it cannot be. */
  async function saved({ reducerPath }: { reducerPath: string }) {
    const slice = kept.get(reducerPath);
    await slice?.restored;
    void persistor.flush();
    await slice?.storage.settled();
  }

  /** For when the session changes: what an earlier one stored must go, whether or not it could be read. */
  const abandonUnreadable = () =>
    kept.forEach(({ storage }) => storage.abandonUnreadable());

  return { add, addPersisted, saved, abandonUnreadable };
}

export type SliceRegistry = ReturnType<typeof createSliceRegistry>;

// Shows its children once the device's store is restored, and keeps that store live.
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useDevice } from '../device/DeviceProvider';
import type { Device } from '../device/types';
import { startLifecycle } from './lifecycle';
import { openStore } from './openStore';
import type { AppStore } from './types';

interface StoreProviderProps {
  children: ReactNode;
}

// Android can mount the app anew while a shift keeps it running, and two stores would overwrite each other.
const stores = new WeakMap<Device, Promise<AppStore>>();

export default function StoreProvider({ children }: StoreProviderProps) {
  const device = useDevice();
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    const opening = stores.get(device) ?? openStore(device);
    stores.set(device, opening);
    void opening.then(setStore);
  }, [device]);
  useEffect(() => store?.dispatch(startLifecycle()), [store]);

  return store && <Provider store={store}>{children}</Provider>;
}

// The whole app, on whichever device an entry point hands in.
import type { ReactNode } from 'react';
import AppFrame from './src/components/layout/AppFrame';
import DeviceProvider from './src/device/DeviceProvider';
import type { Device } from './src/device/types';
import RootNavigator from './src/navigation/RootNavigator';
import StoreProvider from './src/store/StoreProvider';

interface AppProps {
  device: Device;
  /** An entry point's own additions, which may use the store, theme and toasts. */
  children?: ReactNode;
}

export default function App({ device, children }: AppProps) {
  return (
    <DeviceProvider device={device}>
      <StoreProvider>
        <AppFrame>
          <RootNavigator />
          {children}
        </AppFrame>
      </StoreProvider>
    </DeviceProvider>
  );
}

// Makes the device that the entry point handed in available to every screen.
import { createContext, useContext, type ReactNode } from 'react';
import type { Device } from './types';

const DeviceContext = createContext<Device | null>(null);

interface DeviceProviderProps {
  device: Device;
  children: ReactNode;
}

export default function DeviceProvider({
  device,
  children,
}: DeviceProviderProps) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice needs a DeviceProvider above it.');
  return device;
}

// What the phone says about itself, for diagnostics.
import Phone from 'react-native-device-info';
import type { DeviceInfo } from '../types';

export async function readInfo(): Promise<DeviceInfo> {
  const { batteryLevel = -1 } = await Phone.getPowerState();
  return {
    model: Phone.getModel(),
    os: `${Phone.getSystemName()} ${Phone.getSystemVersion()}`,
    appVersion: Phone.getVersion(),
    batteryLevel: batteryLevel < 0 ? null : batteryLevel,
  };
}

// What the phone says about itself, for diagnostics.
import { Platform } from 'react-native';
import Phone from 'react-native-device-info';
import type { DeviceInfo } from '../types';

export const platform = Platform.OS === 'ios' ? 'ios' : 'android';

export async function readInfo(): Promise<DeviceInfo> {
  const { batteryLevel = -1, batteryState = 'unknown' } =
    await Phone.getPowerState();
  return {
    platform,
    model: Phone.getModel(),
    os: `${Phone.getSystemName()} ${Phone.getSystemVersion()}`,
    appVersion: Phone.getVersion(),
    batteryLevel: batteryLevel < 0 ? null : batteryLevel,
    charging: batteryState === 'unknown' ? null : batteryState !== 'unplugged',
  };
}

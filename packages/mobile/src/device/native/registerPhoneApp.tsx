// Registers the app, and its background work, with the phone.
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { createNativeDevice, type BuildSettings } from '.';
import { name } from '../../../app.json';
import type { Device } from '../types';
import { registerShiftService } from './location/shiftService';
import { registerNoticeEvents } from './notices';

/** `extend` lets an entry point add to the device, such as a push channel. */
export function registerPhoneApp(
  App: ComponentType<{ device: Device }>,
  extend = (device: Device) => device
) {
  // Android remounts the root when a driver reopens the app mid-shift; the device lives on.
  let device: Device | undefined;
  const deviceFor = (settings: BuildSettings) =>
    (device ??= extend(createNativeDevice(settings)));

  function PhoneRoot(settings: BuildSettings) {
    return <App device={deviceFor(settings)} />;
  }

  registerNoticeEvents();
  registerShiftService();
  AppRegistry.registerComponent(name, () => PhoneRoot);
}

// What the browser says about itself, for diagnostics.
import { version } from '../../../package.json';
import type { DeviceInfo } from '../types';

/** Only Chromium's family has the Battery API. */
interface BatteryNavigator extends Navigator {
  getBattery?(): Promise<{ level: number }>;
}

const words = (...parts: (string | undefined)[]) =>
  parts.filter(Boolean).join(' ') || '?';

export async function readInfo(): Promise<DeviceInfo> {
  // Only a driver's page reports, so no other loads the parser.
  const { default: Bowser } = await import('bowser');
  const { browser, os } = Bowser.parse(navigator.userAgent);
  const battery = await (navigator as BatteryNavigator)
    .getBattery?.()
    .catch(() => null);
  return {
    model: words(browser.name, browser.version?.split('.')[0]),
    // Browsers report a frozen system version, so it is left out.
    os: words(os.name),
    appVersion: version,
    batteryLevel: battery?.level ?? null,
  };
}

// Adds the poll-fed push channel, simulated GPS and a pretend scanner to a real device.
import type { Device } from '../../../packages/mobile/src/device/types';
import { createPolledPushChannel } from './polledPushChannel';
import { simulateScanner } from './SimulatedScanner';
import { createSimulatedVan } from './simulatedVan';

const FIX_INTERVAL_MS = 2000;

export function withStandIns(device: Device): Device {
  const van = createSimulatedVan();
  return {
    ...device,
    Scanner: simulateScanner(device.Scanner),
    push: createPolledPushChannel(device.notices, van.follow),
    // Permission stays real, so that refusing it can be tried.
    location: {
      ...device.location,
      watch: onFix =>
        device.location.tick(FIX_INTERVAL_MS, () => {
          const fix = van.fixAt(Date.now());
          if (fix) onFix(fix);
        }),
    },
  };
}

// The check that keeps stand-ins out of a phone release.
import { expect, it } from 'vitest';
import { unshippableSources } from '../unshippableSources.mjs';

it('names what must not ship, wherever the repository is', () => {
  const shipped = [
    'packages/mobile/index.js',
    'packages/shared/src/time.ts',
    'node_modules/library/dev/index.js',
  ];
  const strays = [
    'dev/app/standIns/simulatedVan.ts',
    'test/support/firm.ts',
    'packages/server/src/app.ts',
    'packages/mobile/jest/fakeDevice.tsx',
    'packages/mobile/src/device/browser/files.ts',
    'packages/mobile/src/device/native/__tests__/blobUtilOnDisk.ts',
  ];
  const sources = [...shipped, ...strays].map(
    file => `/home/dev/vanward/${file}`
  );
  expect(
    unshippableSources(['__prelude__', ...sources], '/home/dev/vanward')
  ).toEqual(strays);
});

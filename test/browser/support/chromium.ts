// The Chromium that is installed on this computer, and how tests start it.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(folder => NAMES.map(name => join(folder, name)))
      .find(existsSync);
  if (!found)
    throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it.');
  return found;
}

// Chromium heeds only the last such list, so this one repeats what we need of Playwright's.
const UNWANTED_FEATURES = [
  // Each starts a renderer of its own for every new window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // These get in Playwright's way.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // These call other hosts.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export const TEST_SWITCHES = [
  `--disable-features=${UNWANTED_FEATURES.join()}`,
  // A test's page closes before optimising its code or saving memory could pay off.
  '--js-flags=--no-maglev --no-turbofan --min-semi-space-size=64',
];

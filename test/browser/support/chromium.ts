// The Chromium that is installed on this computer, and how tests start it.
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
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

/** What the fake camera shows. Each worker has its own. */
export const CAMERA_FILE = join(
  tmpdir(),
  `vanward-camera-${process.pid}.mjpeg`
);

export const TEST_SWITCHES = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
  `--disable-features=${UNWANTED_FEATURES.join()}`,
  // A profile's tabs then share the code that the first one compiled.
  '--process-per-site',
  // A test's page closes before optimising its code or saving memory could pay off.
  '--js-flags=--no-maglev --no-turbofan --min-semi-space-size=64',
];

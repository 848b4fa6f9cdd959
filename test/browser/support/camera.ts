// Holds real barcodes up to Chromium's fake camera.
import { rename, writeFile } from 'node:fs/promises';
import bwip from '@bwip-js/node';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { CAMERA_FILE } from './chromium';
import { tapButtons } from './driving';

export const barcodePicture = (bcid: string, text: string) =>
  bwip.toBuffer({
    bcid,
    text,
    scale: 4,
    padding: 30,
    backgroundcolor: 'FFFFFF',
  });

/** A little askew and out of focus, on a grey ground, as a hand would hold it. */
export async function putBeforeCamera(picture: Buffer) {
  const background = '#777';
  const askew = await sharp(picture).rotate(4, { background }).toBuffer();
  const frame = await sharp(askew)
    .resize(1280, 720, { fit: 'contain', background })
    .blur(0.8)
    .jpeg()
    .toBuffer();
  await writeFile(`${CAMERA_FILE}.new`, frame);
  await rename(`${CAMERA_FILE}.new`, CAMERA_FILE);
}

/** Chromium reads the file when the camera starts, so this starts it again. */
export async function showToCamera(page: Page, picture: Buffer) {
  await tapButtons(page, 'Turn the camera off');
  await putBeforeCamera(picture);
  await tapButtons(page, 'Scan with the camera');
}

// What a driver does on their phone, by touch.
import { expect, type FileChooser, type Page } from '@playwright/test';
import { touch } from './board';

const FINGER_REST_MS = 150;

export const nextStop = (page: Page) =>
  page.getByRole('region', { name: 'Next stop' });

/** Screens that are covered stay in the page. */
export const shownText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names)
    await page.getByRole('button', { name, exact: true }).tap();
}

export const openStop = (page: Page, title: string) =>
  tapButtons(page, new RegExp(`^\\d+ ${title}`));

export async function signPad(page: Page) {
  const finger = await touch(page.getByRole('img', { name: 'Signature pad' }));
  await finger.moveBy(60, -40);
  await finger.moveBy(60, 50);
  // A finger that lifts at speed starts a fling, and Chromium spends the next tap on stopping it.
  await page.waitForTimeout(FINGER_REST_MS);
  await finger.lift();
}

export async function chooseFile(
  page: Page,
  button: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0]
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (await chooser).setFiles(files);
}

/** Waits until the app itself and a task of that title would outlast a reload without a network. */
export async function readyForOffline(page: Page, title: string) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({ indexedDB: true }))
    )
    .toContain(title);
}

// Signing a page in as a person would, by the mailed link.
import type { Page } from '@playwright/test';
import { askForCode } from '../../support/mail';

export async function signInByLink(
  page: Page,
  ...whereAndWho: Parameters<typeof askForCode>
) {
  const { link } = await askForCode(...whereAndWho);
  await page.goto(`/sign-in?link=${link}`);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('tablist', { name: 'Screens' }).waitFor();
}

// Checks and gestures that any screen's tests may need.
import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SOURCE = readFileSync(
  new URL(import.meta.resolve('axe-core/axe.min.js')),
  'utf8'
);

/** Runs in the page. */
async function seriousFindings(runOnly?: string) {
  // Describing every element that passes would only cost time.
  const { violations } = await axe.run({
    runOnly,
    resultTypes: ['violations'],
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`
      )
    );
}

/** Fails on any serious or critical axe finding, in the light and the dark theme. */
export async function expectAccessible(page: Page) {
  if (await page.evaluate(() => typeof axe === 'undefined'))
    await page.evaluate(AXE_SOURCE);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    // Only the colours differ between the themes.
    const rule = colorScheme === 'dark' ? 'color-contrast' : undefined;
    expect(
      await page.evaluate(seriousFindings, rule),
      `axe findings in the ${colorScheme} theme`
    ).toEqual([]);
  }
}

export const press = (within: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

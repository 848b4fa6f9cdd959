// Checks and gestures that any screen's tests may need.
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any serious or critical axe finding, in the light and the dark theme. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    // The app has no frames, which is all that the slower mode is for.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    // Describing every element that passes would only cost time.
    axe.options({ resultTypes: ['violations'] });
    // Only the colours differ between the themes.
    if (colorScheme === 'dark') axe.withRules('color-contrast');
    const findings = (await axe.analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`
        )
      );
    expect(findings, `axe findings in the ${colorScheme} theme`).toEqual([]);
  }
}

export const press = (within: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

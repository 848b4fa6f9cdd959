// Finding things on the calendar.
import type { Locator, Page } from '@playwright/test';
import { formatDate } from '@vanward/shared';

/** One driver's day. */
export const cell = (page: Page, driver: string, date: string) =>
  page.getByRole('group', {
    name: `${driver}, ${formatDate(date)}`,
    exact: true,
  });

export const driverHeading = (page: Page, driver: string) =>
  page.getByRole('button', { name: new RegExp(`^${driver}, \\d+ stop`) });

export const tray = (page: Page, name = 'Unscheduled') =>
  page.getByRole('region', { name, exact: true });

export const chip = (within: Page | Locator, title: string) =>
  within.getByRole('button', { name: new RegExp(`^(\\d+\\. )?${title}(,|$)`) });

/** "1. Title" for each numbered chip or pin, in the page's order. */
export const numberedStops = (within: Locator) =>
  within
    .getByRole('button', { name: /^\d+\. / })
    .evaluateAll(stops =>
      stops.map(stop => stop.getAttribute('aria-label')!.split(',')[0]!)
    );

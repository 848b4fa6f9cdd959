// What holds the screens together: addresses, loading by role, and opening offline.
import type { Page } from '@playwright/test';
import { openStop, readyForOffline, tapButtons } from './support/driving';
import { expect, openTab, press, test } from './support/fixtures';

/** The build puts every chunk that holds any of the dispatcher's modules here. */
const DISPATCHER_CODE = '/assets/dispatcher/';

const loadedBy = (page: Page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join('\n')
  );

/** The browser's own button. `page.goBack` would wait for a move that the app may hold. */
async function pressBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send(
    'Page.getNavigationHistory'
  );
  await browser.send('Page.navigateToHistoryEntry', {
    entryId: entries[currentIndex - 1]!.id,
  });
}

test("tabs have addresses that the browser's Back follows, after closing any sheet", async ({
  dispatcherPage: page,
}) => {
  await expect(page).toHaveURL('/dispatch');
  await openTab(page, 'Team');
  await expect(page).toHaveURL('/team');
  await openTab(page, 'Settings');
  await expect(page).toHaveURL('/settings');
  await press(page, 'Set a password');
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(page).toHaveTitle('Team · Vanward');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Team');
  expect(await loadedBy(page)).toContain(DISPATCHER_CODE);

  await page.goto('/tasks/new');
  await expect(page).toHaveTitle('New task · Vanward');
  await openTab(page, 'Team');
  await expect(page).toHaveURL('/team');
  await page.goto('/no/such/screen');
  await expect(page).toHaveURL('/dispatch');
});

test('neither a driver nor a client loads any dispatcher code', async ({
  driverPage: phone,
  page: client,
  firm,
}) => {
  const task = await firm.addTask({ driverId: firm.drivers[0]!.id });
  await phone.goto('/team');
  await expect(phone.getByRole('region', { name: /^Map/ })).toBeVisible();
  await openStop(phone, 'Parcel');
  await tapButtons(phone, 'Back');
  await openTab(phone, 'Settings');
  await expect(phone.getByText('Your trail')).toBeVisible();
  expect(await loadedBy(phone)).toContain('DriverNavigator');
  expect(await loadedBy(phone)).not.toContain(DISPATCHER_CODE);

  const link = await firm.admin.post(`/tasks/${task.id}/tracking-link`);
  await client.goto(link.body.url);
  await expect(client.getByRole('region', { name: /^Map/ })).toBeVisible();
  expect(await loadedBy(client)).toContain('TrackingScreen');
  expect(await loadedBy(client)).not.toContain(DISPATCHER_CODE);
  // Workbox would go on to store the whole app.
  expect(await loadedBy(client)).not.toMatch(/DriverNavigator|workbox/);
});

test('the app opens with no network, and catches up when it returns', async ({
  openAs,
  firm,
}) => {
  await firm.addTask({ title: 'Known parcel' });
  const page = await openAs(firm.admin, { serviceWorkers: 'allow' });
  await expect(page.getByText('Known parcel')).toBeVisible();
  await readyForOffline(page, 'Known parcel');

  await page.context().setOffline(true);
  await firm.addTask({ title: 'Later parcel' });
  await page.reload();
  await expect(page.getByText('Offline – showing last data')).toBeVisible();
  await expect(page.getByText('Known parcel')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Later parcel')).toBeVisible();
  await expect(page.getByText('Offline – showing last data')).toBeHidden();
});

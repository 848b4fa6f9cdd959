// What holds the screens together: addresses, loading by role, and opening offline.
import { expect, openTab, test } from './support/fixtures';

test("tabs have addresses that the browser's Back follows", async ({
  dispatcherPage: page,
}) => {
  await expect(page).toHaveURL('/dispatch');
  await openTab(page, 'Team');
  await expect(page).toHaveURL('/team');
  await openTab(page, 'Settings');
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(page).toHaveTitle('Team · Vanward');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Team');

  await page.goto('/tasks/new');
  await expect(page).toHaveTitle('New task · Vanward');
  await openTab(page, 'Team');
  await expect(page).toHaveURL('/team');
  await page.goto('/no/such/screen');
  await expect(page).toHaveURL('/dispatch');
});

test("a driver loads none of the dispatcher's screens, even by address", async ({
  driverPage: page,
}) => {
  const fetched: string[] = [];
  page.on('request', request => fetched.push(request.url()));
  await page.goto('/team');
  await expect(page).toHaveURL('/today');
  expect(fetched.join()).toContain('DriverNavigator');
  expect(fetched.join()).not.toMatch(/Dispatch|TeamScreen/);
});

test('the app opens with no network, and catches up when it returns', async ({
  openAs,
  firm,
}) => {
  await firm.addTask({ title: 'Known parcel' });
  const page = await openAs(firm.admin, { serviceWorkers: 'allow' });
  await expect(page.getByText('Known parcel')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({ indexedDB: true }))
    )
    .toContain('Known parcel');

  await page.context().setOffline(true);
  await firm.addTask({ title: 'Later parcel' });
  await page.reload();
  await expect(page.getByText('Offline – showing last data')).toBeVisible();
  await expect(page.getByText('Known parcel')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Later parcel')).toBeVisible();
  await expect(page.getByText('Offline – showing last data')).toBeHidden();
});

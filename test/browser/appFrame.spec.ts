// What holds the screens together: addresses, loading by role, and opening offline.
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { buildFolder } from './support/appBuilds';
import { readyForOffline, tapButtons } from './support/driving';
import { expect, openTab, PHONE, press, test } from './support/fixtures';

/** The build puts every chunk that holds any of the dispatcher's modules here. */
const DISPATCHER_FOLDER = '/assets/dispatcher/';

const loadedBy = (page: Page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join('\n')
  );

const storedBy = (page: Page) =>
  page.evaluate(async () => {
    const requests = [];
    for (const name of await caches.keys())
      requests.push(...(await (await caches.open(name)).keys()));
    return requests.map(({ url }) => url).join('\n');
  });

/** Headless Chromium has no notification centre, so the worker is told of the press directly. */
const pressNotice = (page: Page, taskId: string) =>
  page
    .context()
    .serviceWorkers()[0]!
    .evaluate(
      data =>
        dispatchEvent(
          Object.assign(new Event('notificationclick'), {
            notification: { data, close() {} },
            waitUntil: (work: Promise<unknown>) => work.catch(() => undefined),
          })
        ),
      { taskId }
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
  await expect(
    page
      .getByRole('tablist', { name: 'Screens' })
      .getByRole('tab', { selected: true })
  ).toHaveText('Team');
  expect(await loadedBy(page)).toContain(DISPATCHER_FOLDER);

  await page.goto('/tasks/new');
  await expect(page).toHaveTitle('New task · Vanward');
  await openTab(page, 'Team');
  await expect(page).toHaveURL('/team');
  await page.goto('/no/such/screen');
  await expect(page).toHaveURL('/dispatch');
});

test('neither a driver nor a client loads or stores any dispatcher code, and a pressed notice opens its stop', async ({
  openAs,
  browser,
  firm,
}) => {
  const task = await firm.addTask({ driverId: firm.drivers[0]!.id });
  const withWorker = { ...PHONE, serviceWorkers: 'allow' } as const;
  const phone = await openAs(firm.drivers[0]!, withWorker);
  await readyForOffline(phone, 'Parcel');
  // As a dispatcher who used this browser before would have left it.
  await phone.evaluate(
    async file => (await caches.open('dispatcher')).put(file, new Response()),
    `${DISPATCHER_FOLDER}left.js`
  );
  await phone.goto('/team');
  await expect(phone.getByRole('region', { name: /^Map/ })).toBeVisible();
  await pressNotice(phone, task.id);
  await expect(phone).toHaveURL(`/stops/${task.id}`);
  await tapButtons(phone, 'Back');
  await openTab(phone, 'Settings');
  await expect(phone.getByText('Your trail')).toBeVisible();
  expect(await loadedBy(phone)).toContain('DriverNavigator');
  expect(await loadedBy(phone)).not.toContain(DISPATCHER_FOLDER);
  expect(await storedBy(phone)).toContain('DriverNavigator');
  await expect.poll(() => storedBy(phone)).not.toContain(DISPATCHER_FOLDER);

  const client = await browser.newPage(withWorker);
  const link = await firm.admin.post(`/tasks/${task.id}/tracking-link`);
  await client.goto(link.body.url);
  await expect(client.getByRole('region', { name: /^Map/ })).toBeVisible();
  expect(await loadedBy(client)).toContain('TrackingScreen');
  expect(await loadedBy(client)).not.toContain(DISPATCHER_FOLDER);
  // Workbox would go on to store the whole app.
  expect(await loadedBy(client)).not.toMatch(/DriverNavigator|workbox/);
  expect(await storedBy(client)).toBe('');
  await client.close();
});

test('the app opens with no network, and catches up when it returns', async ({
  openAs,
  firm,
}) => {
  await firm.addTask({ title: 'Known parcel' });
  const page = await openAs(firm.admin, { serviceWorkers: 'allow' });
  await expect(page.getByText('Known parcel')).toBeVisible();
  await readyForOffline(page, 'Known parcel');
  const files = await readdir(join(buildFolder('shipped'), DISPATCHER_FOLDER));
  await expect(async () => {
    const stored = await storedBy(page);
    expect(
      files.filter(file => file.endsWith('.js') && !stored.includes(file))
    ).toEqual([]);
  }).toPass();
  const browser = await page.context().newCDPSession(page);
  await browser.send('Network.clearBrowserCache');

  await page.context().setOffline(true);
  await firm.addTask({ title: 'Later parcel' });
  await page.reload();
  await expect(page.getByText('Offline – showing last data')).toBeVisible();
  await expect(page.getByText('Known parcel')).toBeVisible();
  // This screen was never opened while there was a network.
  await openTab(page, 'Settings');
  await expect(page.getByText('More settings')).toBeVisible();
  await openTab(page, 'Dispatch');

  await page.context().setOffline(false);
  await expect(page.getByText('Later parcel')).toBeVisible();
  await expect(page.getByText('Offline – showing last data')).toBeHidden();
});

test('a screen that is opened by its address closes to its own tab', async ({
  openAs,
  firm,
}) => {
  const page = await openAs(firm.admin);
  await page.goto('/settings/messages');
  await press(page, 'Back');
  await expect(page.getByText('More settings')).toBeVisible();
  await expect(page).toHaveURL(({ pathname }) => pathname === '/settings');
});

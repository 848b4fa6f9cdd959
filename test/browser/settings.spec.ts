// A member's own settings, and an admin's for the organisation.
import { apiClient } from '../support/apiClient';
import {
  expect,
  expectAccessible,
  openTab,
  press,
  test,
} from './support/fixtures';

test('a password set in Settings signs in, a sign-out made offline is sent later, and the name and theme last', async ({
  dispatcherPage: page,
  server,
  firm,
}) => {
  const renaming = page.waitForRequest('**/api/me');
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: '@example.com' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sample Owner');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('button', { name: 'Sample Owner' })
  ).toBeFocused();
  await press(page, 'Set a password');
  await page.getByLabel('New password').fill('short');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'Use at least 10 characters'
  );
  await expectAccessible(page);
  await page.getByLabel('New password').fill('a long enough phrase');
  await press(page, 'Save');
  await page.getByRole('radio', { name: 'Dark' }).click();
  const { authorization } = (await renaming).headers();
  const oldSession = () => server.nobody.get('/me').set({ authorization });
  await page.route('**/api/auth/**', route => route.abort());
  await press(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');
  await oldSession().expect(200);
  await page.unrouteAll();
  await page.reload();
  await expect.poll(async () => (await oldSession()).status).toBe(401);

  await press(page, 'Use a password instead');
  await page.getByLabel('E-mail address').fill(firm.admin.email);
  await page.getByLabel('Password').fill('not the right phrase');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('password');
  await page.getByLabel('Password').fill('a long enough phrase');
  await press(page, 'Sign in');
  await expect(page).toHaveURL('/dispatch');

  await openTab(page, 'Settings');
  await expect(page).toHaveURL('/settings');
  await page.reload();
  await expect(page.getByText('Sample Owner')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test("an admin changes the organisation's settings, and makes an API key that works until it is revoked", async ({
  server,
  dispatcherPage: page,
  firm,
}) => {
  await openTab(page, 'Settings');
  await press(page, /^Distance unit/);
  await page.getByLabel('Organisation name').fill('Renamed Couriers');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expectAccessible(page);
  await press(page, 'Save');
  await press(page, /^Location history/);
  await page.getByLabel('Keep location points for').fill('30');
  await expectAccessible(page);
  await press(page, 'Save');
  await press(page, 'Delete them');
  await expect(page.getByText('30 days', { exact: true })).toBeVisible();

  expect((await firm.admin.get('/me')).body.organisation).toMatchObject({
    name: 'Renamed Couriers',
    distanceUnit: 'mi',
    locationRetentionDays: 30,
  });
  await expectAccessible(page);

  const section = (name: string) => page.getByRole('heading', { name });
  await expect(section('API keys')).toBeHidden();
  await press(page, /^More settings/);
  await press(page, 'New API key');
  await page.getByLabel('What it is for').fill('Web shop');
  await expectAccessible(page);
  await press(page, 'Create key');
  const shop = apiClient(
    server.url,
    await page.getByRole('textbox', { name: 'API key' }).inputValue()
  );
  await shop.get('/members').expect(200);
  await expectAccessible(page);

  await press(page, 'Close');
  await page.reload();
  await expect(section('API keys')).toBeVisible();
  await expect(section('Webhooks')).toBeHidden();
  await press(page, 'Revoke Web shop');
  await expectAccessible(page);
  await press(page, 'Revoke');
  await expect(page.getByText('Key revoked')).toBeVisible();
  await expect(section('API keys')).toBeVisible();
  await shop.get('/members').expect(401);

  await test.step('the last admin cannot leave', async () => {
    await press(page, 'Leave organisation');
    await press(page, 'Leave');
    await expect(page.getByRole('alert')).toContainText('admin');
  });

  await test.step('but can take the data and delete the organisation', async () => {
    await press(page, 'Delete organisation');
    const sheet = page.getByRole('dialog');
    const saved = page.waitForEvent('download');
    await press(sheet, /^Download all data/);
    expect((await saved).suggestedFilename()).toMatch(/^vanward-.*\.zip$/);
    await press(sheet, 'Delete for good');
    await expect(sheet).toContainText('name to delete it');
    await expectAccessible(page);
    await sheet.getByRole('textbox').fill('Renamed Couriers');
    await press(sheet, 'Delete for good');
    await expect(page).toHaveURL('/welcome');
  });
});

test('a driver can delete their account', async ({ driverPage, firm }) => {
  await openTab(driverPage, 'Settings');
  await press(driverPage, 'Delete account');
  await press(driverPage.getByRole('dialog'), 'Delete account');
  await expect(driverPage).toHaveURL('/sign-in');
  await firm.drivers[0]!.get('/me').expect(401);
});

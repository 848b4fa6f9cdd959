// Managing the team.
import type { Page } from '@playwright/test';
import { signedIn, uniqueEmail, type Person } from '../../support/firm';
import {
  expect,
  expectAccessible,
  openTab,
  PHONE,
  press,
  test,
} from '../support/fixtures';

const sheet = (page: Page, name: string) =>
  page.getByRole('dialog', { name, exact: true });
const memberOf = async (person: Person) =>
  (await person.get('/me')).body.member;

async function openMember(page: Page, { email }: Person) {
  await openTab(page, 'Team');
  await page.getByRole('row', { name: email }).click();
}

const report = {
  appVersion: '1.0.0',
  device: 'Sample phone',
  locationPermission: 'granted',
  batteryLevel: 0.8,
  unsentCount: 0,
  errors: [],
};

test('invites are sent, revoked and seen to be accepted', async ({
  dispatcherPage: page,
  server,
}) => {
  const [joins, revoked] = [uniqueEmail(), uniqueEmail()];
  server.mailbox.refusals.set(joins, '550 No such user');
  await openTab(page, 'Team');
  for (const [email, name] of [
    [joins, 'Driver'],
    [revoked, 'Dispatcher'],
  ] as const) {
    await press(page, 'Invite');
    await expect(page.getByLabel('E-mail address')).toBeFocused();
    await page.keyboard.insertText(email);
    await page.keyboard.press('Escape');
    await press(page, 'Keep editing');
    await page.getByRole('radio', { name }).click();
    if (email === joins) await expectAccessible(page);
    await press(page, 'Send invite');
    await expect(sheet(page, 'Invite someone')).toBeHidden();
  }
  await press(page, `Invite for ${revoked}`);
  await expectAccessible(page);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Invite revoked')).toBeVisible();
  expect(await memberOf(await signedIn(server, revoked))).toBeNull();

  const row = page.getByRole('row', { name: joins });
  await expect(row).toContainText('Invited');
  await expect(row).toContainText('The invite was not sent');
  await signedIn(server, joins);
  await expect(row).toContainText('Off shift');
  await expect(page.getByRole('heading', { name: 'Invited' })).toBeHidden();
  await expectAccessible(page);
});

test('deactivating warns of unsent work and signs the driver out, and can be undone', async ({
  dispatcherPage: page,
  driverPage,
  firm,
}) => {
  const driver = firm.drivers[0]!;
  await firm.addTask({ driverId: driver.id });
  await driver
    .put('/shift', { onShift: true, at: new Date().toISOString() })
    .expect(200);
  await openMember(page, driver);
  await press(page, 'Deactivate');
  const question = sheet(page, 'Deactivate Van 1?');
  await expect(question).toContainText('1 open task will return to Unassigned');
  await expect(question).toContainText('may hold unsent work');
  await press(question, 'Deactivate');

  await expect(driverPage.getByText('You were signed out')).toBeVisible();
  await press(page, 'Reactivate');
  await expect(sheet(page, 'Van 1')).toContainText('Off shift');
});

test('a role can be changed, but not that of the last admin', async ({
  dispatcherPage: page,
  driverPage,
  firm,
}) => {
  async function makeDispatcher(person: Person) {
    await page.goto(`/team?memberId=${person.id}`);
    await press(page, /^Name and role/);
    await page.getByRole('radio', { name: 'Dispatcher' }).press('Space');
    await press(page, 'Save');
  }
  await firm.admin.post('/api-keys', { name: 'Shop' });
  await makeDispatcher(firm.admin);
  const question = sheet(page, 'Make Admin a dispatcher?');
  await expect(question).toContainText('Only another admin');
  await expect(question).toContainText(
    'API key that Admin made will be revoked'
  );
  await press(question, 'Change role');
  await expect(page.getByRole('alert')).toContainText('admin');
  await expectAccessible(page);

  await makeDispatcher(firm.drivers[0]!);
  await press(page, 'Change role');
  await expect(driverPage).toHaveURL('/dispatch');
});

test("a driver's vehicle, hours and places are checked and saved", async ({
  town,
  dispatcherPage: page,
  firm,
}) => {
  const driver = firm.drivers[0]!;
  const second = await firm.addMember('driver', 'Van 2');
  await openMember(page, driver);
  await press(page, /^Vehicle and hours/);
  await page.getByRole('radio', { name: 'Truck' }).click();
  await page.getByLabel('Capacity').fill('lots');
  await page.getByRole('switch', { name: 'Working hours' }).click();
  await page.getByLabel('Until').fill('3.30 pm');
  await page.getByRole('switch', { name: 'Break' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('whole number');
  await expect(page.getByLabel('Capacity')).toHaveValue('lots');
  await expectAccessible(page);

  await page.getByLabel('Capacity').fill('120');
  await expect(page.getByLabel('Until')).toHaveValue('15:30');
  const start = page.getByRole('combobox', { name: 'Starts the day at' });
  await start.fill(town.depot.label);
  await expect(page.getByRole('listbox')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('listbox')).toBeHidden();
  await expect(start).toBeFocused();
  await page.keyboard.press('Space');
  await page.getByRole('option').first().click();
  await page.getByRole('switch', { name: 'Break' }).click();
  await press(page, 'Save');
  await expect(sheet(page, 'Van 1')).toContainText(
    'Truck · 08:00–15:30 · Holds 120'
  );
  expect(await memberOf(driver)).toMatchObject({
    vehicle: 'truck',
    capacity: 120,
    workBreak: null,
    startPlace: { lat: expect.closeTo(town.depot.lat, 3) },
    endPlace: null,
  });

  await test.step('another driver copies them, and returns to the start', async () => {
    await press(page, 'Close');
    await openMember(page, second);
    await press(page, /^Vehicle and hours/);
    await press(page, 'Copy from another driver');
    await page.getByRole('menuitem', { name: 'Van 1' }).click();
    await page.getByRole('switch', { name: 'Returns there' }).click();
    await press(page, 'Save');
    await expect(sheet(page, 'Van 2')).toContainText(
      'Truck · 08:00–15:30 · Holds 120'
    );
    const { startPlace } = await memberOf(driver);
    expect(await memberOf(second)).toMatchObject({
      startPlace,
      endPlace: startPlace,
    });
  });
});

test('a dispatcher can tell why a van went quiet, but cannot change the team', async ({
  openAs,
  firm,
}) => {
  const driver = firm.drivers[0]!;
  await driver.put('/shift', { onShift: true, at: new Date().toISOString() });
  await driver
    .put('/diagnostics', { ...report, batteryLevel: 0.04 })
    .expect(204);
  const page = await openAs(await firm.addMember('dispatcher'), PHONE);
  await openTab(page, 'Team');
  await press(page, /^Van 1/);

  await expect(sheet(page, 'Van 1')).toContainText('The battery may be flat');
  await expect(sheet(page, 'Van 1')).toContainText('4%');
  await expect(
    page.getByRole('button', { name: /Invite|Deactivate/ })
  ).toHaveCount(0);
  await expectAccessible(page);
});

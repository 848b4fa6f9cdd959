// Signing in, and getting into an organisation.
import type { Page } from '@playwright/test';
import { codeIn, linkIn } from '../../dev/mailbox/mailbox';
import { makeFirm, uniqueEmail } from '../support/firm';
import { askForCode } from '../support/mail';
import type { TestServer } from '../support/server';
import { nextStop } from './support/driving';
import { expect, expectAccessible, press, test } from './support/fixtures';

const lastMailTo = ({ mailbox }: TestServer, email: string) =>
  mailbox.mails.findLast(({ to }) => to === email)!;
const codeBox = (page: Page) => page.getByRole('textbox', { name: 'Code' });

async function signInByCode(page: Page, server: TestServer, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Mail me a code');
  await expect(codeBox(page)).toBeFocused();
  await page.keyboard.type(codeIn(lastMailTo(server, email))!);
}

test('check 1: a new user signs in, creates an organisation and finds Dispatch empty', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await expect(page).toHaveTitle('Sign in · Vanward');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expectAccessible(page);
  await signInByCode(page, server, uniqueEmail());

  await expect(page).toHaveURL('/welcome');
  await press(page, 'Create organisation');
  await expect(page.getByRole('alert')).toHaveText('Enter a name');
  await expectAccessible(page);
  await page.getByLabel('Organisation name').fill('Fresh Freight');
  await press(page, 'Time zone: Pacific/Auckland');
  await page.getByRole('searchbox').fill('são paulo');
  await page.getByRole('option', { name: 'America/Sao Paulo' }).click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  const created = page.waitForResponse('**/api/organisations');
  await press(page, 'Create organisation');

  expect(await (await created).json()).toMatchObject({
    name: 'Fresh Freight',
    timezone: 'America/Sao_Paulo',
    distanceUnit: 'mi',
  });
  await expect(page).toHaveURL('/dispatch');
  await expect(page.getByText('No tasks for this date')).toBeVisible();
});

test('a bad address and a wrong code are explained, and the right code leads to the address that was opened', async ({
  page,
  server,
  firm,
}) => {
  const { email } = firm.admin;
  await page.goto('/team');
  await page.getByLabel('E-mail address').fill('nobody');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('name@example.com');

  await page.getByLabel('E-mail address').fill(email.toUpperCase());
  await page.keyboard.press('Enter');
  await expect(codeBox(page)).toBeVisible();
  const code = codeIn(lastMailTo(server, email))!;
  await test.step('a mail scanner that opens the link uses up nothing', async () => {
    await page.goto(linkIn(lastMailTo(server, email))!);
    await expect(page.getByText('Finish signing in')).toBeVisible();
  });
  await test.step('the code is still awaited after a reload, and after going back', async () => {
    await page.goto('/team');
    await press(page, 'Go back');
    await press(page, /^I already have a code/);
  });
  await codeBox(page).fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await expectAccessible(page);
  await codeBox(page).fill(code);
  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
  await expect(page).toHaveURL('/team');
});

test('a mailed link or an invite takes over from whoever is signed in, unless it is spent', async ({
  driverPage: page,
  server,
  firm,
}) => {
  const driver = firm.drivers[0]!;
  const spent = await askForCode(server, uniqueEmail());
  await server.nobody.post('/auth/sessions', { link: spent.link }).expect(200);
  await driver.put('/shift', { onShift: true, at: new Date().toISOString() });
  await page.goto(`/sign-in?link=${spent.link}`);
  await press(page, 'Switch account');
  await expect(page.getByRole('alert')).toContainText(/link/i);
  await expectAccessible(page);
  await press(page, 'Stay signed in');
  await expect(page.getByRole('switch', { name: 'On shift' })).toBeChecked();

  const relief = await firm.addMember('driver');
  await firm.addTask({ driverId: relief.id, title: 'Relief parcel' });
  const { link } = await askForCode(server, relief.email);
  await page.goto(`/sign-in?link=${link}`);
  await press(page, 'Switch account');
  await expect(nextStop(page)).toContainText('Relief parcel');
  await expect(page).toHaveURL('/today');
  expect((await driver.get('/me')).body.member.onShift).toBe(false);

  await page.goto(`/sign-in?email=${encodeURIComponent(relief.email)}`);
  await expect(page.getByText('You are signed in')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/sign-in?email=invited@example.com');
  await press(page, 'Switch account');
  await expect(page.getByLabel('E-mail address')).toHaveValue(
    'invited@example.com'
  );
  await press(page, 'Use a password instead');
  await expectAccessible(page);
});

test('an invite names the firm and the inviter, and can be turned down', async ({
  page,
  server,
  firm,
}) => {
  const email = uniqueEmail();
  await firm.admin.patch('/me', { name: 'Sample Owner' });
  await firm.admin.post('/invites', { email, role: 'driver' }).expect(201);
  await expect.poll(() => lastMailTo(server, email)).toBeDefined();
  await page.goto(linkIn(lastMailTo(server, email))!);
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
  await signInByCode(page, server, email);

  await expect(
    page.getByRole('heading', { name: 'Welcome to Test Couriers' })
  ).toBeVisible();
  await expect(
    page.getByText('Sample Owner invited you to join as a driver.')
  ).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Not my firm');
  await press(page, 'Leave');
  await expect(
    page.getByRole('heading', { name: 'Create your organisation' })
  ).toBeVisible();
});

test('someone with several invites chooses one', async ({
  page,
  server,
  firm,
}) => {
  const email = uniqueEmail();
  const other = await makeFirm(server, { name: 'Other Vans', drivers: 0 });
  await firm.admin.post('/invites', { email, role: 'dispatcher' });
  await other.admin.post('/invites', { email, role: 'driver' });
  await page.goto('/');
  await signInByCode(page, server, email);

  await expect(
    page.getByRole('button', { name: 'Join Test Couriers' })
  ).toBeVisible();
  await press(page, 'Create my own organisation');
  await expect(
    page.getByRole('heading', { name: 'Or create your own' })
  ).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Join Other Vans');
  await expect(page).toHaveURL('/today');
});

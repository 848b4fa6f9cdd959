// The rest of a driver's day, and what can go wrong in it.
import { addDays } from '@vanward/shared';
import { drawPicture } from '../../support/pictures';
import { askForCode } from '../../support/mail';
import { act, readTask, tap } from '../../support/work';
import {
  chooseFile,
  nextStop,
  openStop,
  shownText,
  tapButtons,
} from '../support/driving';
import {
  expect,
  expectAccessible,
  openTab,
  PHONE,
  test,
} from '../support/fixtures';
import { doubleText, expectWholeWords } from '../support/legible';
import { expectUncovered } from '../support/uncovered';

test('failing needs a reason, and photos can be added afterwards', async ({
  firm,
  driverPage: page,
}) => {
  const task = await firm.addTask({
    driverId: firm.drivers[0]!.id,
    date: addDays(firm.today(), -1),
  });
  await firm.addTask({
    driverId: firm.drivers[0]!.id,
    title: 'Bread',
    date: addDays(firm.today(), 1),
  });
  await openTab(page, 'Yesterday (1 open)');
  await tapButtons(page, 'Start');
  await openTab(page, 'Tomorrow');
  await expect(nextStop(page)).toContainText('En route');
  await expect(page.getByRole('button', { name: /^1 Bread/ })).toContainText(
    '08:00'
  );

  await openStop(page, 'Parcel');
  await tapButtons(page, /^Put back/, /^Fail task/);
  await page.getByRole('textbox', { name: 'Reason' }).fill(' no ');
  await tapButtons(page, 'Mark as failed');
  await expect(
    page.getByText('Give a reason of at least 3 characters')
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Nobody there' }).tap();
  await tapButtons(page, 'Mark as failed');

  const photo = {
    name: 'door.png',
    mimeType: 'image/png',
    buffer: await drawPicture(5050),
  };
  await chooseFile(page, 'Choose photos', {
    ...photo,
    buffer: Buffer.from('Not a picture'),
  });
  await expect(page.getByText('That file could not be opened')).toBeVisible();
  await chooseFile(page, 'Take photo', photo);
  await expect(page.getByRole('button', { name: 'Open: Photo' })).toHaveCount(
    1
  );
  await expect
    .poll(() => readTask(firm.admin, task))
    .toMatchObject({
      state: 'failed',
      failReason: 'Nobody there',
      proofs: [{ kind: 'photo' }],
    });
  await doubleText(page);
  await expectWholeWords(page);
  await tapButtons(page, 'Remove photo 1', 'Remove');
  await expect(page.getByRole('button', { name: 'Open: Photo' })).toHaveCount(
    0
  );
  await expect
    .poll(() => readTask(firm.admin, task))
    .toMatchObject({ proofs: [] });

  await tapButtons(page, 'Back', 'Start');
  await expect(page.getByText('Start tomorrow’s stop?')).toBeVisible();
  await tapButtons(page, 'Start today');
  await expect(nextStop(page)).toContainText(/Bread\s*En route/);
});

test('a full disk, a broken download and a refusal are each told plainly', async ({
  firm,
  driverPage: page,
}) => {
  const driver = firm.drivers[0]!;
  const task = await firm.addTask({ driverId: driver.id });
  const other = await firm.addTask({ driverId: driver.id, title: 'Bread' });
  const refusedBanner = page.getByText('1 update was refused');

  await test.step('a broken download', async () => {
    await page.route('**/api/files/*', route =>
      route.fulfill({ body: 'Half of it' })
    );
    await firm.admin
      .post(`/tasks/${task.id}/documents`)
      .attach('file', await drawPicture(5050), 'Gate.png');
    await openStop(page, 'Parcel');
    await tapButtons(page, /^Gate.png.*Not downloaded yet/);
    await expect(page.getByText('The download was cut short')).toBeVisible();
    await page.unrouteAll();
    await tapButtons(page, 'Try again', 'Zoom in');
    await expectAccessible(page);
    await tapButtons(page, 'Close');
  });

  await test.step('a refused photo', async () => {
    await page.route('**/proofs', route =>
      route.fulfill({
        status: 422,
        json: { error: { code: 'too_many_files', message: 'Too many photos' } },
      })
    );
    await chooseFile(page, 'Take photo', {
      name: 'door.png',
      mimeType: 'image/png',
      buffer: await drawPicture(5050),
    });
    await expect(page.getByText('1 picture was refused')).toBeVisible();
    await tapButtons(page, 'Back');
    await expect(refusedBanner).toBeVisible();
    await page.unrouteAll();
  });

  await test.step('a full disk, told below the banner', async () => {
    const freeSpace = await page.evaluateHandle(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('', 'QuotaExceededError');
      };
      return () => void (IDBObjectStore.prototype.put = put);
    });
    await tapButtons(page, 'Start');
    // A toast stays while the pointer rests on it.
    await page
      .getByText('That was not saved. This device is out of storage.')
      .hover();
    await expectUncovered(refusedBanner);
    await expect(
      page.getByRole('button', { name: 'Start', exact: true })
    ).toBeVisible();
    await freeSpace.evaluate(free => free());
  });

  await test.step('deleting the refused photo', async () => {
    await tapButtons(page, '1 refused', 'Delete');
    await expect(page.getByText('Delete this photo?')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Delete' }).last().tap();
    await expect(page.getByText('Everything is sent')).toBeVisible();
    await tapButtons(page, 'Close');
    await openStop(page, 'Parcel');
    await expect(shownText(page, /^Assigned$/)).toBeVisible();
  });

  await test.step('a refusal', async () => {
    await page.route('**/api/**', route => route.abort());
    await firm.admin.patch(`/tasks/${other.id}`, {
      version: other.version,
      notes: 'Ends the held poll',
    });
    await expect(
      page.getByText('Carry on: your work is saved on this device.')
    ).toBeVisible();
    await act(driver, tap(other, 'start'));
    await tapButtons(page, 'Start', 'Back');
    await page.unrouteAll();
    await expect(refusedBanner).toBeVisible();
    await tapButtons(page, '1 refused');
    await expect(page.getByRole('dialog')).toContainText(
      /Start: Parcel.*Finish your current task first/
    );
    await expectAccessible(page);
    await page.getByRole('dialog').getByText('Dismiss').tap();
    await expect(page.getByText('Everything is sent')).toBeVisible();
  });
});

test('a shift leaves a trail, and sign-out warns of unsent work that the next sign-in sends', async ({
  server,
  firm,
  openAs,
}) => {
  const driver = firm.drivers[0]!;
  const task = await firm.addTask({ driverId: driver.id });
  const page = await openAs(driver, {
    ...PHONE,
    permissions: ['geolocation'],
    geolocation: { latitude: 52.01, longitude: -1 },
  });
  await page.getByRole('switch', { name: 'Off shift' }).tap();
  await tapButtons(page, 'Start shift');
  await expect
    .poll(async () => (await driver.get('/me')).body.member, {
      timeout: 60_000,
    })
    .toMatchObject({ onShift: true, lastLat: 52.01 });

  await page.route('**/api/actions', route => route.abort());
  await page.getByRole('button', { name: 'Start', exact: true }).tap();
  await openTab(page, 'Settings');
  await tapButtons(page, 'Your trail');
  await expect(page.getByText(/points?, to be deleted on/)).toBeVisible();
  await expectAccessible(page);
  await tapButtons(page, 'Close', 'Sign out');
  await expect(page.getByText('Not sent yet: 1 update.')).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .tap();
  await expect(page).toHaveURL(/sign-in/);
  expect((await driver.get('/me')).body.member.onShift).toBe(false);

  await page.unrouteAll();
  await page.goto(
    `/sign-in?link=${(await askForCode(server, driver.email)).link}`
  );
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await expect
    .poll(async () => (await readTask(firm.admin, task)).events.at(-1))
    .toMatchObject({ toState: 'en_route', lat: 52.01 });
});

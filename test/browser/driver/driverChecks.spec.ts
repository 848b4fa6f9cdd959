// The acceptance checks that a driver takes part in, at phone size and by touch.
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import {
  HOUR_MS,
  MEGABYTE,
  MESSAGES,
  MINUTE_MS,
  toMillis,
} from '@vanward/shared';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { readTask } from '../../support/work';
import { dragOnto, groupHeader, taskRow } from '../support/board';
import {
  chooseFile,
  nextStop,
  openStop,
  readyForOffline,
  shownText,
  signPad,
  tapButtons,
} from '../support/driving';
import {
  expect,
  expectAccessible,
  openTab,
  PHONE,
  press,
  test,
} from '../support/fixtures';
import { doubleText } from '../support/legible';

async function pdfOf(name: string, megabytes: number) {
  const pdf = new PdfDocument().text('Leave at the side door');
  pdf.file(randomBytes(megabytes * MEGABYTE), { name: 'filling' });
  pdf.end();
  // Chromium reads a file far sooner than Playwright can hand it the bytes.
  const path = test.info().outputPath(name);
  await writeFile(path, pdf);
  return path;
}

const ABOVE_KEYBOARD = { ...PHONE.viewport, height: 480 };

const hasInk = async (image: Buffer) =>
  (await sharp(image).stats()).channels[0]!.min < 100;

test.describe('with a push channel', () => {
  test.use({ entry: 'dev' });

  test('check 3: a dragged task reaches Today within 10 s, with a push notice', async ({
    firm,
    dispatcherPage: desk,
    driverPage: page,
  }) => {
    await expect(page.getByText(MESSAGES.noTasks())).toBeVisible();
    // Headless Chromium has no notification centre to look into.
    const notices = await page.evaluateHandle(() => {
      const raised: string[] = [];
      function Notification(title: string, { body }: NotificationOptions) {
        raised.push(`${title}: ${body}`);
      }
      Object.assign(window, {
        Notification: Object.assign(Notification, { permission: 'granted' }),
      });
      return raised;
    });
    const task = await firm.addTask({ title: 'Apples' });
    await dragOnto(taskRow(desk, 'Apples'), groupHeader(desk, 'Van 1'));

    await expect(nextStop(page)).toContainText('Apples', { timeout: 10_000 });
    await expect(page.getByText('Added: Apples')).toBeVisible();
    await expect
      .poll(() => notices.jsonValue())
      .toEqual(['New task: Apples, 1 Test Street']);
    expect((await readTask(firm.admin, task)).state).toBe('assigned');
    await expectAccessible(page);
    await tapButtons(page, /^Your route changed/);
    await expectAccessible(page);
    await tapButtons(page, 'Got it');
    await expect(page.getByText('Added: Apples')).toHaveCount(0);
  });
});

test('check 6: a required signature needs strokes and a name, and shows in Task detail', async ({
  firm,
  dispatcherPage: desk,
  driverPage: page,
}) => {
  const task = await firm.addTask({
    driverId: firm.drivers[0]!.id,
    signatureRequired: true,
  });
  const confirm = page.getByRole('button', { name: 'Confirm' });
  const name = page.getByLabel('Client name');
  await openStop(page, 'Parcel');
  await tapButtons(page, 'Start', 'Arrived', 'Load/unload', 'Complete');

  await name.fill('Ada Park');
  await expect(confirm).toBeDisabled();
  await signPad(page);
  await tapButtons(page, 'Clear');
  await expect(confirm).toBeDisabled();
  await signPad(page);
  const pad = page.getByRole('img', { name: 'Signature pad' });
  const signedOn = await pad.boundingBox();
  await page.setViewportSize(ABOVE_KEYBOARD);
  await name.fill('  ');
  await expect(page.getByText('Now add the client’s name')).toBeVisible();
  await expect(confirm).toBeInViewport({ ratio: 1 });
  expect(await pad.boundingBox()).toEqual(signedOn);
  await expect(confirm).toBeDisabled();
  await name.fill('Ada Park');
  await page.setViewportSize(PHONE.viewport);
  await tapButtons(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await expectAccessible(page);
  await tapButtons(page, 'Keep editing');
  await expectAccessible(page);
  await confirm.tap();

  await expect(page.getByText('Signed by Ada Park')).toBeVisible();
  await expect
    .poll(() => readTask(firm.admin, task))
    .toMatchObject({
      state: 'completed',
      signerName: 'Ada Park',
      signatureKey: expect.any(String),
    });
  const image = await firm.admin
    .get(`/files/${(await readTask(firm.admin, task)).signatureKey}`)
    .responseType('blob');
  expect(await hasInk(image.body)).toBe(true);
  await desk.goto(`/tasks/${task.id}`);
  await expect(
    desk
      .getByRole('region', { name: 'Task detail' })
      .getByRole('img', { name: 'Signature of Ada Park' })
  ).toBeVisible();
  await expectAccessible(page);
});

test('check 7: work done offline outlasts a reload, and arrives with the times of its taps', async ({
  server,
  firm,
  openAs,
}) => {
  // The phone's clock is ten minutes out.
  server.clock.advance(10 * MINUTE_MS);
  const task = await firm.addTask({
    driverId: firm.drivers[0]!.id,
    signatureRequired: true,
  });
  const page = await openAs(firm.drivers[0]!, {
    ...PHONE,
    serviceWorkers: 'allow',
  });
  await readyForOffline(page, 'Parcel');
  await page.context().setOffline(true);
  await page.evaluate(() =>
    dispatchEvent(new ErrorEvent('error', { error: new Error('Stray') }))
  );

  await tapButtons(page, 'Start', 'Arrived', 'Complete');
  await signPad(page);
  await page.getByLabel('Client name').fill('Ada Park');
  await tapButtons(page, 'Confirm');
  await expect(page.getByRole('button', { name: '4 unsent' })).toBeVisible();
  const completedAt = server.clock.now().getTime();

  await expect(page).toHaveURL('/today');
  await page.reload();
  await expect(page.getByText(MESSAGES.offline())).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^1 Parcel Completed.*Not sent yet/ })
  ).toBeVisible();
  await tapButtons(page, '4 unsent');
  await expect(page.getByRole('dialog')).toContainText('Signature: Parcel');
  await expectAccessible(page);
  expect((await readTask(firm.admin, task)).state).toBe('assigned');

  server.clock.advance(HOUR_MS);
  await page.context().setOffline(false);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  const { state, stateAt, signatureKey } = await readTask(firm.admin, task);
  expect([state, signatureKey]).toEqual(['completed', expect.any(String)]);
  expect(Math.abs(toMillis(stateAt) - completedAt)).toBeLessThan(MINUTE_MS);
  await expect
    .poll(async () => (await firm.admin.get('/members')).text)
    .toContain('The app failed: Error: Stray');
});

test('check 9: with location denied the banner stays, and steps still save', async ({
  firm,
  openAs,
}) => {
  const task = await firm.addTask({ driverId: firm.drivers[0]!.id });
  const page = await openAs(firm.drivers[0]!, { ...PHONE, permissions: [] });
  await page.getByRole('switch', { name: 'Off shift' }).tap();
  await expect(
    page.getByText('GPS can drain the battery heavily')
  ).toBeVisible();
  await expectAccessible(page);
  await tapButtons(page, 'Start shift', 'Start', 'Arrived', 'Complete');

  await expect(
    page.getByRole('switch', { name: 'On shift Location not shared' })
  ).toBeChecked();
  await tapButtons(page, 'Location permission is denied');
  await expect(page.getByRole('dialog')).toContainText('site settings');
  await expectAccessible(page);
  await tapButtons(page, 'Got it', 'End shift');
  await expect(page.getByRole('switch', { name: 'Off shift' })).toBeVisible();
  await expect(page.getByText('Location permission is denied')).toBeVisible();
  await expect
    .poll(() => readTask(firm.admin, task))
    .toMatchObject({ state: 'completed' });
  await tapButtons(page, 'Completed. Add a photo? Parcel');
  await expect(page).toHaveURL(`/stops/${task.id}`);
  await tapButtons(page, 'Back');
  await openTab(page, 'Settings');
  await expect(page.getByText('Denied', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('check 10: a 12 MB PDF is refused, and a 2 MB one opens on the phone, offline too', async ({
  firm,
  openAs,
  dispatcherPage: desk,
  newDriverPage: withoutWorker,
}) => {
  const task = await firm.addTask({ driverId: firm.drivers[0]!.id });
  const page = await openAs(firm.drivers[0]!, {
    ...PHONE,
    serviceWorkers: 'allow',
  });
  const viewerStarted = withoutWorker.waitForEvent('worker', { timeout: 0 });
  await desk.goto(`/tasks/${task.id}/edit`);
  await chooseFile(desk, 'Attach files', await pdfOf('Catalogue.pdf', 12));
  await expect(desk.getByRole('alert')).toContainText(
    'Catalogue.pdf is larger than the limit of 10 MB'
  );
  await chooseFile(desk, 'Attach files', await pdfOf('Note.pdf', 2));
  await press(desk, 'Save');

  await openStop(page, 'Parcel');
  await expect(page.getByRole('button', { name: /\.pdf/ })).toHaveText(
    /Note.pdf.*2 MB · Available offline/
  );
  await readyForOffline(page, 'Note.pdf');
  await page.context().setOffline(true);
  await page.reload();
  await tapButtons(page, /^Note.pdf/);
  const sheet = page
    .getByRole('document', { name: 'Note.pdf' })
    .locator('canvas');
  await expect.poll(async () => hasInk(await sheet.screenshot())).toBe(true);
  await tapButtons(page, 'Zoom in');
  expect((await sheet.boundingBox())!.width).toBeGreaterThan(
    2 * PHONE.viewport.width
  );
  await expectAccessible(page);

  await test.step('also with no service worker, as on plain HTTP', async () => {
    await viewerStarted;
    await openStop(withoutWorker, 'Parcel');
    await expect(withoutWorker.getByText('Available offline')).toBeVisible();
    await withoutWorker.route('**', route => route.abort());
    await tapButtons(withoutWorker, /^Note.pdf/);
    const canvas = withoutWorker
      .getByRole('document', { name: 'Note.pdf' })
      .locator('canvas');
    await expect.poll(async () => hasInk(await canvas.screenshot())).toBe(true);
  });
});

test('check 11: a second task cannot be started, even offline', async ({
  firm,
  newDriverPage: page,
}) => {
  const driverId = firm.drivers[0]!.id;
  await expect(page.getByText(MESSAGES.noTasks())).toBeVisible();
  await firm.addTask({ driverId, title: 'Apples' });
  await firm.addTask({ driverId, title: 'Bread', lat: 52.01 });
  await expect(page.getByText('(straight-line estimate)')).toBeAttached();
  await tapButtons(page, 'Start');
  await expect(nextStop(page)).toContainText('En route');
  await expect(page.getByText('2 changes · Added: Bread')).toBeVisible();
  await openStop(page, 'Bread');
  await page.context().setOffline(true);
  await tapButtons(page, 'Start');

  await expect(page.getByText(MESSAGES.finishCurrentTask())).toBeVisible();
  await expect(shownText(page, /^Assigned$/)).toBeVisible();
  await expectAccessible(page);
  await tapButtons(page, 'Back');
  await expect(nextStop(page)).toContainText(/Apples\s*En route/);

  await page.setViewportSize({ width: 360, height: 740 });
  await doubleText(page);
  // What floats over the map grows less, so that the next stop stays in view.
  await expect(page.getByText('Off shift')).toHaveCSS('font-size', '19.6px');
  for (const words of ['Off shift', MESSAGES.offline(), 'Apples', 'Arrived'])
    await expect(page.getByText(words, { exact: true })).toBeInViewport({
      ratio: 1,
    });
});

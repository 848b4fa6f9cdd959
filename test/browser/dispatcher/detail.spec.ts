// Task detail: figures, history, proof and links, live and in the organisation's zone.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@vanward/shared';
import sharp from 'sharp';
import { makeFirm } from '../../support/firm';
import { act, editTask, readTask, tap } from '../../support/work';
import { chip } from '../support/calendar';
import { expect, expectAccessible, press, test } from '../support/fixtures';

const detailOn = (page: Page) =>
  page.getByRole('region', { name: 'Task detail' });

test('check 8: ten minutes’ driving and five minutes’ loading show in Task detail', async ({
  server,
  firm,
  dispatcherPage: desk,
  newDriverPage: phone,
}) => {
  const task = await firm.addTask({
    driverId: firm.drivers[0]!.id,
    clientEmail: 'client@example.com',
  });
  await desk.route('**/mails', route => route.fulfill({ status: 500 }));
  await desk.goto(`/tasks/${task.id}`);
  const figures = desk.getByRole('group', { name: 'Figures' });
  await expect(figures).toHaveText('—Driving—Loading—Distance');
  const unloaded = desk.getByText('The messages could not be loaded');
  await expect(unloaded).toBeVisible();
  await desk.unroute('**/mails');

  await phone.clock.install();
  await phone.goto(`/stops/${task.id}`);
  const startMs = Date.now();
  const steps = [
    [0, 'Start', 'en_route'],
    [10, 'Arrived', 'arrived'],
    [12, 'Load/unload', 'loading'],
    [17, 'Complete', 'completed'],
  ] as const;
  for (const [minutes, name, state] of steps) {
    await expect(
      phone.getByRole('button', { name, exact: true })
    ).toBeEnabled();
    server.clock.set(startMs + minutes * MINUTE_MS);
    await phone.clock.setSystemTime(server.clock.now());
    await press(phone, name);
    await expect
      .poll(() => readTask(firm.admin, task))
      .toMatchObject({ state });
  }

  await expect(figures).toHaveText('10 minDriving5 minLoading—Distance');
  await expect(unloaded).toBeHidden();
});

test('work done offline shows with its own times, its flag and, once sent, its signature', async ({
  server,
  openAs,
}) => {
  const at = (time: string) => `2030-07-01T${time}:00+01:00`;
  server.clock.set(at('08:00'));
  const { admin, drivers, addTask } = await makeFirm(server);
  const driver = drivers[0]!;
  const task = await addTask({
    driverId: driver.id,
    windowEnd: at('09:00'),
    clientPhone: '01632 960123',
    signatureRequired: true,
  });
  server.clock.set(at('09:05'));
  await act(admin, tap(task, 'cancel', { at: at('09:05') }));

  server.clock.set(at('10:00'));
  const proofId = randomUUID();
  const completion = tap(task, 'complete', {
    at: at('09:20'),
    signature: { proofId, signerName: 'Ada Park' },
  });
  await act(
    driver,
    tap(task, 'start', { at: at('09:00') }),
    tap(task, 'arrive', { at: at('09:12') }),
    completion
  );

  const page = await openAs(admin);
  await page.goto(`/tasks/${task.id}`);
  const detail = detailOn(page);
  await expect(
    detail.getByRole('list').last().getByRole('listitem')
  ).toHaveText([
    /^Created08:00By Admin.Assigned to Van 1$/s,
    /^En route09:00By Van 1.*1 h later.*Kept on record only/s,
    /^Cancelled09:05/,
    /^Arrived09:12/,
    /^Completed09:20.*Sent from the phone 40 min later$/s,
  ]);
  for (const words of [
    'Completed after it was cancelled',
    '12 min late',
    '01632 960123',
    'The signature is on its way',
  ])
    await expect(detail).toContainText(words);

  const picture = await sharp({
    create: { width: 60, height: 20, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();
  await driver
    .post(`/tasks/${task.id}/proofs`)
    .field({
      id: proofId,
      kind: 'signature',
      actionId: completion.id,
      takenAt: completion.at,
    })
    .attach('file', picture, 'signature.png')
    .expect(201);
  await expect(
    detail.getByRole('img', { name: 'Signature of Ada Park' })
  ).toBeVisible();
  await expectAccessible(page);
  await press(detail, 'Open: Signature of Ada Park');
  await expect(page.getByRole('button', { name: 'Save a copy' })).toBeVisible();
  await expectAccessible(page);
});

test('a task that changed hands shows each visit and edit, and counts for both drivers', async ({
  server,
  openAs,
}) => {
  const at = (time: string) => `2030-07-01T${time}:00+01:00`;
  server.clock.set(at('09:00'));
  const { admin, drivers, addTask } = await makeFirm(server, { drivers: 2 });
  const [first, second] = drivers;
  const task = await addTask({ driverId: first.id, windowEnd: at('09:30') });
  await act(first, tap(task, 'start', { at: at('09:00') }));
  server.clock.set(at('09:40'));
  const handed = await editTask(admin, task, { driverId: second.id });
  server.clock.set(at('10:00'));
  await act(
    second,
    tap(handed, 'start', { at: at('09:45') }),
    tap(handed, 'arrive', { at: at('09:50'), lat: 52.0003, lng: -1 }),
    tap(handed, 'complete', { at: at('09:55') })
  );
  await editTask(admin, task, {
    address: '2 New Road',
    lat: 52,
    lng: -1,
    windowEnd: at('12:00'),
  });
  await admin.patch(`/members/${first.id}`, { role: 'dispatcher' }).expect(200);

  const page = await openAs(admin);
  await page.goto(`/analytics?from=${task.date}&to=${task.date}`);
  await press(page, 'Driver: All drivers');
  await page.getByRole('option', { name: /Van 1.*No longer a driver/ }).click();
  const rows = page.getByRole('row', { name: /Parcel/ });
  await expect(rows).toHaveText([/Van 1.*Not finished.*40 min/]);
  await rows.click();

  const detail = detailOn(page);
  await expect(detail.getByRole('group', { name: /^Visit by/ })).toHaveText([
    /Van 1.*09:00–09:40.*Not finished.*Driving 40 min/s,
    /Van 2.*Completed.*Driving 5 min.*20 min late.*The address was 1 Test Street/s,
  ]);
  await expect(
    detail.getByRole('list').last().getByRole('listitem')
  ).toHaveText([
    /^Created/,
    /^En route09:00/,
    /^Handed over09:40By Admin.From Van 1 to Van 2$/s,
    /^En route09:45/,
    /^Arrived.*33 m from the pin/s,
    /^Completed/,
    /^Edited10:00By Admin.*1 Test Street → 2 New Road.*09:30 → 12:00$/s,
  ]);
  await expectAccessible(page);
});

test('the panel opens over its screen, and links a failed task with its retry', async ({
  firm,
  dispatcherPage: page,
}) => {
  const task = await firm.addTask({
    title: 'Sofa',
    driverId: firm.drivers[0]!.id,
  });
  await page.goto('/calendar');
  await chip(page, 'Sofa').click();
  const detail = detailOn(page);
  await expect(page).toHaveURL(`/tasks/${task.id}`);
  await expect(page.getByText('Unscheduled', { exact: true })).toBeVisible();

  await act(firm.drivers[0]!, tap(task, 'fail', { reason: 'Nobody home' }));
  await press(detail, 'Try again');
  await press(page.getByRole('dialog'), /^(Try again|Create)/);
  await press(detail, 'Open next try');
  await expect(detail).toContainText('This is another try at an earlier task');
  await press(detail, 'Open last try');
  await expect(detail).toContainText('Nobody home');

  await page.keyboard.press('Escape');
  await expect(page).toHaveURL('/calendar');
  await page.goto(`/tasks/${randomUUID()}`);
  await expect(detail).toContainText('There is no such task');
  await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
  await page.goto(`/tasks/${task.id.slice(0, 20)}/edit`);
  await expect(page.getByText('There is no such task')).toBeVisible();
});

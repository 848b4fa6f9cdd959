// Plan day, from the choices to Undo.
import type { Page } from '@playwright/test';
import { uniqueEmail, type Firm } from '../../support/firm';
import { addTasks, someOf } from '../../support/planning';
import { poll } from '../../support/work';
import {
  expect,
  expectAccessible,
  openTab,
  PHONE,
  press,
  test,
} from '../support/fixtures';
import { doubleText, expectWholeWords } from '../support/legible';

const unassignedIn = async ({ admin }: Firm) =>
  (await poll(admin)).tasks.filter(task => !task.driverId).length;

const stopsRow = (page: Page) =>
  page.getByRole('row', { name: /^Stops/ }).getByRole('cell');

test('a day is previewed, remedied, applied and undone', async ({
  server,
  town,
  firm,
  dispatcherPage: page,
}) => {
  const second = await firm.addMember('driver', 'Van 2');
  await firm.addMember('driver', 'Van 3');
  await firm.admin
    .post('/invites', { email: uniqueEmail(), role: 'driver' })
    .expect(201);
  for (const { id } of [firm.drivers[0]!, second])
    await firm.admin.patch(`/members/${id}`, { capacity: 40 }).expect(200);
  await addTasks(server, firm, [
    ...someOf(town.addresses, 10),
    { ...town.centre, title: 'Piano', load: 90 },
  ]);

  await press(page, 'Plan day');
  await expect(
    page.getByRole('checkbox', { name: 'Invited' })
  ).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Van 3' }).click();
  await expectAccessible(page);
  await press(page, 'Plan 11 tasks');

  await expect(stopsRow(page)).toHaveText(['0', '10']);
  const map = page.getByRole('region', { name: 'Map of the planned routes' });
  await expect(map.getByRole('button', { name: /^1\. / })).toHaveCount(2);
  await press(page, /Van 2.*\d stop/);
  await expect(map.getByRole('button', { name: /^1\. / })).toHaveCount(1);
  await openTab(page, 'Left out (1)');
  await press(page, /No room for a load of 90/);
  await expect(
    page.getByText('Its load of 90 is too heavy for any chosen van.')
  ).toBeVisible();
  await expect(
    page.getByText(/could take it with a capacity of 90/)
  ).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Put Piano in');
  await expect(stopsRow(page)).toHaveText(['0', '11']);
  await press(page, 'Take the last remedy back');
  await expect(page.getByText('No room for a load of 90')).toBeVisible();
  expect(await unassignedIn(firm)).toBe(11);

  await press(page, 'Apply plan');
  await expect(page.getByText('The plan is applied')).toBeVisible();
  expect(await unassignedIn(firm)).toBe(1);
  await press(page, 'Raise the capacity');
  await expect(
    page.getByRole('button', { name: 'Load 90 of 90' })
  ).toBeVisible();
  expect(await unassignedIn(firm)).toBe(0);

  await press(page, 'Undo');
  await expect(page.getByText('No room for a load of 90')).toBeVisible();
  expect(await unassignedIn(firm)).toBe(1);
  await press(page, 'Undo');
  await expect(page.getByRole('button', { name: 'Apply plan' })).toBeVisible();
  expect(await unassignedIn(firm)).toBe(11);
});

test('on a phone, a plan can be cancelled, and one that went stale is made again', async ({
  server,
  town,
  firm,
  openAs,
}) => {
  const [task] = await addTasks(server, firm, someOf(town.addresses, 4));
  const page = await openAs(firm.admin, PHONE);
  await firm.addMember('driver', 'Van 2');
  await page.goto(`/plan?only=${firm.drivers[0]!.id}`);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    /Van 1/,
  ]);

  await page.route('**/api/plans', () => undefined, { times: 1 });
  await press(page, 'Plan 4 tasks');
  await expect(
    page.getByRole('progressbar', { name: 'Reading the day' })
  ).toBeVisible();
  const hungUp = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/plans')
  );
  await press(page, 'Cancel');
  await hungUp;

  await press(page, 'Plan 4 tasks');
  await expect(stopsRow(page)).toHaveText(['0', '4']);
  await doubleText(page);
  await expectWholeWords(page);
  await firm.admin
    .patch(`/tasks/${task!.id}`, { version: task!.version, durationMin: 90 })
    .expect(200);
  await press(page, 'Apply plan');
  await expect(
    page.getByText('“Parcel 1” has changed since this plan was made')
  ).toBeVisible();
  await press(page, 'Plan again');
  await press(page, 'Apply plan');
  await press(page, 'Go to Dispatch');
  await expect(page).toHaveURL(/\/dispatch$/);
  expect(await unassignedIn(firm)).toBe(0);
});

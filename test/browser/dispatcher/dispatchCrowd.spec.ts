// Dispatch and Calendar with a whole fleet's day on them.
import { addDays, instantAt } from '@vanward/shared';
import { makeFirm } from '../../support/firm';
import { addTasks } from '../../support/planning';
import { groupHeader, taskRow } from '../support/board';
import { driverHeading } from '../support/calendar';
import {
  expect,
  expectAccessible,
  openTab,
  press,
  test,
} from '../support/fixtures';
import { doubleText, expectWholeWords } from '../support/legible';

test('a crowded day opens as its drivers, thins its pins, and stays legible', async ({
  server,
  openAs,
}) => {
  const firm = await makeFirm(server, { drivers: 12 });
  const date = addDays(firm.today(), 1);
  await addTasks(
    server,
    firm,
    Array.from({ length: 100 }, (_, n) => ({
      title: `Stop ${n}.`,
      date,
      lat: 52 + (n / 100) ** 4 / 10,
      lng: -1,
      driverId: firm.drivers[n % 3]!.id,
      windowStart: instantAt(
        date,
        `${10 + Math.floor(n / 10)}:00`,
        firm.organisation.timezone
      ),
    }))
  );
  await addTasks(
    server,
    firm,
    Array.from({ length: 26 }, () => ({ lat: 52, lng: -1 }))
  );
  const page = await openAs(firm.admin);
  await expect(page.getByText('Plan the day')).toBeInViewport();
  await press(page, 'Next day');

  await expect(groupHeader(page, 'Van 3')).toContainText('0 of 33 done');
  await expect(page.getByRole('listitem')).toHaveCount(0);
  const pins = page.getByRole('button', { name: /^\d+\. Stop/ });
  await expect(pins.first()).toBeVisible();
  expect(await pins.count()).toBeLessThan(40);

  await groupHeader(page, 'Van 2')
    .getByRole('button')
    .first()
    .press('ArrowDown');
  await expect(taskRow(page, 'Stop 1.').getByRole('checkbox')).toBeChecked();
  await page.keyboard.press('Escape');

  await test.step('a route too long for Optimise goes to Plan day', async () => {
    await press(groupHeader(page, 'Van 2'), 'Plan route');
    await expect(
      page.getByRole('checkbox', { name: /^Van/, checked: true })
    ).toHaveAccessibleName(/^Van 2/);
    await page.goBack();
  });
  await test.step('the calendar goes to a driver by name', async () => {
    await openTab(page, 'Calendar');
    await press(page, 'Go to a driver');
    await expectAccessible(page);
    await page.getByRole('option', { name: 'Van 11' }).click();
    await expect(driverHeading(page, 'Van 11')).toBeInViewport();
  });
  await test.step('doubled text on a phone breaks no word', async () => {
    await page.setViewportSize({ width: 360, height: 740 });
    await doubleText(page);
    await expect(driverHeading(page, 'Van 1')).toBeInViewport({ ratio: 0.99 });
    await openTab(page, 'Dispatch');
    await expect(groupHeader(page, 'Van 1')).toBeVisible();
    await expectWholeWords(page);
    await expectAccessible(page);
  });
  await test.step('and the selection card leaves its row in view', async () => {
    await groupHeader(page, 'Van 1')
      .getByRole('button')
      .first()
      .press('ArrowDown');
    await expect(page.getByRole('region', { name: 'Selection' })).toBeVisible();
    await expect(taskRow(page, 'Stop 0.')).toBeInViewport({ ratio: 0.9 });
  });
});

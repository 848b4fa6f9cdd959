// Analytics: totals, charts and the task table, in the organisation's unit.
import { randomUUID } from 'node:crypto';
import { addDays, formatDate } from '@vanward/shared';
import { makeFirm } from '../../support/firm';
import { addTasks } from '../../support/planning';
import { act, minutesBefore, tap, wholeStop } from '../../support/work';
import {
  expect,
  expectAccessible,
  openTab,
  press,
  test,
} from '../support/fixtures';

test('the figures follow the days and the driver, and the table sorts and pages', async ({
  server,
  openAs,
}) => {
  const firm = await makeFirm(server, { drivers: 2, distanceUnit: 'mi' });
  const [first, second] = [firm.drivers[0]!, firm.drivers[1]!];
  const ago = minutesBefore(server.clock.now());
  const today = firm.today();
  const sofa = await firm.addTask({
    title: 'Sofa',
    driverId: first.id,
    windowEnd: ago(0),
  });
  const lamp = await firm.addTask({ title: 'Lamp', driverId: second.id });
  await addTasks(
    server,
    firm,
    Array.from({ length: 28 }, () => ({
      lat: 52,
      lng: -1,
      date: addDays(today, -2),
    }))
  );

  const fix = (lat: number, at: string) => ({
    id: randomUUID(),
    lat,
    lng: -1,
    accuracyM: 5,
    at,
  });
  await first.put('/shift', { onShift: true, at: ago(40) }).expect(200);
  await first.post('/locations', {
    points: [fix(52, ago(29)), fix(52.029, ago(21))],
  });
  await act(first, ...wholeStop(sofa, ago));
  await act(second, tap(lamp, 'fail', { reason: 'Nobody home' }));

  const page = await openAs(firm.admin);
  await openTab(page, 'Analytics');
  const card = (name: string) => page.getByRole('group', { name, exact: true });
  const totals = {
    Completed: '1Out of 30 tasks',
    'On time': '100%1 of 1',
    Failed: '50%1 of 2',
    'Driving time': '10 min',
    'Loading and unloading time': '5 min',
    'Distance on task': '2.0 mi',
  };
  for (const [name, words] of Object.entries(totals))
    await expect(card(name)).toContainText(name + words);

  const chart = page.getByRole('slider', { name: 'Driving time by day' });
  await chart.hover({ position: { x: 53, y: 60 } });
  await expect(chart).toContainText(
    `—${formatDate(addDays(today, -6), 'mediumWithYear')}`
  );
  await card('Failed').hover();
  await expect(chart).toHaveAttribute(
    'aria-valuetext',
    `${formatDate(today, 'mediumWithYear')}: 10 min`
  );
  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', /nothing measured/);
  await expectAccessible(page);

  const rows = page.getByRole('row');
  await press(page, 'Next page');
  await expect(page.getByText('26–30 of 30')).toBeVisible();
  await expect(rows).toHaveCount(6);
  await press(page, 'Driving');
  await expect(rows.nth(1)).toHaveText(/^Sofa.*on time10 min5 min2\.0 mi$/);
  await rows.nth(2).press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`/tasks/${sofa.id}`);
  await expect(page.getByRole('region', { name: 'Task detail' })).toBeFocused();
  await press(page, 'Close');
  await expect(rows.nth(1)).toBeFocused();

  await test.step('a day, a driver’s figure and a reason each open their tasks', async () => {
    async function expectOpened(title: string, task: RegExp) {
      await expect(
        page.getByRole('heading', { name: title, level: 1 })
      ).toBeVisible();
      await expect(rows).toHaveText([/^Task/, task]);
      await press(page, 'Back');
    }
    const { width } = (await chart.boundingBox())!;
    await chart.click({ position: { x: width - 20, y: 60 } });
    await expectOpened('Driving time', /^Sofa/);
    await openTab(page, 'Drivers');
    await expect(rows).toHaveCount(3);
    await expectAccessible(page);
    await press(rows.filter({ hasText: 'Van 2' }), '100%');
    await expectOpened('Failed tasks', /^Lamp.*Nobody home$/);
    await openTab(page, 'Service');
    await expect(card('Ratings')).toBeHidden();
    await press(card('Why tasks failed'), /^Nobody home/);
    await expectOpened('Nobody home', /^Lamp/);
    await openTab(page, 'Overview');
  });

  await press(page, 'Driver: All drivers');
  await page.getByRole('option', { name: 'Van 2' }).click();
  await expect(card('Driving time')).toContainText('Driving time—');
  await expect(rows).toHaveText([/^Task/, /^Lamp.*Failed————$/]);

  await press(page, 'Days: Last 7 days');
  await page.getByRole('option', { name: 'Other days…' }).click();
  await page.getByLabel('Last day').fill(addDays(today, -40));
  await press(page, 'Show');
  await expect(
    page.getByText('The last day cannot come before the first')
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Last day').fill(addDays(today, -1));
  await press(page, 'Show');
  await expect(page.getByText('No tasks on these days')).toBeVisible();
});

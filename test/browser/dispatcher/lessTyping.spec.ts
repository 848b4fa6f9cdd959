// Finding last month's order, ordering it again, and changing and copying a day's work in one go.
import { addDays, formatDate, formatWindow, weekdayOf } from '@vanward/shared';
import { act, minutesBefore, poll, wholeStop } from '../../support/work';
import { choose, expectStops } from '../support/board';
import { expect, expectAccessible, press, test } from '../support/fixtures';

test('an old order is found, duplicated, edited with others, copied to tomorrow and repeated', async ({
  firm,
  openAs,
}) => {
  const [driver] = firm.drivers;
  const [today, tomorrow] = [firm.today(), addDays(firm.today(), 1)];
  const old = { title: 'Cake', driverId: driver.id, date: addDays(today, -35) };
  const pickup = await firm.addTask({
    ...old,
    type: 'pickup',
    address: 'The Bakery',
  });
  const drop = await firm.addTask({
    ...old,
    pickupId: pickup.id,
    clientName: 'Zoë Müller',
    clientPhone: '07700 900123',
  });
  for (const task of [pickup, drop])
    await act(driver, ...wholeStop(task, minutesBefore(new Date())));
  await firm.addTask({
    title: 'Mulled wine',
    driverId: driver.id,
    date: addDays(today, 2),
  });
  const tasksOn = async (date: string) =>
    (await poll(firm.admin, { from: date, to: date })).tasks
      .map(task =>
        [
          task.address,
          task.priority,
          formatWindow(task, firm.organisation.timezone),
        ].join()
      )
      .sort();

  const page = await openAs(firm.admin);
  await expect(page.getByText('No tasks for this date')).toBeVisible();
  await page.keyboard.press('Control+k');
  await expect(page.getByRole('combobox')).toBeFocused();
  await page.keyboard.type('mull');
  await expect(page.getByRole('option')).toHaveText([
    /Mulled wine.*Expected \d\d:\d\d/,
    /Cake.*CompletedAt \d\d:\d\d/,
  ]);
  await expectAccessible(page);
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('option', { selected: true })).toHaveText(/Cake/);
  await page.keyboard.press('Escape');

  // As from a scanner, Enter comes before the answer.
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('combobox').fill('+44 7700 900123');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(new RegExp(drop.id));

  await choose(page, 'Actions for Cake', 'Duplicate');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  const asDuplicated = ['1 Test Street,normal,', 'The Bakery,normal,'];
  await expect.poll(() => tasksOn(today)).toEqual(asDuplicated);
  await expect(page).toHaveURL(new RegExp(`tasks/${drop.id}`));
  await page.getByRole('tab', { name: 'Dispatch' }).click();

  for (const stop of [1, 2])
    await page.getByRole('checkbox', { name: `Select stop ${stop}` }).click();
  await choose(page, 'Actions for 2 tasks', 'Edit together');
  const sheet = page.getByRole('dialog', { name: 'Edit together' });
  await sheet.getByLabel('Date', { exact: true }).fill(tomorrow);
  for (const choice of ['New window', 'Urgent'])
    await sheet.getByText(choice).click();
  await sheet.getByLabel('Window until').fill('14:00');
  await press(sheet, 'Save');
  await expect
    .poll(() => tasksOn(tomorrow))
    .toEqual(['1 Test Street,urgent,By 14:00', 'The Bakery,urgent,By 14:00']);
  await expect(sheet).toBeHidden();
  await press(page, 'Undo');
  await expectStops(page, 'Van 1', ['Cake', 'Cake']);
  await expect.poll(() => tasksOn(today)).toEqual(asDuplicated);

  await choose(page, 'Actions for the day', 'Copy routes');
  await expect(page.getByText('2 tasks are copied.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Copy 1 route');
  await press(page, 'Show');
  await expect(page).toHaveURL(new RegExp(tomorrow));
  expect(await tasksOn(tomorrow)).toEqual(asDuplicated);

  for (const stop of [1, 2])
    await page.getByRole('checkbox', { name: `Select stop ${stop}` }).click();
  await firm.addTask({
    address: 'The Mill',
    driverId: driver.id,
    date: tomorrow,
  });
  await page.getByRole('checkbox', { name: 'Select stop 3' }).click();
  await choose(page, 'Actions for 3 tasks', 'Repeat');
  await press(page.getByRole('dialog'), 'Repeat');
  await expect
    .poll(() => tasksOn(addDays(tomorrow, 7)))
    .toEqual([...asDuplicated, 'The Mill,normal,']);

  const weekdays = { [weekdayOf(addDays(tomorrow, 1))]: { off: true } };
  await firm.admin.patch(`/members/${driver.id}`, { weekdays }).expect(200);
  const nextWorkDay = addDays(tomorrow, 2);
  await choose(
    page,
    'Actions for the day',
    `Carry unfinished to ${formatDate(nextWorkDay)}`
  );
  await expect.poll(() => tasksOn(nextWorkDay)).toHaveLength(3);
});

// Optimising a route, watching the day, and mending it when it goes wrong.
import { randomUUID } from 'node:crypto';
import {
  addDays,
  instantAt,
  MESSAGES,
  toMillis,
  type Optimisation,
} from '@vanward/shared';
import { act, readTask, tap } from '../../support/work';
import {
  choose,
  expectStops,
  groupHeader,
  selectionCard,
  taskRow,
} from '../support/board';
import {
  expect,
  expectAccessible,
  openTab,
  press,
  test,
} from '../support/fixtures';
import { expectUncovered } from '../support/uncovered';

test('check 4: Optimise renumbers the pins and never lengthens the route', async ({
  town,
  firm,
  dispatcherPage: page,
}) => {
  const westToEast = town.addresses.toSorted((a, b) => a.lng - b.lng);
  const zigzag = {
    Apples: 0.1,
    Bread: 0.9,
    Cheese: 0.15,
    Dates: 0.85,
    Eggs: 0.2,
  };
  for (const [title, share] of Object.entries(zigzag)) {
    const {
      label: address,
      lat,
      lng,
    } = westToEast[Math.floor(share * westToEast.length)]!;
    await firm.addTask({
      title,
      address,
      lat,
      lng,
      driverId: firm.drivers[0]!.id,
    });
  }
  const entered = Object.keys(zigzag);
  await expectStops(page, 'Van 1', entered);

  await page.route(
    '**/api/routes/optimise',
    route =>
      route.fulfill({
        status: 503,
        json: { error: { code: 'unavailable', message: 'No roads' } },
      }),
    { times: 1 }
  );
  await press(page, 'Optimise');
  await expect(page.getByRole('alert')).toContainText(MESSAGES.notOptimised());
  await expectStops(page, 'Van 1', entered);

  const answered = page.waitForResponse('**/api/routes/optimise');
  await press(page, 'Optimise');
  const { taskIds, distanceM, previousDistanceM } = (await (
    await answered
  ).json()) as Optimisation;
  const optimised = await Promise.all(
    taskIds.map(async id => (await readTask(firm.admin, { id })).title)
  );
  expect(optimised).not.toEqual(entered);
  expect(distanceM).toBeLessThan(previousDistanceM);
  await expectStops(page, 'Van 1', optimised);
  for (const [index, title] of optimised.entries()) {
    await expect(
      page.getByRole('button', { name: `${index + 1}. ${title}, Assigned` })
    ).toBeVisible();
  }

  const result = page.getByRole('region', { name: 'Optimise result' });
  await expect(result).toContainText(/km shorter.*from the first task/);
  await expectAccessible(page);
  await press(result, 'Undo');
  await expectStops(page, 'Van 1', entered);
  await press(page, 'Optimise');
  await expectStops(page, 'Van 1', optimised);
  await press(page, 'Optimise');
  await expect(result).toContainText('Already the best order');

  await test.step('Undo reaches back past a later move', async () => {
    await taskRow(page, optimised[0]!)
      .getByRole('button')
      .first()
      .press('Alt+ArrowDown');
    await page.keyboard.press('ControlOrMeta+z');
    await page.keyboard.press('ControlOrMeta+z');
    await expectStops(page, 'Van 1', entered);
  });
});

test('the map keeps its pins in view through a change of layout, and clear of the card', async ({
  firm,
  openAs,
}) => {
  await firm.addTask({ title: 'North', lat: 52.1, lng: -1.1 });
  await firm.addTask({ title: 'South', lat: 52, lng: -0.94 });
  const page = await openAs(firm.admin);
  const pin = (title: string) =>
    page.getByRole('button', { name: `${title}, Unassigned` });

  for (const width of [1440, 390, 1440]) {
    await page.setViewportSize({ width, height: 900 });
    await expect(
      page.getByRole('button', { name: 'Resize the list' })
    ).toBeVisible({ visible: width < 900 });
    await expectUncovered(pin('North'));
    await expectUncovered(pin('South'));
  }
  await expect
    .poll(async () => (await pin('South').boundingBox())!.y)
    .toBeGreaterThan(750);
  await pin('North').click();
  await expect(selectionCard(page)).toContainText('North');
  await expectUncovered(pin('North'));
  await openTab(page, 'Calendar');
  await expect(page.getByText('Nothing is scheduled here')).toBeVisible();
  await openTab(page, 'Dispatch');
  await expectUncovered(pin('North'));

  await test.step('stops at one address share a pin, which offers each', async () => {
    await firm.addTask({ title: 'Upstairs', lat: 52, lng: -0.94 });
    await press(page, 'Close selection');
    await press(page, 'Fit the map to the tasks');
    await press(page, /and 1 more here$/);
    const stack = page.getByRole('group', { name: '2 stops at this address' });
    await expect(stack).toBeVisible();
    await expectAccessible(page);
    await press(stack, 'Upstairs, Unassigned');
    await expect(selectionCard(page)).toContainText('Upstairs');
  });
});

test('the board sees trouble coming and offers the remedy', async ({
  server,
  firm,
  openAs,
}) => {
  const date = addDays(firm.today(), 1);
  const at = (time: string) =>
    instantAt(date, time, firm.organisation.timezone);
  server.clock.set(toMillis(at('10:00')));
  const van = firm.drivers[0]!;
  await firm.addMember('driver', 'Van 2');
  const shut = await firm.addTask({ title: 'Apples', driverId: van.id });
  await firm.addTask({
    title: 'Bread',
    driverId: van.id,
    windowStart: at('11:00'),
    durationMin: 30,
  });
  const late = await firm.addTask({
    title: 'Cheese',
    driverId: van.id,
    windowEnd: at('11:10'),
  });
  const moves = [{ tasks: [late], driverId: van.id, beforeTaskId: null }];
  await firm.admin.post('/moves', { moves }).expect(200);
  await van.put('/shift', { onShift: true, at: at('09:00') }).expect(200);
  await van.post('/locations', {
    points: [
      { id: randomUUID(), lat: 52, lng: -1, accuracyM: 5, at: at('09:40') },
    ],
  });
  await act(van, tap(shut, 'fail', { at: at('09:30'), reason: 'Shop shut' }));
  const page = await openAs(firm.admin);

  await expect(groupHeader(page, 'Van 1')).toContainText(
    /No contact for 2\d min.*1 of 3 done/
  );
  await expect(taskRow(page, 'Cheese')).toContainText('11:3020 min late');
  await test.step('a caller is not told old news as certain', async () => {
    await press(page, 'Search');
    await page.getByRole('dialog').getByRole('combobox').fill('Bread');
    await page.getByRole('option', { name: /No contact for 2\d min/ }).click();
    const detail = page.getByRole('region', { name: 'Task detail' });
    await expect(detail).toContainText('The driver may be further on');
    await press(detail, 'Actions for Bread');
    await page.getByRole('menuitem', { name: 'Cancel task' }).click();
    await expect(page.getByText('may still go. Call them.')).toBeVisible();
    await press(page, 'Keep');
    await press(detail, 'Close');
    await expect(detail).toBeHidden();
  });
  await choose(page, 'Filter by state', 'Failed');
  await expectStops(page, 'Van 1', ['Apples']);

  await test.step('dismiss, try again, and find the best driver', async () => {
    await press(page, /Attention/);
    const concerns = page.getByRole('region', { name: 'Needs attention' });
    await expect(concerns).toContainText(
      /No contact.*Failed: Shop shut.*Will be 20 min late/
    );
    await expectAccessible(page);
    await press(concerns, 'Dismiss Apples');
    await expect(concerns).not.toContainText('Failed');
    expect((await readTask(firm.admin, shut)).reviewed).toBe(true);
    await press(page, 'Undo');
    await press(concerns, 'Try again');
    await expectAccessible(page);
    // The driver who tried it is out of contact, so they are not chosen already.
    await page.getByRole('dialog').getByText('Unassigned').click();
    await page.getByRole('option', { name: /Van 1.*No contact/ }).click();
    await press(page, 'Create the task');
    await press(concerns, 'Best driver');
    await expect(page.getByRole('dialog')).toContainText('Van 2');
    await expectAccessible(page);
    await press(page.getByRole('dialog'), /Van 2/);
    await expect(concerns).not.toContainText(/Failed|late/);
    await press(page, /Attention/);
    await expectStops(page, 'Van 1', ['Apples', 'Bread', 'Apples']);
  });
  await test.step('print a route', async () => {
    const download = page.waitForEvent('download');
    await choose(page, 'Actions for Van 1’s route', 'run sheet');
    expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  });
  await test.step('hand over, cancel and carry', async () => {
    await choose(page, 'Actions for Van 1’s route', 'Hand over the rest');
    await expectAccessible(page);
    await page.getByRole('option', { name: 'Van 2' }).click();
    await expectStops(page, 'Van 2', ['Cheese', 'Bread', 'Apples']);
    await choose(page, 'Actions for Cheese', 'Cancel task');
    await expectAccessible(page);
    await press(page, 'Cancel task');
    await expect(taskRow(page, 'Cheese')).toContainText('Cancelled');
    await choose(page, 'Actions for the day', 'Carry unfinished to tomorrow');
    await expectStops(page, 'Van 2', ['Cheese']);
    await press(page, 'Next day');
    await expectStops(page, 'Van 2', ['Bread', 'Apples']);
    await expect(taskRow(page, 'Bread')).toContainText('From 11:00');
    expect(await readTask(firm.admin, late)).toMatchObject({
      state: 'cancelled',
      date,
    });
  });
  await test.step('share a route among the others', async () => {
    await firm.addMember('driver', 'Van 3');
    await choose(page, 'Actions for Van 2’s route', 'Hand over the rest');
    await page.getByRole('option', { name: 'Share among the others' }).click();
    for (const name of ['Van 1', 'Van 2', 'Van 3'])
      await expect(page.getByRole('checkbox', { name })).toBeChecked({
        checked: name !== 'Van 2',
      });
    await page.goBack();
    await expectStops(page, 'Unassigned', ['Bread', 'Apples']);
  });
});

// The calendar of a London firm, from a browser in Auckland, in the week that the clocks go forward.
import { instantAt, type TaskDraft } from '@vanward/shared';
import { makeFirm, type Firm } from '../../support/firm';
import { addTasks } from '../../support/planning';
import { act, readTask, tap } from '../../support/work';
import { carryTo, dragOnto, ghost, pickUp, touch } from '../support/board';
import {
  cell,
  chip,
  driverHeading,
  numberedStops,
  tray,
} from '../support/calendar';
import {
  expect,
  expectAccessible,
  openTab,
  PHONE,
  press,
  test,
} from '../support/fixtures';

const SATURDAY = '2030-03-30';
const SUNDAY = '2030-03-31';
const HOUR_HEIGHT = 88;

test.use({
  firm: async ({ server }, provide) => {
    server.clock.set(`${SATURDAY}T10:30:00Z`);
    await provide(await makeFirm(server, { drivers: 2 }));
  },
});

const addStop = (
  firm: Firm,
  title: string,
  from: string,
  until: string,
  rest?: Partial<TaskDraft>
) =>
  firm.addTask({
    title,
    driverId: firm.drivers[0]!.id,
    windowStart: instantAt(SATURDAY, from, 'Europe/London'),
    windowEnd: instantAt(SATURDAY, until, 'Europe/London'),
    ...rest,
  });

test('check 5: a block dragged to another day changes its date and leaves the first day', async ({
  dispatcherPage: page,
  firm,
}) => {
  const task = await addStop(firm, 'Sofa', '09:00', '11:00');
  await page.goto('/calendar?view=week');
  await dragOnto(
    chip(cell(page, 'Van 1', SATURDAY), 'Sofa'),
    cell(page, 'Van 1', SUNDAY)
  );
  // A toast stays while the pointer rests on it.
  await page.getByRole('button', { name: 'Dismiss', exact: true }).hover();

  await expect(chip(cell(page, 'Van 1', SUNDAY), 'Sofa')).toContainText(
    '09:00–11:00'
  );
  await expect(chip(cell(page, 'Van 1', SATURDAY), 'Sofa')).toHaveCount(0);
  await expect
    .poll(() => readTask(firm.admin, task))
    .toMatchObject({
      date: SUNDAY,
      windowStart: `${SUNDAY}T08:00:00.000Z`,
      windowEnd: `${SUNDAY}T10:00:00.000Z`,
    });

  await expectAccessible(page);
  await press(page, 'Undo');
  await expect(chip(cell(page, 'Van 1', SATURDAY), 'Sofa')).toContainText(
    '09:00–11:00'
  );
});

test('a day shows overlaps side by side, a shared window in route order, and now', async ({
  dispatcherPage: page,
  firm,
}) => {
  for (const title of ['Zinc', 'Yarn', 'Wool', 'Vase', 'Urn'])
    await addStop(firm, title, '09:00', '11:00');
  await addStop(firm, 'Sofa', '10:00', '12:00');
  await firm.addTask({ title: 'Whenever', driverId: firm.drivers[0]!.id });
  await openTab(page, 'Calendar');

  await expect
    .poll(() => numberedStops(cell(page, 'Van 1', SATURDAY)))
    .toEqual([
      '1. Zinc',
      '2. Yarn',
      '3. Wool',
      '4. Vase',
      '5. Urn',
      '6. Sofa',
      '7. Whenever',
    ]);
  const zinc = (await chip(page, 'Zinc').boundingBox())!;
  const sofa = (await chip(page, 'Sofa').boundingBox())!;
  expect(sofa.x).toBeGreaterThan(zinc.x + zinc.width);
  const { y, height } = (await cell(page, 'Van 1', SATURDAY).boundingBox())!;
  expect(sofa.y - y).toBe((10 * height) / 24);
  await expect(page.getByRole('img', { name: /^Now, 10:3/ })).toBeInViewport();
  expect(await numberedStops(tray(page))).toEqual([]);
  await expectAccessible(page);

  await driverHeading(page, 'Van 2').press('ArrowLeft');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expect(chip(page, 'Yarn')).toBeFocused();

  for (const title of ['Rolls', 'Buns', 'Tarts'])
    await addStop(firm, title, '11:00', '11:05', {
      driverId: firm.drivers[1]!.id,
    });
  await press(page, '3 stops');
  await expect
    .poll(() => numberedStops(tray(page, 'Van 2')))
    .toEqual(['1. Rolls', '2. Buns', '3. Tarts']);
  await page.keyboard.press('Tab');
  await expect(chip(tray(page, 'Van 2'), 'Rolls')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(tray(page)).toBeVisible();

  await test.step('the week lists a day that its hours cannot hold', async () => {
    await page.getByRole('radio', { name: 'Week' }).click();
    const saturday = cell(page, 'Van 2', SATURDAY);
    await expect(saturday).toContainText('3 stops · 1 late');
    await expect(chip(saturday, 'Tarts')).toContainText('11:10, late');
    await expect(chip(saturday, 'Tarts')).toBeInViewport();
    await expectAccessible(page);
    const sunday = page.getByRole('button', { name: /^Sun 31 Mar, / });
    await dragOnto(chip(saturday, 'Tarts'), sunday);
    await expect(sunday).toContainText('1 stop');
    await expect(chip(cell(page, 'Van 2', SUNDAY), 'Tarts')).toContainText(
      '11:00–11:05'
    );
  });
});

test('dragging changes the driver, the start or the day, and schedules from the tray', async ({
  dispatcherPage: page,
  firm,
}) => {
  const task = await addStop(firm, 'Sofa', '09:10', '10:40', {
    skills: ['Gas'],
  });
  await firm.addTask({ title: 'Lamp' });
  await openTab(page, 'Calendar');
  const sofa = chip(page, 'Sofa');
  const [first, second] = [
    cell(page, 'Van 1', SATURDAY),
    cell(page, 'Van 2', SATURDAY),
  ];

  await pickUp(sofa);
  const { x, y, height } = (await sofa.boundingBox())!;
  await page.mouse.move(
    (await second.boundingBox())!.x + 100,
    y + height / 2 + 5
  );
  await page.mouse.up();
  await expect(chip(second, 'Sofa')).toContainText('09:10–10:40');

  await pickUp(sofa);
  await page.mouse.move(x + 100, y + height / 2 + 2 * HOUR_HEIGHT);
  await expect(ghost(page)).toContainText('Van 1, Sat 30 Mar, 11:15–12:45');
  await expect(ghost(page)).toContainText('The driver lacks the skill Gas');
  await page.mouse.up();
  await expect(chip(first, 'Sofa')).toContainText('11:15–12:45');

  await dragOnto(chip(tray(page), 'Lamp'), sofa);
  await expect(chip(first, 'Lamp')).toContainText('12:00–13:00');
  await dragOnto(chip(first, 'Lamp'), tray(page));
  await expect(chip(tray(page), 'Lamp')).toContainText('12:00–13:00');

  await dragOnto(sofa, page.getByRole('button', { name: 'Sun 31 Mar' }));
  await expect(sofa).toHaveCount(0);
  await expect
    .poll(() => readTask(firm.admin, task))
    .toMatchObject({ date: SUNDAY, windowStart: `${SUNDAY}T10:15:00.000Z` });
});

test('tasks from the tray land at the time that they are dropped on, and the route follows the clock', async ({
  dispatcherPage: page,
  firm,
}) => {
  await addStop(firm, 'Sofa', '12:00', '13:00', { driverId: null });
  for (const title of ['Lamp', 'Rug', 'Vase']) await firm.addTask({ title });
  await openTab(page, 'Calendar');
  const day = cell(page, 'Van 1', SATURDAY);
  async function dropAt(title: string, hour: number, window: string) {
    await pickUp(chip(tray(page), title));
    const { x, y } = (await day.boundingBox())!;
    await page.mouse.move(x + 100, y + hour * HOUR_HEIGHT, { steps: 3 });
    await page.mouse.up();
    await expect(chip(day, title)).toContainText(window);
  }
  await dropAt('Sofa', 14, '14:00–15:00');
  await dropAt('Lamp', 11, '11:00–12:00');
  await dropAt('Rug', 12.5, '12:30–13:30');
  await expect
    .poll(() => numberedStops(day))
    .toEqual(['1. Lamp', '2. Rug', '3. Sofa']);

  await page.goto('/calendar?view=week');
  const sunday = cell(page, 'Van 2', SUNDAY);
  await dragOnto(chip(tray(page), 'Vase'), sunday);
  await expect(chip(sunday, 'Vase')).toContainText(/1\d:\d\d–1\d:\d\d/);
});

test('eight drivers show their planned stops, hours and days off, and a planned stop drags', async ({
  server,
  openAs,
}) => {
  server.clock.set(`${SATURDAY}T10:30:00Z`);
  const firm = await makeFirm(server, { drivers: 8 });
  const [first, second, third] = firm.drivers;
  const at = (time: string) => ({ at: `${SATURDAY}T${time}:00Z` });
  for (const { id } of [first, second])
    await firm.admin
      .patch(`/members/${id}`, { workHours: { start: '11:00', end: '15:00' } })
      .expect(200);
  await firm.admin
    .put(`/members/${third.id}/days/${SATURDAY}`, { off: true })
    .expect(200);
  const [done, , boiler] = await addTasks(
    server,
    firm,
    ['Tap', 'Sink', 'Boiler', 'Fuse', 'Meter', 'Socket'].map(
      (title, index) => ({
        title,
        lat: 52,
        lng: -1,
        durationMin: 60,
        driverId: (index < 3 ? first : second).id,
      })
    )
  );
  await act(
    first,
    tap(done, 'start', at('09:00')),
    tap(done, 'arrive', at('09:20')),
    tap(done, 'complete', at('10:10'))
  );
  const page = await openAs(firm.admin, {
    viewport: { width: 1440, height: 900 },
  });
  await openTab(page, 'Calendar');
  const day = cell(page, 'Van 2', SATURDAY);

  await expect(chip(page, 'Tap')).toContainText('10:10 · Done');
  await expect(chip(day, 'Meter')).toContainText('About 12:00');
  await expect(day).toContainText('Starts at 11:00Ends at 15:00');
  await expect(cell(page, 'Van 3', SATURDAY)).toHaveText('Day off');
  await expect(driverHeading(page, 'Van 8')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Nothing is scheduled here')).toBeHidden();
  await expectAccessible(page);

  async function dragBoiler(hours: number) {
    await pickUp(chip(page, 'Boiler'));
    const { y, height } = (await chip(page, 'Boiler').boundingBox())!;
    const { x } = (await day.boundingBox())!;
    await page.mouse.move(x + 60, y + height / 2 + hours * HOUR_HEIGHT, {
      steps: 3,
    });
    await page.mouse.up();
  }
  await dragBoiler(0.15);
  await expect
    .poll(() => numberedStops(day))
    .toEqual(['1. Fuse', '2. Boiler', '3. Meter', '4. Socket']);
  await expect(page.getByText('Moved “Boiler”: Van 2')).toBeVisible();
  expect(await readTask(firm.admin, boiler)).toMatchObject({
    driverId: second.id,
    windowStart: null,
  });
  await dragBoiler(2);
  await expect(chip(day, 'Boiler')).toContainText('14:00–15:00');
});

test('the keyboard and the menu make the same moves', async ({
  dispatcherPage: page,
  firm,
}) => {
  const task = await addStop(firm, 'Sofa', '09:00', '11:00');
  await openTab(page, 'Calendar');
  await chip(page, 'Sofa').press('Alt+ArrowDown');
  await expect(chip(page, 'Sofa')).toContainText('09:15–11:15');
  await page.keyboard.press('Alt+ArrowRight');
  await expect(chip(cell(page, 'Van 2', SATURDAY), 'Sofa')).toBeFocused();
  await expect(page.getByText('Moved “Sofa”: Van 2')).toBeVisible();

  await page.keyboard.press('Enter');
  await press(page, 'Actions for Sofa');
  await page.getByRole('menuitem', { name: 'Change day or time…' }).click();
  await page.getByLabel('Date', { exact: true }).fill(SUNDAY);
  await page.getByLabel('Window from').fill('14:00');
  await expectAccessible(page);
  await press(page, 'Move');
  await expect
    .poll(() => readTask(firm.admin, task))
    .toMatchObject({
      driverId: firm.drivers[1]!.id,
      windowStart: `${SUNDAY}T13:00:00.000Z`,
      windowEnd: `${SUNDAY}T15:00:00.000Z`,
    });
});

test('a stale move springs back, and nothing moves offline', async ({
  dispatcherPage: page,
  firm,
}) => {
  const task = await addStop(firm, 'Sofa', '09:00', '11:00');
  await openTab(page, 'Calendar');
  const atHome = chip(cell(page, 'Van 1', SATURDAY), 'Sofa');

  await pickUp(atHome);
  await expect(ghost(page)).toBeVisible();
  await firm.admin
    .patch(`/tasks/${task.id}`, { version: task.version, notes: 'Ring first' })
    .expect(200);
  await carryTo(driverHeading(page, 'Van 2'));
  await page.mouse.up();
  await expect(
    page.getByText('This task changed; review and retry')
  ).toBeVisible();
  await expect(atHome).toBeVisible();
  await expect(ghost(page)).toBeHidden();

  await page.context().setOffline(true);
  await expect(
    page.getByRole('status').getByText('Offline – showing last data')
  ).toBeVisible();
  await pickUp(atHome);
  await carryTo(driverHeading(page, 'Van 2'));
  await expect(ghost(page)).toBeHidden();
  await page.mouse.up();

  await press(page, 'Next day');
  await expect(page.getByText('This day could not be loaded')).toBeVisible();
  await expect(
    page.getByRole('status').getByText('Offline – showing last data')
  ).toBeHidden();
});

test('a finger drags a block to another driver and to another day', async ({
  openAs,
  firm,
}) => {
  const task = await addStop(firm, 'Sofa', '09:00', '11:00');
  const page = await openAs(firm.admin, PHONE);
  await openTab(page, 'Calendar');

  const moves = [
    [driverHeading(page, 'Van 2'), { driverId: firm.drivers[1]!.id }],
    [page.getByRole('button', { name: 'Sun 31 Mar' }), { date: SUNDAY }],
  ] as const;
  for (const [target, outcome] of moves) {
    await expect(chip(page, 'Sofa')).toBeInViewport();
    const finger = await touch(page.getByTestId(`grip-${task.id}`));
    await finger.moveBy(20, 0);
    await finger.moveTo(target);
    await expect(ghost(page)).toContainText('Van 2');
    await finger.lift();
    await expect.poll(() => readTask(firm.admin, task)).toMatchObject(outcome);
  }

  await firm.addMember('driver', 'Van 3');
  await press(page, 'More drivers');
  await expect(driverHeading(page, 'Van 3')).toBeInViewport({ ratio: 0.9 });
});

// Assigning and ordering tasks on the board: by mouse, finger, keyboard and menu.
import { MESSAGES, type Task } from '@vanward/shared';
import type { Firm } from '../../support/firm';
import { poll, readTask } from '../../support/work';
import {
  carryTo,
  choose,
  dragOnto,
  expectStops,
  ghost,
  groupHeader,
  pickUp,
  selectionCard,
  taskRow,
  touch,
} from '../support/board';
import {
  expect,
  expectAccessible,
  PHONE,
  press,
  test,
} from '../support/fixtures';
import { expectUncovered } from '../support/uncovered';

async function addTasks(firm: Firm, titles: string[], driverId?: string) {
  const tasks: Task[] = [];
  for (const title of titles)
    tasks.push(
      await firm.addTask({
        title,
        driverId,
        lat: 52 + title.charCodeAt(0) / 500,
        lng: tasks.length / 100,
      })
    );
  return tasks as [Task, ...Task[]];
}

/** The first driver's titles in order, as their phone is told. */
async function routeOnPhone(firm: Firm) {
  const { routes, tasks } = await poll(firm.drivers[0]!);
  return routes[0]?.taskIds.map(
    id => tasks.find(task => task.id === id)!.title
  );
}

const numbered = (count: number) =>
  Array.from({ length: count }, (_, n) => `Stop ${n + 1}.`);

test('tasks drop at an exact place, singly or together, and a drop can be undone', async ({
  firm,
  dispatcherPage: page,
}) => {
  const other = await firm.addMember('driver', 'Van 2');
  const [, , cheese] = await addTasks(
    firm,
    ['Apples', 'Bread', 'Cheese'],
    firm.drivers[0]!.id
  );
  await addTasks(firm, ['Dates', 'Eggs', 'Flour'], other.id);
  await expectStops(page, 'Van 2', ['Dates', 'Eggs', 'Flour']);

  await test.step('the ghost names the place and its price, and Escape cancels', async () => {
    await pickUp(taskRow(page, 'Dates'));
    await carryTo(taskRow(page, 'Bread'), 0.1);
    await expect(ghost(page)).toContainText(/To Van 1, stop 2\+\d+ min/);
    await page.keyboard.press('Escape');
    await page.mouse.up();
    await expect(ghost(page)).toBeHidden();
    await expectStops(page, 'Van 1', ['Apples', 'Bread', 'Cheese']);
  });
  await test.step('within a route', async () => {
    await dragOnto(taskRow(page, 'Cheese'), taskRow(page, 'Apples'), 0.1);
    await expectStops(page, 'Van 1', ['Cheese', 'Apples', 'Bread']);
    await expect(
      page.getByRole('button', { name: '1. Cheese, Assigned' })
    ).toBeVisible();
    await expect(page.getByRole('region', { name: 'Selection' })).toBeHidden();
  });
  await test.step('several from another driver keep their order', async () => {
    await taskRow(page, 'Flour').getByRole('checkbox').click();
    await taskRow(page, 'Dates').click({ modifiers: ['ControlOrMeta'] });
    await expectAccessible(page);
    await dragOnto(taskRow(page, 'Flour'), taskRow(page, 'Apples'), 0.9);
    await expect
      .poll(() => routeOnPhone(firm))
      .toEqual(['Cheese', 'Apples', 'Dates', 'Flour', 'Bread']);
  });
  await test.step('undo', async () => {
    await expect(page.getByText('Assigned 2 tasks to Van 1')).toBeVisible();
    await press(page, 'Undo');
    await expectStops(page, 'Van 2', ['Dates', 'Eggs', 'Flour']);
    await expect
      .poll(() => routeOnPhone(firm))
      .toEqual(['Cheese', 'Apples', 'Bread']);
  });
  await test.step('onto a driver whom the search hides', async () => {
    await page.getByRole('searchbox').fill('eggs');
    await expect(groupHeader(page, 'Van 1')).toBeHidden();
    await dragOnto(
      taskRow(page, 'Eggs'),
      page.getByRole('region', { name: 'Drop on a driver' }).getByText('Van 1')
    );
    await expect
      .poll(() => routeOnPhone(firm))
      .toEqual(['Cheese', 'Apples', 'Bread', 'Eggs']);
  });
  await test.step('two changes to one task are undone, then a reorder, which keeps a colleague’s notes', async () => {
    await choose(page, 'Actions for Eggs', 'Lock to this driver');
    await press(page, 'Clear search');
    await firm.admin
      .patch(`/tasks/${cheese!.id}`, {
        version: cheese!.version,
        notes: 'Ripe',
      })
      .expect(200);
    for (let step = 0; step < 3; step++)
      await choose(page, 'Actions for the day', 'Undo the last change');
    await expect
      .poll(() => routeOnPhone(firm))
      .toEqual(['Apples', 'Bread', 'Cheese']);
    expect((await readTask(firm.admin, cheese!)).notes).toBe('Ripe');
    await expectStops(page, 'Van 2', ['Dates', 'Eggs', 'Flour']);
  });
});

test('a long list scrolls at its edge while a task is held, and a pin scrolls it back', async ({
  firm,
  dispatcherPage: page,
}) => {
  await addTasks(firm, numbered(30), firm.drivers[0]!.id);
  await addTasks(firm, ['Apples']);
  await pickUp(taskRow(page, 'Apples'));
  await expect(taskRow(page, 'Stop 30.')).toBeHidden();
  await page.mouse.move(250, 895, { steps: 3 });
  await expect(page.getByText('Press Optimise')).toBeInViewport();
  await page.mouse.move(250, 500);
  await carryTo(taskRow(page, 'Stop 30.'), 0.1);
  await page.mouse.up();
  await expect
    .poll(() => routeOnPhone(firm))
    .toEqual([...numbered(29), 'Apples', 'Stop 30.']);

  await press(page, 'New task');
  await press(page, 'Back');
  await expect(taskRow(page, 'Stop 30.')).toBeInViewport();

  await press(page, '1. Stop 1., Assigned');
  await expect(
    taskRow(page, 'Stop 1.').getByRole('checkbox', { checked: true })
  ).toBeInViewport();
});

test('every drag can be done by keyboard or menu', async ({
  firm,
  dispatcherPage: page,
}) => {
  await addTasks(firm, ['Apples', 'Bread', 'Cheese']);
  await expectStops(page, 'Unassigned', ['Apples', 'Bread', 'Cheese']);
  const body = (title: string) =>
    taskRow(page, title).getByRole('button').first();

  await body('Apples').press('Enter');
  await page.keyboard.press('Shift+ArrowDown');
  await page.keyboard.press('Shift+ArrowDown');
  await page.keyboard.press('a');
  await expect(page.getByRole('option', { name: 'Van 1' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('option', { name: 'Van 1' }).press('Enter');
  await expectStops(page, 'Van 1', ['Apples', 'Bread', 'Cheese']);

  await body('Apples').press('Alt+ArrowDown');
  await page.keyboard.press('Alt+ArrowDown');
  await expectStops(page, 'Van 1', ['Bread', 'Cheese', 'Apples']);
  await page.keyboard.press('ControlOrMeta+z');
  await expectStops(page, 'Van 1', ['Bread', 'Apples', 'Cheese']);

  await press(page, 'Actions for Cheese');
  const reorder = page.getByRole('menuitem', { name: 'Move within the route' });
  await expect(reorder).toBeVisible();
  await expectAccessible(page);
  await reorder.click();
  await expectAccessible(page);
  await page.getByRole('option', { name: 'Before stop 1' }).click();
  await expect
    .poll(() => routeOnPhone(firm))
    .toEqual(['Cheese', 'Bread', 'Apples']);

  await test.step('Undo goes back step by step, to the first', async () => {
    for (let step = 0; step < 4; step++)
      await page.keyboard.press('ControlOrMeta+z');
    await expect(page.getByText('Nothing to undo')).toBeVisible();
    await expectStops(page, 'Unassigned', ['Apples', 'Bread', 'Cheese']);
  });
  await test.step('Tab can jump over the list', async () => {
    await page.getByRole('button', { name: 'Filter by state' }).press('Tab');
    await expectUncovered(page.getByRole('button', { name: 'Skip the list' }));
    await page.keyboard.press('Enter');
    await page.keyboard.press('Tab');
    await expect(page.getByLabel('Arrow keys move the view')).toBeFocused();
  });
  await test.step('the shortcuts are listed, and do as they say', async () => {
    await page.keyboard.press('?');
    const sheet = page.getByRole('dialog', { name: 'Keyboard shortcuts' });
    await expect(sheet).toContainText(/Next dayJ.*TodayT.*Search this day\//);
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await page.keyboard.press('j');
    await expect(page.getByText(MESSAGES.noTasks())).toBeVisible();
    await page.keyboard.press('t');
    await expect(taskRow(page, 'Apples')).toBeVisible();
    await page.keyboard.press('/');
    await expect(page.getByRole('searchbox')).toBeFocused();
  });
});

test('on a phone a finger drags a stop by its number, and scrolls the list anywhere else', async ({
  firm,
  openAs,
}) => {
  await addTasks(firm, numbered(12), firm.drivers[0]!.id);
  const page = await openAs(firm.admin, PHONE);
  await expect(taskRow(page, 'Stop 2.')).toBeInViewport({ ratio: 1 });
  // A row's gestures are attached just after it first shows, and the map's pins come later still.
  await expect(page.getByLabel('2. Stop 2., Assigned')).toBeVisible();

  const dragging = await touch(taskRow(page, 'Stop 2.').getByRole('checkbox'));
  await dragging.moveTo(taskRow(page, 'Stop 1.'), 0.2);
  await expect(ghost(page)).toContainText('stop 1');
  await dragging.lift();
  const reordered = ['Stop 2.', 'Stop 1.', ...numbered(12).slice(2)];
  await expect.poll(() => routeOnPhone(firm)).toEqual(reordered);

  const scrolling = await touch(taskRow(page, 'Stop 1.'));
  await scrolling.moveBy(0, -200);
  await expect(taskRow(page, 'Stop 5.')).toBeInViewport();
  await expect(ghost(page)).toBeHidden();
  await scrolling.lift();

  await test.step('neither scrolling to a row nor selecting it moves the sheet', async () => {
    const handle = page.getByRole('button', { name: 'Resize the list' });
    const atRest = await handle.boundingBox();
    await taskRow(page, 'Stop 9.').evaluate(row => row.scrollIntoView());
    await taskRow(page, 'Stop 9.').getByRole('checkbox').click();
    await expect(selectionCard(page)).toContainText('Stop 9.');
    await expectUncovered(taskRow(page, 'Stop 9.'));
    expect(await handle.boundingBox()).toEqual(atRest);
  });
  await test.step('a finger gets the nearest pin, where targets of 44 points overlap', async () => {
    const pin = page.getByRole('button', { name: '5. Stop 5., Assigned' });
    const { x, y, width, height } = (await pin.boundingBox())!;
    expect([width, height]).toEqual([44, 44]);
    for (const aside of [-10, 10]) {
      await press(page, 'Close selection');
      await page.touchscreen.tap(x + width / 2 + aside, y + height / 2);
      await expect(selectionCard(page)).toContainText('Stop 5.');
    }
  });
});

test('a drop shows before the server answers, springs back if stale, and is off while offline', async ({
  firm,
  dispatcherPage: page,
}) => {
  const [task] = await addTasks(firm, ['Apples']);
  let answer = () => {};
  const held = new Promise<void>(resolve => (answer = resolve));
  await page.route('**/api/moves', route => held.then(() => route.continue()));

  await dragOnto(taskRow(page, 'Apples'), groupHeader(page, 'Van 1'));
  await expectStops(page, 'Van 1', ['Apples']);
  await firm.admin
    .patch(`/tasks/${task.id}`, { version: task.version, notes: 'Fragile' })
    .expect(200);
  answer();
  await expect(page.getByRole('alert')).toHaveText(MESSAGES.taskChanged());
  await expectStops(page, 'Unassigned', ['Apples']);
  await expect(ghost(page)).toBeHidden();

  await page.context().setOffline(true);
  await expect(page.getByText(MESSAGES.offline())).toBeVisible();
  await pickUp(taskRow(page, 'Apples'));
  await carryTo(groupHeader(page, 'Van 1'));
  await expect(ghost(page)).toBeHidden();
  await page.mouse.up();
  await expectStops(page, 'Unassigned', ['Apples']);

  await page.context().setOffline(false);
  await expect(page.getByText(MESSAGES.offline())).toBeHidden();
  await dragOnto(taskRow(page, 'Apples'), groupHeader(page, 'Van 1'));
  await expect.poll(() => routeOnPhone(firm)).toEqual(['Apples']);
});

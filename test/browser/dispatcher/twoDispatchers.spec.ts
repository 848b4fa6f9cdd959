// One board while a colleague changes the same routes, and while answers are lost.
import { MESSAGES } from '@vanward/shared';
import { act, poll, readTask, tap } from '../../support/work';
import {
  carryTo,
  choose,
  dragOnto,
  expectStops,
  ghost,
  pickUp,
  taskRow,
} from '../support/board';
import { expect, press, test } from '../support/fixtures';

test('nothing replaces a colleague’s work unseen, and nothing that was made reads as failed', async ({
  firm,
  dispatcherPage: page,
}) => {
  const driverId = firm.drivers[0]!.id;
  const second = await firm.addMember('driver', 'Van 2');
  const add = (title: string, lat: number) =>
    firm.addTask({ title, lat, driverId });
  const apples = await add('Apples', 52);
  await add('Bread', 52.01);
  const cheese = await add('Cheese', 52.02);
  const colleagueMoves = async (task, beforeTaskId: string | null) => {
    const { id, version } = await readTask(firm.admin, task);
    const move = { tasks: [{ id, version }], driverId, beforeTaskId };
    await firm.admin.post('/moves', { moves: [move] }).expect(200);
  };
  const loseAnswer = (path: string) =>
    page.route(
      `**/api${path}`,
      route => route.fetch().then(() => route.abort()),
      { times: 1 }
    );
  const undo = () => page.keyboard.press('ControlOrMeta+z');
  const expectRefusal = async () => {
    const alert = page.getByRole('alert');
    await expect(alert).toHaveText(MESSAGES.routeChanged());
    await alert.getByRole('button', { name: 'Dismiss' }).click();
  };
  await expectStops(page, 'Van 1', ['Apples', 'Bread', 'Cheese']);

  await test.step('a drag that a colleague’s overtakes', async () => {
    await pickUp(taskRow(page, 'Bread'));
    await expect(ghost(page)).toBeVisible();
    await colleagueMoves(cheese, apples.id);
    await expectStops(page, 'Van 1', ['Cheese', 'Apples', 'Bread']);
    await carryTo(taskRow(page, 'Cheese'), 0.1);
    await page.mouse.up();
    await expectRefusal();
    await expectStops(page, 'Van 1', ['Cheese', 'Apples', 'Bread']);
    await expect(ghost(page)).toBeHidden();
  });
  await test.step('a lost answer, and an Undo that waits out a cut', async () => {
    await loseAnswer('/moves');
    await dragOnto(taskRow(page, 'Bread'), taskRow(page, 'Cheese'), 0.1);
    await expect(page.getByText('Moved “Bread”')).toBeVisible();
    await page.route('**/api/moves', route => route.abort());
    await undo();
    await expect(page.getByText('Waiting for the server')).toBeVisible();
    await page.unroute('**/api/moves');
    await expect(page.getByText('Undone')).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
    await expectStops(page, 'Van 1', ['Cheese', 'Apples', 'Bread']);
  });
  await test.step('Undo on the Optimise card leaves nothing to undo', async () => {
    await loseAnswer('/routes/optimise');
    await press(page, 'Optimise');
    await expect(page.getByText('Route optimised')).toBeVisible();
    await press(page, 'Undo');
    await undo();
    await expect(page.getByText('Nothing to undo')).toBeVisible();
    await expect(page.getByText('Optimised Van 1’s route')).toBeVisible();
    await expectStops(page, 'Van 1', ['Cheese', 'Apples', 'Bread']);
  });
  await test.step('an Undo after a colleague’s reorder', async () => {
    await dragOnto(taskRow(page, 'Apples'), taskRow(page, 'Cheese'), 0.1);
    await expect(page.getByText('Moved “Apples”')).toBeVisible();
    await colleagueMoves(apples, null);
    await undo();
    await expectRefusal();
    await expectStops(page, 'Van 1', ['Cheese', 'Bread', 'Apples']);
  });
  const handedOver = ['Cheese', 'Bread', 'Apples', 'Dates'];
  await test.step('Hand over takes in a task that comes while it is open', async () => {
    await choose(page, 'Actions for Van 1’s route', 'Hand over the rest');
    await add('Dates', 52.03);
    await expect(page.getByText('4 tasks from Van 1')).toBeVisible();
    await page.getByRole('option', { name: 'Van 2' }).click();
    await expect(page.getByText('Assigned 4 tasks to Van 2')).toBeVisible();
  });
  await test.step('a plan is undone from the board, and then what came before it', async () => {
    await press(page, 'Plan day');
    await press(page, 'Plan 4 tasks');
    await loseAnswer('/plans/*/apply');
    await press(page, 'Apply plan');
    await press(page, 'Go to Dispatch');
    await choose(page, 'Actions for the day', 'Applied the plan');
    await expectStops(page, 'Van 2', handedOver);
    await undo();
    await expect.poll(async () => (await poll(second)).tasks).toEqual([]);
    await expectStops(page, 'Van 1', handedOver);
  });
  await test.step('a new day for a started task asks first', async () => {
    const task = await readTask(firm.admin, cheese);
    await act(firm.drivers[0]!, tap(task, 'start'));
    await expect(taskRow(page, 'Cheese')).toContainText('En route');
    await choose(page, 'Actions for Cheese', 'Change day or time');
    await page.getByLabel('Date', { exact: true }).fill('tomorrow');
    await page.getByLabel('Window from').fill('10:00');
    await press(page, 'Move');
    const question = page.getByRole('dialog', {
      name: 'Move work that is under way?',
    });
    await question.getByRole('button', { name: 'Move' }).click();
    await expect
      .poll(async () => (await readTask(firm.admin, cheese)).state)
      .toBe('assigned');
  });
});

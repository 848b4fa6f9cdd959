// The timeline, the map as a tool, and Task detail beside the board.
import type { Page } from '@playwright/test';
import { makeFirm } from '../../support/firm';
import { addTasks } from '../../support/planning';
import { act, tap } from '../../support/work';
import {
  carryTo,
  dragOnto,
  expectStops,
  ghost,
  groupHeader,
  lane,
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

const at = (time: string) => `2030-07-01T${time}:00+01:00`;

const block = (page: Page, title: string) =>
  page
    .getByRole('region', { name: 'Timeline' })
    .getByRole('button', { name: title });
const pin = (page: Page, title: string) =>
  page
    .getByRole('region', { name: 'Map of the day' })
    .getByRole('button', { name: title });

/** Van 1 has done Apples and has Bread and Cheese to do. Van 2 has Dates. */
async function makeMorning(server) {
  server.clock.set(at('08:00'));
  const firm = await makeFirm(server, { drivers: 2 });
  const [first, second] = firm.drivers;
  const [apples] = await addTasks(
    server,
    firm,
    [
      { title: 'Apples', driverId: first.id },
      { title: 'Bread', driverId: first.id, windowStart: at('10:30') },
      { title: 'Cheese', driverId: first.id },
      { title: 'Dates', driverId: second.id },
      { title: 'Eggs' },
      { title: 'Flour' },
    ].map((task, index) => ({
      ...task,
      durationMin: 20,
      lat: 52,
      lng: index / 50,
    }))
  );
  server.clock.set(at('10:00'));
  await act(
    first,
    tap(apples, 'start', { at: at('09:00') }),
    tap(apples, 'arrive', { at: at('09:12') }),
    tap(apples, 'complete', { at: at('09:47') })
  );
  return firm;
}

test('a day is rearranged on the timeline and the map, with a task open beside them', async ({
  server,
  openAs,
}) => {
  const page = await openAs((await makeMorning(server)).admin);
  await expect(block(page, 'Apples')).toHaveAccessibleName(
    '09:12–09:47 · Apples · Completed'
  );
  await expect(block(page, 'Bread')).toHaveAccessibleName(/^10:30–10:50/);

  await test.step('a stop is dragged to another row, at its price', async () => {
    await pickUp(block(page, 'Cheese'));
    await carryTo(block(page, 'Dates'));
    await expect(ghost(page)).toContainText(/To Van 2, stop 1\+\d+ min/);
    await page.mouse.up();
    await expectStops(page, 'Van 2', ['Cheese', 'Dates']);
    await press(page, 'Undo');
    await expectStops(page, 'Van 2', ['Dates']);
  });
  await test.step('pins are drawn round, and dragged onto a driver', async () => {
    await press(page, 'Draw round pins');
    const { x, y } = await pin(page, 'Eggs').boundingBox();
    const right = (await pin(page, 'Flour').boundingBox()).x + 35;
    await page.mouse.move(x - 20, y - 20);
    await page.mouse.down();
    await page.mouse.move(right, y - 20);
    await page.mouse.move(right, y + 60);
    await page.mouse.move(x - 20, y + 60);
    await page.mouse.up();
    await expect(selectionCard(page)).toContainText('2 tasks selected');
    await dragOnto(pin(page, 'Eggs'), groupHeader(page, 'Van 2'));
    await expectStops(page, 'Van 2', ['Dates', 'Eggs', 'Flour']);
  });
  await test.step('the board stays in use beside a task’s detail', async () => {
    const detail = page.getByRole('region', { name: 'Task detail' });
    await block(page, 'Bread').click();
    await press(selectionCard(page), 'Open');
    await expect(detail).toContainText('Expected at 10:30');
    await expectAccessible(page);
    await block(page, 'Eggs').click();
    await expect(detail).toContainText('Van 2 has 1 stop before it');
    await dragOnto(taskRow(page, 'Eggs'), taskRow(page, 'Dates'), 0.1);
    await expect(detail).toContainText('It is the next stop for Van 2');
    await page.keyboard.press('Escape');
    await expect(detail).toBeHidden();
  });
  await test.step('a plan is changed by hand before it is applied', async () => {
    await press(page, 'Plan day');
    await press(page, 'Plan 5 tasks');
    const last = lane(page, 'Van 2').getByRole('button').last();
    const [, title] = (await last.getAttribute('aria-label')).split(' · ');
    await pickUp(last);
    await carryTo(page.getByRole('button', { name: 'Show only Van 1' }));
    await expect(ghost(page)).toContainText(/To Van 1, stop \d\+\d+ min/);
    await page.mouse.up();
    await expect(
      lane(page, 'Van 1').getByRole('button', { name: title })
    ).toBeVisible();
    await press(page, 'Apply plan');
    await press(page, 'Go to Dispatch');
    await expect(page.getByRole('list', { name: 'Van 1' })).toContainText(
      title
    );
  });
});

test('on a phone, the timeline takes the list’s place and a finger drags a selected stop', async ({
  server,
  openAs,
}) => {
  const page = await openAs((await makeMorning(server)).admin, PHONE);
  await press(page, 'Show the timeline');
  await block(page, 'Cheese').tap();
  await expect(selectionCard(page)).toContainText('Cheese');
  const finger = await touch(block(page, 'Cheese'));
  await finger.moveTo(block(page, 'Dates'));
  await expect(ghost(page)).toContainText('To Van 2, stop 1');
  await finger.lift();
  await press(page, 'Show the list');
  await expectStops(page, 'Van 1', ['Apples', 'Bread']);
});

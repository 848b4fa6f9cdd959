// Pairs that are tried again, put back, linked anew or unlinked.
import { randomUUID } from 'node:crypto';
import { addDays } from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import type { Firm, Person } from '../../../../../../test/support/firm';
import {
  act,
  editTask,
  readTask,
  tap,
} from '../../../../../../test/support/work';

const test = testWithFirm();

const fail = async (driver: Person, task) =>
  act(
    driver,
    tap(await readTask(driver, task), 'fail', { reason: 'No goods' })
  );

async function withFailedPickup(firm: Firm, driver: Person) {
  const pickup = await firm.addTask({ type: 'pickup', driverId: driver.id });
  const drop = await firm.addTask({ pickupId: pickup.id });
  await fail(driver, pickup);
  async function retry({ id }) {
    const again = { id: randomUUID(), date: addDays(firm.today(), 1) };
    return (await firm.admin.post(`/tasks/${id}/retry`, again).expect(201))
      .body;
  }
  return { pickup, drop, retry };
}

test.for([
  ['pickup', 'drop'],
  ['drop', 'pickup'],
])(
  'a pair that failed whole is a pair again once its %s and %s are tried again',
  async (order, { firm, admin, ana }) => {
    const { retry, ...halves } = await withFailedPickup(firm, ana);
    await fail(ana, halves.drop);
    const again = {};
    for (const half of order) again[half] = await retry(halves[half]);
    expect(again.drop.flags).toEqual(
      order[0] === 'drop' ? ['pickup_missed'] : []
    );
    expect(await readTask(admin, again.drop)).toMatchObject({
      pickupId: again.pickup.id,
      flags: [],
      goodsWithId: null,
    });
  }
);

test('a drop goes with its pickup’s next try after one that was cancelled', async ({
  firm,
  admin,
  ana,
}) => {
  const { pickup, drop, retry } = await withFailedPickup(firm, ana);
  await act(admin, tap(await retry(pickup), 'cancel'));
  const { id } = await retry(pickup);
  expect(await readTask(admin, drop)).toMatchObject({
    pickupId: id,
    flags: [],
  });
});

test('a drop is flagged only while it is linked to the pickup that failed', async ({
  firm,
  admin,
  ana,
}) => {
  const { pickup, drop } = await withFailedPickup(firm, ana);
  const other = await firm.addTask({ type: 'pickup' });
  const flags = [];
  for (const pickupId of [null, pickup.id, other.id])
    flags.push((await editTask(admin, drop, { pickupId })).flags);
  expect(flags).toEqual([[], ['pickup_missed'], []]);
});

test('a drop that was started out of turn is put back behind its pickup', async ({
  firm,
  admin,
  ana,
}) => {
  const pickup = await firm.addTask({ type: 'pickup', driverId: ana.id });
  const drop = await firm.addTask({ pickupId: pickup.id });
  await act(ana, tap(drop, 'start'));
  const moves = [{ tasks: [await firm.addTask()], driverId: ana.id }];
  await admin.post('/moves', { moves }).expect(200);
  expect((await readTask(admin, drop)).routeIndex).toBe(0);
  await act(ana, tap(drop, 'put_back'));
  expect((await readTask(admin, drop)).routeIndex).toBe(1);
});

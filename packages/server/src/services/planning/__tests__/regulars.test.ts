// Plans keep to clients' opening hours, and keep regulars with their drivers. Today is a Tuesday.
import { expect } from 'vitest';
import { addClient } from '../../../../../../test/support/clients';
import { someOf } from '../../../../../../test/support/planning';
import { readTask } from '../../../../../../test/support/work';
import { at, placeAt, testInTown, TOMORROW, type Day } from './inTown';

const test = testInTown();

async function addStop({ firm, add }: Day, house, client: object, task = {}) {
  const { id: clientId } = await addClient(firm, { ...house, ...client });
  return (await add([{ ...house, clientId, ...task }]))[0];
}
const openOn = (weekday: number, ...spans: string[]) => ({
  openingHours: {
    [weekday]: spans.map(span => ({
      start: span.slice(0, 5),
      end: span.slice(6),
    })),
  },
});

test('a stop waits for its client to reopen, in the plan and on the board', async ({
  day,
}) => {
  const task = await addStop(
    day,
    day.houses[0],
    openOn(2, '08:00-10:00', '14:00-16:00'),
    { windowStart: at('11:00') }
  );
  await day.apply(await day.plan());
  const { forecast } = (await day.board()).find(
    ({ tasks }) => tasks.length > 0
  );
  expect(new Date(forecast.arrivals.get(task.id).atMs).toISOString()).toBe(
    at('14:00')
  );
});

test('a client who is closed, or closes too early, is left out until the one press', async ({
  day,
}) => {
  for (const driver of day.drivers)
    await day.equip(driver, { workHours: { start: '09:00', end: '17:00' } });
  const closed = await addStop(day, day.houses[0], openOn(1, '08:00-18:00'));
  const early = await addStop(day, day.houses[1], openOn(2, '06:30-08:00'));
  const plan = await day.plan();
  expect(
    Object.fromEntries(plan.unplanned.map(stop => [stop.taskId, stop.reason]))
  ).toEqual({
    [closed.id]: 'Its client is closed on this day',
    [early.id]: 'No chosen driver can reach it while its client is open',
  });
  expect((await day.offers(closed)).nobody.code).toBe('client_closed');

  const remedied = await day.remedy(plan, [closed.id, early.id]);
  expect(remedied.unplanned).toEqual([]);
  await day.apply(remedied);
  expect((await day.board()).flatMap(route => route.brokenLimits)).toEqual([]);
  await day.undo(remedied);
  expect((await readTask(day.admin, closed)).outsideHours).toBe(false);
});

test('a regular stays with their last driver, unless another is chosen for them', async ({
  day,
}) => {
  const [first, second, third] = day.drivers;
  const [depot, house] = someOf(day.houses, 2);
  for (const driver of [first, second, third])
    await day.equip(driver, { startPlace: placeAt(depot) });
  const { clientId } = await addStop(day, house, {}, { driverId: second.id });
  await day.add([{ ...house, clientId, date: TOMORROW }]);
  const plannedDriver = async () =>
    (await day.plan({ date: TOMORROW })).routes.find(
      route => route.taskIds.length > 0
    ).driverId;

  expect(await plannedDriver()).toBe(second.id);
  await day.admin
    .patch(`/clients/${clientId}`, { usualDriverId: third.id })
    .expect(200);
  expect(await plannedDriver()).toBe(third.id);
});

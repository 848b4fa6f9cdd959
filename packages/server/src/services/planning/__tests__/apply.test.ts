// Applying and undoing a plan while the day goes on.
import { HOUR_MS } from '@vanward/shared';
import { expect } from 'vitest';
import { makeFirm } from '../../../../../../test/support/firm';
import { poll } from '../../../../../../test/support/work';
import { testInTown, TOMORROW, type Day } from './inTown';

const test = testInTown();

/** The first van holds nine tasks, three more are unassigned, and a plan shares them all out. */
async function planAfresh(day: Day) {
  const [van] = day.drivers;
  const held = await day.scatter(9, { driverId: van.id });
  const [loose] = await day.scatter(3);
  const kept = held.pop();
  await day.edit(kept, { locked: true });
  const { id, routes, after } = await day.plan({ scope: 'open' });
  const planned = routes.map(route => route.taskIds);
  return {
    ...day,
    van,
    id,
    after,
    planned,
    loose,
    kept,
    given: held.find(task => !planned[0].includes(task.id)),
    apply: () => day.admin.post(`/plans/${id}/apply`),
    undo: () => day.admin.post(`/plans/${id}/undo`),
  };
}

test('applying gives the routes and figures of the preview, and undoing the old ones', async ({
  day,
}) => {
  const { planned, after, apply, undo } = await planAfresh(day);
  const before = await day.lists();
  await undo().expect(409);

  const { body } = await apply().expect(200);
  await apply().expect(200);
  expect(await day.lists()).toEqual(planned);
  expect((await poll(day.admin)).tasks).toEqual(
    expect.arrayContaining(body.tasks)
  );
  const routes = await Promise.all(day.drivers.map(van => day.routeOf(van)));
  expect(routes.reduce((sum, route) => sum + route.distanceM, 0)).toBe(
    after.distanceM
  );

  await undo().expect(200);
  await undo().expect(200);
  expect(await day.lists()).toEqual(before);
  const { tasks } = await poll(day.admin);
  expect(tasks.filter(task => task.state === 'unassigned')).toHaveLength(3);
});

test.for([
  ['a pin has moved', plan => plan.edit(plan.loose, plan.houses[3])],
  [
    'a task was assigned by hand',
    plan => plan.edit(plan.loose, { driverId: plan.van.id }),
  ],
  [
    'a task to be handed over was started',
    plan => plan.work(plan.van, plan.given, 'start'),
  ],
  [
    'a task to be handed over was locked',
    plan => plan.edit(plan.given, { locked: true }),
  ],
  [
    'a driver was given a new task',
    plan => plan.scatter(1, { driverId: plan.van.id }),
  ],
  [
    'a route was reordered',
    plan =>
      plan.admin.post('/moves', {
        moves: [{ tasks: [plan.given], driverId: plan.van.id }],
      }),
  ],
  ['a capacity was set', plan => plan.equip(plan.van, { capacity: 1 })],
  [
    'a driver was deactivated',
    plan => plan.equip(plan.drivers[2], { active: false }),
  ],
  ['the morning has gone by', plan => plan.server.clock.advance(3 * HOUR_MS)],
])('applying is refused whole if %s', async ([, interfere], { day }) => {
  const plan = await planAfresh(day);
  await interfere(plan);
  const before = await day.lists();
  const { body } = await plan.apply().expect(409);
  expect(body.error.code).toBe('stale_plan');
  expect(await day.lists()).toEqual(before);
});

test('changes that do not matter stop neither applying nor undoing', async ({
  day,
}) => {
  const { van, planned, loose, kept, given, apply, undo } =
    await planAfresh(day);
  await day.edit(kept, { notes: 'Ring twice' });
  await day.work(van, kept, 'start');
  await day.work(day.admin, given, 'cancel');
  await day.edit(loose, { date: TOMORROW });
  await day.scatter(1);
  const before = await day.lists();
  const waitingIn = (lists: string[][]) =>
    lists.map(ids =>
      ids.filter(id => ![kept.id, given.id, loose.id].includes(id))
    );

  await apply().expect(200);
  expect(waitingIn(await day.lists())).toEqual(waitingIn(planned));
  const [added] = await day.scatter(1, { driverId: van.id });
  await undo().expect(200);
  before[0].push(added.id);
  expect(waitingIn(await day.lists())).toEqual(waitingIn(before));
});

test('undoing leaves in front a stop that its driver has put back', async ({
  day,
}) => {
  const [van] = day.drivers;
  const [first] = await day.scatter(1, { driverId: van.id });
  await day.work(van, first, 'start');
  const { apply, undo } = await planAfresh(day);
  const before = await day.lists();
  await apply().expect(200);
  await day.work(van, first, 'put_back');
  await undo().expect(200);
  expect(await day.lists()).toEqual(before);
});

test('undoing never takes a started task from its driver', async ({ day }) => {
  const { planned, apply, undo } = await planAfresh(day);
  await apply().expect(200);
  await day.work(day.drivers[1], { id: planned[1][0] }, 'start');
  const { body } = await undo().expect(409);
  expect(body.error.message).toContain('has been started');
  expect(await day.lists()).toEqual(planned);
});

test("another firm's plan does not exist, and a driver may not plan", async ({
  day,
}) => {
  const { id, van } = await planAfresh(day);
  const { admin } = await makeFirm(day.server, { drivers: 0 });
  await admin.post(`/plans/${id}/undo`).expect(404);
  await admin.post(`/plans/${id}/apply`).expect(404);
  await van.post(`/plans/${id}/apply`).expect(403);
});

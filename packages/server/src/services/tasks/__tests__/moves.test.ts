import { addDays, instantAt, type Move, type Task } from '@vanward/shared';
import fc from 'fast-check';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import type { Firm, Person } from '../../../../../../test/support/firm';
import { act, poll, readTask, tap } from '../../../../../../test/support/work';

const test = testWithFirm();

async function addStops(firm: Firm, titles: string, driverId: string | null) {
  const stops: Task[] = [];
  for (const title of titles)
    stops.push(await firm.addTask({ title, driverId }));
  return stops as [Task, Task, Task, Task];
}

const move = (person: Person, ...moves: Move[]) =>
  person.post('/moves', { moves });
const titlesOf = async (driver: Person) =>
  (await poll(driver)).tasks.map(task => task.title).join('');

test("reordering raises the route's version and no task's", async ({
  firm,
  admin,
  ana,
}) => {
  const [, b, c, d] = await addStops(firm, 'abcd', ana.id);
  const { body } = await move(admin, {
    tasks: [d, c],
    driverId: ana.id,
    beforeTaskId: b.id,
  }).expect(200);
  expect(await titlesOf(ana)).toBe('adcb');
  expect(body).toMatchObject({
    tasks: [{ version: 1 }, { version: 1 }],
    routes: [{ version: 5, measured: false }],
  });
});

test("tasks land at an exact place in another driver's route", async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const [a, , c] = await addStops(firm, 'abc', ana.id);
  const [, y] = await addStops(firm, 'xy', ben.id);
  await move(admin, {
    tasks: [c, a],
    driverId: ben.id,
    beforeTaskId: y.id,
  }).expect(200);
  expect([await titlesOf(ana), await titlesOf(ben)]).toEqual(['b', 'xcay']);
  expect(await readTask(admin, a)).toMatchObject({ version: 2, routeIndex: 2 });
});

test('one stale, misplaced or closed task stops every move', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const [a, b, c] = await addStops(firm, 'abc', ana.id);
  await act(admin, tap(c, 'cancel'));
  const good = { tasks: [a], driverId: ben.id };
  await move(admin, good, {
    tasks: [{ ...b, version: 0 }],
    driverId: null,
  }).expect(409);
  await move(admin, good, {
    tasks: [b],
    driverId: ana.id,
    beforeTaskId: a.id,
  }).expect(409);
  await move(admin, good, {
    tasks: [{ ...c, version: 2 }],
    driverId: null,
  }).expect(409);
  await move(admin, good, { tasks: [b], driverId: admin.id }).expect(422);
  const { routes } = await poll(admin);
  await admin
    .post('/moves', { moves: [good], routes: [{ ...routes[0], version: 1 }] })
    .expect(409);
  expect([await titlesOf(ana), await titlesOf(ben)]).toEqual(['abc', '']);
});

test('a task under way returns to assigned on a new day, and leaves an empty route', async ({
  firm,
  admin,
  ana,
}) => {
  const [a] = await addStops(firm, 'a', ana.id);
  await act(ana, tap(a, 'start'));
  const date = addDays(firm.today(), 3);
  const { body } = await move(admin, {
    tasks: [{ ...a, version: 2 }],
    driverId: ana.id,
    date,
  }).expect(200);
  expect(body.tasks).toMatchObject([{ date, state: 'assigned' }]);
  expect(body.routes).toMatchObject([
    { taskIds: [], distanceM: 0 },
    { date, taskIds: [a.id] },
  ]);
});

test('figures hold until a pin moves', async ({ firm, admin, ana }) => {
  const [a] = await addStops(firm, 'ab', ana.id);
  await expect
    .poll(async () => (await poll(admin)).routes[0].measured)
    .toBe(true);
  const edit = async (version: number, fields: object) =>
    (await admin.post('/moves', { edits: [{ id: a.id, version, fields }] }))
      .body.routes;
  expect(await edit(1, { notes: 'Ring twice' })).toMatchObject([
    { measured: true, version: 2 },
  ]);
  expect(await edit(2, { lat: 53 })).toMatchObject([
    { measured: false, version: 2 },
  ]);
});

test('after 200 random moves by two dispatchers at once, each task is in exactly one group', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const days = { from: firm.today(), to: addDays(firm.today(), 1) };
  await addStops(firm, 'abcdefghijkl', null);
  const wish = fc.record({
    picks: fc.uniqueArray(fc.nat(11), { minLength: 1, maxLength: 3 }),
    driverId: fc.constantFrom(ana.id, ben.id, null),
    date: fc.constantFrom(undefined, days.from, days.to),
    place: fc.nat(4),
  });
  async function dispatch(person: Person, seed: number) {
    const statuses = [];
    for (const { picks, driverId, date, place } of fc.sample(wish, {
      seed,
      numRuns: 100,
    })) {
      const board = await poll(person, days);
      const tasks = picks.map(index => board.tasks[index]!);
      const route = board.routes.find(
        found =>
          found.driverId === driverId && found.date === (date ?? tasks[0]!.date)
      );
      const beforeTaskId = route?.taskIds.filter(
        id => !tasks.some(task => task.id === id)
      )[place];
      statuses.push(
        (await move(person, { tasks, driverId, date, beforeTaskId })).status
      );
    }
    return statuses;
  }
  const colleague = await firm.addMember('dispatcher');
  const statuses = (
    await Promise.all([dispatch(admin, 1), dispatch(colleague, 2)])
  ).flat();
  expect(statuses.filter(status => status !== 200 && status !== 409)).toEqual(
    []
  );
  expect(
    statuses.filter(status => status === 200).length
  ).toBeGreaterThanOrEqual(100);

  const { tasks, routes } = await poll(admin, days);
  expect(tasks).toHaveLength(12);
  for (const { id, driverId, date, routeIndex, state } of tasks) {
    const places = routes.flatMap(route =>
      route.taskIds.flatMap((stop, index) =>
        stop === id ? [[route.driverId, route.date, index]] : []
      )
    );
    expect(places).toEqual(driverId ? [[driverId, date, routeIndex]] : []);
    expect(state).toBe(driverId ? 'assigned' : 'unassigned');
  }
  expect((await poll(ana)).tasks).toEqual(
    tasks.filter(task => task.driverId === ana.id)
  );
});

test('several tasks that are moved within their route take the order given, late or not', async ({
  firm,
  admin,
  ana,
}) => {
  const day = { driverId: ana.id, date: addDays(firm.today(), 1) };
  const at = (time: string) => instantAt(day.date, time, 'Europe/London');
  const a = await firm.addTask({ ...day, title: 'a', windowEnd: at('09:00') });
  const b = await firm.addTask({
    ...day,
    title: 'b',
    windowStart: at('15:00'),
  });
  await move(admin, { tasks: [b, a], driverId: ana.id }).expect(200);
  expect(await titlesOf(ana)).toBe('ba');
});

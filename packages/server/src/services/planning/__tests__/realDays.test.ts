// The days of a courier, a bakery and a repair firm, and what a van can carry through one.
import {
  clockTimeIn,
  MAX_ROUTE_STOPS,
  weekdayOf,
  type Proposal,
} from '@vanward/shared';
import { expect, vi } from 'vitest';
import { someOf } from '../../../../../../test/support/planning';
import { idsOf } from '../driverDays';
import {
  at,
  kindsOf,
  pair,
  placeAt,
  testInTown,
  TODAY,
  TOMORROW,
  type Day,
} from './inTown';

const test = testInTown();

const routeWith = ({ routes }: Proposal, { id }: { id: string }) =>
  routes.find(route => route.taskIds.includes(id));

async function atDepot(day: Day, profile: object, vans = day.drivers) {
  const depot = placeAt(day.houses[0]);
  const workHours = { start: '07:00', end: '15:00' };
  for (const van of vans)
    await day.equip(van, {
      startPlace: depot,
      endPlace: depot,
      workHours,
      ...profile,
    });
  return { driverIds: idsOf(vans) };
}

test('a courier’s 20 jobs each have one driver, who picks up first', async ({
  day,
}) => {
  await atDepot(day, { capacity: 3 });
  const [from, to] = [someOf(day.houses, 20, 1), someOf(day.houses, 20, 2)];
  const tasks = await day.add(
    from.flatMap((house, job) => pair({ ...house, load: 1 }, to[job]))
  );
  const plan = await day.plan();
  for (const drop of tasks.filter(task => task.pickupId)) {
    const { taskIds } = routeWith(plan, drop);
    expect(taskIds.slice(0, taskIds.indexOf(drop.id))).toContain(drop.pickupId);
  }
  await day.apply(plan);
  expect((await day.board()).flatMap(van => van.brokenLimits)).toEqual([]);
});

test('a drop stays with the courier who has made its pickup', async ({
  day,
}) => {
  const [holder, near] = day.drivers;
  await day.equip(near, { startPlace: placeAt(day.houses[2000]) });
  const [pickup, drop] = await day.add(
    pair({ ...day.houses[0], driverId: holder.id }, day.houses[2000])
  );
  await day.work(holder, pickup, 'start', 'arrive', 'complete');
  expect(routeWith(await day.plan({ scope: 'open' }), drop).driverId).toBe(
    holder.id
  );
  expect(
    (await day.offers(drop)).offers.map(offer => offer.obstacleCode)
  ).toEqual([null, 'goods_elsewhere', 'goods_elsewhere']);

  await day.edit(drop, { driverId: null });
  expect(routeWith(await day.plan(), drop).driverId).toBe(holder.id);
  expect((await day.plan({ driverIds: [near.id] })).leftOut).toMatchObject([
    { cause: 'no_goods', remedy: null },
  ]);
});

test('a bakery with too many crates allows reloads in one press, for that day only', async ({
  day,
}) => {
  await day.admin.patch('/organisation', { loadUnit: 'crates' }).expect(200);
  await atDepot(day, { capacity: 80 });
  await day.scatter(112, { load: 3, durationMin: 3 });
  const plan = await day.plan();
  const [group] = plan.leftOut;
  expect(plan.leftOut).toMatchObject([
    { title: '102 crates too many', remedy: { stopCount: 34 } },
  ]);
  expect(new Set(group.remedy.adjustments.map(({ kind }) => kind))).toEqual(
    new Set(['reloads'])
  );

  const remedied = await day.remedy(plan, group.taskIds);
  expect(remedied).toMatchObject({
    unplanned: [],
    adjustments: group.remedy.adjustments,
  });
  await day.apply(remedied);
  const board = await day.board();
  expect(board.flatMap(van => van.brokenLimits)).toEqual([]);
  expect(
    board.find(van => kindsOf(van.route).includes('reload')).driver
  ).toMatchObject({
    reloadMin: null,
    days: { [TODAY]: { reloadMin: 15 } },
  });
});

test('a repair firm’s gas jobs go to its gas engineer, and no urgent job is left out', async ({
  day,
}) => {
  const [engineer] = day.drivers;
  await atDepot(day, {});
  await day.equip(engineer, { skills: ['Gas'] });
  await day.scatter(25, { durationMin: 60 });
  const gas = await day.scatter(4, { durationMin: 45, skills: ['gas'] });
  const urgent = await day.scatter(5, { durationMin: 120, priority: 'urgent' });
  const [lift] = await day.scatter(1, { skills: ['Lifts'] });
  const plan = await day.plan();
  expect(
    new Set(gas.flatMap(task => routeWith(plan, task)?.driverId ?? []))
  ).toEqual(new Set([engineer.id]));
  expect(urgent.filter(task => !routeWith(plan, task))).toEqual([]);
  expect(plan.leftOut).toMatchObject([
    { cause: 'no_hours' },
    { title: 'No chosen driver has the skill Lifts', taskIds: [lift.id] },
  ]);
  const remedied = await day.remedy(plan, plan.leftOut[0].taskIds);
  expect(gas.map(task => routeWith(remedied, task).driverId)).toEqual(
    Array(4).fill(engineer.id)
  );
});

test('each driver works that date’s hours, and one who is off can be called in', async ({
  day,
}) => {
  const [late, dated, off] = day.drivers;
  await atDepot(day, {});
  const weekdays = {
    [weekdayOf(TOMORROW)]: { workHours: { start: '12:00', end: '16:00' } },
  };
  for (const van of [late, dated]) await day.equip(van, { weekdays });
  await day.equip(off, { skills: ['gas'] });
  const setDay = ({ id }, exception) =>
    day.admin.put(`/members/${id}/days/${TOMORROW}`, exception).expect(200);
  await setDay(dated, { workHours: { start: '17:00', end: '21:00' } });
  await setDay(off, { off: true });
  await day.scatter(8, { date: TOMORROW, driverId: off.id, durationMin: 30 });
  const [gas] = await day.scatter(1, { date: TOMORROW, skills: ['gas'] });

  const plan = await day.plan({ date: TOMORROW, scope: 'open' });
  const firstHours = plan.routes.map(
    ({ arrivals: [first] }) =>
      first && clockTimeIn(first.at, 'Europe/London').slice(0, 2)
  );
  expect(firstHours).toEqual(['12', '17', undefined]);
  expect(plan.routes[2].off).toBe(true);
  expect(plan.leftOut).toMatchObject([
    {
      cause: 'day_off',
      remedy: { adjustments: [{ kind: 'call_in', driverId: off.id }] },
    },
  ]);
  expect(await day.offers(gas)).toMatchObject({
    nobody: { code: 'skills_missing' },
    offers: [
      { obstacle: 'The driver lacks the skill gas' },
      {},
      { obstacleCode: 'day_off' },
    ],
  });
  expect(
    (await day.plan({ date: TOMORROW, driverIds: [off.id] })).leftOut
  ).toMatchObject([{ cause: 'day_off' }]);
  await day.apply(await day.remedy(plan, [gas.id]));
  expect((await day.board(TOMORROW))[2]).toMatchObject({
    tasks: [{ id: gas.id }],
    brokenLimits: [],
  });
});

test.for(['unassigned', 'open'] as const)(
  'a stop that stays with a driver who is off goes to no other, in a plan of %s tasks',
  async (scope, { day }) => {
    const [off] = day.drivers;
    await day.admin
      .put(`/members/${off.id}/days/${TOMORROW}`, { off: true })
      .expect(200);
    const [kept] = await day.scatter(1, {
      date: TOMORROW,
      driverId: off.id,
      locked: scope === 'open',
    });
    await day.scatter(1, { date: TOMORROW }, 2);

    const plan = await day.plan({ date: TOMORROW, scope });
    expect(
      plan.routes.filter(route => route.taskIds.includes(kept.id))
    ).toMatchObject([{ driverId: off.id }]);
    expect(plan).toMatchObject({ after: { stopCount: 2 }, unplanned: [] });
    await day.apply(plan);
  }
);

test('a van that holds 50 drops 40 by 09:00 and collects 40 at 11:00', async ({
  day,
}) => {
  const request = await atDepot(day, { capacity: 50 }, day.drivers.slice(0, 1));
  await day.scatter(1, { load: 40, windowEnd: at('09:00') });
  await day.scatter(
    1,
    { load: 40, type: 'pickup', windowStart: at('11:00') },
    2
  );
  expect(await day.plan(request)).toMatchObject({
    unplanned: [],
    routes: [
      {
        peakLoad: { load: 40 },
        capacity: 50,
        schedule: [{}, { aboard: { load: 40 } }, { kind: 'end' }],
      },
    ],
  });
});

test('at midday, new deliveries join a trip only while it fits the van, or else follow a reload', async ({
  day,
}) => {
  const [van] = day.drivers;
  const request = await atDepot(day, { capacity: 30 }, [van]);
  const morning = await day.scatter(3, { load: 8, driverId: van.id });
  day.server.clock.set(at('12:00'));
  for (const task of morning.slice(0, 2))
    await day.work(van, task, 'start', 'arrive', 'complete');
  const [fresh] = await day.scatter(10, { load: 3 });
  expect((await day.plan(request)).unplanned).toHaveLength(8);

  await day.equip(van, { reloadMin: 10 });
  const [offer] = (await day.offers(fresh)).offers.filter(
    ({ driverId }) => driverId === van.id
  );
  expect(kindsOf(offer.change.orders[0])).toEqual([
    'task',
    'task',
    'task',
    'reload',
    'task',
  ]);
  const [route] = (await day.plan({ ...request, scope: 'open' })).routes;
  expect(route.taskIds.slice(0, 3)).toEqual(idsOf(morning));
  expect(kindsOf(route).slice(3)).toEqual([
    'reload',
    ...Array(10).fill('task'),
  ]);
});

test('locked stops stay although they are late and overload the van, and are marked', async ({
  day,
}) => {
  const [van] = day.drivers;
  await day.equip(van, {
    capacity: 40,
    workHours: { start: '08:00', end: '16:00' },
  });
  const [task] = await day.scatter(1, {
    load: 45,
    windowEnd: at('07:00'),
    driverId: van.id,
    locked: true,
  });
  expect(
    routeWith(await day.plan({ scope: 'open' }), task).brokenLimits
  ).toEqual([
    { code: 'over_capacity', amount: 5 },
    { code: 'late', taskId: task.id, amount: 3600 },
  ]);
});

test('a depot is one place, and tasks at one door are served in one visit', async ({
  day,
}) => {
  await atDepot(day, {});
  const others = await day.scatter(12);
  const flats = await day.add(Array(3).fill(day.houses[700]));
  const solved = vi.spyOn(day.server.context.solver, 'plan');
  const plan = await day.plan();
  const { vehicles } = solved.mock.calls[0][0].problem;
  expect(vehicles).toEqual(Array(3).fill(vehicles[0]));
  const { taskIds } = routeWith(plan, flats[0]);
  const first = taskIds.findIndex(id => !idsOf(others).includes(id));
  expect(taskIds.slice(first, first + 3).sort()).toEqual(idsOf(flats).sort());
});

test('a plan is refused once a van has left with other goods than it planned', async ({
  day,
}) => {
  const [van] = day.drivers;
  const request = await atDepot(day, { reloadMin: 10 }, [van]);
  const [first] = await day.scatter(1, { load: 1, driverId: van.id });
  await day.scatter(2, { load: 1 });
  const { id } = await day.plan(request);
  await day.work(van, first, 'start');
  const { body } = await day.admin.post(`/plans/${id}/apply`).expect(409);
  expect(body.error.message).toContain('has left the depot');
});

test('an applied plan can still be remedied, and Undo keeps what a colleague has set since', async ({
  day,
}) => {
  const [van] = day.drivers;
  const request = await atDepot(day, { capacity: 10 }, [van]);
  const [planned] = await day.scatter(2);
  const [piano] = await day.scatter(1, { load: 20 });
  const plan = await day.plan(request);
  await day.admin
    .post(`/plans/${plan.id}/remedy`, { taskIds: [planned.id] })
    .expect(422);
  await day.apply(plan);
  const [newcomer] = await day.scatter(1, {}, 9);

  const remedied = await day.remedy(plan, [piano.id]);
  expect([piano, newcomer].map(task => !!routeWith(remedied, task))).toEqual([
    true,
    false,
  ]);
  await day.apply(remedied);
  await day.admin
    .put(`/members/${van.id}/days/${TODAY}`, { capacity: 20, maxDayMin: 300 })
    .expect(200);
  await day.undo(remedied);
  await day.undo(plan);
  const [{ driver, tasks }] = await day.board();
  expect([driver.days, tasks]).toEqual([{ [TODAY]: { maxDayMin: 300 } }, []]);
});

test('no route is planned past the most stops that it may have', async ({
  day,
}) => {
  const [full, far] = day.drivers;
  const door = { ...day.houses[0], durationMin: 0 };
  await day.equip(far, { startPlace: placeAt(day.houses[2000]) });
  await day.add(
    Array(MAX_ROUTE_STOPS - 2).fill({ ...door, driverId: full.id })
  );
  await day.add(Array(5).fill(door));
  const goal = 'least_driving';
  const both = await day.plan({ goal, driverIds: [full.id, far.id] });
  expect(both.routes.map(route => route.taskIds.length)).toEqual([
    MAX_ROUTE_STOPS,
    3,
  ]);
  expect(
    (await day.plan({ goal, driverIds: [full.id] })).leftOut
  ).toMatchObject([{ cause: 'route_full', taskIds: { length: 3 } }]);
});

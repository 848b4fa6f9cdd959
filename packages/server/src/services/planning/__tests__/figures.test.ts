// The figures that follow each change of a route, and the prices quoted before one.
import { describe, expect, vi } from 'vitest';
import { makeFirm } from '../../../../../../test/support/firm';
import { act, tap } from '../../../../../../test/support/work';
import { RouteMeasurer } from '../measuring/RouteMeasurer';
import { idsOf } from '../driverDays';
import { at, placeAt, testInTown, TODAY, TOMORROW } from './inTown';

const test = testInTown();

describe('a route is measured', () => {
  test('from the start place to the end place, without cancelled stops', async ({
    day,
  }) => {
    const [van] = day.drivers;
    const [first, cancelled, last] = await day.scatter(3, { driverId: van.id });
    const plain = await day.routeOf(van);
    expect(plain.legs.map(leg => leg.distanceM > 0)).toEqual([
      false,
      true,
      true,
    ]);

    const depot = placeAt(day.houses[0]);
    await day.equip(van, { startPlace: depot, endPlace: depot });
    await day.work(day.admin, cancelled, 'cancel');
    const { legs, distanceM, polyline } = await day.server.context.roads.route(
      [depot, first, last, depot],
      'car'
    );
    expect(await day.routeOf(van)).toMatchObject({
      distanceM,
      polyline,
      estimated: false,
      legs: [
        { taskId: first.id, ...legs[0] },
        { taskId: last.id, ...legs[1] },
      ],
    });
  });

  test('again without a stop that fails before anyone drives to it', async ({
    day,
  }) => {
    const [van] = day.drivers;
    const [first, failed, last] = await day.scatter(3, { driverId: van.id });
    await day.routeOf(van);
    await act(day.admin, tap(failed, 'fail', { reason: 'Shut' }));
    expect((await day.routeOf(van)).legs.map(leg => leg.taskId)).toEqual(
      idsOf([first, last])
    );
  });

  test('again if a pin moves meanwhile', async ({ day }) => {
    const [van] = day.drivers;
    const { roads } = day.server.context;
    const adding = day.scatter(2, { driverId: van.id });
    vi.spyOn(roads, 'route').mockImplementationOnce(async (...question) => {
      await day.edit((await adding)[1], day.houses[40]);
      return roads.route(...question);
    });
    const [first] = await adding;
    const { distanceM } = await day.routeOf(van);
    expect(await roads.route([first, day.houses[40]], 'car')).toMatchObject({
      distanceM,
    });
  });

  test('by one process only, while the others take the rest', async ({
    day,
  }) => {
    const [van, other] = day.drivers;
    const { context } = day.server;
    const route = vi.fn(context.roads.route);
    let measuredMeanwhile;
    vi.spyOn(context.roads, 'route').mockImplementationOnce(
      async (...question) => {
        const second = new RouteMeasurer({ ...context, roads: { route } });
        await day.scatter(3, { driverId: other.id, date: TOMORROW });
        measuredMeanwhile = await day.routeOf(other, TOMORROW);
        await second.close();
        return context.roads.route(...question);
      }
    );
    await day.scatter(2, { driverId: van.id });
    expect((await day.routeOf(van)).legs).toHaveLength(2);
    expect(measuredMeanwhile.legs).toHaveLength(3);
    expect(route.mock.calls.map(([points]) => points.length)).toEqual([3]);
  });

  test('although another fails, which the next process to start then measures', async ({
    day,
  }) => {
    const [van, bicycle] = day.drivers;
    const { context } = day.server;
    const healthy = { ...context.roads };
    vi.spyOn(context.roads, 'route').mockImplementation((points, vehicle) =>
      vehicle === 'bicycle'
        ? Promise.reject(new Error('Down'))
        : healthy.route(points, vehicle)
    );
    await day.equip(bicycle, { vehicle: 'bicycle' });
    await day.scatter(2, { driverId: bicycle.id });
    await day.scatter(2, { driverId: van.id, date: TOMORROW });
    expect((await day.routeOf(van, TOMORROW)).distanceM).toBeGreaterThan(0);

    const second = new RouteMeasurer({ ...context, roads: healthy });
    expect((await day.routeOf(bicycle)).distanceM).toBeGreaterThan(0);
    await second.close();
  });
});

describe('a price', () => {
  test('is what the move then adds', async ({ day }) => {
    const [van] = day.drivers;
    const stops = await day.scatter(4, { driverId: van.id });
    const [task] = await day.scatter(1);
    const before = await day.routeOf(van);
    const { body } = await day.admin
      .post('/routes/prices', {
        driverId: van.id,
        date: TODAY,
        taskIds: [task.id],
      })
      .expect(200);
    expect(body.prices.map(price => price.beforeTaskId)).toEqual([
      ...idsOf(stops),
      null,
    ]);

    const { beforeTaskId, addedS } = body.prices[2];
    await day.admin
      .post('/moves', {
        moves: [{ tasks: [task], driverId: van.id, beforeTaskId }],
      })
      .expect(200);
    const after = await day.routeOf(van);
    expect(Math.abs(after.durationS - before.durationS - addedS)).toBeLessThan(
      30
    );
  });

  test('names the stops that it makes late', async ({ day }) => {
    const [van] = day.drivers;
    await day.equip(van, { workHours: { start: '08:00', end: '17:00' } });
    const [urgent] = await day.scatter(1, {
      driverId: van.id,
      windowEnd: at('08:30'),
    });
    const [long] = await day.scatter(
      1,
      { driverId: van.id, durationMin: 60 },
      2
    );
    const { body } = await day.admin
      .post('/routes/prices', {
        driverId: van.id,
        date: TODAY,
        taskIds: [long.id],
      })
      .expect(200);
    expect(body.prices).toMatchObject([
      { beforeTaskId: urgent.id, lateTaskIds: [urgent.id] },
      { beforeTaskId: null, lateTaskIds: [], addedS: 0 },
    ]);
  });

  test("offers each driver's cheapest place, at the price of a drop there", async ({
    day,
  }) => {
    const [car, bicycle, third] = day.drivers;
    const depot = placeAt(day.houses[0]);
    await day.equip(car, { startPlace: depot, endPlace: depot });
    await day.equip(bicycle, { vehicle: 'bicycle' });
    await day.scatter(7, { driverId: car.id });
    await day.scatter(6, { driverId: bicycle.id });
    await day.scatter(5, { driverId: third.id });
    const [task] = await day.scatter(1);

    const { body } = await day.admin.get(`/tasks/${task.id}/best-drivers`);
    expect(body).toMatchObject({ estimated: false, offers: { length: 3 } });
    for (const { driverId, beforeTaskId, addedS } of body.offers) {
      const drops = await day.admin.post('/routes/prices', {
        driverId,
        date: TODAY,
        taskIds: [task.id],
      });
      const [cheapest] = drops.body.prices.sort((a, b) => a.addedS - b.addedS);
      expect(beforeTaskId).toBe(cheapest.beforeTaskId);
      expect(Math.abs(addedS - cheapest.addedS)).toBeLessThan(5);
    }
  });

  test('ranks the drivers, and those whom the task does not fit come last', async ({
    day,
  }) => {
    const [small, far, near] = day.drivers;
    await day.equip(small, { startPlace: placeAt(day.houses[0]), capacity: 3 });
    await day.equip(far, { startPlace: placeAt(day.houses[2500]) });
    await day.equip(near, { startPlace: placeAt(day.houses[1]) });
    const [task] = await day.add([{ ...day.houses[0], load: 5 }]);
    const { body } = await day.admin
      .get(`/tasks/${task.id}/best-drivers`)
      .expect(200);
    expect(body.offers).toMatchObject([
      { driverId: near.id, obstacle: null },
      { driverId: far.id, obstacle: null },
      {
        driverId: small.id,
        obstacle: '2 over capacity',
        obstacleCode: 'over_capacity',
      },
    ]);

    const { admin, drivers } = await makeFirm(day.server);
    await admin.get(`/tasks/${task.id}/best-drivers`).expect(404);
    await admin
      .post('/routes/prices', {
        driverId: drivers[0].id,
        date: TODAY,
        taskIds: [task.id],
      })
      .expect(404);
  });
});

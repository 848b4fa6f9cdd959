import { randomUUID } from 'node:crypto';
import { DAY_MS, type LocationPoint } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm, type Person } from '../../../../../../test/support/firm';
import type { TestServer } from '../../../../../../test/support/server';
import {
  act,
  minutesBefore,
  poll,
  readTask,
  tap,
  wholeStop,
} from '../../../../../../test/support/work';
import { locationPoints, positions } from '../../../db/schema';
import { inTransaction } from '../../../db/database';
import { identifyCaller } from '../../accounts/sessions';
import { receiveActions } from '../../actions/receive';
import { eraseLocations, sweepExpiredPoints } from '../erase';
import { receivePoints } from '../points';
import { settleTrail } from '../../rows/trailRows';

const test = testWithFirm();

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;
const point = (at: string, metresNorth = 0) => ({
  id: randomUUID(),
  at,
  lat: 52 + metresNorth / METRES_PER_DEGREE,
  lng: -1,
  accuracyM: 8,
});
const send = (driver: Person, ...points: LocationPoint[]) =>
  driver.post('/locations', { points }).expect(204);
const shift = async (driver: Person, onShift: boolean, at: string) =>
  (await driver.put('/shift', { onShift, at }).expect(200)).body;

async function storedTimes({ context }: TestServer, driver: Person) {
  const rows = await context.db
    .select()
    .from(locationPoints)
    .where(eq(locationPoints.memberId, driver.id))
    .orderBy(locationPoints.at);
  return rows.map(row => row.at.toISOString());
}

test('only points taken on shift are stored, also once the shift is over', async ({
  server,
  ana,
  ago,
}) => {
  await send(ana, point(ago(45)));
  expect(await shift(ana, true, ago(50))).toMatchObject({
    id: ana.id,
    onShift: true,
  });
  await shift(ana, false, ago(40));
  await send(
    ana,
    ...[51, 50, 44, 40, 39, -1].map(minutes => point(ago(minutes)))
  );
  await send(ana);
  expect(await storedTimes(server, ana)).toEqual([50, 44, 40].map(ago));
});

test('shift changes count by their time, not by their arrival', async ({
  server,
  ana,
  ago,
}) => {
  await shift(ana, true, ago(50));
  await send(ana, point(ago(45)), point(ago(35), 500));
  expect(await shift(ana, false, ago(40))).toMatchObject({
    onShift: false,
    lastFixAt: ago(45),
    lastLat: 52,
  });
  expect(await shift(ana, true, ago(50))).toMatchObject({ onShift: false });
  expect(await storedTimes(server, ana)).toEqual([ago(45)]);
  expect(
    await server.context.db
      .select()
      .from(positions)
      .where(eq(positions.memberId, ana.id))
  ).toMatchObject([{ stillLat: 52, stillLng: -1 }]);
});

test('a phone that has lost the time can still end and start a shift', async ({
  ana,
  ago,
}) => {
  await shift(ana, true, ago(50));
  for (const onShift of [false, true, false])
    expect(await shift(ana, onShift, '1970-01-01T00:05:00Z')).toMatchObject({
      onShift,
    });
});

test('late, repeated and shuffled points give the figures of prompt ones', async ({
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const points = [31, 30, 27, 24, 20, 19].map((minutes, index) =>
    point(ago(minutes), index * 500)
  );
  const [prompt, late] = [
    await firm.addTask({ driverId: ana.id }),
    await firm.addTask({ driverId: ben.id }),
  ];
  for (const driver of [ana, ben]) await shift(driver, true, ago(60));
  await send(ana, ...points);
  await act(ana, ...wholeStop(prompt, ago));
  await act(ben, ...wholeStop(late, ago));
  for (const index of [4, 0, 2, 5, 2, 3, 1])
    await send(ben, points[index]!, points[index]!);
  const [first, second] = [
    await readTask(admin, prompt),
    await readTask(admin, late),
  ];
  expect([first.metrics.distanceM, second.metrics.distanceM]).toEqual([
    1500, 1500,
  ]);
  expect(second).toMatchObject({
    version: first.version,
    paths: [first.paths[0]],
  });
});

test('points that race the arrival are counted', async ({ firm, ana, ago }) => {
  await shift(ana, true, ago(100));
  for (let minutes = 90; minutes > 0; minutes -= 6) {
    const task = await firm.addTask({ driverId: ana.id });
    const [from, until] = [ago(minutes), ago(minutes - 2)];
    await act(ana, tap(task, 'start', { at: from }));
    await Promise.all([
      act(
        ana,
        tap(task, 'arrive', { at: until }),
        tap(task, 'complete', { at: until })
      ),
      send(ana, point(from)).then(() => send(ana, point(until, 700))),
    ]);
    expect((await readTask(ana, task)).metrics.distanceM).toBe(700);
  }
});

test('steps that arrive together are each measured from their own points', async ({
  server,
  ago,
}) => {
  const stops = [];
  for (const metres of [300, 700, 1100]) {
    const { drivers, addTask } = await makeFirm(server);
    const driver = drivers[0]!;
    const task = await addTask({ driverId: driver.id });
    const startedAt = ago(metres / 100);
    await shift(driver, true, ago(60));
    await act(driver, tap(task, 'start', { at: startedAt }));
    await send(driver, point(startedAt), point(ago(2), metres));
    const { actor } = await identifyCaller(server.context, driver.token);
    stops.push({ driver, actor, task });
  }
  await Promise.all(
    stops.map(({ actor, task }) =>
      receiveActions(server.context, actor, [
        tap(task, 'arrive', { at: ago(1) }),
      ])
    )
  );
  expect(
    await Promise.all(stops.map(({ driver, task }) => readTask(driver, task)))
  ).toMatchObject([
    { state: 'arrived', metrics: { distanceM: 300, driveSeconds: 120 } },
    { state: 'arrived', metrics: { distanceM: 700, driveSeconds: 360 } },
    { state: 'arrived', metrics: { distanceM: 1100, driveSeconds: 600 } },
  ]);
});

test('a drive under way shows its distance so far', async ({
  firm,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  await shift(ana, true, ago(10));
  await act(ana, tap(task, 'start', { at: ago(5) }));
  await send(ana, point(ago(4)), point(ago(3), 400));
  expect((await readTask(ana, task)).metrics).toMatchObject({
    driveSeconds: null,
    distanceM: 400,
  });
});

test('the position moves only forward in time, and never into the future', async ({
  admin,
  ana,
  ago,
}) => {
  await shift(ana, true, ago(60));
  const { cursor } = await poll(admin);
  await send(ana, point(ago(5)));
  await send(ana, point(ago(9), 900));
  expect((await poll(admin, { cursor })).positions).toMatchObject([
    { memberId: ana.id, lat: 52, at: ago(5) },
  ]);
  await send(ana, point(ago(-600)));
  const { positions, serverTime } = await poll(admin, { cursor });
  expect(ago(1) < positions[0]!.at && positions[0]!.at <= serverTime).toBe(
    true
  );
});

test('a point is stored once, even if it first came from the future', async ({
  server,
  ana,
  ago,
}) => {
  await shift(ana, true, ago(60));
  const points = [point(ago(5)), point(ago(5), 10), point(ago(-10))];
  await send(ana, ...points, ...points);
  const stored = await storedTimes(server, ana);
  expect(stored).toHaveLength(3);
  for (const minutesOn of [1, 20]) {
    server.clock.set(ago(-minutesOn));
    await send(ana, ...points);
    expect(await storedTimes(server, ana)).toEqual(stored);
  }
});

test('a parked van is told from a crawling one', async ({
  admin,
  ana,
  ago,
}) => {
  const stillSince = async () => (await poll(admin)).positions[0]!.stillSince;
  await shift(ana, true, ago(60));
  await send(ana, point(ago(20), -500), point(ago(19)), point(ago(18), 5));
  await send(ana, point(ago(17), 30));
  expect(await stillSince()).toBe(ago(19));
  await send(ana, point(ago(16), 60));
  expect(await stillSince()).toBe(ago(16));
  await send(ana, point(ago(15), 900), point(ago(14), 60));
  expect(await stillSince()).toBe(ago(14));
});

test('uploads that arrive together are stored as they would be one by one', async ({
  server,
  ago,
}) => {
  const { admin, drivers, organisation } = await makeFirm(server, {
    drivers: 4,
  });
  for (const driver of drivers) await shift(driver, true, ago(600));
  const upload = (driver: Person, points: LocationPoint[]) =>
    receivePoints(
      server.context,
      { orgId: organisation.id, memberId: driver.id },
      points
    );
  const walk = fc.array(
    fc.record({
      metres: fc.constantFrom(0, 25, 60, 900),
      speedMps: fc.option(fc.double({ min: 0, max: 40, noNaN: true })),
    }),
    { maxLength: 4 }
  );
  let minutes = 600;
  await fc.assert(
    fc.asyncProperty(fc.tuple(walk, walk), async walks => {
      const uploads = walks.map(steps =>
        steps.map(({ metres, speedMps }) => ({
          ...point(ago(--minutes), metres),
          speedMps,
        }))
      );
      await Promise.all(
        uploads.map((points, index) => upload(drivers[index]!, points))
      );
      for (const [index, points] of uploads.entries()) {
        await upload(drivers[index + 2]!, points);
        const { positions } = await poll(admin);
        const [shared, alone] = [index, index + 2].map(which => ({
          ...positions.find(({ memberId }) => memberId === drivers[which]!.id),
          memberId: null,
        }));
        expect(shared).toEqual(alone);
        const memberId = drivers[index]!.id;
        expect(
          await server.context.db
            .select()
            .from(locationPoints)
            .where(eq(locationPoints.memberId, memberId))
        ).toEqual(
          expect.arrayContaining(
            points.map(sent => ({
              ...sent,
              memberId,
              at: new Date(sent.at),
              retimed: false,
            }))
          )
        );
      }
    }),
    { seed: 8, numRuns: 20 }
  );
});

test('an upload that the database rejects fails alone, and extreme values are stored', async ({
  server,
  firm,
  ana,
  ben,
  ago,
}) => {
  const upload = ({ id }: Person, ...points: LocationPoint[]) =>
    receivePoints(
      server.context,
      { orgId: firm.organisation.id, memberId: id },
      points
    );
  for (const driver of [ana, ben]) await shift(driver, true, ago(60));
  const tiny = Number.MIN_VALUE;
  const outcomes = await Promise.allSettled([
    upload(ana, { ...point(ago(5)), id: 'no id' }),
    upload(
      ben,
      { ...point(ago(5)), accuracyM: tiny, speedMps: tiny },
      { ...point(ago(4)), lat: 90, lng: -180 },
      point('0000-01-01T00:00:00Z')
    ),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
  expect(await storedTimes(server, ben)).toEqual([ago(5), ago(4)]);
});

test("points wait for a drive that is being measured, and hold up nobody else's", async ({
  server,
  firm,
  ana,
  ben,
  ago,
}) => {
  const { context } = server;
  const upload = ({ id }: Person) =>
    receivePoints(context, { orgId: firm.organisation.id, memberId: id }, [
      point(ago(5)),
    ]);
  for (const driver of [ana, ben]) await shift(driver, true, ago(60));
  const { waiting } = await inTransaction(context.db, async tx => {
    await settleTrail(tx, ana.id, context.clock.now());
    const waiting = upload(ana);
    await upload(ben);
    expect(await storedTimes(server, ana)).toEqual([]);
    return { waiting };
  });
  await waiting;
  for (const driver of [ana, ben])
    expect(await storedTimes(server, driver)).toEqual([ago(5)]);
});

test('a driver sees their own trail by shift, and when it goes', async ({
  server,
}) => {
  server.clock.set('2027-06-01T12:00:00Z');
  const ago = minutesBefore(server.clock.now());
  const driver = (await makeFirm(server)).drivers[0]!;
  for (const minutes of [50, 40, 30])
    await shift(driver, minutes !== 40, ago(minutes));
  await send(
    driver,
    ...[45, 44, 25, 24].map(minutes => point(ago(minutes), minutes * 10))
  );
  const { body } = await driver.get('/me/trail?date=2027-06-01').expect(200);
  expect(body).toEqual({
    paths: [expect.any(String), expect.any(String)],
    pointCount: 4,
    deletedOn: '2027-08-30',
  });
});

test.for(['expire', 'are erased'])(
  'figures stay when the points %s',
  async (fate, { server, firm, admin, ana, ago }) => {
    const task = await firm.addTask({ driverId: ana.id });
    await admin
      .patch('/organisation', { locationRetentionDays: 2 })
      .expect(200);
    await shift(ana, true, ago(60));
    await send(ana, point(ago(29)), point(ago(25), 800));
    await act(
      ana,
      tap(task, 'start', { at: ago(30) }),
      tap(task, 'fail', { at: ago(20), reason: 'Shut' })
    );
    server.clock.advance(DAY_MS);
    await sweepExpiredPoints(server.context);
    expect(await storedTimes(server, ana)).toHaveLength(2);

    server.clock.advance(DAY_MS);
    await (fate === 'expire'
      ? sweepExpiredPoints(server.context)
      : eraseLocations(server.context.db, ana.id));
    expect(await storedTimes(server, ana)).toEqual([]);
    expect((await poll(admin)).positions).toEqual([]);
    expect(await act(admin, tap(task, 'cancel', { version: 3 }))).toEqual([
      'applied',
    ]);
    expect(await readTask(admin, task)).toMatchObject({
      paths: [],
      metrics: { driveSeconds: 600, distanceM: 800 },
    });
  }
);

// Figures by driver, reason, rating, plan and client, and the visits that each opens.
import {
  addDays,
  MINUTE_MS,
  taskOrderSchema,
  toIso,
  toMillis,
} from '@vanward/shared';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { writeYear } from '../../../../../../bench/analytics/madeUpYear';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm, type Firm } from '../../../../../../test/support/firm';
import {
  act,
  editTask,
  tap,
  wholeStop,
} from '../../../../../../test/support/work';
import { ratings, visits } from '../../../db/schema';
import { selectPage } from '../selectPage';

const test = testWithFirm();

const yearOf = (firm: Firm) => ({
  from: addDays(firm.today(), -365),
  to: firm.today(),
});

const read = async (firm: Firm, path: string, query = {}) =>
  (
    await firm.admin
      .get(`/analytics${path}`)
      .query({ ...yearOf(firm), ...query })
      .expect(200)
  ).body;

const DEPOT = { address: 'The depot', lat: 52, lng: -1 };

test('a visit keeps the plan of the moment that its van set out, whatever changes later', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  server.clock.set(`${addDays(firm.today(), 1)}T09:00:00Z`);
  const start = server.clock.now().getTime();
  const at = (minutes: number) => toIso(start + minutes * MINUTE_MS);
  await admin.patch(`/members/${ana.id}`, { startPlace: DEPOT }).expect(200);
  const add = (title: string, rest = {}) =>
    firm.addTask({
      title,
      driverId: ana.id,
      ...DEPOT,
      durationMin: 10,
      ...rest,
    });
  const first = await add('A');
  const second = await add('B', { durationMin: 20 });
  const third = await add('C', { windowStart: at(120), windowEnd: at(180) });
  const listed = async () =>
    (await read(firm, '/tasks', { sort: 'title', direction: 'ascending' }))
      .tasks;

  await act(ana, tap(first, 'start', { at: at(0) }));
  await expect
    .poll(async () => (await listed())[0].plannedArrivalAt)
    .toBe(at(0));
  await editTask(admin, second, { durationMin: 45 });
  const extra = await add('D');

  server.clock.set(at(200));
  const work = (task: typeof first, arrived: number, done: number) => [
    tap(task, 'arrive', { at: at(arrived) }),
    tap(task, 'complete', { at: at(done) }),
  ];
  await act(
    ana,
    ...work(first, 5, 40),
    tap(second, 'start', { at: at(40) }),
    ...work(second, 50, 60),
    tap(third, 'start', { at: at(60) }),
    ...work(third, 70, 130),
    tap(extra, 'start', { at: at(130) }),
    ...work(extra, 140, 150)
  );

  expect(await listed()).toMatchObject([
    { delaySeconds: 300, plannedDoorSeconds: 600, doorSeconds: 2100 },
    { plannedArrivalAt: at(10), delaySeconds: 2400, plannedDoorSeconds: 1200 },
    { plannedArrivalAt: at(120), delaySeconds: 0, doorSeconds: 600 },
    { plannedArrivalAt: null, delaySeconds: null },
  ]);
  const { arrivals, door } = await read(firm, '/plan');
  expect(arrivals.map(band => band.visits)).toEqual([0, 2, 0, 1, 0]);
  expect(door).toEqual({
    visits: 3,
    plannedSeconds: 2400,
    actualSeconds: 3300,
  });
});

test('a day sent in one go, and driven out of order, is planned from its first Start', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  await admin.patch(`/members/${ana.id}`, { startPlace: DEPOT }).expect(200);
  const stop = { driverId: ana.id, lat: 52.02, lng: -1, durationMin: 10 };
  const later = await firm.addTask({ title: 'B', ...stop });
  const sooner = await firm.addTask({ title: 'A', ...stop });
  await act(
    ana,
    ...wholeStop(sooner, minutes => ago(minutes + 30)),
    ...wholeStop(later, ago)
  );

  const listed = () =>
    read(firm, '/tasks', {
      only: 'planned',
      sort: 'title',
      direction: 'ascending',
    });
  await expect.poll(async () => (await listed()).total).toBe(2);
  const [a, b] = (await listed()).tasks;
  expect(a.plannedDriveSeconds).toBeGreaterThan(60);
  expect(toMillis(a.plannedArrivalAt)).toBe(
    toMillis(ago(60)) + a.plannedDriveSeconds * 1000
  );
  expect(toMillis(b.plannedArrivalAt)).toBe(
    toMillis(a.plannedArrivalAt) + 10 * MINUTE_MS
  );
});

test('a mistake is not delivered or rated, and reasons and names are grouped however they were typed', async ({
  server,
  firm,
  ana,
  ben,
  ago,
}) => {
  const wrong = await firm.addTask({
    driverId: ana.id,
    clientName: 'Mill Cafe',
  });
  const right = await firm.addTask({
    driverId: ben.id,
    clientName: 'mill cafe',
  });
  await act(ana, ...wholeStop(wrong, ago));
  await act(ben, ...wholeStop(right, ago));
  await server.context.db.insert(ratings).values(
    [wrong, right].map(({ id, driverId, date }, index) => ({
      orgId: firm.organisation.id,
      taskId: id,
      visitNumber: 1,
      driverId,
      date,
      stars: 1 + 3 * index,
      comment: '',
      ratedAt: new Date(),
    }))
  );
  expect(
    await act(ana, tap(wrong, 'mistake', { reason: 'Wrong door' }))
  ).toEqual(['applied']);
  for (const reason of [
    'Nobody there',
    'nobody there, left a card',
    'Flat tyre.',
    'flat tyre',
    'Nobody there. Dog',
    'Niemand angetroffen im Laden',
  ])
    await act(
      ana,
      tap(await firm.addTask({ driverId: ana.id }), 'fail', { reason })
    );

  expect((await read(firm, '/drivers')).drivers).toMatchObject([
    { name: 'Ana', completed: 0, failed: 6, meanStars: null, days: 1 },
    {
      name: 'Ben',
      completed: 1,
      meanStars: 4,
      meanDriveSeconds: 600,
      meanDoorSeconds: 360,
    },
  ]);
  expect((await read(firm, '/ratings')).ratings.map(row => row.visits)).toEqual(
    [0, 1, 0, 0, 0]
  );
  for (const only of ['rated', 'completed'])
    expect((await read(firm, '/tasks', { only })).tasks).toMatchObject([
      { id: right.id, rating: { stars: 4 } },
    ]);
  expect((await read(firm, '/failures')).reasons).toEqual([
    { reason: 'Nobody there', visits: 4 },
    { reason: 'Flat tyre', visits: 2 },
  ]);
  expect((await read(firm, '/clients')).clients).toEqual([
    {
      clientId: null,
      name: 'Mill Cafe',
      visits: 2,
      driveSeconds: 1200,
      doorSeconds: 360,
    },
  ]);
});

test('every figure opens as many visits as it counted, and a deep page is the same found either way', async ({
  server,
}) => {
  const firm = await makeFirm(server, { drivers: 3 });
  await writeYear(server, firm, yearOf(firm).from, 300);
  const [driver] = (await read(firm, '/drivers')).drivers;
  const { driverId } = driver;
  const figures = [
    { driverId, only: 'completed', visits: driver.completed },
    { driverId, only: 'failed', visits: driver.failed },
    { driverId, only: 'timed', visits: driver.onTime + driver.late },
    ...(await read(firm, '/failures')).reasons,
    ...(await read(firm, '/ratings')).ratings,
    ...(await read(firm, '/plan')).arrivals,
    ...(await read(firm, '/clients')).clients.map(
      ({ clientId, name, visits }) =>
        clientId ? { clientId, visits } : { clientName: name, visits }
    ),
  ];
  for (const { visits, ...selection } of figures)
    expect(
      (await read(firm, '/tasks', selection)).total,
      JSON.stringify(selection)
    ).toBe(visits);

  const orgId = firm.organisation.id;
  const listing = {
    isVisit: eq(visits.orgId, orgId),
    isTask: sql`false`,
    count: async () => 300,
  };
  for (const sort of taskOrderSchema.shape.sort.unwrap().options)
    for (const direction of ['ascending', 'descending'] as const)
      for (const page of [1, 4, 8, 9]) {
        const query = { ...yearOf(firm), sort, direction, page, pageSize: 40 };
        const pageBy = (deepFrom: number) =>
          selectPage(server.context.db, orgId, query, listing, deepFrom);
        expect(await pageBy(0), `${sort} ${direction} ${page}`).toEqual(
          await pageBy(Infinity)
        );
      }
});

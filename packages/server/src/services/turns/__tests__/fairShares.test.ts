import { randomUUID } from 'node:crypto';
import {
  addDays,
  MAX_ACTIONS,
  MAX_POLL_TASKS,
  MAX_ROUTE_STOPS,
} from '@vanward/shared';
import sharp from 'sharp';
import { expect, onTestFinished, vi } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm } from '../../../../../../test/support/firm';
import { drawPicture } from '../../../../../../test/support/pictures';
import {
  addTasks,
  measuredRoutes,
} from '../../../../../../test/support/planning';
import { poll, tap } from '../../../../../../test/support/work';
import { ownConnection } from '../../../db/database';

const test = testWithFirm();
const spots = (count: number, fields = {}) =>
  Array(count).fill({ lat: 52, lng: -1, ...fields });

/** Work that lasts until it is released. */
function stall() {
  let release: () => void;
  const over = new Promise<void>(resolve => (release = resolve));
  onTestFinished(release);
  return { release, work: () => over };
}

const sendPhoto = (driver, task, bytes: Buffer) =>
  driver
    .post(`/tasks/${task.id}/proofs`)
    .field({
      id: randomUUID(),
      kind: 'photo',
      takenAt: new Date().toISOString(),
    })
    .attach('file', bytes, 'photo.png');

async function firmAtWork(server) {
  const firm = await makeFirm(server);
  const driverId = firm.drivers[0].id;
  const date = addDays(firm.today(), 1);
  const [task] = await addTasks(server, firm, spots(2, { driverId, date }));
  return { ...firm, orgId: firm.organisation.id, driverId, date, task };
}

const HEAVY_CALLS = {
  plans: ({ admin, date, driverId }) =>
    admin.post('/plans', { date, driverIds: [driverId], scope: 'open' }),
  questions: ({ admin, date, driverId }) =>
    admin.post('/routes/optimise', { date, driverId }),
  pdfs: ({ admin, date }) => admin.get(`/exports/run-sheets?date=${date}`),
  imports: ({ admin }) =>
    admin.post('/imports/preview-pasted', {
      text: 'Title,Address\nBox,Mill Lane',
    }),
  pictures: async ({ drivers, task }) =>
    sendPhoto(drivers[0], task, await drawPicture(1)),
};

test.for(Object.keys(HEAVY_CALLS))(
  "%s wait for the same firm's, and not for another's",
  async (kind, { server }) => {
    const [busy, other] = [await firmAtWork(server), await firmAtWork(server)];
    const { work, release } = stall();
    const queue = server.context.turns[kind];
    void queue.run(busy, work);
    const joined = vi.spyOn(queue, 'run');
    const answered = vi.fn();
    const waiting = HEAVY_CALLS[kind](busy).then(({ ok }) => answered(ok));
    await expect.poll(() => joined).toHaveBeenCalled();
    expect((await HEAVY_CALLS[kind](other)).ok).toBe(true);
    expect(answered).not.toHaveBeenCalled();
    release();
    await waiting;
    expect(answered).toHaveBeenCalledWith(true);
    joined.mockRestore();
  }
);

test('a full queue says so, and those who hang up make room', async ({
  server,
}) => {
  const firm = await firmAtWork(server);
  const { work, release } = stall();
  void server.context.turns.pdfs.run(firm, work);
  const joined = vi.spyOn(server.context.turns.pdfs, 'run');
  const calls = Array.from({ length: 21 }, () => HEAVY_CALLS.pdfs(firm));
  expect(await Promise.race(calls)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '5' },
    body: { error: { code: 'busy', message: expect.stringContaining('PDFs') } },
  });
  for (const call of calls) call.abort();
  await expect
    .poll(() => joined.mock.settledResults.map(({ type }) => type))
    .toEqual(Array(21).fill('rejected'));
  release();
  await HEAVY_CALLS.pdfs(firm).expect(200);
});

test("routes that take long to measure hold up no other firm's", async ({
  server,
  firm,
  ana,
}) => {
  const { roads } = server.context;
  const { work, release } = stall();
  const measure = roads.route.bind(roads);
  const route = vi
    .spyOn(roads, 'route')
    .mockImplementation(async (points, ...rest) => {
      if (points[0].lat === 10) await work();
      return measure(points, ...rest);
    });
  onTestFinished(() => route.mockRestore());
  const days = Array.from({ length: 30 }, (_, day) =>
    addDays(firm.today(), day)
  );
  await addTasks(
    server,
    firm,
    days.map(date => ({ lat: 10, lng: 0, date, driverId: ana.id }))
  );
  await expect.poll(() => route.mock.calls.length).toBeGreaterThan(1);

  const other = await firmAtWork(server);
  expect(await measuredRoutes(other.admin, other.date)).toHaveLength(1);
  release();
  expect(await measuredRoutes(firm.admin, days.at(-1))).toHaveLength(1);
});

test("writers who wait for one firm's lock leave the pool to others", async ({
  server,
  firm,
  admin,
}) => {
  const other = await makeFirm(server, { drivers: 0 });
  const holder = ownConnection(server.context.db);
  await holder.connect();
  await holder.query('begin');
  await holder.query(
    'select from change_counters where org_id = $1 for update',
    [firm.organisation.id]
  );
  const joined = vi.spyOn(server.context.turns.writes, 'run');
  const writes = Promise.all(Array.from({ length: 20 }, () => firm.addTask()));
  await expect.poll(() => joined.mock.calls.length).toBeGreaterThanOrEqual(20);

  await other.addTask();
  expect((await poll(admin)).tasks).toEqual([]);
  await holder.end();
  expect(await writes).toHaveLength(20);
});

test('a route takes no more than its limit of stops, and a large day is polled whole', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const tasks = await addTasks(
    server,
    firm,
    spots(MAX_ROUTE_STOPS, { driverId: ana.id })
  );
  const extra = await firm.addTask();
  for (const answer of [
    await admin.post('/moves', {
      moves: [{ tasks: [extra], driverId: ana.id }],
    }),
    await admin.patch(`/tasks/${extra.id}`, { version: 1, driverId: ana.id }),
  ])
    expect([answer.status, answer.body.error.message]).toEqual([
      422,
      expect.stringContaining('500 stops'),
    ]);
  expect(
    (await poll(admin)).tasks.map(({ id, routeIndex }) => [id, routeIndex])
  ).toEqual([[extra.id, null], ...tasks.map(({ id }, index) => [id, index])]);
});

test('a poll for more tasks than an answer holds is refused', async ({
  server,
  firm,
  admin,
}) => {
  const { id, date } = await firm.addTask();
  await server.context.db.$client.query(
    `insert into tasks select copy.* from tasks, generate_series(1, $2::int) n,
       jsonb_populate_record(tasks, jsonb_build_object('id', md5(n::text), 'date', date + 1)) copy
     where tasks.id = $1`,
    [id, MAX_POLL_TASKS]
  );
  const { body } = await admin
    .get(`/changes?from=${date}&to=${addDays(date, 1)}`)
    .expect(422);
  expect(body.error.message).toBe(
    'These days have more than 25,000 tasks. Choose fewer days.'
  );
  expect((await poll(admin)).tasks).toHaveLength(1);
});

test('too many steps or pixels are refused in plain words', async ({
  firm,
  ana,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const actions = Array(MAX_ACTIONS + 1).fill(tap(task, 'start'));
  expect((await ana.post('/actions', { actions })).body.error.fields).toEqual({
    actions: 'Send at most 1,000 at a time',
  });
  const create = {
    width: 5100,
    height: 5000,
    channels: 3,
    background: 'white',
  };
  const { body } = await sendPhoto(
    ana,
    task,
    await sharp({ create }).jpeg().toBuffer()
  );
  expect(body.error.message).toContain('25 megapixels');
});

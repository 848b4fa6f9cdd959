import {
  addDays,
  changesApi,
  MAX_POLL_DAYS,
  MINUTE_MS,
  type Task,
} from '@vanward/shared';
import { sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm, type Person } from '../../../../../../test/support/firm';
import type { TestServer } from '../../../../../../test/support/server';
import { poll } from '../../../../../../test/support/work';
import { identifyCaller } from '../../accounts/sessions';
import { currentEra } from '../../../db/cursor';
import { pollChanges } from '../poll';

const test = testWithFirm();

/** Resolves once the server is holding the poll. */
async function holdPoll(server: TestServer, person: Person) {
  const { cursor } = await poll(person);
  const watch = vi.spyOn(server.context.changes, 'watch');
  const answer = Promise.resolve(person.get('/changes').query({ cursor }));
  await vi.waitFor(() => expect(watch).toHaveBeenCalled(), 30_000);
  watch.mockRestore();
  return { answer };
}

test('a dispatcher gets their days whole, then only what changed', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const moved = await firm.addTask({ driverId: ana.id });
  await firm.addTask();
  await (await makeFirm(server, { drivers: 0 })).addTask();
  const first = await poll(admin);
  expect(changesApi.poll.response.parse(first)).toEqual(first);
  expect(first).toMatchObject({
    full: true,
    tasks: [{}, {}],
    members: [{}, {}],
    organisation: firm.organisation,
  });

  const date = addDays(firm.today(), 1);
  const added = await firm.addTask();
  await firm.addTask({ date });
  await admin.patch(`/tasks/${moved.id}`, { version: 1, date });
  expect(await poll(admin, { cursor: first.cursor })).toMatchObject({
    full: false,
    tasks: [added],
    removedTaskIds: [moved.id],
    routes: [{ taskIds: [] }],
    members: [],
    organisation: null,
  });
});

test('a driver gets only what is theirs, whole at each change', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  await firm.addTask({ driverId: ana.id, date: addDays(firm.today(), 2) });
  await firm.addTask({ driverId: ben.id });
  const first = await poll(ana, { from: '2000-01-01', to: '2099-01-01' });
  expect(first).toMatchObject({
    tasks: [task],
    routes: [{ taskIds: [task.id] }],
    members: [{ id: ana.id }],
    positions: [],
  });
  await admin.patch(`/tasks/${task.id}`, { version: 1, driverId: ben.id });
  const second = await poll(ana, { cursor: first.cursor });
  expect(second).toMatchObject({ full: true, tasks: [] });
  await admin.patch('/organisation', { distanceUnit: 'mi' });
  expect(await poll(ana, { cursor: second.cursor })).toMatchObject({
    organisation: { distanceUnit: 'mi' },
  });
});

test("midnight in the organisation's zone changes a driver's list", async ({
  server,
}) => {
  server.clock.set('2027-06-01T23:50:00+12:00');
  const firm = await makeFirm(server, { timezone: 'Pacific/Auckland' });
  const driver = firm.drivers[0]!;
  for (const date of ['2027-05-31', '2027-06-03'])
    await firm.addTask({ date, driverId: driver.id });
  const { cursor, tasks } = await poll(driver);
  expect(tasks).toMatchObject([{ date: '2027-05-31' }]);
  server.clock.advance(15 * MINUTE_MS);
  expect(await poll(driver, { cursor })).toMatchObject({
    full: true,
    tasks: [{ date: '2027-06-03' }],
  });
});

test('a cursor that is garbled or made for another view gives a full answer', async ({
  firm,
  admin,
}) => {
  const colleague = await firm.addMember('dispatcher');
  const { cursor } = await poll(colleague);
  expect(await poll(colleague, { cursor })).toMatchObject({
    full: false,
    cursor,
  });
  const answers = [
    await poll(colleague, {
      cursor,
      from: firm.today(),
      to: addDays(firm.today(), 1),
    }),
    await poll(colleague, { cursor: cursor.replace(/\.\d+\./, '.1.') }),
    await poll(colleague, { cursor: "'; --" }),
    await poll(admin, { cursor }),
  ];
  await admin.patch(`/members/${colleague.id}`, { role: 'admin' });
  answers.push(await poll(colleague, { cursor }));
  expect(answers.map(answer => answer.full)).toEqual(Array(5).fill(true));
});

test('polls that arrive together share an answer only if they have one view', async ({
  server,
  firm,
  admin,
  ana,
  ben,
}) => {
  const other = await makeFirm(server, { drivers: 0 });
  const colleague = await firm.addMember('admin');
  await firm.addTask({ title: 'Ours', driverId: ana.id });
  await other.addTask({ title: 'Theirs' });
  const callers = await Promise.all(
    [admin, colleague, ana, ben, other.admin, admin].map(({ token }) =>
      identifyCaller(server.context, token)
    )
  );
  const answers = await Promise.all(
    callers.map(({ actor }, index) =>
      pollChanges(
        server.context,
        { ...actor, seq: 0 },
        index === 5 ? { from: '2020-01-01' } : {},
        { hasHungUp: () => false }
      )
    )
  );
  expect(answers[1]).toBe(answers[0]);
  expect(
    answers.map(({ tasks }) => tasks.map(task => task.title).join())
  ).toEqual(['Ours', 'Ours', 'Ours', '', 'Theirs', '']);
});

test('a large answer is compressed for clients that accept it', async ({
  firm,
  admin,
}) => {
  for (let count = 0; count < 3; count++)
    await firm.addTask({ notes: 'é'.repeat(1000) });
  for (const [accepted, used] of [['br, gzip', 'gzip'], ['identity']]) {
    const { headers, body } = await admin
      .get('/changes')
      .set('Accept-Encoding', accepted);
    expect(headers['content-encoding']).toBe(used);
    expect(body.tasks[2].notes).toBe('é'.repeat(1000));
  }
});

test('the span of days is limited', async ({ admin }) => {
  const from = '2027-01-01';
  const ask = (days: number) =>
    admin.get('/changes').query({ from, to: addDays(from, days) });
  await ask(MAX_POLL_DAYS - 1).expect(200);
  await ask(MAX_POLL_DAYS).expect(422);
  await ask(-1).expect(422);
});

test("a driver's idle poll reads only the session", async ({ server, ana }) => {
  const { cursor } = await poll(ana);
  const query = vi.spyOn(server.context.db.$client, 'query');
  await poll(ana, { cursor });
  // Background work shares the pool.
  const pollStatements = query.mock.calls
    .map(([statement]) => (statement as { name?: string }).name ?? '')
    .filter(name => /^(session|driver|poll|positions)_/.test(name));
  expect(pollStatements).toEqual(['session_by_hash']);
  query.mockRestore();
});

describe('a held poll', () => {
  test("sleeps through other people's changes and wakes for the driver's own", async ({
    server,
    firm,
    ana,
    ben,
  }) => {
    const { answer } = await holdPoll(server, ana);
    await firm.addTask({ driverId: ben.id });
    const task = await firm.addTask({ driverId: ana.id });
    expect((await answer).body).toMatchObject({ full: true, tasks: [task] });
  });

  test('checks access again on waking', async ({ server, firm, admin }) => {
    const colleague = await firm.addMember('dispatcher');
    await firm.addTask();
    const demoted = await holdPoll(server, colleague);
    await admin.patch(`/members/${colleague.id}`, { role: 'driver' });
    expect((await demoted.answer).body).toMatchObject({
      full: true,
      tasks: [],
    });
    const deactivated = await holdPoll(server, colleague);
    await admin.patch(`/members/${colleague.id}`, { active: false });
    expect((await deactivated.answer).status).toBe(401);
  });
});

test('a poller misses no commit of concurrent writers', async ({
  firm,
  admin,
}) => {
  const known = new Map<string, Task>();
  let { cursor } = await poll(admin);
  async function catchUp() {
    const answer = await poll(admin, { cursor });
    expect(answer.full).toBe(false);
    for (const task of answer.tasks) known.set(task.id, task);
    cursor = answer.cursor;
  }
  async function write() {
    for (let turn = 0; turn < 20; turn++) {
      const { id, version } = await firm.addTask();
      if (turn % 2)
        await admin
          .patch(`/tasks/${id}`, { version, title: 'Edited' })
          .expect(200);
    }
  }
  let writing = true;
  const writers = Promise.all(Array.from({ length: 5 }, write)).finally(
    () => (writing = false)
  );
  while (writing) await catchUp();
  await writers;
  await catchUp();
  expect(known.size).toBe(100);
  expect(known).toEqual(
    new Map((await poll(admin)).tasks.map(task => [task.id, task]))
  );
});

test('a cursor from before a restore gives a full answer, even once the counter has passed it', async ({
  server,
  firm,
  admin,
}) => {
  const { db } = server.context;
  await db.execute(sql`create table backup as table change_counters`);
  const lost = await firm.addTask();
  const { cursor } = await poll(admin);
  const era = await currentEra(db);
  for (const table of [sql`task_events`, sql`search_entries`])
    await db.execute(sql`delete from ${table} where task_id = ${lost.id}`);
  await db.execute(sql`delete from tasks where id = ${lost.id}`);
  await db.execute(
    sql`truncate change_counters; insert into change_counters table backup`
  );
  await Promise.all([firm.addTask(), firm.addTask()]);
  await vi.waitUntil(async () => (await currentEra(db)) !== era, 30_000);
  expect(await poll(admin, { cursor })).toMatchObject({
    full: true,
    tasks: [{}, {}],
  });
});

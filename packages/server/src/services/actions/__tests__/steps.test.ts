import { randomUUID } from 'node:crypto';
import { addDays } from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import {
  act,
  readTask,
  sendActions,
  tap,
  wholeStop,
} from '../../../../../../test/support/work';

const test = testWithFirm();

test('an offline stop survives an edit and a new date, with its own times', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  await admin
    .patch(`/tasks/${task.id}`, {
      version: 1,
      title: 'Edited',
      date: addDays(task.date, 9),
    })
    .expect(200);
  const { body } = await ana.post('/actions', {
    actions: wholeStop(task, ago),
  });
  expect(body).toMatchObject({
    results: Array(4).fill({ status: 'applied' }),
    tasks: [],
  });
  const done = await readTask(admin, task);
  expect(done).toMatchObject({
    state: 'completed',
    stateAt: ago(14),
    flags: [],
    metrics: { driveSeconds: 600, loadSeconds: 300, distanceM: null },
  });
  expect(done.events.at(-1)).toMatchObject({
    fromState: 'loading',
    at: ago(14),
    memberName: 'Ana',
  });
  expect(done.events.at(-1)!.receivedAt >= ago(0)).toBe(true);
});

test('an action sent again gets its first answer and has no second effect', async ({
  firm,
  ana,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const start = tap(task, 'start');
  const actions = [tap(task, 'arrive'), start, start];
  const [first, second] = await Promise.all([
    sendActions(ana, ...actions),
    sendActions(ana, ...actions),
  ]);
  expect(first.map(result => result.status)).toEqual([
    'refused',
    'applied',
    'applied',
  ]);
  expect(second).toEqual(first);
  expect(await readTask(ana, task)).toMatchObject({
    version: 2,
    events: [{}, { id: start.id }],
  });
});

test('steps outside the state table are refused and change nothing', async ({
  firm,
  admin,
  ana,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const byDriver = await act(
    ana,
    tap(task, 'complete'),
    tap(task, 'put_back'),
    tap(task, 'cancel'),
    tap(task, 'fail', { reason: 'no' })
  );
  const byDispatcher = await act(
    admin,
    tap(task, 'start'),
    tap(task, 'cancel', { version: 0 })
  );
  expect([...byDriver, ...byDispatcher]).toEqual(Array(6).fill('refused'));
  expect(await readTask(admin, task)).toMatchObject(task);
});

test('a second Start waits until the first task is put back', async ({
  firm,
  ana,
}) => {
  const pair = [
    await firm.addTask({ driverId: ana.id }),
    await firm.addTask({ driverId: ana.id }),
  ];
  await act(ana, tap(pair[0]!, 'start'));
  for (const [active, next] of [pair, pair.toReversed()]) {
    expect(await sendActions(ana, tap(next!, 'start'))).toMatchObject([
      { status: 'refused', message: 'Finish your current task first' },
    ]);
    expect(
      await act(ana, tap(active!, 'put_back'), tap(next!, 'start'))
    ).toEqual(['applied', 'applied']);
    expect((await readTask(ana, active!)).events.at(-1)).toMatchObject({
      fromState: 'en_route',
      toState: 'assigned',
    });
  }
});

test.for([1, 4])(
  'a stuck task does not cost the next stop, sent %i at a time',
  async (size, { firm, ana, ago }) => {
    const stuck = await firm.addTask({ driverId: ana.id });
    const next = await firm.addTask({ driverId: ana.id });
    await act(ana, tap(stuck, 'start', { at: ago(60) }));
    const [unsent, statuses] = [wholeStop(next, ago), [] as string[]];
    while (unsent.length > 0)
      statuses.push(...(await act(ana, ...unsent.splice(0, size))));
    expect(statuses).toEqual(['refused', 'recorded', 'recorded', 'applied']);
    expect(await readTask(ana, next)).toMatchObject({
      state: 'completed',
      flags: [],
      metrics: { driveSeconds: 600, loadSeconds: 300 },
    });
    expect(await readTask(ana, stuck)).toMatchObject({ state: 'en_route' });
  }
);

test('a signature is demanded only of a phone that knew of it', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const known = await firm.addTask({
    driverId: ana.id,
    signatureRequired: true,
  });
  expect((await act(ana, ...wholeStop(known, ago))).at(-1)).toBe('refused');
  await act(
    ana,
    tap(known, 'complete', {
      signature: { proofId: randomUUID(), signerName: 'Zoë' },
    })
  );
  expect(await readTask(admin, known)).toMatchObject({
    state: 'completed',
    signerName: 'Zoë',
    flags: [],
  });

  const unknown = await firm.addTask({ driverId: ana.id });
  await admin.patch(`/tasks/${unknown.id}`, {
    version: 1,
    signatureRequired: true,
  });
  await act(ana, ...wholeStop(unknown, ago));
  expect(await readTask(admin, unknown)).toMatchObject({
    state: 'completed',
    flags: ['signature_missing'],
  });
});

test("no step lies in the future or before the driver's previous one", async ({
  firm,
  ana,
  ago,
}) => {
  const first = await firm.addTask({ driverId: ana.id });
  const second = await firm.addTask({ driverId: ana.id });
  await act(
    ana,
    tap(first, 'start', { at: '0000-01-01T00:00:00Z' }),
    tap(first, 'fail', { at: ago(10), reason: 'Shut' })
  );
  await act(
    ana,
    tap(second, 'start', { at: ago(50) }),
    tap(second, 'arrive', { at: '9999-12-31T23:59:59-12:00' })
  );
  const [, start, arrival] = (await readTask(ana, second)).events;
  expect(start!.at).toBe(ago(10));
  expect(arrival!.at).toBe(arrival!.receivedAt);
});

test('steps stamped by an unset clock keep their gaps and inflate no figure', async ({
  firm,
  ana,
  ago,
}) => {
  const first = await firm.addTask({ driverId: ana.id });
  const second = await firm.addTask({ driverId: ana.id });
  await act(
    ana,
    tap(first, 'start', { at: '1970-01-01T00:02:00Z' }),
    tap(first, 'arrive', { at: '1970-01-01T00:12:00Z' }),
    tap(first, 'complete', { at: ago(600) })
  );
  const { events, metrics } = await readTask(ana, first);
  expect(events.slice(1).map(({ at }) => at)).toEqual(
    [610, 600, 600].map(minutes => ago(minutes))
  );
  expect(metrics.driveSeconds).toBe(600);

  await act(ana, tap(second, 'start', { at: '2000-01-01T00:00:00Z' }));
  const [, start] = (await readTask(ana, second)).events;
  expect(start!.at).toBe(start!.receivedAt);
});

test('cancelling ends an open interval', async ({ firm, admin, ana, ago }) => {
  const task = await firm.addTask({ driverId: ana.id });
  await act(ana, tap(task, 'start', { at: ago(9) }));
  await act(admin, tap(task, 'cancel', { version: 2, at: ago(5) }));
  expect((await readTask(admin, task)).metrics).toMatchObject({
    driveSeconds: 240,
    loadSeconds: null,
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { signedIn } from '../../../../../../test/support/firm';
import {
  act,
  poll,
  readTask,
  sendActions,
  tap,
  wholeStop,
} from '../../../../../../test/support/work';
import { writeCursor } from '../../../db/cursor';

const test = testWithFirm();
const ONLY_COMPLETION_APPLIES = ['recorded', 'recorded', 'recorded', 'applied'];

test.for(['cancel', 'fail'] as const)(
  "a completion wins over a dispatcher's %s",
  async (type, { firm, admin, ana, ago }) => {
    const task = await firm.addTask({ driverId: ana.id });
    await act(admin, tap(task, type, { reason: 'No contact' }));
    expect(await act(ana, ...wholeStop(task, ago))).toEqual(
      ONLY_COMPLETION_APPLIES
    );
    expect(await readTask(admin, task)).toMatchObject({
      state: 'completed',
      failReason: null,
      flags: [`completed_after_${type}`],
      metrics: { driveSeconds: 600, loadSeconds: 300 },
    });
  }
);

test('after a reassignment the first completion stands and is credited', async ({
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const { body: bens } = await admin.patch(`/tasks/${task.id}`, {
    version: 1,
    driverId: ben.id,
  });
  await act(ben, tap(bens, 'start'));
  expect(await act(ana, ...wholeStop(task, ago))).toEqual(
    ONLY_COMPLETION_APPLIES
  );
  const signature = { proofId: randomUUID(), signerName: 'Second' };
  expect(
    await act(ben, tap(bens, 'arrive'), tap(bens, 'complete', { signature }))
  ).toEqual(['recorded', 'recorded']);

  const done = await readTask(admin, task);
  expect(done).toMatchObject({
    state: 'completed',
    stateAt: ago(14),
    driverId: ana.id,
    routeIndex: 0,
    signerName: null,
    flags: ['completed_after_reassign'],
  });
  expect(done.events.at(-1)).toMatchObject({
    memberId: ben.id,
    recorded: true,
    fromState: 'arrived',
    signerName: 'Second',
  });
  expect((await poll(ben)).routes).toMatchObject([{ taskIds: [] }]);
});

test("a former driver's Fail is only recorded, and the new one does not see where", async ({
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  await admin.patch(`/tasks/${task.id}`, { version: 1, driverId: ben.id });
  const fail = tap(task, 'fail', {
    at: ago(5),
    reason: 'Shut',
    lat: 52,
    lng: -1,
  });
  expect(await act(ana, tap(task, 'start', { at: ago(8) }), fail)).toEqual([
    'recorded',
    'recorded',
  ]);
  expect(await readTask(admin, task)).toMatchObject({
    state: 'assigned',
    version: 2,
    driverId: ben.id,
    metrics: { driveSeconds: 180 },
    events: [{}, {}, { lat: 52 }],
  });
  expect((await readTask(ben, task)).events.at(-1)).toMatchObject({
    reason: 'Shut',
    lat: null,
  });
});

test("a former driver's Fail is flagged until the new driver sets off", async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const { body: bens } = await admin.patch(`/tasks/${task.id}`, {
    version: 1,
    driverId: ben.id,
  });
  await act(ana, tap(task, 'fail', { reason: 'Moved away' }));
  expect((await readTask(admin, task)).flags).toEqual([
    'failed_after_reassign',
  ]);
  await act(ben, tap(bens, 'start'));
  expect((await readTask(admin, task)).flags).toEqual([]);
});

test('a task taken away and given back meanwhile is still completed', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const [start, ...rest] = wholeStop(task, ago);
  await act(ana, start!);
  await admin
    .patch(`/tasks/${task.id}`, { version: 2, driverId: null })
    .expect(200);
  await admin
    .patch(`/tasks/${task.id}`, { version: 3, driverId: ana.id })
    .expect(200);
  expect(await act(ana, ...rest)).toEqual(['recorded', 'recorded', 'applied']);
  expect(await readTask(admin, task)).toMatchObject({
    flags: [],
    metrics: { driveSeconds: 600, loadSeconds: 300 },
  });
});

test('someone who did not hold the task at that version is refused', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const [notHis, unknown] = await sendActions(
    ben,
    tap(task, 'complete', { version: 99 }),
    tap({ id: randomUUID(), version: 1 }, 'complete')
  );
  expect(notHis).toEqual({ ...unknown, status: 'refused', id: notHis!.id });
  await admin.patch(`/tasks/${task.id}`, { version: 1, driverId: ben.id });
  expect(await act(ana, tap(task, 'complete', { version: 2 }))).toEqual([
    'refused',
  ]);
  expect(await act(ben, tap(task, 'start', { version: 1 }))).toEqual([
    'refused',
  ]);
});

describe('a tap made after the phone had learnt of the change is refused', () => {
  test('by its version', async ({ firm, admin, ana }) => {
    const task = await firm.addTask({ driverId: ana.id });
    await act(admin, tap(task, 'cancel'));
    expect(await act(ana, tap(task, 'complete', { version: 2 }))).toEqual([
      'refused',
    ]);
  });

  test('by its cursor, so that a lost poll answer costs nothing', async ({
    firm,
    admin,
    ana,
    ago,
  }) => {
    const task = await firm.addTask({ driverId: ana.id });
    const before = await poll(ana);
    await act(admin, tap(task, 'cancel'));
    const after = await poll(ana);
    const taps = [after, before].map(({ cursor }) =>
      tap(task, 'complete', { cursor, at: ago(-5) })
    );
    expect(await act(ana, ...taps)).toEqual(['refused', 'applied']);
  });

  test('by its time, when it names no cursor', async ({
    firm,
    admin,
    ana,
    ago,
  }) => {
    const task = await firm.addTask({ driverId: ana.id });
    await admin.patch(`/tasks/${task.id}`, { version: 1, driverId: null });
    await poll(ana);
    expect(
      await act(
        ana,
        tap(task, 'complete', { at: ago(-5) }),
        tap(task, 'complete', { at: ago(1) })
      )
    ).toEqual(['refused', 'applied']);
  });
});

test("a deactivated driver's tasks are freed, and their work arrives once they are back", async ({
  server,
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  await ana.put('/shift', { onShift: true, at: ago(60) });
  expect(
    (await admin.patch(`/members/${ana.id}`, { active: false })).body.onShift
  ).toBe(false);
  expect(await readTask(admin, task)).toMatchObject({
    state: 'unassigned',
    driverId: null,
  });
  await admin.patch(`/members/${ana.id}`, { active: true }).expect(200);
  expect(
    await act(await signedIn(server, ana.email), ...wholeStop(task, ago))
  ).toEqual(ONLY_COMPLETION_APPLIES);
});

test('a version that the task never had is refused', async ({ firm, ana }) => {
  const task = { ...(await firm.addTask({ driverId: ana.id })), version: 50 };
  expect(await act(ana, tap(task, 'start'), tap(task, 'complete'))).toEqual([
    'refused',
    'refused',
  ]);
});

describe('a phone that is ahead of a restored server', () => {
  const ahead = {
    version: 2,
    cursor: writeCursor({ era: 'beforebackup', seq: 900 }, ''),
  };

  test('completes its task although the Start is gone', async ({
    firm,
    ana,
    ago,
  }) => {
    const task = await firm.addTask({ driverId: ana.id });
    const steps = wholeStop(task, ago).map(step => ({ ...step, ...ahead }));
    expect(await act(ana, ...steps.slice(1))).toEqual([
      'recorded',
      'recorded',
      'applied',
    ]);
  });

  test("completes a task whose assignment is gone, but takes no other driver's", async ({
    firm,
    ana,
    ben,
  }) => {
    const [free, bens] = [
      await firm.addTask(),
      await firm.addTask({ driverId: ben.id }),
    ];
    expect(
      await act(ana, tap(free, 'complete', ahead), tap(bens, 'complete', ahead))
    ).toEqual(['applied', 'recorded']);
  });
});

// Three dispatchers' real stores against the real server, over a bad network. SIMULATION_STEPS and SIMULATION_SEED vary it.
import { addDays, instantAt, routeKey } from '@vanward/shared';
import { expect, onTestFinished, vi } from 'vitest';
import { ApiError } from '../../packages/mobile/src/services/ApiError';
import {
  changeBoard,
  undoChange,
} from '../../packages/mobile/src/store/board/boardThunks';
import { versioned } from '../../packages/mobile/src/store/board/changes';
import { testWithFirm } from '../support/eachFirm';
import { poll, readTask } from '../support/work';
import { findFaults, orderIn, startAudit } from './support/desk/audit';
import { simulateDay } from './support/desk/busyDay';
import { openDesk, type Desk } from './support/desk/dispatcher';

const test = testWithFirm();
const stepCount = Number(process.env.SIMULATION_STEPS ?? 300);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
const STEPS_IN_A_DAY = 500;

function contentOf({ tasks, routes }, { from, to }) {
  const shown = rows =>
    Object.values(rows).filter(({ date }) => from <= date && date <= to);
  return Object.fromEntries([
    ...shown(tasks).map(task => [task.id, { ...task, routeIndex: null }]),
    ...shown(routes).map(route => [
      routeKey(route),
      [route.version, ...orderIn(route.steps)],
    ]),
  ]);
}

async function expectCurrent({ person, range, board, ...desk }: Desk) {
  await desk.poll();
  expect(contentOf(board(), range)).toEqual(
    contentOf(await poll(person, range), range)
  );
}

test(
  'no confirmed change is replaced unseen, the boards agree, and no visit changes',
  { timeout: 60_000 + stepCount * 300 },
  async ({ server, annotate }) => {
    await startAudit(server);
    const counts = {};
    const faults = [];

    for (let done = 0; done < stepCount; done += STEPS_IN_A_DAY) {
      const { firm, desks, confirmed, visits, refusals, errors } =
        await simulateDay(server, {
          seed: seed + done,
          stepCount: Math.min(STEPS_IN_A_DAY, stepCount - done),
        });
      try {
        faults.push(...errors, ...(await findFaults(server, confirmed)));
        for (const desk of desks) await expectCurrent(desk);
        for (const { taskId, visit } of visits) {
          expect(
            (await readTask(firm.admin, { id: taskId })).visits
          ).toContainEqual(expect.objectContaining(visit));
        }
      } finally {
        for (const desk of desks) desk.close();
      }
      for (const name of [...confirmed.map(write => write.kind), ...refusals])
        counts[name] = (counts[name] ?? 0) + 1;
    }

    await annotate(JSON.stringify(counts));
    expect(faults).toEqual([]);
    expect(counts.drag).toBeGreaterThan(stepCount / 50);
  }
);

/** A desk that never polls, with the means to drag a task. */
async function quietDesk(server, { admin, today }) {
  const desk = await openDesk(server, admin, { from: today(), to: today() });
  onTestFinished(desk.close);
  const drag = ({ id }, to) => {
    const tasks = [versioned(desk.board().tasks[id])];
    return desk.dispatch(changeBoard({ moves: [{ tasks, ...to }] }, 'Moved'));
  };
  return { ...desk, drag, undo: () => desk.dispatch(undoChange()) };
}

test('a drag built on a refused one does not pass by matching a colleague’s version', async ({
  server,
  firm,
  admin,
  ana,
  ben,
}) => {
  const task = await firm.addTask();
  const { drag } = await quietDesk(server, firm);
  await admin
    .patch(`/tasks/${task.id}`, { version: 1, driverId: ana.id })
    .expect(200);
  const outcomes = await Promise.allSettled([
    drag(task, { driverId: ana.id }),
    drag(task, { driverId: ben.id }),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual([
    'rejected',
    'rejected',
  ]);
  expect((await readTask(admin, task)).driverId).toBe(ana.id);
});

test('a task can join a route that changed unseen, and Undo leaves that change alone', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const driverId = ana.id;
  const first = await firm.addTask({ driverId });
  const second = await firm.addTask({ driverId });
  const joining = await firm.addTask();
  const { drag, undo } = await quietDesk(server, firm);
  const move = { tasks: [versioned(second)], driverId, beforeTaskId: first.id };
  await admin.post('/moves', { moves: [move] }).expect(200);
  await drag(joining, { driverId });
  await undo();
  expect((await poll(ana)).routes[0].taskIds).toEqual([second.id, first.id]);
});

test('Undo outlasts a fault, and brings tasks back one by one from a day that is not loaded', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const tomorrow = { driverId: ana.id, date: addDays(firm.today(), 1) };
  await firm.addTask(tomorrow);
  const tasks = [
    await firm.addTask({ driverId: ana.id }),
    await firm.addTask({ driverId: ana.id }),
  ];
  const { http, drag, undo } = await quietDesk(server, firm);
  for (const task of tasks) await drag(task, tomorrow);
  const fault = new ApiError(503, {
    error: { code: 'unavailable', message: 'Down' },
  });
  vi.spyOn(http, 'call').mockRejectedValueOnce(fault);
  await expect(undo()).rejects.toBe(fault);
  await Promise.all([undo(), undo()]);
  expect((await poll(admin)).routes[0].taskIds).toEqual(
    tasks.map(task => task.id)
  );
});

test('Undo restores the order that the server made, not the one that was shown meanwhile', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const date = addDays(firm.today(), 1);
  const driverId = ana.id;
  const windowEnd = instantAt(date, '11:00', firm.organisation.timezone);
  const long = await firm.addTask({ date, driverId });
  const timed = await firm.addTask({ date, windowEnd });
  const last = await firm.addTask({ date });
  const { drag, undo } = await quietDesk(server, { admin, today: () => date });
  await admin
    .patch(`/tasks/${long.id}`, { version: 1, durationMin: 720 })
    .expect(200);
  await Promise.all([drag(timed, { driverId }), drag(last, { driverId })]);
  await undo();
  expect((await poll(ana)).routes[0].taskIds).toEqual([timed.id, long.id]);
});

test('half of a pair cannot be dragged while a change to its other half is unseen', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const pickup = await firm.addTask({ type: 'pickup' });
  const drop = await firm.addTask({ pickupId: pickup.id });
  const desk = await quietDesk(server, firm);
  await admin
    .patch(`/tasks/${pickup.id}`, { version: 1, notes: 'Today only' })
    .expect(200);
  const tomorrow = { driverId: ana.id, date: addDays(firm.today(), 1) };
  await expect(desk.drag(drop, tomorrow)).rejects.toMatchObject({
    code: 'stale',
  });
  await desk.poll();
  await desk.drag(drop, tomorrow);
  expect(await readTask(admin, pickup)).toMatchObject(tomorrow);
});

test('Undo does not restore an order that was shown but refused', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const driverId = ana.id;
  const add = () => firm.addTask({ driverId });
  const [a, b, c, joining] = [
    await add(),
    await add(),
    await add(),
    await firm.addTask(),
  ];
  const { drag, undo } = await quietDesk(server, firm);
  const move = { tasks: [versioned(b)], driverId, beforeTaskId: a.id };
  await admin.post('/moves', { moves: [move] }).expect(200);
  await Promise.allSettled([
    drag(c, { driverId, beforeTaskId: a.id }),
    drag(joining, { driverId }),
  ]);
  await undo();
  expect((await poll(ana)).routes[0].taskIds).toEqual([b.id, a.id, c.id]);
});

test('a drag does not pass on a version that was only predicted, once a colleague has reached it', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const date = addDays(firm.today(), 1);
  const driverId = ana.id;
  const long = await firm.addTask({ date, driverId, durationMin: 720 });
  const timed = await firm.addTask({ date, driverId });
  const last = await firm.addTask({ date, driverId });
  const { http, dispatch, drag } = await quietDesk(server, {
    admin,
    today: () => date,
  });
  // The desk expects the window to lift its task over the long one. The server knows that there is no need.
  await admin
    .patch(`/tasks/${long.id}`, { version: 1, durationMin: 5 })
    .expect(200);
  const call = http.call.bind(http);
  vi.spyOn(http, 'call').mockImplementationOnce(async (...request) => {
    const answer = await call(...request);
    const move = { tasks: [versioned(last)], driverId, beforeTaskId: long.id };
    await admin.post('/moves', { moves: [move] }).expect(200);
    return answer;
  });
  const fields = {
    windowEnd: instantAt(date, '11:00', firm.organisation.timezone),
  };
  const outcomes = await Promise.allSettled([
    dispatch(
      changeBoard({ edits: [{ ...versioned(timed), fields }] }, 'Retimed')
    ),
    drag(last, { driverId, beforeTaskId: null }),
  ]);
  expect(outcomes).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'stale_route' } },
  ]);
  expect((await poll(ana)).routes[0].taskIds).toEqual([
    last.id,
    long.id,
    timed.id,
  ]);
});

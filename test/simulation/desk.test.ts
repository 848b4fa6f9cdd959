// One dispatcher's real store against the real server, while a colleague gets in its way.
import { addDays, instantAt } from '@vanward/shared';
import { expect, onTestFinished, vi } from 'vitest';
import { ApiError } from '../../packages/mobile/src/services/ApiError';
import { boardSlice } from '../../packages/mobile/src/store/board/boardSlice';
import {
  applyPlan,
  changeBoard,
  undoChange,
} from '../../packages/mobile/src/store/board/boardThunks';
import { versioned } from '../../packages/mobile/src/store/board/changes';
import { openBoard } from '../../packages/mobile/src/store/board/openBoard';
import { cancelTasks } from '../../packages/mobile/src/store/board/taskThunks';
import { testWithFirm } from '../support/eachFirm';
import { act, editTask, poll, readTask, wholeStop } from '../support/work';
import { openDesk } from './support/desk/dispatcher';
import { createHardware, type Hardware } from './support/memoryDevice';

const test = testWithFirm();

/** A desk that polls only when told to, with the means to drag a task. */
async function quietDesk(server, { admin, today }, hardware?: Hardware) {
  const desk = await openDesk(
    server,
    admin,
    { from: today(), to: today() },
    hardware
  );
  onTestFinished(desk.close);
  const drag = ({ id }, to, seen = desk.board()) => {
    const moves = [{ tasks: [versioned(seen.tasks[id])], ...to }];
    return desk.dispatch(changeBoard({ moves }, 'Moved', seen));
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

test.for([
  ['nobody has', false],
  ['a colleague has', true],
])(
  'a drag that began on a refused order is refused, when %s reached its version',
  async ([, isReached], { server, firm, admin, ana }) => {
    const driverId = ana.id;
    const add = () => firm.addTask({ driverId });
    const [a, b, c] = [await add(), await add(), await add()];
    const desk = await quietDesk(server, firm);
    await editTask(admin, c, { notes: 'Ring first' });
    const refused = desk.drag(c, { driverId, beforeTaskId: a.id });
    const seen = desk.board();
    await expect(refused).rejects.toMatchObject({ code: 'stale' });
    const move = { tasks: [versioned(b)], driverId, beforeTaskId: a.id };
    if (isReached) await admin.post('/moves', { moves: [move] }).expect(200);
    await desk.poll();
    await expect(
      desk.drag(b, { driverId, beforeTaskId: null }, seen)
    ).rejects.toMatchObject({ code: 'stale_route' });
  }
);

test('a task that was taken up as a refused change showed it is neither moved nor cancelled', async ({
  server,
  firm,
  admin,
  ana,
  ben,
}) => {
  const task = await firm.addTask();
  const { board, dispatch, drag } = await quietDesk(server, firm);
  await editTask(admin, task, { driverId: ana.id });
  const edits = [{ ...versioned(task), fields: { priority: 'urgent' } }];
  const refused = dispatch(changeBoard({ edits }, 'Edited'));
  const seen = board();
  await expect(refused).rejects.toMatchObject({ code: 'stale' });
  await expect(drag(task, { driverId: ben.id }, seen)).rejects.toMatchObject({
    code: 'stale',
  });
  expect(await dispatch(cancelTasks([seen.tasks[task.id]]))).toHaveLength(1);
  expect(await readTask(admin, task)).toMatchObject({
    state: 'assigned',
    driverId: ana.id,
  });
});

test('changes that build on each other pass without waiting for their answers', async ({
  server,
  firm,
  ana,
}) => {
  const driverId = ana.id;
  const [first, joining] = [
    await firm.addTask({ driverId }),
    await firm.addTask(),
  ];
  const { board, dispatch, drag } = await quietDesk(server, firm);
  const [, , refusals] = await Promise.all([
    drag(joining, { driverId }),
    drag(joining, { driverId, beforeTaskId: first.id }),
    dispatch(cancelTasks([board().tasks[joining.id]])),
  ]);
  expect(refusals).toEqual([]);
  expect((await poll(ana)).routes[0].taskIds).toEqual([joining.id, first.id]);
});

test('Undo of a change to a drop leaves a colleague’s order on the route of its pickup', async ({
  server,
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const driverId = ana.id;
  const pickup = await firm.addTask({ type: 'pickup', driverId });
  const drop = await firm.addTask({ pickupId: pickup.id, driverId });
  const [a, b] = [
    await firm.addTask({ driverId }),
    await firm.addTask({ driverId }),
  ];
  await act(ana, ...wholeStop(pickup, ago));
  await editTask(admin, drop, { driverId: ben.id });
  const { drag, undo } = await quietDesk(server, firm);
  const move = { tasks: [versioned(b)], driverId, beforeTaskId: a.id };
  await admin.post('/moves', { moves: [move] }).expect(200);
  await drag(drop, { driverId: null });
  await undo();
  expect((await poll(ben)).routes[0].taskIds).toEqual([drop.id]);
  expect((await poll(ana)).routes[0].taskIds).toEqual([pickup.id, b.id, a.id]);
});

test('Undo passes over new tasks on its route, but not over a colleague’s move of one', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const driverId = ana.id;
  const add = () => firm.addTask({ driverId });
  const [a, b] = [await add(), await add()];
  const desk = await quietDesk(server, firm);
  await desk.drag(b, { driverId, beforeTaskId: a.id });
  const c = await add();
  await desk.poll();
  await desk.drag(c, { driverId, beforeTaskId: b.id });
  const d = await add();
  await desk.poll();
  await Promise.all([desk.undo(), desk.undo()]);
  expect((await poll(ana)).routes[0].taskIds).toEqual([a.id, b.id, c.id, d.id]);

  await desk.drag(b, { driverId, beforeTaskId: a.id });
  const move = {
    tasks: [versioned(await add())],
    driverId,
    beforeTaskId: b.id,
  };
  await admin.post('/moves', { moves: [move] }).expect(200);
  await desk.poll();
  await expect(desk.undo()).rejects.toMatchObject({ code: 'stale_route' });
});

test('after a reload, a plan can be undone by whoever applied it, if it was their last change', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const date = addDays(firm.today(), 1);
  const task = await firm.addTask({ date });
  const open = (person, hardware) =>
    quietDesk(server, { admin: person, today: () => date }, hardware);
  const hardware = createHardware();
  const desk = await open(admin, hardware);
  async function undoAfterReload(person) {
    await desk.dispatch((_, __, { slices }) => slices.saved(boardSlice));
    const values = new Map(hardware.values);
    const reloaded = await open(person, { ...hardware, values });
    await reloaded.dispatch(openBoard());
    return reloaded.undo();
  }
  const { body: plan } = await admin.post('/plans', {
    date,
    driverIds: [ana.id],
    scope: 'open',
  });
  await desk.dispatch(applyPlan(plan, 'Planned'));
  expect(
    await undoAfterReload(await firm.addMember('dispatcher'))
  ).toBeUndefined();
  await desk.drag(task, { driverId: null });
  expect(await undoAfterReload(admin)).toBeUndefined();
  await desk.undo();
  expect((await readTask(admin, task)).driverId).toBe(ana.id);
  expect(await undoAfterReload(admin)).toMatchObject({ summary: 'Planned' });
  expect((await readTask(admin, task)).driverId).toBeNull();
});

import { randomUUID } from 'node:crypto';
import {
  addDays,
  MAX_ROUTE_STOPS,
  taskApi,
  type TaskDraft,
} from '@vanward/shared';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm } from '../../../../../../test/support/firm';
import { act, poll, readTask, tap } from '../../../../../../test/support/work';
import { tasks } from '../../../db/schema';
import { changeOrg } from '../../../db/changeOrg';
import { createTasks } from '../createTasks';
import { updateTasks } from '../updateTasks';

const test = testWithFirm();

const draft = (fields = {}): TaskDraft => ({
  id: randomUUID(),
  title: 'Parcel',
  type: 'delivery',
  address: '1 Test Street',
  lat: 52,
  lng: -1,
  date: '2027-03-27',
  ...fields,
});

test('a new task has defaults, no blank texts and no figures', async ({
  firm,
  admin,
}) => {
  const task = await firm.addTask({ clientName: '  ', reference: '' });
  expect(task).toMatchObject({
    state: 'unassigned',
    version: 1,
    durationMin: 5,
    routeIndex: null,
    clientName: null,
    reference: null,
    notes: '',
  });
  const detail = await readTask(admin, task);
  expect(taskApi.get.response.parse(detail)).toEqual(detail);
  expect(detail.metrics).toEqual({
    taskId: task.id,
    driveSeconds: null,
    loadSeconds: null,
    distanceM: null,
  });
});

test('creating a task twice, even at once, makes one', async ({
  firm,
  admin,
  ana,
}) => {
  const fields = { id: randomUUID(), driverId: ana.id };
  const [first, second] = await Promise.all([
    firm.addTask(fields),
    firm.addTask(fields),
  ]);
  expect(second).toEqual(first);
  expect(await firm.addTask({ ...fields, title: 'Other' })).toEqual(first);
  expect((await readTask(admin, first)).events).toMatchObject([
    { fromState: 'unassigned', toState: 'assigned', memberId: admin.id },
  ]);
});

test('of two edits of one version, one is refused', async ({ firm, admin }) => {
  const { id, version } = await firm.addTask();
  const answers = await Promise.all(
    ['A', 'B'].map(title => admin.patch(`/tasks/${id}`, { version, title }))
  );
  const [saved, stale] = answers.sort((a, b) => a.status - b.status);
  expect(stale).toMatchObject({
    status: 409,
    body: { error: { message: 'This task changed; review and retry' } },
  });
  expect(await readTask(admin, { id })).toMatchObject({
    title: saved!.body.title,
    version: 2,
  });
});

test('a window cannot end before it starts', async ({ firm, admin }) => {
  const [windowEnd, windowStart] = [
    '2027-03-27T09:00:00Z',
    '2027-03-27T10:00:00Z',
  ];
  await admin.post('/tasks', draft({ windowStart, windowEnd })).expect(422);
  const task = await firm.addTask({ windowStart });
  const { body } = await admin
    .patch(`/tasks/${task.id}`, { version: 1, windowEnd })
    .expect(422);
  expect(body.error.fields).toHaveProperty('windowEnd');
});

test('a new date keeps the wall-clock window across a daylight-saving change', async ({
  firm,
  admin,
}) => {
  const task = await firm.addTask({
    date: '2027-03-27',
    windowStart: '2027-03-27T09:00:00Z',
    windowEnd: '2027-03-27T11:00:00Z',
  });
  const { body } = await admin.patch(`/tasks/${task.id}`, {
    version: 1,
    date: '2027-03-29',
  });
  expect(body).toMatchObject({
    windowStart: '2027-03-29T08:00:00.000Z',
    windowEnd: '2027-03-29T10:00:00.000Z',
  });
});

test('a reference names one task of a day in each organisation', async ({
  server,
  firm,
  admin,
}) => {
  await firm.addTask({ reference: 'A-1' });
  await admin
    .post('/tasks', draft({ reference: 'A-1', date: firm.today() }))
    .expect(422);
  await firm.addTask({ reference: 'A-1', date: addDays(firm.today(), 1) });
  const other = await firm.addTask({ reference: 'A-2' });
  await admin
    .patch(`/tasks/${other.id}`, { version: 1, reference: 'A-1' })
    .expect(422);
  await admin
    .patch(`/tasks/${other.id}`, { version: 1, reference: 'A-2' })
    .expect(200);
  await (await makeFirm(server, { drivers: 0 })).addTask({ reference: 'A-1' });
});

test('reassigning an active task returns it to assigned, with an event', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  await act(ana, tap(task, 'start'));
  await admin
    .patch(`/tasks/${task.id}`, { version: 2, driverId: ben.id })
    .expect(200);
  await admin
    .patch(`/tasks/${task.id}`, { version: 3, driverId: null })
    .expect(200);
  const { events } = await readTask(admin, task);
  expect(events.map(event => event.toState)).toEqual([
    'assigned',
    'en_route',
    'assigned',
    'unassigned',
  ]);
});

test('the database itself allows one active task a driver', async ({
  server,
  firm,
  ana,
}) => {
  await firm.addTask({ driverId: ana.id });
  await firm.addTask({ driverId: ana.id });
  const both = server.context.db
    .update(tasks)
    .set({ state: 'arrived' })
    .where(eq(tasks.driverId, ana.id));
  await expect(both).rejects.toMatchObject({
    cause: { constraint: 'tasks_one_under_way' },
  });
});

test('a failed task never reopens, but is tried again once as a linked task', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const task = await firm.addTask({ driverId: ana.id, reference: 'A-1' });
  const retry = {
    id: randomUUID(),
    date: addDays(firm.today(), 1),
    driverId: ben.id,
  };
  const path = `/tasks/${task.id}/retry`;
  await admin.post(path, retry).expect(409);
  await act(ana, tap(task, 'fail', { reason: 'Nobody in' }));
  await admin
    .patch(`/tasks/${task.id}`, { version: 2, driverId: ben.id })
    .expect(422);
  expect(await act(ana, tap(task, 'start'), tap(task, 'complete'))).toEqual([
    'refused',
    'refused',
  ]);

  const { body } = await admin.post(path, retry).expect(201);
  expect(body).toMatchObject({
    ...retry,
    state: 'assigned',
    retryOfId: task.id,
    reference: 'A-1',
    failReason: null,
  });
  await admin.post(path, retry).expect(201, body);
  await admin.post(path, { ...retry, id: randomUUID() }).expect(409);
  const failed = await readTask(admin, task);
  expect(failed).toMatchObject({
    state: 'failed',
    failReason: 'Nobody in',
    retriedAsId: retry.id,
  });
  expect(await act(admin, tap(failed, 'cancel'))).toEqual(['applied']);
});

test('a driver reads only their own tasks around today, and an active one beyond', async ({
  firm,
  ana,
  ben,
}) => {
  const on = (days: number) =>
    firm.addTask({ driverId: ana.id, date: addDays(firm.today(), days) });
  const all = await Promise.all([-2, -1, 0, 1, 2].map(on));
  const statuses = (driver = ana) =>
    Promise.all(
      all.map(async task => (await driver.get(`/tasks/${task.id}`)).status)
    );
  expect(await statuses()).toEqual([404, 200, 200, 200, 404]);
  expect(await statuses(ben)).toEqual([404, 404, 404, 404, 404]);
  expect(await act(ana, tap(all[0]!, 'start'))).toEqual(['applied']);
  expect(await statuses()).toEqual([200, 200, 200, 200, 404]);
  expect((await poll(ana)).tasks).toHaveLength(4);
});

test("another organisation's ids answer as if they did not exist", async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const task = await firm.addTask({ title: 'Ours' });
  const other = await makeFirm(server, { drivers: 0 });
  await other.admin.get(`/tasks/${task.id}`).expect(404);
  await other.admin.patch(`/tasks/${task.id}`, { version: 1 }).expect(404);
  await other.admin
    .post('/moves', { moves: [{ tasks: [task], driverId: null }] })
    .expect(404);
  await other.admin.post('/tasks', draft({ driverId: ana.id })).expect(422);
  expect(await act(other.admin, tap(task, 'cancel'))).toEqual(['refused']);
  expect(await other.addTask({ id: task.id, title: 'Theirs' })).toMatchObject({
    title: 'Theirs',
  });
  expect(await readTask(admin, task)).toMatchObject(task);
});

test('a review can be undone, and lasts until the next change of state', async ({
  firm,
  admin,
  ana,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const review = (version: number, reviewed: boolean) =>
    admin.put(`/tasks/${task.id}/review`, { version, reviewed });
  await act(admin, tap(task, 'fail', { reason: 'Shut' }));
  await review(1, true).expect(409);
  expect((await review(2, true)).body.reviewed).toBe(true);
  expect((await review(3, false)).body.reviewed).toBe(false);
  await review(4, true).expect(200);
  await admin.patch(`/tasks/${task.id}`, { version: 5, notes: 'Rang' });
  expect((await poll(admin)).tasks).toMatchObject([
    { reviewed: true, notes: 'Rang' },
  ]);
  await act(ana, tap(task, 'complete'));
  expect(await readTask(admin, task)).toMatchObject({
    reviewed: false,
    flags: ['completed_after_fail'],
  });
});

test('thousands of tasks are created and changed in one go', async ({
  server,
}) => {
  const { organisation, admin, drivers } = await makeFirm(server, {
    drivers: 4,
  });
  const { id: orgId, timezone } = organisation;
  const actor = {
    orgId,
    timezone,
    memberId: admin.id,
    role: 'admin',
    seq: 0,
  } as const;
  const fullRoute = [...Array(MAX_ROUTE_STOPS).keys()];
  const drafts = drivers.flatMap(({ id }, van) =>
    fullRoute.map(stop => draft({ reference: `R${van}-${stop}`, driverId: id }))
  );
  const created = await changeOrg(server.context, orgId, change =>
    createTasks(change, actor, drafts)
  );
  expect(created.map(task => task.routeIndex)).toEqual(
    drivers.flatMap(() => fullRoute)
  );
  const updates = drafts.map(({ id }, index) => ({
    id,
    title: index % 2 ? 'Pallet' : 'Parcel',
  }));
  const updated = await changeOrg(server.context, orgId, change =>
    updateTasks(change, actor, updates)
  );
  expect(updated.map(task => task.version)).toEqual(
    drafts.map((_, index) => 1 + (index % 2))
  );
});

// The outbox's promises, one at a time, against the real server.
import { MESSAGES } from '@vanward/shared';
import { expect, test } from 'vitest';
import {
  changesReceived,
  sessionEnded,
} from '../../packages/mobile/src/store/events';
import {
  selectRefusedWork,
  selectUnsentWarning,
  selectUnsentWork,
} from '../../packages/mobile/src/store/outbox/outboxSelectors';
import {
  addPhoto,
  removePhoto,
  takeStep,
} from '../../packages/mobile/src/store/outbox/taps';
import { setShift } from '../../packages/mobile/src/store/shift/shiftThunks';
import { act, poll, readTask, tap } from '../support/work';
import { eachPhone } from './support/eachPhone';
import { asPicked, drawPicture } from '../support/pictures';

const newPhone = eachPhone();

async function take(app, task, ...types) {
  for (const type of types)
    await app.dispatch(takeStep({ taskId: task.id, type }));
}
const outboxKeys = hardware =>
  [...hardware.values.keys()].filter(key => key.startsWith('outbox/'));
const stateOf = (firm, task) => async () =>
  (await readTask(firm.admin, task)).state;

test('a full disk leaves the tap undone, says so, and keeps no part of it', async () => {
  const { firm, driver, network, hardware, launch } = await newPhone();
  const task = await firm.addTask({ driverId: driver.id });
  const app = await launch();
  network.cut();
  hardware.diskFull = true;

  await expect(take(app, task, 'start')).rejects.toThrow(
    'That was not saved. This device is out of storage'
  );
  await expect(
    app.dispatch(addPhoto(task, asPicked(await drawPicture(0))))
  ).rejects.toThrow('out of storage');
  expect(app.tasks()[0].state).toBe('assigned');
  expect([
    outboxKeys(hardware),
    hardware.files.size,
    app.unsentCount(),
  ]).toEqual([[], 0, 0]);
});

test('work that cannot be read is not overwritten, and goes first once it can', async () => {
  const { firm, driver, network, hardware, time, launch } = await newPhone();
  const [first, second] = [
    await firm.addTask({ driverId: driver.id }),
    await firm.addTask({ driverId: driver.id }),
  ];
  const before = await launch();
  network.cut();
  await take(before, first, 'start', 'arrive', 'complete');
  before.crash();

  time.pass(1000);
  hardware.unreadable = 'outbox/';
  const app = await launch();
  // Any sooner, and a request that left before the crash might still get through.
  network.mend();
  await app.poll();
  await take(app, second, 'start');
  expect(app.getState().outbox.restored).toBe(false);
  expect(outboxKeys(hardware)).toHaveLength(4);

  hardware.unreadable = null;
  await app.sendAll();
  expect([await stateOf(firm, first)(), await stateOf(firm, second)()]).toEqual(
    ['completed', 'en_route']
  );
  expect(selectRefusedWork(app.getState())).toEqual([]);
});

test('a damaged entry is left in place and holds up nothing', async () => {
  const { firm, driver, network, hardware, launch } = await newPhone();
  const task = await firm.addTask({ driverId: driver.id });
  const before = await launch();
  network.cut();
  await take(before, task, 'start');
  before.crash();
  const damagedKey = `${outboxKeys(hardware)[0]}0`;
  hardware.values.set(damagedKey, '{"id":');

  network.mend();
  await (await launch()).sendAll();
  expect(await stateOf(firm, task)()).toBe('en_route');
  expect(hardware.values.get(damagedKey)).toBe('{"id":');
});

test("two tabs keep each other's unsent work", async () => {
  const { firm, driver, network, time, launch } = await newPhone();
  const tasks = [
    await firm.addTask({ driverId: driver.id }),
    await firm.addTask({ driverId: driver.id }),
  ];
  const tabs = [await launch(), await launch()];
  network.cut();
  for (const [index, tab] of tabs.entries()) {
    time.pass(1000);
    await take(tab, tasks[index], 'start', 'arrive', 'complete');
  }
  tabs.forEach(tab => tab.crash());

  network.mend();
  await (await launch()).sendAll();
  for (const task of tasks)
    expect(await stateOf(firm, task)()).toBe('completed');
});

test('a backlog of points and a stalled photo cost a step neither storage nor time', async () => {
  const { firm, driver, network, hardware, time, launch } = await newPhone();
  const task = await firm.addTask({ driverId: driver.id });
  const app = await launch();
  network.behave(path =>
    path === '/actions' || path === '/shift'
      ? null
      : new Promise(() => undefined)
  );
  await app.dispatch(setShift(true));
  await app.dispatch(addPhoto(task, asPicked(await drawPicture(0))));
  for (let count = 0; count < 500; count++) {
    time.pass(3000);
    await app.moveTo({ lat: 52 + count / 1000, lng: -1 });
  }

  const writtenBefore = hardware.bytesWritten;
  await take(app, task, 'start');
  expect(hardware.bytesWritten - writtenBefore).toBeLessThan(1000);
  await expect.poll(stateOf(firm, task)).toBe('en_route');
  await expect.poll(app.unsentCount).toBe(501);
});

test('a sent step stays on screen through an overtaken poll and a restart, then leaves the disk', async () => {
  const { firm, driver, network, hardware, launch } = await newPhone();
  const task = await firm.addTask({ driverId: driver.id });
  const before = await launch();
  const overtaken = await poll(driver);
  await take(before, task, 'start');
  await before.sendAll();
  before.dispatch(changesReceived({ ...overtaken, range: null }));
  expect(before.tasks()[0].state).toBe('en_route');
  before.crash();

  network.cut();
  const app = await launch();
  expect(app.tasks()[0].state).toBe('en_route');

  network.mend();
  for (let count = 0; count < 3; count++) await app.poll();
  await expect.poll(() => outboxKeys(hardware)).toEqual([]);
  expect(app.tasks()[0].state).toBe('en_route');
  expect(app.getState().shift.unreadChanges).toEqual([]);
});

test("sign-out keeps the outbox, which only that member's next sign-in sends", async () => {
  const { firm, driver, network, launch } = await newPhone();
  const task = await firm.addTask({ driverId: driver.id });
  const app = await launch();
  network.cut();
  await take(app, task, 'start');
  expect(selectUnsentWarning(app.getState())).toContain(
    'Not sent yet: 1 update.'
  );
  await app.poll();
  app.dispatch(sessionEnded({ byServer: true }));
  app.crash();

  network.mend();
  const colleagues = await launch(await firm.addMember('driver'));
  expect(colleagues.unsentCount()).toBe(0);
  expect(await stateOf(firm, task)()).toBe('assigned');
  colleagues.crash();

  await (await launch()).sendAll();
  expect(await stateOf(firm, task)()).toBe('en_route');
});

test('a refusal is kept for the driver to see, and the rest of the day still arrives', async () => {
  const { firm, driver, network, hardware, launch } = await newPhone();
  const [stuck, next, last] = [
    await firm.addTask({ driverId: driver.id }),
    await firm.addTask({ driverId: driver.id }),
    await firm.addTask({ driverId: driver.id }),
  ];
  const app = await launch();
  network.cut();
  await act(driver, tap(stuck, 'start'));
  await app.dispatch(
    takeStep({ taskId: last.id, type: 'fail', reason: 'Too long. '.repeat(99) })
  );
  await app.dispatch(addPhoto(next, asPicked(Buffer.from('Not a picture'))));
  await app.dispatch(addPhoto(next, asPicked(await drawPicture(0))));
  await take(app, next, 'start', 'arrive', 'complete');

  network.mend();
  await app.sendAll();
  const refused = selectRefusedWork(app.getState());
  expect(refused.map(({ kind, taskId }) => [kind, taskId])).toEqual([
    ['step', last.id],
    ['photo', next.id],
    ['step', next.id],
  ]);
  expect(refused[2].refusal).toBe(MESSAGES.finishCurrentTask());
  expect(hardware.files.has(refused[1].file.name)).toBe(true);
  expect(await readTask(firm.admin, next)).toMatchObject({
    state: 'completed',
    proofs: [{ kind: 'photo' }],
  });
});

test('a completion stands though its task was taken away and given back during the drive', async () => {
  const { firm, driver, network, launch } = await newPhone();
  const task = await firm.addTask({ driverId: driver.id });
  const giveTo = async driverId =>
    firm.admin
      .patch(`/tasks/${task.id}`, {
        version: (await readTask(firm.admin, task)).version,
        driverId,
      })
      .expect(200);
  const app = await launch();
  await giveTo(null);
  network.behave(path => (path === '/actions' ? 'answer-lost' : null));
  await take(app, task, 'start');
  await expect
    .poll(() => network.calls.map(({ path }) => path))
    .toContain('/actions');
  await giveTo(driver.id);
  await app.poll();
  await take(app, task, 'arrive', 'complete');

  network.mend();
  await app.sendAll();
  expect(await stateOf(firm, task)()).toBe('completed');
});

test('a failed call is tried again unasked', async () => {
  const { firm, driver, network, launch } = await newPhone();
  const task = await firm.addTask({ driverId: driver.id });
  const app = await launch();
  const mishaps = ['overloaded'];
  network.behave(path => (path === '/actions' && mishaps.shift()) || null);
  await take(app, task, 'start');

  await expect.poll(() => selectUnsentWork(app.getState())).toEqual([]);
  expect([mishaps, await stateOf(firm, task)()]).toEqual([[], 'en_route']);
});

test('a copy of the route that cannot be read is replaced', async () => {
  const { firm, driver, hardware, launch } = await newPhone();
  await firm.addTask({ driverId: driver.id, title: 'Flour' });
  hardware.values.set('persist:live', 'Too long to read');
  hardware.unreadable = 'persist:live';
  await launch();
  expect(hardware.values.get('persist:live')).toContain('Flour');
});

test('a removed photo stays gone though its upload arrives last, and nobody removes another’s', async () => {
  const { firm, driver, network, launch } = await newPhone();
  const task = await firm.addTask({ driverId: driver.id });
  const picture = await drawPicture(0);
  const app = await launch();
  network.cut();
  const [wrong, right] = [
    await app.dispatch(addPhoto(task, asPicked(picture))),
    await app.dispatch(addPhoto(task, asPicked(picture))),
  ];
  await app.dispatch(removePhoto(task, wrong));
  network.mend();
  await app.sendAll();
  await driver
    .post(`/tasks/${task.id}/proofs`)
    .field({ id: wrong, kind: 'photo', takenAt: task.createdAt })
    .attach('file', picture, 'door.png')
    .expect(409);

  const colleague = await firm.addMember('driver');
  await firm.admin
    .patch(`/tasks/${task.id}`, {
      version: task.version,
      driverId: colleague.id,
    })
    .expect(200);
  await colleague.delete(`/tasks/${task.id}/proofs/${right}`).expect(404);
  expect((await readTask(firm.admin, task)).proofs).toMatchObject([
    { id: right },
  ]);
  expect(selectRefusedWork(app.getState())).toEqual([]);
});

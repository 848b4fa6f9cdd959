// Automatic dispatch, at ten in the morning.
import { addDays, instantAt, type Task } from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm, type Person } from '../../../../../../test/support/firm';
import { addShop } from '../../../../../../test/support/shop';
import { editTask, poll, readTask } from '../../../../../../test/support/work';
import { inTransaction } from '../../../db/database';
import { loadTask } from '../../rows/taskRows';
import { queueDispatch } from '../../tasks/queueDispatch';
import { dispatchTask } from '../dispatchTask';

const test = testWithFirm().extend({
  async day({ server, firm, admin }, use) {
    const at = (time: string) =>
      instantAt(firm.today(), time, firm.organisation.timezone);
    server.clock.set(at('10:00'));
    const switchTo = (autoDispatch: boolean) =>
      admin.patch('/organisation', { autoDispatch }).expect(200);
    await switchTo(true);
    await use({
      at,
      switchTo,
      async startShift(driver: Person, lat: number, profile = {}) {
        const startPlace = { address: 'Depot', lat, lng: -1 };
        await admin
          .patch(`/members/${driver.id}`, { startPlace, ...profile })
          .expect(200);
        await driver
          .put('/shift', { onShift: true, at: at('09:00') })
          .expect(200);
      },
      /** Its driver, or why it has none. */
      async outcome(task: Task) {
        const read = async () => {
          const { driverId, dispatchObstacle } = await readTask(admin, task);
          return driverId ?? dispatchObstacle;
        };
        await expect.poll(read, { timeout: 30_000 }).toBeTruthy();
        return read();
      },
    });
  },
});

test('a new task or pair for today goes to the nearest driver on shift who can do it', async ({
  server,
  firm,
  admin,
  ana,
  ben,
  day,
}) => {
  expect(firm.organisation.autoDispatch).toBe(false);
  await day.startShift(ana, 52.01);
  await day.startShift(ben, 52.1, { skills: ['Chilled'] });
  await firm.addMember('driver', 'At home');
  const tomorrows = await firm.addTask({ date: addDays(firm.today(), 1) });
  const chosen = await firm.addTask({ driverId: ben.id, lat: 52.11 });

  const shop = await addShop(server, firm);
  const { body: pair } = await shop
    .post('/tasks/pairs', {
      pickup: shop.order(),
      drop: shop.order({ lat: 52.005 }),
    })
    .expect(201);
  expect(await day.outcome(pair.drop)).toBe(ana.id);
  expect((await poll(ana)).routes[0].taskIds).toEqual([
    pair.pickup.id,
    pair.drop.id,
  ]);
  const { expectedAt } = await readTask(shop, pair.drop);
  expect(day.at('10:05') < expectedAt && expectedAt < day.at('10:30')).toBe(
    true
  );
  expect((await readTask(admin, pair.drop)).history.at(-1).via).toEqual({
    kind: 'auto_dispatch',
  });

  expect(await day.outcome(await firm.addTask({ skills: ['chilled'] }))).toBe(
    ben.id
  );
  for (const task of [tomorrows, chosen])
    expect((await readTask(admin, task)).version).toBe(1);
});

test("a shop's orders are shared among idle drivers, who serve urgent ones first and the rest in turn", async ({
  server,
  firm,
  ana,
  ben,
  day,
}) => {
  const far = await firm.addMember('driver', 'In the next town');
  await day.startShift(ana, 52.001);
  await day.startShift(ben, 52.01);
  await day.startShift(far, 53);
  const shop = await addShop(server, firm);
  async function order(lat: number, priority = 'normal') {
    const { body } = await shop
      .post('/tasks/pairs', {
        pickup: shop.order({ lat: 52, lng: -1, priority }),
        drop: shop.order({ lat, lng: -1, priority }),
      })
      .expect(201);
    return { id: body.drop.id, driverId: await day.outcome(body.drop) };
  }

  // The second would add less driving behind the first, but wait for it.
  const [north, south] = [await order(52.004), await order(51.97)];
  expect([north.driverId, south.driverId]).toEqual([ana.id, ben.id]);
  const later = [];
  for (const lat of [52.011, 51.969, 52.012, 51.968])
    later.push(await order(lat));
  expect(later.map(({ driverId }) => driverId)).toEqual([
    ana.id,
    ben.id,
    ana.id,
    ben.id,
  ]);

  const urgent = await order(52.02, 'urgent');
  // The first order lies on the way to it.
  const drops = [north, urgent, later[0], later[2]].map(({ id }) => id);
  const { taskIds } = (await poll(ana)).routes[0];
  expect(taskIds.filter(id => drops.includes(id))).toEqual(drops);
});

test('work that is not wanted yet goes to a driver who will be passing, while another is idle', async ({
  firm,
  ana,
  ben,
  day,
}) => {
  await day.startShift(ana, 52.01);
  await day.startShift(ben, 52);
  const afternoon = { lat: 52.05, windowStart: day.at('14:00') };
  await firm.addTask({ ...afternoon, driverId: ben.id });
  expect(
    await day.outcome(await firm.addTask({ ...afternoon, lat: 52.051 }))
  ).toBe(ben.id);
});

test('one that nobody can take says why, and is tried again after a shift starts or it is edited', async ({
  firm,
  admin,
  ana,
  day,
}) => {
  const early = await firm.addTask();
  expect(await day.outcome(early)).toBe('none_on_shift');
  const dismissed = await firm.addTask();
  await day.outcome(dismissed);
  await admin
    .put(`/tasks/${dismissed.id}/review`, { version: 2, reviewed: true })
    .expect(200);

  await day.startShift(ana, 52.3, { capacity: 5 });
  const heavy = await firm.addTask({ load: 6 });
  const late = await firm.addTask({ windowEnd: day.at('10:10') });
  expect(await day.outcome(heavy)).toBe('over_capacity');
  expect(await day.outcome(late)).toBe('late');
  expect(await day.outcome(early)).toBe(ana.id);
  expect(await day.outcome(dismissed)).toBe('none_on_shift');

  await editTask(admin, heavy, { load: 5 });
  await expect.poll(() => day.outcome(heavy), { timeout: 30_000 }).toBe(ana.id);
  await editTask(admin, late, { driverId: ana.id });
  expect(await editTask(admin, late, { driverId: null })).toMatchObject({
    dispatchObstacle: null,
  });
});

test('a drop that comes after its pickup is placed with it afresh, unless a person chose the driver', async ({
  firm,
  ana,
  ben,
  day,
}) => {
  await day.startShift(ana, 52.01, { capacity: 5 });
  await day.startShift(ben, 52.2, { capacity: 10 });
  const [pickup, other] = [
    await firm.addTask({ type: 'pickup' }),
    await firm.addTask({ type: 'pickup' }),
  ];
  for (const half of [pickup, other])
    expect(await day.outcome(half)).toBe(ana.id);
  const addDrop = ({ id }: Task, load: number) =>
    firm.addTask({ type: 'delivery', pickupId: id, load });

  expect(await day.outcome(await addDrop(pickup, 8))).toBe(ben.id);
  expect(await day.outcome(pickup)).toBe(ben.id);
  expect(await day.outcome(await addDrop(other, 11))).toBe('over_capacity');
  const chosen = await firm.addTask({ type: 'pickup', driverId: ana.id });
  expect((await addDrop(chosen, 8)).driverId).toBe(ana.id);
});

test("a firm's rush waits in turn, behind another firm's task and its own urgent one", async ({
  server,
  firm,
  day,
}) => {
  const other = await makeFirm(server, { drivers: 0 });
  await day.switchTo(false);
  const arrivals: Task[] = [];
  for (const title of ['First', 'Second', 'Third'])
    arrivals.push(await firm.addTask({ title }));
  arrivals.push(
    await other.addTask({ title: 'Other firm' }),
    await firm.addTask({ title: 'Urgent', priority: 'urgent' })
  );

  // No worker sees the jobs before their one transaction ends.
  const { db, jobs, clock } = server.context;
  const priorities = new Map<string, number>();
  await inTransaction(db, async tx => {
    for (const { orgId, id, title } of arrivals) {
      const enqueue = (name, items, given) => {
        priorities.set(title, given[0]);
        return jobs.enqueueIn(tx, name, items, given);
      };
      await queueDispatch(
        { tx, orgId, enqueue, now: clock.now(), uses: { autoDispatch: true } },
        [{ event: { created: true }, task: await loadTask(tx, orgId, id) }]
      );
    }
  });
  expect(
    [...priorities].sort((a, b) => b[1] - a[1]).map(([title]) => title)
  ).toEqual(['Other firm', 'First', 'Urgent', 'Second', 'Third']);
});

test('tasks that arrive together, in several processes, fill the vans and overload none', async ({
  server,
  firm,
  ana,
  ben,
  day,
}) => {
  for (const driver of [ana, ben])
    await day.startShift(driver, 52.01, { capacity: 3 });
  const tasks = await Promise.all(
    Array.from({ length: 8 }, () => firm.addTask({ load: 1 }))
  );
  const { context } = server;
  const unqueued = {
    ...context,
    turns: { ...context.turns, dispatching: { run: (_turn, work) => work() } },
  };
  await Promise.all(
    tasks.map(({ id, orgId }) =>
      dispatchTask(unqueued, { orgId, taskId: id, memberId: firm.admin.id })
    )
  );

  const outcomes = await Promise.all(tasks.map(day.outcome));
  const countOf = (outcome: string) =>
    outcomes.filter(each => each === outcome).length;
  expect([ana.id, ben.id, 'over_capacity'].map(countOf)).toEqual([3, 3, 2]);
});

test('a fault leaves it in Attention, and the next try passes over a driver whose shift ends meanwhile', async ({
  server,
  firm,
  ana,
  ben,
  day,
}) => {
  await day.startShift(ana, 52.01);
  await day.startShift(ben, 52.1);
  await day.switchTo(false);
  const task = await firm.addTask();
  await day.switchTo(true);
  const { roads } = server.context;
  const runAfter = (meanwhile: () => Promise<unknown>) =>
    dispatchTask(
      {
        ...server.context,
        roads: {
          ...roads,
          trips: (...question) =>
            meanwhile().then(() => roads.trips(...question)),
        },
      },
      { orgId: task.orgId, taskId: task.id, memberId: firm.admin.id }
    );

  await expect(
    runAfter(() => Promise.reject(new Error('No roads')))
  ).rejects.toThrow('No roads');
  expect(await day.outcome(task)).toBe('not_worked_out');
  await runAfter(() =>
    ana.put('/shift', { onShift: false, at: day.at('10:00') })
  );
  expect(await day.outcome(task)).toBe(ben.id);
});

// Totals by day, and the sorted pages of tasks behind them.
import {
  addDays,
  TASK_STATES,
  taskOrderSchema,
  type TaskFigures,
  type TaskOrder,
} from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm, type Person } from '../../../../../../test/support/firm';
import { act, tap, wholeStop } from '../../../../../../test/support/work';

const test = testWithFirm();

const read = async (person: Person, path: string, query: object) =>
  (await person.get(path).query(query).expect(200)).body;

test('sums each day and the range, with null where nothing was measured', async ({
  server,
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const range = { from: addDays(firm.today(), -1), to: firm.today() };
  await act(
    ana,
    ...wholeStop(
      await firm.addTask({ driverId: ana.id, windowEnd: ago(20) }),
      ago
    )
  );
  await act(
    ben,
    ...wholeStop(
      await firm.addTask({ driverId: ben.id, windowEnd: ago(21) }),
      ago
    )
  );
  await act(
    ben,
    tap(await firm.addTask({ driverId: ben.id }), 'fail', { reason: 'Closed' })
  );
  await firm.addTask({ date: addDays(firm.today(), 1) });
  await (await makeFirm(server)).addTask();

  const totals = {
    tasks: 3,
    completed: 2,
    failed: 1,
    onTime: 1,
    late: 1,
    driveSeconds: 1200,
    loadSeconds: 600,
    doorSeconds: 720,
    distanceM: null,
  };
  expect(await read(admin, '/analytics', range)).toMatchObject({
    totals,
    days: [
      { date: range.from, tasks: 0, driveSeconds: null },
      { date: range.to, ...totals },
    ],
  });
  expect(
    (await read(admin, '/analytics', { ...range, driverId: ana.id })).totals
  ).toMatchObject({ tasks: 1, late: 0, driveSeconds: 600 });
});

function rankOf(task: TaskFigures, sort: TaskOrder['sort']) {
  if (sort === 'state') return TASK_STATES.indexOf(task.state);
  return sort === 'title' ? task.title.toLowerCase() : task[sort];
}

test('every sort lists each task once across its pages, in order and with blanks last', async ({
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const range = { from: addDays(firm.today(), -1), to: firm.today() };
  await act(
    ana,
    ...wholeStop(
      await firm.addTask({
        title: 'apples',
        driverId: ana.id,
        windowEnd: ago(0),
      }),
      ago
    )
  );
  const slow = await firm.addTask({
    title: 'Bread',
    driverId: ben.id,
    windowEnd: ago(50),
  });
  await act(ben, ...wholeStop(slow, minutes => ago(2 * minutes)));
  for (const driverId of [null, null, ana.id, ben.id, ben.id])
    await firm.addTask({ driverId, date: range.from });
  // Each van's plan is kept a moment after its first Start.
  await expect
    .poll(async () =>
      (await read(admin, '/analytics/tasks', range)).tasks.filter(
        task => task.plannedDoorSeconds
      )
    )
    .toHaveLength(2);

  for (const sort of taskOrderSchema.shape.sort.unwrap().options) {
    for (const direction of ['ascending', 'descending']) {
      const query = { ...range, sort, direction };
      const paged: TaskFigures[] = [];
      for (const page of [1, 2, 3, 4, 5])
        paged.push(
          ...(
            await read(admin, '/analytics/tasks', {
              ...query,
              page,
              pageSize: 2,
            })
          ).tasks
        );
      expect(await read(admin, '/analytics/tasks', query)).toEqual({
        total: 7,
        tasks: paged,
      });

      const ranks = paged.map(task => rankOf(task, sort));
      const known = ranks
        .filter(rank => rank !== null)
        .sort((a, b) => Number(a > b) - Number(a < b));
      expect(ranks.slice(0, known.length), `${sort} ${direction}`).toEqual(
        direction === 'ascending' ? known : known.reverse()
      );
    }
  }
});

test('refuses drivers, and names what is wrong with a range or a page', async ({
  admin,
  ana,
}) => {
  const range = { from: '2028-01-01', to: '2028-12-31' };
  await ana.get('/analytics').query(range).expect(403);
  expect((await read(admin, '/analytics', range)).days).toHaveLength(366);

  for (const fault of [
    { to: '2029-01-01' },
    { to: '2027-12-31' },
    { from: '2028-02-30' },
    { page: 0 },
    { page: 'two' },
    { sort: 'clientPhone' },
  ]) {
    const { body } = await admin
      .get('/analytics/tasks')
      .query({ ...range, ...fault })
      .expect(400);
    expect(Object.keys(body.error.fields)).toEqual(Object.keys(fault));
  }
});

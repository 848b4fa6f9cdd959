// What becomes of a route's reloads when its tasks move or are called off.
import { addDays, RELOAD, taskStep } from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import type { Firm, Person } from '../../../../../../test/support/firm';
import { act, poll, tap } from '../../../../../../test/support/work';

const test = testWithFirm();
const RELOADS = {
  startPlace: { address: 'The bakery', lat: 52.05, lng: -1 },
  reloadMin: 10,
};

/** A letter stands for a task, and a slash for a reload. */
async function layOut(
  firm: Firm,
  { id: driverId }: Person,
  route: string,
  date = firm.today()
) {
  await firm.admin.patch(`/members/${driverId}`, RELOADS).expect(200);
  const tasks = {};
  for (const title of route.replaceAll('/', ''))
    tasks[title] = await firm.addTask({ title, load: 5, driverId, date });
  const steps = [...route].map(title =>
    tasks[title] ? taskStep(tasks[title].id) : RELOAD
  );
  await firm.admin
    .post('/moves', { orders: [{ driverId, date, steps }] })
    .expect(200);
  return tasks;
}

async function routeOf(firm: Firm, driver: Person, date = firm.today()) {
  const { tasks, routes } = await poll(firm.admin, { from: date });
  return routes
    .find(route => route.driverId === driver.id)
    .steps.map(step => tasks.find(({ id }) => id === step.taskId)?.title ?? '/')
    .join('');
}

const move = ({ admin }: Firm, tasks, to) =>
  admin.post('/moves', { moves: [{ tasks, ...to }] }).expect(200);

test('the rest of a route takes its reloads to another day', async ({
  firm,
  ana,
}) => {
  const date = addDays(firm.today(), 1);
  await layOut(firm, ana, 'x', date);
  const { a, b, c, d } = await layOut(firm, ana, 'ab/c/d');
  await act(ana, tap(a, 'start'), tap(a, 'arrive'), tap(a, 'complete'));
  await move(firm, [d, c, b], { driverId: ana.id, date });
  expect(await routeOf(firm, ana)).toBe('a');
  expect(await routeOf(firm, ana, date)).toBe('xb/c/d');
});

test.for([
  [10, 'a/b'],
  [null, 'ab'],
])(
  'handed to a driver whose reloads take %s minutes, a route is %s',
  async ([reloadMin, route], { firm, admin, ana, ben }) => {
    await admin
      .patch(`/members/${ben.id}`, { ...RELOADS, reloadMin })
      .expect(200);
    await move(firm, Object.values(await layOut(firm, ana, 'a/b')), {
      driverId: ben.id,
    });
    expect(await routeOf(firm, ben)).toBe(route);
  }
);

test('between vans that have left, only goods that are still at the depot need a reload', async ({
  firm,
  ana,
  ben,
}) => {
  const { a, b, c } = await layOut(firm, ana, 'ab/cd');
  const { x } = await layOut(firm, ben, 'x');
  await act(ana, tap(a, 'start'));
  await act(ben, tap(x, 'start'));
  await move(firm, [b, c], { driverId: ben.id });
  expect(await routeOf(firm, ben)).toBe('xb/c');
});

test('a reload goes once every task of its trip is cancelled', async ({
  firm,
  admin,
  ana,
}) => {
  const { b, c, d } = await layOut(firm, ana, 'a/bc/d');
  await act(admin, tap(b, 'cancel'), tap(d, 'cancel'));
  expect(await routeOf(firm, ana)).toBe('a/bcd');
  await act(admin, tap(c, 'cancel'));
  expect(await routeOf(firm, ana)).toBe('abcd');
});

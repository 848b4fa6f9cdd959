// One firm's day: three dispatchers and three drivers act at random, often before their last step has been answered.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { addDays, isOpen, type TaskDraft } from '@vanward/shared';
import { ApiError } from '../../../../packages/mobile/src/services/ApiError';
import {
  below,
  fraction,
  seededRandom,
} from '../../../../packages/planner/src/search/random';
import { makeFirm, type Firm } from '../../../support/firm';
import type { TestServer } from '../../../support/server';
import { poll } from '../../../support/work';
import { MISHAPS } from '../network';
import type { Confirmed } from './audit';
import { openDesk } from './dispatcher';
import { dispatcherSteps, NoSuchTask } from './dispatching';
import { driverStep } from './driving';

export interface Day {
  server: TestServer;
  firm: Firm;
  pick: <Item>(items: readonly Item[]) => Item;
  confirmed: Confirmed[];
  visits: { taskId: string; visit: object }[];
}

const WEIGHTS = {
  poll: 24,
  quickDrag: 16,
  slowDrag: 6,
  undo: 14,
  drive: 12,
  edit: 8,
  retime: 5,
  optimise: 4,
  plan: 3,
  reload: 3,
  lock: 2,
  carry: 2,
  moveTheRest: 2,
  cancel: 1,
};
const LOTS = Object.entries(WEIGHTS).flatMap(([name, weight]) =>
  Array<string>(weight).fill(name)
);
const OPEN_TASKS = 18;
const MISHAP_SHARE = 0.15;
const MOST_STEPS_AT_ONCE = 4;

const EXPECTED_CODES = [
  'task_count',
  'drop_before_pickup',
  'pair_split',
  'busy',
  'unreachable',
];

/** A write may be refused, and a read may be lost. Anything else is a fault. */
const isExpected = (error: unknown) =>
  error instanceof NoSuchTask ||
  (error instanceof ApiError &&
    (error.status === 409 || EXPECTED_CODES.includes(error.code)));

async function topUpTasks({ firm, pick, confirmed }: Day) {
  const { tasks } = await poll(firm.admin);
  const spread = () => pick([...Array(100).keys()]) / 2000;
  let open = tasks.filter(task => isOpen(task.state)).length;
  async function add(fields: Partial<TaskDraft>) {
    const place = { lat: 52 + spread(), lng: -1 + spread() };
    const { id, version } = await firm.addTask({ ...place, ...fields });
    confirmed.push({ kind: 'create', versions: { [id]: version } });
    open++;
  }
  async function addPair(job: Partial<TaskDraft>) {
    const half = () => ({
      ...job,
      id: randomUUID(),
      title: 'Half',
      address: '1 Test Street',
      lat: 52 + spread(),
      lng: -1 + spread(),
      date: firm.today(),
    });
    const [pickup, drop] = [half(), half()];
    await firm.admin.post('/tasks/pairs', { pickup, drop }).expect(201);
    confirmed.push({ kind: 'create pair', versions: { [pickup.id]: 1 } });
    open += 2;
  }
  while (open < OPEN_TASKS)
    await pick([add, add, addPair])({
      load: pick([0, 1, 2, 3]),
      driverId: pick([undefined, ...firm.drivers])?.id,
    });
}

export async function simulateDay(
  server: TestServer,
  { seed, stepCount }: { seed: number; stepCount: number }
) {
  const [random, networkRandom] = [seededRandom(seed), seededRandom(-seed)];
  const pick = <Item>(items: readonly Item[], from = random) =>
    items[below(from, items.length)]!;
  server.clock.set(new Date().setUTCHours(7, 0, 0, 0));
  const firm = await makeFirm(server, { drivers: 3 });
  const startPlace = { address: 'Depot', lat: 52, lng: -1 };
  for (const { id } of firm.drivers)
    await firm.admin
      .patch(`/members/${id}`, { startPlace, capacity: 6, reloadMin: 10 })
      .expect(200);
  const day: Day = { server, firm, pick, confirmed: [], visits: [] };
  const refusals: string[] = [];
  const errors: unknown[] = [];
  await topUpTasks(day);

  const desks = [];
  for (const laterDays of [0, 0, 1]) {
    const range = { from: firm.today(), to: addDays(firm.today(), laterDays) };
    const desk = await openDesk(
      server,
      await firm.addMember('dispatcher'),
      range
    );
    desk.network.behave(async () => {
      await pause(pick([0, 0, 0, 15], networkRandom));
      return fraction(networkRandom) < MISHAP_SHARE
        ? pick(MISHAPS, networkRandom)
        : null;
    });
    desks.push(desk);
  }
  const drivers = firm.drivers.map(driver => driverStep(driver, day));
  const dispatchers = desks.map(desk => ({
    ...dispatcherSteps(desk, day),
    drive: () => pick(drivers)(),
  }));

  const running = new Set<Promise<unknown>>();
  let dispatcher;
  let allowed = 0;
  for (let count = 0; count < stepCount; count++) {
    // In a calm spell one dispatcher works alone, so that plans and runs of Undo also succeed.
    if (count % 10 === 0) {
      allowed = pick([1, MOST_STEPS_AT_ONCE]);
      dispatcher = pick(dispatchers);
      await topUpTasks(day);
      await dispatcher.poll();
    }
    const steps = allowed > 1 ? pick([dispatcher, ...dispatchers]) : dispatcher;
    const name = pick(LOTS);
    const taking = new Promise(resolve => resolve(steps[name]()))
      .catch(error =>
        isExpected(error)
          ? refusals.push(error.code)
          : errors.push({
              fault: `${name} threw`,
              ...error,
              stack: error.stack,
            })
      )
      .finally(() => running.delete(taking));
    running.add(taking);
    while (running.size >= allowed) await Promise.race(running);
  }

  await Promise.all(running);
  for (const desk of desks) {
    desk.network.mend();
    await desk.network.quiet();
  }
  return { ...day, desks, refusals, errors };
}

// One server with the sample town for the test file, and a new firm with three vans for each test.
import {
  instantAt,
  type Optimisation,
  type PlanRequest,
  type Point,
  type Proposal,
  type TaskDraft,
} from '@vanward/shared';
import { afterAll, beforeAll, test as baseTest, vi } from 'vitest';
import { makeFirm, type Person } from '../../../../../../test/support/firm';
import {
  addTasks,
  importHouses,
  measuredRoutes,
  someOf,
} from '../../../../../../test/support/planning';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import { act, poll, readTask, tap } from '../../../../../../test/support/work';
import { idsOf } from '../driverDays';

export const TODAY = '2031-03-04';
export const TOMORROW = '2031-03-05';
export const AT_SEA = { lat: 55, lng: 3 };

export const at = (clockTime: string, date = TODAY) =>
  instantAt(date, clockTime, 'Europe/London');
export const placeAt = (point: Point) => ({ ...point, address: 'The depot' });

export async function openDay(server: TestServer, houses: Point[]) {
  server.clock.set(at('06:00'));
  const firm = await makeFirm(server, { drivers: 3 });
  const { admin, drivers } = firm;
  const routeOf = async (driver: Person, date = TODAY) =>
    (await measuredRoutes(admin, date)).find(
      route => route.driverId === driver.id
    );
  const askForPlan = (fields: Partial<PlanRequest> = {}) =>
    admin.post('/plans', { date: TODAY, driverIds: idsOf(drivers), ...fields });
  return {
    askForPlan,
    plan: async (fields?: Partial<PlanRequest>) =>
      (await askForPlan(fields).expect(200)).body as Proposal,
    /** Each driver's list. */
    async lists() {
      const { routes } = await poll(admin, { from: TODAY });
      return drivers.map(
        ({ id }) => routes.find(route => route.driverId === id)?.taskIds ?? []
      );
    },
    server,
    houses,
    firm,
    admin,
    drivers,
    routeOf,
    add: (drafts: (Point & Partial<TaskDraft>)[]) =>
      addTasks(server, firm, drafts),
    scatter: (count: number, fields: Partial<TaskDraft> = {}, seed = count) =>
      addTasks(
        server,
        firm,
        someOf(houses, count, seed).map(house => ({ ...house, ...fields }))
      ),
    equip: (driver: Person, profile: object) =>
      admin.patch(`/members/${driver.id}`, profile).expect(200),
    async edit(task: { id: string }, fields: object) {
      const { version } = await readTask(admin, task);
      await admin
        .patch(`/tasks/${task.id}`, { version, ...fields })
        .expect(200);
    },
    async work(
      person: Person,
      task: { id: string },
      ...types: Parameters<typeof tap>[1][]
    ) {
      const current = await readTask(admin, task);
      const rest = { at: server.clock.now().toISOString() };
      return act(person, ...types.map(type => tap(current, type, rest)));
    },
    async report(driver: Person, point: Point) {
      await driver
        .put('/shift', { onShift: true, at: server.clock.now() })
        .expect(200);
      server.clock.advance(1000);
      const fix = {
        id: crypto.randomUUID(),
        ...point,
        accuracyM: 5,
        at: server.clock.now(),
      };
      await driver.post('/locations', { points: [fix] });
    },
    optimise: async (driver: Person, date = TODAY) =>
      (
        await admin
          .post('/routes/optimise', { driverId: driver.id, date })
          .expect(200)
      ).body as Optimisation,
  };
}
export type Day = Awaited<ReturnType<typeof openDay>>;

export function testInTown() {
  let server: TestServer;
  let houses: Point[];
  beforeAll(async () => {
    server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
    houses = await importHouses(server);
  });
  afterAll(() => server.stop());
  return baseTest.extend<{ day: Day }>({
    async day({ task: _task }, use) {
      await use(await openDay(server, houses));
      vi.restoreAllMocks();
    },
  });
}

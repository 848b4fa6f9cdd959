// One server with the sample town for the test file, and a new firm with three vans for each test.
import {
  checkRoute,
  forecastRoute,
  instantAt,
  type DriverRanking,
  type Optimisation,
  type PlanRequest,
  type Point,
  type Proposal,
  type Route,
  type TaskDraft,
} from '@vanward/shared';
import { afterAll, beforeAll, test as baseTest, vi } from 'vitest';
import { makeFirm, type Person } from '../../../../../../test/support/firm';
import {
  addTasks,
  measuredRoutes,
  someOf,
  townHouses,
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

/** The drafts of a pickup and its drop. */
export function pair(
  pickup: Point & Partial<TaskDraft>,
  drop: Point & Partial<TaskDraft>
) {
  const id = crypto.randomUUID();
  return [
    { ...pickup, id, type: 'pickup' as const },
    { ...drop, pickupId: id },
  ];
}

export const kindsOf = ({ steps }: Pick<Route, 'steps'>) =>
  steps.map(step => step.kind);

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
    remedy: async ({ id }: Proposal, taskIds: string[]) =>
      (await admin.post(`/plans/${id}/remedy`, { taskIds }).expect(200))
        .body as Proposal,
    apply: ({ id }: Proposal) => admin.post(`/plans/${id}/apply`).expect(200),
    undo: ({ id }: Proposal) => admin.post(`/plans/${id}/undo`).expect(200),
    offers: async (task: { id: string }) =>
      (await admin.get(`/tasks/${task.id}/best-drivers`).expect(200))
        .body as DriverRanking,
    /** Each driver's stored day, timed and checked as the board does it. */
    async board(date = TODAY) {
      await measuredRoutes(admin, date);
      const { routes, tasks, members, positions } = await poll(admin, {
        from: date,
      });
      return drivers.map(({ id }) => {
        const situation = {
          date,
          timezone: 'Europe/London',
          nowMs: server.clock.now().getTime(),
          driver: members.find(member => member.id === id),
          tasks: tasks.filter(task => task.driverId === id),
          route: routes.find(route => route.driverId === id),
          position: positions.find(position => position.memberId === id),
        };
        return {
          ...situation,
          forecast: forecastRoute(situation),
          brokenLimits: checkRoute(situation),
        };
      });
    },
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
  const houses = townHouses();
  beforeAll(async () => {
    server = await startTestServer({
      town: true,
      settings: { LOG_LEVEL: 'silent' },
    });
  });
  afterAll(() => server.stop());
  return baseTest.extend<{ day: Day }>({
    async day({ task: _task }, use) {
      await use(await openDay(server, houses));
      vi.restoreAllMocks();
    },
  });
}

// A driver who works through their list, which may be out of date, and notes each visit as it first stands.
import { isActive, reloadsAndBreak, toIso, type Task } from '@vanward/shared';
import type { Person } from '../../../support/firm';
import { poll, readTask, tap } from '../../../support/work';
import type { Day } from './busyDay';

/** Until it has an outcome, a visit still gathers its driver's times. */
function settledPartOf(visit) {
  if (visit.state === 'completed' || visit.state === 'failed') return visit;
  const { number, driverId, date, title, address, windowStart, windowEnd } =
    visit;
  return { number, driverId, date, title, address, windowStart, windowEnd };
}

/** Gives the function that takes the driver's next step. */
export function driverStep(
  driver: Person,
  { server, firm, pick, confirmed, visits }: Day
) {
  let stop: { task: Task; cursor: string; types: string[] } | undefined;
  let isBusy = false;

  async function chooseStop() {
    const { tasks, routes, cursor } = await poll(driver);
    const active = tasks.find(({ state }) => isActive(state));
    if (active) return { task: active, cursor, types: ['put_back'] };
    const waiting = tasks
      .filter(task => task.state === 'assigned' && task.date === firm.today())
      .sort((a, b) => a.routeIndex - b.routeIndex);
    const date = firm.today();
    const steps = routes.find(route => route.date === date)?.steps ?? [];
    const reload = reloadsAndBreak(steps, tasks).find(
      step => !step.doneAt && step.beforeTaskId === waiting[0]?.id
    );
    if (reload) {
      const made = { date, number: reload.number, at: server.clock.now() };
      await driver.post('/reloads', made).expect(204);
    }
    const task = pick([waiting[0], waiting[0], pick(waiting)]);
    const last = pick(['complete', 'complete', 'fail', 'put_back']);
    return task && { task, cursor, types: ['start', 'arrive', last] };
  }

  async function takeStep({ task, cursor, types }) {
    const type = types.shift();
    const action = tap(task, type, {
      cursor,
      at: toIso(server.clock.now()),
      ...(type === 'fail' && { reason: 'Nobody in' }),
    });
    const { body } = await driver
      .post('/actions', { actions: [action] })
      .expect(200);
    const [{ status }] = body.results;
    if (status === 'refused') types.length = 0;
    if (status === 'applied')
      confirmed.push({
        kind: type,
        by: driver.id,
        versions: {
          [task.id]: body.tasks.find(({ id }) => id === task.id).version,
        },
      });
    for (const visit of (await readTask(firm.admin, task)).visits)
      if (visit.driverId === driver.id)
        visits.push({ taskId: task.id, visit: settledPartOf(visit) });
  }

  return async () => {
    if (isBusy) return;
    isBusy = true;
    if (!stop?.types.length) stop = await chooseStop();
    if (stop) await takeStep(stop);
    isBusy = false;
  };
}

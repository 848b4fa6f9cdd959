// Keeps a route's times as they stood when its van set out. It runs just after that Start, so that the tap waits for none of it.
import {
  forecastRoute,
  MINUTE_MS,
  RELOAD,
  taskIdsOf,
  toMillis,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { changeOrg } from '../../../db/changeOrg';
import { onlyRow } from '../../../db/database';
import type { RoutePlan } from '../../../db/schema';
import { readOrganisation } from '../../rows/organisationRows';
import { loadRoutes, writePlan, type RouteRow } from '../../rows/routeRows';
import { loadVisits, upsertVisits, type VisitRow } from '../../rows/visitRows';
import { withPlan } from '../../visits/plannedStops';
import { lastFixOf, type DriverDay } from '../driverDays';

/** A phone that was offline may send a whole day with its first Start, so every step since is taken back. */
function tasksAt(departedAt: Date, tasks: Task[], visits: VisitRow[]) {
  const first = visits.find(visit => Number(visit.startedAt) === +departedAt);
  return tasks
    .filter(
      ({ state, stateAt }) =>
        state === 'assigned' || toMillis(stateAt) >= +departedAt
    )
    .map((task): Task => ({
      ...task,
      state: task.id === first?.taskId ? 'en_route' : 'assigned',
      stateAt: departedAt.toISOString(),
    }));
}

function planOf(
  day: DriverDay,
  route: RouteRow,
  visits: VisitRow[],
  timezone: string
) {
  const { date, driver } = day;
  const departedAt = route.departedAt!;
  const fix = lastFixOf(driver);
  const { steps, arrivals } = forecastRoute({
    date,
    driver,
    timezone,
    nowMs: +departedAt,
    position: fix && toMillis(fix.at) <= +departedAt + MINUTE_MS ? fix : null,
    tasks: tasksAt(departedAt, day.tasks, visits),
    route: {
      ...route,
      steps: route.steps.map(step => (step.kind === 'reload' ? RELOAD : step)),
      departedAt: departedAt.toISOString(),
    },
  });
  const plan: RoutePlan = {};
  for (const step of steps) {
    if (step.kind === 'task')
      plan[step.taskId] = {
        arrivalMs: arrivals.get(step.taskId)?.atMs ?? null,
        waitS: Math.round(step.waitMs / 1000),
        driveS: Math.round(step.driveMs / 1000),
        doorS: Math.round((step.endMs - step.startMs) / 1000),
      };
  }
  return plan;
}

/** Visits made already get their part of it here, and later ones as they are saved. */
export async function keepPlan(context: ServerContext, day: DriverDay) {
  const read = day.route!;
  const { orgId } = read;
  const { timezone } = await readOrganisation(context.db, orgId);
  await changeOrg(context, orgId, async change => {
    const { tx } = change;
    const route = onlyRow(await loadRoutes(tx, [read]));
    if (route.seq !== read.seq || !route.departedAt || route.plan) return;
    const byTask = await loadVisits(tx, orgId, taskIdsOf(route.steps));
    const visits = [...byTask.values()].flat();
    const plan = planOf(day, route, visits, timezone);
    await writePlan(tx, { ...route, plan });
    change.write(
      upsertVisits(visits.map(visit => withPlan(visit, [{ ...route, plan }])))
    );
  });
}

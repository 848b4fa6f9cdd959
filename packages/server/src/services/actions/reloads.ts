// Notes that a driver has made a reload.
import {
  believableLoneTime,
  taskIdsOf,
  toIso,
  withReloadMade,
  type MadeReload,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import type { Actor } from '../actor';
import { loadRoutes, writeRoute } from '../rows/routeRows';
import { loadTasks, showTask } from '../rows/taskRows';

/** A route that has lost all of its tasks has nothing to note it on. */
export const confirmReload = (
  context: ServerContext,
  { orgId, memberId }: Actor,
  { date, number, at }: MadeReload
) =>
  changeOrg(context, orgId, async change => {
    const { tx, now, seq } = change;
    const [route] = await loadRoutes(tx, [{ driverId: memberId, date }]);
    if (!route?.steps.length) return;
    const rows = await loadTasks(tx, orgId, taskIdsOf(route.steps));
    const steps = withReloadMade(
      route.steps,
      Array.from(rows.values(), row => showTask(row)),
      { number, at: toIso(believableLoneTime(at, now)) }
    );
    if (steps === route.steps) return;
    const isAdded = steps.length > route.steps.length;
    const version = route.version + Number(isAdded);
    writeRoute(change, { ...route, steps, version, measured: false, seq });
  });

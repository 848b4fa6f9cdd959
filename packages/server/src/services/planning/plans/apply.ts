// Applying a proposal and undoing it, each whole or not at all. Asking twice does it once.
import { dateIn, HOUR_MS, type RouteVersions } from '@vanward/shared';
import type { ServerContext } from '../../../context';
import type { PlanRecord } from '../../../db/schema';
import type { Actor } from '../../actor';
import { conflict } from '../../errors';
import { changeOrg } from '../../../db/changeOrg';
import { checkRouteVersions } from '../../tasks/moves';
import { waitingTasksOf } from '../driverDays';
import { taskFingerprint, driverFingerprint } from '../fingerprints';
import { loadPlan, setOutcome } from './planRows';
import {
  findClash,
  prepareRearrangement,
  rearrange,
  type Rearrangement,
} from './rearrange';
import { cannotApply, cannotUndo, type Obstacle } from './refusals';

const NOTHING_MORE = { tasks: [], routes: [] };

/** Something that the plan rested on and that no longer holds, if there is any. */
function findChangedInput(
  { days, transfers }: Rearrangement,
  { fingerprints }: PlanRecord
): Obstacle | undefined {
  const known = new Set(transfers.map(({ task }) => task.id));
  for (const day of days) {
    const { id, name } = day.driver;
    if (driverFingerprint(day.driver) !== fingerprints[id])
      return { code: 'driver_changed', name };
    if (waitingTasksOf(day).some(task => !known.has(task.id)))
      return { code: 'task_added', name };
  }
  for (const { task, fromId, toId } of transfers) {
    if (toId && taskFingerprint(task) !== fingerprints[task.id])
      return { code: 'task_changed', name: task.title };
    if (task.locked && fromId && fromId !== toId)
      return { code: 'task_locked', name: task.title };
  }
  return undefined;
}

export const applyPlan = (
  context: ServerContext,
  actor: Actor,
  id: string,
  routes?: RouteVersions
) =>
  changeOrg(context, actor.orgId, async change => {
    const { date, record, outcome, createdAt } = await loadPlan(change, id);
    if (outcome === 'applied') return NOTHING_MORE;

    const rearrangement = await prepareRearrangement(
      change,
      date,
      record.before,
      record.after
    );
    const isOvertaken =
      date === dateIn(change.now, actor.timezone) &&
      change.now.getTime() - createdAt.getTime() > HOUR_MS;
    if (isOvertaken) throw cannotApply({ code: 'hour_passed', name: '' });
    const obstacle =
      findClash(rearrangement) ?? findChangedInput(rearrangement, record);
    if (obstacle) throw cannotApply(obstacle);
    await checkRouteVersions(change, routes);

    await setOutcome(change, id, 'applied');
    return rearrange(change, actor, rearrangement, record.breaks);
  });

export const undoPlan = (
  context: ServerContext,
  actor: Actor,
  id: string,
  routes?: RouteVersions
) =>
  changeOrg(context, actor.orgId, async change => {
    const { date, record, outcome } = await loadPlan(change, id);
    if (outcome === 'undone') return NOTHING_MORE;
    if (!outcome)
      throw conflict('not_applied', 'This plan has not been applied');

    const rearrangement = await prepareRearrangement(
      change,
      date,
      record.after,
      record.before
    );
    const clash = findClash(rearrangement);
    if (clash) throw cannotUndo(clash);
    await checkRouteVersions(change, routes);

    await setOutcome(change, id, 'undone');
    return rearrange(change, actor, rearrangement);
  });

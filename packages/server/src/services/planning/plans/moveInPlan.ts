// Moving stops by hand in a proposal, which makes another proposal and changes no route.
import { randomUUID } from 'node:crypto';
import {
  applyChange,
  isSameOrder,
  routeOn,
  t,
  type ParsedInput,
  type planApi,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { inSnapshot } from '../../../db/snapshot';
import type { Actor } from '../../actor';
import { invalidField } from '../../errors';
import { byRule } from '../../tasks/buildTask';
import { momentOf } from '../driverDays';
import { assessDay } from '../measuring/measureDay';
import { showRoute } from './drawRoutes';
import { dayOn, loadPlannedBoard, routeDayOf } from './plannedBoard';
import { storePlan } from './planRows';
import { layoutOf } from './rearrange';
import { breaksOf, changesAnything } from './record';

export async function moveInPlan(
  context: ServerContext,
  actor: Actor,
  planId: string,
  request: ParsedInput<typeof planApi.move>['body']
) {
  const { orgId } = actor;
  const moment = momentOf(context, actor);
  const { plan, days, board, named } = await inSnapshot(context.db, tx =>
    loadPlannedBoard({ tx, orgId }, planId, request, moment)
  );
  const moves = [{ ...request, tasks: named }];
  const next = byRule(() => applyChange(board, { moves }, moment));
  const locked = Object.values(board.tasks).find(
    ({ id, locked, driverId }) =>
      locked && next.tasks[id]!.driverId !== driverId
  );
  if (locked)
    throw invalidField('taskIds', () =>
      t('“{task}” is locked to its driver. Move it on Dispatch.', {
        task: locked.title,
      })
    );

  const moved = days
    .filter(day => {
      const [from, to] = [board, next].map(on => routeOn(on, routeDayOf(day)));
      return !isSameOrder(from!.steps, to!.steps);
    })
    .map(day => dayOn(next, day));
  const routes = [];
  for (const day of moved)
    routes.push(showRoute(await assessDay(context.roads, day, moment)));

  const layout = layoutOf(moved);
  const otherBreaks = Object.entries(plan.record.breaks ?? {}).filter(
    ([driverId]) => !(driverId in layout)
  );
  const record = {
    ...plan.record,
    after: { ...plan.record.after, ...layout },
    breaks: Object.fromEntries([...otherBreaks, ...breaksOf(routes)]),
  };
  const { date, createdAt } = plan;
  const id = randomUUID();
  // The other routes are not timed again, so it goes stale when the plan before it does.
  await storePlan(context, { orgId, id, date, record, createdAt });
  return { id, routes, changed: changesAnything(record) };
}

// Copies a day's routes to another day, all in one change, or says what that would do.
import { groupBy } from '@vanward/region';
import {
  closureRuleOn,
  dateIn,
  MAX_COPIED_TASKS,
  t,
  type RouteCopyRequest,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { isAmong } from '../../db/bulk';
import { changeOrg } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { members } from '../../db/schema';
import type { Actor } from '../actor';
import { invalidField } from '../errors';
import { selectMembers } from '../rows/memberRows';
import { readClosedDays } from '../standingOrders/calendar';
import { createTasks } from '../tasks/createTasks';
import { applyBoardChange } from '../tasks/moves';
import { driverOf } from './jobs';
import { planRoute } from './planRoute';
import { readDays } from './readDays';

async function planCopy(
  db: Queryable,
  { orgId, timezone }: Actor,
  { from, to, driverIds }: RouteCopyRequest,
  now: Date
) {
  if (to === from) throw invalidField('to', () => t('Choose another day'));
  if (to < dateIn(now, timezone))
    throw invalidField('to', () => t('Choose today or a later day'));

  const days = await readDays(db, orgId, from, to);
  const routes = groupBy(days.jobs, job => driverOf(job)!);
  const chosenIds = driverIds?.filter(id => routes.has(id)) ?? [
    ...routes.keys(),
  ];
  const drivers = await selectMembers(db, isAmong(members.id, chosenIds));
  const plans = drivers.map(driver =>
    planRoute(driver, routes.get(driver.id)!, days, timezone)
  );
  const closed = !!closureRuleOn(await readClosedDays(db, orgId), to);
  return {
    plans,
    outcome: { routes: plans.map(plan => plan.summary), closed },
  };
}

export const previewRouteCopy = async (
  { db, clock }: ServerContext,
  actor: Actor,
  request: RouteCopyRequest
) => (await planCopy(db, actor, request, clock.now())).outcome;

export const copyRoutes = (
  context: ServerContext,
  actor: Actor,
  request: RouteCopyRequest
) =>
  changeOrg(context, actor.orgId, async change => {
    const { plans, outcome } = await planCopy(
      change.tx,
      actor,
      request,
      change.now
    );
    const drafts = plans.flatMap(plan => plan.drafts);
    if (drafts.length > MAX_COPIED_TASKS)
      throw invalidField('driverIds', () =>
        t(
          'At most {max, number} tasks can be copied at once. Choose fewer routes.',
          { max: MAX_COPIED_TASKS }
        )
      );
    await createTasks(change, actor, drafts);
    await applyBoardChange(change, actor, {
      moves: plans.flatMap(({ driverId, assigned }) =>
        assigned.length > 0 ? { driverId, tasks: assigned } : []
      ),
      orders: plans.flatMap(({ driverId, steps }) =>
        steps ? { driverId, date: request.to, steps } : []
      ),
    });
    return outcome;
  });

// Applying a proposal and undoing it, each whole or not at all. Asking twice does it once.
import { dateIn, HOUR_MS } from '@vanward/shared';
import type { ServerContext } from '../../../context';
import type { PlanRecord } from '../../../db/schema';
import type { Actor } from '../../actor';
import { conflict } from '../../errors';
import { changeOrg } from '../../../db/changeOrg';
import { demandsOf, equipmentOf } from '../fingerprints';
import { loadPlan, setOutcome } from './planRows';
import {
  findClash,
  prepareRearrangement,
  rearrange,
  type Rearrangement,
} from './rearrange';

const NOTHING_MORE = { tasks: [], routes: [] };

/** Names something that the plan rested on and that no longer holds, if there is any. */
function findFalseGround(
  { rounds, steps }: Rearrangement,
  { fingerprints }: PlanRecord
) {
  const known = new Set(steps.map(({ task }) => task.id));
  for (const { driver, waiting } of rounds) {
    if (equipmentOf(driver) !== fingerprints[driver.id])
      return `${driver.name}’s vehicle, hours or places have changed`;
    if (waiting.some(task => !known.has(task.id)))
      return `${driver.name} has been given another task`;
  }
  for (const { task, fromId, toId } of steps) {
    if (toId && demandsOf(task) !== fingerprints[task.id])
      return `“${task.title}” has changed`;
    if (task.locked && fromId && fromId !== toId)
      return `“${task.title}” has been locked`;
  }
  return undefined;
}

export const applyPlan = (context: ServerContext, actor: Actor, id: string) =>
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
    const obstacle = isOvertaken
      ? 'Over an hour has passed'
      : (findClash(rearrangement) ?? findFalseGround(rearrangement, record));
    if (obstacle)
      throw conflict(
        'stale_plan',
        `${obstacle} since this plan was made. Plan again.`
      );

    await setOutcome(change, id, 'applied');
    return rearrange(change, actor, rearrangement);
  });

export const undoPlan = (context: ServerContext, actor: Actor, id: string) =>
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
    const obstacle = findClash(rearrangement);
    if (obstacle)
      throw conflict(
        'stale_plan',
        `${obstacle}, so the plan can no longer be undone.`
      );

    await setOutcome(change, id, 'undone');
    return rearrange(change, actor, rearrangement);
  });

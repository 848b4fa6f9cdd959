// Applying a proposal and undoing it, each whole or not at all. Asking twice does it once.
import { t, type RouteVersions } from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { changeOrg } from '../../../db/changeOrg';
import type { Actor } from '../../actor';
import { conflict } from '../../errors';
import { checkRouteVersions } from '../../tasks/moves';
import { restoreAdjusted, saveAdjustments } from '../remedies/saveAdjustments';
import { loadPlan, savePlan } from './planRows';
import { findClash, prepareRearrangement, rearrange } from './rearrange';
import { cannotUndo } from './refusals';
import { checkStillHolds } from './stillHolds';

const NOTHING_MORE = { tasks: [], routes: [] };

export const applyPlan = (
  context: ServerContext,
  actor: Actor,
  id: string,
  routes?: RouteVersions
) =>
  changeOrg(context, actor.orgId, async change => {
    const plan = await loadPlan(change, id);
    const { record, outcome } = plan;
    if (outcome === 'applied') return NOTHING_MORE;

    const { timezone } = actor;
    const rearrangement = await checkStillHolds(change, plan, {
      nowMs: change.now.getTime(),
      timezone,
    });
    await checkRouteVersions(change, routes);

    const { edits, replaced } = await saveAdjustments(
      change,
      rearrangement,
      record.adjustments ?? [],
      timezone
    );
    await savePlan(change, id, {
      outcome: 'applied',
      record: { ...record, replaced },
    });
    return rearrange(change, actor, rearrangement, {
      breaks: record.breaks,
      edits,
    });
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
      throw conflict('not_applied', () => t('This plan has not been applied'));

    const rearrangement = await prepareRearrangement(
      change,
      date,
      record.after,
      record.before
    );
    const clash = findClash(rearrangement);
    if (clash) throw cannotUndo(clash);
    await checkRouteVersions(change, routes);

    await savePlan(change, id, { outcome: 'undone' });
    const edits = await restoreAdjusted(change, rearrangement, record.replaced);
    return rearrange(change, actor, rearrangement, { edits });
  });

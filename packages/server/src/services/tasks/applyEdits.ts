// What a dispatcher's edits go through: checked, placed, saved, and shown as the API gives them.
import {
  isSameValue,
  JOB_FIELDS,
  placeTasks,
  routeKey,
  WINDOW_FIELDS,
} from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import type { Actor } from '../actor';
import { loadRoutes, type RouteRow } from '../rows/routeRows';
import { daysOf, showTask, showTasks, type TaskEdit } from '../rows/taskRows';
import { byRule } from './buildTask';
import { checkEdits } from './checks';
import { withOpeningHours } from './clientLinks';
import { releaseNewPairs } from './releaseNewPairs';
import { saveTasks } from './saveTasks';
import { changesBetween, loadBoard } from './storedBoard';
import { withUsualDurations } from './usualDurations';

/** Checks the edits, and gives them their durations and opening hours. */
export async function completeEdits(
  change: OrgChange,
  timezone: string,
  edits: TaskEdit[]
) {
  const [, timed] = await Promise.all([
    checkEdits(change, edits),
    withUsualDurations(change, edits),
  ]);
  return withOpeningHours(change, timezone, timed);
}

/** Any other edit leaves every route and every other task as it is, or adds a plain task to the end of one. */
function needsPlacing({ before, after }: TaskEdit) {
  const { driverId, pickupId, windowStart, windowEnd, load, weight } = after;
  if (!before)
    return (
      pickupId || (driverId && (windowStart || windowEnd || load || weight))
    );
  const mayBeLinked = pickupId || after.type === 'pickup';
  return (
    (mayBeLinked &&
      JOB_FIELDS.some(name => !isSameValue(before[name], after[name]))) ||
    routeKey(before) !== routeKey(after) ||
    before.pickupId !== pickupId ||
    before.type !== after.type ||
    WINDOW_FIELDS.some(name => Number(before[name]) !== Number(after[name]))
  );
}

/** Gives the edits, with those of pairs that follow them, and the routes with each task in its place. */
async function placeEdits(
  change: OrgChange,
  timezone: string,
  edits: TaskEdit[],
  routes: RouteRow[]
) {
  if (!edits.some(needsPlacing)) return { edits, routes };
  const before = edits.flatMap(edit => edit.before ?? []);
  const edited = edits.map(edit => showTask(edit.after));
  const stored = await loadBoard(change, before, edited, routes);
  const moment = { timezone, nowMs: change.now.getTime() };
  const next = byRule(() => placeTasks(stored.board, edited, moment));
  return changesBetween(stored, next, edits);
}

/** Saves the edits that change something, and gives every task in order. `known` routes are not read again. */
export async function applyEdits(
  change: OrgChange,
  { memberId, timezone }: Actor,
  edits: TaskEdit[],
  known?: RouteRow[]
) {
  const real = edits.filter(edit => edit.after !== edit.before);
  const released = await releaseNewPairs(change, timezone, real);
  const [complete, routes] = await Promise.all([
    completeEdits(change, timezone, released),
    loadRoutes(change.tx, daysOf(released), known),
  ]);
  const placed = await placeEdits(change, timezone, complete, routes);
  const saved = await saveTasks(change, memberId, placed.edits, placed);
  const rows = edits.map(({ after }) => saved.rows.get(after.id) ?? after);
  return showTasks(change.tx, rows, saved.routes);
}

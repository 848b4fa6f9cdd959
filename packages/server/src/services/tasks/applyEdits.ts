// What a dispatcher's edits go through: checked, saved, and shown as the API gives them.
import type { OrgChange } from '../../db/changeOrg';
import type { Actor } from '../actor';
import { loadRoutes, type RouteRow } from '../rows/routeRows';
import { daysOf, showTasks, type TaskEdit } from '../rows/taskRows';
import { checkEdits } from './checks';
import { withOpeningHours } from './clientLinks';
import { placeEdits } from './placeEdits';
import { releaseNewPairs } from './releaseNewPairs';
import { saveTasks } from './saveTasks';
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

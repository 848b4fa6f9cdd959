// What a dispatcher's edits go through: checked, saved, and shown as the API gives them.
import type { OrgChange } from '../../db/changeOrg';
import type { Actor } from '../actor';
import { showTasks } from '../rows/taskRows';
import type { TaskEdit } from './changeRecord';
import { checkEdits } from './checks';
import { withOpeningHours } from './clientLinks';
import { placeEdits } from './placeEdits';
import { releaseNewPairs } from './releaseNewPairs';
import { saveTasks } from './saveTasks';
import { withUsualDurations } from './usualDurations';

/** Saves the edits that change something, and gives every task in order. */
export async function applyEdits(
  change: OrgChange,
  actor: Actor,
  edits: TaskEdit[]
) {
  const real = await releaseNewPairs(
    change,
    actor.timezone,
    edits.filter(edit => edit.after !== edit.before)
  );
  await checkEdits(change, real);
  const timed = await withUsualDurations(change, real);
  const { edits: placed, arrangement } = await placeEdits(
    change,
    actor.timezone,
    await withOpeningHours(change, actor.timezone, timed)
  );
  const { rows, routes } = await saveTasks(change, actor.memberId, placed, {
    arrangement,
  });
  return showTasks(
    change.tx,
    edits.map(({ after }) => rows.get(after.id) ?? after),
    routes
  );
}

// What a dispatcher's edits go through: checked, saved, and shown as the API gives them.
import type { OrgChange } from '../../db/changeOrg';
import type { Actor } from '../actor';
import { rememberPin } from '../addresses/pins';
import { showTasks } from '../rows/taskRows';
import { checkEdits } from './checks';
import { saveTasks, type TaskEdit } from './saveTasks';

const PIN_FIELDS = ['address', 'lat', 'lng', 'pinSource'] as const;

/** A second try only copies its pin, which may have been bettered since. */
function placesPinByHand({ before, after }: TaskEdit) {
  if (after.pinSource !== 'manual') return false;
  return before
    ? PIN_FIELDS.some(field => after[field] !== before[field])
    : !after.retryOfId;
}

/** Saves the edits that change something, and gives every task in order. */
export async function applyEdits(
  change: OrgChange,
  actor: Actor,
  edits: TaskEdit[]
) {
  const real = edits.filter(edit => edit.after !== edit.before);
  await checkEdits(change, real);
  const { rows, routes } = await saveTasks(change, actor.memberId, real);
  for (const { after } of real.filter(placesPinByHand)) {
    await rememberPin(change.tx, change.orgId, after.address, after);
  }
  return showTasks(
    change.tx,
    edits.map(({ after }) => rows.get(after.id) ?? after),
    routes
  );
}

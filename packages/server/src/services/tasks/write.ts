// Creating and changing any number of tasks inside one change, in a fixed number of statements.
import type { TaskDraft } from '@vanward/shared';
import type { Actor } from '../actor';
import { rememberPin } from '../addresses/pins';
import type { OrgChange } from '../live/changeOrg';
import { checkEdits } from './checks';
import {
  newTask,
  nextVersion,
  staleTask,
  withFields,
  type TaskChanges,
} from './edits';
import { saveTasks, type TaskEdit } from './save';
import { loadTasks, requireTask, showTasks } from './taskRows';

/** Without a version it overwrites, and leaves a task alone if nothing differs. */
export type TaskUpdate = TaskChanges & { id: string; version?: number };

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

const loadNamed = ({ tx, orgId }: OrgChange, named: { id: string }[]) =>
  loadTasks(
    tx,
    orgId,
    named.map(task => task.id)
  );

/** Ids must be distinct. A task that already exists is given as it is. */
export async function createTasks(
  change: OrgChange,
  actor: Actor,
  drafts: TaskDraft[]
) {
  const stored = await loadNamed(change, drafts);
  const edits = drafts.map(draft => {
    const before = stored.get(draft.id) ?? null;
    return { before, after: before ?? newTask(change, draft) };
  });
  return applyEdits(change, actor, edits);
}

/** Ids must be distinct. */
export async function updateTasks(
  change: OrgChange,
  actor: Actor,
  updates: TaskUpdate[]
) {
  const stored = await loadNamed(change, updates);
  const edits = updates.map(({ id, version, ...fields }) => {
    const before = requireTask(stored, id);
    if (version !== undefined && version !== before.version) throw staleTask();
    const edited = withFields(before, fields, actor.timezone, change.now);
    const untouched = edited === before && version === undefined;
    return {
      before,
      after: untouched ? before : nextVersion(edited, change.now),
    };
  });
  return applyEdits(change, actor, edits);
}

// Changing the fields of tasks: one for a request, or any number inside a change.
import type { TaskChanges } from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { onlyRow, type Queryable } from '../../db/database';
import type { Actor } from '../actor';
import {
  byId,
  loadTaskAndRoute,
  loadTasks,
  requireTask,
  type TaskRow,
} from '../rows/taskRows';
import { applyEdits } from './applyEdits';
import { nextVersion, staleTask, withFields } from './buildTask';
import { fillFromClients } from './clientLinks';
import { pinsForNewAddresses } from './movePins';

/** Without a version it overwrites, and leaves a task alone if nothing differs. */
export type TaskUpdate = TaskChanges & { id: string; version?: number };

/** Ids must be distinct. */
export async function editsFor(
  change: Pick<OrgChange, 'tx' | 'orgId' | 'now'>,
  actor: Actor,
  updates: TaskUpdate[],
  loaded?: TaskRow[]
) {
  const ids = updates.map(update => update.id);
  const stored = loaded
    ? byId(loaded)
    : await loadTasks(change.tx, change.orgId, ids);
  const relinked = await fillFromClients(
    change,
    updates.filter(
      ({ id, clientId }) => clientId && clientId !== stored.get(id)?.clientId
    )
  );
  const latest = new Map(
    [...updates, ...relinked].map(update => [update.id, update])
  );
  return [...latest.values()].map(({ id, version, ...fields }) => {
    const before = requireTask(stored, id);
    if (version !== undefined && version !== before.version) throw staleTask();
    const edited = withFields(before, fields, actor.timezone, change.now);
    const untouched = edited === before && version === undefined;
    return {
      before,
      after: untouched ? before : nextVersion(edited, change.now),
    };
  });
}

export const updateTasks = async (
  change: OrgChange,
  actor: Actor,
  updates: TaskUpdate[]
) => applyEdits(change, actor, await editsFor(change, actor, updates));

export async function updateTask(
  context: ServerContext,
  actor: Actor,
  update: TaskUpdate
) {
  const { id, version } = update;
  const pins = await pinsForNewAddresses(context.db, actor.orgId, [
    { id, version, fields: update },
  ]);
  const pinned = { ...update, ...pins.get(id) };
  return changeOrg(
    context,
    actor.orgId,
    async (change, { tasks, routes }) => {
      const edits = await editsFor(change, actor, [pinned], tasks);
      return onlyRow(await applyEdits(change, actor, edits, routes));
    },
    { read: (tx: Queryable) => loadTaskAndRoute(tx, actor.orgId, id) }
  );
}

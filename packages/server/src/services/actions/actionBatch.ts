// What a batch of actions needs to know, read once, and each action's part of it.
import {
  believableTime,
  isActive,
  isOpen,
  type TaskAction,
} from '@vanward/shared';
import { and, eq, max, sql } from 'drizzle-orm';
import { rowFinder } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { readCursor } from '../../db/cursor';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import {
  actionResults,
  isUnderWay,
  pastHoldings,
  taskEvents,
  tasks,
} from '../../db/schema';
import { mayReach, type Actor } from '../actor';
import { loadHistories } from '../rows/eventRows';
import { listProofs } from '../rows/fileRows';
import { byId, tasksAndRoutes } from '../rows/taskRows';
import { findVisitsOfTasks } from '../rows/visitRows';
import { loadChecklistsFor } from '../tasks/checklists';
import type { Step } from '../visits/advanceVisits';

const findAnswers = rowFinder(actionResults, ['memberId', 'id']);
const findHoldings = rowFinder(
  pastHoldings,
  ['orgId', 'taskId', 'driverId'],
  [pastHoldings.untilVersion]
);

const batchRows = prepared(db => {
  const memberId = sql.placeholder('memberId');
  const activeTask = db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.driverId, memberId), isUnderWay(tasks.state)));
  return db
    .select({
      ...tasksAndRoutes(db),
      visits: findVisitsOfTasks.asList(db, 'tasks'),
      answers: findAnswers.asList(db, 'actions'),
      lastStepAt: max(taskEvents.at),
      activeTaskId: sql<string | null>`${activeTask}`,
    })
    .from(taskEvents)
    .where(and(eq(taskEvents.memberId, memberId), sql`${taskEvents.byDriver}`))
    .prepare('action_batch');
});

/** What any batch needs, and all that most do. */
export async function readBatch(
  tx: Queryable,
  { orgId, memberId }: Actor,
  actions: TaskAction[]
) {
  const taskIds = [...new Set(actions.map(action => action.taskId))];
  const completes = actions.some(action => action.type === 'complete');
  const [rows, proofs] = await Promise.all([
    batchRows(tx).execute({
      memberId,
      // Each is the key of a task, and of its visits.
      tasks: JSON.stringify(taskIds.map(id => ({ orgId, id, taskId: id }))),
      actions: JSON.stringify(actions.map(({ id }) => ({ memberId, id }))),
    }),
    completes ? listProofs(tx, orgId, taskIds) : [],
  ]);
  return { completes, stored: onlyRow(rows), proofs };
}
type BatchRows = Awaited<ReturnType<typeof readBatch>>;

export async function loadBatch(
  change: OrgChange,
  actor: Actor,
  era: string,
  actions: TaskAction[],
  { completes, stored, proofs }: BatchRows
) {
  const { tx, orgId, now } = change;
  const { memberId } = actor;
  // A task's past matters only to an action whose sender may have missed some of it.
  const staleIds = stored.tasks
    .filter(
      ({ id, version, blockedStart }) =>
        blockedStart ||
        actions.some(sent => sent.taskId === id && sent.version !== version)
    )
    .map(task => task.id);
  const [histories, holdings, checklists] = await Promise.all([
    loadHistories(tx, orgId, staleIds),
    findHoldings(
      tx,
      staleIds.map(taskId => ({ orgId, taskId, driverId: memberId }))
    ),
    completes ? loadChecklistsFor(change, stored.tasks) : [],
  ]);
  return {
    actor,
    actions,
    era,
    now,
    stored: { ...stored, histories, holdings, proofs, checklists },
    // These two are all that an action changes.
    tasks: byId(stored.tasks),
    steps: [] as Step[],
  };
}
export type ActionBatch = Awaited<ReturnType<typeof loadBatch>>;

function hasOtherActive({ actor, stored, tasks }: ActionBatch, taskId: string) {
  if (stored.activeTaskId && !tasks.has(stored.activeTaskId)) return true;
  return [...tasks.values()].some(
    ({ id, driverId, state }) =>
      id !== taskId && driverId === actor.memberId && isActive(state)
  );
}

/** An action with all that decides its fate, as the batch's earlier ones have left it. Null if its sender has no such task. */
export function tapOf(batch: ActionBatch, action: TaskAction) {
  const { actor, era, now, stored, tasks, steps } = batch;
  const { taskId, type, version } = action;
  const task = tasks.get(taskId);
  if (!task || !mayReach(actor, task)) return null;

  const isOfTask = (row: { taskId: string }) => row.taskId === taskId;
  const isTheirs = task.driverId === actor.memberId;
  const holdings = stored.holdings.filter(isOfTask);
  const holding = holdings.find(
    held => held.fromVersion <= version && version < held.untilVersion
  );
  // Having held the task outranks a role, which may have changed since the tap.
  const held =
    holding || (isTheirs && (type === 'mistake' || isOpen(task.state)));
  const byDriver = actor.role === 'driver' || (type !== 'cancel' && !!held);
  const lastStepAt = steps.at(-1)?.at ?? stored.lastStepAt;
  const underWaySince = isActive(task.state) ? task.stateAt : null;
  const cursor = readCursor(action.cursor);
  return {
    actor,
    action,
    task,
    now,
    isTheirs,
    byDriver,
    at: believableTime(action.at, now, byDriver ? lastStepAt : underWaySince),
    history: [
      ...(stored.histories.get(taskId) ?? []),
      ...steps.filter(isOfTask),
    ],
    /** The times that the task was taken from the sender, and the one that the action's version falls in. */
    holdings,
    holding,
    otherTaskActive: hasOtherActive(batch, taskId),
    /** How far the phone had read at the tap, if it said. */
    seen: cursor && { seq: cursor.seq, inThisEra: cursor.era === era },
    proofs: stored.proofs.filter(isOfTask),
    checklists: stored.checklists,
  };
}
export type Tap = NonNullable<ReturnType<typeof tapOf>>;

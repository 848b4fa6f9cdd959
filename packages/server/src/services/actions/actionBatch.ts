// What a batch of actions needs to know, read once, and what it changes, gathered for one write.
import type { TaskAction } from '@vanward/shared';
import { and, eq, max, sql } from 'drizzle-orm';
import { rowFinder, rowsInto } from '../../db/bulk';
import { onlyRow, prepared } from '../../db/database';
import {
  actionResults,
  isUnderWay,
  pastHoldings,
  taskEvents,
  tasks,
} from '../../db/schema';
import type { Actor } from '../actor';
import { listProofs } from '../rows/fileRows';
import type { OrgChange } from '../../db/changeOrg';
import { loadHistories, type NewEvent } from '../rows/eventRows';
import { readOrganisation } from '../rows/organisationRows';
import { saveTasks } from '../tasks/saveTasks';
import { loadTasks, requireTask, type TaskRow } from '../rows/taskRows';
import type { Step } from '../visits/advanceVisits';

type Answer = typeof actionResults.$inferSelect;

const findAnswers = rowFinder(actionResults, ['memberId', 'id']);
const findHoldings = rowFinder(
  pastHoldings,
  ['orgId', 'taskId', 'driverId'],
  [pastHoldings.untilVersion]
);

const driverProgress = prepared(db => {
  const memberId = sql.placeholder('memberId');
  const activeTask = db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.driverId, memberId), isUnderWay(tasks.state)));
  return db
    .select({
      lastStepAt: max(taskEvents.at),
      activeTaskId: sql<string | null>`${activeTask}`,
    })
    .from(taskEvents)
    .where(and(eq(taskEvents.memberId, memberId), sql`${taskEvents.byDriver}`))
    .prepare('driver_progress');
});

export async function loadBatch(
  { tx, orgId }: OrgChange,
  { memberId }: Actor,
  actions: TaskAction[]
) {
  const taskIds = [...new Set(actions.map(action => action.taskId))];
  const [stored, answered, progress, proofs] = await Promise.all([
    loadTasks(tx, orgId, taskIds),
    findAnswers(
      tx,
      actions.map(({ id }) => ({ memberId, id }))
    ),
    driverProgress(tx).execute({ memberId }),
    actions.some(action => action.type === 'complete')
      ? listProofs(tx, orgId, taskIds)
      : [],
  ]);
  // A task's past matters only to an action whose sender may have missed some of it.
  const staleIds = actions.flatMap(({ taskId, version }) => {
    const task = stored.get(taskId);
    return version === task?.version && !task.blockedStart ? [] : taskId;
  });
  const needsChecklists = actions.some(
    ({ type, taskId }) => type === 'complete' && stored.get(taskId)?.checklistId
  );
  const [histories, holdings, organisation] = await Promise.all([
    loadHistories(tx, orgId, staleIds),
    findHoldings(
      tx,
      [...new Set(staleIds)].map(taskId => ({
        orgId,
        taskId,
        driverId: memberId,
      }))
    ),
    needsChecklists ? readOrganisation(tx, orgId) : null,
  ]);
  return {
    stored,
    /** As the actions so far have left them. */
    tasks: new Map(stored),
    histories: new Map<string, NewEvent[]>(histories),
    holdings,
    proofs,
    checklists: organisation?.checklists ?? [],
    answers: new Map(answered.map(answer => [answer.id, answer])),
    newAnswers: [] as Answer[],
    steps: [] as Step[],
    ...onlyRow(progress),
  };
}
export type ActionBatch = Awaited<ReturnType<typeof loadBatch>>;

const insertAnswers = rowsInto(actionResults);

/** Gives every task of the batch as it now is, and the routes that were read on the way. */
export async function saveBatch(
  change: OrgChange,
  { memberId }: Actor,
  batch: ActionBatch
) {
  const edits = [...batch.stored.values()]
    .map(before => ({ before, after: requireTask(batch.tasks, before.id) }))
    .filter(edit => edit.after !== edit.before);
  // Money counts for whoever collected it, also on a task that is no longer theirs.
  if (batch.steps.some(step => step.byDriver && step.outcome?.amountCollected))
    change.driverIds.add(memberId);
  const { rows, routes } = await saveTasks(change, memberId, edits, {
    steps: batch.steps,
    answers: insertAnswers(batch.newAnswers),
  });
  return { rows: [...new Map([...batch.stored, ...rows]).values()], routes };
}

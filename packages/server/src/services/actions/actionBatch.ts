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
import { groupByTask } from '../rows/byTask';
import { byId, requireTask, tasksAndRoutes } from '../rows/taskRows';
import { findVisitsOfTasks } from '../rows/visitRows';
import type { Step } from '../visits/advanceVisits';

type Answer = typeof actionResults.$inferSelect;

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

export async function loadBatch(
  { tx, orgId }: OrgChange,
  { memberId }: Actor,
  actions: TaskAction[]
) {
  const taskIds = [...new Set(actions.map(action => action.taskId))];
  const [found, proofs] = await Promise.all([
    batchRows(tx)
      .execute({
        memberId,
        // Each is the key of a task, and of its visits.
        tasks: JSON.stringify(taskIds.map(id => ({ orgId, id, taskId: id }))),
        actions: JSON.stringify(actions.map(({ id }) => ({ memberId, id }))),
      })
      .then(onlyRow),
    actions.some(action => action.type === 'complete')
      ? listProofs(tx, orgId, taskIds)
      : [],
  ]);
  const stored = byId(found.tasks);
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
    routes: found.routes,
    visits: groupByTask(taskIds, found.visits),
    histories: new Map<string, NewEvent[]>(histories),
    holdings,
    proofs,
    checklists: organisation?.checklists ?? [],
    answers: new Map(found.answers.map(answer => [answer.id, answer])),
    newAnswers: [] as Answer[],
    steps: [] as Step[],
    activeTaskId: found.activeTaskId,
    lastStepAt: found.lastStepAt,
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
    routes: batch.routes,
    visits: batch.visits,
    answers: insertAnswers(batch.newAnswers),
  });
  return { rows: [...new Map([...batch.stored, ...rows]).values()], routes };
}

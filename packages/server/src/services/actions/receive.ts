// Takes a batch of actions in order, in one transaction.
import {
  withClockSet,
  type ActionResult,
  type TaskAction,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import type { Actor } from '../actor';
import { changeOrgBriefly } from '../live/briefChanges';
import { changeOrg } from '../live/changeOrg';
import { currentEra, readCursor } from '../live/cursor';
import { mayRead, showTasks, type TaskRow } from '../tasks/taskRows';
import { readOrganisation } from '../team/organisations';
import { enactVerdict } from './enact';
import { openLedger, saveLedger, type Ledger } from './ledger';
import { NO_SUCH_TASK, settleDispatcherStep, settleDriverStep } from './settle';

/** More is a replay after time offline, which would hold up those who shared its commit. */
const FEW_ACTIONS = 4;

interface Batch {
  ledger: Ledger;
  actor: Actor;
  era: string;
  now: Date;
}

function settle(
  { ledger, actor, era }: Batch,
  action: TaskAction,
  task: TaskRow
) {
  if (actor.role !== 'driver') return settleDispatcherStep(action, task);
  const cursor = readCursor(action.cursor);
  return settleDriverStep({
    action,
    task,
    driverId: actor.memberId,
    holdings: ledger.holdings.filter(holding => holding.taskId === task.id),
    otherTaskActive:
      ledger.activeTaskId !== null && ledger.activeTaskId !== task.id,
    seen: cursor && { seq: cursor.seq, inThisEra: cursor.era === era },
  });
}

function answerAction(batch: Batch, action: TaskAction): ActionResult {
  const { ledger } = batch;
  const earlier = ledger.answers.get(action.id);
  if (earlier) return earlier;
  const task = ledger.tasks.get(action.taskId);
  const verdict = task ? settle(batch, action, task) : NO_SUCH_TASK;
  if (task)
    ledger.tasks.set(
      task.id,
      enactVerdict({ ...batch, task }, action, verdict)
    );
  const answer = {
    id: action.id,
    status: verdict.status,
    message: verdict.status === 'applied' ? undefined : verdict.message,
  };
  ledger.answers.set(action.id, answer);
  ledger.newAnswers.push(answer);
  return answer;
}

const startedWithClientMail = ({ newEvents, tasks }: Ledger) =>
  newEvents
    .filter(
      event =>
        event.toState === 'en_route' &&
        !event.recorded &&
        tasks.get(event.taskId)?.clientEmail
    )
    .map(event => event.taskId);

async function mailTrackingLinks(
  { db, jobs }: ServerContext,
  orgId: string,
  taskIds: string[]
) {
  if (
    taskIds.length === 0 ||
    !(await readOrganisation(db, orgId)).mailTrackingLinks
  )
    return;
  for (const taskId of new Set(taskIds))
    await jobs.enqueue('mail-tracking-link', { orgId, taskId });
}

export async function receiveActions(
  context: ServerContext,
  actor: Actor,
  actions: TaskAction[]
) {
  const era = await currentEra(context.db);
  const commit = actions.length > FEW_ACTIONS ? changeOrg : changeOrgBriefly;
  const { startedIds, ...answer } = await commit(
    context,
    actor.orgId,
    async change => {
      const { tx, now } = change;
      const ledger = await openLedger(change, actor, actions);
      const results = withClockSet(actions, now).map(action =>
        answerAction({ ledger, actor, era, now }, action)
      );
      const { rows, routes } = await saveLedger(change, actor, ledger);
      const tasks = await showTasks(
        tx,
        rows.filter(row => mayRead(actor, row, now)),
        routes
      );
      return { results, tasks, startedIds: startedWithClientMail(ledger) };
    }
  );
  // The steps are safe by now, and sending them again would not bring the mail back.
  await mailTrackingLinks(context, actor.orgId, startedIds).catch(
    (err: unknown) =>
      context.log.warn({ err }, 'A tracking link was not queued')
  );
  return answer;
}

// Takes a batch of actions in order, in one transaction.
import {
  withClockSet,
  type ActionResult,
  type TaskAction,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { currentEra, readCursor } from '../../db/cursor';
import type { Actor } from '../actor';
import { mayRead, showTasks } from '../rows/taskRows';
import { loadBatch, saveBatch, type ActionBatch } from './actionBatch';
import { applyVerdict, type StepContext } from './applyVerdict';
import {
  holdingAt,
  NO_SUCH_TASK,
  settleDispatcherStep,
  settleDriverStep,
} from './settle';

interface Receipt {
  batch: ActionBatch;
  actor: Actor;
  era: string;
  now: Date;
}

function settle(
  { batch, memberId, byDriver, task }: StepContext,
  action: TaskAction,
  era: string
) {
  if (!byDriver) return settleDispatcherStep(action, task);
  const cursor = readCursor(action.cursor);
  return settleDriverStep({
    action,
    task,
    driverId: memberId,
    holdings: batch.holdings.filter(holding => holding.taskId === task.id),
    otherTaskActive:
      batch.activeTaskId !== null && batch.activeTaskId !== task.id,
    seen: cursor && { seq: cursor.seq, inThisEra: cursor.era === era },
  });
}

/** A step that someone took before they were given another role names a version at which they held the task. */
const tookAsDriver = ({ holdings }: ActionBatch, action: TaskAction) =>
  action.type !== 'cancel' && holdingAt(holdings, action) !== undefined;

function takeAction({ batch, actor, era, now }: Receipt, action: TaskAction) {
  const task = batch.tasks.get(action.taskId);
  if (!task) return NO_SUCH_TASK;
  const byDriver = actor.role === 'driver' || tookAsDriver(batch, action);
  const context = { batch, memberId: actor.memberId, byDriver, task, now };
  const verdict = settle(context, action, era);
  batch.tasks.set(task.id, applyVerdict(context, action, verdict));
  return verdict;
}

/** An action that was sent before gets its first answer again. */
function answerAction(receipt: Receipt, action: TaskAction): ActionResult {
  const { answers, newAnswers } = receipt.batch;
  const earlier = answers.get(action.id);
  if (earlier) return earlier;
  const verdict = takeAction(receipt, action);
  const answer = {
    id: action.id,
    status: verdict.status,
    message: verdict.status === 'applied' ? undefined : verdict.message,
  };
  answers.set(action.id, answer);
  newAnswers.push(answer);
  return answer;
}

export async function receiveActions(
  context: ServerContext,
  actor: Actor,
  actions: TaskAction[]
) {
  const era = await currentEra(context.db);
  return changeOrg(context, actor.orgId, async change => {
    const { tx, now } = change;
    const batch = await loadBatch(change, actor, actions);
    const results = withClockSet(actions, now).map(action =>
      answerAction({ batch, actor, era, now }, action)
    );
    const { rows, routes } = await saveBatch(change, actor, batch);
    const readable = rows.filter(row => mayRead(actor, row, now));
    return { results, tasks: await showTasks(tx, readable, routes) };
  });
}

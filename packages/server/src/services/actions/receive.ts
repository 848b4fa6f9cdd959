// Takes a batch of actions in order, in one transaction.
import {
  withClockSet,
  type ActionResult,
  type TaskAction,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import type { Actor } from '../actor';
import { changeOrg } from '../../db/changeOrg';
import { currentEra, readCursor } from '../../db/cursor';
import { mayRead, showTasks, type TaskRow } from '../rows/taskRows';
import { queueOnTheWay } from '../mail/onTheWay';
import { enactVerdict } from './enact';
import { openLedger, saveLedger, type Ledger } from './ledger';
import { NO_SUCH_TASK, settleDispatcherStep, settleDriverStep } from './settle';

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

/** The tasks for which a driver has just set off. */
const startedTasks = (rows: TaskRow[], { newEvents }: Ledger) =>
  rows.filter(
    ({ id, state }) =>
      state === 'en_route' &&
      newEvents.some(event => event.taskId === id && !event.recorded)
  );

export async function receiveActions(
  context: ServerContext,
  actor: Actor,
  actions: TaskAction[]
) {
  const era = await currentEra(context.db);
  return changeOrg(context, actor.orgId, async change => {
    const { tx, now } = change;
    const ledger = await openLedger(change, actor, actions);
    const results = withClockSet(actions, now).map(action =>
      answerAction({ ledger, actor, era, now }, action)
    );
    const { rows, routes } = await saveLedger(change, actor, ledger);
    await queueOnTheWay(change, startedTasks(rows, ledger));
    const readable = rows.filter(row => mayRead(actor, row, now));
    return { results, tasks: await showTasks(tx, readable, routes) };
  });
}

// Takes a batch of actions in order, in one transaction.
import {
  inLocale,
  isOpen,
  withClockSet,
  type TaskAction,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { currentEra, readCursor } from '../../db/cursor';
import { isShop, mayReach, type Actor } from '../actor';
import { mayRead, showTasks, type TaskRow } from '../rows/taskRows';
import { replaceMistake } from '../tasks/replaceMistake';
import { loadBatch, saveBatch, type ActionBatch } from './actionBatch';
import { applyVerdict, type StepContext } from './applyVerdict';
import {
  holdingAt,
  NO_SUCH_TASK,
  NOT_FOR_SHOPS,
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

/** Only a driver holds open tasks, so that outranks a role which was read before the lock. */
const isOwnStep = ({ memberId }: Actor, task: TaskRow, { type }: TaskAction) =>
  task.driverId === memberId &&
  (type === 'mistake' || (type !== 'cancel' && isOpen(task.state)));

function takeAction({ batch, actor, era, now }: Receipt, action: TaskAction) {
  const task = batch.tasks.get(action.taskId);
  if (!task || !mayReach(actor, task)) return NO_SUCH_TASK;
  if (isShop(actor) && !(action.type === 'cancel' && isOpen(task.state)))
    return NOT_FOR_SHOPS;
  const byDriver =
    actor.role === 'driver' ||
    isOwnStep(actor, task, action) ||
    tookAsDriver(batch, action);
  const context = { batch, memberId: actor.memberId, byDriver, task, now };
  const verdict = settle(context, action, era);
  batch.tasks.set(task.id, applyVerdict(context, action, verdict));
  return verdict;
}

/** An action that was sent before gets its first answer again. */
function answerAction(receipt: Receipt, action: TaskAction) {
  const { answers, newAnswers } = receipt.batch;
  const { memberId, locale } = receipt.actor;
  const earlier = answers.get(action.id);
  if (earlier) return earlier;
  const verdict = takeAction(receipt, action);
  const message = 'words' in verdict ? inLocale(locale, verdict.words) : null;
  const answer = { memberId, id: action.id, status: verdict.status, message };
  answers.set(action.id, answer);
  newAnswers.push(answer);
  return answer;
}

/** A mistake makes a task that the actions after it may name, so it is saved on its own. */
function splitAtMistakes(actions: TaskAction[]) {
  const runs: TaskAction[][] = [];
  for (const action of actions) {
    const run = runs.at(-1);
    if (run && action.type !== 'mistake' && run[0]?.type !== 'mistake')
      run.push(action);
    else runs.push([action]);
  }
  return runs;
}

async function takeRun(
  change: OrgChange,
  actor: Actor,
  era: string,
  actions: TaskAction[]
) {
  const batch = await loadBatch(change, actor, actions);
  const receipt = { batch, actor, era, now: change.now };
  const results = actions.map(action => {
    const { id, status, message } = answerAction(receipt, action);
    return { id, status, message: message ?? undefined };
  });
  const saved = await saveBatch(change, actor, batch);
  const [step] = batch.steps;
  if (step?.type !== 'mistake') return { results, ...saved };
  const rows = await replaceMistake(change, actor, step.taskId, step.at);
  return { results, rows, routes: [] };
}

export async function receiveActions(
  context: ServerContext,
  actor: Actor,
  actions: TaskAction[]
) {
  const era = await currentEra(context.db);
  return changeOrg(context, actor.orgId, async change => {
    const { tx, now } = change;
    const runs = [];
    for (const run of splitAtMistakes(withClockSet(actions, now)))
      runs.push(await takeRun(change, actor, era, run));
    const rows = new Map(
      runs.flatMap(run => run.rows).map(row => [row.id, row])
    );
    const readable = [...rows.values()].filter(row => mayRead(actor, row, now));
    return {
      results: runs.flatMap(run => run.results),
      tasks: await showTasks(tx, readable, runs.at(-1)?.routes),
    };
  });
}

// Takes actions in order, in one transaction: one read, a verdict for each, and one write.
import { inLocale, withClockSet, type TaskAction } from '@vanward/shared';
import type { ServerContext } from '../../context';
import { rowsInto } from '../../db/bulk';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { currentEra } from '../../db/cursor';
import type { Queryable } from '../../db/database';
import { actionResults } from '../../db/schema';
import type { Actor } from '../actor';
import { byId, mayRead, showTasks } from '../rows/taskRows';
import { replaceMistake } from '../tasks/replaceMistake';
import { saveTasks } from '../tasks/saveTasks';
import { loadBatch, readBatch, tapOf, type ActionBatch } from './actionBatch';
import { stepsOf, taskAfter } from './applyVerdict';
import { NO_SUCH_TASK, settle } from './settle';

const insertAnswers = rowsInto(actionResults);

function takeAction(batch: ActionBatch, action: TaskAction) {
  const tap = tapOf(batch, action);
  if (!tap) return NO_SUCH_TASK;
  const verdict = settle(tap);
  const steps = stepsOf(tap, verdict);
  batch.steps.push(...steps);
  batch.tasks.set(action.taskId, taskAfter(tap, verdict, steps.at(-1)));
  return verdict;
}

async function takeBatch(change: OrgChange, batch: ActionBatch) {
  const { actor, actions, stored, tasks, steps } = batch;
  const { memberId, locale } = actor;

  // An action that was sent before gets its first answer again.
  const answers = byId(stored.answers);
  const results = actions.map(action => {
    const { id } = action;
    if (!answers.has(id)) {
      const { status, words } = takeAction(batch, action);
      const message = words ? inLocale(locale, words) : null;
      answers.set(id, { memberId, id, status, message });
    }
    const { status, message } = answers.get(id)!;
    return { id, status, message: message ?? undefined };
  });

  // Money counts for whoever collected it, also on a task that is no longer theirs.
  if (steps.some(step => step.byDriver && step.outcome?.amountCollected))
    change.driverIds.add(memberId);
  const saved = await saveTasks(
    change,
    memberId,
    stored.tasks
      .map(before => ({ before, after: tasks.get(before.id)! }))
      .filter(edit => edit.after !== edit.before),
    {
      steps,
      routes: stored.routes,
      visits: stored.visits,
      answers: insertAnswers(
        [...answers.values()].filter(answer => !stored.answers.includes(answer))
      ),
    }
  );
  if (steps[0]?.type === 'mistake')
    return { results, rows: await replaceMistake(change, actor, steps[0]) };
  const rows = stored.tasks.map(task => saved.rows.get(task.id) ?? task);
  return { results, rows, routes: saved.routes };
}

/** A mistake makes a task that the actions after it may name, so it is a batch of its own. */
function splitAtMistakes(actions: TaskAction[]) {
  const batches: TaskAction[][] = [];
  for (const action of actions) {
    const last = batches.at(-1);
    if (last && action.type !== 'mistake' && last[0]?.type !== 'mistake')
      last.push(action);
    else batches.push([action]);
  }
  return batches;
}

export async function receiveActions(
  context: ServerContext,
  actor: Actor,
  actions: TaskAction[]
) {
  const era = await currentEra(context.db);
  const [firstBatch = []] = splitAtMistakes(actions);
  const read = (tx: Queryable, batch = firstBatch) =>
    readBatch(tx, actor, batch);
  return changeOrg(
    context,
    actor.orgId,
    async (change, firstRows) => {
      const { tx, now } = change;
      const batches = splitAtMistakes(withClockSet(actions, now));
      const taken = [];
      for (const [index, sent] of batches.entries()) {
        const rows = index === 0 ? firstRows : await read(tx, sent);
        const batch = await loadBatch(change, actor, era, sent, rows);
        taken.push(await takeBatch(change, batch));
      }
      const rows = byId(taken.flatMap(batch => batch.rows));
      const readable = [...rows.values()].filter(row =>
        mayRead(actor, row, now)
      );
      return {
        results: taken.flatMap(batch => batch.results),
        tasks: await showTasks(tx, readable, taken.at(-1)?.routes),
      };
    },
    { read }
  );
}

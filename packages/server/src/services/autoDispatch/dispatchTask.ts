// Gives a new task or pair to the best driver on shift who can do it within their limits, or says why nobody can.
import {
  dateIn,
  DEFAULT_LOCALE,
  type DriverOffer,
  type NobodyCode,
} from '@vanward/shared';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { changeCounters, members, organisations, tasks } from '../../db/schema';
import type { JobData } from '../../jobs/queue';
import { ApiError } from '../errors';
import { rankDriversForTask } from '../planning/offers/rankDrivers';
import { loadTask, loadTasks, type TaskRow } from '../rows/taskRows';
import { nextVersion, staleTask } from '../tasks/buildTask';
import { applyBoardChange } from '../tasks/moves';
import { saveTasks } from '../tasks/saveTasks';
import { PROMPT_SERVICE } from './promptness';

type Job = JobData['auto-dispatch'];

/** Each further try follows someone else's change to the chosen driver's day. */
const MAX_TRIES = 10;

/** Undefined once the task no longer waits for automatic dispatch. */
async function readWaiting({ db, clock }: ServerContext, job: Job) {
  const { orgId, taskId } = job;
  const [firm] = await db
    .select({ timezone: organisations.timezone, seq: changeCounters.seq })
    .from(organisations)
    .innerJoin(changeCounters, eq(changeCounters.orgId, organisations.id))
    .where(
      and(eq(organisations.id, orgId), sql`${organisations.autoDispatch}`)
    );
  const task = (await loadTasks(db, orgId, [taskId])).get(taskId);
  if (!firm || task?.state !== 'unassigned' || task.reviewed) return undefined;
  const isToday = task.date === dateIn(clock.now(), firm.timezone);
  return isToday ? { ...job, ...firm, task } : undefined;
}
type Waiting = NonNullable<Awaited<ReturnType<typeof readWaiting>>>;

/** A route's version covers its order, but not its driver's shift and limits or its tasks' loads and windows. */
async function hasChangedSince(
  db: Queryable,
  seq: number,
  { driverId, date }: Pick<TaskRow, 'date'> & { driverId: string }
) {
  const counts = await Promise.all([
    db.$count(members, and(eq(members.id, driverId), gt(members.seq, seq))),
    db.$count(
      tasks,
      and(
        eq(tasks.driverId, driverId),
        eq(tasks.date, date),
        gt(tasks.seq, seq)
      )
    ),
  ]);
  return counts.some(count => count > 0);
}

const takeOffer = (
  context: ServerContext,
  waiting: Waiting,
  { driverId, change: move }: DriverOffer
) =>
  changeOrg(context, waiting.orgId, async change => {
    const { seq, task } = waiting;
    if (await hasChangedSince(change.tx, seq, { driverId, date: task.date }))
      throw staleTask();
    await applyBoardChange(change, waiting, move);
  });

const noteObstacle = (
  context: ServerContext,
  { orgId, memberId, task, seq }: Waiting,
  dispatchObstacle: NobodyCode
) =>
  changeOrg(context, orgId, async change => {
    const before = await loadTask(change.tx, orgId, task.id);
    const newOnShift = await change.tx.$count(
      members,
      and(
        eq(members.orgId, orgId),
        gt(members.seq, seq),
        sql`${members.onShift}`
      )
    );
    if (before.version !== task.version || newOnShift > 0) throw staleTask();
    if (before.dispatchObstacle === dispatchObstacle) return;
    const after = { ...nextVersion(before, change.now), dispatchObstacle };
    await saveTasks(change, memberId, [{ before, after }]);
  });

async function tryDispatch(context: ServerContext, waiting: Waiting) {
  const { offers, nobody } = await rankDriversForTask(
    context,
    { orgId: waiting.orgId, locale: DEFAULT_LOCALE },
    waiting.taskId,
    { goal: PROMPT_SERVICE, wanted: driver => driver.onShift }
  );
  if (offers.length === 0)
    return noteObstacle(context, waiting, 'none_on_shift');
  return nobody
    ? noteObstacle(context, waiting, nobody.code)
    : takeOffer(context, waiting, offers[0]!);
}

async function dispatchInTurn(context: ServerContext, job: Job) {
  for (let tries = 1; ; tries++) {
    const waiting = await readWaiting(context, job);
    if (!waiting) return;
    try {
      return await tryDispatch(context, waiting);
    } catch (error) {
      const wasOvertaken = error instanceof ApiError && error.status === 409;
      if (wasOvertaken && tries < MAX_TRIES) continue;
      // The job is run again, and the task waits in Attention meanwhile.
      await noteObstacle(context, waiting, 'not_worked_out');
      throw error;
    }
  }
}

/** Safe to run twice, or in two processes at once. */
export const dispatchTask = (context: ServerContext, job: Job) =>
  context.turns.dispatching.run(job, () =>
    dispatchInTurn({ ...context, via: { kind: 'auto_dispatch' } }, job)
  );

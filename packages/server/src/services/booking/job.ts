// The task or pair that is to be booked, as it would be saved, but with no window yet.
import {
  dateIn,
  isUnstarted,
  onDate,
  oneWindow,
  t,
  type JobRequest,
  type Organisation,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { onlyRow } from '../../db/database';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import { loadOtherHalves } from '../planning/offers/otherHalves';
import { showTask, type TaskEdit } from '../rows/taskRows';
import { newTask } from '../tasks/buildTask';
import {
  fillFromClients,
  requirePlace,
  withOpeningHours,
} from '../tasks/clientLinks';
import { withPin } from '../tasks/findPin';
import { pinsForNewAddresses } from '../tasks/movePins';
import { editsFor } from '../tasks/updateTasks';
import { withUsualDurations } from '../tasks/usualDurations';

/** A new job's drafts, the pickup first. */
export async function draftsOf(
  { db, clock }: ServerContext,
  { orgId, timezone }: Actor,
  { task, pickup }: JobRequest
) {
  if (!task) return [];
  const { date = dateIn(clock.now(), timezone) } = task;
  const drop = { ...(await withPin(db, orgId, task, 'task.')), date };
  const halves = pickup
    ? [
        {
          date,
          ...(await withPin(db, orgId, pickup, 'pickup.')),
          type: 'pickup' as const,
        },
        { ...drop, pickupId: pickup.id },
      ]
    : [drop];
  return (await fillFromClients({ tx: db, orgId }, halves)).map(requirePlace);
}

/** A stored task's changes, with the pin of a new address. */
export async function updateOf(
  { db }: ServerContext,
  { orgId }: Actor,
  { id, version, fields = {} }: NonNullable<JobRequest['edit']>
) {
  const pins = await pinsForNewAddresses(db, orgId, [{ id, version, fields }]);
  return { ...fields, ...pins.get(id), id, version };
}

async function editsOf(
  context: ServerContext,
  actor: Actor,
  request: JobRequest
): Promise<TaskEdit[]> {
  const { orgId } = actor;
  const reading = { tx: context.db, orgId, seq: 0, now: context.clock.now() };
  const { edit } = request;
  const edits: TaskEdit[] = edit
    ? await editsFor(reading, actor, [await updateOf(context, actor, edit)])
    : (await draftsOf(context, actor, request)).map(draft => ({
        before: null,
        after: newTask(reading, draft),
      }));
  if (request.pickup) return edits;

  const { after } = onlyRow(edits);
  const [half] = await loadOtherHalves(context.db, orgId, [after]);
  if (!isUnstarted(after) || (half && !isUnstarted(half)))
    throw conflict('task_started', () =>
      t('Only work that has not been started can be given a slot')
    );
  if (half?.pickupId)
    throw conflict('is_pickup', () =>
      t('Find a slot for its drop, and this pickup goes with it')
    );
  return half ? [{ before: half, after: half }, ...edits] : edits;
}

/** The last of its tasks is the one that gets the window. */
export async function loadJob(
  context: ServerContext,
  actor: Actor,
  { id: orgId, timezone, learnTimes }: Organisation,
  request: JobRequest
): Promise<Task[]> {
  const firm = { tx: context.db, orgId, uses: { learnTimes } };
  const timed = await withUsualDurations(
    firm,
    await editsOf(context, actor, request)
  );
  const edits = await withOpeningHours(firm, timezone, timed);
  return edits.map(({ after }, index) => ({
    ...showTask(after),
    ...(index === edits.length - 1 && oneWindow(null, null)),
    state: 'assigned',
  }));
}

export const jobOn = (job: Task[], date: string, timezone: string) =>
  job.map(task => onDate(task, date, timezone));

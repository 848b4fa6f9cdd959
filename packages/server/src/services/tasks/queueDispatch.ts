// Queues automatic dispatch for today's new tasks and pairs, and again for those that it could not place.
import { dateIn } from '@vanward/shared';
import { and, eq, isNotNull, not, type SQL } from 'drizzle-orm';
import { isAmong } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { tasks } from '../../db/schema';
import { readDispatchQueue } from '../../jobs/dispatchQueue';
import type { RecordedChange } from '../rows/eventRows';
import { readOrganisation } from '../rows/organisationRows';
import type { TaskRow } from '../rows/taskRows';

const isUrgent = (task: TaskRow) => task.priority === 'urgent';

const todayOf = async ({ tx, orgId, now }: OrgChange) =>
  dateIn(now, (await readOrganisation(tx, orgId)).timezone);

/** One that a dispatcher has dismissed from Attention is left to them. */
const loadUnplaced = ({ tx, orgId }: OrgChange, date: string, which?: SQL) =>
  tx
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        eq(tasks.date, date),
        eq(tasks.state, 'unassigned'),
        isNotNull(tasks.dispatchObstacle),
        not(tasks.reviewed),
        which
      )
    )
    .orderBy(tasks.createdAt);

/** Urgent tasks pass the firm's others. */
async function enqueue(change: OrgChange, memberId: string, rows: TaskRow[]) {
  if (rows.length === 0) return;
  const { tx, orgId } = change;
  const { front, back, waitingIds } = await readDispatchQueue(tx, orgId);
  const waiting = new Set(waitingIds);
  const byId = new Map<unknown, TaskRow>(rows.map(row => [row.id, row]));
  const due = [...byId.values()]
    // A drop goes with its pickup.
    .filter(task => !waiting.has(task.id) && !byId.has(task.pickupId))
    .sort((a, b) => Number(isUrgent(b)) - Number(isUrgent(a)));
  await change.enqueue(
    'auto-dispatch',
    due.map(task => ({ orgId, taskId: task.id, memberId })),
    due.map((task, index) => (isUrgent(task) ? front : back - index))
  );
}

export async function queueDispatch(
  change: OrgChange,
  record: RecordedChange[]
) {
  if (!change.uses.autoDispatch || change.via?.kind === 'auto_dispatch') return;
  const unassigned = record.filter(({ task }) => task.state === 'unassigned');
  if (!unassigned[0]) return;

  const today = await todayOf(change);
  const [fresh, editedIds]: [TaskRow[], string[]] = [[], []];
  for (const { event, task } of unassigned) {
    if (task.date !== today) continue;
    if (event.created || event.changes.pickupId?.to) fresh.push(task);
    else editedIds.push(task.id, task.pickupId ?? task.id);
  }
  const edited =
    editedIds.length > 0
      ? await loadUnplaced(change, today, isAmong(tasks.id, editedIds))
      : [];
  await enqueue(change, unassigned[0].event.memberId, [...fresh, ...edited]);
}

/** For when a driver comes on shift. */
export async function queueUnplaced(change: OrgChange, memberId: string) {
  if (!change.uses.autoDispatch) return;
  const unplaced = await loadUnplaced(change, await todayOf(change));
  await enqueue(change, memberId, unplaced);
}

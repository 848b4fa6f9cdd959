// Queues automatic dispatch for each new task or pair of today that has no driver.
import { dateIn } from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import type { RecordedChange } from '../rows/eventRows';
import { readOrganisation } from '../rows/organisationRows';

const urgency = ({ task }: RecordedChange) =>
  Number(task.priority === 'urgent');

export async function queueDispatch(
  change: OrgChange,
  record: RecordedChange[]
) {
  if (!change.uses.autoDispatch) return;
  const fresh = record.filter(
    ({ event, task }) => event.created && task.state === 'unassigned'
  );
  if (fresh.length === 0) return;

  const { tx, orgId, now } = change;
  const today = dateIn(now, (await readOrganisation(tx, orgId)).timezone);
  const todays = fresh.filter(({ task }) => task.date === today);
  const ids = new Set<string | null>(todays.map(({ task }) => task.id));
  await change.enqueue(
    'auto-dispatch',
    todays
      // A drop goes with its pickup.
      .filter(({ task }) => !ids.has(task.pickupId))
      .sort((a, b) => urgency(b) - urgency(a))
      .map(({ event: { taskId, memberId } }) => ({ orgId, taskId, memberId }))
  );
}

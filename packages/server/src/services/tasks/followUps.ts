// What follows from the record of changes. Jobs are queued in its transaction, so a crash loses none.
import type { OrgChange } from '../../db/changeOrg';
import { queueOnTheWay } from '../mail/onTheWay';
import type { RecordedChange } from '../rows/eventRows';
import { queueWebhooks } from '../webhooks/queueWebhooks';
import { queueDispatch } from './queueDispatch';

/** The tasks for which a driver has set off, and not yet arrived. */
function startedTasks(record: RecordedChange[]) {
  const starts = record.filter(
    ({ event, task }) =>
      event.byDriver && !event.recorded && task.state === 'en_route'
  );
  return [...new Set(starts.map(({ task }) => task))];
}

export async function queueFollowUps(
  change: OrgChange,
  record: RecordedChange[]
) {
  await queueOnTheWay(change, startedTasks(record));
  await queueWebhooks(change, record);
  await queueDispatch(change, record);
}

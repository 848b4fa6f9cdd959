// What follows from the record of changes. Jobs are queued in its transaction, so a crash loses none.
import type { OrgChange } from '../../db/changeOrg';
import { queueOnTheWay } from '../mail/onTheWay';
import type { NewEvent } from '../rows/eventRows';
import type { TaskRow } from '../rows/taskRows';

interface RecordedChange {
  event: NewEvent;
  /** As the whole transaction leaves it. */
  task: TaskRow;
}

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
}

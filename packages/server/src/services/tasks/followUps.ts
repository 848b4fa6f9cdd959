// What follows from the record of changes. Jobs are queued in its transaction, so a crash loses none.
import type { OrgChange } from '../../db/changeOrg';
import { queueStepMessages } from '../mail/clientMessages';
import type { RecordedChange } from '../rows/eventRows';
import { queueWebhooks } from '../webhooks/queueWebhooks';
import { queueDispatch } from './queueDispatch';

export async function queueFollowUps(
  change: OrgChange,
  record: RecordedChange[]
) {
  await queueStepMessages(change, record);
  await queueWebhooks(change, record);
  await queueDispatch(change, record);
}

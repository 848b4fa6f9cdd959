// Queues a mail to each client whose driver has just set off, where the organisation wants that.
import type { OrgChange } from '../../db/changeOrg';
import { readOrganisation } from '../rows/organisationRows';
import type { TaskRow } from '../rows/taskRows';
import { queueMails } from './outgoing';

/** Once for a task on each of its days, however often it is started. */
export async function queueOnTheWay(change: OrgChange, started: TaskRow[]) {
  const requests = started.flatMap(({ id, date, clientEmail }) =>
    clientEmail
      ? {
          kind: 'on_the_way' as const,
          recipient: clientEmail,
          taskId: id,
          occasion: date,
        }
      : []
  );
  if (requests.length === 0) return;
  const { mailTrackingLinks } = await readOrganisation(change.tx, change.orgId);
  if (mailTrackingLinks) await queueMails(change, requests);
}

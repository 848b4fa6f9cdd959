// From the token in a client's link to the task that it leads to.
import { t } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { trackingLinks } from '../../db/schema';
import { ApiError, notFound } from '../errors';
import { momentOf } from '../planning/driverDays';
import { readOrganisation } from '../rows/organisationRows';
import type { TaskRow } from '../rows/taskRows';
import { hashLinkToken } from '../secrets';
import { isWorking, loadLatestTry } from './links';

export async function openLink(
  context: Pick<ServerContext, 'clock'> & { db: Queryable },
  token: string
) {
  const { db } = context;
  const [link] = await db
    .select()
    .from(trackingLinks)
    .where(eq(trackingLinks.tokenHash, hashLinkToken(token)));
  if (!link) throw notFound('link');
  const row = await loadLatestTry(db, link.orgId, link.taskId);
  const organisation = await readOrganisation(db, link.orgId);
  const moment = momentOf(context, organisation);
  if (!isWorking(link, row, moment)) throw notFound('link');
  // A shop does not speak for one of the firm's own clients.
  const takesAnswers = !(link.byShop && row.clientId);
  return { link, row, organisation, moment, takesAnswers };
}

export async function changeAsClient(
  context: ServerContext,
  token: string,
  work: (change: OrgChange, task: TaskRow) => Promise<void>
) {
  const { orgId, id } = (await openLink(context, token)).row;
  await context.limits.clientAnswers.spend(`${orgId} ${id}`);
  await changeOrg(
    { ...context, via: { kind: 'client' } },
    orgId,
    async change => {
      // Opened again under the lock, since the task may have changed or its client been erased.
      const { row, takesAnswers } = await openLink(
        { ...context, db: change.tx },
        token
      );
      if (!takesAnswers)
        throw new ApiError(403, 'forbidden', () =>
          t('This link only shows the visit')
        );
      await work(change, row);
    }
  );
}

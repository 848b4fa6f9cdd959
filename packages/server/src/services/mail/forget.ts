// Takes an erased client out of what was sent to them and what they answered.
import { and, eq, notExists } from 'drizzle-orm';
import { isAmong } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { mails, optOuts, ratings, trackingLinks } from '../../db/schema';

/** Their stars stay. So does an opt-out whose address other tasks were mailed at. */
export async function forgetMessages(
  { tx, orgId }: OrgChange,
  taskIds: string[]
) {
  const ofTasks = (
    table: typeof mails | typeof ratings | typeof trackingLinks
  ) => and(eq(table.orgId, orgId), isAmong(table.taskId, taskIds));
  await tx.update(ratings).set({ comment: '' }).where(ofTasks(ratings));
  await tx.delete(trackingLinks).where(ofTasks(trackingLinks));
  const sent = await tx
    .delete(mails)
    .where(ofTasks(mails))
    .returning({ to: mails.recipient });
  const isMailed = and(
    eq(mails.orgId, orgId),
    eq(mails.recipient, optOuts.recipient)
  );
  await tx.delete(optOuts).where(
    and(
      eq(optOuts.orgId, orgId),
      isAmong(
        optOuts.recipient,
        sent.map(({ to }) => to)
      ),
      notExists(tx.select({ id: mails.id }).from(mails).where(isMailed))
    )
  );
}

// Notes on a task whether the message with its slot reached the client.
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import type { mails } from '../../db/schema';
import { loadTask, touchTask } from '../rows/taskRows';

export async function noteSlotDelivery(
  context: ServerContext,
  { orgId, taskId, kind, occasion, status }: typeof mails.$inferSelect
) {
  if (kind !== 'slot' || status === 'delayed' || status === 'outdated') return;
  const undelivered = status !== 'sent';

  /** Null where the task already says so, or has been given another slot. */
  async function revisedSlot(db: Queryable) {
    const { toldSlot } = await loadTask(db, orgId, taskId!);
    return toldSlot?.toldAt === occasion &&
      !!toldSlot.undelivered !== undelivered
      ? { ...toldSlot, undelivered }
      : null;
  }

  if (!(await revisedSlot(context.db))) return;
  await changeOrg(context, orgId, async change => {
    const toldSlot = await revisedSlot(change.tx);
    if (toldSlot)
      await touchTask(change, taskId!, {
        toldSlot,
        ...(undelivered && { reviewed: false }),
      });
  });
}

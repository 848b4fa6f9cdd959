// Brings unstarted tasks up to date with their clients.
import {
  isUnstarted,
  OPEN_STATES,
  typedDuration,
  withClientDetails,
  type TaskFields,
} from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import { isAmong } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { tasks } from '../../db/schema';
import type { Actor } from '../actor';
import type { ClientRow } from '../rows/clientRows';
import {
  loadOrders,
  ordersNaming,
  writeOrders,
} from '../rows/standingOrderRows';
import { showTask, type TaskRow } from '../rows/taskRows';
import { applyEdits } from '../tasks/applyEdits';
import { nextVersion, withFields } from '../tasks/buildTask';
import { withHoursOf } from '../tasks/clientLinks';
import { followedChanges } from '../tasks/followedChanges';
import { fromClientList } from './fromClientList';

/** In a merge, the tasks of one client become another's. */
export interface ClientEdit {
  before: ClientRow;
  after: ClientRow;
}

/** A task that is called after its client keeps up with their name. */
const givenBy = (client: ClientRow): Partial<TaskFields> => ({
  ...withClientDetails({ clientId: client.id, title: client.name }, client),
  durationMin: client.durationMin,
});

/** So does a standing order, or its next tasks would bring the old name back. */
async function renameOrders(
  { tx, orgId }: OrgChange,
  { before, after }: ClientEdit
) {
  const orders = await ordersNaming(tx, orgId, before.id);
  await writeOrders(
    tx,
    orders
      .filter(
        ({ terms }) =>
          terms.clientId === before.id && terms.title === before.name
      )
      .map(order => ({
        ...order,
        version: order.version + 1,
        terms: { ...order.terms, title: after.name },
      }))
  );
}

export async function followClients(
  change: OrgChange,
  actor: Actor,
  edits: ClientEdit[]
) {
  if (edits.length === 0) return;
  const { tx, orgId, now } = change;
  const byId = new Map<unknown, ClientEdit>(
    edits.map(edit => [edit.before.id, edit])
  );
  const open = await tx
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        isAmong(tasks.clientId, [...byId.keys()]),
        inArray(tasks.state, [...OPEN_STATES])
      )
    );
  const orders = await loadOrders(
    tx,
    orgId,
    open.map(task => task.standingOrderId)
  );

  function hasOrdersDuration({ standingOrderId, type }: TaskRow) {
    const terms = orders.get(standingOrderId)?.terms;
    const stop = (type === 'pickup' && terms?.pickup) || terms;
    return typeof stop?.durationMin === 'number';
  }

  function follow(row: TaskRow) {
    const { before, after } = byId.get(row.clientId)!;
    const fields = followedChanges(
      { ...showTask(row), durationMin: typedDuration(row) },
      givenBy(before),
      givenBy(after)
    );
    if (hasOrdersDuration(row)) delete fields.durationMin;
    const edited = withHoursOf(
      withFields(row, fields, actor.timezone, now),
      after,
      actor.timezone
    );
    return edited === row
      ? []
      : { before: row, after: nextVersion(edited, now) };
  }

  for (const edit of edits)
    if (edit.before.name !== edit.after.name) await renameOrders(change, edit);
  // The standing note is not on the task, but its driver's phone has it.
  for (const { clientId, driverId } of open) {
    const { before, after } = byId.get(clientId)!;
    if (driverId && before.notes !== after.notes)
      change.driverIds.add(driverId);
  }
  await applyEdits(
    fromClientList(change),
    actor,
    open.filter(isUnstarted).flatMap(follow)
  );
}

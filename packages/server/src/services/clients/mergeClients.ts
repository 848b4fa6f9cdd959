// Merging a duplicate into the client who stays.
import { clientFieldsSchema, t, type RepeatedStop } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { onlyRow } from '../../db/database';
import { clients, tasks, visits } from '../../db/schema';
import type { Actor } from '../actor';
import { invalidField } from '../errors';
import { loadClient, showClient, type ClientRow } from '../rows/clientRows';
import { ordersNaming, writeOrders } from '../rows/standingOrderRows';
import { rewriteTasks } from '../rows/taskRows';
import { followClients } from './followClients';
import { updateClients } from './saveClients';

/** The duplicate fills in only what is missing, except that neither's note is lost. */
function mergedFields(kept: ClientRow, duplicate: ClientRow) {
  const notes = kept.notes.includes(duplicate.notes)
    ? kept.notes
    : `${kept.notes}\n${duplicate.notes}`.trim();
  if (!clientFieldsSchema.shape.notes.safeParse(notes).success)
    throw invalidField('duplicateId', () =>
      t(
        'Their standing notes are too long to be joined. Shorten one of them first.'
      )
    );
  return {
    notes,
    phone: kept.phone ?? duplicate.phone,
    email: kept.email ?? duplicate.email,
    openingHours: kept.openingHours ?? duplicate.openingHours,
    durationMin: kept.durationMin ?? duplicate.durationMin,
    formerNumbers: [
      ...kept.formerNumbers,
      duplicate.number,
      ...duplicate.formerNumbers,
    ],
  };
}

/** Work that has begun keeps the details that it had, and only changes its link. */
async function relinkHistory(
  change: OrgChange,
  fromId: string,
  clientId: string
) {
  const { tx, orgId } = change;
  await rewriteTasks(change, eq(tasks.clientId, fromId), { clientId });
  await tx
    .update(visits)
    .set({ clientId })
    .where(and(eq(visits.orgId, orgId), eq(visits.clientId, fromId)));
}

async function relinkOrders(
  { tx, orgId }: OrgChange,
  fromId: string,
  clientId: string
) {
  const relink = <Stop extends RepeatedStop>(stop: Stop) =>
    stop.clientId === fromId ? { ...stop, clientId } : stop;
  const orders = await ordersNaming(tx, orgId, fromId);
  await writeOrders(
    tx,
    orders.map(({ terms, version, ...order }) => ({
      ...order,
      version: version + 1,
      terms: { ...relink(terms), pickup: terms.pickup && relink(terms.pickup) },
    }))
  );
}

export const mergeClients = (
  context: ServerContext,
  actor: Actor,
  id: string,
  duplicateId: string
) =>
  changeOrg(context, actor.orgId, async change => {
    const { tx, orgId } = change;
    const kept = await loadClient(tx, orgId, id);
    const duplicate = await loadClient(tx, orgId, duplicateId);
    if (id === duplicateId)
      throw invalidField('duplicateId', () =>
        t('Choose another client to merge with')
      );
    // As it stood, since a driver who has left could not be chosen afresh.
    const before = {
      ...kept,
      usualDriverId: kept.usualDriverId ?? duplicate.usualDriverId,
    };
    const after = onlyRow(
      await updateClients(change, actor, [
        { before, fields: mergedFields(kept, duplicate) },
      ])
    );
    await followClients(change, actor, [{ before: duplicate, after }]);
    await relinkHistory(change, duplicateId, id);
    await relinkOrders(change, duplicateId, id);
    await tx
      .delete(clients)
      .where(and(eq(clients.orgId, orgId), eq(clients.id, duplicateId)));
    return showClient(after);
  });

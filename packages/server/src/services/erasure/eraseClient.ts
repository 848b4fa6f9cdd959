// Erasing a client: their standing orders end, their unstarted tasks are cancelled, and their details go.
import { inLocale, isActive, isUnstarted, t } from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { clients, standingOrders, tasks } from '../../db/schema';
import { inSlices } from '../../slices';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import { removeUnnamed } from '../files/sweep';
import { eraseAnswersAbout } from '../idempotency';
import { loadClient, type ClientRow } from '../rows/clientRows';
import { loadDays, ordersNaming } from '../rows/standingOrderRows';
import { readOrganisation, saveOrganisation } from '../rows/organisationRows';
import { loadTasks, type TaskRow } from '../rows/taskRows';
import { indexStoredTasks } from '../search/entries';
import { taskIdsOfDay } from '../standingOrders/dayChanges';
import { cancelled } from '../tasks/buildTask';
import { loadOtherHalf } from '../tasks/linkedTasks';
import { saveTasks } from '../tasks/saveTasks';
import { eraseFromDeliveries } from '../webhooks/log';
import { findTraces } from './findTraces';
import {
  erasedWords,
  forgetContact,
  scrubHistory,
  scrubTasks,
  scrubTitles,
  scrubVisitsTo,
} from './scrub';

const FILES_AT_ONCE = 1000;

/** Gives the tasks that those orders still had, at whichever client. */
async function endOrders({ tx, orgId }: OrgChange, clientId: string) {
  const orders = await ordersNaming(tx, orgId, clientId);
  const days = await loadDays(tx, orders);
  await tx.delete(standingOrders).where(
    and(
      eq(standingOrders.orgId, orgId),
      inArray(
        standingOrders.id,
        orders.map(order => order.id)
      )
    )
  );
  return loadTasks(tx, orgId, days.flatMap(taskIdsOfDay));
}

/** The other halves of their pairs, which are at someone else's door. */
async function loadOtherHalves({ tx }: OrgChange, theirs: TaskRow[]) {
  const ids = new Set(theirs.map(task => task.id));
  const halves: TaskRow[] = [];
  for (const task of theirs) {
    const half = await loadOtherHalf(tx, task);
    if (half && !ids.has(half.id)) halves.push(half);
  }
  return halves;
}

async function cancelWork(
  change: OrgChange,
  actor: Actor,
  clientId: string,
  theirs: TaskRow[]
) {
  if (theirs.some(task => isActive(task.state)))
    throw conflict('task_under_way', () =>
      t(
        'A driver is at work on one of their tasks. Erase them once it is closed.'
      )
    );
  const work = await endOrders(change, clientId);
  for (const task of theirs) work.set(task.id, task);
  await saveTasks(
    change,
    actor.memberId,
    [...work.values()].filter(isUnstarted).map(before => ({
      before,
      after: { ...cancelled(before, change.now), standingOrderId: null },
    }))
  );
}

/** An address that another client shares, as a head office's may be, keeps its mails and its opt-out. */
async function ownEmailsOf({ tx, orgId }: OrgChange, { email }: ClientRow) {
  if (!email) return [];
  const holders = await tx.$count(
    clients,
    and(eq(clients.orgId, orgId), eq(clients.email, email))
  );
  return holders > 1 ? [] : [email];
}

export async function eraseClient(
  context: ServerContext,
  actor: Actor,
  id: string
) {
  const { orgId } = actor;
  const { unlinkedIds, formerIds } = await findTraces(
    context,
    await loadClient(context.db, orgId, id)
  );
  const fileKeys = await changeOrg(context, orgId, async change => {
    const { tx } = change;
    const client = await loadClient(tx, orgId, id);
    const linked = await tx
      .select()
      .from(tasks)
      .where(and(eq(tasks.orgId, orgId), eq(tasks.clientId, id)));
    const unlinked = [
      ...(await loadTasks(tx, orgId, unlinkedIds)).values(),
    ].filter(task => !task.clientId);
    const theirs = [...linked, ...unlinked];
    const taskIds = theirs.map(task => task.id);

    const halves = await loadOtherHalves(change, theirs);
    const halfIds = halves.map(half => half.id);
    const touchedIds = [...taskIds, ...halfIds, ...formerIds];

    await cancelWork(change, actor, id, [
      ...theirs,
      ...halves.filter(half => half.type === 'pickup'),
    ]);
    const { locale } = await readOrganisation(tx, orgId);
    const erased = inLocale(locale ?? actor.locale, erasedWords);
    await scrubTitles(
      change,
      halfIds,
      theirs.map(task => task.title),
      erased
    );
    await scrubHistory(change, touchedIds);
    await scrubVisitsTo(change, id, erased);
    const places = [
      client,
      ...theirs,
      ...client.formerDetails.map(({ details }) => details),
    ];
    await forgetContact(
      change,
      [...new Set(places.map(({ address }) => address!))],
      await ownEmailsOf(change, client)
    );
    await eraseAnswersAbout(tx, [id, ...touchedIds]);
    await tx
      .delete(clients)
      .where(and(eq(clients.orgId, orgId), eq(clients.id, id)));
    const { hasClients } = await readOrganisation(tx, orgId);
    if (!hasClients) await saveOrganisation(change);
    const keys = await scrubTasks(change, taskIds, erased);
    await indexStoredTasks(change, touchedIds);
    await eraseFromDeliveries(change, touchedIds);
    return keys;
  });
  for (const keys of inSlices(fileKeys, FILES_AT_ONCE))
    await removeUnnamed(context, keys);
}

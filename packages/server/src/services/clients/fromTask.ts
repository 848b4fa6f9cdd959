// Saving a task's client to the list.
import { randomUUID } from 'node:crypto';
import { addressKey, fold } from '@vanward/region';
import { typedDuration } from '@vanward/shared';
import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { onlyRow } from '../../db/database';
import { clients, visits } from '../../db/schema';
import type { Actor } from '../actor';
import { loadClient, showClient } from '../rows/clientRows';
import { loadTask, type TaskRow } from '../rows/taskRows';
import { applyEdits } from '../tasks/applyEdits';
import { nextVersion } from '../tasks/buildTask';
import { createClients } from './saveClients';

async function findOrCreate(change: OrgChange, task: TaskRow) {
  const { address, lat, lng, pinSource } = task;
  const name = task.clientName ?? task.title;
  const namesakes = await change.tx
    .select()
    .from(clients)
    .where(
      and(eq(clients.orgId, change.orgId), eq(clients.nameKey, fold(name)))
    );
  const known = namesakes.find(
    client => addressKey(client.address) === addressKey(address)
  );
  const draft = {
    id: randomUUID(),
    name,
    address,
    lat,
    lng,
    pinSource,
    phone: task.clientPhone,
    email: task.clientEmail,
    durationMin: typedDuration(task),
  };
  return known ?? onlyRow(await createClients(change, [draft]));
}

/** Gives the task's client, linking it to one first if it has none. */
export async function clientOfTask(
  change: OrgChange,
  actor: Actor,
  task: TaskRow
) {
  const { tx, orgId, now } = change;
  if (task.clientId) return loadClient(tx, orgId, task.clientId);
  const client = await findOrCreate(change, task);
  const after = {
    ...nextVersion(task, now),
    clientId: client.id,
    clientName: task.clientName ?? client.name,
  };
  await applyEdits(change, actor, [{ before: task, after }]);
  await tx
    .update(visits)
    .set({ clientId: client.id })
    .where(
      and(
        eq(visits.orgId, orgId),
        eq(visits.taskId, task.id),
        isNull(visits.clientId)
      )
    );
  return client;
}

export const saveTaskAsClient = (
  context: ServerContext,
  actor: Actor,
  taskId: string
) =>
  changeOrg(context, actor.orgId, async change => {
    const task = await loadTask(change.tx, actor.orgId, taskId);
    return showClient(await clientOfTask(change, actor, task));
  });

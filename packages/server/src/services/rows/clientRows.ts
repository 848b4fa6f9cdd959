// Reading and writing client rows, and the form in which the API shows them.
import type { Client } from '@vanward/shared';
import { rowFinder, rowWriter } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import { clients } from '../../db/schema';
import { notFound } from '../errors';

export type ClientRow = typeof clients.$inferSelect;

const findClients = rowFinder(clients, ['orgId', 'id']);

/** Those that exist, by id. */
export async function loadClients(
  db: Queryable,
  orgId: string,
  ids: (string | null | undefined)[]
) {
  const rows = await findClients(
    db,
    [...new Set(ids)].flatMap(id => (id ? { orgId, id } : []))
  );
  return new Map<unknown, ClientRow>(rows.map(row => [row.id, row]));
}

export async function loadClient(db: Queryable, orgId: string, id: string) {
  const client = (await loadClients(db, orgId, [id])).get(id);
  if (!client) throw notFound('client');
  return client;
}

/** This writes only the rows. To change a client, call `saveClients`. */
export const writeClients = rowWriter(clients, [clients.orgId, clients.id]);

/** The tasks with their clients' standing notes. For the firm's own members only. */
export async function withStandingNotes<
  Stop extends { clientId: string | null },
>(
  db: Queryable,
  orgId: string,
  tasks: Stop[]
): Promise<(Stop & { standingNote?: string })[]> {
  const byId = await loadClients(
    db,
    orgId,
    tasks.map(task => task.clientId)
  );
  return tasks.map(task => {
    const standingNote = byId.get(task.clientId)?.notes;
    return standingNote ? { ...task, standingNote } : task;
  });
}

export const showClient = (row: ClientRow): Client => ({
  id: row.id,
  number: row.number,
  name: row.name,
  address: row.address,
  lat: row.lat,
  lng: row.lng,
  pinSource: row.pinSource,
  phone: row.phone,
  email: row.email,
  notes: row.notes,
  openingHours: row.openingHours,
  durationMin: row.durationMin,
  usualDriverId: row.usualDriverId,
  version: row.version,
  createdAt: row.createdAt.toISOString(),
});

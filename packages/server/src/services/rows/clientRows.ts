// Reading client rows.
import { rowFinder } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import { clients } from '../../db/schema';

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

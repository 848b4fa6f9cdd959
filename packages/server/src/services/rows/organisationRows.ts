// Reading and writing an organisation's own row.
import type { Organisation } from '@vanward/shared';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { OrgChange } from '../../db/changeOrg';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import { clients, members, organisations } from '../../db/schema';
import { currencyOfZone } from './zoneCurrency';

const organisationById = prepared(db => {
  const orgId = sql.placeholder('orgId');
  // In key order, so that a firm with none never scans other firms' clients.
  const firstClient = db
    .select({ id: clients.id })
    .from(clients)
    .where(eq(clients.orgId, orgId))
    .orderBy(clients.id)
    .limit(1);
  return db
    .select({
      ...getTableColumns(organisations),
      hasClients: sql<boolean>`${firstClient} is not null`,
    })
    .from(organisations)
    .where(eq(organisations.id, orgId))
    .prepare('organisation_by_id');
});

export async function readOrganisation(
  db: Queryable,
  orgId: string
): Promise<Organisation> {
  const {
    seq: _seq,
    deletedChecklistIds: _deleted,
    ...row
  } = onlyRow(await organisationById(db).execute({ orgId }));
  return {
    ...row,
    currency: row.currency ?? currencyOfZone(row.timezone),
    createdAt: row.createdAt.toISOString(),
  };
}

/** With no changes, it only has the organisation sent to every screen again. */
export async function saveOrganisation(
  { tx, orgId, seq, driverIds }: OrgChange,
  changes: Partial<typeof organisations.$inferInsert> = {}
) {
  await tx
    .update(organisations)
    .set({ ...changes, seq })
    .where(eq(organisations.id, orgId));
  const drivers = await tx
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.orgId, orgId), eq(members.role, 'driver')));
  for (const { id } of drivers) driverIds.add(id);
}

// An organisation's remembered choices of columns.
import type { ImportLayout } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { importLayouts } from '../../../db/schema';

export async function loadLayouts(db: Queryable, orgId: string) {
  const rows = await db
    .select()
    .from(importLayouts)
    .where(eq(importLayouts.orgId, orgId));
  return new Map(rows.map(row => [row.key, row]));
}

export async function rememberLayout(
  db: Queryable,
  orgId: string,
  layout: ImportLayout
) {
  const row = { orgId, ...layout, confirmed: true };
  await db
    .insert(importLayouts)
    .values(row)
    .onConflictDoUpdate({
      target: [importLayouts.orgId, importLayouts.key],
      set: row,
    });
}

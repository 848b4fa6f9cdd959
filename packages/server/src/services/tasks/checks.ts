// The rules of a task edit that need the database.
import { and, eq, isNull, sql } from 'drizzle-orm';
import { isAnyOfFew } from '../../db/bulk';
import { prepared } from '../../db/database';
import { members, tasks } from '../../db/schema';
import { invalidField } from '../errors';
import type { OrgChange } from '../live/changeOrg';
import type { TaskEdit } from './save';

const activeDrivers = prepared(db =>
  db
    .select({ id: members.id })
    .from(members)
    .where(
      and(
        eq(members.orgId, sql.placeholder('orgId')),
        isAnyOfFew(members.id, 'ids'),
        eq(members.role, 'driver'),
        eq(members.active, true)
      )
    )
    .prepare('active_drivers')
);

export async function checkDrivers(
  { tx, orgId }: OrgChange,
  driverIds: string[]
) {
  const ids = [...new Set(driverIds)];
  if (ids.length === 0) return;
  const found = await activeDrivers(tx).execute({ orgId, ids });
  if (found.length < ids.length)
    throw invalidField('driverId', 'Choose an active driver from your team');
}

async function checkReferences({ tx, orgId }: OrgChange, references: string[]) {
  if (references.length === 0) return;
  // Not prepared, as no one plan suits both one reference and ten thousand.
  const rows = await tx
    .select({ reference: tasks.reference })
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        sql`${tasks.reference} = any(${sql.param(references)})`,
        isNull(tasks.retryOfId)
      )
    );
  const taken = new Set(rows.map(row => row.reference));
  for (const reference of references) {
    if (taken.has(reference))
      throw invalidField(
        'reference',
        `Another task already has the reference ${reference}`
      );
    taken.add(reference);
  }
}

const newValues = (edits: TaskEdit[], field: 'driverId' | 'reference') =>
  edits.flatMap(({ before, after }) =>
    after[field] === before?.[field] ? [] : (after[field] ?? [])
  );

export async function checkEdits(change: OrgChange, edits: TaskEdit[]) {
  const firstTries = edits.filter(edit => !edit.after.retryOfId);
  await Promise.all([
    checkDrivers(change, newValues(edits, 'driverId')),
    checkReferences(change, newValues(firstTries, 'reference')),
  ]);
}

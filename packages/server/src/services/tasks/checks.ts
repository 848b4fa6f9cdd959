// The rules of a task edit that need the database.
import { and, eq, isNull, sql } from 'drizzle-orm';
import { rowFinder } from '../../db/bulk';
import { members, tasks } from '../../db/schema';
import { invalidField } from '../errors';
import type { OrgChange } from '../../db/changeOrg';
import type { TaskEdit } from './changeRecord';

const findMembers = rowFinder(members, ['id']);

export async function checkDrivers(
  { tx, orgId }: OrgChange,
  driverIds: string[]
) {
  const keys = [...new Set(driverIds)].map(id => ({ id }));
  const drivers = (await findMembers(tx, keys)).filter(
    member =>
      member.orgId === orgId && member.role === 'driver' && member.active
  );
  if (drivers.length < keys.length)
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

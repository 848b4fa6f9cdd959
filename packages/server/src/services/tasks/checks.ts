// The rules of a task edit that need the database.
import { and, eq, isNull, sql } from 'drizzle-orm';
import { rowFinder } from '../../db/bulk';
import { members, tasks } from '../../db/schema';
import { invalidField } from '../errors';
import type { OrgChange } from '../../db/changeOrg';
import type { TaskEdit } from './changeRecord';
import type { TaskRow } from '../rows/taskRows';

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

/** A reference names one task of its day. Other days may use it again, as sheets numbered from 1 do. */
async function checkReferences({ tx, orgId }: OrgChange, named: TaskRow[]) {
  if (named.length === 0) return;
  const isAmongNamed = (field: 'reference' | 'date') =>
    sql`${tasks[field]} = any(${sql.param([...new Set(named.map(task => task[field]))])})`;
  // Not prepared, as no one plan suits both one reference and ten thousand.
  const rows = await tx
    .select({ reference: tasks.reference, date: tasks.date })
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        isAmongNamed('reference'),
        isAmongNamed('date'),
        isNull(tasks.retryOfId)
      )
    );
  const taken = new Set(rows.map(row => `${row.date} ${row.reference}`));
  for (const { date, reference } of named) {
    if (taken.has(`${date} ${reference}`))
      throw invalidField(
        'reference',
        `Another task of that day already has the reference ${reference}`
      );
    taken.add(`${date} ${reference}`);
  }
}

const givenNew = (edits: TaskEdit[], field: 'driverId' | 'reference') =>
  edits.flatMap(({ before, after }) =>
    after[field] && after[field] !== before?.[field] ? after : []
  );

export async function checkEdits(change: OrgChange, edits: TaskEdit[]) {
  const firstTries = edits.filter(edit => !edit.after.retryOfId);
  await Promise.all([
    checkDrivers(
      change,
      givenNew(edits, 'driverId').map(task => task.driverId!)
    ),
    checkReferences(change, givenNew(firstTries, 'reference')),
  ]);
}

// The rules of a task edit that need the database.
import { t } from '@vanward/shared';
import { and, eq, isNull } from 'drizzle-orm';
import { isAmong, rowFinder } from '../../db/bulk';
import { members, tasks } from '../../db/schema';
import { invalidField } from '../errors';
import type { OrgChange } from '../../db/changeOrg';
import { checkChecklists } from './checklists';
import type { TaskEdit, TaskRow } from '../rows/taskRows';

const findMembers = rowFinder(members, ['id']);

export async function checkDrivers(
  { tx, orgId }: OrgChange,
  driverIds: string[],
  field = 'driverId'
) {
  const keys = [...new Set(driverIds)].map(id => ({ id }));
  const drivers = (await findMembers(tx, keys)).filter(
    member =>
      member.orgId === orgId && member.role === 'driver' && member.active
  );
  if (drivers.length < keys.length)
    throw invalidField(field, () =>
      t('Choose an active driver from your team')
    );
}

type Linked = Pick<TaskRow, 'id' | 'pickupId'>;

const arePair = (a: Linked, b: Linked) =>
  a.pickupId === b.id || b.pickupId === a.id;

/** A reference names one task or pair of its day. Other days may use it again, and so may each shop. */
async function checkReferences({ tx, orgId }: OrgChange, edits: TaskEdit[]) {
  const named = givenNew(edits, 'reference');
  if (named.length === 0) return;
  const { id, pickupId, reference, date, senderId, fromShop } = tasks;
  const isAmongNamed = (field: 'reference' | 'date') =>
    isAmong(
      tasks[field],
      named.map(task => task[field])
    );
  const rows = await tx
    .select({ id, pickupId, reference, date, senderId, fromShop })
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        isAmongNamed('reference'),
        isAmongNamed('date'),
        isNull(tasks.retryOfId)
      )
    );
  const holders = new Map<string, Linked[]>();
  function holdersOf(task: (typeof rows)[number]) {
    const key = `${task.date} ${task.fromShop ? task.senderId : 'firm'} ${task.reference}`;
    if (!holders.has(key)) holders.set(key, []);
    return holders.get(key)!;
  }
  const edited = new Map(edits.map(({ after }) => [after.id, after]));
  for (const row of rows) holdersOf(row).push(edited.get(row.id) ?? row);
  for (const task of named) {
    if (holdersOf(task).some(holder => !arePair(holder, task)))
      throw invalidField('reference', () =>
        t('Another task of that day already has the reference {reference}', {
          reference: task.reference!,
        })
      );
    holdersOf(task).push(task);
  }
}

const givenNew = (
  edits: TaskEdit[],
  field: 'driverId' | 'reference' | 'checklistId'
) =>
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
    checkReferences(change, firstTries),
    checkChecklists(change, givenNew(edits, 'checklistId')),
  ]);
}

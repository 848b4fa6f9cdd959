// Rows that no reference ties to a task, but that look like one which their day has already.
import { addressKey, fold, groupBy } from '@vanward/region';
import { formatDate, t, type TaskFields, type TaskType } from '@vanward/shared';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import { isAmong } from '../../../db/bulk';
import type { Queryable } from '../../../db/database';
import { importedRows, tasks, type RowDigests } from '../../../db/schema';
import { quote } from '../cells/text';
import { complain, hasUnreadDay } from '../rows/sheetRow';
import { EMPTY_DIGEST, keysOf } from './digests';
import { findKnownTasks } from './importedRows';
import { followsDrop, type LinkedRow } from './linkRows';

/** Bounds the work where thousands of tasks share one address. */
const MAX_COMPARED = 50;

const idsTakenBy = (rows: LinkedRow[]) =>
  new Set(rows.map(row => row.stored?.id));

/** Each row without a reference that is, cell for cell, one imported for its day before, with that one's task. */
export async function findRepeatedRows(
  db: Queryable,
  orgId: string,
  rows: LinkedRow[]
) {
  const unnamed = rows.filter(
    row =>
      !row.stored && !followsDrop(row) && !(row.unfixed ?? row).cells.reference
  );
  if (unnamed.length === 0) return [];
  const parts = [...new Set(unnamed.flatMap(row => keysOf(row.digests)))];
  const keyOf = (digests: RowDigests | null) =>
    parts.map(part => digests?.[part] ?? EMPTY_DIGEST).join();
  const sharing = (part: 'date' | 'place') =>
    isAmong(
      sql`${importedRows.digests}->>${part}::text`,
      unnamed.flatMap(row => row.digests[part] ?? [])
    );
  const taken = idsTakenBy(rows);
  const found = await findKnownTasks(
    db,
    orgId,
    // A task that was moved to another day by hand is found while it waits.
    or(
      isAmong(
        tasks.date,
        unnamed.map(row => row.day)
      ),
      sql`${tasks.state} in ('unassigned', 'assigned')`
    ),
    sharing('date'),
    sharing('place')
  );
  const earlier = groupBy(
    found.filter(({ stored }) => !taken.has(stored.id)),
    known => keyOf(known.lastImport)
  );
  return unnamed.flatMap(row => {
    const known = earlier.get(keyOf(row.digests))?.pop();
    return known ? { row, known } : [];
  });
}

type Likeness = Partial<Pick<TaskFields, 'reference' | 'clientName'>>;

/** Two references, or two clients, are two orders even at one door. */
const tellsApart = (one: Likeness, other: Likeness) =>
  (['reference', 'clientName'] as const).some(
    name => one[name] && other[name] && fold(one[name]) !== fold(other[name])
  );

/** Each new row that has the place, day and type of a stored task, and nothing to tell it apart, with that task's title. */
export async function findLookalikes(
  db: Queryable,
  orgId: string,
  rows: LinkedRow[],
  usualType: TaskType
) {
  const fresh = rows.filter(
    row =>
      !row.stored &&
      !followsDrop(row) &&
      row.fields.address &&
      !hasUnreadDay(row)
  );
  if (fresh.length === 0) return [];
  const sharing = (name: 'lat' | 'address' | 'clientName') =>
    isAmong(
      tasks[name],
      fresh.flatMap(row => row.fields[name] ?? [])
    );
  const { id, date, title, type, address, lat, lng, reference, clientName } =
    tasks;
  const stored = await db
    .select({ id, date, title, type, address, lat, lng, reference, clientName })
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        isAmong(
          date,
          fresh.map(row => row.day)
        ),
        ne(tasks.state, 'cancelled'),
        or(sharing('lat'), sharing('address'), sharing('clientName'))
      )
    );
  if (stored.length === 0) return [];

  const byAddress = groupBy(
    stored,
    task => `${task.date} ${addressKey(task.address)}`
  );
  const byPin = groupBy(stored, task => `${task.date} ${task.lat} ${task.lng}`);
  const taken = idsTakenBy(rows);
  return fresh.flatMap(row => {
    const { day, fields } = row;
    const twin = [
      byAddress.get(`${day} ${addressKey(fields.address!)}`),
      byPin.get(`${day} ${fields.lat} ${fields.lng}`),
    ]
      .flatMap(group => group?.slice(0, MAX_COMPARED) ?? [])
      .find(
        task =>
          !taken.has(task.id) &&
          task.type === (fields.type ?? usualType) &&
          !tellsApart(task, fields)
      );
    if (!twin) return [];
    taken.add(twin.id);
    return { row, title: twin.title };
  });
}

export function doubtLookalike({
  row,
  title,
}: {
  row: LinkedRow;
  title: string;
}) {
  if (!row.fix)
    complain(
      row,
      'address',
      t(
        'This looks like {task}, which is already on {date}. Using the row adds a second task.',
        { task: quote(title), date: formatDate(row.day) }
      ),
      'lookalikes'
    );
}

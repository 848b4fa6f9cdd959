// Whoever looks an order up wants to see first how it stands now.
import { isMistake } from '@vanward/shared';
import type { Queryable } from '../../db/database';
import { byId, loadTasks, type TaskRow } from '../rows/taskRows';

const replacementIds = (row: TaskRow) =>
  isMistake(row) && row.retriedAsId ? [row.retriedAsId] : [];

/**
 * Puts before each mistake the task that replaced it, whatever its day, and even if it was not among the rows.
 * Of other tries on one day, too, the later comes first.
 */
export async function withReplacementsFirst(
  db: Queryable,
  orgId: string,
  rows: TaskRow[]
): Promise<TaskRow[]> {
  const known = byId(rows);
  // A replacement may have been a mistake in its turn.
  for (let latest = rows; latest.length > 0;) {
    const ids = latest.flatMap(replacementIds).filter(id => !known.has(id));
    latest = [...(await loadTasks(db, orgId, ids)).values()];
    for (const row of latest) known.set(row.id, row);
  }
  function latestFirst(row: TaskRow): TaskRow[] {
    const next = known.get(row.retriedAsId ?? '');
    return next && (isMistake(row) || next.date === row.date)
      ? [...latestFirst(next), row]
      : [row];
  }
  return [...new Set(rows.flatMap(latestFirst))];
}

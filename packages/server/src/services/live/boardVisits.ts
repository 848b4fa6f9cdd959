// When each visit's drive and work began and ended, for the board's timeline.
import type { VisitTimes } from '@vanward/shared';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOfFew } from '../../db/bulk';
import { prepared, type Queryable } from '../../db/database';
import { visits } from '../../db/schema';

const { orgId, taskId, number, driverId, date } = visits;
const { startedAt, arrivedAt, endedAt } = visits;

const ofTasks = prepared(db =>
  db
    .select({ taskId, number, driverId, date, startedAt, arrivedAt, endedAt })
    .from(visits)
    .where(
      and(eq(orgId, sql.placeholder('orgId')), isAnyOfFew(taskId, 'taskIds'))
    )
    .prepare('board_visits')
);

export async function listVisitTimes(
  db: Queryable,
  wanted: { orgId: string; taskIds: string[] }
): Promise<VisitTimes[]> {
  if (wanted.taskIds.length === 0) return [];
  return (await ofTasks(db).execute(wanted)).map(row => ({
    ...row,
    startedAt: row.startedAt?.toISOString() ?? null,
    arrivedAt: row.arrivedAt?.toISOString() ?? null,
    endedAt: row.endedAt?.toISOString() ?? null,
  }));
}

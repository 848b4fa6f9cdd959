// Where a firm stands in the queue for automatic dispatch, in which each priority is one round of all firms.
import { sql } from 'drizzle-orm';
import { onlyRow, type Queryable } from '../db/database';

type Standing = {
  /** The priority of the firm's next job to run. A firm with none waiting goes in front. */
  front: number;
  /** The priority behind its last. */
  back: number;
  waitingIds: string[];
};

export async function readDispatchQueue(db: Queryable, orgId: string) {
  const { rows } = await db.execute<Standing>(sql`
    select
      coalesce(max(priority) filter (where own), max(priority) + 1, 0) as front,
      coalesce(min(priority) filter (where own) - 1, max(priority) + 1, 0) as back,
      coalesce(array_agg(task_id) filter (where own), '{}') as "waitingIds"
    from (
      select priority, data ->> 'taskId' as task_id, data ->> 'orgId' = ${orgId} as own
      from pgboss.job
      where name = 'auto-dispatch' and state < 'active'
    ) waiting`);
  return onlyRow(rows);
}

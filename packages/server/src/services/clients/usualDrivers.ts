// The driver whom plans prefer for each client.
import { addDays, type Task } from '@vanward/shared';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { clients, members, tasks } from '../../db/schema';

const RECENT_TASKS = 5;
const RECENT_DAYS = 100;

type Drivers = Record<'clientId' | 'chosenId' | 'recentId', string | null>;

/** By client: the driver chosen for them, and the one who had most of their last tasks before that date. Both are still drivers. */
export async function loadClientDrivers(
  db: Queryable,
  orgId: string,
  clientIds: string[],
  date: string
) {
  if (clientIds.length === 0) return new Map<string | null, Drivers>();
  const { rows } = await db.execute<Drivers>(sql`
    with drivers as (
      select id from ${members} where org_id = ${orgId} and role = 'driver' and active
    )
    select
      client.id as "clientId",
      (select id from drivers where id = client.usual_driver_id) as "chosenId",
      (
        select driver_id from (
          select driver_id, date from ${tasks}
          where client_id = client.id and org_id = ${orgId}
            and date < ${date} and date >= ${addDays(date, -RECENT_DAYS)}
            and driver_id is not null and state <> 'cancelled'
          order by date desc limit ${RECENT_TASKS}
        ) recent
        where driver_id in (select id from drivers)
        group by driver_id
        order by count(*) desc, max(date) desc, driver_id limit 1
      ) as "recentId"
    from ${clients} client
    where client.org_id = ${orgId} and client.id = any(${sql.param([...new Set(clientIds)])})
  `);
  return new Map(rows.map(row => [row.clientId, row]));
}

/** By client, for those tasks of that date. */
export async function loadUsualDrivers(
  db: Queryable,
  orgId: string,
  work: Pick<Task, 'clientId'>[],
  date: string
) {
  const drivers = await loadClientDrivers(
    db,
    orgId,
    work.flatMap(task => task.clientId ?? []),
    date
  );
  return new Map(
    Array.from(drivers, ([id, { chosenId, recentId }]) => [
      id,
      chosenId ?? recentId,
    ])
  );
}

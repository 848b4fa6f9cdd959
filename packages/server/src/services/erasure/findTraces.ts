// The tasks that hold a client's details without being linked to them.
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { inLongTransaction } from '../../db/longWork';
import { taskEvents, tasks } from '../../db/schema';
import type { ClientRow } from '../rows/clientRows';

/** It reads all of the firm's tasks and history, so it runs before the firm's lock is taken. */
export const findTraces = (
  context: ServerContext,
  { id, orgId, name, address, phone, email }: ClientRow
) =>
  inLongTransaction(context, async tx => {
    // A name alone may be someone else's.
    const unlinked = await tx.execute<{ id: string }>(sql`
      select id from ${tasks}
      where org_id = ${orgId} and client_id is null
        and (address = ${address} or client_phone = ${phone} or client_email = ${email})
        and lower(coalesce(client_name, title)) = lower(${name})`);
    const former = await tx.execute<{ id: string }>(sql`
      select distinct task_id as id from ${taskEvents}
      where org_id = ${orgId} and changes -> 'clientId' ->> 'from' = ${id}`);
    return {
      /** From before the client was saved to the list, for instance. */
      unlinkedIds: unlinked.rows.map(row => row.id),
      /** They were given to another client, and only their history names this one. */
      formerIds: former.rows.map(row => row.id),
    };
  });

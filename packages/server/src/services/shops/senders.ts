// The shops and other software that have sent an organisation tasks.
import { and, eq, exists } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { senders, tasks } from '../../db/schema';
import type { Actor } from '../actor';

export const listSenders = ({ db }: ServerContext, { orgId }: Actor) =>
  db
    .select({ id: senders.id, name: senders.name, scope: senders.scope })
    .from(senders)
    .where(
      and(
        eq(senders.orgId, orgId),
        exists(db.select().from(tasks).where(eq(tasks.senderId, senders.id)))
      )
    )
    .orderBy(senders.name);

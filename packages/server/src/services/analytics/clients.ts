// The clients who took the most time, in driving to them and at their doors.
import type { AnalyticsFilter } from '@vanward/shared';
import {
  and,
  count,
  desc,
  isNotNull,
  isNull,
  sql,
  sum,
  type SQLWrapper,
} from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { visits } from '../../db/schema';
import type { Actor } from '../actor';
import { loadClients } from '../rows/clientRows';
import { matchesFilter } from './filter';
import { withRoomToSort } from './withRoomToSort';

const MOST_CLIENTS = 25;

const folded = (name: SQLWrapper) => sql`lower(${name} collate "C")`;

/** Someone who is not in the list of clients is known by their name. */
export const isUnlisted = (name: string) =>
  and(
    isNull(visits.clientId),
    sql`${folded(visits.clientName)} = ${folded(sql`${name}::text`)}`
  );

export const readClients = (
  context: ServerContext,
  { orgId }: Actor,
  filter: AnalyticsFilter
) =>
  withRoomToSort(context.db, async db => {
    const { clientId, clientName } = visits;
    const driveSeconds = sum(sql`${visits.driveSeconds}::int`).mapWith(Number);
    const doorSeconds = sum(visits.doorSeconds).mapWith(Number);
    const seconds = sql`coalesce(${driveSeconds}, 0) + coalesce(${doorSeconds}, 0)`;
    const name = sql<string>`min(${clientName} collate "C")`;
    const rows = await db
      .select({ clientId, name, visits: count(), driveSeconds, doorSeconds })
      .from(visits)
      .where(and(matchesFilter(visits, orgId, filter), isNotNull(clientName)))
      .groupBy(
        clientId,
        sql`case when ${clientId} is null then ${folded(clientName)} end`
      )
      .having(sql`${seconds} > 0`)
      .orderBy(desc(seconds), name)
      .limit(MOST_CLIENTS);
    const listed = await loadClients(
      db,
      orgId,
      rows.map(row => row.clientId)
    );
    return {
      clients: rows.map(row => ({
        ...row,
        name: listed.get(row.clientId)?.name ?? row.name,
      })),
    };
  });

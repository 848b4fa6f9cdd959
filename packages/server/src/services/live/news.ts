// What the driver's and the dispatcher's polls have in common.
import type { Changes } from '@vanward/shared';
import { and, between, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import { changeCounters, members, organisations } from '../../db/schema';

export type News = Omit<Changes, 'cursor' | 'serverTime' | 'positions'>;

export const NO_NEWS: News = {
  full: false,
  tasks: [],
  removedTaskIds: [],
  routes: [],
  members: [],
  organisation: null,
  documents: [],
  proofs: [],
};

export interface Days {
  from: string;
  to: string;
}

/** News, and how far it brings the client. */
export interface Reading {
  news: News;
  seq: number;
  taskCount: number;
}

export const isOfOrg = (orgId: PgColumn) => eq(orgId, sql.placeholder('orgId'));
export const isNewer = (seq: PgColumn) => gt(seq, sql.placeholder('since'));
export const isInDays = (date: PgColumn) =>
  between(date, sql.placeholder('from'), sql.placeholder('to'));
export const anyRow = (table: PgTable, ...conditions: (SQL | undefined)[]) =>
  sql<boolean>`exists (select from ${table} where ${and(...conditions)})`;

export const organisationChanged = anyRow(
  organisations,
  isOfOrg(organisations.id),
  isNewer(organisations.seq)
);

const headlines = prepared(db =>
  db
    .select({
      seq: changeCounters.seq,
      membersChanged: anyRow(
        members,
        isOfOrg(members.orgId),
        isNewer(members.seq)
      ),
      organisationChanged,
    })
    .from(changeCounters)
    .where(isOfOrg(changeCounters.orgId))
    .prepare('poll_headlines')
);

/** The counter, and whether the parts that seldom change are worth reading. */
export const readHeadlines = async (
  db: Queryable,
  orgId: string,
  since: number
) => onlyRow(await headlines(db).execute({ orgId, since }));

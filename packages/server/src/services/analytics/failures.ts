// Why visits failed.
import {
  failReasonsOf,
  inLocale,
  LOCALES,
  storedFailReason,
  type AnalyticsFilter,
} from '@vanward/shared';
import { and, count, desc, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { endedAs, visits } from '../../db/schema';
import type { Actor } from '../actor';
import { readOrganisation } from '../rows/organisationRows';
import { matchesFilter } from './filter';

const MOST_REASONS = 100;

/** A visit's reason is the longest of the firm's that its words begin with, in any language, or else the words themselves. */
export async function reasonOfVisit(db: Queryable, orgId: string) {
  const typed = sql`btrim(${visits.failReason}, ' .!')`;
  const firm = await readOrganisation(db, orgId);
  const storedAs = new Map(
    LOCALES.flatMap(locale =>
      inLocale(locale, () =>
        failReasonsOf(firm).map(
          ({ label }) => [label, storedFailReason(label, firm)] as const
        )
      )
    )
  );
  const usual = [...storedAs]
    .sort(([a], [b]) => b.length - a.length)
    .map(
      ([label, stored]) =>
        sql`when starts_with(lower(${visits.failReason}), lower(${label})) then ${stored}`
    );
  return sql<string>`case ${sql.join(usual, sql` `)} else ${typed} end`;
}

export async function readFailures(
  { db }: ServerContext,
  { orgId }: Actor,
  filter: AnalyticsFilter
) {
  const failed = db
    .select({ reason: (await reasonOfVisit(db, orgId)).as('reason') })
    .from(visits)
    .where(and(matchesFilter(visits, orgId, filter), endedAs(visits, 'failed')))
    .as('failed');
  const reason = sql<string>`min(${failed.reason} collate "C")`;
  return {
    reasons: await db
      .select({ reason, visits: count() })
      .from(failed)
      .groupBy(sql`lower(${failed.reason})`)
      .orderBy(desc(count()), reason)
      .limit(MOST_REASONS),
  };
}

// Claims unmeasured routes for one process, a few of each organisation at a time.
import { and, eq, not, sql } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk';
import { prepared } from '../../../db/database';
import { awaitsMeasurer, routes } from '../../../db/schema';
import type { RouteRow } from '../../rows/routeRows';

const ROUTES_OF_EACH = 10;
const ROUTES_IN_ALL = 100;

/** A process that hangs loses its claims. */
export const BEGIN_CLAIMS =
  // eslint-disable-next-line words/untranslated -- SQL.
  "begin; set local idle_in_transaction_session_timeout = '2min'";

export type ClaimedRoute = Pick<
  RouteRow,
  'id' | 'orgId' | 'driverId' | 'date' | 'seq'
>;

/** Claims, until the transaction ends, the routes nearest to today that no other process has claimed. */
export const claimRoutes = prepared(db => {
  const { id, orgId, driverId, date, seq } = routes;
  const isWanted = and(awaitsMeasurer(routes), not(isAnyOf(id, 'exceptIds')));
  const firms = db
    .selectDistinct({ orgId })
    .from(routes)
    .where(and(isWanted, not(isAnyOf(orgId, 'exceptOrgIds'))))
    .as('firms');
  // The limit makes PostgreSQL sort first, and lock only the rows that it returns.
  const nearest = db
    .select({ id, orgId, driverId, date, seq })
    .from(routes)
    .where(and(isWanted, eq(orgId, firms.orgId)))
    .orderBy(sql`abs(${date} - ${sql.placeholder('now')}::date)`)
    .limit(100 * ROUTES_OF_EACH)
    .as('nearest');
  const claimed = db
    .select()
    .from(nearest)
    .where(
      sql`pg_try_advisory_xact_lock(hashtextextended(${nearest.id}::text, 0))`
    )
    .limit(ROUTES_OF_EACH)
    .as('claimed');
  return db
    .select()
    .from(firms)
    .crossJoinLateral(claimed)
    .limit(ROUTES_IN_ALL)
    .prepare('claim_routes');
});

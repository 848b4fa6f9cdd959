// Gives changed routes their figures, shortly after the change and outside the organisation's lock.
import { toIso, type Member } from '@vanward/shared';
import { and, inArray, not, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { ServerContext } from '../../../context';
import { isAnyOf } from '../../../db/bulk';
import { changeOrg } from '../../../db/changeOrg';
import {
  inTransaction,
  onlyRow,
  openDatabase,
  prepared,
  type Database,
} from '../../../db/database';
import { members, routes } from '../../../db/schema';
import { loadRoutes, writeRoutes, type RouteRow } from '../../rows/routeRows';
import { selectMembers } from '../../rows/memberRows';
import { loadDriverDays } from '../driverDays';
import { measureDay } from './measureDay';
import { placeBreak } from './placeBreak';

/** A burst of writes is measured once it pauses, or else after the longest wait. */
const QUIET_MS = 100;
const LONGEST_WAIT_MS = 1500;
/** Also catches what a stopped process left behind. */
const RETRY_MS = 10_000;
const ROUTES_AT_ONCE = 3;
const ROUTES_CLAIMED = 50;

/** A process that hangs loses its claims. */
const BEGIN_CLAIM =
  "begin; set local idle_in_transaction_session_timeout = '2min'";

type ClaimedRoute = Pick<
  RouteRow,
  'id' | 'orgId' | 'driverId' | 'date' | 'seq'
>;

/** Claims, until the transaction ends, routes that no other process has claimed. */
const claimNearestUnmeasured = prepared(db => {
  const { id, orgId, driverId, date, seq } = routes;
  // The limit makes PostgreSQL sort first, and lock only the rows that it returns.
  const nearest = db
    .select({ id, orgId, driverId, date, seq })
    .from(routes)
    .where(and(not(routes.measured), not(isAnyOf(id, 'exceptIds'))))
    .orderBy(sql`abs(${date} - ${sql.placeholder('now')}::date)`)
    .limit(100 * ROUTES_CLAIMED)
    .as('nearest');
  return db
    .select()
    .from(nearest)
    .where(
      sql`pg_try_advisory_xact_lock(hashtextextended(${nearest.id}::text, 0))`
    )
    .limit(ROUTES_CLAIMED)
    .prepare('claim_nearest_unmeasured');
});

/** Every process runs one, and they share out the routes. */
export class RouteMeasurer {
  /** Routes that failed sit out until the next retry, so that they hold up no others. */
  private readonly failedIds = new Set<string>();
  private readonly retries: ReturnType<typeof setInterval>;
  /** Claims are held while other connections are needed, so they take none from the pool. */
  private readonly claims: Database;
  private readonly onRoads = pLimit(ROUTES_AT_ONCE);
  private timer?: ReturnType<typeof setTimeout>;
  private dueBy = Infinity;
  private running?: Promise<void>;
  private closed = false;

  constructor(private readonly context: ServerContext) {
    this.claims = openDatabase(
      { ...context.settings, DATABASE_POOL_SIZE: 1 },
      context.log
    );
    context.changes.on('change', () => this.wake());
    this.retries = setInterval(() => {
      this.failedIds.clear();
      this.wake();
    }, RETRY_MS);
    this.wake();
  }

  async close() {
    this.closed = true;
    clearInterval(this.retries);
    clearTimeout(this.timer);
    await this.running;
    await this.claims.$client.end();
  }

  private wake() {
    this.dueBy = Math.min(this.dueBy, performance.now() + LONGEST_WAIT_MS);
    if (this.running || this.closed) return;
    clearTimeout(this.timer);
    const leftMs = Math.max(0, this.dueBy - performance.now());
    this.timer = setTimeout(() => this.run(), Math.min(QUIET_MS, leftMs));
  }

  private run() {
    this.dueBy = Infinity;
    this.running = this.measureBacklog()
      .catch((err: unknown) =>
        this.context.log.warn({ err }, 'Routes could not be measured')
      )
      .finally(() => {
        this.running = undefined;
        if (this.dueBy < Infinity) this.wake();
      });
  }

  private async measureBacklog() {
    const { clock } = this.context;
    for (let isMore = true; isMore && !this.closed;) {
      isMore = await inTransaction(
        this.claims,
        async tx => {
          const claimed = await claimNearestUnmeasured(tx).execute({
            now: toIso(clock.now()),
            exceptIds: [...this.failedIds],
          });
          if (claimed.length > 0) await this.measureAll(claimed);
          return claimed.length === ROUTES_CLAIMED;
        },
        BEGIN_CLAIM
      );
    }
  }

  private async measureAll(claimed: ClaimedRoute[]) {
    const { db, log } = this.context;
    const drivers = await selectMembers(
      db,
      inArray(
        members.id,
        claimed.map(route => route.driverId)
      )
    );
    await Promise.all(
      claimed.map(route =>
        this.onRoads(() => this.measure(route, drivers)).catch(
          (err: unknown) => {
            this.failedIds.add(route.id);
            log.warn(
              { err, routeId: route.id },
              'A route could not be measured'
            );
          }
        )
      )
    );
  }

  private async measure(claimed: ClaimedRoute, drivers: Member[]) {
    if (this.closed) return;
    const { db, roads } = this.context;
    const { orgId, driverId, date } = claimed;
    const driver = drivers.filter(({ id }) => id === driverId);
    const day = onlyRow(await loadDriverDays(db, orgId, driver, date));
    if (day.route?.seq !== claimed.seq) return;
    const figures = await measureDay(roads, day);
    const steps = await placeBreak(this.context, day, figures);
    await changeOrg(this.context, orgId, async change => {
      const { tx, seq } = change;
      const route = onlyRow(await loadRoutes(tx, [claimed]));
      // A new order, pin, vehicle or place stamps the route anew, and wakes the measurer again.
      if (route.seq === claimed.seq)
        await writeRoutes(change, [
          { ...route, ...figures, steps, measured: true, seq },
        ]);
    });
  }
}

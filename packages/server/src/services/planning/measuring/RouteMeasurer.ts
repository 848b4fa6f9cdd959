// Gives changed routes their figures, shortly after the change and outside the organisation's lock.
import { setTimeout as sleep } from 'node:timers/promises';
import { toIso } from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { changeOrg } from '../../../db/changeOrg';
import {
  inTransaction,
  onlyRow,
  openDatabase,
  type Database,
  type Queryable,
} from '../../../db/database';
import { loadRoutes, writeRoute } from '../../rows/routeRows';
import { readMember } from '../../rows/memberRows';
import { loadDriverDays } from '../driverDays';
import { BEGIN_CLAIMS, claimRoutes, type ClaimedRoute } from './claims';
import { keepPlan } from './keepPlan';
import { measureDay } from './measureDay';
import { placeBreak } from './placeBreak';

/** A burst of writes is measured once it pauses, or else after the longest wait. */
const QUIET_MS = 100;
const LONGEST_WAIT_MS = 1500;
/** Also catches what a stopped process left behind. */
const RETRY_MS = 10_000;
/** Each claim is a lock until its transaction ends, and PostgreSQL has room for only so many. */
const CLAIMS_IN_A_TRANSACTION = 500;

/** Every process runs one, and they share out the routes. */
export class RouteMeasurer {
  /** Routes that failed sit out until the next retry, so that they hold up no others. */
  private readonly failedIds = new Set<string>();
  private readonly retries: ReturnType<typeof setInterval>;
  /** Claims are held while other connections are needed, so they take none from the pool. */
  private readonly claims: Database;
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
    for (let isMore = true; isMore && !this.closed;)
      isMore = await inTransaction(
        this.claims,
        tx => this.claimAndMeasure(tx),
        BEGIN_CLAIMS
      );
  }

  /** Goes on claiming while others are measured, so that no firm waits for another's batch. True if more may be left. */
  private async claimAndMeasure(tx: Queryable) {
    const batches = new Map<string, Promise<unknown>>();
    try {
      for (let count = 0; count < CLAIMS_IN_A_TRANSACTION && !this.closed;) {
        const exceptOrgIds = [...batches.keys()];
        const rows = await claimRoutes(tx).execute({
          now: toIso(this.context.clock.now()),
          exceptIds: [...this.failedIds],
          exceptOrgIds,
        });
        if (rows.length + exceptOrgIds.length === 0) return false;
        count += rows.length;
        const claimed = rows.map(row => row.claimed);
        for (const orgId of new Set(claimed.map(route => route.orgId))) {
          const batch = this.measureAll(
            claimed.filter(route => route.orgId === orgId)
          );
          batches.set(
            orgId,
            batch.finally(() => batches.delete(orgId))
          );
        }
        await Promise.race([...batches.values(), sleep(QUIET_MS)]);
      }
      return true;
    } finally {
      await Promise.all(batches.values());
    }
  }

  private measureAll(claimed: ClaimedRoute[]) {
    const { log, turns } = this.context;
    return Promise.all(
      claimed.map(route =>
        turns.measuring
          .run(route, () => this.measure(route))
          .catch((err: unknown) => {
            this.failedIds.add(route.id);
            log.warn(
              { err, routeId: route.id },
              'A route could not be measured'
            );
          })
      )
    );
  }

  private async measure(claimed: ClaimedRoute) {
    if (this.closed) return;
    const { db, roads, turns } = this.context;
    const { orgId, driverId, date } = claimed;
    await turns.giveWay(orgId);
    const driver = await readMember(db, driverId);
    const day = onlyRow(await loadDriverDays(db, orgId, [driver], date));
    if (day.route?.seq !== claimed.seq) return;
    if (day.route.measured) return keepPlan(this.context, day);
    const figures = await measureDay(roads, day);
    const steps = await placeBreak(this.context, day, figures);
    await changeOrg(this.context, orgId, async change => {
      const { tx, seq } = change;
      const route = onlyRow(await loadRoutes(tx, [claimed]));
      // A new order, pin, vehicle or place stamps the route anew, and wakes the measurer again.
      if (route.seq === claimed.seq)
        writeRoute(change, {
          ...route,
          ...figures,
          steps,
          pace: day.pace,
          measured: true,
          seq,
        });
    });
  }
}

// Gives changed routes their figures, shortly after the change and outside the organisation's lock.
import { toIso } from '@vanward/shared';
import { and, eq, not, notInArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { onlyRow } from '../../../db/database';
import { routes } from '../../../db/schema';
import { changeOrg } from '../../live/changeOrg';
import type { RouteRow } from '../../routes/routeRows';
import { readMember } from '../../team/memberRows';
import { loadRounds } from '../rounds';
import { measureRound } from './measureRound';

/** A burst of writes is measured once it pauses, or else after the longest wait. */
const QUIET_MS = 100;
const LONGEST_WAIT_MS = 1500;
/** Also catches what a stopped process left behind. */
const RETRY_MS = 10_000;
const ROUTES_AT_ONCE = 3;

/** Any number of processes may run one: figures are saved only onto the very row that they were made from. */
export class RouteMeasurer {
  /** Routes that failed sit out until the next retry, so that they hold up no others. */
  private readonly failedIds = new Set<string>();
  private readonly retries: ReturnType<typeof setInterval>;
  private timer?: ReturnType<typeof setTimeout>;
  private dueBy = Infinity;
  private running?: Promise<void>;
  private closed = false;

  constructor(private readonly context: ServerContext) {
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
    this.running = this.measureEachOnce()
      .catch((err: unknown) =>
        this.context.log.warn({ err }, 'Routes could not be measured')
      )
      .finally(() => {
        this.running = undefined;
        if (this.dueBy < Infinity) this.wake();
      });
  }

  private async measureEachOnce() {
    const triedIds = [...this.failedIds];
    while (!this.closed) {
      const batch = await this.nearestUnmeasured(triedIds);
      if (batch.length === 0) return;
      triedIds.push(...batch.map(route => route.id));
      await Promise.all(
        batch.map(route =>
          this.measure(route).catch((err: unknown) => {
            this.failedIds.add(route.id);
            this.context.log.warn(
              { err, routeId: route.id },
              'A route could not be measured'
            );
          })
        )
      );
    }
  }

  private nearestUnmeasured(exceptIds: string[]) {
    const { db, clock } = this.context;
    return db
      .select()
      .from(routes)
      .where(and(not(routes.measured), notInArray(routes.id, exceptIds)))
      .orderBy(sql`abs(${routes.date} - ${toIso(clock.now())}::date)`)
      .limit(ROUTES_AT_ONCE);
  }

  private async measure({ id, orgId, driverId, date, seq }: RouteRow) {
    const { db, roads } = this.context;
    const driver = await readMember(db, driverId);
    const round = onlyRow(await loadRounds(db, orgId, [driver], date));
    const figures = await measureRound(roads, round);
    // A new order, pin, vehicle or place stamps the route anew.
    await changeOrg(this.context, orgId, change =>
      change.tx
        .update(routes)
        .set({ ...figures, measured: true, seq: change.seq })
        .where(and(eq(routes.id, id), eq(routes.seq, seq)))
    );
  }
}

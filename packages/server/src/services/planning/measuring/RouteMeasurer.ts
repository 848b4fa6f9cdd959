// Gives changed routes their figures, shortly after the change and outside the organisation's lock.
import { toIso } from '@vanward/shared';
import { and, eq, not, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { ServerContext } from '../../../context';
import { isAnyOf } from '../../../db/bulk';
import { onlyRow, prepared } from '../../../db/database';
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
const ROUTES_LISTED = 30;

type ListedRoute = Pick<RouteRow, 'id' | 'orgId' | 'driverId' | 'date' | 'seq'>;

const nearestUnmeasured = prepared(db => {
  const { id, orgId, driverId, date, seq } = routes;
  // In random order within a day, so that processes share a backlog.
  const order = sql`abs(${date} - ${sql.placeholder('now')}::date), random()`;
  return db
    .select({ id, orgId, driverId, date, seq })
    .from(routes)
    .where(and(not(routes.measured), not(isAnyOf(id, 'exceptIds'))))
    .orderBy(order)
    .limit(ROUTES_LISTED)
    .prepare('nearest_unmeasured');
});

const given = (name: string) => sql`${sql.placeholder(name)}`;

const saveFigures = prepared(db =>
  db
    .update(routes)
    .set({
      distanceM: given('distanceM'),
      durationS: given('durationS'),
      polyline: given('polyline'),
      legs: given('legs'),
      estimated: given('estimated'),
      measured: true,
      seq: given('newSeq'),
    })
    .where(and(eq(routes.id, given('id')), eq(routes.seq, given('seq'))))
    .prepare('save_route_figures')
);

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
    const { db, clock, log } = this.context;
    let listed: ListedRoute[];
    do {
      listed = await nearestUnmeasured(db).execute({
        now: toIso(clock.now()),
        exceptIds: [...this.failedIds],
      });
      await pLimit(ROUTES_AT_ONCE).map(listed, route =>
        this.measure(route).catch((err: unknown) => {
          this.failedIds.add(route.id);
          log.warn({ err, routeId: route.id }, 'A route could not be measured');
        })
      );
    } while (listed.length === ROUTES_LISTED && !this.closed);
  }

  private async measure({ id, orgId, driverId, date, seq }: ListedRoute) {
    if (this.closed) return;
    const { db, roads } = this.context;
    const driver = await readMember(db, driverId);
    const round = onlyRow(await loadRounds(db, orgId, [driver], date));
    // A new order, pin, vehicle or place stamps the route anew, and wakes the measurer again.
    if (round.route?.seq !== seq) return;
    const figures = await measureRound(roads, round);
    const legs = JSON.stringify(figures.legs);
    await changeOrg(this.context, orgId, change =>
      saveFigures(change.tx).execute({
        ...figures,
        legs,
        id,
        seq,
        newSeq: change.seq,
      })
    );
  }
}

// Best driver: where a task or pair goes best in each driver's route, and at what price.
import { bestInsertionFirst } from '@vanward/planner';
import {
  inLocale,
  isOpen,
  isTask,
  MAX_PRICED_ROUTE_STOPS,
  t,
  toIso,
  type DriverOffer,
  type DriverRanking,
  type Locale,
  type Moment,
  type Organisation,
  type RouteStop,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { inSnapshot } from '../../../db/snapshot';
import type { Actor } from '../../actor';
import { conflict } from '../../errors';
import { readOrganisation } from '../../rows/organisationRows';
import { loadTask, showTask } from '../../rows/taskRows';
import {
  idsOf,
  listDrivers,
  loadDriverDays,
  momentOf,
  startOf,
  waitingTasksOf,
  type DriverDay,
} from '../driverDays';
import { solveUntilAgreed } from '../solving/agreement';
import { jobsIn, type Job } from '../solving/goods';
import { keepOrdinaryDays } from '../solving/ordinaryDays';
import { poseProblem } from '../solving/problem';
import { measureInsertion } from '../solving/Travel';
import { goodsElsewhere, gravityOf, obstacleOf, whyNobody } from './obstacles';
import { loadOtherHalves } from './otherHalves';
import { priceOf } from './priceOf';

interface Enquiry {
  context: ServerContext;
  firm: Organisation;
  moment: Moment;
  locale: Locale;
  job: Job;
  /** Its tasks whose goods are out in a van, and would be handed over on the road. */
  onTheRoad: Task[];
  /** The driver who has made its pickup that day. */
  holderId?: string;
}

export function withoutJob(day: DriverDay, job: Job): DriverDay {
  const ids = idsOf(job);
  const isOther = (stop: RouteStop) => !isTask(stop) || !ids.includes(stop.id);
  const waiting = day.waiting.filter(isOther);
  const servesNothing = (stop: RouteStop, index: number) =>
    !isTask(stop) && !waiting.slice(index + 1, index + 2).some(isTask);
  return {
    ...day,
    tasks: day.tasks.filter(isOther),
    begun: day.begun.filter(isOther),
    waiting: waiting.filter((stop, index) => !servesNothing(stop, index)),
  };
}

async function insertInto(
  day: DriverDay,
  { context, moment, job, onTheRoad }: Enquiry
) {
  const usual = startOf(day, moment);
  const start = { ...usual, loaded: [...usual.loaded, ...onTheRoad] };
  const tasks = [...job, ...waitingTasksOf(day)];
  const travel = await measureInsertion(context.roads, start, tasks, job);
  const posed = poseProblem(travel, {
    ...moment,
    date: day.date,
    starts: [start],
    tasks,
  });
  keepOrdinaryDays(posed);
  const { insertion, days } = await solveUntilAgreed(posed, async () => {
    const insertion = await context.solver.ask('insert', {
      problem: posed.problem,
      current: posed.routeOf(0, day.waiting),
      stop: 0,
    });
    return {
      insertion,
      days: [{ ...day, waiting: posed.stopsOf(insertion.route) }],
    };
  });
  const after = travel.assess(days[0]!, moment);
  // A day that breaks no limit has worsened none, so only the driving is compared.
  const before =
    after.brokenLimits.length > 0
      ? travel.assess(day, moment)
      : { ...after, figures: travel.measure(day) };
  return { insertion, before, after };
}

async function offerFor(present: DriverDay, enquiry: Enquiry) {
  const { job, firm, holderId, locale } = enquiry;
  const { date, driver, route } = present;
  const driverId = driver.id;
  const { insertion, before, after } = await insertInto(
    withoutJob(present, job),
    enquiry
  );
  const price = priceOf(before, after, job);
  const brokenLimits = driver.off ? after.brokenLimits : price.brokenLimits;
  const obstacle = inLocale(locale, () => {
    const found = obstacleOf(
      { brokenLimits, addedLateS: after.lateS - before.lateS, insertion },
      firm
    );
    const lacksGoods =
      holderId &&
      holderId !== driverId &&
      gravityOf(found) < gravityOf(goodsElsewhere());
    return lacksGoods ? goodsElsewhere() : found;
  });
  const offer: DriverOffer = {
    ...price,
    ...obstacle,
    driverId,
    arrivals: job.map(task =>
      toIso(after.forecast.arrivals.get(task.id)!.atMs)
    ),
    change: {
      routes: [{ driverId, date, version: route?.version ?? 0 }],
      moves: [
        {
          tasks: job.map(({ id, version }) => ({ id, version })),
          driverId,
          beforeTaskId: null,
        },
      ],
      orders: [{ driverId, date, steps: after.steps }],
    },
  };
  return { offer, insertion, estimated: after.figures.estimated };
}

type Asker = Pick<Actor, 'orgId' | 'locale'>;

/**
 * Offers a job, which need not be stored, to every active driver or those among `driverIds`. Those
 * whom it fits come first, by the time that it adds; then the rest, by how nearly it fits.
 */
async function rankDrivers(
  context: ServerContext,
  { orgId, locale }: Asker,
  job: Job,
  driverIds?: string[]
): Promise<DriverRanking> {
  const { date, pickupId } = job[0]!;
  const { firm, days } = await inSnapshot(context.db, async db => ({
    firm: await readOrganisation(db, orgId),
    days: await loadDriverDays(
      db,
      orgId,
      await listDrivers(db, orgId, driverIds),
      date
    ),
  }));
  const moment = momentOf(context, firm);
  const loaded = days
    .filter(day => day.driver.id === job[0]!.driverId)
    .flatMap(day => startOf(day, moment).loaded);
  const holder = days.find(day =>
    day.tasks.some(task => task.id === pickupId && task.state === 'completed')
  );
  const enquiry = {
    context,
    firm,
    moment,
    locale,
    job,
    onTheRoad: job.filter(task => idsOf(loaded).includes(task.id)),
    holderId: holder?.driver.id,
  };

  const found = await Promise.all(
    days
      .filter(day => day.waiting.length <= MAX_PRICED_ROUTE_STOPS)
      .map(day => offerFor(day, enquiry))
  );
  const offers = found
    .sort(
      (a, b) =>
        gravityOf(a.offer) - gravityOf(b.offer) ||
        bestInsertionFirst(a.insertion, b.insertion)
    )
    .map(({ offer }) => offer);
  return {
    offers,
    nobody: inLocale(locale, () => whyNobody(offers)),
    estimated: found.some(({ estimated }) => estimated),
  };
}

/** The same for a stored task, together with its other half of that day. */
export async function rankDriversForTask(
  context: ServerContext,
  { orgId, locale }: Asker,
  taskId: string,
  driverIds?: string[]
) {
  const rows = await inSnapshot(context.db, async db => {
    const task = await loadTask(db, orgId, taskId);
    if (!isOpen(task.state))
      throw conflict('task_closed', () =>
        t('This task is closed, so it needs no driver')
      );
    const halves = await loadOtherHalves(db, orgId, [task]);
    return [task, ...halves.filter(half => half.date === task.date)];
  });
  return rankDrivers(
    context,
    { orgId, locale },
    jobsIn(rows.map(row => showTask(row)))[0]!,
    driverIds
  );
}

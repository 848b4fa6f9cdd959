// Best driver: where a task or pair goes best in each driver's route, and at what price.
import {
  inLocale,
  isOpen,
  isTask,
  MAX_PRICED_ROUTE_STOPS,
  t,
  toIso,
  withoutIdleReloads,
  type DriverOffer,
  type DriverRanking,
  type Locale,
  type Member,
  type Moment,
  type Organisation,
  type RouteStop,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import type { Queryable } from '../../../db/database';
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
  type DriverDay,
} from '../driverDays';
import { jobsIn, type Job } from '../solving/goods';
import { bestPlace, LEAST_TIME, type Goal } from './bestPlace';
import { withDetours, type Detours } from './Detours';
import { gapsOf } from './gaps';
import { goodsElsewhere, gravityOf, obstacleOf, whyNobody } from './obstacles';
import { leastHarmFirst } from './openings';
import { loadOtherHalves } from './otherHalves';
import { placeIn, RoutePricer } from './RoutePricer';

interface Enquiry {
  firm: Organisation;
  moment: Moment;
  locale: Locale;
  goal: Goal;
  job: Job;
  /** Its goods are out in a van, and would be handed over on the road. */
  onTheRoad: boolean;
  /** The driver who has made its pickup that day. */
  holderId?: string;
}

export function withoutJob(day: DriverDay, job: Job): DriverDay {
  const ids = idsOf(job);
  const isOther = (stop: RouteStop) => !isTask(stop) || !ids.includes(stop.id);
  const begun = day.begun.filter(isOther);
  return {
    ...day,
    tasks: day.tasks.filter(isOther),
    begun,
    waiting: withoutIdleReloads(day.waiting.filter(isOther), {
      hasLeft: begun.length > 0,
      awaitsTasks: false,
    }),
  };
}

function offerFor(detours: Detours, enquiry: Enquiry) {
  const { job, firm, holderId, locale, goal, moment } = enquiry;
  const { date, driver, route: stored } = detours.day;
  const driverId = driver.id;
  const route = new RoutePricer(detours, moment);
  const gaps = gapsOf(route, job, enquiry);
  const placing = bestPlace(gaps, goal);
  const { trial } = placing;
  const obstacle = inLocale(locale, () => {
    const found = obstacleOf(route, placing, firm);
    const lacksGoods =
      holderId &&
      holderId !== driverId &&
      gravityOf(found) < gravityOf(goodsElsewhere());
    return lacksGoods ? goodsElsewhere() : found;
  });
  const offer: DriverOffer = {
    ...placeIn(trial.waiting, job),
    ...trial.price,
    ...obstacle,
    driverId,
    arrivals: job.map(task =>
      toIso(trial.forecast.arrivals.get(task.id)!.atMs)
    ),
    change: {
      routes: [{ driverId, date, version: stored?.version ?? 0 }],
      moves: [
        {
          tasks: job.map(({ id, version }) => ({ id, version })),
          driverId,
          beforeTaskId: null,
        },
      ],
      orders: [{ driverId, date, steps: route.stepsOf(trial) }],
    },
  };
  const { overload, delayS } = placing;
  const cost = goal.cost(gaps, placing);
  return { offer, overload, delayS, cost, estimated: detours.estimated };
}

/** The task, together with its other half of that day. */
async function loadJob(db: Queryable, orgId: string, taskId: string) {
  const task = await loadTask(db, orgId, taskId);
  if (!isOpen(task.state))
    throw conflict('task_closed', () =>
      t('This task is closed, so it needs no driver')
    );
  const halves = await loadOtherHalves(db, orgId, [task]);
  const rows = [task, ...halves.filter(half => half.date === task.date)];
  return jobsIn(rows.map(row => showTask({ ...row, state: 'assigned' })))[0]!;
}

/**
 * Offers a task to every active driver, or to those who are `wanted`. Those whom it fits come
 * first, by the goal's cost; then the rest, by how nearly it fits.
 */
export async function rankDriversForTask(
  context: ServerContext,
  { orgId, locale }: Pick<Actor, 'orgId' | 'locale'>,
  taskId: string,
  { goal = LEAST_TIME, wanted = (_driver: Member): boolean => true } = {}
): Promise<DriverRanking> {
  const { job, firm, days } = await inSnapshot(context.db, async db => {
    const [firm, drivers] = await Promise.all([
      readOrganisation(db, orgId),
      listDrivers(db, orgId),
    ]);
    const job = await loadJob(db, orgId, taskId);
    const days = await loadDriverDays(
      db,
      orgId,
      drivers.filter(wanted),
      job[0]!.date
    );
    return { job, firm, days };
  });
  const { id, driverId, pickupId } = job[0]!;
  const moment = momentOf(context, firm);
  const present = days.find(day => day.driver.id === driverId);
  const holder = days.find(
    day =>
      pickupId &&
      day.tasks.some(task => task.id === pickupId && task.state === 'completed')
  );
  const enquiry = {
    firm,
    moment,
    locale,
    goal,
    job,
    onTheRoad: !!present && idsOf(startOf(present, moment).loaded).includes(id),
    holderId: holder?.driver.id,
  };

  const open = days
    .filter(day => day.waiting.length <= MAX_PRICED_ROUTE_STOPS)
    .map(day => (day === present ? withoutJob(day, job) : day));
  const found = await withDetours(
    context.roads,
    { days: open, added: job, moment },
    detours => offerFor(detours, enquiry)
  );
  const offers = found
    .sort(
      (a, b) =>
        gravityOf(a.offer) - gravityOf(b.offer) ||
        leastHarmFirst(a, b) ||
        a.cost - b.cost
    )
    .map(({ offer }) => offer);
  return {
    offers,
    nobody: inLocale(locale, () => whyNobody(offers)),
    estimated: found.some(({ estimated }) => estimated),
  };
}

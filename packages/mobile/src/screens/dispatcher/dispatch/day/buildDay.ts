// One day of the board: each driver's stops with their arrivals, and what needs attention.
import { lruMemoize } from '@reduxjs/toolkit';
import {
  checkRoute,
  dateIn,
  driverOn,
  forecastRoute,
  isOpen,
  listConcerns,
  otherHalves,
  presenceOf,
  reloadsAndBreak,
  routeKey,
  unworkedRoutes,
  type Arrival,
  type BoardRoute,
  type BrokenLimit,
  type Concern,
  type Load,
  type Member,
  type AttentionDay,
  type Position,
  type Presence,
  type ReloadOrBreak,
  type Route,
  type Task,
} from '@vanward/shared';
import { shallowEqual } from 'react-redux';
import {
  byEntry,
  driversOn,
  stopsOf,
  unassignedOn,
  type Board,
} from '../../../../store/board/changes';
import type { LaneRoute } from '../../timeline/lanes';

export interface Group {
  /** Null for Unassigned. */
  driverId: string | null;
  driver: Member | null;
  /** In route order, closed ones too. */
  tasks: readonly Task[];
  arrivals: ReadonlyMap<string, Arrival>;
  route?: Route;
  /** What the timeline draws. Missing for Unassigned. */
  timed?: LaneRoute;
  reloadsAndBreak: readonly ReloadOrBreak[];
  /** The most that the van will hold. Missing once no task is open. */
  peakLoad?: Load;
  /** Apart from lateness, which `arrivals` has. */
  brokenLimits: readonly BrokenLimit[];
  /** The driver has the day off. */
  off?: boolean;
  /** Only today. */
  presence?: Presence;
  position?: Position;
}

export interface Day {
  groups: Group[];
  tasks: Task[];
  concerns: Concern[];
}

interface Moment {
  date: string;
  timezone: string;
  nowMs: number;
}

interface DaySources {
  board: Board;
  drivers: readonly Member[];
  members: Record<string, Member>;
  routes: readonly Route[];
  positions: Record<string, Position>;
  leftActive: readonly Task[];
  poorlyRated?: readonly Task[];
  otherDays?: readonly AttentionDay[];
}

function withPairsTogether(tasks: Task[]) {
  const halves = otherHalves(tasks);
  const jobs = tasks.flatMap(task => {
    const other = halves.get(task.id) ?? task;
    return task.pickupId ? [other, task] : [task, other];
  });
  return [...new Set(jobs)];
}

const openFirst = (a: Task, b: Task) =>
  Number(isOpen(b.state)) - Number(isOpen(a.state));

const unassignedGroup = (tasks: readonly Task[]): Group => ({
  driverId: null,
  driver: null,
  tasks: withPairsTogether([...tasks].sort(byEntry)).sort(openFirst),
  arrivals: new Map(),
  reloadsAndBreak: [],
  brokenLimits: [],
});

function driverGroup(
  moment: Moment,
  tasks: Task[],
  shown: BoardRoute | undefined,
  own: Pick<Group, 'route' | 'position'> & { driver: Member }
): Group {
  const { driver, route, position } = own;
  const today = dateIn(moment.nowMs, moment.timezone) === moment.date;
  const situation = { ...moment, tasks, route: shown, driver, position };
  const forecast = forecastRoute(situation);
  const steps = shown?.steps ?? [];
  return {
    driverId: driver.id,
    driver,
    tasks,
    route,
    arrivals: forecast.arrivals,
    timed: { driver, tasks, steps, ahead: forecast.steps },
    reloadsAndBreak: reloadsAndBreak(steps, tasks, forecast),
    peakLoad: tasks.some(task => isOpen(task.state))
      ? forecast.peakLoad
      : undefined,
    brokenLimits: checkRoute(situation, forecast).filter(
      ({ code }) => code !== 'late'
    ),
    off: driverOn(driver, moment.date).off,
    ...(today && {
      position,
      presence: presenceOf(driver, position, moment.nowMs),
    }),
  };
}

/** Remembers each group, so that a change to one route recomputes and redraws no other. */
export function createDayBuilder() {
  const buildUnassigned = lruMemoize(unassignedGroup, shallowEqual);
  const builders: Record<string, typeof driverGroup> = {};

  return (
    moment: Moment,
    {
      board,
      drivers,
      members,
      routes,
      positions,
      leftActive,
      poorlyRated,
      otherDays,
    }: DaySources
  ): Day => {
    const { date, nowMs } = moment;
    const groups = [
      buildUnassigned(unassignedOn(board, date)),
      ...driversOn(board, drivers, members, [date]).map(driver => {
        const build = (builders[driver.id] ??= lruMemoize(
          driverGroup,
          shallowEqual
        ));
        const route = routes.find(
          found => found.driverId === driver.id && found.date === date
        );
        const day = { driverId: driver.id, date };
        return build(moment, stopsOf(board, day), board.routes[routeKey(day)], {
          driver,
          route,
          position: positions[driver.id],
        });
      }),
    ];
    const tasks = groups.flatMap(group => group.tasks);
    const arrivals = new Map(groups.flatMap(group => [...group.arrivals]));
    const presences = new Map(
      groups.flatMap(({ driverId, presence }) =>
        driverId && presence ? [[driverId, presence]] : []
      )
    );
    return {
      groups,
      tasks,
      concerns: listConcerns({
        nowMs,
        tasks,
        leftActive,
        poorlyRated,
        otherDays,
        unworked: unworkedRoutes(drivers, date, moment),
        arrivals,
        presences,
      }),
    };
  };
}

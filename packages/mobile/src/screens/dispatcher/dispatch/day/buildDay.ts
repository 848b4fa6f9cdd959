// One day of the board: each driver's stops with their arrivals, and what needs attention.
import { lruMemoize } from '@reduxjs/toolkit';
import {
  dateIn,
  forecastRoute,
  listConcerns,
  presenceOf,
  type Arrival,
  type Concern,
  type Member,
  type Position,
  type Presence,
  type Route,
  type RouteStep,
  type Task,
} from '@vanward/shared';
import { shallowEqual } from 'react-redux';
import {
  byEntry,
  driversOn,
  stepsOf,
  stopsOf,
  unassignedOn,
  type Board,
} from '../../../../store/board/changes';

export interface Group {
  /** Null for Unassigned. */
  driverId: string | null;
  driver: Member | null;
  /** In route order, closed ones too. */
  tasks: readonly Task[];
  arrivals: ReadonlyMap<string, Arrival>;
  route?: Route;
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
}

const unassignedGroup = (tasks: readonly Task[]): Group => ({
  driverId: null,
  driver: null,
  tasks: [...tasks].sort(byEntry),
  arrivals: new Map(),
});

function driverGroup(
  moment: Moment,
  tasks: Task[],
  steps: readonly RouteStep[],
  own: Pick<Group, 'route' | 'position'> & { driver: Member }
): Group {
  const { driver, route, position } = own;
  const today = dateIn(moment.nowMs, moment.timezone) === moment.date;
  return {
    driverId: driver.id,
    driver,
    tasks,
    route,
    arrivals: forecastRoute({
      ...moment,
      tasks,
      route: route && { ...route, steps: [...steps] },
      driver,
      position,
    }).arrivals,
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
    { board, drivers, members, routes, positions, leftActive }: DaySources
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
        return build(moment, stopsOf(board, day), stepsOf(board, day), {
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
      concerns: listConcerns({ nowMs, tasks, leftActive, arrivals, presences }),
    };
  };
}

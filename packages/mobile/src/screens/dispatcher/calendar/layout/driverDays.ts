// What the calendar shows of each driver on each day: their hours, and their stops with windows and times.
import { lruMemoize } from '@reduxjs/toolkit';
import {
  DAY_MINUTES,
  driverOn,
  isOvernight,
  minuteOfClock,
  routeKey,
  type Member,
  type Moment,
  type Position,
  type RouteSituation,
  type Task,
} from '@vanward/shared';
import { shallowEqual } from 'react-redux';
import {
  byEntry,
  stopsOf,
  unassignedOn,
  type Board,
} from '../../../../store/board/changes';
import { spanOf, type Span } from './bands';
import { timeStops, type StopTime } from './stopTimes';

export interface Stop {
  task: Task;
  /** Its place in the route, as on its pin. Null without a driver. */
  number: number | null;
  /** Null without a window. */
  span: Span | null;
  /** When it is expected, or was closed. It is drawn there unless it has a window. */
  time?: StopTime;
}

/** One driver's stops on one day, or that day's unassigned tasks. */
export interface DriverDay {
  driver: Member | null;
  date: string;
  stops: Stop[];
  off?: boolean;
  /** Missing on a day off, and for a driver without set hours. */
  hours?: Span;
}

function hoursOf({ start, end }: NonNullable<Member['workHours']>): Span {
  const [from, to] = [minuteOfClock(start), minuteOfClock(end)];
  return { from, to: isOvernight({ start, end }) ? to + DAY_MINUTES : to };
}

function driverDayOf(
  tasks: Task[],
  situation: Omit<RouteSituation, 'tasks'>
): DriverDay {
  const { driver, date, timezone } = situation;
  const { off, workHours } = driverOn(driver, date);
  const times = timeStops({ ...situation, tasks });
  return {
    driver,
    date,
    off,
    hours: workHours && !off ? hoursOf(workHours) : undefined,
    stops: tasks.map((task, index) => ({
      task,
      number: index + 1,
      span: spanOf(task, timezone),
      time: times.get(task.id),
    })),
  };
}

const unassignedDay = (board: Board, date: string, zone: string) => ({
  driver: null,
  date,
  stops: unassignedOn(board, date)
    .sort(byEntry)
    .map(task => ({ task, number: null, span: spanOf(task, zone) })),
});

interface Sources {
  board: Board;
  drivers: readonly Member[];
  positions: Record<string, Position>;
  dates: readonly string[];
}

/** Day by day, with Unassigned first. It remembers each, so that a change to one route times no other again. */
export function createDriverDays() {
  const builders: Record<string, typeof driverDayOf> = {};

  return ({ board, drivers, positions, dates }: Sources, moment: Moment) =>
    dates.flatMap((date): DriverDay[] => [
      unassignedDay(board, date, moment.timezone),
      ...drivers.map(driver => {
        const day = { driverId: driver.id, date };
        const key = routeKey(day);
        const build = (builders[key] ??= lruMemoize(driverDayOf, shallowEqual));
        return build(stopsOf(board, day), {
          ...moment,
          date,
          driver,
          route: board.routes[key],
          position: positions[driver.id],
        });
      }),
    ]);
}

/** The stops that are drawn at their times, earliest first, which for those that wait is route order. */
export const timedStops = (stops: readonly Stop[]) =>
  stops
    .filter(
      (stop): stop is Stop & { time: StopTime } => !stop.span && !!stop.time
    )
    .sort((a, b) => a.time.from - b.time.from);

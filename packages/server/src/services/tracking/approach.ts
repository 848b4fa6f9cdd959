// When a task's client can expect the van, and where it is while they may know.
import {
  chooseSlot,
  dateIn,
  forecastRoute,
  haversineM,
  HOUR_MS,
  isDayOver,
  isFresh,
  isInSlot,
  isTask,
  narrowSlot,
  secondsLate,
  setsOffMs,
  slotOf,
  toIso,
  toMillis,
  type Expectation,
  type Moment,
  type Position,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { onlyRow, type Queryable } from '../../db/database';
import { listPositions } from '../locations/positions';
import {
  loadDriverDays,
  momentOf,
  situationOf,
  type DriverDay,
} from '../planning/driverDays';
import { readMember } from '../rows/memberRows';

/** Within this distance of another client's pin, the van would point at their door. */
const AT_DOOR_M = 150;
/** With no word from a driver for this long past their time, there is no time to give. */
const OVERDUE_S = 10 * 60;
/** A route that has seen no step for this long is not being worked past midnight. */
const STILL_WORKING_MS = 2 * HOUR_MS;

const NOT_COMING = {
  missed: false,
  arrivalAt: null,
  stopsBefore: null,
  estimated: false,
  van: null,
  outlook: null,
};

function hasLeftLastDoor({ begun }: DriverDay, task: Task, van: Position) {
  const last = begun.filter(isTask).findLast(stop => stop.id !== task.id);
  if (!last) return true;
  // The pin may be far from the real door, so the van must also have moved since.
  const hasMoved = toMillis(van.stillSince) >= toMillis(last.stateAt);
  return hasMoved && haversineM(van, last) > AT_DOOR_M;
}

const isAbandoned = ({ driver, date, begun }: DriverDay, moment: Moment) =>
  isDayOver(driver, date, moment) &&
  begun
    .filter(isTask)
    .every(stop => moment.nowMs - toMillis(stop.stateAt) > STILL_WORKING_MS);

/** A window may run past the date's midnight. */
const isPast = (task: Task, nowMs: number) =>
  !task.windowEnd || secondsLate(task, nowMs) > 0;

const isAwaited = ({ state }: Task) =>
  state === 'assigned' || state === 'en_route';

export async function readApproach(db: Queryable, task: Task, moment: Moment) {
  const { nowMs, timezone } = moment;
  const { orgId, driverId, date, state } = task;
  if (state === 'unassigned')
    return {
      ...NOT_COMING,
      missed: isPast(task, nowMs) && date < dateIn(nowMs, timezone),
    };
  if (!driverId || !isAwaited(task)) return NOT_COMING;

  const driver = await readMember(db, driverId);
  const day = onlyRow(await loadDriverDays(db, orgId, [driver], date));
  const positions = await listPositions(db, orgId, { fresh: false });
  return approachIn(day, task, positions, moment);
}

/** The same for a task whose driver's day has been read. */
export function approachIn(
  day: DriverDay,
  task: Task,
  positions: Position[],
  moment: Moment
) {
  const [{ nowMs }, { driverId, state }] = [moment, task];
  if (!isAwaited(task)) return NOT_COMING;
  if (isPast(task, nowMs) && isAbandoned(day, moment))
    return { ...NOT_COMING, missed: true };

  const position = positions.find(({ memberId }) => memberId === driverId);
  const fix = position && isFresh(position, nowMs) ? position : null;
  const forecast = forecastRoute({
    ...situationOf(day, moment),
    position,
  });
  const { steps, arrivals, overdueS } = forecast;
  const arrival = fix || overdueS < OVERDUE_S ? arrivals.get(task.id) : null;
  const stopsBefore = steps
    .filter(step => step.kind === 'task')
    .findIndex(step => step.taskId === task.id);
  const showsVan =
    state === 'en_route' && fix && hasLeftLastDoor(day, task, fix);
  return {
    missed: false,
    arrivalAt: arrival ? toIso(arrival.atMs) : null,
    stopsBefore: stopsBefore < 0 ? null : stopsBefore,
    estimated: day.route?.estimated ?? false,
    van: showsVan ? { lat: fix.lat, lng: fix.lng, at: fix.at } : null,
    outlook: arrival && {
      arrivalMs: arrival.atMs,
      fromMs: setsOffMs(forecast, nowMs),
      isLate: arrival.lateS > 0,
      hasSetOff: day.begun.length > 0,
    },
  };
}

type Outlook = Expectation & { isLate: boolean; hasSetOff: boolean };

/** A told slot stands until it opens or the van sets off, whatever a dispatcher is trying out meanwhile. */
export function expectedSlot(
  task: Task,
  outlook: Outlook | null | undefined,
  widthMin: number,
  nowMs: number
) {
  if (!outlook) return { expected: null, runningLate: false };
  const { arrivalMs, hasSetOff, isLate } = outlook;
  const told = slotOf(task);
  if (hasSetOff) {
    const slot = told ?? chooseSlot(task, outlook, widthMin);
    return {
      expected: narrowSlot(slot, arrivalMs, nowMs),
      runningLate: isLate,
    };
  }
  return told && (nowMs < toMillis(told.start) || isInSlot(told, arrivalMs))
    ? { expected: told, runningLate: false }
    : { expected: chooseSlot(task, outlook, widthMin), runningLate: !!told };
}

/** The time that the task's client would be told. */
export async function readExpectedTime(
  context: ServerContext,
  firm: Pick<Moment, 'timezone'>,
  task: Task
) {
  const moment = momentOf(context, firm);
  return (await readApproach(context.db, task, moment)).arrivalAt;
}

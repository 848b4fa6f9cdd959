// What a client sees through a tracking link: their own stop, and nothing of anyone else's.
import {
  dateIn,
  forecastRoute,
  haversineM,
  HOUR_MS,
  isDayOver,
  isFresh,
  isMistake,
  isTask,
  secondsLate,
  toIso,
  toMillis,
  type Moment,
  type Position,
  type Task,
  type Tracking,
} from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { onlyRow, type Queryable } from '../../db/database';
import { trackingLinks } from '../../db/schema';
import { ApiError } from '../errors';
import { listPositions } from '../locations/positions';
import {
  loadDriverDays,
  momentOf,
  situationOf,
  type DriverDay,
} from '../planning/driverDays';
import { readMember } from '../rows/memberRows';
import { readOrganisation } from '../rows/organisationRows';
import { showTask } from '../rows/taskRows';
import { hashSecret } from '../secrets';
import { isWorking, loadLatestTry } from './links';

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

async function readApproach(db: Queryable, task: Task, moment: Moment) {
  const { nowMs, timezone } = moment;
  const { orgId, driverId, date, state } = task;
  // A window may run past the date's midnight.
  const isPast = !task.windowEnd || secondsLate(task, nowMs) > 0;
  if (state === 'unassigned')
    return { ...NOT_COMING, missed: isPast && date < dateIn(nowMs, timezone) };
  if (!driverId || (state !== 'assigned' && state !== 'en_route'))
    return NOT_COMING;

  const driver = await readMember(db, driverId);
  const day = onlyRow(await loadDriverDays(db, orgId, [driver], date));
  if (isPast && isAbandoned(day, moment))
    return { ...NOT_COMING, missed: true };

  const positions = await listPositions(db, orgId, { fresh: false });
  const position = positions.find(({ memberId }) => memberId === driverId);
  const fix = position && isFresh(position, nowMs) ? position : null;
  const { steps, arrivals, overdueS } = forecastRoute({
    ...situationOf(day, moment),
    position,
  });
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
  };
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

/** A link pasted into a sentence often keeps the full stop or bracket after it. */
const bareToken = (token: string) => /^[\w-]*/.exec(token)![0];

const lapsed = () =>
  new ApiError(404, 'not_found', 'This link has expired or was withdrawn');

export async function readTracking(
  context: ServerContext,
  token: string
): Promise<Tracking> {
  const { db } = context;
  const [link] = await db
    .select()
    .from(trackingLinks)
    .where(eq(trackingLinks.tokenHash, hashSecret(bareToken(token))));
  if (!link) throw lapsed();
  const [row, organisation] = await Promise.all([
    loadLatestTry(db, link.orgId, link.taskId),
    readOrganisation(db, link.orgId),
  ]);
  const moment = momentOf(context, organisation);
  if (!isWorking(link, row, moment)) throw lapsed();

  const task = showTask(row);
  return {
    organisationName: organisation.name,
    timezone: organisation.timezone,
    type: task.type,
    // Its replacement has been cancelled, or the link would have led there.
    state: isMistake(task) ? 'cancelled' : task.state,
    stateAt: task.stateAt,
    date: task.date,
    address: task.address,
    lat: task.lat,
    lng: task.lng,
    windowStart: task.windowStart,
    windowEnd: task.windowEnd,
    secondWindowStart: task.secondWindowStart,
    secondWindowEnd: task.secondWindowEnd,
    secondTry: task.retryOfId !== null,
    ...(await readApproach(db, task, moment)),
    ...(link.byShop && { van: null }),
  };
}

// What a client sees through a tracking link: their own stop, and nothing of anyone else's.
import {
  forecastArrivals,
  isActive,
  isFresh,
  toIso,
  type Tracking,
} from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { trackingLinks } from '../../db/schema';
import { ApiError } from '../errors';
import { listPositions } from '../locations/positions';
import { loadRoutes } from '../rows/routeRows';
import { loadStops } from '../routes/stops';
import { hashSecret } from '../secrets';
import { loadTask, type TaskRow } from '../rows/taskRows';
import { readMember } from '../rows/memberRows';
import { readOrganisation } from '../rows/organisationRows';
import { isWorking } from './links';

const NOT_COMING = {
  arrivalAt: null,
  stopsBefore: null,
  estimated: false,
  van: null,
};

async function readApproach(
  db: Queryable,
  task: TaskRow,
  timezone: string,
  nowMs: number
) {
  const [route] = await loadRoutes(db, [task]);
  if (!route || !['assigned', 'en_route'].includes(task.state))
    return NOT_COMING;
  const stops = await loadStops(db, route);
  const driver = await readMember(db, route.driverId);
  const positions = await listPositions(db, task.orgId, { fresh: false });
  const position = positions.find(({ memberId }) => memberId === driver.id);
  const { date, legs, estimated } = route;
  const arrival = forecastArrivals({
    date,
    timezone,
    nowMs,
    stops,
    legs,
    driver,
    position,
  }).get(task.id);
  const arrivalAt = arrival ? toIso(arrival.atMs) : null;

  if (task.state === 'en_route') {
    const van =
      position && isFresh(position, nowMs)
        ? { lat: position.lat, lng: position.lng, at: position.at }
        : null;
    return { arrivalAt, estimated, van, stopsBefore: 0 };
  }
  const place = route.taskIds.indexOf(task.id);
  const first = stops.filter(
    ({ state }, index) =>
      isActive(state) || (state === 'assigned' && index < place)
  );
  return { arrivalAt, estimated, van: null, stopsBefore: first.length };
}

export async function readTracking(
  { db, clock }: ServerContext,
  token: string
): Promise<Tracking> {
  const now = clock.now();
  const [link] = await db
    .select()
    .from(trackingLinks)
    .where(eq(trackingLinks.tokenHash, hashSecret(token)));
  const task = link && (await loadTask(db, link.orgId, link.taskId));
  if (!task || !isWorking(link, task, now)) {
    throw new ApiError(
      404,
      'not_found',
      'This link has expired or was withdrawn'
    );
  }
  const { name: organisationName, timezone } = await readOrganisation(
    db,
    task.orgId
  );
  const { type, state, date, address, lat, lng } = task;
  return {
    organisationName,
    timezone,
    type,
    state,
    date,
    address,
    lat,
    lng,
    stateAt: toIso(task.stateAt),
    windowStart: task.windowStart && toIso(task.windowStart),
    windowEnd: task.windowEnd && toIso(task.windowEnd),
    ...(await readApproach(db, task, timezone, now.getTime())),
  };
}

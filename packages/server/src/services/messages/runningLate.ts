// Looks out for clients whose vans will miss their slots or windows. Time alone can make a van late, so this runs by the clock.
import {
  addDays,
  dateIn,
  dueByMs,
  forecastRoute,
  HOUR_MS,
  isDayOver,
  isNotReached,
  MINUTE_MS,
  toMillis,
  workedAt,
  type Moment,
} from '@vanward/shared';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { organisations } from '../../db/schema';
import { messageTo } from '../mail/clientMessages';
import { findStatuses, queueMails } from '../mail/outgoing';
import {
  listDrivers,
  loadDriverDays,
  momentOf,
  situationOf,
  type DriverDay,
} from '../planning/driverDays';

const WORTH_TELLING_S = 10 * 60;
/** A delay further ahead than this may yet be made up, or planned away. */
const LOOK_AHEAD_MS = 2 * HOUR_MS;
/** A phone that has been silent for longer may hold stops that are long done. */
const IN_TOUCH_MS = 15 * MINUTE_MS;

function isInTouch({ driver, begun }: DriverDay, nowMs: number) {
  const heardMs = Math.max(
    toMillis(driver.lastFixAt ?? 0),
    ...begun.map(workedAt)
  );
  return nowMs - heardMs < IN_TOUCH_MS;
}

function lateTasksOf(day: DriverDay, moment: Moment) {
  if (!isInTouch(day, moment.nowMs)) return [];
  const { arrivals } = forecastRoute(situationOf(day, moment));
  return day.tasks.filter(
    task =>
      isNotReached(task.state) &&
      (arrivals.get(task.id)?.lateS ?? 0) >= WORTH_TELLING_S &&
      dueByMs(task) - moment.nowMs < LOOK_AHEAD_MS
  );
}

async function warnClientsOf(
  context: ServerContext,
  orgId: string,
  moment: Moment
) {
  const { db, sms } = context;
  const today = dateIn(moment.nowMs, moment.timezone);
  const drivers = await listDrivers(db, orgId);
  const yesterday = addDays(today, -1);
  const nightShift = drivers.filter(
    driver => !isDayOver(driver, yesterday, moment)
  );
  const days = [
    ...(await loadDriverDays(db, orgId, nightShift, yesterday)),
    ...(await loadDriverDays(db, orgId, drivers, today)),
  ];
  const messages = days
    .flatMap(day => lateTasksOf(day, moment))
    .flatMap(task => messageTo(task, 'running_late', !!sms));
  const statuses = await findStatuses(db, orgId, messages);
  const due = messages.filter(
    ({ taskId }) => !statuses.has(taskId) || statuses.get(taskId) === 'outdated'
  );
  if (due.length > 0)
    await changeOrg(context, orgId, change => queueMails(change, due));
}

export async function warnLateClients(context: ServerContext) {
  const firms = await context.db
    .select({ id: organisations.id, timezone: organisations.timezone })
    .from(organisations)
    .where(eq(organisations.tellRunningLate, true));
  for (const firm of firms)
    await warnClientsOf(context, firm.id, momentOf(context, firm)).catch(
      (err: unknown) =>
        context.log.warn(
          { err, orgId: firm.id },
          'Late stops could not be looked for'
        )
    );
}

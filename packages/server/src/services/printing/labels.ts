// Gathers a day's parcels for their labels, by driver and in route order.
import {
  compareNames,
  describeItem,
  formatDate,
  hasLabels,
  inLocale,
  labelCodeOf,
  OPEN_STATES,
  parcelsOf,
  t,
  type exportApi,
  type ParsedInput,
  type Task,
} from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { tasks } from '../../db/schema';
import type { Actor } from '../actor';
import { ApiError, invalidField } from '../errors';
import { loadMemberNames } from '../rows/memberRows';
import { readOrganisation } from '../rows/organisationRows';
import { showTasks } from '../rows/taskRows';
import { LARGE } from '../turns/turns';
import type { Label } from './pages/drawLabels';
import { printPdf } from './printPdf';
import { joined } from './runSheetRows';

const MAX_LABELS = 5000;

function labelsOf(task: Task, driverName: string): Label[] {
  const parcels = parcelsOf(task);
  return parcels.map((parcel, index) => ({
    stop: task.routeIndex === null ? '' : String(task.routeIndex + 1),
    route: joined(formatDate(task.date), driverName),
    name: task.clientName ?? task.title,
    address: task.address,
    contents: joined(
      task.reference,
      task.items.length > 0 && describeItem(parcel)
    ),
    place:
      parcels.length > 1
        ? t('Item {number} of {count}', {
            number: index + 1,
            count: parcels.length,
          })
        : '',
    code: labelCodeOf(task, parcel),
  }));
}

/** A pair's label is its drop's. A pickup or service has one only if it has parcels to keep track of. */
function withLabels(day: Task[]) {
  const pairedIds = new Set(day.map(task => task.pickupId));
  return day.filter(task => !pairedIds.has(task.id) && hasLabels(task));
}

export async function printLabels(
  { db, log, turns }: ServerContext,
  actor: Actor,
  {
    date,
    driverId,
    taskId,
    paper,
  }: ParsedInput<typeof exportApi.labels>['query'],
  signal: AbortSignal
) {
  const { orgId } = actor;
  const rows = await db
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        eq(tasks.date, date),
        inArray(tasks.state, [...OPEN_STATES]),
        driverId ? eq(tasks.driverId, driverId) : undefined,
        taskId ? eq(tasks.id, taskId) : undefined
      )
    )
    .orderBy(tasks.reference, tasks.title)
    .limit(MAX_LABELS + 1);
  if (rows.flatMap(parcelsOf).length > MAX_LABELS)
    throw invalidField('driverId', () =>
      t('One PDF can hold {max, number} labels. Print one driver at a time.', {
        max: MAX_LABELS,
      })
    );

  const [day, names, organisation] = await Promise.all([
    showTasks(db, rows),
    loadMemberNames(db, orgId),
    readOrganisation(db, orgId),
  ]);
  const locale = organisation.locale ?? actor.locale;
  const driverOf = (task: Task) => names.get(task.driverId) ?? '';
  const routeOf = (task: Task) => `${driverOf(task)} ${task.driverId}`;
  const labels = inLocale(locale, () =>
    (taskId ? day : withLabels(day))
      .sort(
        (a, b) =>
          compareNames(routeOf(a), routeOf(b)) ||
          (a.routeIndex ?? 0) - (b.routeIndex ?? 0)
      )
      .flatMap(task => labelsOf(task, driverOf(task)))
  );
  if (labels.length === 0)
    throw new ApiError(404, 'not_found', () =>
      t('There is nothing to label for this date')
    );
  return turns.ifLarge(labels.length > LARGE.stops, { orgId, signal }, () =>
    printPdf({ log, signal, locale }, 'labels', { paper, labels })
  );
}

// Keeps visits in step with their tasks' events and their drivers' points.
import { distanceDrivenM, isActive } from '@vanward/shared';
import { and, eq, gte, lte } from 'drizzle-orm';
import { writeAll } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { visits } from '../../db/schema';
import { groupByTask } from '../rows/byTask';
import { isTransition, type RecordedChange } from '../rows/eventRows';
import { byId } from '../rows/taskRows';
import { loadFixes, settleTrail } from '../rows/trailRows';
import { loadVisits, upsertVisits, type VisitRow } from '../rows/visitRows';
import { advanceVisits } from './advanceVisits';
import { secondsAtDoor } from './doorTime';

/** A drive whose points have begun to expire keeps the distance that it has. */
async function measureVisit(tx: Queryable, visit: VisitRow) {
  const { driverId, startedAt, driveEndedAt } = visit;
  if (!driverId || !startedAt || !driveEndedAt) return visit;
  // Run in this order, so that no point is stored between the two.
  const [{ erasedUntil }, fixes] = await Promise.all([
    settleTrail(tx, driverId, driveEndedAt),
    loadFixes(tx, driverId, startedAt.getTime(), driveEndedAt.getTime()),
  ]);
  if (erasedUntil && startedAt < erasedUntil && visit.distanceM !== null)
    return visit;
  return { ...visit, distanceM: distanceDrivenM(fixes) };
}

/** Assigning a waiting task, or taking it away, touches no visit. */
const bearsOnVisits = ({ event }: RecordedChange) =>
  'booking' in event || (isTransition(event) && isActive(event.fromState));

/** The visits that the record changes, as they are to be stored. `known` are the stored ones, if the caller has read them. */
export async function visitsAfter(
  { tx, orgId, afterCommit }: OrgChange,
  record: RecordedChange[],
  known?: VisitRow[]
) {
  const bearing = record.filter(bearsOnVisits);
  const tasks = byId(bearing.map(({ task }) => task));
  const stored = known
    ? groupByTask([...tasks.keys()], known)
    : await loadVisits(tx, orgId, [...tasks.keys()]);
  const advanced = new Map(stored);
  for (const { event, task } of bearing)
    advanced.set(task.id, advanceVisits(advanced.get(task.id)!, event, task));

  const changed: VisitRow[] = [];
  for (const visit of [...advanced.values()].flat()) {
    const { taskId, number, driveEndedAt, endedAt } = visit;
    const before = stored.get(taskId)?.[number - 1];
    if (visit === before) continue;
    const sameDrive =
      driveEndedAt?.getTime() === before?.driveEndedAt?.getTime();
    const measured = sameDrive ? visit : await measureVisit(tx, visit);
    const doorSeconds = secondsAtDoor(visit, tasks.get(taskId)!);
    if (endedAt && doorSeconds !== visit.doorSeconds)
      afterCommit.push(changes => changes.emit('timed', { orgId, endedAt }));
    changed.push({ ...measured, doorSeconds });
  }
  return changed;
}

/** For points of that period that came late, or were found to be off shift. */
export async function remeasureVisits(
  tx: Queryable,
  driverId: string,
  from: Date,
  until: Date
) {
  const driven = await tx
    .select()
    .from(visits)
    .where(
      and(
        eq(visits.driverId, driverId),
        gte(visits.driveEndedAt, from),
        lte(visits.startedAt, until)
      )
    );
  const measured = [];
  for (const visit of driven) measured.push(await measureVisit(tx, visit));
  await writeAll(tx, [upsertVisits(measured)]);
}

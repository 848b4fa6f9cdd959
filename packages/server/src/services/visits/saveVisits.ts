// Keeps visits in step with their tasks' events and their drivers' points.
import { distanceDrivenM, isActive } from '@vanward/shared';
import { and, eq, gte, lte } from 'drizzle-orm';
import { writeAll } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { visits } from '../../db/schema';
import { isTransition, type NewEvent } from '../rows/eventRows';
import type { RouteRow } from '../rows/routeRows';
import { requireTask, type TaskRow } from '../rows/taskRows';
import { loadFixes, settleTrail } from '../rows/trailRows';
import { loadVisits, upsertVisits, type VisitRow } from '../rows/visitRows';
import { advanceVisits } from './advanceVisits';
import { secondsAtDoor } from './doorTime';
import { withPlan } from './plannedStops';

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
const bearsOnVisits = (event: NewEvent) =>
  'booking' in event || (isTransition(event) && isActive(event.fromState));

export const loadVisitsFor = ({ tx, orgId }: OrgChange, events: NewEvent[]) =>
  loadVisits(
    tx,
    orgId,
    events.filter(bearsOnVisits).map(event => event.taskId)
  );

/** The visits that the events change, as they are to be stored. */
export async function visitsAfter(
  { tx, orgId, afterCommit }: OrgChange,
  stored: Map<string, VisitRow[]>,
  events: NewEvent[],
  tasks: Map<string, TaskRow>,
  routes: RouteRow[]
) {
  const advanced = new Map(stored);
  for (const event of events.filter(bearsOnVisits)) {
    const task = requireTask(tasks, event.taskId);
    advanced.set(
      task.id,
      advanceVisits(advanced.get(task.id) ?? [], event, task)
    );
  }

  const changed: VisitRow[] = [];
  for (const visit of [...advanced.values()].flat()) {
    const before = stored.get(visit.taskId)?.[visit.number - 1];
    if (visit === before) continue;
    const sameDrive =
      visit.driveEndedAt?.getTime() === before?.driveEndedAt?.getTime();
    const doorSeconds = secondsAtDoor(visit, requireTask(tasks, visit.taskId));
    const { endedAt } = visit;
    if (endedAt && doorSeconds !== visit.doorSeconds)
      afterCommit.push(changes => changes.emit('timed', { orgId, endedAt }));
    const measured = sameDrive ? visit : await measureVisit(tx, visit);
    changed.push(withPlan({ ...measured, doorSeconds }, routes));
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

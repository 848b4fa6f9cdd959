// The one way in which changed tasks are written, with all that follows from the change.
import { isActive, isOpen } from '@vanward/shared';
import { rowsInto, type Write } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { pastHoldings, tasks } from '../../db/schema';
import { routesAfter, type RouteOrder } from '../routes/arrange';
import { insertEvents } from '../rows/eventRows';
import { loadRoutes, upsertRoutes, type RouteRow } from '../rows/routeRows';
import {
  byId,
  daysOf,
  requireTask,
  type TaskEdit,
  type TaskRow,
} from '../rows/taskRows';
import { upsertVisits, type VisitRow } from '../rows/visitRows';
import { indexEdits } from '../search/entries';
import type { Step } from '../visits/advanceVisits';
import { withPlan } from '../visits/plannedStops';
import { visitsAfter } from '../visits/visitChanges';
import { eventsOf } from './changeRecord';
import { queueFollowUps } from './followUps';
import { withLinkedEdits } from './linkedTasks';

interface SaveOptions {
  /** The actions that made the edits, in order, and the answers to keep for them. */
  steps?: Step[];
  answers?: Write | null;
  /** What the caller has read already. */
  routes?: RouteRow[];
  visits?: VisitRow[];
  /** Where the caller has placed the tasks. By default a task joins its route's end. */
  orders?: RouteOrder[];
}

const insertTasks = rowsInto(tasks);
const upsertTasks = rowsInto(tasks, [tasks.orgId, tasks.id]);
const insertHoldings = rowsInto(pastHoldings);

/** The holding that ends when someone else reassigns or closes a driver's open task, or stops one that is under way. */
function endedHolding(
  { before, after }: TaskEdit,
  byMemberId: string,
  seq: number
) {
  if (!before?.driverId || !isOpen(before.state)) return null;
  const stoppedByOther =
    after.state !== before.state && byMemberId !== before.driverId;
  if (after.driverId === before.driverId && !stoppedByOther) return null;
  return {
    orgId: after.orgId,
    taskId: after.id,
    driverId: before.driverId,
    fromVersion: before.heldSinceVersion,
    untilVersion: after.version,
    seq,
    toldAt: null,
  };
}

function stamp(edit: TaskEdit, byMemberId: string, seq: number): TaskRow {
  const { before, after } = edit;
  const row = { ...after, seq };
  if (!before) return row;
  if (after.state !== before.state) row.reviewed = false;
  if (!isOpen(after.state)) row.closedAt ??= after.stateAt;
  if (after.date !== before.date) row.redatedSeq = seq;
  if (after.state !== before.state || after.date !== before.date)
    row.dispatchObstacle = null;
  if (after.signatureRequired && !before.signatureRequired)
    row.signatureSinceVersion = after.version;
  if (
    after.driverId !== before.driverId ||
    endedHolding(edit, byMemberId, seq)
  ) {
    row.heldSinceVersion = after.version;
    row.blockedStart = null;
  }
  return row;
}

/** One task under way is checked row by row, so a driver's last must end before their next begins. */
const activeLast = (a: TaskRow, b: TaskRow) =>
  Number(isActive(a.state)) - Number(isActive(b.state));

/** Writes tasks with all that follows from them, in one statement. Gives the tasks by id, and their routes old and new. */
export async function saveTasks(
  change: OrgChange,
  byMemberId: string,
  given: TaskEdit[],
  options: SaveOptions = {}
) {
  const { tx, seq, now } = change;
  const { steps = [], answers = null, orders = [] } = options;
  const linked = await withLinkedEdits(change, given, steps);
  const events = eventsOf(linked, steps, byMemberId, now);
  const edits = linked.map(edit => ({
    before: edit.before,
    after: stamp(edit, byMemberId, seq),
  }));
  const rows = byId(edits.map(edit => edit.after));
  const record = events.map(event => ({
    event,
    task: requireTask(rows, event.taskId),
  }));

  const [routes, visits] = await Promise.all([
    loadRoutes(tx, daysOf(edits), options.routes),
    visitsAfter(change, record, options.visits),
  ]);
  const newRoutes = await routesAfter(change, routes, orders, edits, record);

  for (const { driverId } of [...rows.values(), ...newRoutes])
    if (driverId) change.driverIds.add(driverId);
  change.write(
    insertTasks(edits.flatMap(({ before, after }) => (before ? [] : after))),
    upsertTasks(
      edits
        .flatMap(({ before, after }) => (before ? after : []))
        .sort(activeLast)
    ),
    insertEvents(change, events),
    insertHoldings(
      edits.flatMap(edit => endedHolding(edit, byMemberId, seq) ?? [])
    ),
    upsertVisits(visits.map(visit => withPlan(visit, routes))),
    upsertRoutes(newRoutes),
    indexEdits(edits),
    answers
  );
  await queueFollowUps(change, record);
  const latest = new Map([...routes, ...newRoutes].map(row => [row.id, row]));
  return { rows, routes: [...latest.values()] };
}

// The one way in which changed tasks are written, with all that follows from the change.
import { isActive, isOpen } from '@vanward/shared';
import { rowWriter } from '../../db/bulk';
import { pastHoldings } from '../../db/schema';
import type { OrgChange } from '../../db/changeOrg';
import { openArrangement, type Arrangement } from '../routes/arrange';
import { addEvents } from '../rows/eventRows';
import {
  insertTasks,
  requireTask,
  writeTasks,
  type TaskRow,
} from '../rows/taskRows';
import { indexEdits } from '../search/entries';
import type { Step } from '../visits/advanceVisits';
import { loadVisitsFor, saveVisits } from '../visits/saveVisits';
import { eventsOf, type TaskEdit } from './changeRecord';
import { queueFollowUps } from './followUps';
import { withLinkedEdits } from './linkedTasks';

interface SaveOptions {
  /** The actions that made the edits, in order. */
  steps?: Step[];
  /** Routes in which the caller has placed the tasks. By default a task joins its route's end. */
  arrangement?: Arrangement;
}

const writeHoldings = rowWriter(pastHoldings);

/** The holding that ends when someone else reassigns or closes a driver's open task, or stops one that is under way. */
function endedHolding({ before, after }: TaskEdit, byMemberId: string) {
  if (!before?.driverId || !isOpen(before.state)) return null;
  const stoppedByOther =
    after.state !== before.state && byMemberId !== before.driverId;
  if (after.driverId === before.driverId && !stoppedByOther) return null;
  return {
    taskId: after.id,
    driverId: before.driverId,
    fromVersion: before.heldSinceVersion,
    untilVersion: after.version,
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
  if (after.driverId !== before.driverId || endedHolding(edit, byMemberId)) {
    row.heldSinceVersion = after.version;
    row.blockedStart = null;
  }
  return row;
}

/** Writes tasks with their events, visits, holdings and routes. Gives the tasks by id, and their routes old and new. */
export async function saveTasks(
  change: OrgChange,
  byMemberId: string,
  given: TaskEdit[],
  options: SaveOptions = {}
) {
  const { tx, orgId, seq, now } = change;
  const edits = await withLinkedEdits(change, given, options.steps);
  const rows = new Map<string, TaskRow>();
  const [created, changed]: [TaskRow[], TaskRow[]] = [[], []];
  for (const edit of edits) {
    const row = stamp(edit, byMemberId, seq);
    rows.set(row.id, row);
    (edit.before ? changed : created).push(row);
  }
  // One task under way is checked row by row, so a driver's last must end before their next begins.
  changed.sort((a, b) => Number(isActive(a.state)) - Number(isActive(b.state)));

  const days = edits.flatMap(({ before, after }) =>
    before ? [before, after] : after
  );
  const events = eventsOf(edits, options.steps ?? [], byMemberId, now);
  const holdings = edits
    .flatMap(edit => endedHolding(edit, byMemberId) ?? [])
    .map(holding => ({ ...holding, orgId, seq }));
  // One statement each, run in this order in one round trip.
  const [arrangement, visits] = await Promise.all([
    options.arrangement ?? openArrangement(change, days),
    loadVisitsFor(change, events),
    insertTasks(change, created),
    writeTasks(change, changed),
    addEvents(change, events),
    writeHoldings(tx, holdings),
    indexEdits(change, edits),
  ]);
  await saveVisits(change, visits, events, rows, arrangement.routes);
  await queueFollowUps(
    change,
    events.map(event => ({ event, task: requireTask(rows, event.taskId) }))
  );

  for (const { before, after } of edits)
    arrangement.follow(before, requireTask(rows, after.id));
  for (const { taskId, toState, recorded, at } of events) {
    const task = requireTask(rows, taskId);
    if (toState === 'en_route' && !recorded && task.state !== 'assigned')
      arrangement.noteStart(task, at);
  }
  return { rows, routes: await arrangement.save() };
}

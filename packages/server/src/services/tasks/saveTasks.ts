// The one way in which changed tasks are written, with all that follows from the change.
import { randomUUID } from 'node:crypto';
import { isActive, isOpen, wasOnTime } from '@vanward/shared';
import { rowWriter } from '../../db/bulk';
import { pastHoldings } from '../../db/schema';
import type { OrgChange } from '../../db/changeOrg';
import { openArrangement, type Arrangement } from '../routes/arrange';
import { routeKey } from '../rows/routeRows';
import { withFreshFigures } from '../visits/figures';
import { addEvents, type NewEvent } from '../rows/eventRows';
import {
  insertTasks,
  isDrivenTo,
  requireTask,
  writeTasks,
  type TaskRow,
} from '../rows/taskRows';

export interface TaskEdit {
  /** Null for a new task. */
  before: TaskRow | null;
  after: TaskRow;
}

interface SaveOptions {
  /** By default, one for each change of state. */
  events?: NewEvent[];
  /** Routes in which the caller has placed the tasks. By default a task joins its route's end. */
  arrangement?: Arrangement;
}

const writeHoldings = rowWriter(pastHoldings);

function stateEvents(
  { before, after }: TaskEdit,
  memberId: string
): NewEvent[] {
  const fromState = before?.state ?? 'unassigned';
  if (fromState === after.state) return [];
  return [
    {
      id: randomUUID(),
      taskId: after.id,
      memberId,
      byDriver: false,
      fromState,
      toState: after.state,
      at: after.stateAt,
      recorded: false,
      reason: null,
      signerName: null,
      lat: null,
      lng: null,
    },
  ];
}

/** The holding that ends when someone else reassigns or closes a driver's open task. */
function endedHolding({ before, after }: TaskEdit, byMemberId: string) {
  if (!before?.driverId || !isOpen(before.state)) return null;
  const closedByOther = !isOpen(after.state) && byMemberId !== before.driverId;
  if (after.driverId === before.driverId && !closedByOther) return null;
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
  if (after.date !== before.date) row.redatedSeq = seq;
  if (after.signatureRequired && !before.signatureRequired)
    row.signatureSinceVersion = after.version;
  if (after.driverId !== before.driverId || endedHolding(edit, byMemberId)) {
    row.heldSinceVersion = after.version;
    row.blockedStart = null;
  }
  return row;
}

function followInRoutes(arrangement: Arrangement, { before, after }: TaskEdit) {
  if (!before || routeKey(before) !== routeKey(after)) {
    if (before) arrangement.remove(before);
    arrangement.insert([after]);
    return;
  }
  const pinMoved = before.lat !== after.lat || before.lng !== after.lng;
  if (pinMoved || isDrivenTo(before) !== isDrivenTo(after))
    arrangement.outdate(after);
}

/** Only a task that some driver has worked on has figures. */
function idsToFigure(edits: TaskEdit[], events: NewEvent[]) {
  const worked = events.filter(
    event =>
      event.byDriver || isActive(event.fromState) || !isOpen(event.toState)
  );
  const handedOver = edits.filter(
    ({ before, after }) =>
      after.driveSeconds !== null && before?.driverId !== after.driverId
  );
  return new Set([
    ...worked.map(event => event.taskId),
    ...handedOver.map(edit => edit.after.id),
  ]);
}

/** Writes tasks with their events, figures, holdings and routes. Gives the tasks by id, and their routes old and new. */
export async function saveTasks(
  change: OrgChange,
  byMemberId: string,
  edits: TaskEdit[],
  options: SaveOptions = {}
) {
  const { tx, orgId, seq } = change;
  const events =
    options.events ?? edits.flatMap(edit => stateEvents(edit, byMemberId));
  const rows = new Map(
    edits.map(edit => [edit.after.id, stamp(edit, byMemberId, seq)])
  );
  const newIds = new Set(
    edits.filter(edit => !edit.before).map(edit => edit.after.id)
  );
  const pick = (test: (id: string) => boolean) =>
    [...rows.values()].filter(row => test(row.id));

  const days = edits.flatMap(({ before, after }) =>
    before ? [before, after] : after
  );
  const [arrangement] = await Promise.all([
    options.arrangement ?? openArrangement(change, days),
    insertTasks(
      change,
      pick(id => newIds.has(id))
    ),
  ]);
  await addEvents(change, events);
  const toFigure = idsToFigure(edits, events);
  for (const row of await withFreshFigures(
    change,
    pick(id => toFigure.has(id))
  ))
    rows.set(row.id, row);
  const changed = pick(id => !newIds.has(id));
  for (const row of changed)
    row.onTime = wasOnTime(row.arrivedAt, row.windowEnd);
  // One task under way is checked row by row, so a driver's last must end before their next begins.
  await writeTasks(
    change,
    changed.sort(
      (a, b) => Number(isActive(a.state)) - Number(isActive(b.state))
    )
  );

  const ended = edits.flatMap(edit => endedHolding(edit, byMemberId) ?? []);
  await writeHoldings(
    tx,
    ended.map(holding => ({ ...holding, orgId, seq }))
  );

  for (const { before, after } of edits)
    followInRoutes(arrangement, { before, after: requireTask(rows, after.id) });
  return { rows, routes: await arrangement.save() };
}

// What a new or edited task looks like, before anything is written.
import { isDeepStrictEqual } from 'node:util';
import {
  daysBetween,
  DEFAULT_DURATION_MIN,
  isOpen,
  MESSAGES,
  shiftDays,
  STATE_LABELS,
  stateWithDriver,
  type TaskDraft,
  type TaskFields,
} from '@vanward/shared';
import { conflict, invalidField } from '../errors';
import type { OrgChange } from '../../db/changeOrg';
import type { TaskRow } from '../rows/taskRows';

const OPTIONAL_TEXTS = [
  'reference',
  'clientName',
  'clientPhone',
  'clientEmail',
] as const;
const WINDOW_ENDS = ['windowStart', 'windowEnd'] as const;

const UNSET_FIELDS = {
  pinSource: null,
  windowStart: null,
  windowEnd: null,
  durationMin: DEFAULT_DURATION_MIN,
  load: 0,
  notes: '',
  reference: null,
  clientName: null,
  clientPhone: null,
  clientEmail: null,
  driverId: null,
  locked: false,
  signatureRequired: false,
};

type Origin = Pick<OrgChange, 'orgId' | 'seq' | 'now'>;

/** Everything that a task gathers in its life, as it is at the beginning. */
export const freshRecord = (
  { orgId, seq, now }: Origin,
  driverId: string | null
) => ({
  orgId,
  driverId,
  state: stateWithDriver(driverId),
  stateAt: now,
  signatureKey: null,
  signerName: null,
  failReason: null,
  flags: [],
  reviewed: false,
  retryOfId: null,
  retriedAsId: null,
  version: 1,
  createdAt: now,
  updatedAt: now,
  seq,
  redatedSeq: 0,
  heldSinceVersion: 0,
  signatureSinceVersion: 0,
  blockedStart: null,
  draftDigest: null,
  completionId: null,
  closedAt: null,
  failedUnderWay: false,
});

export type TaskChanges = Partial<TaskFields & Pick<TaskRow, 'reviewed'>>;

function asColumns(fields: TaskChanges) {
  const given = Object.entries<unknown>(fields).filter(
    ([, value]) => value !== undefined
  );
  const columns: Partial<TaskRow> = Object.fromEntries(given);
  for (const name of OPTIONAL_TEXTS)
    if (fields[name] === '') columns[name] = null;
  for (const name of WINDOW_ENDS)
    if (fields[name]) columns[name] = new Date(fields[name]);
  return columns;
}

function checkWindow(task: TaskRow) {
  if (task.windowStart && task.windowEnd && task.windowEnd < task.windowStart) {
    throw invalidField('windowEnd', 'The window cannot end before it starts');
  }
  return task;
}

export const staleTask = () => conflict('stale', MESSAGES.taskChanged);

export function newTask(change: Origin, draft: TaskDraft) {
  // Spread first, the draft would make this object twenty times slower to build.
  const { id, title, type, address, lat, lng, date } = draft;
  return checkWindow({
    id,
    title,
    type,
    address,
    lat,
    lng,
    date,
    ...UNSET_FIELDS,
    ...asColumns(draft),
    ...freshRecord(change, draft.driverId ?? null),
  });
}

export const nextVersion = (task: TaskRow, now: Date): TaskRow => ({
  ...task,
  version: task.version + 1,
  updatedAt: now,
});

/** The window keeps its wall-clock times. */
export function onDate(task: TaskRow, date: string, timezone: string): TaskRow {
  if (date === task.date) return task;
  const shift = (end: Date | null) =>
    end && new Date(shiftDays(end, daysBetween(task.date, date), timezone));
  const windowStart = shift(task.windowStart);
  const windowEnd = shift(task.windowEnd);
  // A start within the hour that the clocks skip lands an hour later, perhaps past the end.
  const overtaken = windowStart && windowEnd && windowEnd < windowStart;
  return {
    ...task,
    date,
    windowStart,
    windowEnd: overtaken ? windowStart : windowEnd,
  };
}

/** A task under way goes back to assigned when it changes hands. */
export function withDriver(
  task: TaskRow,
  driverId: string | null,
  now: Date
): TaskRow {
  if (driverId === task.driverId) return task;
  return { ...task, driverId, state: stateWithDriver(driverId), stateAt: now };
}

function checkStaysPut(task: TaskRow, date: string, driverId: string | null) {
  if (isOpen(task.state) || (date === task.date && driverId === task.driverId))
    return;
  const state = STATE_LABELS[task.state].toLowerCase();
  throw invalidField(
    date === task.date ? 'driverId' : 'date',
    `A ${state} task keeps its driver and date`
  );
}

/** The task with those fields changed, at its present version. */
export function withFields(
  task: TaskRow,
  fields: TaskChanges,
  timezone: string,
  now: Date
) {
  const { date = task.date, driverId = task.driverId } = fields;
  checkStaysPut(task, date, driverId);
  const edited = checkWindow({
    ...withDriver(onDate(task, date, timezone), driverId, now),
    ...asColumns(fields),
  });
  return isDeepStrictEqual(edited, task) ? task : edited;
}

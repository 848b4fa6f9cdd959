// The row of a new or edited task, by the shared rules, before anything is written.
import {
  ChangeRefusal,
  differencesFrom,
  editTask,
  fieldsOfDraft,
  MESSAGES,
  stateWithDriver,
  t,
  TIME_FIELDS,
  type Sender,
  type Task,
  type TaskChanges,
  type TaskDraft,
} from '@vanward/shared';
import { defaultsOf } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { tasks } from '../../db/schema';
import { ApiError, conflict } from '../errors';
import { showTask, type TaskRow } from '../rows/taskRows';

type Origin = Pick<OrgChange, 'orgId' | 'seq' | 'now'>;

type Order = Omit<
  typeof tasks.$inferInsert,
  'orgId' | 'state' | 'stateAt' | 'version' | 'createdAt' | 'updatedAt' | 'seq'
>;

const TASK_DEFAULTS = defaultsOf(tasks);

/** A task at the beginning of its life. */
export const freshTask = (
  { orgId, seq, now }: Origin,
  order: Order
): TaskRow => ({
  ...TASK_DEFAULTS,
  ...order,
  orgId,
  state: stateWithDriver(order.driverId ?? null),
  stateAt: now,
  version: 1,
  createdAt: now,
  updatedAt: now,
  seq,
});

const INSTANTS = [...TIME_FIELDS, 'stateAt', 'createdAt', 'updatedAt'] as const;

type Columns<Fields> = {
  [Name in keyof Fields]: Name extends (typeof INSTANTS)[number]
    ? TaskRow[Name]
    : Fields[Name];
};

function asColumns<Fields extends Partial<Task>>(fields: Fields) {
  const columns: Record<string, unknown> = { ...fields };
  for (const name of INSTANTS)
    if (fields[name]) columns[name] = new Date(fields[name]);
  return columns as Columns<Fields>;
}

/** Gives the rule's result, or its refusal as the API's. */
export function byRule<Result>(rule: () => Result) {
  try {
    return rule();
  } catch (error) {
    if (!(error instanceof ChangeRefusal)) throw error;
    const { code, words, field } = error;
    throw field
      ? new ApiError(422, code, words, { fields: { [field]: words } })
      : conflict(code, words);
  }
}

export const staleTask = () => conflict('stale', MESSAGES.taskChanged);

export const idTaken = () =>
  conflict('id_taken', () => t('Another task already has that id'));

export const newTask = (
  change: Origin,
  draft: TaskDraft & Partial<Pick<Task, 'standingOrderId'>>,
  sender?: Sender
): TaskRow => ({
  ...freshTask(change, asColumns(byRule(() => fieldsOfDraft(draft)))),
  standingOrderId: draft.standingOrderId ?? null,
  senderId: sender?.id ?? null,
  senderName: sender?.name ?? null,
  fromShop: sender?.scope === 'own_tasks',
});

export const nextVersion = (task: TaskRow, now: Date): TaskRow => ({
  ...task,
  version: task.version + 1,
  updatedAt: now,
});

export const cancelled = (task: TaskRow, now: Date): TaskRow => ({
  ...nextVersion(task, now),
  state: 'cancelled',
  stateAt: now,
});

/** The row with whatever a shared rule changed in its shown form. */
export const rowWith = (row: TaskRow, shown: Task, changed: Task): TaskRow =>
  changed === shown
    ? row
    : { ...row, ...asColumns(differencesFrom(shown, changed)) };

/** The task with those fields changed, at its present version. */
export function withFields(
  row: TaskRow,
  fields: TaskChanges,
  timezone: string,
  now: Date
) {
  const task = showTask(row);
  const moment = { timezone, nowMs: now.getTime() };
  const edited = byRule(() => editTask(task, fields, moment));
  return rowWith(row, task, edited);
}

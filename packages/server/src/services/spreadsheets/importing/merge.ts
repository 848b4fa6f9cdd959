// Importing again merges three ways: a part that the sheet gives as it did last time leaves its task as it is now.
import {
  daysBetween,
  shiftDays,
  taskFieldsSchema,
  type ImportRow,
  type TaskFields,
} from '@vanward/shared';
import { ApiError } from '../../errors';
import type { TaskRow } from '../../rows/taskRows';
import { withFields } from '../../tasks/buildTask';
import { tidyText } from '../cells/text';
import { keysOf, partOf, type Part } from './digests';
import type { LinkedRow } from './linkRows';
import { isWaiting } from './matching';

export const BACKWARD_WINDOW = 'The window ends before it starts.';

const FIELD_NAMES = taskFieldsSchema.keyof().options;

/** What a dispatcher can set, as the API gives it. */
export const fieldsOf = (task: TaskRow) =>
  Object.fromEntries(
    FIELD_NAMES.map(name => {
      const value = task[name];
      return [name, value instanceof Date ? value.toISOString() : value];
    })
  ) as TaskFields;

/** Takes out of the row what has not changed, with its problems: those were fixed or accepted last time. */
export function keepUnchangedParts(row: LinkedRow, timezone: string) {
  const { stored, lastImport, digests, decided, fields, cells } = row;
  if (!stored) return;
  const isUnchanged = (part?: Part) =>
    !!part &&
    !decided.has(part) &&
    !!digests[part] &&
    digests[part] === lastImport?.[part];
  const isAsStored = (name: string, text: unknown) => {
    const own = stored[name as keyof TaskRow];
    // Text that differs only by our own tidying is no change.
    return typeof own === 'string' && tidyText(own) === text;
  };
  for (const name of keysOf(fields)) {
    if (isUnchanged(partOf(name))) {
      delete fields[name];
      row.kept.push(name);
    } else if (fields[name] !== stored[name] && isAsStored(name, fields[name]))
      Object.assign(fields, { [name]: stored[name] });
  }
  row.problems = row.problems.filter(
    ({ field, kind }) =>
      kind === 'columns' ||
      !(
        isUnchanged(partOf(field)) ||
        (field === 'reference' && isAsStored(field, cells[field]))
      )
  );
  moveWindowToTask(fields, row.day, stored, timezone);
}

/** A window that was read for the row's day goes to the day that the task will be on. */
export function moveWindowToTask(
  fields: Partial<TaskFields>,
  day: string,
  stored: TaskRow,
  timezone: string
) {
  const daysOn = daysBetween(day, fields.date ?? stored.date);
  for (const end of ['windowStart', 'windowEnd'] as const)
    if (daysOn && fields[end])
      fields[end] = shiftDays(fields[end], daysOn, timezone);
}

interface Effect {
  /** Null when the window would end before it starts. */
  action: ImportRow['action'] | null;
  /** The stored task as the row would leave it. */
  after?: TaskRow;
}

export function effectOn(
  stored: TaskRow | undefined,
  fields: Partial<TaskFields>,
  timezone: string
): Effect {
  const { windowStart, windowEnd } = fields;
  if (!stored) {
    const isBackward =
      windowStart &&
      windowEnd &&
      Date.parse(windowEnd) < Date.parse(windowStart);
    return { action: isBackward ? null : 'create' };
  }
  if (!isWaiting(stored)) return { action: 'skip', after: stored };
  try {
    const after = withFields(stored, fields, timezone, stored.updatedAt);
    return { action: after === stored ? 'unchanged' : 'update', after };
  } catch (error) {
    if (error instanceof ApiError) return { action: null, after: stored };
    throw error;
  }
}

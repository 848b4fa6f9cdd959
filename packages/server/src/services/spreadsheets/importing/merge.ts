// Importing again merges three ways: a part that the sheet gives as it did last time leaves its task as it is now.
import {
  daysBetween,
  fieldsOfDraft,
  isUnstarted,
  shiftDays,
  t,
  taskFieldsSchema,
  TIME_FIELDS,
  typedDuration,
  type ImportOutcome,
  type ImportRow,
  type TaskDraft,
  type TaskFields,
  type Words,
} from '@vanward/shared';
import { ApiError } from '../../errors';
import type { TaskRow } from '../../rows/taskRows';
import { byRule, withFields } from '../../tasks/buildTask';
import { withStoredIds, writeItems } from '../cells/items';
import { tidyText } from '../cells/text';
import { readSkills } from '../cells/words';
import { keysOf, partOf, type Part } from './digests';
import type { LinkedRow } from './linkRows';

export interface Refusal {
  field: ImportOutcome['refused'][number]['field'];
  words: Words;
}

const backwardWindow = () => t('The window ends before it starts.');
const WINDOW_REFUSALS: Refusal[] = [
  { field: 'windowEnd', words: backwardWindow },
  {
    field: 'secondWindowStart',
    words: () => t('The second window must start after the first has ended.'),
  },
  { field: 'secondWindowEnd', words: backwardWindow },
];

const FIELD_NAMES = taskFieldsSchema.keyof().options;

/** What a dispatcher can set, as the API gives it. */
export const fieldsOf = (task: TaskRow) =>
  Object.fromEntries(
    FIELD_NAMES.map(name => {
      const value = name === 'durationMin' ? typedDuration(task) : task[name];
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
  // A stored skill may have a comma in its name.
  if (fields.skills?.join() === readSkills(stored.skills.join()).join())
    fields.skills = stored.skills;
  if (fields.items) {
    const asStored = tidyText(writeItems(stored.items));
    const isSame = [cells.items, writeItems(fields.items)].includes(asStored);
    fields.items = isSame
      ? stored.items
      : withStoredIds(fields.items, stored.items);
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
  for (const end of TIME_FIELDS)
    if (daysOn && fields[end])
      fields[end] = shiftDays(fields[end], daysOn, timezone);
}

interface Effect {
  action: ImportRow['action'];
  /** Why its windows will not do. */
  refusal?: Refusal;
  /** The stored task as the row would leave it. */
  after?: TaskRow;
}

export function effectOn(
  stored: TaskRow | undefined,
  fields: Partial<TaskFields>,
  timezone: string
): Effect {
  if (stored && !isUnstarted(stored)) return { action: 'skip', after: stored };
  try {
    if (!stored) {
      byRule(() => fieldsOfDraft(fields as TaskDraft));
      return { action: 'create' };
    }
    const after = withFields(stored, fields, timezone, stored.updatedAt);
    return { action: after === stored ? 'unchanged' : 'update', after };
  } catch (error) {
    const refusal = WINDOW_REFUSALS.find(
      ({ field }) => error instanceof ApiError && error.details.fields?.[field]
    );
    if (!refusal) throw error;
    return { action: stored ? 'update' : 'create', after: stored, refusal };
  }
}

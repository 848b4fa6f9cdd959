// Completes a row as a task, from its stored task or the defaults, and says what saving it would do.
import {
  dropFieldOf,
  importFieldLabels,
  inLocale,
  isUnstarted,
  LOCALES,
  PICKUP_FIELDS,
  t,
  type ImportCells,
  type ImportField,
  type ImportRow,
  type TaskFields,
  type TaskType,
} from '@vanward/shared';
import type { TaskRow } from '../../rows/taskRows';
import { shorten } from '../cells/text';
import { shownHeading } from '../columns/findTable';
import { complain, hasProblemIn, hasUnreadDay } from '../rows/sheetRow';
import { describeChanges } from './changes';
import {
  digestOf,
  digestsOfFields,
  EMPTY_DIGEST,
  keysOf,
  partOf,
} from './digests';
import type { Driver } from './drivers';
import { taskIdOf, type LinkedRow } from './linkRows';
import { effectOn, fieldsOf } from './merge';

interface SheetFacts {
  timezone: string;
  currency: string;
  usualType: TaskType;
  headingOf: ImportCells;
  drivers: Driver[];
}

const TITLE_LENGTH = 80;

function titleFor({
  clientName,
  reference,
  address,
}: Partial<Pick<TaskFields, 'clientName' | 'reference' | 'address'>>) {
  const order =
    reference &&
    (/^#?\d+$/.test(reference)
      ? t('Order {reference}', { reference })
      : reference);
  return clientName || order || (address && shorten(address, TITLE_LENGTH));
}

/** For text that an earlier import made up, perhaps for someone else. */
export const localeThatWorded = (
  text: string,
  words: () => string | undefined
) => LOCALES.find(locale => inLocale(locale, words) === text);

/** A title that was made from the client, reference or address follows them. */
function renewTitle({ stored, fields }: LinkedRow) {
  if (!stored || fields.title) return;
  const locale = localeThatWorded(stored.title, () => titleFor(stored));
  if (!locale) return;
  const { clientName, reference, address } = stored;
  const title = inLocale(locale, () =>
    titleFor({ clientName, reference, address, ...fields })
  );
  if (title !== stored.title) fields.title = title;
}

/** What the row's task has, or will have, where the sheet does not say. */
function assumptionsFor(
  row: LinkedRow,
  usualType: TaskType,
  task?: TaskRow
): Partial<TaskFields> & { title: string } {
  if (!task)
    return {
      title: titleFor(row.fields) || t('Row {row}', { row: row.number }),
      type: usualType,
      date: hasUnreadDay(row) ? undefined : row.day,
    };
  const own = fieldsOf(task);
  const { title, type, date, address, lat, lng, pinSource } = own;
  return {
    ...Object.fromEntries(row.kept.map(name => [name, own[name]])),
    title,
    type,
    date,
    address,
    // A new address that was not found must not borrow the old one's pin.
    ...(!(isUnstarted(task) && hasProblemIn(row, 'address')) && {
      lat,
      lng,
      pinSource,
    }),
  };
}

/** What the sheet says that saving could not work out from the task, and what the dispatcher decided. */
function sheetDigestsOf(row: LinkedRow, day: string, timezone: string) {
  const implied = {
    date: digestOf(day),
    ...row.lastImport,
    ...digestsOfFields(row.fields, day, timezone),
  };
  const parts = [...new Set([...keysOf(row.digests), ...row.decided])].filter(
    part =>
      row.decided.has(part) ||
      row.digests[part] !== (implied[part] ?? EMPTY_DIGEST)
  );
  return (
    parts.length > 0 && {
      sheetDigests: Object.fromEntries(
        parts.map(part => [part, row.digests[part] ?? EMPTY_DIGEST])
      ),
    }
  );
}

/** Holding back a cancelled order's row does not stop the task that an earlier import made. */
function warnOfOpenTask({ problems }: LinkedRow) {
  for (const problem of problems)
    if (partOf(problem.field) === 'status')
      problem.message = t(
        'This order has been called off, but its task is still open. Cancel the task on Dispatch.'
      );
}

function headingFor(
  { half }: LinkedRow,
  field: ImportField,
  { headingOf }: SheetFacts
) {
  const twin = half === 'pickup' && PICKUP_FIELDS.get(dropFieldOf(field));
  return shownHeading(
    headingOf[twin || field] ?? headingOf[field] ?? importFieldLabels()[field]
  );
}

export function showRow(row: LinkedRow, sheet: SheetFacts): ImportRow {
  const { stored, fields, number, cells } = row;
  if (!cells.title) renewTitle(row);
  const { action, after, refusal } = effectOn(stored, fields, sheet.timezone);
  if (refusal) {
    const whole = refusal.field === 'windowEnd' ? 'window' : 'secondWindow';
    const columns = [refusal.field, whole, 'window', 'windowEnd'] as const;
    complain(
      row,
      columns.find(field => cells[field]) ?? 'windowStart',
      refusal.words()
    );
  }
  if (stored) warnOfOpenTask(row);
  // A task that is left alone is shown on the day that it is on.
  if (action === 'skip') delete fields.date;
  const assumptions = assumptionsFor(row, sheet.usualType, after);
  const day = fields.date ?? assumptions.date ?? row.day;
  return {
    row: number,
    half: row.half,
    otherHalfId: row.otherHalf && taskIdOf(row.otherHalf),
    task: {
      id: taskIdOf(row),
      ...assumptions,
      ...fields,
      ...sheetDigestsOf(row, day, sheet.timezone),
    },
    assumed: keysOf(assumptions).filter(name => !(name in fields)),
    action,
    changes:
      stored && after && after !== stored
        ? describeChanges(
            fieldsOf(stored),
            fieldsOf(after),
            row.lastImport,
            sheet
          )
        : [],
    problems: (action === 'skip' ? [] : row.problems).map(problem => ({
      ...problem,
      row: number,
      column: headingFor(row, problem.field, sheet),
    })),
    cells,
    matches: row.matches,
  };
}

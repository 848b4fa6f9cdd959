// Completes a row as a task, from its stored task or the defaults, and says what saving it would do.
import {
  addDays,
  IMPORT_FIELD_LABELS,
  instantAt,
  MINUTE_MS,
  toIso,
  type ImportCells,
  type ImportRow,
  type TaskFields,
  type TaskType,
} from '@vanward/shared';
import { LRUCache } from 'lru-cache';
import { WHOLE_DAY } from '../cells/moments';
import { shorten, tidyText } from '../cells/text';
import { complain, hasProblemIn, type WindowEnd } from '../rows/sheetRow';
import { actionOn, BACKWARD_WINDOW } from './matching';
import type { PinnedRow } from './pins';

interface SheetFacts {
  timezone: string;
  defaultDate: string;
  usualType: TaskType;
  headingOf: ImportCells;
}

const TEXTS = ['title', 'address', 'notes', 'clientName', 'reference'] as const;
const TITLE_LENGTH = 80;

/** A sheet repeats a few times thousands of times over, and zone arithmetic is slow. */
const instants = new LRUCache<string, string>({
  max: 10_000,
  memoMethod: key => instantAt(...(key.split(' ') as [string, string, string])),
});

function instantOf(end: WindowEnd, taskDate: string, timezone: string) {
  if ('instant' in end) return end.instant;
  const date = addDays(
    end.date ?? taskDate,
    Math.floor(end.minutes / WHOLE_DAY)
  );
  return instants.memo(
    `${date} ${toIso(end.minutes * MINUTE_MS).slice(11, 16)} ${timezone}`
  );
}

function titleFor(
  { clientName, reference, address }: Partial<TaskFields>,
  number: number
) {
  const order =
    reference && (/^#?\d+$/.test(reference) ? `Order ${reference}` : reference);
  return (
    clientName || order || shorten(address ?? `Row ${number}`, TITLE_LENGTH)
  );
}

function assumptionsFor(row: PinnedRow, sheet: SheetFacts) {
  const { stored, fields } = row;
  if (stored) {
    const { title, type, date, address, lat, lng, pinSource } = stored;
    // A new address that was not found must not borrow the old one's pin.
    return {
      title,
      type,
      date,
      address,
      ...(!hasProblemIn(row, 'address') && { lat, lng, pinSource }),
    };
  }
  const dateUnread =
    hasProblemIn(row, 'date') ||
    row.problems.some(problem => problem.kind === 'dateOrder');
  return {
    title: titleFor(fields, row.number),
    type: sheet.usualType,
    date: dateUnread ? undefined : sheet.defaultDate,
  };
}

export function showRow(
  row: PinnedRow & { id: string },
  sheet: SheetFacts
): ImportRow {
  const { stored, fields, number, cells } = row;
  const assumptions = assumptionsFor(row, sheet);
  const date = fields.date ?? assumptions.date;
  for (const name of ['windowStart', 'windowEnd'] as const) {
    const end = row.window[name];
    if (date && end !== undefined)
      fields[name] = end && instantOf(end, date, sheet.timezone);
  }
  // Text that differs only by our own tidying is no change.
  for (const name of TEXTS) {
    const text = stored?.[name];
    if (text && text !== fields[name] && tidyText(text) === fields[name])
      fields[name] = text;
  }

  const action = actionOn(stored, fields, sheet.timezone);
  if (!action)
    complain(
      row,
      (['windowEnd', 'window'] as const).find(field => cells[field]) ??
        'windowStart',
      BACKWARD_WINDOW
    );
  return {
    row: number,
    task: { id: stored?.id ?? row.id, ...assumptions, ...fields },
    assumed: (Object.keys(assumptions) as (keyof TaskFields)[]).filter(
      name => !(name in fields)
    ),
    action: action ?? (stored ? 'update' : 'create'),
    problems: (action === 'skip' ? [] : row.problems).map(problem => ({
      ...problem,
      row: number,
      column:
        sheet.headingOf[problem.field] ?? IMPORT_FIELD_LABELS[problem.field],
    })),
    cells,
    matches: row.matches,
  };
}

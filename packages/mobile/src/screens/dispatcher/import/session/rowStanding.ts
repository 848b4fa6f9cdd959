// Where each previewed row stands, and how that changes as pins are accepted and rows are saved.
import {
  type ImportOutcome,
  type ImportRow,
  type ImportSummary,
  IMPORT_FIELD_LABELS,
} from '@vanward/shared';

/** `untouched` is a row that changes nothing: it matches its task, or that task has started. */
export type Standing = 'held' | 'ready' | 'imported' | 'untouched';

export type ReviewRow = ImportRow & { standing: Standing };

export function standingOf(
  { problems, action, task }: ImportRow,
  savedIds: ReadonlySet<string>
): Standing {
  if (problems.length > 0) return 'held';
  if (action === 'create' || action === 'update') return 'ready';
  return action === 'unchanged' && savedIds.has(task.id)
    ? 'imported'
    : 'untouched';
}

export const onlyPinInDoubt = ({ problems }: ImportRow) =>
  problems.length > 0 && problems.every(problem => problem.kind === 'pin');

/** An acceptance lapses if the row's pin lands elsewhere, as after a change of columns. */
export const pinKey = ({ row, task }: ImportRow) =>
  `${row} ${task.lat} ${task.lng}`;

export const withAcceptedPins = (
  rows: ImportRow[],
  accepted: ReadonlySet<string>
) =>
  rows.map(row =>
    accepted.has(pinKey(row))
      ? {
          ...row,
          problems: row.problems.filter(problem => problem.kind !== 'pin'),
        }
      : row
  );

export function withRows(rows: ImportRow[], changed: ImportRow[]) {
  const byNumber = new Map(changed.map(row => [row.row, row]));
  return rows.map(row => byNumber.get(row.row) ?? row);
}

/** Rows that were saved now match their tasks, and those that were refused are held back. */
export function afterSaving(sent: ImportRow[], { refused }: ImportOutcome) {
  const refusals = new Map(
    refused.map(({ index, ...refusal }) => [index, refusal])
  );
  return sent.map((row, index): ImportRow => {
    const refusal = refusals.get(index);
    if (!refusal) return { ...row, action: 'unchanged' };
    return {
      ...row,
      problems: [
        {
          ...refusal,
          kind: 'cell',
          row: row.row,
          column: IMPORT_FIELD_LABELS[refusal.field],
        },
      ],
    };
  });
}

/** What importing these rows would do to each day. */
export function countByDay(rows: ImportRow[]) {
  const days = new Map<string, ImportSummary['days'][number]>();
  for (const {
    task: { date = '' },
    action,
  } of rows) {
    const day = days.get(date) ?? { date, created: 0, updated: 0 };
    day[action === 'create' ? 'created' : 'updated']++;
    days.set(date, day);
  }
  return [...days.values()].sort((a, b) => a.date.localeCompare(b.date));
}

/** The day with the most imported work, which is the one to plan. */
export function busiestDate(rows: ImportRow[]) {
  const counts = new Map<string | undefined, number>();
  for (const { task } of rows)
    counts.set(task.date, (counts.get(task.date) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

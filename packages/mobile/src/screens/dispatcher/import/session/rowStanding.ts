// Where each previewed row stands, and how that changes as pins are accepted and rows are saved.
import {
  type ImportOutcome,
  type ImportRow,
  type ImportSummary,
  importFieldLabels,
} from '@vanward/shared';

/** `untouched` is a row that changes nothing: it matches its task, or that task has started. */
export type Standing = 'held' | 'ready' | 'imported' | 'untouched';

export type ReviewRow = ImportRow & { standing: Standing };

/** Tells apart the two tasks of a row with both addresses. */
export const rowKey = ({ row, half }: Pick<ImportRow, 'row' | 'half'>) =>
  `${row} ${half}`;

/** Without the one that only waits for its other half. */
export const ownProblems = ({ problems }: ImportRow) =>
  problems.filter(problem => problem.kind !== 'pair');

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

export function onlyPinInDoubt(row: ImportRow) {
  const problems = ownProblems(row);
  return problems.length > 0 && problems.every(({ kind }) => kind === 'pin');
}

/** An acceptance lapses if the row's pin lands elsewhere, as after a change of columns. */
export const pinKey = ({ row, task }: ImportRow) =>
  `${row} ${task.lat} ${task.lng}`;

/** Accepting a pin also frees the other half that waited for it. */
export function withAcceptedPins(
  rows: ImportRow[],
  accepted: ReadonlySet<string>
) {
  const settled = rows.map(row =>
    accepted.has(pinKey(row))
      ? { ...row, problems: row.problems.filter(({ kind }) => kind !== 'pin') }
      : row
  );
  const heldIds = new Set(
    settled.filter(row => ownProblems(row).length > 0).map(row => row.task.id)
  );
  return settled.map(row =>
    row.otherHalfId && !heldIds.has(row.otherHalfId)
      ? { ...row, problems: ownProblems(row) }
      : row
  );
}

export function withRows(rows: ImportRow[], changed: ImportRow[]) {
  const byKey = new Map(changed.map(row => [rowKey(row), row]));
  return rows.map(row => byKey.get(rowKey(row)) ?? row);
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
          column: importFieldLabels()[refusal.field],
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

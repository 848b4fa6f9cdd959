// What an import did or will do, in words.
import {
  formatDate,
  plural,
  type ImportOutcome,
  type ImportSummary,
  type ImportRow,
} from '@vanward/shared';

const MAX_DAYS_NAMED = 4;

/** With its year, unless that is this year. */
export const dayWords = (date: string, today: string) =>
  formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? undefined : 'mediumWithYear'
  );

type Forms = Parameters<typeof plural>[1];

const listCounts = (...counts: [number, Forms][]) =>
  counts
    .flatMap(([count, forms]) => (count > 0 ? plural(count, forms) : []))
    .join(', ');

export const outcomeWords = ({
  created,
  updated,
  skipped,
  refused,
}: ImportOutcome) =>
  listCounts(
    [created, { one: '1 task added', other: count => `${count} tasks added` }],
    [
      updated,
      { one: '1 task updated', other: count => `${count} tasks updated` },
    ],
    [
      skipped,
      {
        one: '1 task already started',
        other: count => `${count} tasks already started`,
      },
    ],
    [
      refused.length,
      { one: '1 row held back', other: count => `${count} rows held back` },
    ]
  ) || 'These tasks were already imported';

/** A line for each day, such as "Thu 3 Apr: 2 new tasks, 1 update". */
export function daysWords(days: ImportSummary['days'], today: string) {
  const lines = days
    .slice(0, MAX_DAYS_NAMED)
    .map(({ date, created, updated }) => {
      const counts = listCounts(
        [created, { one: '1 new task', other: count => `${count} new tasks` }],
        [updated, { one: '1 update', other: count => `${count} updates` }]
      );
      return `${dayWords(date, today)}: ${counts}`;
    });
  const rest = listCounts([
    days.length - MAX_DAYS_NAMED,
    { one: 'And 1 more day', other: count => `And ${count} more days` },
  ]);
  return [...lines, rest].filter(Boolean).join('\n');
}

export function rowName({ row, half }: ImportRow) {
  if (!half) return `Row ${row}`;
  return half === 'pickup' ? `Pickup of row ${row}` : `Drop of row ${row}`;
}

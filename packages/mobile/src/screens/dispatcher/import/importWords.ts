// What an import did or will do, in words.
import {
  labelled,
  t,
  type ImportOutcome,
  type ImportRow,
  type ImportSummary,
} from '@vanward/shared';
import { formatDay } from '../../../helpers/words/formatDay';

const MAX_DAYS_NAMED = 4;

const listCounts = (...counts: (string | false)[]) =>
  counts.filter(Boolean).join(', ');

export const outcomeWords = ({
  created,
  updated,
  skipped,
  refused,
}: ImportOutcome) =>
  listCounts(
    created > 0 &&
      t('{count, plural, one {# task added} other {# tasks added}}', {
        count: created,
      }),
    updated > 0 &&
      t('{count, plural, one {# task updated} other {# tasks updated}}', {
        count: updated,
      }),
    skipped > 0 &&
      t(
        '{count, plural, one {# task already started} other {# tasks already started}}',
        { count: skipped }
      ),
    refused.length > 0 &&
      t('{count, plural, one {# row held back} other {# rows held back}}', {
        count: refused.length,
      })
  ) || t('These tasks were already imported');

/** A line for each day, such as "Thu 3 Apr: 2 new tasks, 1 update". */
export function daysWords(days: ImportSummary['days'], today: string) {
  const lines = days
    .slice(0, MAX_DAYS_NAMED)
    .map(({ date, created, updated }) => {
      const counts = listCounts(
        created > 0 &&
          t('{count, plural, one {# new task} other {# new tasks}}', {
            count: created,
          }),
        updated > 0 &&
          t('{count, plural, one {# update} other {# updates}}', {
            count: updated,
          })
      );
      return labelled(formatDay(date, today), counts);
    });
  const rest =
    days.length > MAX_DAYS_NAMED &&
    t('{count, plural, one {And # more day} other {And # more days}}', {
      count: days.length - MAX_DAYS_NAMED,
    });
  return [...lines, rest].filter(Boolean).join('\n');
}

export function rowName({ row, half }: ImportRow) {
  if (!half) return t('Row {row}', { row });
  return half === 'pickup'
    ? t('Pickup of row {row}', { row })
    : t('Drop of row {row}', { row });
}

// The ranges of days that one press chooses.
import {
  addDays,
  dateIn,
  formatDate,
  t,
  type AnalyticsFilter,
  type Organisation,
} from '@vanward/shared';
import {
  endOfLastMonth,
  startOfLastMonth,
  startOfMonth,
} from '../../../../helpers/months';

const lastDays = (count: number, today: string) => ({
  from: addDays(today, 1 - count),
  to: today,
});

/** A month of charts would be mostly bare in an organisation's first week. */
export function usualRange(
  { createdAt, timezone }: Organisation,
  today: string
) {
  const week = lastDays(7, today);
  return dateIn(createdAt, timezone) >= week.from ? week : lastDays(30, today);
}

export function presetRanges(today: string) {
  return [
    { label: t('Today'), range: lastDays(1, today) },
    { label: t('Yesterday'), range: lastDays(1, addDays(today, -1)) },
    { label: t('Last 7 days'), range: lastDays(7, today) },
    { label: t('Last 30 days'), range: lastDays(30, today) },
    { label: t('This month'), range: { from: startOfMonth(today), to: today } },
    {
      label: t('Last month'),
      range: { from: startOfLastMonth(today), to: endOfLastMonth(today) },
    },
    { label: t('Last 365 days'), range: lastDays(365, today) },
  ];
}

export const formatRange = ({ from, to }: AnalyticsFilter) =>
  [...new Set([from, to])]
    .map(date => formatDate(date, 'shortWithYear'))
    .join(' – ');

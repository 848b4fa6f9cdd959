// The ranges of days that one press chooses.
import { addDays, formatDate, type AnalyticsFilter } from '@vanward/shared';
import {
  endOfLastMonth,
  startOfLastMonth,
  startOfMonth,
} from '../../../../helpers/months';

export const lastDays = (count: number, today: string) => ({
  from: addDays(today, 1 - count),
  to: today,
});

export function presetRanges(today: string) {
  return [
    { label: 'Today', range: lastDays(1, today) },
    { label: 'Yesterday', range: lastDays(1, addDays(today, -1)) },
    { label: 'Last 7 days', range: lastDays(7, today) },
    { label: 'Last 30 days', range: lastDays(30, today) },
    { label: 'This month', range: { from: startOfMonth(today), to: today } },
    {
      label: 'Last month',
      range: { from: startOfLastMonth(today), to: endOfLastMonth(today) },
    },
    { label: 'Last 365 days', range: lastDays(365, today) },
  ];
}

export const formatRange = ({ from, to }: AnalyticsFilter) =>
  [...new Set([from, to])]
    .map(date => formatDate(date, 'd LLL yyyy'))
    .join(' – ');

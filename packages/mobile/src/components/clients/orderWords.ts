// A standing order's rhythm and standing, in words.
import {
  addDays,
  formatDate,
  formatWeekday,
  hasEndedBy,
  pauseOn,
  type Period,
  type Recurrence,
} from '@vanward/shared';
import type { Tone } from '../../theme/themes';

const WEEKS_OF_MONTH = [
  (days: string) => `The first ${days} of each month`,
  (days: string) => `The second ${days} of each month`,
  (days: string) => `The third ${days} of each month`,
  (days: string) => `The fourth ${days} of each month`,
  (days: string) => `The last ${days} of each month`,
];

/** "Tuesday", "Mon, Thu" or "Mon–Fri". */
export function formatWeekdays(weekdays: number[]) {
  const names = weekdays.map(day =>
    formatWeekday(day, weekdays.length === 1 ? 'longWeekday' : 'weekday')
  );
  const isRun =
    weekdays.length > 2 &&
    weekdays.at(-1)! - weekdays[0]! === weekdays.length - 1;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export function describeRhythm({ rhythm, weekdays }: Recurrence) {
  const days = formatWeekdays(weekdays);
  if (rhythm.kind === 'month_day') return `Day ${rhythm.day} of each month`;
  if (rhythm.kind === 'month_week')
    return WEEKS_OF_MONTH[rhythm.week - 1]!(days);
  if (rhythm.every > 1) return `${days}, every ${rhythm.every} weeks`;
  return weekdays.length === 7 ? 'Every day' : `Every ${days}`;
}

export const formatDay = (date: string, today: string) =>
  formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? undefined : 'mediumWithYear'
  );

export const formatPeriod = ({ from, to }: Period, today: string) =>
  [...new Set([from, to])].map(date => formatDay(date, today)).join(' – ');

/** Null for an order that simply runs. */
export function describeStanding(
  order: Recurrence,
  today: string
): { label: string; tone: Tone } | null {
  const pause = pauseOn(order, today);
  const nextPause = order.pauses
    .map(({ from }) => from)
    .sort()
    .find(from => from > today);
  if (hasEndedBy(order, today) || hasEndedBy(order, order.from))
    return { label: 'Ended', tone: 'neutral' };
  if (pause)
    return {
      label: `Paused until ${formatDay(pause.to, today)}`,
      tone: 'progress',
    };
  if (nextPause)
    return { label: `Pauses ${formatDay(nextPause, today)}`, tone: 'progress' };
  if (order.from > addDays(today, 7))
    return { label: `Starts ${formatDay(order.from, today)}`, tone: 'info' };
  return order.until
    ? { label: `Ends ${formatDay(order.until, today)}`, tone: 'neutral' }
    : null;
}

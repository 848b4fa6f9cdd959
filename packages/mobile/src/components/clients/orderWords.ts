// A standing order's rhythm and standing, in words.
import {
  addDays,
  formatWeekday,
  hasEndedBy,
  pauseOn,
  t,
  weekdaysInOrder,
  type Period,
  type Recurrence,
} from '@vanward/shared';
import { formatDay } from '../../helpers/words/formatDay';
import type { Tone } from '../../theme/themes';

const WEEKS_OF_MONTH = [
  (days: string) => t('The first {weekdays} of each month', { weekdays: days }),
  (days: string) =>
    t('The second {weekdays} of each month', { weekdays: days }),
  (days: string) => t('The third {weekdays} of each month', { weekdays: days }),
  (days: string) =>
    t('The fourth {weekdays} of each month', { weekdays: days }),
  (days: string) => t('The last {weekdays} of each month', { weekdays: days }),
];

/** From the first day of the reader's week. */
export const inWeekOrder = (weekdays: number[]) =>
  weekdaysInOrder()
    .map(Number)
    .filter(day => weekdays.includes(day));

/** "Tuesday", "Mon, Thu" or "Mon–Fri". */
export function formatWeekdays(weekdays: number[]) {
  const days = inWeekOrder(weekdays);
  const names = days.map(day =>
    formatWeekday(day, weekdays.length === 1 ? 'longWeekday' : 'weekday')
  );
  const isRun =
    days.length > 2 && (days.at(-1)! - days[0]! + 7) % 7 === days.length - 1;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export function describeRhythm({
  rhythm,
  weekdays,
}: Pick<Recurrence, 'rhythm' | 'weekdays'>) {
  const days = formatWeekdays(weekdays);
  if (rhythm.kind === 'month_day')
    return t('Day {day} of each month', { day: rhythm.day });
  if (rhythm.kind === 'month_week')
    return WEEKS_OF_MONTH[rhythm.week - 1]!(days);
  if (rhythm.every === 1 && weekdays.length === 7) return t('Every day');
  return t(
    '{count, plural, one {{weekdays}, every week} other {{weekdays}, every # weeks}}',
    { count: rhythm.every, weekdays: days }
  );
}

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
    return {
      label: t('Ended', { context: 'standing order' }),
      tone: 'neutral',
    };
  if (pause)
    return {
      label: t('Paused until {date}', { date: formatDay(pause.to, today) }),
      tone: 'progress',
    };
  if (nextPause)
    return {
      label: t('Pauses {date}', { date: formatDay(nextPause, today) }),
      tone: 'progress',
    };
  if (order.from > addDays(today, 7))
    return {
      label: t('Starts {date}', { date: formatDay(order.from, today) }),
      tone: 'info',
    };
  return order.until
    ? {
        label: t('Ends {date}', { date: formatDay(order.until, today) }),
        tone: 'neutral',
      }
    : null;
}

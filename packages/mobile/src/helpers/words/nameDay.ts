// A day as people say it: "Today, 8 Jan", "Fri 15 Jan", or "15 Jan 2025" in another year.
import { daysBetween, formatDate, t, type Words } from '@vanward/shared';

const NEAR_DAYS: Record<number, Words> = {
  [-1]: () => t('Yesterday'),
  0: () => t('Today'),
  1: () => t('Tomorrow'),
};

export function nameDay(date: string, today: string) {
  const near = NEAR_DAYS[daysBetween(today, date)];
  if (near) return `${near()}, ${formatDate(date, 'short')}`;
  const thisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, thisYear ? undefined : 'shortWithYear');
}

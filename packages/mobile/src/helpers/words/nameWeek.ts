// A week's first and last day, as briefly as they can be put: "4 – 10 Jan", or "Jan 3 – 9".
import { addDays, formatDate } from '@vanward/shared';

export function nameWeek(firstDay: string, today: string) {
  const lastDay = addDays(firstDay, 6);
  const thisYear = lastDay.slice(0, 4) === today.slice(0, 4);
  const from = formatDate(firstDay, 'short');
  const to = formatDate(lastDay, thisYear ? 'short' : 'shortWithYear');
  if (firstDay.slice(0, 7) !== lastDay.slice(0, 7)) return `${from} – ${to}`;

  const [leadingDay] = /^\d+\.?/.exec(from) ?? [];
  return leadingDay
    ? `${leadingDay} – ${to}`
    : `${from} – ${thisYear ? formatDate(lastDay, 'day') : to}`;
}

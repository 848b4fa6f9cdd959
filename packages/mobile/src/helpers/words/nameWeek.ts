// A week's first and last day, as briefly as they can be put.
import { addDays, formatDate } from '@vanward/shared';

export function nameWeek(monday: string, today: string) {
  const sunday = addDays(monday, 6);
  const oneMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  const thisYear = sunday.slice(0, 4) === today.slice(0, 4);
  return `${formatDate(monday, oneMonth ? 'day' : 'short')} – ${formatDate(sunday, thisYear ? 'short' : 'shortWithYear')}`;
}

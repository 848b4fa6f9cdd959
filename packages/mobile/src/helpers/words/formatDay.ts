// A date with its year, unless that is this year.
import { formatDate } from '@vanward/shared';

export const formatDay = (date: string, today: string) =>
  formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? undefined : 'mediumWithYear'
  );

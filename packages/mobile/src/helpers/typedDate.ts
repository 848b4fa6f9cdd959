// Reads a day as people type it: tomorrow, fri, 7 Jan, Jan 7 2027, 7.1. or 2027-01-07.
import { addDays, dateSchema, daysBetween, formatDate } from '@vanward/shared';

const twoDigits = (number: string | number) => String(number).padStart(2, '0');

const MONTHS = Array.from({ length: 12 }, (_, index) =>
  formatDate(`2000-${twoDigits(index + 1)}-01`, 'longMonth').toLowerCase()
);

// 7/1 is left out, since it is another day on each side of the Atlantic.
const SPELLINGS = [
  /^(?<year>\d{4})-(?<month>\d\d?)-(?<day>\d\d?)$/,
  /^(?<day>\d\d?)\.(?<month>\d\d?)(?:\.(?<year>\d{4})?)?$/,
  /^(?<day>\d\d?) ?(?<month>[a-z]{3,})(?: (?<year>\d{4}))?$/,
  /^(?<month>[a-z]{3,}) ?(?<day>\d\d?)(?:,? (?<year>\d{4}))?$/,
];

function namedDay(word: string, today: string) {
  const near = ['yesterday', 'today', 'tomorrow'].indexOf(word);
  if (near >= 0) return addDays(today, near - 1);
  if (word.length < 3) return undefined;
  return [1, 2, 3, 4, 5, 6, 7]
    .map(days => addDays(today, days))
    .find(date =>
      formatDate(date, 'longWeekday').toLowerCase().startsWith(word)
    );
}

/** Gives YYYY-MM-DD, or nothing for text that is not plainly one day. Without a year, it is the nearest such day. */
export function readTypedDate(text: string, today: string) {
  const typed = text.trim().toLowerCase();
  const { day, month, year } =
    SPELLINGS.map(spelling => spelling.exec(typed)).find(Boolean)?.groups ?? {};
  if (!day || !month) return namedDay(typed, today);

  const monthNumber =
    Number(month) || MONTHS.findIndex(name => name.startsWith(month)) + 1;
  const thisYear = Number(today.slice(0, 4));
  const distance = (date: string) => Math.abs(daysBetween(today, date));
  return (year ? [year] : [thisYear + 1, thisYear, thisYear - 1])
    .map(inYear => `${inYear}-${twoDigits(monthNumber)}-${twoDigits(day)}`)
    .filter(date => dateSchema.safeParse(date).success)
    .sort((a, b) => distance(a) - distance(b))[0];
}

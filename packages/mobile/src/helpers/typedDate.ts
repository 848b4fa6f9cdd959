// Reads a day as people type it in the current locale: mañana, fri, 7. Jan., Jan 7 2027, 7.1., 1/7 or 2027-01-07.
import {
  addDays,
  currentLocale,
  dateSchema,
  daysBetween,
  formatDate,
  inLocale,
  languageOf,
  LOCALES,
  type DateStyle,
} from '@vanward/shared';
import { fold } from './search';

interface Reading {
  day?: string;
  month?: string;
  year?: string;
}

const YEAR_FIRST = /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)$/;
const IN_FIGURES = /^(\d\d?)([-./]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d)?)?$/;
const WITH_MONTH_NAME = [
  /^(?<day>\d\d?)(?:\.|st|nd|rd|th|er|º)? ?(?:de |of )?(?<month>[a-z]{3,})\.?(?:,? (?:del? )?(?<year>\d{4}))?$/,
  /^(?<month>[a-z]{3,})\.? ?(?<day>\d\d?)(?:st|nd|rd|th)?(?:,? (?<year>\d{4}))?$/,
];

const twoDigits = (number: string | number) => String(number).padStart(2, '0');

const MONTHS = Array.from(
  { length: 12 },
  (_, index) => `2000-${twoDigits(index + 1)}-01`
);

function onlyOne(dates: (string | undefined)[]) {
  const [date, another] = new Set(dates.filter(Boolean));
  return another ? undefined : date;
}

/** Asks every region of the language, so that Januar does for Jänner. */
function namedAmong(dates: string[], style: DateStyle, start: string) {
  const regions = LOCALES.filter(
    locale => languageOf(locale) === languageOf(currentLocale())
  );
  return onlyOne(
    dates.filter(date =>
      regions.some(locale =>
        fold(inLocale(locale, () => formatDate(date, style))).startsWith(start)
      )
    )
  );
}

const withoutMarks = (text: string) => fold(text).replace(/[-.'’\s]/g, '');

function namedDay(typed: string, today: string) {
  const word = withoutMarks(typed);
  const nearDays = new Intl.RelativeTimeFormat(currentLocale(), {
    numeric: 'auto',
  });
  const near = [-2, -1, 0, 1, 2].find(
    days => withoutMarks(nearDays.format(days, 'day')) === word
  );
  if (near !== undefined) return addDays(today, near);
  if (word.length < 2) return undefined;
  const week = [1, 2, 3, 4, 5, 6, 7].map(days => addDays(today, days));
  return namedAmong(week, 'longWeekday', word);
}

function readingsOf(typed: string): Reading[] {
  const [, first, mark, second, year] = IN_FIGURES.exec(typed) ?? [];
  if (first) {
    const dayFirst = { day: first, month: second, year };
    const monthFirst = { day: second, month: first, year };
    if (currentLocale() === 'en-US' && mark !== '.') return [monthFirst];
    // Elsewhere in these two countries, both orders are in use.
    return /US|CA/.test(currentLocale()) ? [dayFirst, monthFirst] : [dayFirst];
  }
  return [YEAR_FIRST, ...WITH_MONTH_NAME].flatMap<Reading>(
    spelling => spelling.exec(typed)?.groups ?? []
  );
}

function dateOf({ day = '', month = '', year }: Reading, today: string) {
  const monthNumber = Number(month)
    ? twoDigits(month)
    : namedAmong(MONTHS, 'longMonth', month)?.slice(5, 7);
  if (!monthNumber) return undefined;
  const thisYear = Number(today.slice(0, 4));
  const distance = (date: string) => Math.abs(daysBetween(today, date));
  return (
    year ? [year.padStart(4, '20')] : [thisYear + 1, thisYear, thisYear - 1]
  )
    .map(inYear => `${inYear}-${monthNumber}-${twoDigits(day)}`)
    .filter(date => dateSchema.safeParse(date).success)
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** Gives YYYY-MM-DD, or nothing for text that is not plainly one day. Without a year, it is the nearest such day. */
export function readTypedDate(text: string, today: string) {
  const typed = fold(text).trim().replace(/\s+/g, ' ');
  const readings = readingsOf(typed);
  return readings.length > 0
    ? onlyOne(readings.map(reading => dateOf(reading, today)))
    : namedDay(typed, today);
}

// Dates in the spellings that people and systems use. One that reads both ways is never guessed.
import { fold } from '@vanward/region';
import {
  addDays,
  dateSchema,
  daysBetween,
  formatDate,
  t,
  type DateOrder,
} from '@vanward/shared';
import { CellProblem, quote } from './text';

/** The same date twice, unless day and month could be swapped. Undefined where there is no such day. */
export type DateReadings = Record<DateOrder, string | undefined>;

const LANGUAGES = ['en-US', 'en-GB', 'de', 'fr', 'es', 'it', 'nl', 'pt'];

function namesOf(part: 'month' | 'weekday', moments: number[]) {
  const formats = LANGUAGES.flatMap(language =>
    (['long', 'short'] as const).map(
      length =>
        new Intl.DateTimeFormat(language, { [part]: length, timeZone: 'UTC' })
    )
  );
  return new Map(
    formats.flatMap(format =>
      moments.map((moment, index) => [fold(format.format(moment)), index + 1])
    )
  );
}
const MONTHS = namesOf(
  'month',
  Array.from({ length: 12 }, (_, month) => Date.UTC(2024, month))
);
const WEEKDAYS = namesOf(
  'weekday',
  Array.from({ length: 7 }, (_, day) => Date.UTC(2024, 0, day + 1))
);

const YEAR_FIRST =
  /^(?<y>\d{4})([-/.]?)(?<m>\d\d|(?<=\D)\d)\2(?<d>\d\d|(?<=\D)\d)(?!\d)/;
const IN_FIGURES =
  /^(?<d>\d\d?)(?:([-/.]) ?(?<m>\d\d?)\2 ?(?<y>\d{4}|\d\d)(?![\d:]|\.\d)|\/(?<m2>\d\d?)(?![\d/])|\.(?<m3>\d\d?)\.(?!\d))/;
const DAY_THEN_NAME =
  /^(?<d>\d\d?)(?:st|nd|rd|th|er)?[-./ ]*(?:of |de )?(?<name>\p{L}{3,})\.?(?:(?:,? |[-/]| de )?(?<y>20\d\d)|[-/ ](?<y2>\d\d)(?= \d|$))?/u;
const NAME_THEN_DAY =
  /^(?<name>\p{L}{3,})\.?[- ](?<d>\d\d?)(?:st|nd|rd|th)?(?!\d)(?:(?:, ?|[- ])(?<y>20\d\d))?/u;
const DAYS_AHEAD = { today: 0, tomorrow: 1 };

/** Without a year, the one that puts the day nearest to today. */
function dateOf(
  year: string | undefined,
  month: number,
  day: number,
  today: string
) {
  const thisYear = Number(today.slice(0, 4));
  const years = year
    ? [year.padStart(4, '20')]
    : [thisYear, thisYear + 1, thisYear - 1];
  const distance = (date: string) => Math.abs(daysBetween(today, date));
  return years
    .map(each =>
      [each, month, day].map(part => String(part).padStart(2, '0')).join('-')
    )
    .filter(date => dateSchema.safeParse(date).success)
    .sort((a, b) => distance(a) - distance(b))[0];
}

export const certain = (date?: string): DateReadings => ({
  dayFirst: date,
  monthFirst: date,
});

function matchDate(text: string, today: string) {
  for (const pattern of [
    YEAR_FIRST,
    IN_FIGURES,
    DAY_THEN_NAME,
    NAME_THEN_DAY,
  ]) {
    const match = pattern.exec(text);
    if (!match?.groups) continue;
    const { d, m, m2, m3, name, y, y2 } = match.groups;
    const month = name ? MONTHS.get(fold(name)) : Number(m ?? m2 ?? m3);
    if (month === undefined) continue;
    const readings = certain(dateOf(y ?? y2, month, Number(d), today));
    // Nobody who writes dates with full stops puts the month first.
    if (
      pattern === IN_FIGURES &&
      !(match[0].includes('.') && readings.dayFirst)
    )
      readings.monthFirst = dateOf(y, Number(d), month, today);
    return { spelt: match[0], readings };
  }
  const [word, days] =
    Object.entries(DAYS_AHEAD).find(([each]) => text.startsWith(each)) ?? [];
  return word
    ? { spelt: word, readings: certain(addDays(today, days ?? 0)) }
    : null;
}

/** The date with which a plain text begins, and what follows it. */
export function takeDate(text: string, today: string) {
  const [weekday = ''] = /^\p{L}+\.?,? /u.exec(text) ?? [];
  const starts =
    weekday && WEEKDAYS.has(fold(weekday))
      ? [text.slice(weekday.length), text]
      : [text];
  for (const start of starts) {
    const found = matchDate(start, today);
    if (found)
      return {
        ...found,
        rest: start
          .slice(found.spelt.length)
          .replace(/^(t|,? (at |um |à )?)/, ''),
      };
  }
  return null;
}

/** The order that a date shows beyond doubt, as 31/01 does. */
export function orderShownBy({
  dayFirst,
  monthFirst,
}: DateReadings): DateOrder | undefined {
  if (!dayFirst === !monthFirst) return undefined;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

export function chooseDate(
  text: string,
  readings: DateReadings,
  order?: DateOrder
) {
  const { dayFirst = readings.monthFirst, monthFirst = readings.dayFirst } =
    readings;
  if (!dayFirst || !monthFirst)
    throw new CellProblem(
      t('{cell} is not a day from 2000 to 2099.', { cell: quote(text) })
    );
  if (dayFirst !== monthFirst && !order)
    throw new CellProblem(
      t(
        '{cell} could be {date} or {otherDate}. Say whether the day or the month comes first.',
        {
          cell: quote(text),
          date: formatDate(dayFirst, 'long'),
          otherDate: formatDate(monthFirst, 'long'),
        }
      ),
      'dateOrder'
    );
  return order === 'monthFirst' ? monthFirst : dayFirst;
}

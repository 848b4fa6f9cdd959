// Reads every row's date and window together, since one row's 31/01 or 14:00 explains the others.
import {
  addDays,
  clockTimeIn,
  dateIn,
  daysBetween,
  formatDate,
  instantAt,
  MINUTE_MS,
  t,
  toIso,
  type DateOrder,
  type ImportField,
  type ImportPreview,
} from '@vanward/shared';
import { LRUCache } from 'lru-cache';
import { chooseDate, orderShownBy } from '../cells/dates';
import { settleClocks } from '../cells/halfOfDay';
import {
  NOON,
  readDay,
  readSpan,
  readTime,
  WHOLE_DAY,
  windowsIn,
  type Moment,
} from '../cells/moments';
import { complain, hasProblemIn, readCell, type SheetRow } from './sheetRow';

export interface Calendar {
  timezone: string;
  today: string;
  defaultDate: string;
  dateOrder?: DateOrder;
}

type Sourced = Moment & { field: ImportField };
type Span = Partial<Record<'start' | 'end', Sourced>>;
type WindowName = 'window' | 'secondWindow';
type Schedule = Partial<Record<'day' | 'ready', Sourced>> &
  Record<WindowName, Span>;
type Habits = Calendar & { uses24Hours: boolean };

const EVENING = 18 * 60;
/** A date this far from the sheet's others most likely has the wrong year. */
const ODD_DATE_DAYS = 180;

function readMoments(row: SheetRow, today: string): Schedule {
  const from = (field: ImportField, moment?: Moment) =>
    moment && { ...moment, field };
  const own = (field: ImportField, read: typeof readTime) =>
    from(
      field,
      readCell(row, field, text => read(text, today))
    );
  function spanOf(name: WindowName, field: ImportField, part?: string) {
    const span = readCell(row, field, text => readSpan(part ?? text, today));
    return {
      start: own(`${name}Start`, readTime) ?? from(field, span?.start),
      end: own(`${name}End`, readTime) ?? from(field, span?.end),
    };
  }
  const [first, second] = windowsIn(row.cells.window ?? '');
  return {
    day: own('date', readDay),
    ready: own('readyAt', readTime),
    window: spanOf('window', 'window', first),
    secondWindow: spanOf(
      'secondWindow',
      second ? 'window' : 'secondWindow',
      second
    ),
  };
}

const namesDay = ({ day, window }: Schedule) =>
  [day, window.start, window.end].some(
    moment => moment?.instant ?? moment?.readings
  );

/** Systems write a bare date as its midnight, here or in Greenwich. */
const isGreenwichDate = ({ field, instant }: Sourced) =>
  field === 'date' && !!instant?.includes('T00:00:00');
const hasTimeOfDay = (day: Sourced, timezone: string) =>
  day.instant
    ? !isGreenwichDate(day) && clockTimeIn(day.instant, timezone) !== '00:00'
    : !!day.clock?.minutes;

function dateOf(
  row: SheetRow,
  moment: Sourced | undefined,
  { timezone, dateOrder }: Calendar
) {
  if (moment?.instant)
    return dateIn(moment.instant, isGreenwichDate(moment) ? 'utc' : timezone);
  const readings = moment?.readings;
  return (
    readings &&
    readCell(row, moment.field, text =>
      chooseDate(moment.spelt ?? text, readings, dateOrder)
    )
  );
}

/** A sheet repeats a few times thousands of times over, and zone arithmetic is slow. */
const instants = new LRUCache<string, string>({
  max: 10_000,
  memoMethod: key => instantAt(...(key.split(' ') as [string, string, string])),
});

/** `minutes` count from the midnight that begins `date`, and may reach into the next day. */
function windowEnd(
  moment: Moment | undefined,
  minutes: number | undefined,
  date: string,
  timezone: string
) {
  if (moment?.instant) return moment.instant;
  if (minutes === undefined) return null;
  const day = addDays(date, Math.floor(minutes / WHOLE_DAY));
  const time = toIso(minutes * MINUTE_MS).slice(11, 16);
  return instants.memo(`${day} ${time} ${timezone}`);
}

/** The span's two moments, each null if it is not given. */
function settleSpan(row: SheetRow, { start, end }: Span, habits: Habits) {
  const [startDate, endDate] = [start, end].map(moment =>
    moment && hasProblemIn(row, moment.field)
      ? undefined
      : dateOf(row, moment, habits)
  );
  const field = (start ?? end)?.field;
  const clocks =
    field &&
    readCell(row, field, text =>
      settleClocks(text, start?.clock, end?.clock, habits.uses24Hours)
    );
  const { from, to } = clocks ?? {};
  const overnight =
    from !== undefined &&
    to !== undefined &&
    to < from &&
    !endDate &&
    (to === 0 || (from >= EVENING && to < NOON));

  const { timezone } = habits;
  return [
    windowEnd(start, from, startDate ?? row.day, timezone),
    windowEnd(
      end,
      overnight ? to + WHOLE_DAY : to,
      endDate ?? startDate ?? row.day,
      timezone
    ),
  ];
}

function settle(row: SheetRow, schedule: Schedule, habits: Habits) {
  const { cells, fields } = row;
  const { day, ready, window } = schedule;
  const date = [day, window.start, window.end]
    .map(moment => dateOf(row, moment, habits))
    .find(Boolean);
  if (date) row.day = fields.date = date;
  if (day && !window.end && hasTimeOfDay(day, habits.timezone))
    window.start ??= day;

  for (const name of ['window', 'secondWindow'] as const) {
    const [start, end] = settleSpan(row, schedule[name], habits);
    // A cell for the whole window speaks for the second one too.
    const isWhole = 'window' in cells || name in cells;
    if (start || isWhole || `${name}Start` in cells)
      fields[`${name}Start`] = start;
    if (isWhole || `${name}End` in cells) fields[`${name}End`] = end;
  }
  if ('readyAt' in cells)
    [fields.readyAt] = settleSpan(row, { start: ready }, habits);
}

/** Among rows for another day, an empty date is more likely "as above" than today. */
function doubtEmptyDates(rows: SheetRow[], defaultDate: string) {
  if (!rows.some(({ fields }) => fields.date && fields.date !== defaultDate))
    return;
  for (const row of rows) {
    if (
      row.cells.date === '' &&
      !row.fields.date &&
      !hasProblemIn(row, 'window', 'windowStart', 'windowEnd')
    )
      complain(
        row,
        'date',
        t(
          'The date is empty, and other rows are not for {date}. Enter its date.',
          { date: formatDate(defaultDate) }
        )
      );
  }
}

function doubtOddDates(rows: SheetRow[]) {
  const dated = rows.filter(row => row.fields.date);
  const usual = dated.map(row => row.day).sort()[dated.length >> 1]!;
  const spelt = (date: string) => formatDate(date, 'longWithYear');
  for (const row of dated)
    if (
      !row.fix &&
      Math.abs(daysBetween(usual, row.day)) > ODD_DATE_DAYS &&
      !row.cells.id
    )
      complain(
        row,
        (['date', 'window', 'windowStart'] as const).find(
          field => row.cells[field]
        ) ?? 'windowEnd',
        t(
          'This row is for {date}, and the others are for about {usualDate}. Check its year.',
          { date: spelt(row.day), usualDate: spelt(usual) }
        ),
        'oddDate'
      );
}

function questionFrom(moments: Moment[]): ImportPreview['dateQuestion'] {
  for (const { spelt: text, readings } of moments) {
    const { dayFirst, monthFirst } = readings ?? {};
    if (text && dayFirst && monthFirst && dayFirst !== monthFirst)
      return { text, dayFirst, monthFirst };
  }
  return null;
}

/** Each job is the one or two stops of a row. Gives the question to ask, if the sheet does not show whether day or month comes first. */
export function readSchedules(jobs: SheetRow[][], calendar: Calendar) {
  const rows = jobs.flat();
  const schedules = new Map(
    rows.map(row => [row, readMoments(row, calendar.today)])
  );
  const moments = [...schedules.values()]
    .flatMap(({ day, ready, window, secondWindow }) => [
      day,
      ready,
      ...Object.values(window),
      ...Object.values(secondWindow),
    ])
    .filter(moment => !!moment);
  const orders = [
    ...new Set(
      moments.flatMap(
        ({ readings }) => (readings && orderShownBy(readings)) ?? []
      )
    ),
  ];
  const shownOrder = orders.length === 1 ? orders[0] : undefined;
  const habits = {
    ...calendar,
    dateOrder: calendar.dateOrder ?? shownOrder,
    uses24Hours: moments.some(
      ({ clock }) => clock && !clock.half && clock.minutes >= NOON + 60
    ),
  };
  for (const stops of jobs) {
    // A half that names no day is on that of its other half.
    const dated = stops.filter(stop => namesDay(schedules.get(stop)!));
    for (const stop of new Set([...dated, ...stops])) {
      const { date } = dated[0]?.fields ?? {};
      if (date && !dated.includes(stop)) stop.day = stop.fields.date = date;
      settle(stop, schedules.get(stop)!, habits);
    }
  }
  doubtEmptyDates(rows, calendar.defaultDate);
  doubtOddDates(rows);
  return shownOrder ? null : questionFrom(moments);
}

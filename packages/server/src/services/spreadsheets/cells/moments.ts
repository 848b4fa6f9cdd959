// Reads a cell that holds a date, a time of day or both, or a range of them.
import { addDays, instantSchema, t, toIso } from '@vanward/shared';
import { certain, takeDate, type DateReadings } from './dates';
import { CellProblem, plain, quote } from './text';

export interface Clock {
  minutes: number;
  half?: 'am' | 'pm';
  /** `hour` is a lone 2 and `loose` is 2:30, which may both mean the afternoon. 02:30 and 14 are `exact`. */
  style: 'hour' | 'loose' | 'exact';
}

export interface Moment {
  /** The date as it was typed. */
  spelt?: string;
  readings?: DateReadings;
  clock?: Clock;
  /** For a moment that came with its own zone. */
  instant?: string;
}

export interface Span {
  start?: Moment;
  end?: Moment;
}

export const NOON = 720;
export const WHOLE_DAY = 1440;
const SERIAL_DAY_ZERO = '1899-12-30';

const CLOCK =
  /^(\d\d?)(?:(?:[:.,]| ?[hu] ?)?([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?m?\.?|(h|hrs|u|uhr|uur)|o'clock)?$/;
const CLOCK_WORDS = new Map([
  ['noon', '12:00'],
  ['12 noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
]);
const ANY_TIME =
  /^(any|any ?time|all ?day|asap|eod|cob|flexible|ganztags|ganztägig)$/;
const MORNING =
  /^(am|mornings?|vormittags?|morgens|matin|mañana|mattina|ochtend|manhã)$/;
const AFTERNOON =
  /^(pm|afternoons?|nachmittags?|après-midi|pomeriggio|middag|tarde)$/;
const ZONED =
  /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(?:z|utc|([+-]\d\d):?(\d\d))$/;
const RANGE_GAP =
  / ?(?:[-~/]|\b(?:to|till|until|and|bis|tot|et|hasta)\b) ?| [aày] /g;

const fromDayShare = (share: number): Clock => ({
  minutes: Math.round(share * WHOLE_DAY),
  style: 'exact',
});

function matchClock(text: string): Clock | undefined {
  if (/^0[.,](5|25|75|\d{3,})$/.test(text))
    return fromDayShare(Number(text.replace(',', '.')));
  const [, hourText, minuteText, letter, suffix] =
    CLOCK.exec(CLOCK_WORDS.get(text) ?? text) ?? [];
  const hour = Number(hourText);
  const minutes = hour * 60 + Number(minuteText ?? 0);
  if (!hourText || minutes > WHOLE_DAY || (letter === 'a' && hour > 12))
    return undefined;
  if (letter)
    return {
      minutes: (minutes % NOON) + (letter === 'p' ? NOON : 0),
      half: letter === 'p' ? 'pm' : 'am',
      style: 'exact',
    };
  if (suffix || hour >= 12 || hourText.startsWith('0'))
    return { minutes, style: 'exact' };
  return { minutes, style: minuteText ? 'loose' : 'hour' };
}

/** A moment as machines write it: with a zone, since 1970, or in a spreadsheet's count of days. */
function matchStamp(text: string): Moment | undefined {
  if (/^(3[7-9]|[4-6]\d)\d{3}([.,]\d+)?$/.test(text)) {
    const days = Number(text.replace(',', '.'));
    return {
      readings: certain(addDays(SERIAL_DAY_ZERO, Math.floor(days))),
      clock: days % 1 ? fromDayShare(days % 1) : undefined,
    };
  }
  const [, date, time, seconds, hours = '+00', minutes = '00'] =
    ZONED.exec(text) ?? [];
  // "2027-01-08 09:00-12:00" is a window, not a time twelve hours behind Greenwich.
  if (hours.startsWith('-') && !seconds && text[10] !== 't') return undefined;
  let instant = date && `${date}T${time}${seconds ?? ':00'}${hours}:${minutes}`;
  if (/^\d{10}(\d{3})?$/.test(text))
    instant = toIso(Number(text.padEnd(13, '0')));
  return instant && instantSchema.safeParse(instant).success
    ? { instant: toIso(instant) }
    : undefined;
}

function matchMoment(text: string, today: string): Moment | undefined {
  if (!text || ANY_TIME.test(text)) return {};
  const alone = matchClock(text);
  if (alone) return { clock: alone };
  const stamp = matchStamp(text);
  const date = stamp ? null : takeDate(text, today);
  if (!date) return stamp;
  const clock = matchClock(date.rest);
  return clock || !date.rest ? { ...date, clock } : undefined;
}

export function readDay(text: string, today: string) {
  const moment = matchMoment(plain(text), today);
  if (!moment?.readings && !moment?.instant)
    throw new CellProblem(
      t('{cell} is not a date. Write it like {example}.', {
        cell: quote(text),
        example: today,
      })
    );
  return moment;
}

/** Route planners count seconds since midnight. In a column of times, such a number is never a spreadsheet's count of days. */
function matchTime(text: string, today: string): Moment | undefined {
  if (!/^\d{5}$/.test(text)) return matchMoment(text, today);
  const minutes = Number(text) / 60;
  return Number.isInteger(minutes) && minutes <= WHOLE_DAY
    ? { clock: { minutes, style: 'exact' } }
    : undefined;
}

export function readTime(text: string, today: string) {
  const moment = matchTime(plain(text), today);
  if (!moment)
    throw new CellProblem(
      t('{cell} is not a time. Write it like 14:30.', { cell: quote(text) })
    );
  return moment;
}

/** "9-12", "by noon", "after 2pm", or one time, which is when the window opens. */
export function readSpan(text: string, today: string): Span {
  const range = plain(text)
    .replace(MORNING, '-12:00')
    .replace(AFTERNOON, '12:00-')
    .replace(/^(from|between|after|von|ab|nach|de|après|desde|entre) /, '')
    .replace(/^(by|before|vor|avant|antes de|hasta) /, '-');
  const start = matchTime(range, today);
  if (start?.readings && !start.clock)
    throw new CellProblem(
      t(
        '{cell} is a date, perhaps made from a window by the spreadsheet. Write it like 09:00-12:00.',
        { cell: quote(text) }
      )
    );
  if (start) return { start };
  for (const gap of range.matchAll(RANGE_GAP)) {
    const ends = [
      range.slice(0, gap.index),
      range.slice(gap.index + gap[0].length),
    ].map(part => matchTime(part, today));
    if (ends.every(end => end && (end.clock || !end.readings)))
      return { start: ends[0], end: ends[1] };
  }
  throw new CellProblem(
    t('{cell} is not a time window. Write it like 09:00-12:00.', {
      cell: quote(text),
    })
  );
}

const PLAIN_CLOCK = String.raw`\d\d?(?:[:.h]\d\d|h)?(?: ?[ap]m)?`;
const PLAIN_CLOCK_SPAN = `(${PLAIN_CLOCK} ?[-–] ?${PLAIN_CLOCK})`;
const TWO_WINDOWS = new RegExp(
  `^${PLAIN_CLOCK_SPAN} ?(?:[,;/&]|and|or) ?${PLAIN_CLOCK_SPAN}$`,
  'i'
);

/** Both windows of a cell such as "9-12, 14-16", or else the whole cell. */
export const windowsIn = (text: string) =>
  TWO_WINDOWS.exec(text)?.slice(1) ?? [text];

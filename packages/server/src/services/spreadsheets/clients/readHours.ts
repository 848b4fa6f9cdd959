// Reads opening hours as people write them: "9-5", "08:00-12:00, 14:00-18:00" or "Mon-Fri 8-18; Sat 9-13".
import { fold } from '@vanward/region';
import {
  openSpansSchema,
  t,
  WEEKDAYS,
  type OpeningHours,
} from '@vanward/shared';
import { settleClocks } from '../cells/halfOfDay';
import { readSpan, WHOLE_DAY } from '../cells/moments';
import { CellProblem, isBlank, quote } from '../cells/text';

/* eslint-disable words/untranslated -- These are matched, never shown. */
/** English, German, French and Spanish. */
const DAY_NAMES = [
  'monday mon mo montag lundi lunes lun',
  'tuesday tue tues tu dienstag di mardi martes mar',
  'wednesday wed weds we mittwoch mi mercredi mer miercoles mie',
  'thursday thu thur thurs th donnerstag do jeudi jeu jueves jue',
  'friday fri fr freitag vendredi ven viernes vie',
  'saturday sat sa samstag samedi sam sabado sab',
  'sunday sun su sonntag so dimanche dim domingo dom',
].map(names => names.split(' '));
/* eslint-enable words/untranslated */

const MAX_LENGTH = 400;
const CLOSED = /^(closed|off|shut|no|geschlossen|ruhetag|ferme|cerrado)$/;
const ALWAYS = /^(24h|24hours|24hrs|247|allday|open24hours)$/;
const BETWEEN_SPANS = /[,;&+/\n]|\b(?:and|und|et|y)\b/;
const DAY = `\\b(?:${DAY_NAMES.flat().join('|')})\\b\\.?`;
const DAY_RANGE = new RegExp(`(${DAY})(?: ?(?:-|to|bis) ?(${DAY}))?`, 'g');
const DAY_LIST = new RegExp(
  `(${DAY}(?: ?(?:[-,&+/]|to|bis|and|und) ?${DAY})*):?`
);

/** From 0 for Monday, or -1. */
export const dayIndexOf = (word: string) =>
  DAY_NAMES.findIndex(names => names.includes(fold(word)));

const unreadable = (text: string) =>
  new CellProblem(
    t(
      '{cell} is not opening hours. Write them like 08:00-12:00, 14:00-18:00.',
      { cell: quote(text) }
    )
  );

const onClock = (minutes: number) =>
  [Math.floor((minutes % WHOLE_DAY) / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

export function readDayHours(text: string, today: string) {
  if (isBlank(text) || CLOSED.test(fold(text))) return [];
  if (ALWAYS.test(fold(text))) return [{ start: '00:00', end: '00:00' }];
  const parts = text.split(BETWEEN_SPANS).flatMap(part => part.trim() || []);
  const spans = parts.map(part => {
    const { start, end } = readSpan(part, today);
    if (!start?.clock || !end?.clock) throw unreadable(text);
    const { from, to } = settleClocks(part, start.clock, end.clock, false);
    return { start: onClock(from!), end: onClock(to!) };
  });
  if (!openSpansSchema.safeParse(spans).success) throw unreadable(text);
  return spans;
}

const daysIn = (list: string) =>
  [...list.matchAll(DAY_RANGE)].flatMap(([, first = '', last = first]) => {
    const start = dayIndexOf(first);
    const length = ((dayIndexOf(last) - start + 7) % 7) + 1;
    return Array.from({ length }, (_, step) => WEEKDAYS[(start + step) % 7]!);
  });

/** Hours that name no weekday hold on all of them. */
export function readWeekHours(text: string, today: string): OpeningHours {
  if (text.length > MAX_LENGTH) throw unreadable(text);
  const [everyDay = '', ...rest] = text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[–—−]/g, '-')
    .replace(/^(daily|every day|taglich):?/, '')
    .split(DAY_LIST);
  const week: OpeningHours = {};
  const setHours = (days: readonly (keyof OpeningHours)[], hours: string) => {
    const spans = readDayHours(
      hours.replace(/^[\s,;|]+|[\s,;|.]+$/g, ''),
      today
    );
    for (const day of days) week[day] = spans;
  };
  setHours(WEEKDAYS, everyDay);
  for (let at = 0; at < rest.length; at += 2) {
    // In "9-5 Mon-Fri" the days follow their hours.
    if (!/[\p{L}\d]/u.test(rest[at + 1]!)) {
      if (rest.length > 2 || !/\d/.test(everyDay)) throw unreadable(text);
      return readWeekHours(`${rest[0]} ${everyDay}`, today);
    }
    setHours(daysIn(rest[at]!), rest[at + 1]!);
  }
  return week;
}

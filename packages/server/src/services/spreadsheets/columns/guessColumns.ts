// Gives each column its field, from its heading and its cells, and marks what is a guess or a question.
import { PICKUP_FIELDS, type ImportField } from '@vanward/shared';
import { readDay } from '../cells/moments';
import { chooseAddress, type Sides } from './chooseAddress';
import {
  candidatesFor,
  choose,
  isFilled,
  isNamed,
  type Candidate,
  type Column,
} from './column';
import { RULED_FIELDS, type RuledField } from './fieldRules';
import { isCode, isTime, looksLikeDate, looksLikeTime, mostly } from './values';

/** Shops often keep these only with the bill. */
const SHARED_WITH_BILLING: RuledField[] = [
  'clientName',
  'clientPhone',
  'clientEmail',
];
const SCHEDULE: (ImportField | null)[] = [
  'date',
  'window',
  'windowStart',
  'windowEnd',
];
const COORDINATES: RuledField[] = ['lat', 'lng', 'coordinates'];

/** Shopify calls an order's number its "Name". */
function chooseOrderName(columns: Column[]) {
  const name = columns.find(column => isNamed(column, 'name'));
  const hasOtherName = columns.some(
    ({ words }) =>
      words.has('name') && (words.has('shipping') || words.has('item'))
  );
  const isOrderName = (value: string) =>
    hasOtherName ? isCode(value) : /^#\d/.test(value);
  if (name && mostly(name.values, isOrderName)) name.field = 'reference';
}

const namePartsOf = ({ words }: Column) =>
  (['givenName', 'surname'] as const).filter(part => words.has(part));

/** "First name" goes with "Last name", and "Prénom" or "Apellidos" with a plain "Nom" or "Nombre". */
function joinNameParts([best, ...others]: Candidate[]) {
  const [part, otherPart] = best ? namePartsOf(best.column) : [];
  if (!best || !part || otherPart) return;
  const peers = others
    .filter(({ tier }) => tier === best.tier)
    .map(({ column }) => column);
  const rest =
    peers.find(column => namePartsOf(column).some(each => each !== part)) ??
    peers.find(column => column.words.has('name'));
  if (rest) rest.field = best.column.field;
}

function chooseField(columns: Column[], field: RuledField, sides: Sides) {
  const { address, stopSide, hasPickups, sideOf } = sides;
  // "Branch city" is not the town of "Address".
  const isStranger = ({ column }: Candidate) =>
    !!address && !!column.unknown && column.unknown !== address.unknown;
  const candidates = candidatesFor(columns, field).filter(
    candidate => COORDINATES.includes(field) || !isStranger(candidate)
  );
  const on = (...wanted: unknown[]) =>
    candidates.filter(candidate => wanted.includes(sideOf(candidate, field)));

  const forStop = on(
    stopSide,
    SHARED_WITH_BILLING.includes(field) && 'billing',
    SCHEDULE.includes(field) && !hasPickups && 'pickup',
    field === 'readyAt' && 'pickup'
  );
  // Where the stops are pickups, the pickup's own time and name come first.
  if (stopSide === 'pickup')
    forStop.sort(
      (a, b) => Number(b.side === stopSide) - Number(a.side === stopSide)
    );
  const twin = hasPickups && PICKUP_FIELDS.get(field);
  const forPickup = twin ? on('pickup') : [];
  choose(forStop, field);
  if (twin) choose(forPickup, field, twin);
  if (field === 'clientName') [forStop, forPickup].forEach(joinNameParts);

  const [best] = forStop;
  if (!best || !isFilled(best.column)) return;
  // Coordinates outweigh the address, so the only ones in a sheet of trips must be known to be the drop's.
  const mayBePickups =
    COORDINATES.includes(field) &&
    hasPickups &&
    !best.side &&
    forPickup.length === 0;
  // Beside an invoice's date, "Due date" is when it must be paid.
  const mayBePayment =
    field === 'date' &&
    !best.side &&
    best.column.words.has('wanted') &&
    columns.some(({ words }) => words.has('invoice') && words.has('date'));
  if (isStranger(best) || mayBePickups || mayBePayment)
    best.column.doubt = { code: 'byCells' };
  else if (field === 'durationSec') best.column.doubt = { code: 'seconds' };
  else if (sideOf(best, field) !== stopSide)
    best.column.doubt ??= { code: 'guess' };
}

/** Left out, days still to come under an unknown heading would all become today. */
function askAboutDates(columns: Column[], today: string) {
  const isDated = ({ field, values }: Column) =>
    SCHEDULE.includes(field) &&
    (field === 'date' || values.some(value => /\d{4}\D|\D\d{4}/.test(value)));
  if (columns.some(isDated)) return;
  const isAhead = (value: string) =>
    looksLikeDate(value) &&
    Object.values(readDay(value, today).readings ?? {}).some(
      date => date && date > today
    );
  const dates = columns.find(
    ({ field, doubt, words, values }) =>
      !field &&
      !doubt &&
      !(['office', 'order', 'invoice', 'billing'] as const).some(word =>
        words.has(word)
      ) &&
      mostly(values, isAhead)
  );
  if (dates)
    Object.assign(dates, { field: 'date', doubt: { code: 'byCells' } });
}

const holding = (columns: Column[], field: ImportField) =>
  columns.find(column => column.field === field);

/** A spreadsheet gives a bare date the time 00:00. */
const isLoneTime = (value: string) =>
  looksLikeTime(value) &&
  isTime(value) &&
  !/[ T]0?0:00|12:00(:00)? ?am/i.test(value);

/** A lone time is a deadline under "Due", and beside a ready time also under "Required time" and the like. */
function endWindowWhenDue(columns: Column[]) {
  if (holding(columns, 'windowEnd')) return;
  const window = holding(columns, 'window');
  const due = (window ? [window] : columns).find(
    ({ field, doubt, heading, words, matches, values }) => {
      if (!words.has('wanted') || doubt?.code === 'rival') return false;
      const saysDue = /due/i.test(heading);
      if (field === 'window')
        return (
          (saysDue || holding(columns, 'readyAt')) && mostly(values, isTime)
        );
      return (
        saysDue &&
        matches.has('date') &&
        values.length > 0 &&
        values.every(isLoneTime)
      );
    }
  );
  if (due)
    Object.assign(due, {
      field: 'windowEnd',
      doubt: due.doubt ?? { code: 'guess' },
    });
}

/** Route planners call a window's start its "Ready time". */
function openWindowWhenReady(columns: Column[]) {
  const ready = holding(columns, 'readyAt');
  if (!ready || ready.words.has('item') || holding(columns, 'windowStart'))
    return;
  if (holding(columns, 'windowEnd'))
    Object.assign(ready, {
      field: 'windowStart',
      doubt: ready.doubt ?? { code: 'guess' },
    });
}

export function guessColumns(columns: Column[], today: string) {
  chooseOrderName(columns);
  const sides = chooseAddress(columns);
  for (const field of RULED_FIELDS)
    if (field !== 'address' && !columns.some(column => column.field === field))
      chooseField(columns, field, sides);
  endWindowWhenDue(columns);
  if (!sides.hasPickups) openWindowWhenReady(columns);
  askAboutDates(columns, today);
}

// The dates of standing orders, held against Luxon's own calendar.
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { addDays } from '../../../time';
import { sampleDriver } from '../../__tests__/samples';
import {
  closureRuleOn,
  isDueOn,
  NEVER_CLOSED,
  nextTaskDays,
  staffedDayFrom,
  workDayFor,
} from '../recurrence';

const FIRST = '2027-01-01';
const anyDate = fc.nat(800).map(days => addDays(FIRST, days));
const someWeekdays = (maxLength: number) =>
  fc.subarray([1, 2, 3, 4, 5, 6, 7], { maxLength });
const order = (rhythm, weekdays = [], from = FIRST) => ({
  rhythm,
  weekdays,
  from,
  until: null,
  pauses: [],
});

test('every nth week is counted from the week of the start', () => {
  fc.assert(
    fc.property(
      anyDate,
      anyDate,
      someWeekdays(7),
      fc.integer({ min: 1, max: 5 }),
      (from, date, weekdays, every) => {
        const [start, day] = [from, date].map(iso =>
          DateTime.fromISO(iso, { zone: 'utc' })
        );
        const { weeks } = day
          .startOf('week')
          .diff(start.startOf('week'), 'weeks');
        expect(
          isDueOn(order({ kind: 'weeks', every }, weekdays, from), date)
        ).toBe(
          date >= from && weekdays.includes(day.weekday) && weeks % every === 0
        );
      }
    ),
    { seed: 1 }
  );
});

test.each([
  [{ kind: 'month_day', day: 31 }, ['2027-01-31', '2027-02-28', '2027-03-31']],
  [{ kind: 'month_week', week: 2 }, ['2027-01-08', '2027-02-12', '2027-03-12']],
  [{ kind: 'month_week', week: 5 }, ['2027-01-29', '2027-02-26', '2027-03-26']],
])('%o falls once in each month', (rhythm, dates) => {
  expect(nextTaskDays(order(rhythm, [5]), NEVER_CLOSED, FIRST, 3)).toEqual(
    dates
  );
});

test('work moves only off a closed day, to an open one that is not past', () => {
  const rule = fc.constantFrom('skip', 'before', 'after');
  const closure = fc
    .tuple(fc.nat(30), fc.nat(10), rule)
    .map(([start, length, orders]) => ({
      from: addDays(FIRST, start),
      to: addDays(FIRST, start + length),
      orders,
    }));
  const calendar = fc.record({
    weekdays: someWeekdays(6),
    weekdayOrders: rule,
    closures: fc.array(closure, { maxLength: 4 }),
  });
  fc.assert(
    fc.property(calendar, fc.nat(40), (closed, ahead) => {
      const date = addDays(FIRST, ahead);
      const [day, ruleOnDate] = [
        workDayFor(closed, date, FIRST),
        closureRuleOn(closed, date),
      ];
      expect(day === date).toBe(!ruleOnDate);
      expect(day === null).toBe(ruleOnDate === 'skip');
      if (day) expect(day >= FIRST && !closureRuleOn(closed, day)).toBe(true);
    }),
    { seed: 1 }
  );
});

test('the next working day passes over closed days, and those that every driver has off', () => {
  const [saturday, sunday, monday, tuesday] = [1, 2, 3, 4].map(days =>
    addDays(FIRST, days)
  );
  const off = { off: true };
  const weekdays = { 6: off, 7: off };
  const nextFor = (rotas, closed = NEVER_CLOSED) =>
    staffedDayFrom(
      closed,
      rotas.map(rota => sampleDriver('van', rota)),
      saturday
    );
  expect(nextFor([{ weekdays }])).toBe(monday);
  expect(nextFor([{ weekdays }, { weekdays: { 6: off } }])).toBe(sunday);
  expect(nextFor([{ weekdays, days: { [monday]: off } }])).toBe(tuesday);
  expect(nextFor([{ weekdays, days: { [sunday]: { off: false } } }])).toBe(
    sunday
  );
  expect(nextFor([{ weekdays }], { ...NEVER_CLOSED, weekdays: [1] })).toBe(
    tuesday
  );
  expect(nextFor([])).toBe(saturday);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wordingSchema } from '../../api/messages/settings';
import { MINUTE_MS, toIso, toMillis } from '../../time';
import { listConcerns } from '../attention';
import { forecastRoute } from '../forecast/forecast';
import { dueByMs } from '../forecast/itinerary';
import {
  chooseSlot,
  formatDue,
  formatSlot,
  isInSlot,
  narrowSlot,
  setsOffMs,
  slotOf,
} from '../messages/slots';
import {
  MESSAGE_KINDS,
  standardWording,
  wordMessage,
} from '../messages/wording';
import { taskStep } from '../routeSteps';
import { at, DATE, sampleDriver, sampleTask } from './samples';

const timezone = 'Europe/London';
const ms = (time: string) => toMillis(at(time));
const windowOf = (start: string, end: string) => ({
  windowStart: at(start),
  windowEnd: at(end),
});
const toldSlot = {
  date: DATE,
  start: at('10:00'),
  end: at('12:00'),
  toldAt: at('06:00'),
  missedEnd: null,
};

test.each([
  ['10:42', 120, {}, '10:00–12:00'],
  ['10:42', 60, {}, '10:15–11:15'],
  ['10:42', 30, {}, '10:30–11:00'],
  ['08:10', 120, {}, '08:00–10:00'],
  ['11:50', 120, windowOf('09:00', '12:00'), '10:00–12:00'],
  ['10:10', 120, windowOf('10:10', '10:40'), '10:10–10:40'],
  ['13:10', 60, windowOf('09:00', '12:00'), '12:45–13:45'],
])(
  'an arrival at %s with %i minutes and %j is told %s',
  (time, width, fields, told) => {
    const expectation = { arrivalMs: ms(time), fromMs: ms('08:00') };
    const slot = chooseSlot(sampleTask('a', fields), expectation, width);
    expect(formatSlot(slot, timezone)).toBe(told);
  }
);

test('telling a route its slots moves no arrival, and each slot holds and contains its own', () => {
  const stop = fc.record({
    lat: fc.double({ min: 52, max: 52.1, noNaN: true }),
    durationMin: fc.nat(40),
    window: fc.option(fc.tuple(fc.nat(400), fc.nat(200))),
  });
  const driver = sampleDriver('van', {
    workHours: { start: '08:00', end: '18:00' },
  });
  const nowMs = ms('05:00');
  const after8 = (minutes: number) => toIso(ms('08:00') + minutes * MINUTE_MS);
  const forecastOf = tasks =>
    forecastRoute({
      date: DATE,
      timezone,
      nowMs,
      driver,
      tasks,
      route: {
        steps: tasks.map(({ id }) => taskStep(id)),
        legs: [],
        returnLegs: [],
        departedAt: null,
      },
    });

  fc.assert(
    fc.property(
      fc.array(stop, { minLength: 1 }),
      fc.integer({ min: 15, max: 720 }),
      (stops, width) => {
        const tasks = stops.map(({ window, ...fields }, index) =>
          sampleTask(`t${index}`, {
            ...fields,
            driverId: 'van',
            windowStart: window && after8(window[0]),
            windowEnd: window && after8(window[0] + window[1]),
          })
        );
        const before = forecastOf(tasks);
        const fromMs = setsOffMs(before, nowMs);
        const told = tasks.map(task => {
          const { atMs, lateS } = before.arrivals.get(task.id);
          const slot = chooseSlot(task, { arrivalMs: atMs, fromMs }, width);
          const missedEnd = lateS ? toIso(dueByMs(task)) : null;
          const promised = {
            ...task,
            toldSlot: { ...toldSlot, ...slot, missedEnd },
          };
          expect(isInSlot(slot, atMs)).toBe(true);
          expect(slotOf(promised)).toEqual(slot);
          return promised;
        });
        for (const [id, arrival] of forecastOf(told).arrivals)
          expect(arrival).toEqual({
            atMs: before.arrivals.get(id).atMs,
            lateS: 0,
          });
      }
    ),
    { seed: 20 }
  );
});

test.each([
  [{}, 'Told 10:00–12:00'],
  [windowOf('11:00', '15:00'), 'Told 11:00–12:00'],
  [windowOf('12:00', '15:00'), '12:00–15:00'],
  [{ date: '2027-03-28' }, null],
])('after the edit %j a told task is due %s', (fields, due) => {
  const task = sampleTask('a', { toldSlot, ...fields });
  expect(formatDue(task, timezone)).toBe(due);
  const concerns = listConcerns({
    nowMs: ms('07:00'),
    tasks: [task],
    arrivals: new Map(),
    presences: new Map(),
  });
  expect(concerns.map(({ kind }) => kind)).toEqual(
    due?.startsWith('Told') ? [] : ['slot_untold']
  );
});

test.each([
  ['08:00', '11:40', '10:55–12:00'],
  ['10:40', '11:40', '11:25–11:55'],
  ['11:30', '11:40', '11:35–11:45'],
  ['12:00', '12:30', '12:20–12:40'],
])('at %s an arrival at %s shows as %s', (now, arrival, shown) => {
  expect(formatSlot(narrowSlot(toldSlot, ms(arrival), ms(now)), timezone)).toBe(
    shown
  );
});

test("a firm's words are filled in once, and read well with a value missing", () => {
  const values = {
    firm: 'Crumb',
    client: null,
    address: '{firm} $& Lane',
    date: 'Sat',
    reference: null,
  };
  const own = {
    subject: 'From {{ Firm }}',
    text: 'Hello {client}, we are off to {address}.',
  };
  expect(wordMessage('on_the_way', own, values)).toEqual({
    subject: 'From Crumb',
    text: 'Hello, we are off to {firm} $& Lane.',
  });
  expect(
    wordMessage('on_the_way', { ...own, text: 'There at {time}' }, values)
      .subject
  ).toBe('Crumb is on the way');
});

test('words are refused that name what is not known, or leave the slot out', () => {
  const faultOf = (text: string) =>
    wordingSchema('slot').safeParse({ subject: 'Hello', text }).error?.issues[0]
      .message;
  expect(faultOf('{slot} {driver}')).toBe(
    'This message cannot fill in {driver}'
  );
  expect(faultOf('Soon')).toMatch('Put {slot} in');
  for (const kind of MESSAGE_KINDS)
    expect(wordingSchema(kind).safeParse(standardWording()[kind]).success).toBe(
      true
    );
});

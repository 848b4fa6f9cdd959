import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Task } from '../../api/work/tasks';
import { MINUTE_MS, toIso, toMillis } from '../../time';
import { listConcerns, unworkedRoutes } from '../attention';
import { presenceOf, type Presence } from '../presence';
import { isOpen, TASK_STATES } from '../taskStates';
import { sampleDriver, sampleTask } from './samples';

const nowMs = toMillis('2027-06-10T12:00:00Z');
const ago = (minutes: number) => nowMs - minutes * MINUTE_MS;
const fix = (age: number, stillFor: number) => ({
  at: toIso(ago(age)),
  stillSince: toIso(ago(age + stillFor)),
});
const task = (id: string, rest: Partial<Task> = {}) =>
  sampleTask(id, { driverId: 'van', ...rest });
const silent = new Map<string, Presence>([
  ['van', { kind: 'no_contact', sinceMs: ago(9) }],
]);

test('a van that reports from one spot is parked, and one that stops reporting is out of contact', () => {
  const onShift = { onShift: true };
  expect(presenceOf(onShift, fix(1, 0), nowMs)).toEqual({
    kind: 'moving',
    sinceMs: ago(1),
  });
  expect(presenceOf(onShift, fix(1, 40), nowMs)).toEqual({
    kind: 'parked',
    sinceMs: ago(41),
  });
  expect(presenceOf(onShift, fix(6, 40), nowMs)).toEqual({
    kind: 'no_contact',
    sinceMs: ago(6),
  });
  expect(presenceOf(onShift, null, nowMs)).toEqual({
    kind: 'no_contact',
    sinceMs: null,
  });
});

test('only silence on shift is a loss of contact, however long the van has stood', () => {
  fc.assert(
    fc.property(
      fc.boolean(),
      fc.nat(20),
      fc.nat(600),
      (onShift, age, stillFor) => {
        const { kind } = presenceOf({ onShift }, fix(age, stillFor), nowMs);
        expect(kind === 'off_shift').toBe(!onShift);
        expect(kind === 'no_contact').toBe(onShift && age > 5);
      }
    ),
    { seed: 3 }
  );
});

test('silence, failures and flags come before lateness, and the latest stop first', () => {
  const concerns = listConcerns({
    nowMs,
    presences: silent,
    arrivals: new Map([
      ['slightly', { atMs: nowMs, lateS: 60 }],
      ['on time', { atMs: nowMs, lateS: 0 }],
    ]),
    tasks: [
      task('slightly'),
      task('on time'),
      task('forgotten', {
        state: 'unassigned',
        driverId: null,
        windowEnd: toIso(ago(30)),
      }),
      task('done anyway', {
        state: 'completed',
        flags: ['completed_after_cancel'],
      }),
      task('shut', { state: 'failed' }),
      task('given up', { state: 'failed', reviewed: true }),
      task('looked into', {
        state: 'completed',
        flags: ['signature_missing'],
        reviewed: true,
      }),
      task('retried', { state: 'failed', retriedAsId: 'again' }),
    ],
  });
  expect(
    concerns.map(
      item => `${item.kind} ${'task' in item ? item.task.id : item.driverId}`
    )
  ).toEqual([
    'no_contact van',
    'failed shut',
    'completed_after_cancel done anyway',
    'late forgotten',
    'late slightly',
  ]);
});

test('open work with a driver who has never signed in needs attention', () => {
  const invited = { kind: 'invited', sinceMs: null } as const;
  expect(
    listConcerns({
      nowMs,
      tasks: [task('waiting')],
      arrivals: new Map(),
      presences: new Map([
        ['van', invited],
        ['idle', invited],
      ]),
    })
  ).toEqual([{ ...invited, driverId: 'van' }]);
});

test('closed work is never late, and a driver with none open is never missed', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...TASK_STATES), { maxLength: 4 }),
      states => {
        const tasks = states.map((state, n) =>
          task(`t${n}`, { state, windowEnd: toIso(ago(5)) })
        );
        const concerns = listConcerns({
          nowMs,
          tasks,
          arrivals: new Map(),
          presences: silent,
        });
        expect(concerns.some(({ kind }) => kind === 'no_contact')).toBe(
          states.some(isOpen)
        );
        expect(
          concerns.filter(
            item => item.kind === 'late' && !isOpen(item.task.state)
          )
        ).toEqual([]);
      }
    ),
    { seed: 4 }
  );
});

function concernsOn(date: string, van: object, tasks: Task[]) {
  const drivers = [sampleDriver('van', van)];
  return listConcerns({
    nowMs,
    tasks,
    unworked: unworkedRoutes(drivers, date, { nowMs, timezone: 'UTC' }),
    arrivals: new Map(),
    presences: new Map(),
  }).map(item => ('task' in item ? `${item.kind} ${item.task.id}` : item.kind));
}

test('a driver who is off needs attention while they hold open work', () => {
  const sick = { days: { '2027-06-10': { off: true } } };
  expect(concernsOn('2027-06-10', sick, [task('a'), task('b')])).toEqual([
    'day_off',
  ]);
  expect(concernsOn('2027-06-11', sick, [task('a')])).toEqual([]);
  expect(
    concernsOn('2027-06-10', sick, [task('a', { state: 'completed' })])
  ).toEqual([]);
});

test('yesterday’s waiting tasks are unfinished, not late, once the night shift is over', () => {
  const tasks = [
    task('promised', { windowEnd: toIso(ago(1200)) }),
    task('unplanned', { state: 'unassigned', driverId: null }),
    task('given up', { reviewed: true }),
  ];
  const until = (end: string) => ({ workHours: { start: '22:00', end } });
  expect(concernsOn('2027-06-09', until('06:00'), tasks)).toEqual([
    'unfinished promised',
    'unfinished unplanned',
  ]);
  expect(concernsOn('2027-06-09', until('13:00'), tasks)).toEqual([
    'late promised',
  ]);
});

test('an open pickup needs attention while it has only a cancelled drop', () => {
  const pair = [
    task('fetch', { type: 'pickup' }),
    task('drop', { pickupId: 'fetch', state: 'cancelled' }),
  ];
  expect(concernsOn('2027-06-10', {}, pair)).toEqual(['drop_cancelled fetch']);
  expect(
    concernsOn('2027-06-10', {}, [...pair, task('new', { pickupId: 'fetch' })])
  ).toEqual([]);
});

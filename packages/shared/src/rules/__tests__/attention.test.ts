import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Task } from '../../api/work/tasks';
import { MINUTE_MS, toIso, toMillis } from '../../time';
import { listConcerns } from '../attention';
import { presenceOf, type Presence } from '../presence';
import { isOpen, TASK_STATES } from '../taskStates';
import { sampleTask } from './samples';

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

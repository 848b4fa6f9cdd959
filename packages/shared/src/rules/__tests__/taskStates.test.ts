import { expect, test } from 'vitest';
import {
  ACTION_TYPES,
  refuseStep,
  TASK_STATES,
  type StepAttempt,
} from '../taskStates';

const attempt = (rest: Partial<StepAttempt>) =>
  refuseStep({
    type: 'start',
    task: { state: 'assigned', signatureRequired: false },
    by: 'driver',
    otherTaskActive: false,
    signed: false,
    reason: 'Shut',
    ...rest,
  });

const allowedFor = (by: StepAttempt['by']) =>
  Object.fromEntries(
    ACTION_TYPES.map(type => [
      type,
      TASK_STATES.filter(
        state =>
          !attempt({ type, by, task: { state, signatureRequired: false } })
      ).join(' '),
    ]).filter(([, states]) => states)
  );

test('a driver may take exactly these steps', () => {
  expect(allowedFor('driver')).toEqual({
    start: 'assigned',
    mistake: 'completed',
    arrive: 'en_route',
    load: 'arrived',
    complete: 'arrived loading',
    put_back: 'en_route arrived loading',
    fail: 'unassigned assigned en_route arrived loading',
  });
});

test('a dispatcher may take exactly these steps', () => {
  expect(allowedFor('dispatcher')).toEqual({
    fail: 'unassigned assigned en_route arrived loading',
    complete: 'assigned en_route arrived loading',
    mistake: 'completed',
    cancel: 'unassigned assigned en_route arrived loading failed',
  });
});

test('failing needs three characters besides spaces', () => {
  expect(attempt({ type: 'fail', reason: ' no ' })?.cause).toBe('reason');
  expect(attempt({ type: 'fail', reason: 'Dog' })).toBeNull();
});

test('a second task cannot be started', () => {
  expect(attempt({ otherTaskActive: true })?.words()).toBe(
    'Finish your current task first'
  );
});

test('a required signature must be there', () => {
  const task = { state: 'arrived', signatureRequired: true } as const;
  expect(attempt({ type: 'complete', task })?.cause).toBe('signature');
  expect(attempt({ type: 'complete', task, signed: true })).toBeNull();
});

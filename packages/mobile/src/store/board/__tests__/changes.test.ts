import { taskStep, type Route, type Task } from '@vanward/shared';
import { expect, test } from 'vitest';
import { route, task } from '../../../../jest/sampleDay';
import { boardOf, orderOf, withChange } from '../changes';

const { date } = task;
const moment = { timezone: 'UTC', nowMs: Date.parse(date) };
const taskOf = (id: string, driverId: string): Task => ({
  ...task,
  id,
  driverId,
  state: 'assigned',
});
const boardWith = (tasks: Task[], routes: Route[] = []) =>
  boardOf(Object.fromEntries(tasks.map(one => [one.id, one])), routes, {});

test('a move that the poll reports before its own answer is not made twice', () => {
  const board = boardWith([taskOf('x', 'a'), taskOf('y', 'a')]);
  for (const to of [{ driverId: 'b' }, { driverId: 'a', beforeTaskId: 'x' }]) {
    const change = { moves: [{ tasks: [board.tasks.y], ...to }] };
    const reported = withChange(board, change, moment);
    expect(orderOf(reported, { ...to, date })[0]).toBe('y');
    expect(withChange(reported, change, moment)).toEqual(reported);
  }
});

test('a task that is ahead of its routes shows with its new driver only', () => {
  const stale = { ...route, driverId: 'a', steps: [taskStep('x')] };
  const board = boardWith([taskOf('x', 'b')], [stale]);
  expect([
    orderOf(board, stale),
    orderOf(board, { driverId: 'b', date }),
  ]).toEqual([[], ['x']]);
});

import type { Route, Task } from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  boardOf,
  orderOf,
  reorderTo,
  reverseOf,
  versioned,
  withChange,
  type Board,
} from '../changes';

const zone = 'Europe/London';
const date = '2027-03-27';
const nextDate = '2027-03-28';
const anyDriver = fc.constantFrom(null, 'a', 'b');

const taskOf = (
  id: string,
  driverId: string | null,
  state = driverId ? 'assigned' : 'unassigned'
) =>
  ({
    id,
    driverId,
    state,
    date,
    version: 1,
    windowStart: `${date}T09:00:00.000Z`,
    windowEnd: null,
  }) as Task;
const boardWith = (tasks: Task[], routes: Route[] = []) =>
  boardOf(Object.fromEntries(tasks.map(task => [task.id, task])), routes);
const places = (board: Board) =>
  Object.values(board.tasks).map(task => ({
    ...task,
    version: 0,
    index: orderOf(board, task).indexOf(task.id),
  }));

const anyMove = fc
  .array(anyDriver, { minLength: 1, maxLength: 10 })
  .chain(drivers => {
    const tasks = drivers.map((driverId, n) => taskOf(`t${n}`, driverId));
    return fc
      .tuple(
        fc.shuffledSubarray(tasks, { minLength: 1 }),
        anyDriver,
        fc.constantFrom(date, nextDate),
        fc.nat(4)
      )
      .map(([moved, driverId, day, place]) => {
        const before = tasks.filter(
          task => task.driverId === driverId && !moved.includes(task)
        )[place];
        const move = {
          tasks: moved.map(versioned),
          driverId,
          date: day,
          beforeTaskId: before?.id,
        };
        return { board: boardWith(tasks), move, change: { moves: [move] } };
      });
  });

test('a move keeps its tasks together and in order, and each task in one route at most', () => {
  fc.assert(
    fc.property(anyMove, ({ board, move, change }) => {
      const after = withChange(board, change, zone);
      const assigned = Object.values(after.tasks).filter(task => task.driverId);
      expect(Object.values(after.orders).flat().sort()).toEqual(
        assigned.map(task => task.id).sort()
      );
      if (move.driverId)
        expect(orderOf(after, move).join()).toContain(
          move.tasks.map(task => task.id).join()
        );
    }),
    { seed: 1 }
  );
});

test('undo restores every driver, date, window and place', () => {
  fc.assert(
    fc.property(anyMove, ({ board, change }) => {
      const undone = withChange(
        withChange(board, change, zone),
        reverseOf(board, change, zone),
        zone
      );
      expect(places(undone)).toEqual(places(board));
    }),
    { seed: 2, numRuns: 300 }
  );
});

test('a move that the poll reports before its own answer is not made twice', () => {
  fc.assert(
    fc.property(anyMove, ({ board, change }) => {
      const reported = withChange(board, change, zone);
      const shown = withChange(reported, change, zone);
      expect(shown.tasks).toEqual(reported.tasks);
      expect(places(shown)).toEqual(places(reported));
    }),
    { seed: 3, numRuns: 300 }
  );
});

test('a whole order is set by moving only the open stops', () => {
  const route = {
    id: 'r',
    version: 1,
    driverId: 'a',
    date,
    taskIds: ['x', 'done', 'y', 'z'],
  } as Route;
  const board = boardWith(
    route.taskIds.map(id =>
      taskOf(id, 'a', id === 'done' ? 'completed' : 'assigned')
    ),
    [route]
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(route.taskIds, { minLength: 4 }), order => {
      const change = reorderTo(board, route, order);
      expect(JSON.stringify(change)).not.toContain('"id":"done"');
      expect(orderOf(withChange(board, change, zone), route)).toEqual(order);
    }),
    { seed: 4 }
  );
});

test('a task that is ahead of its routes shows with its new driver only', () => {
  const stale = { driverId: 'a', date, taskIds: ['x'] } as Route;
  const board = boardWith([taskOf('x', 'b')], [stale]);
  expect([
    orderOf(board, stale),
    orderOf(board, { driverId: 'b', date }),
  ]).toEqual([[], ['x']]);
});

test('undoing an edit that changed the driver restores its place too', () => {
  const board = boardWith(['x', 'y', 'z'].map(id => taskOf(id, 'a')));
  const change = {
    task: { id: 'y', version: 1 },
    fields: { driverId: 'b', windowStart: null },
  };
  const undone = withChange(
    withChange(board, change, zone),
    reverseOf(board, change, zone),
    zone
  );
  expect(places(undone)).toEqual(places(board));
});

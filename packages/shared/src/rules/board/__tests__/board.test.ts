import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { BoardChange } from '../../../api/work/routes';
import type { Task } from '../../../api/work/tasks';
import { at, DATE, sampleDriver, sampleTask } from '../../__tests__/samples';
import { RELOAD, routeKey, taskIdsOf, taskStep } from '../../routeSteps';
import { applyChange, placeTasks } from '../applyChange';
import { routeOn, type Board } from '../board';
import { changeBack } from '../changeBack';
import { ChangeRefusal } from '../ChangeRefusal';

const NEXT_DATE = '2027-03-28';
const moment = { timezone: 'Europe/London', nowMs: Date.parse(at('07:00')) };
const drivers = {
  ana: sampleDriver('ana', { reloadMin: 10 }),
  ben: sampleDriver('ben', { startPlace: null }),
};

/** A letter for each task, and "|" for a reload. */
const stepsIn = (order: string) =>
  [...order].map(id => (id === '|' ? RELOAD : taskStep(id)));

/** "p" and "d" are a pair. Tasks that are in no order are unassigned. */
function boardWith(
  orders: Record<string, string>,
  fields: Record<string, Partial<Task>> = {}
): Board {
  const board: Board = { tasks: {}, routes: {}, drivers };
  const pair = { p: { type: 'pickup' }, d: { pickupId: 'p' } };
  const add = (id: string, driverId: string | null) =>
    (board.tasks[id] ??= sampleTask(id, {
      driverId,
      ...pair[id],
      ...fields[id],
    }));
  for (const [driverId, order] of Object.entries(orders)) {
    const route = routeOn(board, { driverId, date: DATE });
    const steps = stepsIn(order);
    const tasks = taskIdsOf(steps).map(id => add(id, driverId));
    const hasLeft = tasks.some(task => task.state !== 'assigned');
    const departedAt = hasLeft ? at('06:00') : null;
    board.routes[routeKey(route)] = { ...route, steps, version: 1, departedAt };
  }
  for (const id of Object.keys(fields)) add(id, null);
  return board;
}

const orderOf = (board: Board, driverId = 'ana', date = DATE) =>
  routeOn(board, { driverId, date })
    .steps.map(step => (step.kind === 'task' ? step.taskId : '|'))
    .join('');
const both = (board: Board) => [orderOf(board), orderOf(board, 'ben')];

const move = (board: Board, ids: string, driverId: string | null, rest = {}) =>
  applyChange(
    board,
    {
      moves: [
        { tasks: [...ids].map(id => board.tasks[id]), driverId, ...rest },
      ],
    },
    moment
  );
const edit = (board: Board, id: string, fields: Partial<Task>) =>
  applyChange(board, { edits: [{ ...board.tasks[id], fields }] }, moment);
const reorder = (board: Board, order: string, driverId = 'ana') =>
  applyChange(
    board,
    { orders: [{ driverId, date: DATE, steps: stepsIn(order) }] },
    moment
  );
const between = (start: string, end: string) => ({
  windowStart: at(start),
  windowEnd: at(end),
});
const refusal = (code: string) => expect.objectContaining({ code });

test('stops with windows go where they are on time, in whatever order they are given, at any hour', () => {
  const windows = {
    a: between('09:00', '10:00'),
    b: between('11:30', '12:30'),
    c: between('15:00', '16:00'),
  };
  for (const time of ['07:00', '13:00', '20:00']) {
    for (const order of ['cab', 'cba', 'bca', 'abc']) {
      const board = boardWith({}, windows);
      const moves = [...order].map(id => ({
        tasks: [board.tasks[id]],
        driverId: 'ana',
      }));
      const now = { ...moment, nowMs: Date.parse(at(time)) };
      expect(orderOf(applyChange(board, { moves }, now))).toBe('abc');
    }
  }
});

test('so do the stops of an import too large to time one by one', () => {
  const tasks = Array.from({ length: 400 }, (_, n) => {
    const hour = 10 + ((n * 5) % 8);
    const window = between(`${hour}:00`, `${hour}:30`);
    return sampleTask(`${n}`, { driverId: 'ana', durationMin: 0, ...window });
  });
  const { steps } = placeTasks(boardWith({}), tasks, moment).routes[
    `ana/${DATE}`
  ];
  const starts = taskIdsOf(steps).map(id => tasks[id].windowStart);
  expect(starts).toEqual(starts.toSorted());
});

test('a named place is kept however late it is, and a new window moves a stop only if it must', () => {
  const long = { durationMin: 120 };
  const board = boardWith(
    { ana: 'abc' },
    { a: long, b: long, x: between('10:00', '10:30') }
  );
  expect(orderOf(move(board, 'x', 'ana'))).toBe('axbc');
  expect(orderOf(move(board, 'x', 'ana', { beforeTaskId: null }))).toBe('abcx');
  expect(orderOf(edit(board, 'c', between('08:00', '09:00')))).toBe('cab');
  expect(orderOf(edit(board, 'b', between('08:00', '18:00')))).toBe('abc');
});

test('a stop that is put off until later does not keep the rest waiting', () => {
  const long = { durationMin: 120 };
  const board = boardWith({ ana: 'abc' }, { b: long, c: long });
  const from = (time: string) =>
    orderOf(edit(board, 'a', { windowStart: at(time) }));
  expect(['08:20', '11:00', '14:00'].map(from)).toEqual(['abc', 'bac', 'bca']);
});

test('no waiting stop is put above one that is under way or finished', () => {
  const board = boardWith(
    { ana: 'abcx' },
    { a: { state: 'completed' }, c: { state: 'en_route' } }
  );
  expect(orderOf(move(board, 'x', 'ana', { beforeTaskId: 'a' }))).toBe('acxb');
  expect(orderOf(reorder(board, 'xbac'))).toBe('acxb');
});

test('a task under way returns to assigned on another day, with its clock times', () => {
  const board = boardWith(
    { ana: 'a' },
    { a: { state: 'arrived', ...between('09:00', '10:00') } }
  );
  for (const after of [
    move(board, 'a', 'ana', { date: NEXT_DATE }),
    edit(board, 'a', { date: NEXT_DATE }),
  ]) {
    expect(after.tasks.a).toMatchObject({
      state: 'assigned',
      windowStart: `${NEXT_DATE}T08:00:00.000Z`,
      version: 2,
    });
  }
});

test('either half of a pair takes the other with it', () => {
  const board = boardWith({ ana: 'pad', ben: 'xy' });
  for (const id of ['p', 'd', 'dp'])
    expect(both(move(board, id, 'ben', { beforeTaskId: 'y' }))).toEqual([
      'a',
      'xpdy',
    ]);
  expect(both(edit(board, 'd', { driverId: null }))).toEqual(['a', 'xy']);
  const carried = move(board, 'd', 'ana', { date: NEXT_DATE });
  expect(orderOf(carried, 'ana', NEXT_DATE)).toBe('pd');
  expect(orderOf(edit(board, 'p', { date: NEXT_DATE }))).toBe('a');
  expect(orderOf(edit(board, 'd', { date: NEXT_DATE }))).toBe('pa');
});

test('until the pickup is made, a pair cannot be split or reversed', () => {
  const board = boardWith({ ana: 'pad' });
  const { p, d } = board.tasks;
  const moves = [
    { tasks: [p], driverId: 'ben' },
    { tasks: [d], driverId: 'ana' },
  ];
  expect(() => applyChange(board, { moves }, moment)).toThrow(
    refusal('pair_split')
  );
  for (const reverse of [
    () => move(board, 'd', 'ana', { beforeTaskId: 'p' }),
    () => move(board, 'p', 'ana', { beforeTaskId: null }),
    () => reorder(board, 'dap'),
  ])
    expect(reverse).toThrow(refusal('drop_before_pickup'));
  for (const pickupId of ['p', 'd', 'a', 'unknown'])
    expect(() => edit(board, 'a', { pickupId })).toThrow(refusal('invalid'));
  expect(() => edit(board, 'p', { type: 'service' })).toThrow(
    refusal('invalid')
  );
});

test('a new drop joins its pickup, which goes early enough for it', () => {
  const board = boardWith({ ana: 'a' }, { a: { durationMin: 240 } });
  const pair = [
    sampleTask('d', { pickupId: 'p', ...between('08:00', '09:00') }),
    sampleTask('p', { type: 'pickup', driverId: 'ana' }),
  ];
  expect(orderOf(placeTasks(board, pair, moment))).toBe('pda');
});

test('what is changed on one half of a job changes on the other, also after the pickup', () => {
  const job = { load: 5, weight: 2.5, skills: ['Cold'], priority: 'urgent' };
  const less = { load: 2, weight: 0, skills: [], priority: 'normal' };
  for (const state of ['assigned', 'completed']) {
    const board = boardWith({ ana: 'pd' }, { p: { ...job, state }, d: job });
    expect(edit(board, 'p', less).tasks.d).toMatchObject(less);
    expect(edit(board, 'd', less).tasks.p).toMatchObject(less);
  }
});

test('two tasks that are linked take the greater of their needs', () => {
  const board = boardWith(
    { ana: 'pa' },
    {
      p: { load: 5, skills: ['Cold'] },
      a: { load: 2, weight: 8, skills: ['cold', 'Lift'], priority: 'urgent' },
    }
  );
  const job = {
    load: 5,
    weight: 8,
    skills: ['Cold', 'Lift'],
    priority: 'urgent',
  };
  expect(edit(board, 'a', { pickupId: 'p' }).tasks).toMatchObject({
    p: job,
    a: job,
  });
});

test('after the pickup, a drop that is moved names who holds its goods', () => {
  const board = boardWith({ ana: 'pd' }, { p: { state: 'completed' } });
  const handedOver = move(board, 'd', 'ben');
  expect(handedOver.tasks.d.goodsWithId).toBe('ana');
  expect(move(handedOver, 'd', null).tasks.d.goodsWithId).toBe('ana');
  expect(move(handedOver, 'd', 'ana').tasks.d.goodsWithId).toBeNull();
});

test('a reload is added and removed by hand, stays through moves, and goes with its trip', () => {
  const board = reorder(boardWith({ ana: 'abc', ben: 'xy' }), 'ab|c');
  const before = { beforeTaskId: 'c' };
  expect(orderOf(move(board, 'x', 'ana', before))).toBe('ab|xc');
  expect(
    orderOf(move(board, 'x', 'ana', { ...before, beforeReload: true }))
  ).toBe('abx|c');
  expect(orderOf(move(board, 'c', null))).toBe('ab');
  expect(orderOf(move(board, 'ab', null))).toBe('c');
  expect(orderOf(reorder(board, 'abc'))).toBe('abc');
  expect(orderOf(reorder(board, 'abc|'))).toBe('abc|');
  expect(() => reorder(board, 'x|y', 'ben')).toThrow(refusal('no_start_place'));
});

test('a reload that was made stays whatever order is asked for', () => {
  const board = boardWith({ ana: 'a|bc' }, { a: { state: 'completed' } });
  const made = { ...RELOAD, doneAt: at('06:30') };
  board.routes[`ana/${DATE}`].steps[1] = made;
  for (const order of ['acb', 'ac|b']) {
    const { steps } = reorder(board, order).routes[`ana/${DATE}`];
    expect(steps).toEqual([taskStep('a'), made, ...stepsIn('cb')]);
  }
});

test('a van that has left goes back for a new delivery, but not for one that is handed over or has no load', () => {
  const done = { state: 'completed' } as const;
  const board = boardWith(
    { ana: 'ab', ben: 'xy' },
    { a: done, x: done, y: { load: 1 }, n: { load: 1 }, m: {} }
  );
  expect(orderOf(move(board, 'n', 'ana'))).toBe('ab|n');
  expect(orderOf(move(board, 'ym', 'ana'))).toBe('abym');
  expect(orderOf(move(board, 'n', 'ben'), 'ben')).toBe('xyn');
});

const START = boardWith(
  { ana: 'zap|bd', ben: 'xqye' },
  {
    z: { state: 'completed' },
    q: { type: 'pickup' },
    e: { pickupId: 'q', ...between('08:00', '08:20') },
    b: between('01:30', '09:00'),
    m: between('07:00', '07:30'),
    n: { load: 2 },
  }
);
const OPEN_IDS = [...'apbdxqyemn'];
const anyId = fc.constantFrom(...OPEN_IDS);
const anyDriver = fc.constantFrom(null, 'ana', 'ben');
const anyDate = fc.constantFrom(undefined, DATE, NEXT_DATE);
const anyWish = fc.oneof(
  fc.record({
    ids: fc.shuffledSubarray(OPEN_IDS, { minLength: 1, maxLength: 4 }),
    driverId: anyDriver,
    date: anyDate,
    beforeTaskId: fc.oneof(fc.constantFrom(undefined, null), anyId),
    beforeReload: fc.boolean(),
  }),
  fc.record({
    id: anyId,
    fields: fc.oneof(
      fc.record({ driverId: anyDriver, date: anyDate }),
      fc.record({ load: fc.nat(3), skills: fc.subarray(['Gas', 'Lift']) }),
      fc.constantFrom(between('07:00', '07:20'), between('15:00', '16:00'))
    ),
  }),
  fc.record({ order: fc.shuffledSubarray([...OPEN_IDS, 'z', '|', '|']) })
);

function changeFor(
  board: Board,
  { ids, id, order, ...rest }: any
): BoardChange {
  if (ids)
    return { moves: [{ ...rest, tasks: ids.map(one => board.tasks[one]) }] };
  if (id) return { edits: [{ ...board.tasks[id], ...rest }] };
  return {
    orders: [{ driverId: 'ana', date: DATE, steps: stepsIn(order.join('')) }],
  };
}

/** Checks every change that is not refused, in random runs of them. */
function forAnyChange(
  seed: number,
  check: (before: Board, after: Board) => void
) {
  fc.assert(
    fc.property(fc.array(anyWish, { minLength: 8 }), wishes => {
      let board = START;
      for (const wish of wishes) {
        const before = board;
        try {
          board = applyChange(board, changeFor(board, wish), moment);
        } catch (error) {
          if (error instanceof ChangeRefusal) continue;
          throw error;
        }
        check(before, board);
      }
    }),
    { seed, numRuns: 50 }
  );
}

test('after any change each task is once in its own route, and each pair of one day is together and in order', () => {
  forAnyChange(1, (_, board) => {
    const placed = Object.values(board.routes).flatMap(route =>
      taskIdsOf(route.steps).map(id => `${id} ${routeKey(route)}`)
    );
    const assigned = Object.values(board.tasks).filter(task => task.driverId);
    expect(placed.sort()).toEqual(
      assigned.map(task => `${task.id} ${routeKey(task)}`).sort()
    );
    expect(orderOf(board)).toMatch(/^z(?!.*\|\|)/);
    for (const drop of [board.tasks.d, board.tasks.e]) {
      const pickup = board.tasks[drop.pickupId];
      expect([drop.load, drop.skills]).toEqual([pickup.load, pickup.skills]);
      expect(drop.date >= pickup.date).toBe(true);
      if (drop.date > pickup.date) continue;
      expect(drop.driverId).toBe(pickup.driverId);
      const order = orderOf(board, drop.driverId, drop.date);
      expect(order.indexOf(pickup.id)).toBeLessThanOrEqual(
        order.indexOf(drop.id)
      );
    }
  });
});

test('undo restores every driver, date, window, place and reload', () => {
  const looks = (board: Board) => [
    Object.values(board.tasks).map(
      ({ version, updatedAt, stateAt, ...task }) => task
    ),
    [DATE, NEXT_DATE].map(date =>
      ['ana', 'ben'].map(id => orderOf(board, id, date))
    ),
  ];
  forAnyChange(2, (before, after) => {
    const undone = applyChange(after, changeBack(before, after), moment);
    expect(looks(undone)).toEqual(looks(before));
  });
});

import type { Member, Task } from '@vanward/shared';
import { expect, test } from 'vitest';
import { applyFolds, earlierStopIds } from '../../day/folding';
import { dropTargetAt, layOut } from '../listLayout';

const tasks = Object.entries({
  done: 'completed',
  begun: 'en_route',
  a: 'assigned',
  b: 'assigned',
  c: 'assigned',
}).map(([id, state]) => ({ id, state }) as Task);
const group = {
  driverId: 'van',
  driver: {} as Member,
  tasks,
  arrivals: new Map(),
  brokenLimits: [],
};

const NO_FOLDS = {
  collapsedIds: new Set<string>(),
  unfoldedIds: new Set<string>(),
};

function listOf(
  shown = tasks.map(task => task.id),
  textScale = 1,
  earlier: string[] = [],
  reloadsAndBreak = []
) {
  const stops = tasks
    .map((task, index) => ({ task, number: index + 1 }))
    .filter(({ task }) => shown.includes(task.id));
  const layout = layOut(
    [
      applyFolds(
        { group: { ...group, reloadsAndBreak }, stops },
        { ...NO_FOLDS, earlierIds: new Set(earlier) }
      ),
    ],
    { textScale }
  );
  const atGap = (gap: number, held: Task[] = []) =>
    dropTargetAt(
      layout,
      layout.sections[0]!.rowsTop + Math.max(1, gap * layout.rowHeight - 1),
      0,
      held
    );
  return { layout, atGap };
}

test.each([1, 2])(
  'a drop lands in the nearest gap, with text %i times its size',
  fontScale => {
    const { atGap } = listOf(undefined, fontScale);
    expect(atGap(3)).toEqual({ driverId: 'van', beforeTaskId: 'b', gap: 3 });
    expect(atGap(5)).toEqual({ driverId: 'van', beforeTaskId: null, gap: 5 });
  }
);

test('nothing lands in front of a stop that is done or begun, nor in front of itself', () => {
  expect(listOf().atGap(0)).toMatchObject({ beforeTaskId: 'a', gap: 2 });
  expect(listOf().atGap(2, [tasks[2]!])).toMatchObject({
    beforeTaskId: 'b',
    gap: 2,
  });
});

test('a drop lands on whichever side of a reload it is aimed at', () => {
  const { atGap } = listOf(
    undefined,
    1,
    [],
    [
      { kind: 'break', beforeTaskId: 'b' },
      { kind: 'reload', beforeTaskId: 'b' },
    ]
  );
  const place = { driverId: 'van', beforeTaskId: 'b' };
  expect(atGap(3)).toEqual({ ...place, gap: 3, beforeReload: true });
  expect(atGap(4)).toEqual({ ...place, gap: 4, beforeReload: true });
  expect(atGap(5)).toEqual({ ...place, gap: 5 });
});

test('with a filter on, a drop lands right beside the row that was aimed at', () => {
  expect(listOf(['b']).atGap(0)).toMatchObject({ beforeTaskId: 'b', gap: 0 });
  expect(listOf(['b']).atGap(1)).toMatchObject({ beforeTaskId: 'c', gap: 1 });
});

test('folded stops keep their numbers, and a drop on their line lands after them', () => {
  const { layout, atGap } = listOf(undefined, 1, ['done']);
  const [section] = layout.sections;
  expect(section!.stops.map(stop => stop.number)).toEqual([2, 3, 4, 5]);
  expect(atGap(2)).toMatchObject({ beforeTaskId: 'b', gap: 2 });
  expect(dropTargetAt(layout, section!.headerHeight + 1, 0, [])).toMatchObject({
    beforeTaskId: 'a',
    gap: 1,
  });
});

test.each([
  ['completed completed assigned', ''],
  ['completed completed completed en_route', '0 1'],
  ['completed failed cancelled completed cancelled', '0 2'],
  ['assigned completed completed completed', '1 2'],
  ['cancelled cancelled cancelled', ''],
])('of %s, the stops that fold away are "%s"', (states, folded) => {
  const route = states
    .split(' ')
    .map((state, index) => ({ id: String(index), state }) as Task);
  expect(earlierStopIds({ tasks: route }).join(' ')).toBe(folded);
});

test('a header takes the drop also while it sticks over its rows', () => {
  expect(dropTargetAt(listOf().layout, 20, 200, [])).toEqual({
    driverId: 'van',
    beforeTaskId: null,
    gap: null,
  });
});

import { expect, test } from 'vitest';
import { changesReceived } from '../../events';
import { liveSlice, ownerChanged, recordsReceived } from '../liveSlice';

const task = (id: string, version = 1) => ({ id, version, flags: [] });
const answer = (changes: object) =>
  changesReceived({
    tasks: [],
    removedTaskIds: [],
    routes: [],
    members: [],
    documents: [],
    proofs: [],
    payments: [],
    visits: [],
    positions: [],
    ...changes,
  });

const held = [
  ownerChanged('someone'),
  answer({ full: true, tasks: [task('a'), task('b', 5)] }),
].reduce(liveSlice.reducer, undefined);
const after = (...actions) => actions.reduce(liveSlice.reducer, held).tasks;

test('rows and tables that did not change keep their identity', () => {
  expect(after(answer({}))).toBe(held.tasks);
  expect(after(answer({ full: true, tasks: [task('b', 5), task('a')] }))).toBe(
    held.tasks
  );
  expect(after(answer({ tasks: [task('a'), task('b', 6)] })).a).toBe(
    held.tasks.a
  );
});

test('a whole answer replaces everything, even with older versions after a restore', () => {
  expect(after(answer({ full: true, tasks: [task('b', 2)] }))).toEqual({
    b: task('b', 2),
  });
});

test('a task that moved to other dates goes', () => {
  expect(after(answer({ removedTaskIds: ['b'] }))).toEqual({ a: task('a') });
});

test("the newer of a write's answer and a poll's wins, whichever comes last", () => {
  const written = recordsReceived({ tasks: [task('a', 3)] });
  expect(after(written, answer({ tasks: [task('a', 2)] })).a.version).toBe(3);
  expect(after(answer({ tasks: [task('a', 4)] }), written).a.version).toBe(4);
});

test('a late answer does not bring back a task that has since moved to other dates', () => {
  const late = recordsReceived({ tasks: [task('b', 6)] });
  expect(after(answer({ removedTaskIds: ['b'] }), late).b).toBeUndefined();
});

test.each([
  [['b', 'a'], 2],
  [['a'], undefined],
  [['a', 'b', 'c'], undefined],
])(
  'an answered route of %j is taken only if the held tasks agree',
  (taskIds, version) => {
    const day = { driverId: 'van', date: '2027-03-27' };
    const { routes } = [
      answer({
        range: { from: day.date, to: day.date },
        tasks: ['a', 'b'].map(id => ({ ...task(id, 9), ...day })),
      }),
      recordsReceived({ routes: [{ id: 'r', version: 2, taskIds, ...day }] }),
    ].reduce(liveSlice.reducer, held);
    expect(routes.r?.version).toBe(version);
  }
);

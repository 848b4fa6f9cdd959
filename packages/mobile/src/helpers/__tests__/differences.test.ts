import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeLists, mergeRecords } from '../differences';

const DAYS = [1, 2, 3, 4, 5];
const days = fc.shuffledSubarray(DAYS);
const asPauses = (list: number[]) => list.map(from => ({ from }));

test('a merged list has every addition and removal that either person made', () => {
  fc.assert(
    fc.property(days, days, days, (opened, typed, present) => {
      const merged = mergeLists(
        asPauses(opened),
        asPauses(typed),
        asPauses(present)
      );
      const expected = DAYS.filter(day =>
        typed.includes(day) === opened.includes(day)
          ? present.includes(day)
          : typed.includes(day)
      );
      expect(merged.map(({ from }) => from).sort()).toEqual(expected);
      expect(mergeLists(opened, typed, opened)).toEqual(typed);
    }),
    { seed: 1 }
  );
});

const question = (id: number) => ({ id: `q${id}`, label: '', required: true });

test('records that only one person changed are as that person left them', () => {
  fc.assert(
    fc.property(days, days, (before, after) => {
      const opened = before.map(question);
      const edited = after.map(id => ({ ...question(id), required: id > 2 }));
      expect(mergeRecords(opened, edited, opened)).toEqual(edited);
      expect(mergeRecords(opened, opened, edited)).toEqual(edited);
    }),
    { seed: 1 }
  );
});

test('merged records keep both people’s edits, and a colleague’s order', () => {
  const [a, b, c, d, e] = DAYS.map(question);
  expect(
    mergeRecords(
      [a, b, c],
      [{ ...a, label: 'Mine' }, b, c, d],
      [b, { ...a, required: false }, e]
    )
  ).toEqual([b, { ...a, label: 'Mine', required: false }, e, d]);
});

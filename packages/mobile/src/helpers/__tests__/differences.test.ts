import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeLists } from '../differences';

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

import { expect, test } from 'vitest';
import { describePrice } from '../priceWords';

test.each([
  [540, ['b'], '+9 min, makes stop 2 late'],
  [-130, [], '−2 min'],
  [-10, [], '+0 min'],
  [3900, ['new'], '+1 h 5 min, arrives late'],
  [60, ['a', 'new'], '+1 min, makes 2 stops late'],
])('%i s with %j late reads "%s"', (addedS, lateTaskIds, words) => {
  expect(
    describePrice(
      { addedS, addedM: 0, lateTaskIds, beforeTaskId: null },
      ['a', 'b'],
      ['new']
    )
  ).toBe(words);
});

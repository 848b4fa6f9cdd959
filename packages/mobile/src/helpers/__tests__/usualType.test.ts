import { expect, test } from 'vitest';
import { usualType } from '../usualType';

test.each([
  [{ service: 3, delivery: 2 }, 'service'],
  [{ service: 2 }, undefined],
  [{ pickup: 4, delivery: 4 }, 'delivery'],
])('the usual type of %o is %s', (counts, usual) => {
  const tasks = Object.entries(counts).flatMap(([type, count]) =>
    Array(count).fill({ type })
  );
  expect(usualType(tasks)).toBe(usual);
});

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { CoordinateStore } from '../CoordinateStore';
import { assemblePolygons } from '../rings';

test("a lake's sides make one ring with its island, in any order and direction", () => {
  const corners = [
    [0, 0],
    [9, 0],
    [9, 9],
    [0, 9],
  ];
  const sides = corners.map((corner, index) => [
    corner,
    corners[(index + 1) % 4],
  ]);
  const island = [
    [4, 4],
    [5, 4],
    [5, 5],
    [4, 4],
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(sides, { minLength: 4 }),
      fc.array(fc.boolean()),
      (shuffled, flips) => {
        const lines = shuffled.map((side, index) =>
          flips[index] ? side.toReversed() : side
        );
        expect(assemblePolygons(lines, [island])).toEqual([
          [expect.arrayContaining(corners), island],
        ]);
        expect(assemblePolygons(lines.slice(1), [island])).toEqual([]);
      }
    ),
    { seed: 1 }
  );
});

test('coordinates are found again across pages, and missing ids are not', () => {
  const folder = mkdtempSync(join(tmpdir(), 'vanward-'));
  const store = new CoordinateStore(join(folder, 'nodes'));
  onTestFinished(() => {
    store.close();
    rmSync(folder, { recursive: true });
  });
  const idOf = (index: number) => 2 ** 33 + index * 2;
  for (let index = 0; index < 3000; index++)
    store.add(idOf(index), [index, -index - 1]);
  for (const index of [0, 511, 512, 1700, 2999]) {
    expect([...store.get(idOf(index))]).toEqual([index, -index - 1]);
    expect(store.get(idOf(index) - 1)).toBeUndefined();
  }
});

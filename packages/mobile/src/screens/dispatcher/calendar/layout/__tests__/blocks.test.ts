// No mix of windows hides a stop or lays one block over another.
import { isDeepStrictEqual } from 'node:util';
import type { Task } from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxOf } from '../bands';
import { layOutBlocks, type Stop } from '../blocks';

const ROW = 44;
const spans = fc.array(
  fc
    .tuple(fc.integer({ min: -4, max: 52 }), fc.nat(8))
    .map(([start, length]) => ({
      from: start * 30,
      to: (start + length) * 30,
    })),
  { maxLength: 40, size: 'max' }
);

test('each stop is in one block, drawn only within its window, and nothing overlaps', () => {
  fc.assert(
    fc.property(
      spans,
      fc.constantFrom(106, 264, 2112),
      fc.integer({ min: 1, max: 3 }),
      (windows, height, mostLanes) => {
        const stops = windows.map((span, index) => ({
          task: {} as Task,
          number: index + 1,
          span,
        }));
        const band = { date: '2030-01-01', from: 0, to: 1440, top: 0, height };
        const blocks = layOutBlocks(stops, band, ROW, mostLanes);

        expect(
          blocks
            .flatMap(block => block.stops)
            .sort((a, b) => a.number! - b.number!)
        ).toEqual(stops);
        for (const block of blocks) {
          let free = block.top;
          for (const row of block.rows) {
            const window = boxOf(band, row.span!, ROW);
            expect(row.top).toBeGreaterThanOrEqual(Math.max(free, window.top));
            expect(row.top).toBeLessThan(window.bottom);
            free = row.top + row.height;
          }
          const countRow = block.rows.length < block.stops.length ? ROW : 0;
          expect(free + countRow).toBeLessThanOrEqual(block.bottom);
          for (const { span } of block.stops) {
            const sharing = (stop: Stop) => isDeepStrictEqual(stop.span, span);
            expect(block.stops.filter(sharing)).toEqual(stops.filter(sharing));
          }
          expect(
            block.top >= 0 &&
              block.top + ROW <= block.bottom &&
              block.bottom <= height
          ).toBe(true);
          expect(block.lane < block.lanes && block.lanes <= mostLanes).toBe(
            true
          );
          const beside = blocks.filter(
            other =>
              other !== block &&
              other.top < block.bottom &&
              block.top < other.bottom
          );
          expect(
            beside.filter(
              ({ lane, lanes }) => lane === block.lane || lanes !== block.lanes
            )
          ).toEqual([]);
        }
      }
    ),
    { seed: 1 }
  );
});

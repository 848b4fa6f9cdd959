// No mix of windows hides a stop or lays one block over another.
import type { Task } from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutBlocks, MAX_LANES } from '../blocks';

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

test('each stop is in one block, in route order, and blocks keep apart within their day', () => {
  fc.assert(
    fc.property(spans, fc.constantFrom(106, 264, 2112), (windows, height) => {
      const stops = windows.map((span, index) => ({
        task: {} as Task,
        number: index + 1,
        span,
      }));
      const blocks = layOutBlocks(
        stops,
        { date: '2030-01-01', from: 0, to: 1440, top: 0, height },
        ROW
      );

      expect(
        blocks
          .flatMap(block => block.stops)
          .sort((a, b) => a.number! - b.number!)
      ).toEqual(stops);
      for (const block of blocks) {
        expect(block.stops).toEqual(
          stops.filter(stop => block.stops.includes(stop))
        );
        expect(
          block.top >= 0 &&
            block.top + ROW <= block.bottom &&
            block.bottom <= height
        ).toBe(true);
        expect(block.lane < block.lanes && block.lanes <= MAX_LANES).toBe(true);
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
    }),
    { seed: 1 }
  );
});

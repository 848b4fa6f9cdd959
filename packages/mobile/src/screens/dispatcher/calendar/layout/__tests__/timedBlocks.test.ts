// Stops without a window keep their order and stay near their times, among any windows.
import type { Task } from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxOf } from '../bands';
import { layOutBlocks } from '../blocks';

const ROW = 44;
const route = fc.array(
  fc.record({ drive: fc.nat(40), work: fc.nat(60), windowed: fc.nat(4) }),
  { maxLength: 50, size: 'max' }
);

test('each is in one block, in route order and within two rows of its time', () => {
  fc.assert(
    fc.property(
      route,
      fc.constantFrom(106, 484, 2112, 6336),
      fc.integer({ min: 1, max: 3 }),
      (legs, height, lanes) => {
        let minute = 480;
        const stops = legs.map(({ drive, work, windowed }, index) => {
          const from = minute + drive;
          minute = from + work;
          return {
            task: { id: `task ${index}` } as Task,
            number: index + 1,
            span: windowed === 0 ? { from: from - 60, to: from + 60 } : null,
            time: { from, to: minute, words: '' },
          };
        });
        const band = { date: '2030-01-01', from: 0, to: 1440, top: 0, height };
        const blocks = layOutBlocks(stops, band, ROW, lanes);

        expect(
          blocks
            .flatMap(block => block.stops)
            .sort((a, b) => a.number! - b.number!)
        ).toEqual(stops);
        const rows = blocks
          .flatMap(block => block.rows.filter(row => !row.span))
          .sort((a, b) => a.number! - b.number!);
        for (const [index, row] of rows.entries()) {
          const drift = row.top - boxOf(band, row.time!, ROW).top;
          expect(drift >= 0 && drift <= 2 * ROW).toBe(true);
          expect(row.top + row.height).toBeLessThanOrEqual(height);
          expect(row.top).toBeGreaterThan(rows[index - 1]?.top ?? -1);
        }
      }
    ),
    { seed: 1 }
  );
});

test('stops whose windows overlap share a block in the order of work, each at its time', () => {
  const band = { date: '2030-01-01', from: 0, to: 1440, top: 0, height: 2880 };
  const stops = [
    { span: { from: 480, to: 600 }, from: 490 },
    { span: null, from: 560 },
    { span: { from: 480, to: 720 }, from: 650 },
  ].map(({ span, from }, index) => ({
    task: { id: `task ${index}` } as Task,
    number: index + 1,
    span,
    time: { from, to: from + 30, words: '' },
  }));
  expect(layOutBlocks(stops, band, ROW, 1)).toMatchObject([
    { rows: stops.map(({ number, time }) => ({ number, top: 2 * time.from })) },
  ]);
});

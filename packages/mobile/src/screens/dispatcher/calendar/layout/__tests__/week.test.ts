// A week names every stop, however busy its days are.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placementAt } from '../../moving/placements';
import { layOutGrid } from '../grid';

const ROW = 44;
const DATES = [1, 2, 3, 4, 5, 6, 7].map(day => `2030-04-0${day}`);

/** For each driver and day, the minutes at which the stops' windows open. */
const weekOf = (drivers: (number | null)[][][]) => {
  const members = drivers.map((_, index) => ({ id: `van ${index}` }));
  return DATES.flatMap((date, day) =>
    members.map((driver, van) => ({
      driver,
      date,
      stops: (drivers[van][day] ?? []).map((from, index) => ({
        task: { id: `${van} ${day} ${index + 1}`, state: 'assigned' },
        number: index + 1,
        span: from === null ? null : { from, to: from + 120 },
        time: { from: 300 + 9 * index, to: 305 + 9 * index, words: '' },
      })),
    }))
  );
};

const day = fc.oneof(
  ...[3, 12, 60].map(maxLength =>
    fc.array(fc.constantFrom(null, 300, 330, 600, 840), {
      maxLength,
      size: 'max',
    })
  )
);

test('every stop has a row of its own inside its day, and days follow one another', () => {
  fc.assert(
    fc.property(
      fc.array(fc.array(day, { maxLength: 7 }), { minLength: 1, maxLength: 5 }),
      fc.constantFrom(0, 268, 1008),
      (drivers, width) => {
        const grid = layOutGrid(weekOf(drivers), ROW, width);
        expect([...grid.bands.map(band => band.top), grid.height]).toEqual([
          0,
          ...grid.bands.map(band => band.top + band.height),
        ]);
        for (const { band, blocks, stops } of grid.columns.flatMap(
          column => column.cells
        )) {
          const places = blocks.flatMap(({ rows, lane }) =>
            rows
              .filter(row => row.top + ROW <= band.height)
              .map(row => `${lane} ${row.top}`)
          );
          expect(new Set(places).size).toBe(stops.length);
        }
      }
    ),
    { seed: 1, numRuns: 40 }
  );
});

test('a quiet day keeps its hours, and a task dropped into a list takes that place without a window', () => {
  const grid = layOutGrid(weekOf([[Array(20).fill(300), [600]]]), ROW, 320);
  expect(grid.bands.slice(0, 2).map(band => band.listed)).toEqual([
    true,
    false,
  ]);
  const held = {
    task: { state: 'unassigned' },
    anchor: null,
    span: null,
    top: null,
  };
  expect(
    placementAt(grid, { x: 200, y: 2.5 * ROW }, held, { x: 0, y: 0 })
  ).toEqual({
    driverId: 'van 0',
    date: DATES[0],
    minute: null,
    beforeTaskId: '0 0 4',
  });
});

// A day opens where the drivers in view have a stop to show.
import { expect, test } from 'vitest';
import { layOutGrid, openingHeight } from '../grid';

const ROW = 44;
const DATE = '2030-04-01';

/** For each driver, the hour at which a four-hour window opens and the hour of its one stop. */
const gridOf = (...drivers: number[][]) =>
  layOutGrid(
    drivers.map(([opens, arrives], van) => ({
      driver: { id: `van ${van}` },
      date: DATE,
      stops: opens
        ? [
            {
              task: { id: `task ${van}`, state: 'assigned' },
              span: { from: opens * 60, to: (opens + 4) * 60 },
              time: { from: arrives * 60, to: arrives * 60 + 5 },
            },
          ]
        : [],
    })),
    ROW,
    300
  );

test.each([
  ['a driver out of view starts sooner', gridOf([14, 14], [6, 6]), 0],
  ['it is due late in its window', gridOf([8, 11.5]), 0],
  ['nobody in view has any', gridOf([], [14, 14]), 1],
])('the first stop is near the top when %s', (_, grid, column) => {
  const [stop] = grid.columns[column].cells[0].blocks[0].rows;
  const below = stop.top - openingHeight(grid, DATE, ({ left }) => left === 0);
  expect(below).toBeGreaterThan(0);
  expect(below).toBeLessThan(4 * ROW);
});

// Where an arrow key takes the focus: to a driver's name, a stop, or the count of a block's other stops.
import { ARROW_STEPS } from '../../../../helpers/keys/arrowSteps';
import { SIDEWAYS_STEPS } from '../../../../helpers/keys/sidewaysSteps';
import { hidesStops, type FilledBlock } from './blocks';
import type { Column, Grid } from './grid';

export const countIdOf = ({ stops }: FilledBlock) =>
  `othersThan:${stops[0]?.task.id}`;

/** From the top down. */
export const partsOf = ({ driver, cells }: Column) =>
  [
    { id: driver.id, top: Number.MIN_SAFE_INTEGER },
    ...cells.flatMap(({ band, blocks }) =>
      blocks.flatMap(block => [
        ...block.rows.map(row => ({
          id: row.task.id,
          top: band.top + row.top,
        })),
        ...(hidesStops(block)
          ? [{ id: countIdOf(block), top: band.top + block.bottom - 1 }]
          : []),
      ])
    ),
  ].sort((a, b) => a.top - b.top);

/** Up and down go through a column; left and right, to the nearest in time of the next one. */
export function neighbourOf(grid: Grid, fromId: string, key: string) {
  const columns = grid.columns.map(partsOf);
  const across = columns.findIndex(parts =>
    parts.some(({ id }) => id === fromId)
  );
  const own = columns[across] ?? [];
  const here = own.find(({ id }) => id === fromId);
  const down = ARROW_STEPS[key];
  const sideways = SIDEWAYS_STEPS[key];
  if (here && down) return own[own.indexOf(here) + down]?.id;
  if (!here || !sideways) return undefined;
  return columns[across + sideways]?.sort(
    (a, b) => Math.abs(a.top - here.top) - Math.abs(b.top - here.top)
  )[0]?.id;
}

// The stop to which an arrow key takes the focus.
import { ARROW_STEPS } from '../../../../helpers/keys/arrowSteps';
import { SIDEWAYS_STEPS } from '../../../../helpers/keys/sidewaysSteps';
import { rowsIn, type Grid } from './grid';

/** Up and down go through a driver's stops; left and right, to the nearest in time of the next driver who has any. */
export function neighbourOf({ columns }: Grid, taskId: string, key: string) {
  const filled = columns
    .map(column => rowsIn(column).sort((a, b) => a.top - b.top))
    .filter(rows => rows.length > 0);
  const across = filled.findIndex(rows =>
    rows.some(({ task }) => task.id === taskId)
  );
  const own = filled[across] ?? [];
  const here = own.find(({ task }) => task.id === taskId);
  const down = ARROW_STEPS[key];
  const sideways = SIDEWAYS_STEPS[key];
  if (here && down) return own[own.indexOf(here) + down]?.task;
  if (!here || !sideways) return undefined;
  return filled[across + sideways]?.sort(
    (a, b) => Math.abs(a.top - here.top) - Math.abs(b.top - here.top)
  )[0]?.task;
}

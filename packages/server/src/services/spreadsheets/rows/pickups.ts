// The pickup's side of a sheet that has columns for both ends of a trip.
import { PICKUP_FIELDS, PLACE_FIELDS, type ImportCells } from '@vanward/shared';
import { taskTypeOf } from '../cells/words';

const namesPlace = ({ address, postcode, lat, coordinates }: ImportCells) =>
  [address, postcode, lat, coordinates].some(Boolean);

/** The row as its pickup: the pickup's cells stand where the drop's did, and nothing of the drop's place is left. */
function pickupCells(cells: ImportCells): ImportCells {
  const own: ImportCells = { ...cells };
  for (const [field, twin] of PICKUP_FIELDS)
    if (cells[twin] || (field in cells && PLACE_FIELDS.includes(field)))
      own[field] = cells[twin] ?? '';
  return own;
}

export const hasBothEnds = (cells: ImportCells) =>
  namesPlace(cells) && namesPlace(pickupCells(cells));

/** A row with both ends is its drop, whatever its type says. One that says "pickup" and has no drop is its pickup. */
export function stopCells(cells: ImportCells): ImportCells {
  if (taskTypeOf(cells.type ?? '') !== 'pickup') return cells;
  if (hasBothEnds(cells)) return { ...cells, type: 'delivery' };
  return namesPlace(cells) ? cells : pickupCells(cells);
}

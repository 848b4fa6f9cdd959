// The stops in a row of a sheet that has columns for both ends of a trip.
import {
  isPickupField,
  PICKUP_FIELDS,
  PLACE_FIELDS,
  type ImportCells,
  type ImportField,
} from '@vanward/shared';
import { taskTypeOf } from '../cells/words';
import type { SheetRow } from './sheetRow';

/** A pair's pickup takes these from its row. The load and the driver reach it through its drop. */
const SHARED: ImportField[] = [
  'reference',
  'title',
  'durationMin',
  'durationSec',
  'readyAt',
];

const cellsWhere = (
  cells: ImportCells,
  test: (field: ImportField) => boolean
): ImportCells =>
  Object.fromEntries(
    Object.entries(cells).filter(([field]) => test(field as ImportField))
  );

const namesPlace = ({ address, postcode, lat, coordinates }: ImportCells) =>
  [address, postcode, lat, coordinates].some(Boolean);

/** The pickup's cells stand where the drop's did, and nothing of the drop's place is left. */
function pickupCells(cells: ImportCells, kept: ImportCells): ImportCells {
  const own = cellsWhere(kept, field => !PLACE_FIELDS.includes(field));
  for (const [field, twin] of PICKUP_FIELDS)
    if (twin in cells) own[field] = cells[twin] || own[field] || '';
  return own;
}

/** A row with both ends is a pickup and its drop, whatever its type says. One that says "pickup" and has no drop is its pickup. */
export function stopsOf(row: SheetRow): SheetRow[] {
  const { cells } = row;
  const type = taskTypeOf(cells.type ?? '');
  const pickup = pickupCells(
    cells,
    cellsWhere(cells, field => SHARED.includes(field))
  );
  if (!namesPlace(pickup)) return [row];
  const namesClient =
    type !== 'pickup' &&
    (cells.clientNumber || cells.clientName || cells.title);
  if (!namesPlace(cells) && !namesClient)
    return [
      type === 'pickup' ? { ...row, cells: pickupCells(cells, cells) } : row,
    ];

  const drop = cellsWhere(
    cells,
    field =>
      !isPickupField(field) && !['readyAt', 'type', 'isPickup'].includes(field)
  );
  return [
    {
      ...row,
      half: 'pickup',
      cells: pickup,
      fields: { type: 'pickup' },
      problems: [],
    },
    {
      ...row,
      half: 'drop',
      cells: drop,
      fields: { type: type === 'service' ? type : 'delivery' },
    },
  ];
}

// A sheet's pickups and drops, which are matched, linked and held back together.
import {
  importFieldLabels,
  JOB_FIELDS,
  t,
  type ImportRow,
} from '@vanward/shared';
import { isAmong } from '../../../db/bulk';
import type { Queryable } from '../../../db/database';
import { tasks } from '../../../db/schema';
import { complain, hasUnreadDay } from '../rows/sheetRow';
import { findKnownTasks } from './importedRows';
import { followsDrop, taskIdOf, type LinkedRow } from './linkRows';
import { interruptsPickup, PICKUP_UNDER_WAY } from './savePairs';

const pairsIn = (rows: LinkedRow[]) =>
  rows.filter(followsDrop).map(pickup => ({ pickup, drop: pickup.otherHalf! }));

/** A drop that is stored already names its pickup, which may be a second try. */
export async function matchPickups(
  db: Queryable,
  orgId: string,
  rows: LinkedRow[]
) {
  const pairs = pairsIn(rows).filter(
    ({ pickup, drop }) => drop.stored?.pickupId && !pickup.cells.id
  );
  if (pairs.length === 0) return;
  const ids = pairs.map(({ drop }) => drop.stored!.pickupId);
  const found = await findKnownTasks(db, orgId, isAmong(tasks.id, ids));
  const byId = new Map(found.map(known => [known.stored.id, known]));
  for (const { pickup, drop } of pairs) {
    Object.assign(pickup, byId.get(drop.stored!.pickupId!));
    if (!drop.decided.has('date')) continue;
    pickup.fields.date = pickup.day;
    pickup.decided.add('date');
  }
}

/** Undefined unless the row changes it. */
const newValue = (
  { fields, stored, day }: LinkedRow,
  name: 'date' | 'driverId'
) => {
  const value = name === 'date' && !stored ? day : fields[name];
  return value === stored?.[name] ? undefined : value;
};

/** One half that changes takes the other along, so only two that both do can clash. */
function checkTogether(pickup: LinkedRow, drop: LinkedRow) {
  const halves = [pickup, drop];
  if (halves.some(hasUnreadDay)) return;
  const [pickupDate, dropDate] = halves.map(row => newValue(row, 'date'));
  const [one, other] = halves.map(row => newValue(row, 'driverId'));
  if (pickupDate && dropDate && dropDate < pickupDate)
    complain(drop, 'date', t('The drop is on a day before its pickup.'));
  else if (pickup.day === drop.day && one && other && one !== other)
    complain(drop, 'driver', t('A pickup and its drop need the same driver.'));
  else if (
    drop.stored &&
    interruptsPickup(drop.stored, drop.fields, pickup.stored)
  )
    complain(drop, PICKUP_UNDER_WAY.field, PICKUP_UNDER_WAY.words());
}

/** Links each drop to its pickup. A pickup that shares its drop's row also gets what the row says of the whole job. */
export function linkPairs(rows: LinkedRow[]) {
  for (const { pickup, drop } of pairsIn(rows)) {
    if (!drop.stored?.pickupId) drop.fields.pickupId = taskIdOf(pickup);
    for (const name of [...JOB_FIELDS, 'driverId', 'locked'] as const)
      if (pickup.half && name in drop.fields)
        Object.assign(pickup.fields, { [name]: drop.fields[name] });
    checkTogether(pickup, drop);
  }
  for (const row of rows)
    if (row.cells.pair && !row.otherHalf && !row.stored)
      complain(
        row,
        'pair',
        t(
          'A pair needs one row for its pickup and one for its drop. Clear this to import the row alone.'
        )
      );
}

/** Half of a new pair is not imported while the other has a problem. */
export function holdPairs(rows: ImportRow[]) {
  const held = new Map(
    rows.filter(row => row.problems.length > 0).map(row => [row.task.id, row])
  );
  for (const row of rows) {
    const other = held.get(row.otherHalfId ?? '');
    if (!other || ![row, other].some(half => half.task.pickupId)) continue;
    row.problems.push({
      kind: 'pair',
      row: row.row,
      field: 'pair',
      column: importFieldLabels().pair,
      message: row.task.pickupId
        ? t('It waits until its pickup has been checked.')
        : t('It waits until its drop has been checked.'),
    });
  }
}

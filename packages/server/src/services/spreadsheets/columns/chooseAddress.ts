// Which column says where the van goes, and which end of the trip each other column is about.
import { PLACE_FIELDS } from '@vanward/shared';
import {
  candidatesFor,
  choose,
  isFilled,
  isNamed,
  type Candidate,
  type Column,
} from './column';
import type { RuledField } from './fieldRules';
import { TIER, type Side } from './readHeading';
import {
  countsRows,
  hasHouseNumber,
  hasLetters,
  isHouseNumber,
  looksLikeAddress,
  mostly,
} from './values';

/** What can say where a stop is without an address. */
const OTHER_PLACES: RuledField[] = ['lat', 'coordinates', 'postcode'];

const isForStop = ({ side }: Candidate) => !side || side === 'drop';

/** Columns that are taken for addresses by their cells alone. "Location" may also hold the names of places. */
const addressesByCells = (columns: Column[]) =>
  columns
    .filter(({ words, matches, values }) =>
      words.has('location') || (words.size === 1 && words.has('delivery'))
        ? matches.get('address')?.side !== 'pickup' &&
          matches.has('address') &&
          mostly(values, hasLetters)
        : matches.size === 0 &&
          words.size === 0 &&
          mostly(values, looksLikeAddress)
    )
    .map((column): Candidate => ({
      column,
      rank: 0,
      tier: TIER.unknown,
      vague: true,
    }));

/** "No." beside streets that have no numbers of their own. */
function chooseHouseNumber(columns: Column[], street: Column) {
  if (mostly(street.values, hasHouseNumber)) return;
  if (candidatesFor(columns, 'houseNumber').length > 0) return;
  const at = columns.indexOf(street);
  const number = [columns[at + 1], columns[at - 1]].find(
    column =>
      column && isNamed(column, 'no') && mostly(column.values, isHouseNumber)
  );
  if (!number) return;
  number.field = 'houseNumber';
  number.doubt = { code: countsRows(number.values) ? 'byCells' : 'guess' };
}

/** The candidates for the stop's address. A pickup or billing address serves only where nothing else does. */
function stopAddresses(columns: Column[], named: Candidate[]) {
  const has = (fields: RuledField[], test: (each: Candidate) => boolean) =>
    fields.some(field => candidatesFor(columns, field).some(test));
  if (named.some(isForStop)) return { candidates: named.filter(isForStop) };
  if (has(OTHER_PLACES, ({ side }) => side === 'drop') && named.length > 0)
    return { candidates: [] };
  const byCells = addressesByCells(columns).filter(
    ({ column }) =>
      column.words.size > 0 || !has(['lat', 'coordinates', 'id'], isForStop)
  );
  if (byCells.length > 0)
    return {
      candidates: byCells,
      code: named.length > 0 ? 'byCells' : 'guess',
    } as const;
  const pickups = named.filter(({ side }) => side === 'pickup');
  return pickups.length > 0
    ? ({ candidates: pickups, code: 'guess' } as const)
    : ({ candidates: named, code: 'billing' } as const);
}

export function chooseAddress(columns: Column[]) {
  const named = candidatesFor(columns, 'address');
  const { candidates, code } = stopAddresses(columns, named);
  const [address] = candidates;
  choose(candidates, 'address');
  if (address) {
    const { column } = address;
    if (code && (column.doubt?.code ?? 'guess') === 'guess')
      column.doubt = { code };
    chooseHouseNumber(columns, column);
  }
  const stopSide: Side = address?.side ?? 'drop';
  const pickups = named.filter(
    ({ side }) => side === 'pickup' && side !== stopSide
  );
  choose(pickups, 'address', 'pickupAddress');

  const inOrder = named
    .filter(({ column, side }) => side || isFilled(column))
    .sort((a, b) => columns.indexOf(a.column) - columns.indexOf(b.column));

  /** A bare "City", or a heading that comes twice, is about the address before it. Null where that address is not used. */
  function sideOf({ column, side }: Candidate, field: RuledField): Side | null {
    const isPlace = PLACE_FIELDS.includes(field);
    if (side) return side === 'drop' && !isPlace ? stopSide : side;
    const follows =
      isPlace ||
      columns.some(
        other => other !== column && other.heading === column.heading
      );
    const owner = follows
      ? inOrder.findLast(
          each => columns.indexOf(each.column) < columns.indexOf(column)
        )
      : undefined;
    return !owner || owner.side === address?.side
      ? stopSide
      : (owner.side ?? null);
  }

  const hasPickups =
    stopSide !== 'pickup' &&
    (pickups.length > 0 ||
      OTHER_PLACES.some(field =>
        candidatesFor(columns, field).some(({ side }) => side === 'pickup')
      ));
  return { address: address?.column, stopSide, hasPickups, sideOf };
}

export type Sides = ReturnType<typeof chooseAddress>;

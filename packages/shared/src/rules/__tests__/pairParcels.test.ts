// A pickup and its drop carry one set of parcels.
import { expect, test } from 'vitest';
import {
  labelCodeOf,
  missingAtDoor,
  parcelsOf,
  scannedInPair,
} from '../door/parcels';

const task = (id, fields = {}) => ({
  id,
  items: [],
  reference: null,
  pickupId: null,
  retryOfId: null,
  loaded: null,
  driverId: 'ana',
  date: '2027-01-11',
  ...fields,
});
const idsOf = parcels => parcels.map(({ id }) => id);
const roses = { id: 'roses', name: 'Roses', quantity: 3, barcode: 'R1' };
const vase = { id: 'vase', name: 'Vase', quantity: 1, barcode: 'V1' };

test('the drop’s reference scans at its pickup', () => {
  const drop = task('drop', { pickupId: 'pickup', reference: '1042' });
  expect(idsOf(scannedInPair(task('pickup'), drop, '1042'))).toEqual([
    'pickup',
  ]);
  expect(scannedInPair(task('pickup'), drop, '1043')).toEqual([]);
});

test('a label printed before a pickup failed still scans at the drop', () => {
  const printed = task('drop', { pickupId: 'first' });
  const label = labelCodeOf(printed, parcelsOf(printed)[0]);
  const drop = { ...printed, pickupId: 'second' };
  const pickup = task('second', { retryOfId: 'first' });
  expect(idsOf(scannedInPair(drop, pickup, label))).toEqual(['drop']);
});

test('a barcode ticks only its own item', () => {
  const items = [roses, vase];
  expect(
    scannedInPair(task('pickup', { items }), task('drop', { items }), 'V1')
  ).toEqual([vase]);
});

test('a drop lacks what its pickup did not collect, until it is loaded or no longer ordered', () => {
  const pickup = {
    state: 'completed',
    outcome: { items: [{ ...roses, quantity: 2 }, vase] },
  };
  const drop = task('drop', { items: [roses, vase] });
  const loaded = {
    driverId: drop.driverId,
    date: drop.date,
    items: drop.items,
  };
  expect(missingAtDoor(drop, pickup)).toEqual([{ ...roses, quantity: 1 }]);
  expect(missingAtDoor({ ...drop, loaded }, pickup)).toEqual([]);
  expect(
    missingAtDoor({ ...drop, items: pickup.outcome.items }, pickup)
  ).toEqual([]);
  expect(missingAtDoor(drop, { ...pickup, outcome: null })).toEqual([]);

  const rest = task('rest', { items: [{ ...roses, quantity: 1 }] });
  const delivered = { ...drop, ...pickup, flags: [] };
  expect(missingAtDoor(rest, pickup, [delivered])).toEqual(rest.items);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, plainMoney, toMinorUnits } from '../../money';
import { outcomeOf, restOf } from '../door/outcome';
import {
  labelCodeOf,
  parcelsOf,
  parcelsToScan,
  scannedParcels,
} from '../door/parcels';

const order = (items, fields = {}) => ({
  id: 'task',
  items,
  reference: null,
  pickupId: null,
  retryOfId: null,
  amountDue: null,
  ...fields,
});
const item = (id, barcode?) => ({ id, name: id, quantity: 2, barcode });
const found = (task, code) => scannedParcels(task, [code]).map(({ id }) => id);

test('what was handed over and the rest always cover the order exactly', () => {
  const line = fc.record({
    ordered: fc.integer({ min: 1, max: 9 }),
    given: fc.option(fc.nat(12)),
  });
  fc.assert(
    fc.property(fc.array(line), lines => {
      const task = order(
        lines.map(({ ordered }, id) => ({
          id,
          name: 'Item',
          quantity: ordered,
        }))
      );
      const items = lines.flatMap(({ given }, id) =>
        given === null ? [] : { id, quantity: given }
      );
      const outcome = outcomeOf(task, 'complete', { items });
      const rest = restOf({ ...task, state: 'completed', outcome });
      for (const { id, ordered, quantity, reason } of outcome.items) {
        const owed = rest.find(other => other.id === id)?.quantity ?? 0;
        expect(Math.min(quantity, ordered) + owed).toBe(ordered);
        expect(reason !== null).toBe(owed > 0);
      }
    }),
    { seed: 1 }
  );
});

test('an amount survives being written and read again, in any currency', () => {
  fc.assert(
    fc.property(
      fc.nat(10 ** 12),
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      (minor, currency) => {
        expect(
          toMinorUnits(Number(plainMoney(minor, currency)), currency)
        ).toBe(minor);
      }
    ),
    { seed: 1 }
  );
  expect([toMinorUnits(1.005, 'EUR'), toMinorUnits(1.5, 'JPY')]).toEqual([
    null,
    null,
  ]);
  expect([formatMoney(124_050, 'EUR'), formatMoney(2400, 'JPY')]).toEqual([
    '€1,240.50',
    'JP¥2,400',
  ]);
});

test('a barcode matches however a scanner or spreadsheet wrote it', () => {
  const task = order([
    item('soup', '36000291452'),
    item('box', 'ab 12'),
    item('bin', '007'),
  ]);
  expect(found(task, '0036000291452')).toEqual(['soup']);
  expect(found(task, 'AB12\r')).toEqual(['box']);
  expect([found(task, '7'), found(task, '')]).toEqual([[], []]);
});

test.for([[], [item('box'), item('bag')]])(
  'a printed label suits its own task, its pair and its next try, with items %j',
  items => {
    const pickup = order(items, { reference: 'R-9' });
    const drop = order(items, { id: 'drop', pickupId: pickup.id });
    const label = labelCodeOf(drop, parcelsOf(drop)[0]);
    for (const task of [
      pickup,
      drop,
      order(items, { id: 'again', retryOfId: pickup.id }),
    ])
      expect(found(task, label)).toHaveLength(1);
    expect(found(order(items, { id: 'tomorrow' }), label)).toEqual([]);
    expect(found(pickup, 'r-9')).toHaveLength(parcelsOf(pickup).length);
  }
);

test('a loose item beside barcoded ones needs no scan', () => {
  const task = order([item('soup', '1'), item('leaflet')], {
    scanRequired: true,
  });
  expect(parcelsToScan(task).map(({ id }) => id)).toEqual(['soup']);
});

// Items and amounts, as order sheets give them.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readItems, withStoredIds, writeItems } from '../cells/items';
import { moneyReader, readWeight } from '../cells/numbers';
import { read } from './readText';

const listed = items =>
  items?.map(({ quantity, name, barcode }) =>
    [quantity, name, barcode].filter(Boolean).join('/')
  );
async function rowsOf(...lines) {
  const { rows } = await read(lines.join('\n'));
  return rows.map(({ task, problems }) => ({
    ...task,
    items: listed(task.items),
    problems,
  }));
}

test('an order’s lines become its items, and their quantities its load', async () => {
  expect(
    await rowsOf(
      'Order no,Address,SKU,Product name,Qty,EAN,Price,Cash to collect',
      'A1,1 High St,C-1,"Chair, oak",3,4006381333931,60.00,€240.50',
      'A1,1 High St,T-2,Timber 2 x 4 [long],1,,20.00,€240.50',
      'A2,2 High St,K-9,Cheese,1.5,,9.00,'
    )
  ).toMatchObject([
    {
      items: ['3/Chair, oak/4006381333931', '1/Timber 2 x 4 [long]'],
      load: 4,
      amountDue: 24_050,
      problems: [],
    },
    { items: ['1/Cheese (1.5)'], amountDue: null, problems: [] },
  ]);
});

test('barcodes alone are a parcel each, and one that a spreadsheet has shortened is refused', async () => {
  expect(
    await rowsOf(
      'Address,Barcodes',
      '1 High St,"P1, P2"',
      '2 High St,4.00638E+12'
    )
  ).toMatchObject([
    { items: ['1/Parcel/P1', '1/Parcel/P2'], problems: [] },
    { problems: [{ field: 'items' }] },
  ]);
});

test.for([
  ['Nachnahme', 1250],
  ['COD amount', 1250],
  ['COD', 1250],
  ['Balance due', 1250],
  ['Total', undefined],
  ['Amount', undefined],
  ['Amount paid', undefined],
  ['Cash collected', undefined],
])('under “%s”, 12.50 is due as %s', async ([heading, amountDue]) => {
  const [row] = await rowsOf(`Address,${heading}`, '1 High St,12.50');
  expect(row.amountDue).toBe(amountDue);
});

test('money is read with either decimal mark, and never from another currency', () => {
  const inCents = moneyReader('EUR');
  expect(['1.240,50 €', 'EUR 1,240.50', '12,-', '0'].map(inCents)).toEqual([
    124_050,
    124_050,
    1200,
    null,
  ]);
  for (const text of ['$12', '12 CHF', '-5', '(5)', '1.240', '0.125', 'paid'])
    expect(() => inCents(text), text).toThrow(text);
});

test.for([
  ['2 x Chair, 1x Table', ['2/Chair', '1/Table']],
  ['Chair x2, Table, round x 1; Lamp', ['2/Chair', '1/Table, round', '1/Lamp']],
  ['Milk 6 x 1L', ['1/Milk 6 x 1L']],
  ['2 × Roll\n3 × Roll\n0 × Cake', ['5/Roll']],
])('%j is a list', ([text, items]) => {
  expect(listed(readItems(text))).toEqual(items);
});

test('exported items read back as they were, with their ids', () => {
  const name = fc
    .array(fc.constantFrom('a', '2', '×', 'x', '[b]', ';', ','), {
      minLength: 1,
    })
    .map(parts => parts.join(' '));
  const item = fc.record(
    {
      id: fc.uuid(),
      name,
      quantity: fc.integer({ min: 1, max: 9999 }),
      barcode: fc.constantFrom('007', 'A B'),
    },
    { requiredKeys: ['id', 'name', 'quantity'] }
  );
  fc.assert(
    fc.property(
      fc.uniqueArray(item, { selector: each => each.name }),
      items => {
        expect(withStoredIds(readItems(writeItems(items)), items)).toEqual(
          items
        );
      }
    ),
    { seed: 1 }
  );
});

test('three decimals after a nought are never thousands', () => {
  expect(
    ['0.125', '0,125'].map(text => readWeight(text, { firm: 'kg' }))
  ).toEqual([0.125, 0.125]);
});

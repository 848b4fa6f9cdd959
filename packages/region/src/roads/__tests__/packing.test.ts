import fc from 'fast-check';
import { expect, test } from 'vitest';
import { intAt, metresOf, packFigures, packInts, timeOf } from '../packing';

const runOfOneSize = fc.nat(31).chain(bits =>
  fc.array(fc.integer({ min: -3, max: 2 ** bits - 2 }), {
    minLength: 20,
    maxLength: 70,
  })
);

test('packed numbers of every size read back as they were', () => {
  const property = fc.property(fc.array(runOfOneSize), runs => {
    const numbers = runs.flat();
    const packed = packInts(Int32Array.from(numbers));
    expect(numbers.map((_, at) => intAt(packed, at))).toEqual(
      numbers.map(number => Math.max(number, -1))
    );
  });
  fc.assert(property, { seed: 1 });
});

test('an arc keeps its time and metres, whether or not they fit one word', () => {
  const sizes = Array.from({ length: 31 }, (_, bits) => [
    2 ** bits - 1,
    2 ** bits,
  ]).flat();
  const arcs = sizes.flatMap(time => sizes.map(metres => [time, metres]));
  const figures = packFigures(
    Int32Array.from(arcs, ([time]) => time),
    Int32Array.from(arcs, ([, metres]) => metres)
  );
  expect(
    arcs.map((_, arc) => [timeOf(figures, arc), metresOf(figures, arc)])
  ).toEqual(arcs);
});

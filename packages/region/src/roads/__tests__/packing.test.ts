import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ArcFigures } from '../ArcFigures';
import { PackedInts } from '../PackedInts';

const runOfOneSize = fc.nat(31).chain(bits =>
  fc.array(fc.integer({ min: -3, max: 2 ** bits - 2 }), {
    minLength: 20,
    maxLength: 70,
  })
);

test('packed numbers of every size read back as they were added', () => {
  const property = fc.property(fc.array(runOfOneSize), runs => {
    const numbers = runs.flat();
    const packed = new PackedInts(numbers.length);
    for (let at = 0; at < numbers.length; at += 64)
      packed.add(Int32Array.from(numbers.slice(at, at + 64)));
    expect(numbers.map((_, at) => packed.at(at))).toEqual(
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
  const figures = new ArcFigures(Int32Array.from(arcs, ([time]) => time));
  for (const [, metres] of arcs) figures.add(Int32Array.of(metres));
  expect(
    arcs.map((_, arc) => [figures.timeOf(arc), figures.metresOf(arc)])
  ).toEqual(arcs);
});

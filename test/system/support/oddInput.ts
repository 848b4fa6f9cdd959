// A working call with one or two of its values spoilt.
import fc from 'fast-check';
import type { Call } from './calls';

const nested = (depth: number) =>
  JSON.parse('['.repeat(depth) + ']'.repeat(depth));

const WRONG_TYPES = [
  undefined,
  null,
  true,
  0,
  '',
  'text',
  [],
  [null],
  ['a', 'b'],
  {},
  { length: 1e9 },
  { toString: 1 },
  JSON.parse('{"__proto__":{"role":"admin"}}'),
  nested(1000),
];

const NUMBERS = [
  0,
  -1,
  1,
  0.5,
  5e-324,
  1e-50,
  90,
  -90,
  180,
  -180,
  1440,
  1e6,
  2e9,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  '1',
  'NaN',
];

const TEXTS = [
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\\u0000',
  '\\',
  '%',
  '_%',
  "'; select 1 --",
  '"',
  '$1',
  '{a,b}',
  '(',
  'a & | ! :*',
  '<b>',
  '=1+1',
  '../x',
  'a\r\nb: c',
  '\u202eabc',
  '👩‍👩‍👧',
  'İßǅ',
  '东京 ١٢',
  'ﷺ'.repeat(100),
  '__proto__',
  'constructor',
  '9'.repeat(40),
  'x'.repeat(200),
  'x'.repeat(6000),
];

const DATES = [
  '2000-01-01',
  '2099-12-31',
  '2028-02-29',
  '2027-02-30',
  '0000-00-00',
  '0001-01-01',
  '9999-12-31',
];
const TIMES = [
  '0000-01-01T00:00:00Z',
  '1969-12-31T23:59:59Z',
  '2000-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59-23:59',
  '9999-12-31T23:59:59-23:59',
  '2030-01-01T00:00Z',
  '2030-06-30T23:59:60Z',
  `2030-01-01T00:00:00.${'1'.repeat(200)}Z`,
];

/** Values of the same kind as `value`, most of which get past the schema to the service behind it. */
function lookalikes(value: unknown, knownIds: string[]): unknown[] {
  if (typeof value === 'number') return NUMBERS;
  if (typeof value === 'boolean') return [!value];
  if (Buffer.isBuffer(value))
    return [0, 4, 20, value.length - 5]
      .map(size => value.subarray(0, size))
      .concat(Buffer.concat([value], 5000));
  if (Array.isArray(value))
    return [[], [...value, ...value], Array(300).fill(value[0])];
  if (value === null) return knownIds;
  if (typeof value !== 'string') return [{}];
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return DATES;
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return TIMES;
  if (/^[\da-f-]{36}$/.test(value))
    return [
      ...knownIds,
      value.toUpperCase(),
      '00000000-0000-0000-0000-000000000000',
    ];
  return [...TEXTS, ...TEXTS.slice(0, 4).map(text => value + text)];
}

interface Spot {
  path: string[];
  value: unknown;
}

function spotsIn(parent: unknown, above: string[] = []): Spot[] {
  if (!parent || typeof parent !== 'object' || Buffer.isBuffer(parent))
    return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...above, key];
    return [{ path, value }, ...spotsIn(value, path)];
  });
}

function replaced(parent: any, { path: [key, ...below], value }: Spot) {
  if (key === undefined) return value;
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  copy[key] = replaced(parent?.[key], { path: below, value });
  return copy;
}

export function oddChanges(call: Call, knownIds: string[]) {
  const change = fc.constantFrom(...spotsIn(call)).chain(({ path, value }) =>
    fc.record({
      path: fc.constant(path),
      value: fc.oneof(
        {
          weight: 3,
          arbitrary: fc.constantFrom(...lookalikes(value, knownIds)),
        },
        { weight: 1, arbitrary: fc.constantFrom(...WRONG_TYPES, ...TEXTS) }
      ),
    })
  );
  return {
    spotCount: spotsIn(call).length,
    changes: fc.noBias(
      fc.oneof(fc.tuple(change), fc.tuple(change), fc.tuple(change, change))
    ),
  };
}

export const withChanges = (call: Call, changes: Spot[]): Call =>
  changes.reduce(replaced, call);

import { expect, test } from 'vitest';
import { toMillis } from '../../time';
import { instantSchema, pointSchema } from '../fields';

test.each([
  '2027-01-08T08:00:00Z',
  '2027-01-08T08:00Z',
  '2027-01-08T09:00+01:00',
  '2027-01-07T21:00:00.000000-11:00',
])('%s is a moment', text => {
  expect(toMillis(instantSchema.parse(text))).toBe(Date.UTC(2027, 0, 8, 8));
});

test.each(['2027-01-08T08:00', '2027-02-30T08:00Z', 'noon', 5, null])(
  '%j is refused, once and with the cause',
  value => {
    expect(instantSchema.safeParse(value).error?.issues).toMatchObject([
      { message: 'Enter an ISO 8601 time with its zone' },
    ]);
  }
);

test('a coordinate too small to square becomes zero', () => {
  expect(pointSchema.parse({ lat: 5e-324, lng: 1e-7 })).toEqual({
    lat: 0,
    lng: 1e-7,
  });
});

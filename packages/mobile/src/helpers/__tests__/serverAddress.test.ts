import { expect, test } from 'vitest';
import { serverAddressSchema } from '../serverAddress';

test.each([
  [' Dispatch.Example.com ', 'https://dispatch.example.com'],
  ['dispatch.example.com:8443/', 'https://dispatch.example.com:8443'],
  ['http://depot.test:3000', 'http://depot.test:3000'],
  ['https://example.com/sign-in?email=a@example.org', 'https://example.com'],
])('%s is read as %s', (typed, origin) => {
  expect(serverAddressSchema.parse(typed)).toBe(origin);
});

test.each([
  '',
  'two words',
  'name@example.com',
  'ftp://example.com',
  'https://example.com@example.org',
])('%j is refused', typed => {
  expect(serverAddressSchema.safeParse(typed).success).toBe(false);
});

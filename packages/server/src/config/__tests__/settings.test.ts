import { expect, test } from 'vitest';
import { readSettings, serverSettings } from '../settings';

const complete = {
  DATABASE_URL: 'postgres:///vanward?host=/var/run/postgresql',
  PORT: '8080',
  PUBLIC_URL: 'https://dispatch.example.com/',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Dispatch <dispatch@example.com>',
  DATA_DIR: '/srv/vanward',
};

test('six settings are enough, and the rest default safely', () => {
  expect(readSettings(serverSettings, complete)).toMatchObject({
    PORT: 8080,
    PUBLIC_URL: 'https://dispatch.example.com',
    PROXY_COUNT: 0,
  });
});

test('names every missing setting at once, counting an empty one as missing', () => {
  expect(() => readSettings(serverSettings, { SMTP_URL: '' })).toThrow(
    /DATABASE_URL is missing.*DATA_DIR is missing.*PUBLIC_URL is missing.*SMTP_URL is missing.*MAIL_FROM is missing/s
  );
});

test('names a wrong setting without repeating its value', () => {
  const wrong = {
    ...complete,
    DATABASE_URL: 'mysql://root:secret@db',
    PORT: 'eighty',
  };
  expect(() => readSettings(serverSettings, wrong)).toThrow(
    'DATABASE_URL is not valid: set it to postgres://user:password@host/database\nPORT is not valid: set it to a number from 0 to 65535'
  );
});

test('an address with a path is refused, because the app is served from the root', () => {
  const below = { ...complete, PUBLIC_URL: 'https://example.com/dispatch' };
  expect(() => readSettings(serverSettings, below)).toThrow(
    'PUBLIC_URL is not valid: set it to a host of its own, with no path'
  );
});

// Finds a PostgreSQL server for development and tests, and makes databases on it.
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from '../packages/server/src/config/settings';

const ADVICE =
  'No PostgreSQL server let Vanward create a database: set DATABASE_URL to one that does, such as postgres://user:password@localhost/postgres.';

function candidateUrls() {
  const { DATABASE_URL, PGUSER, PGPORT = 5432 } = process.env;
  if (DATABASE_URL) return [DATABASE_URL];
  const user = encodeURIComponent(PGUSER ?? userInfo().username);
  const local = `localhost:${PGPORT}/postgres`;
  return [
    `postgres://${user}@${local}`,
    // Linux packages trust a local user only over the socket.
    `postgres://${user}@${local}?host=/var/run/postgresql`,
    `postgres://postgres@${local}`,
  ];
}

async function connectAsCreator(url: string) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
    const { rowCount } = await client.query(
      'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)'
    );
    if (rowCount) return client;
  } catch {
    // The next candidate may answer.
  }
  await client.end();
  return null;
}

export async function onServer<Result>(
  work: (client: pg.Client, url: URL) => Promise<Result>
) {
  for (const url of candidateUrls()) {
    const client = await connectAsCreator(url);
    if (client) return work(client, new URL(url)).finally(() => client.end());
  }
  throw new SetupError(ADVICE);
}

/** Gives the address of the named database, creating it if need be. */
export const ensureDatabase = (name: string) =>
  onServer(async (client, url) => {
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [name]
    );
    if (!rowCount)
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
    url.pathname = `/${name}`;
    return url.href;
  });

export const dropDatabase = (name: string) =>
  onServer(async client => {
    await client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`
    );
  });

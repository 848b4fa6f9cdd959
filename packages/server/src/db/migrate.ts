// Brings the database up to this release. Several processes may start at once.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { SetupError } from '../config/settings';
import { MIGRATIONS_DIR } from '../paths';
import { ownConnection, type Database } from './database';
import { LONG_WORK_TIMEOUT_S } from './pool';

const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

/** Old code writing to newer tables could damage them. */
async function refuseNewerDatabase(client: pg.Client) {
  const { rowCount } = await client.query(
    'select from drizzle.__drizzle_migrations where created_at > $1',
    [readMigrationFiles(MIGRATIONS).at(-1)?.folderMillis]
  );
  if (rowCount)
    throw new SetupError(
      'This database belongs to a newer release of Vanward. Run that release, or restore the backup made before upgrading.'
    );
}

/** OpenSSL's codes for a certificate whose issuer is not known here. */
const UNKNOWN_ISSUER = /SELF_SIGNED|UNABLE_TO_(GET_ISSUER|VERIFY_LEAF)/;

const explainUnreachable = ({ message, code = '' }: NodeJS.ErrnoException) =>
  UNKNOWN_ISSUER.test(code)
    ? `PostgreSQL's certificate is not trusted: ${message}. Download your host's CA certificate, and end DATABASE_URL with ?sslmode=verify-full&sslrootcert=/path/to/ca.pem`
    : `PostgreSQL cannot be reached at DATABASE_URL: ${message || code}`;

/** For work on the tables themselves, which deadlocks if two processes do it together. */
export async function withSchemaLock(
  db: Database,
  work: (client: pg.Client) => Promise<void>
) {
  const client = ownConnection(db, {
    query_timeout: LONG_WORK_TIMEOUT_S * 1000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(explainUnreachable(error));
  });
  try {
    await client.query(
      "select pg_advisory_lock(hashtext('vanward migrations'))"
    );
    await work(client);
  } finally {
    await client.end();
  }
}

export const migrateDatabase = (db: Database) =>
  withSchemaLock(db, async client => {
    await migrate(drizzle(client), MIGRATIONS);
    await refuseNewerDatabase(client);
  });

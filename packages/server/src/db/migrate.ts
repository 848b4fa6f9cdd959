// Brings the database up to this release. Several processes may start at once.
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { SetupError } from '../config/settings';
import { MIGRATIONS_DIR } from '../paths';
import { ownConnection, type Database } from './database';

export async function migrateDatabase(db: Database) {
  const client = ownConnection(db);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `PostgreSQL cannot be reached at DATABASE_URL: ${error.message || error.code}`
    );
  });
  try {
    await client.query(
      "select pg_advisory_lock(hashtext('vanward migrations'))"
    );
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

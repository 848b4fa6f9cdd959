// Whether this process can do its job.
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';

export async function checkHealth({ db, warmedUp }: ServerContext) {
  await warmedUp;
  await db.execute(sql`select 1`);
  return { product: 'vanward', status: 'ok' } as const;
}

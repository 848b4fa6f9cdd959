// Deletes stored files that no document, proof or logo names.
import { DAY_MS, idSchema } from '@vanward/shared';
import { inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  documents,
  installation,
  organisations,
  proofs,
} from '../../db/schema';

const BATCH_SIZE = 1000;

export async function removeUnnamed(
  { db, files }: ServerContext,
  keys: string[]
) {
  const wholeKeys = keys.filter(key => idSchema.safeParse(key).success);
  const namedIn = (table: typeof documents | typeof proofs) =>
    db
      .select({ key: table.storageKey })
      .from(table)
      .where(inArray(table.storageKey, wholeKeys));
  const logos = db
    .select({ key: organisations.logoStorageKey })
    .from(organisations)
    .where(inArray(organisations.logoStorageKey, wholeKeys));
  const rows = await logos.union(namedIn(documents)).union(namedIn(proofs));
  const named = new Set(rows.map(row => row.key));
  for (const key of keys) if (!named.has(key)) await files.remove(key);
}

/**
 * Spares young files, whose rows may be about to be written. It also spares those from before
 * this database's first organisation, or a start on an empty database would empty the folder.
 */
export async function sweepOrphanedFiles(context: ServerContext) {
  const [first] = await context.db
    .select({ at: installation.firstOrganisationAt })
    .from(installation);
  if (!first) return;
  const cutoff = new Date(context.clock.now().getTime() - DAY_MS);
  const batch: string[] = [];
  for await (const key of context.files.keysWrittenBetween(first.at, cutoff)) {
    if (batch.push(key) === BATCH_SIZE)
      await removeUnnamed(context, batch.splice(0));
  }
  await removeUnnamed(context, batch);
}

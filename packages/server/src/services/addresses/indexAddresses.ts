// Fills the address index for a map area, and empties it again.
import {
  buildAddresses,
  isAddressFeature,
  readFeatures,
  typoHashes,
  type AddressRows,
  type FeatureBatches,
} from '@vanward/region';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/database';
import {
  addressEntries,
  addressHouses,
  addressProfiles,
  addressShapes,
  addressSpellings,
  addressTerms,
} from '../../db/schema';
import { readOpenAddresses } from './openAddresses';

const TABLES = [
  addressProfiles,
  addressEntries,
  addressTerms,
  addressSpellings,
  addressHouses,
  addressShapes,
];
const ROWS_PER_INSERT = 10_000;
/** The part of the progress bar that reading the extract takes. */
const READING_SHARE = 0.5;

interface AddressSources {
  areaId: number;
  extractFile: string;
  /** A CSV file in the OpenAddresses layout. */
  addressFile?: string;
  scratchDir?: string;
  onProgress?: (share: number) => void;
}

/** Sends rows as one JSON value, which is many times faster than a parameter for each cell. */
async function insertAll<Table extends (typeof TABLES)[number]>(
  db: Queryable,
  table: Table,
  areaId: number,
  rows: Omit<Table['$inferInsert'], 'areaId'>[]
) {
  const columns = Object.entries(getTableColumns(table));
  const cells = columns.map(([name]) =>
    name === 'areaId' ? sql`${areaId}::integer` : sql.identifier(name)
  );
  const layout = columns
    .map(([name, column]) => `"${name}" ${column.getSQLType()}`)
    .join();
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_INSERT));
    const insert = db
      .insert(table)
      .select(
        sql`select ${sql.join(cells, sql`, `)} from json_to_recordset(${json}) as given(${sql.raw(layout)})`
      );
    await (table === addressSpellings ? insert.onConflictDoNothing() : insert);
  }
}

async function saveRows(
  db: Database,
  areaId: number,
  { entries, terms, houses, shapes }: AddressRows
) {
  const spellings = Array.from(
    new Set(terms.map(({ term }) => term)),
    term => ({ term, hashes: typoHashes(term) })
  );
  // All must end before a failure is passed on, or rows could land after the clean-up.
  const inserts = [
    insertAll(db, addressHouses, areaId, houses),
    insertAll(db, addressSpellings, areaId, spellings),
    insertAll(db, addressTerms, areaId, terms),
    insertAll(db, addressEntries, areaId, entries),
    insertAll(db, addressShapes, areaId, shapes),
  ];
  await Promise.allSettled(inserts);
  await Promise.all(inserts);
}

/** Gives the number of houses stored. */
export async function storeAddresses(
  db: Database,
  areaId: number,
  features: FeatureBatches,
  {
    scratchDir,
    onProgress,
  }: Pick<AddressSources, 'scratchDir' | 'onProgress'> = {}
) {
  let houses = 0;
  const profile = await buildAddresses(
    features,
    async (rows, share) => {
      await saveRows(db, areaId, rows);
      houses += rows.houses.length;
      onProgress?.(share);
    },
    scratchDir
  );
  await insertAll(db, addressProfiles, areaId, [profile]);
  // Searches would be slow until PostgreSQL got round to this by itself.
  await db.execute(sql`vacuum (analyze) ${sql.join(TABLES, sql`, `)}`);
  return houses;
}

/** Nothing is served from the rows until their area becomes the current one. */
export function indexAddresses(
  db: Database,
  { areaId, extractFile, addressFile, scratchDir, onProgress }: AddressSources
) {
  async function* features() {
    if (addressFile) yield* readOpenAddresses(addressFile);
    yield* readFeatures(extractFile, {
      wanted: isAddressFeature,
      scratchDir,
      onProgress: share => onProgress?.(share * READING_SHARE),
    });
  }
  return storeAddresses(db, areaId, features(), {
    scratchDir,
    onProgress: share =>
      onProgress?.(READING_SHARE + share * (1 - READING_SHARE)),
  });
}

export async function removeAddresses(db: Queryable, areaId: number) {
  for (const table of TABLES)
    await db.delete(table).where(eq(table.areaId, areaId));
}

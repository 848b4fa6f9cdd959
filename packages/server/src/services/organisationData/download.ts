// All of an organisation's records and files as one ZIP, made as fast as it is read.
import { readFile } from 'node:fs/promises';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { t, inLocale, MEGABYTE } from '@vanward/shared';
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import ZipStream, { type FileDataInput } from 'zip-stream';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { inLongTransaction, readPages } from '../../db/longWork';
import type { Actor } from '../actor';
import { filesOf, tablesOf, type StoredFile } from './tables';

/** Such columns would let a reader of the download act as the organisation. */
const SECRET_COLUMN = /(hash|secret|token)$/i;

/** PostgreSQL writes the next pages while this one is compressed. */
const PAGES_AHEAD = 2;

/** Records are so alike that a higher level makes them no smaller. */
const QUICK_COMPRESSION = { level: 3, chunkSize: MEGABYTE / 4 };

const BEGIN_SNAPSHOT =
  // eslint-disable-next-line words/untranslated -- SQL.
  "begin isolation level repeatable read, read only; set local timezone = 'UTC'";

const readme = () =>
  [
    t('This is everything that Vanward holds for your organisation.'),
    '',
    t(
      'tables/ has one JSON file for each kind of record. Times are in UTC, and records name each other by id.'
    ),
    t(
      'files/ has every document, signature and photo, named by the storageKey of its record.'
    ),
    '',
    t('Passwords and the secrets of keys and links are left out.'),
    '',
  ].join('\n');

async function* asJsonArray(tx: Queryable, table: PgTable, where: SQL) {
  const columns = Object.entries(getTableColumns(table))
    .filter(([name]) => !SECRET_COLUMN.test(name))
    .map(([name, column]) => sql`${column} as ${sql.identifier(name)}`);
  const query = sql`select row_to_json(shown)::text as json
    from (select ${sql.join(columns, sql`, `)} from ${table} where ${where}) shown`;
  const pages: AsyncIterable<{ json: string }[]> = Readable.from(
    readPages(tx, query),
    { highWaterMark: PAGES_AHEAD }
  );
  let separator = '\n';
  yield '[';
  for await (const rows of pages) {
    // Lets the request for the next page leave first.
    await letOthersRun();
    yield separator + rows.map(row => row.json).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

/** The ZIP never calls back once its reader has gone, so closing rejects. */
const addEntry = (
  zip: ZipStream,
  entry: FileDataInput,
  contents: Readable | Buffer | string
) =>
  new Promise<void>((resolve, reject) => {
    const abandon = () => reject(new Error('The download was abandoned'));
    if (zip.destroyed) return abandon();
    zip.once('close', abandon);
    zip.entry(contents, entry, error => {
      zip.off('close', abandon);
      if (error) reject(error);
      else resolve();
    });
  });

async function addFiles(
  { files }: ServerContext,
  tx: Queryable,
  zip: ZipStream,
  orgId: string
) {
  const missing: string[] = [];
  for await (const page of readPages<StoredFile>(tx, filesOf(orgId))) {
    for (const { key, mime } of page) {
      const name = `files/${key}${mime?.replace(/.*\//, '.') ?? ''}`;
      const bytes = await readFile(files.pathOf(key)).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOENT') throw error;
        }
      );
      if (bytes) await addEntry(zip, { name, store: true }, bytes);
      else missing.push(`${name}\n`);
    }
  }
  // One lost file must not keep an organisation from the rest.
  if (missing.length > 0)
    await addEntry(zip, { name: 'MISSING-FILES.txt' }, missing.join(''));
}

export async function downloadOrganisation(
  context: ServerContext,
  { orgId, locale }: Actor,
  destination: Writable
) {
  const zip = new ZipStream({ zlib: QUICK_COMPRESSION });
  const filling = inLongTransaction(
    context,
    async tx => {
      await addEntry(zip, { name: 'README.txt' }, inLocale(locale, readme));
      for (const { table, where } of tablesOf(orgId))
        await addEntry(
          zip,
          { name: `tables/${getTableName(table)}.json` },
          Readable.from(asJsonArray(tx, table, where), { objectMode: false })
        );
      await addFiles(context, tx, zip, orgId);
    },
    BEGIN_SNAPSHOT
  ).then(
    () => zip.finalize(),
    (error: Error) => zip.destroy(error)
  );
  await pipeline(zip, destination).finally(() => filling);
}

// Finds the stretch of a long list that holds a page, so that only that stretch is sorted.
import {
  and,
  between,
  count,
  gte,
  lt,
  sql,
  type SQL,
  type SQLWrapper,
  type Subquery,
} from 'drizzle-orm';
import type { Queryable } from '../../db/database';

const STRETCHES = 16;
export const SAMPLE_SIZE = 16 * STRETCHES;

interface LongList {
  rows: Subquery & { key: SQL.Aliased; date: SQLWrapper };
  keyType: 'text' | 'bigint';
  /** Some of its keys, in rising order. Any will do, but a fair sample makes the stretches even. */
  sample: unknown[];
  /** `asc` or `desc`. */
  way: SQL;
}

/** Gives which rows to sort, how many of the list come before them, and how many it has in all. */
export async function stretchAround(
  db: Queryable,
  { rows, keyType, sample, way }: LongList,
  { offset, size }: { offset: number; size: number }
) {
  const { key, date } = rows;
  const step = Math.ceil(sample.length / STRETCHES);
  const bounds = sample.filter((_, index) => index % step === 0);
  const stretches = await db
    .select({
      index: sql<number>`width_bucket(${key}, ${sql.param(bounds)}::${sql.raw(keyType)}[])`,
      length: count(),
      first: sql<string>`min(${date})::text`,
      last: sql<string>`max(${date})::text`,
    })
    .from<Subquery>(rows)
    .groupBy(sql`1`)
    .orderBy(sql`1 ${way}`);

  const wanted = [];
  let [total, skipped] = [0, 0];
  for (const stretch of stretches) {
    if (total + stretch.length <= offset) skipped += stretch.length;
    else if (total < offset + size) wanted.push(stretch);
    total += stretch.length;
  }
  if (wanted.length === 0) return { isWanted: sql`false`, skipped, total };

  const indexes = wanted.map(({ index }) => index);
  const [from, until] = [
    bounds[Math.min(...indexes) - 1],
    bounds[Math.max(...indexes)],
  ];
  const dates = wanted.flatMap(({ first, last }) => [first, last]).sort();
  const isWanted = and(
    // No index has the key, but in most orders a stretch spans few days.
    between(date, dates[0], dates.at(-1)),
    from === undefined ? undefined : gte(key, from),
    until === undefined ? undefined : lt(key, until)
  );
  return { isWanted, skipped, total };
}

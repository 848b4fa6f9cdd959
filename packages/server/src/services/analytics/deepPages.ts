// Finds the stretch of a long list that holds a page, so that only that stretch is sorted.
import {
  and,
  count,
  gte,
  isNull,
  lt,
  or,
  sql,
  type SQL,
  type Subquery,
} from 'drizzle-orm';
import type { Queryable } from '../../db/database';

const STRETCHES = 16;
export const SAMPLE_SIZE = 16 * STRETCHES;

interface LongList {
  rows: Subquery;
  key: SQL.Aliased;
  keyType: 'text' | 'bigint';
  /** Some of its keys, in rising order. Any will do, but a fair sample makes the stretches even. */
  sample: unknown[];
  /** Such as `desc nulls last`. */
  order: SQL;
}

/** Gives which rows to sort, and how many of the list come before them. */
export async function stretchAround(
  db: Queryable,
  { rows, key, keyType, sample, order }: LongList,
  { offset, size }: { offset: number; size: number }
) {
  const step = Math.ceil(sample.length / STRETCHES);
  const bounds = sample.filter(
    (value, index) => value !== null && index % step === 0
  );
  const stretches = await db
    .select({
      index: sql<
        number | null
      >`width_bucket(${key}, ${sql.param(bounds)}::${sql.raw(keyType)}[])`,
      length: count(),
    })
    .from(rows)
    .groupBy(sql`1`)
    .orderBy(sql`1 ${order}`);

  const isWithin = (index: number | null) =>
    index === null
      ? isNull(key)
      : and(
          sql`${key} is not null`,
          index > 0 ? gte(key, bounds[index - 1]) : undefined,
          index < bounds.length ? lt(key, bounds[index]) : undefined
        );
  const wanted = [];
  let [passed, skipped] = [0, 0];
  for (const { index, length } of stretches) {
    if (passed + length <= offset) skipped += length;
    else if (passed < offset + size) wanted.push(isWithin(index));
    passed += length;
  }
  return { isWanted: or(...wanted), skipped };
}

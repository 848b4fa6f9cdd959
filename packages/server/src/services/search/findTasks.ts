// Finds tasks on any day: by the best reading of the search first, and then nearest to today first.
import { dateIn, USUAL_FOUND_TASKS } from '@vanward/shared';
import { and, desc, eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context';
import { prepared, type Queryable } from '../../db/database';
import { searchEntries } from '../../db/schema';
import { isShop, mayReach, type Actor } from '../actor';
import { loadTasks, showTasks } from '../rows/taskRows';
import { dayNumber, hashKeys, periodKey, senderKey, WEEK_DAYS } from './keys';
import { readingsOf } from './readings';
import { withReplacementsFirst } from './replacements';

/** Days either side of today. A span is read only if the narrower ones had too few, so a common word stops at the first. */
const SPANS = [
  { days: 0, periodDays: 1 },
  { days: 1, periodDays: 1 },
  { days: 4, periodDays: 1 },
  { days: 28, periodDays: WEEK_DAYS },
];

const { placeholder } = sql;

/** Hidden from the planner, which would scan the table for a common key. */
const givenKeys = (name: string) =>
  sql`(select ${placeholder(name)}::integer[])`;

/** The matches in one span that lie outside the last. Past the widest, all the rest. */
function matchesIn(db: Queryable, span: number) {
  const { orgId, taskId, date, keys, words, shopWords } = searchEntries;
  const [narrower, own] = [SPANS[span - 1], SPANS[span]];
  const daysAway = sql`abs(${date} - ${placeholder('today')}::date)`;
  const readable = sql`coalesce(case when ${placeholder('byShop')} then ${shopWords} end, ${words})`;
  return db
    .select({ taskId })
    .from(searchEntries)
    .where(
      and(
        sql`${keys} @> ${givenKeys('keys')}`,
        own && sql`${keys} && ${givenKeys(`span${span}`)}`,
        own && sql`${daysAway} <= ${own.days}`,
        narrower && sql`${daysAway} > ${narrower.days}`,
        eq(orgId, placeholder('orgId')),
        sql`${readable} like all(${placeholder('allOf')}::text[])`,
        sql`${readable} like any(${placeholder('anyOf')}::text[])`
      )
    )
    .orderBy(daysAway, desc(date), taskId)
    .limit(placeholder('limit'));
}

const nearestMatches = prepared(db => {
  const [next, ...wider] = SPANS.map((_, span) => matchesIn(db, span + 1));
  return unionAll(matchesIn(db, 0), next!, ...wider)
    .limit(placeholder('limit'))
    .prepare('nearest_search_matches');
});

function keysOfSpans(orgId: string, today: string) {
  const spans = SPANS.map(({ days, periodDays }, span) => {
    const keys = Array.from({ length: 2 * days + 1 }, (_, index) =>
      periodKey(dayNumber(today) - days + index, periodDays)
    );
    return [`span${span}`, hashKeys(orgId, keys)] as const;
  });
  return Object.fromEntries(spans);
}

export async function findTasks(
  { db, clock }: ServerContext,
  actor: Actor,
  { q, limit = USUAL_FOUND_TASKS }: { q: string; limit?: number }
) {
  const { orgId, sender, timezone } = actor;
  const today = dateIn(clock.now(), timezone);
  const byShop = isShop(actor);
  const ownKeys = sender && byShop ? [senderKey(sender.id)] : [];
  const scope = { orgId, today, byShop, limit, ...keysOfSpans(orgId, today) };

  const found = new Set<string>();
  for (const reading of readingsOf(q)) {
    if (found.size >= limit) break;
    const matches = await nearestMatches(db).execute({
      ...scope,
      ...reading,
      keys: hashKeys(orgId, [...reading.keys, ...ownKeys]),
    });
    for (const { taskId } of matches) found.add(taskId);
  }
  const ids = [...found].slice(0, limit);
  const rows = await loadTasks(db, orgId, ids);
  const listed = await withReplacementsFirst(
    db,
    orgId,
    ids.flatMap(id => rows.get(id) ?? [])
  );
  return showTasks(
    db,
    listed.filter(row => mayReach(actor, row)).slice(0, limit)
  );
}

// Finding clients: a page of the list, and suggestions while a name is typed.
import { fold, groupBy } from '@vanward/region';
import {
  CLIENTS_PAGE_SIZE,
  dateIn,
  recurrenceSchema,
  type clientApi,
  type ClientFilter,
  type ParsedInput,
} from '@vanward/shared';
import {
  and,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  like,
  or,
  sql,
} from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { clients, standingOrders } from '../../db/schema';
import type { Actor } from '../actor';
import { showClient } from '../rows/clientRows';
import { searchWordsOf } from './keys';

const SUGGESTIONS = 5;

const hasWordsOf = (query: string) =>
  searchWordsOf(query).map(word => like(clients.searchText, `%${word}%`));

const hasNumber = (query: string) =>
  sql`lower(${clients.number}) = lower(${query})`;

/** The client with that number, then names that start so, then names that hold it. */
const bestFirst = (query: string) => [
  ...(query
    ? [
        hasNumber(query),
        like(clients.nameKey, `${fold(query)}%`),
        like(clients.nameKey, `%${fold(query)}%`),
      ].map(test => desc(test))
    : []),
  clients.nameKey,
  clients.id,
];

const hasLookalike = (orgId: string) => sql`${clients.id} in (
  select unnest(array_agg(other.id))
  from ${clients} other, unnest(other.likenesses) likeness
  where other.org_id = ${orgId}
  group by likeness collate "C"
  having count(*) > 1
)`;

export async function listClients(
  { db, clock }: ServerContext,
  { orgId, timezone }: Actor,
  { q, show, page }: ParsedInput<typeof clientApi.list>['query']
) {
  const { clientId, until, terms, createdAt } = standingOrders;
  const isRunning = and(
    eq(standingOrders.orgId, orgId),
    or(isNull(until), gte(until, dateIn(clock.now(), timezone)))
  );
  const filters = {
    all: undefined,
    repeating: inArray(
      clients.id,
      db.select({ clientId }).from(standingOrders).where(isRunning)
    ),
    duplicates: hasLookalike(orgId),
  } satisfies Record<ClientFilter, unknown>;
  const isListed = and(
    eq(clients.orgId, orgId),
    isNotNull(clients.nameKey),
    filters[show],
    ...hasWordsOf(q)
  );
  const [rows, total] = await Promise.all([
    db
      .select()
      .from(clients)
      .where(isListed)
      .orderBy(...bestFirst(q))
      .limit(CLIENTS_PAGE_SIZE)
      .offset((page - 1) * CLIENTS_PAGE_SIZE),
    db.$count(clients, isListed),
  ]);
  const orders = await db
    .select({ clientId, terms })
    .from(standingOrders)
    .where(
      and(
        isRunning,
        inArray(
          clientId,
          rows.map(row => row.id)
        )
      )
    )
    .orderBy(createdAt);
  const ordersByClient = groupBy(orders, order => order.clientId);
  return {
    clients: rows.map(row => ({
      ...showClient(row),
      recurrences: (ordersByClient.get(row.id) ?? []).map(order =>
        recurrenceSchema.parse(order.terms)
      ),
    })),
    total,
  };
}

/** Where enough names start so, as with the first letters typed, the indexes give the best without reading the whole list. */
async function suggestByStart(db: Queryable, orgId: string, query: string) {
  const start = fold(query);
  const isOfFirm = eq(clients.orgId, orgId);
  const named = await db
    .select()
    .from(clients)
    .where(and(isOfFirm, gte(clients.nameKey, start)))
    .orderBy(clients.nameKey, clients.id)
    .limit(SUGGESTIONS);
  if (named.filter(row => row.nameKey.startsWith(start)).length < SUGGESTIONS)
    return null;
  const numbered = await db
    .select()
    .from(clients)
    .where(and(isOfFirm, hasNumber(query)));
  const others = named.filter(({ id }) => id !== numbered[0]?.id);
  return [...numbered, ...others].slice(0, SUGGESTIONS);
}

export async function suggestClients(
  db: Queryable,
  orgId: string,
  query: string
) {
  const words = hasWordsOf(query);
  if (words.length === 0) return [];
  const rows =
    (await suggestByStart(db, orgId, query)) ??
    (await db
      .select()
      .from(clients)
      .where(and(eq(clients.orgId, orgId), ...words))
      .orderBy(...bestFirst(query))
      .limit(SUGGESTIONS));
  return rows.map(showClient);
}

// Finds the clients that a sheet's rows name, by number or by name.
import { addressKey, fold, groupBy } from '@vanward/region';
import { and, eq, or, sql } from 'drizzle-orm';
import { isAmong } from '../../../db/bulk';
import type { Queryable } from '../../../db/database';
import { clients } from '../../../db/schema';
import type { ClientRow } from '../../rows/clientRows';

export const isAt = (client: ClientRow, address?: string) =>
  !!address &&
  (client.address === address ||
    addressKey(client.address) === addressKey(address));

/** One name may add a word such as "Ltd" to the other. */
export const isCalled = ({ nameKey }: ClientRow, name?: string | null) => {
  const key = fold(name ?? '');
  return !!key && (nameKey.includes(key) || key.includes(nameKey));
};

/** Spreadsheets drop the leading zeros of a number. */
const numberKey = (number: string) => number.toLowerCase().replace(/^0+/, '');

export async function clientFinder(
  db: Queryable,
  orgId: string,
  texts: (string | null | undefined)[]
) {
  const wanted = [...new Set(texts)].flatMap(text => text || []);
  const found = await db
    .select()
    .from(clients)
    .where(
      and(
        eq(clients.orgId, orgId),
        or(
          isAmong(clients.nameKey, wanted.map(fold)),
          isAmong(
            sql`ltrim(lower(${clients.number}), '0')`,
            wanted.map(numberKey)
          ),
          sql`${clients.formerNumbers} <> '[]'`
        )
      )
    );
  const byName = groupBy(found, client => client.nameKey);
  // Of the entries for one key the last stands, so a number as it is written beats the rest.
  const byNumber = new Map([
    ...found.flatMap(client =>
      client.formerNumbers.map(number => [numberKey(number), client] as const)
    ),
    ...found.map(client => [numberKey(client.number), client] as const),
    ...found.map(client => [client.number.toLowerCase(), client] as const),
  ]);
  return {
    numbered: (number?: string | null) =>
      number
        ? (byNumber.get(number.toLowerCase()) ??
          byNumber.get(numberKey(number)))
        : undefined,
    named: (name?: string | null) => (name && byName.get(fold(name))) || [],
  };
}
export type ClientFinder = Awaited<ReturnType<typeof clientFinder>>;

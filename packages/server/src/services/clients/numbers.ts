// Clients' numbers: each is the firm's own or the next in line, and names one client.
import { t } from '@vanward/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { OrgChange } from '../../db/changeOrg';
import { clientCounters, clients } from '../../db/schema';
import { invalidField } from '../errors';
import type { ClientRow } from '../rows/clientRows';

/** A longer run of digits is a code, such as a tax number, and is not counted on from. */
const COUNTED = /^\d{1,9}$/;

export async function checkNumbers(
  { tx, orgId }: OrgChange,
  numbered: Pick<ClientRow, 'number' | 'name'>[]
) {
  if (numbered.length === 0) return;
  const numbers = sql.param(numbered.map(client => client.number));
  const holders = await tx
    .select({ number: clients.number, name: clients.name })
    .from(clients)
    .where(
      and(
        eq(clients.orgId, orgId),
        sql`lower(${clients.number}) in (select lower(unnest(${numbers}::text[])))`
      )
    );
  const names = new Map<string, string>();
  for (const { number, name } of [...holders, ...numbered]) {
    const holder = names.get(number.toLowerCase());
    if (holder)
      throw invalidField('number', () =>
        t('{client} already has the number {number}', {
          client: holder,
          number,
        })
      );
    names.set(number.toLowerCase(), name);
  }
}

/** Gives the next numbers to those who have none. */
export async function withNumbers<Client extends { number?: string }>(
  { tx, orgId }: OrgChange,
  given: Client[]
) {
  const [counter] = await tx
    .select()
    .from(clientCounters)
    .where(eq(clientCounters.orgId, orgId));
  let lastNumber = Math.max(
    counter?.lastNumber ?? 0,
    ...given.map(({ number = '' }) =>
      COUNTED.test(number) ? Number(number) : 0
    )
  );
  const numbered = given.map(client => ({
    ...client,
    number: client.number ?? String(++lastNumber),
  }));
  await tx
    .insert(clientCounters)
    .values({ orgId, lastNumber })
    .onConflictDoUpdate({ target: clientCounters.orgId, set: { lastNumber } });
  return numbered;
}

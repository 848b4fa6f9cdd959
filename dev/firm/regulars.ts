// The sample firm's client list, with a few standing orders.
import { randomUUID } from 'node:crypto';
import { addDays, dateIn, type Place, type TaskDraft } from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../packages/server/src/context';
import { clients } from '../../packages/server/src/db/schema';
import type { Actor } from '../../packages/server/src/services/actor';
import { createClient } from '../../packages/server/src/services/clients/saveClients';
import { readOrganisation } from '../../packages/server/src/services/rows/organisationRows';
import { createOrder } from '../../packages/server/src/services/standingOrders/saveOrders';
import { anyOf } from './orders';

const OPEN = [{ start: '07:00', end: '18:00' }];
const SHOP_HOURS = {
  1: OPEN,
  2: OPEN,
  3: OPEN,
  4: OPEN,
  5: OPEN,
  6: [{ start: '08:00', end: '13:00' }],
};

const REGULARS = [
  {
    name: 'Sample Corner Café',
    notes: 'Gate code 4711.',
    openingHours: SHOP_HOURS,
    title: 'Bread and pastries',
    weekdays: [1, 2, 3, 4, 5],
  },
  {
    name: 'Sample Grand Hotel',
    notes: 'Use the loading bay.',
    durationMin: 15,
    title: 'Clean linen',
    weekdays: [2, 5],
  },
  {
    name: 'Sample Primary School',
    openingHours: SHOP_HOURS,
    title: 'Milk',
    weekdays: [1, 4],
  },
  { name: 'Sample Farm Shop', openingHours: SHOP_HOURS },
  {
    name: 'Sample Care Home',
    notes: 'Ask for the nurse on duty.',
    durationMin: 10,
  },
];

export async function addRegulars(
  context: ServerContext,
  dispatcher: Actor,
  places: Place[]
) {
  if ((await readOrganisation(context.db, dispatcher.orgId)).hasClients) return;
  const from = addDays(dateIn(Date.now(), dispatcher.timezone), 1);
  for (const [index, { title, weekdays, ...client }] of REGULARS.entries()) {
    const { id: clientId } = await createClient(context, dispatcher, {
      ...anyOf(places),
      ...client,
      phone: `020 7946 020${index}`,
      email: `regular${index}@example.com`,
      id: randomUUID(),
    });
    if (title)
      await createOrder(context, dispatcher, {
        id: randomUUID(),
        clientId,
        title,
        type: 'delivery',
        load: 3,
        weekdays,
        from,
      });
  }
}

/** One for each. They take longer than most stops, which gives Vanward something to learn. */
export async function ordersOfRegulars(
  { db }: ServerContext,
  { orgId }: Actor,
  date: string
) {
  const { id: clientId, address, lat, lng, durationMin } = clients;
  const names = REGULARS.map(({ name }) => name);
  const regulars = await db
    .select({ clientId, address, lat, lng, durationMin })
    .from(clients)
    .where(and(eq(clients.orgId, orgId), inArray(clients.name, names)));
  return regulars.map((regular): TaskDraft => ({
    ...regular,
    id: randomUUID(),
    title: 'The usual order',
    type: 'delivery',
    load: 2,
    durationMin: regular.durationMin ?? 8,
    date,
  }));
}

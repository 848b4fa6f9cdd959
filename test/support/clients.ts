// Clients and standing orders for tests.
import { randomUUID } from 'node:crypto';
import { addDays, type Client, type StandingOrder } from '@vanward/shared';
import type { Firm } from './firm';
import { poll } from './work';

export const CAFE = {
  name: 'Café Müller',
  address: '4 Market Street',
  lat: 52.01234,
  lng: -1.01234,
};

export const addClient = async ({ admin }: Firm, fields: object = {}) =>
  (
    await admin
      .post('/clients', { id: randomUUID(), ...CAFE, ...fields })
      .expect(201)
  ).body as Client;

export async function addOrder(firm: Firm, terms: Record<string, unknown>) {
  const draft = {
    id: randomUUID(),
    clientId: terms.clientId ?? (await addClient(firm)).id,
    title: 'Bread',
    type: 'delivery',
    from: firm.today(),
    ...terms,
  };
  return (await firm.admin.post('/standing-orders', draft).expect(201))
    .body as StandingOrder;
}

/** The tasks of the coming four weeks that are not cancelled, by date. */
export async function comingTasks({ admin, today }: Firm) {
  const { tasks } = await poll(admin, {
    from: today(),
    to: addDays(today(), 27),
  });
  return tasks
    .filter(task => task.state !== 'cancelled')
    .sort(
      (a, b) =>
        a.date.localeCompare(b.date) ||
        b.type.localeCompare(a.type) ||
        a.load - b.load
    );
}

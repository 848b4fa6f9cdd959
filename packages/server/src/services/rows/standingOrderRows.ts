// Reading and writing standing orders and their days.
import type { StandingOrder } from '@vanward/shared';
import { and, eq, or } from 'drizzle-orm';
import { rowFinder, rowWriter } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import { standingDays, standingOrders } from '../../db/schema';
import { notFound } from '../errors';

export type OrderRow = Omit<
  typeof standingOrders.$inferSelect,
  'clientId' | 'pickupClientId' | 'until'
>;
export type DayRow = typeof standingDays.$inferSelect;

const findOrders = rowFinder(standingOrders, ['orgId', 'id']);
const findDays = rowFinder(
  standingDays,
  ['orgId', 'orderId'],
  [standingDays.date]
);
const writeOrderRows = rowWriter(standingOrders, [
  standingOrders.orgId,
  standingOrders.id,
]);

/** Those that exist, by id. */
export async function loadOrders(
  db: Queryable,
  orgId: string,
  ids: (string | null)[]
) {
  const rows = await findOrders(
    db,
    [...new Set(ids)].flatMap(id => (id ? { orgId, id } : []))
  );
  return new Map<unknown, OrderRow>(rows.map(row => [row.id, row]));
}

export async function loadOrder(
  db: Queryable,
  orgId: string,
  id: string | null
) {
  const order = (await loadOrders(db, orgId, [id])).get(id);
  if (!order) throw notFound('standingOrder');
  return order;
}

/** Those whose tasks or pickups are at that client. */
export const ordersNaming = (
  db: Queryable,
  orgId: string,
  clientId: string
): Promise<OrderRow[]> =>
  db
    .select()
    .from(standingOrders)
    .where(
      and(
        eq(standingOrders.orgId, orgId),
        or(
          eq(standingOrders.clientId, clientId),
          eq(standingOrders.pickupClientId, clientId)
        )
      )
    )
    .orderBy(standingOrders.createdAt, standingOrders.id);

export const writeOrders = (db: Queryable, orders: OrderRow[]) =>
  writeOrderRows(
    db,
    orders.map(order => ({
      ...order,
      clientId: order.terms.clientId,
      pickupClientId: order.terms.pickup?.clientId ?? null,
      until: order.terms.until,
    }))
  );

export const loadDays = (db: Queryable, orders: OrderRow[]) =>
  findDays(
    db,
    orders.map(({ orgId, id }) => ({ orgId, orderId: id }))
  );

export const writeDays = rowWriter(standingDays, [
  standingDays.orgId,
  standingDays.orderId,
  standingDays.date,
]);

export const showOrder = ({ id, version, terms }: OrderRow): StandingOrder => ({
  ...terms,
  id,
  version,
});

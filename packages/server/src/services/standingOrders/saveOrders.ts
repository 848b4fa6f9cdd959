// Creating and changing a standing order. Its tasks follow in the same change.
import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  dateIn,
  MAX_ORDERS_OF_CLIENT,
  MAX_STANDING_ORDERS,
  t,
  type OrderTerms,
  type ParsedInput,
  type standingOrderApi,
} from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { standingOrders } from '../../db/schema';
import type { Actor } from '../actor';
import { fromClientList } from '../clients/fromClientList';
import { conflict } from '../errors';
import {
  loadDays,
  loadOrder,
  loadOrders,
  showOrder,
  writeOrders,
  type OrderRow,
} from '../rows/standingOrderRows';
import { loadCalendar } from './calendar';
import { checkTerms } from './checkTerms';
import { findDayChanges, showAffected } from './dayChanges';
import { followOrder } from './followOrder';
import { runOrders } from './runOrders';

type OrderDraft = ParsedInput<typeof standingOrderApi.create>['body'];

const USUAL_TERMS = {
  weekdays: [],
  rhythm: { kind: 'weeks', every: 1 },
  until: null,
  pauses: [],
  byWeekday: {},
  pickup: null,
} satisfies Partial<OrderTerms>;

async function checkRoom({ tx, orgId }: OrgChange, clientId: string) {
  const isOfFirm = eq(standingOrders.orgId, orgId);
  if ((await tx.$count(standingOrders, isOfFirm)) >= MAX_STANDING_ORDERS)
    throw conflict('too_many_orders', () =>
      t('A firm can have at most {max, number} standing orders', {
        max: MAX_STANDING_ORDERS,
      })
    );
  if (
    (await tx.$count(
      standingOrders,
      and(isOfFirm, eq(standingOrders.clientId, clientId))
    )) >= MAX_ORDERS_OF_CLIENT
  )
    throw conflict('too_many_orders', () =>
      t('A client can have at most {max} standing orders', {
        max: MAX_ORDERS_OF_CLIENT,
      })
    );
}

/** Stores the order, which has made nothing yet. */
export async function insertOrder(
  change: OrgChange,
  actor: Actor,
  { id, ...given }: OrderDraft
) {
  const { tx, orgId, now } = change;
  const terms = { ...USUAL_TERMS, ...given };
  await checkTerms(tx, orgId, terms);
  await checkRoom(change, terms.clientId);
  const today = dateIn(now, actor.timezone);
  const order: OrderRow = {
    orgId,
    id,
    terms,
    memberId: actor.memberId,
    seenUntil: addDays(today, -1),
    nextRunOn: today,
    version: 1,
    createdAt: now,
  };
  await writeOrders(tx, [order]);
  return order;
}

export const createOrder = (
  context: ServerContext,
  actor: Actor,
  draft: OrderDraft
) =>
  changeOrg(context, actor.orgId, async change => {
    const stored = (await loadOrders(change.tx, actor.orgId, [draft.id])).get(
      draft.id
    );
    if (stored) return showOrder(stored);
    const order = await insertOrder(change, actor, draft);
    await runOrders(fromClientList(change), actor, [order]);
    return showOrder(order);
  });

/** With another rhythm, its dates from `since` on must be looked at again. */
function withTerms(
  order: OrderRow,
  changes: Partial<OrderTerms>,
  since: string
): OrderRow {
  const terms = { ...order.terms, ...changes };
  const keepsRhythm = (['weekdays', 'rhythm', 'from'] as const).every(name =>
    isDeepStrictEqual(terms[name], order.terms[name])
  );
  const isSeen = keepsRhythm || order.seenUntil < since;
  return {
    ...order,
    terms,
    seenUntil: isSeen ? order.seenUntil : addDays(since, -1),
  };
}

/** Without `since`, the changes reach all of its unstarted tasks. */
export async function changeOrder(
  change: OrgChange,
  actor: Actor,
  before: OrderRow,
  changes: Partial<OrderTerms>,
  since?: string
) {
  const order = {
    ...withTerms(before, changes, since ?? dateIn(change.now, actor.timezone)),
    memberId: actor.memberId,
    version: before.version + 1,
  };
  await checkTerms(change.tx, change.orgId, order.terms, before.terms);
  await followOrder(fromClientList(change), actor, order, before.terms, since);
  await runOrders(fromClientList(change), actor, [order], before.terms);
  return showOrder(order);
}

export const updateOrder = (
  context: ServerContext,
  actor: Actor,
  id: string,
  { version, ...changes }: Partial<OrderTerms> & { version: number }
) =>
  changeOrg(context, actor.orgId, async change => {
    const order = await loadOrder(change.tx, actor.orgId, id);
    if (version !== order.version)
      throw conflict('stale', () =>
        t('This standing order changed; review and retry')
      );
    return changeOrder(change, actor, order, changes);
  });

export async function previewOrder(
  { db, clock }: ServerContext,
  actor: Actor,
  id: string,
  changes: Partial<OrderTerms>
) {
  const before = await loadOrder(db, actor.orgId, id);
  const calendar = await loadCalendar(db, actor, clock.now());
  const order = withTerms(before, changes, calendar.today);
  await checkTerms(db, actor.orgId, order.terms, before.terms);
  return showAffected(
    await findDayChanges(
      db,
      [order],
      await loadDays(db, [order]),
      calendar,
      before.terms
    )
  );
}

// One client with their standing orders, open tasks and visits.
import {
  addDays,
  dateIn,
  OPEN_STATES,
  VISITS_PAGE_SIZE,
  type ClientDetail,
} from '@vanward/shared';
import { and, arrayOverlaps, desc, eq, inArray, ne } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { clients, tasks, visits } from '../../db/schema';
import type { Actor } from '../actor';
import { loadClient, showClient } from '../rows/clientRows';
import { loadMemberNames } from '../rows/memberRows';
import { ordersNaming, showOrder } from '../rows/standingOrderRows';
import { showTasks } from '../rows/taskRows';
import { loadClientDrivers } from './usualDrivers';

const OPEN_TASKS_LISTED = 40;
const LOOKALIKES_LISTED = 5;

export async function readClientDetail(
  { db, clock }: ServerContext,
  { orgId, timezone }: Actor,
  id: string
): Promise<ClientDetail> {
  const client = await loadClient(db, orgId, id);
  const tomorrow = addDays(dateIn(clock.now(), timezone), 1);
  const isOpenTask = and(
    eq(tasks.orgId, orgId),
    eq(tasks.clientId, id),
    inArray(tasks.state, [...OPEN_STATES])
  );
  const [orders, open, openTaskCount, drivers, lookalikes] = await Promise.all([
    ordersNaming(db, orgId, id),
    db
      .select()
      .from(tasks)
      .where(isOpenTask)
      .orderBy(tasks.date, tasks.windowStart, tasks.id)
      .limit(OPEN_TASKS_LISTED),
    db.$count(tasks, isOpenTask),
    loadClientDrivers(db, orgId, [id], tomorrow),
    db
      .select()
      .from(clients)
      .where(
        and(
          eq(clients.orgId, orgId),
          ne(clients.id, id),
          arrayOverlaps(clients.likenesses, client.likenesses)
        )
      )
      .orderBy(clients.createdAt)
      .limit(LOOKALIKES_LISTED),
  ]);
  return {
    ...showClient(client),
    formerNumbers: client.formerNumbers,
    recentDriverId: drivers.get(id)?.recentId ?? null,
    standingOrders: orders
      .filter(order => order.terms.clientId === id)
      .map(showOrder),
    openTasks: await showTasks(db, open),
    openTaskCount,
    lookalikes: lookalikes.map(showClient),
  };
}

export async function listClientVisits(
  db: Queryable,
  orgId: string,
  id: string,
  page: number
) {
  await loadClient(db, orgId, id);
  const isTheirs = and(
    eq(visits.orgId, orgId),
    eq(visits.clientId, id),
    ne(visits.state, 'put_back')
  );
  const [rows, total, names] = await Promise.all([
    db
      .select()
      .from(visits)
      .where(isTheirs)
      .orderBy(
        desc(visits.date),
        desc(visits.startedAt),
        visits.taskId,
        desc(visits.number)
      )
      .limit(VISITS_PAGE_SIZE)
      .offset((page - 1) * VISITS_PAGE_SIZE),
    db.$count(visits, isTheirs),
    loadMemberNames(db, orgId),
  ]);
  return {
    visits: rows.map(
      ({
        taskId,
        number,
        title,
        date,
        state,
        onTime,
        failReason,
        ...visit
      }) => ({
        taskId,
        number,
        title,
        date,
        state,
        onTime,
        failReason,
        driverName: names.get(visit.driverId ?? '') ?? null,
        arrivedAt: visit.arrivedAt?.toISOString() ?? null,
        endedAt: visit.endedAt?.toISOString() ?? null,
      })
    ),
    total,
  };
}

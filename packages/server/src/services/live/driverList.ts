// A driver's three days: whole whenever anything of theirs changes, else nothing.
import { and, eq, exists, isNull, lte, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import {
  members,
  pastHoldings,
  routes,
  tasks,
  isUnderWay,
} from '../../db/schema';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { withStandingNotes } from '../rows/clientRows';
import { listDocuments, listProofs } from '../rows/fileRows';
import { showRoute } from '../rows/routeRows';
import { showTasks } from '../rows/taskRows';
import { readMember } from '../rows/memberRows';
import { readOrganisation } from '../rows/organisationRows';
import { listDriverPayments } from '../visits/payments';
import { isInDays, type ChangesUntil, type Days } from './changeSet';

const driver = sql.placeholder('memberId');
const isTheirTask = and(
  eq(tasks.driverId, driver),
  or(isInDays(tasks.date), isUnderWay(tasks.state))
);
const isTheirRoute = and(eq(routes.driverId, driver), isInDays(routes.date));
const isUntold = and(
  eq(pastHoldings.driverId, driver),
  isNull(pastHoldings.toldAt)
);

const theirSeq = prepared(db =>
  db
    .select({
      seq: members.listSeq,
      hasLostTasks: exists(db.select().from(pastHoldings).where(isUntold)),
    })
    .from(members)
    .where(eq(members.id, driver))
    .prepare('driver_seq')
);
const theirTasks = prepared(db =>
  db.select().from(tasks).where(isTheirTask).prepare('driver_tasks')
);
const theirRoutes = prepared(db =>
  db.select().from(routes).where(isTheirRoute).prepare('driver_routes')
);

const markTold = prepared(db =>
  db
    .update(pastHoldings)
    .set({ toldAt: sql`${sql.placeholder('now')}` })
    .where(and(isUntold, lte(pastHoldings.seq, sql.placeholder('seq'))))
    .prepare('mark_holdings_told')
);

async function readWholeList(
  db: Queryable,
  { orgId, memberId }: Actor,
  days: Days
) {
  const [{ seq, hasLostTasks }, taskRows, routeRows, member, organisation] =
    await Promise.all([
      theirSeq(db).execute({ memberId }).then(onlyRow),
      theirTasks(db).execute({ memberId, ...days }),
      theirRoutes(db).execute({ memberId, ...days }),
      readMember(db, memberId),
      readOrganisation(db, orgId),
    ]);
  const taskIds = taskRows.map(row => row.id);
  const [shownTasks, documents, proofs, payments] = await Promise.all([
    showTasks(db, taskRows, routeRows),
    listDocuments(db, orgId, taskIds),
    listProofs(db, orgId, taskIds),
    listDriverPayments(db, { orgId, driverId: memberId, ...days }),
  ]);
  const changeSet = {
    full: true,
    tasks: await withStandingNotes(db, orgId, shownTasks),
    removedTaskIds: [],
    routes: routeRows.map(showRoute),
    members: [member],
    organisation,
    documents,
    proofs,
    payments,
    visits: [],
  };
  return { changeSet, seq, hasLostTasks };
}

export async function readDriverList(
  { db, clock }: ServerContext,
  actor: Actor,
  days: Days
): Promise<ChangesUntil> {
  const list = await inSnapshot(db, snapshot =>
    readWholeList(snapshot, actor, days)
  );
  const { memberId } = actor;
  if (list.hasLostTasks)
    await markTold(db).execute({ memberId, seq: list.seq, now: clock.now() });
  return list;
}

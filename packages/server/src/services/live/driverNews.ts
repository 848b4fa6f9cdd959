// A driver's three days: whole whenever anything of theirs changes, else nothing.
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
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
import { listDocuments, listProofs } from '../files/fileRows';
import { showRoute } from '../routes/routeRows';
import { showTasks } from '../tasks/taskRows';
import { readMember } from '../team/memberRows';
import { readOrganisation } from '../team/organisations';
import type { Cursor } from './cursor';
import {
  anyRow,
  isInDays,
  isNewer,
  NO_NEWS,
  organisationChanged,
  readHeadlines,
  type Days,
  type Reading,
} from './news';

const driver = sql.placeholder('memberId');
const isTheirTask = and(
  eq(tasks.driverId, driver),
  or(isInDays(tasks.date), isUnderWay(tasks.state))
);
const isTheirRoute = and(eq(routes.driverId, driver), isInDays(routes.date));

const probe = prepared(db =>
  db
    .select({
      changed: sql<boolean | null>`${or(
        sql`count(*) <> ${sql.placeholder('taskCount')}`,
        sql`bool_or(${isNewer(tasks.seq)})`,
        sql`(select bool_or(${isNewer(routes.seq)}) from ${routes} where ${isTheirRoute})`,
        anyRow(members, eq(members.id, driver), isNewer(members.seq)),
        organisationChanged
      )}`,
    })
    .from(tasks)
    .where(isTheirTask)
    .prepare('driver_probe')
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
    .where(
      and(
        eq(pastHoldings.driverId, driver),
        isNull(pastHoldings.toldAt),
        lte(pastHoldings.seq, sql.placeholder('seq'))
      )
    )
    .prepare('mark_holdings_told')
);

async function readWholeList(
  db: Queryable,
  { orgId, memberId }: Actor,
  days: Days
): Promise<Reading> {
  const [{ seq }, taskRows, routeRows, member, organisation] =
    await Promise.all([
      readHeadlines(db, orgId, 0),
      theirTasks(db).execute({ memberId, ...days }),
      theirRoutes(db).execute({ memberId, ...days }),
      readMember(db, memberId),
      readOrganisation(db, orgId),
    ]);
  const taskIds = taskRows.map(row => row.id);
  const [shownTasks, documents, proofs] = await Promise.all([
    showTasks(db, taskRows, routeRows),
    listDocuments(db, orgId, taskIds),
    listProofs(db, orgId, taskIds),
  ]);
  const news = {
    full: true,
    tasks: shownTasks,
    removedTaskIds: [],
    routes: routeRows.map(showRoute),
    members: [member],
    organisation,
    documents,
    proofs,
  };
  return { news, seq, taskCount: taskIds.length };
}

export async function readDriverNews(
  { db, clock }: ServerContext,
  actor: Actor,
  days: Days,
  cursor: Cursor | null
): Promise<Reading> {
  const { orgId, memberId } = actor;
  if (cursor) {
    const { seq: since, taskCount } = cursor;
    const { changed } = onlyRow(
      await probe(db).execute({ orgId, memberId, since, taskCount, ...days })
    );
    if (!changed) return { news: NO_NEWS, seq: actor.seq, taskCount };
  }
  const reading = await inSnapshot(db, snapshot =>
    readWholeList(snapshot, actor, days)
  );
  await markTold(db).execute({ memberId, seq: reading.seq, now: clock.now() });
  return reading;
}

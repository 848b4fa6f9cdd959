// A dispatcher's days: whole at first, then only what changed.
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { prepared, type Queryable } from '../../db/database';
import { members, routes, tasks } from '../../db/schema';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { showRoute } from '../routes/routeRows';
import { showTasks, type TaskRow } from '../tasks/taskRows';
import { selectMembers } from '../team/memberRows';
import { readOrganisation } from '../team/organisations';
import type { Cursor } from './cursor';
import {
  isInDays,
  isNewer,
  isOfOrg,
  NO_NEWS,
  readHeadlines,
  type Days,
  type Reading,
} from './news';

const statements = (name: string, whichTasks?: SQL, whichRoutes?: SQL) =>
  prepared(db => ({
    tasks: db
      .select()
      .from(tasks)
      .where(and(isOfOrg(tasks.orgId), whichTasks))
      .prepare(`${name}_tasks`),
    routes: db
      .select()
      .from(routes)
      .where(and(isOfOrg(routes.orgId), isInDays(routes.date), whichRoutes))
      .prepare(`${name}_routes`),
  }));

const whole = statements('board', isInDays(tasks.date));
const changed = statements(
  'changed',
  and(isNewer(tasks.seq), or(isInDays(tasks.date), isNewer(tasks.redatedSeq))),
  isNewer(routes.seq)
);

const FROM_THE_START = -1;

interface View extends Days {
  orgId: string;
  since: number;
}

async function readView(db: Queryable, view: View): Promise<Reading> {
  const { orgId, since, from, to } = view;
  const full = since === FROM_THE_START;
  const select = (full ? whole : changed)(db);
  const [{ seq, membersChanged, organisationChanged }, taskRows, routeRows] =
    await Promise.all([
      readHeadlines(db, orgId, since),
      select.tasks.execute({ ...view }),
      select.routes.execute({ ...view }),
    ]);
  if (
    taskRows.length + routeRows.length === 0 &&
    !membersChanged &&
    !organisationChanged
  ) {
    return { news: NO_NEWS, seq, taskCount: 0 };
  }
  const isShown = ({ date }: TaskRow) => from <= date && date <= to;
  const news = {
    ...NO_NEWS,
    full,
    tasks: await showTasks(db, taskRows.filter(isShown), routeRows),
    removedTaskIds: taskRows.filter(row => !isShown(row)).map(row => row.id),
    routes: routeRows.map(showRoute),
    members: membersChanged
      ? await selectMembers(
          db,
          and(eq(members.orgId, orgId), gt(members.seq, since))
        )
      : [],
    organisation: organisationChanged
      ? await readOrganisation(db, orgId)
      : null,
  };
  return { news, seq, taskCount: 0 };
}

export const readDispatcherNews = (
  { db }: ServerContext,
  { orgId }: Actor,
  days: Days,
  cursor: Cursor | null
) =>
  inSnapshot(db, snapshot =>
    readView(snapshot, { orgId, ...days, since: cursor?.seq ?? FROM_THE_START })
  );

// A dispatcher's days: whole at first, then only what changed.
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import {
  changeCounters,
  members,
  organisations,
  routes,
  tasks,
} from '../../db/schema';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { showRoute } from '../rows/routeRows';
import { showTasks, type TaskRow } from '../rows/taskRows';
import { selectMembers } from '../rows/memberRows';
import { readOrganisation } from '../rows/organisationRows';
import {
  isInDays,
  NO_CHANGES,
  type ChangesUntil,
  type Days,
} from './changeSet';

const isOfOrg = (orgId: PgColumn) => eq(orgId, sql.placeholder('orgId'));
const isNewer = (seq: PgColumn) => gt(seq, sql.placeholder('since'));
const anyIsNewer = (orgId: PgColumn, seq: PgColumn) =>
  sql<boolean>`exists (select from ${seq.table} where ${and(isOfOrg(orgId), isNewer(seq))})`;

/** The counter, and whether the parts that seldom change are worth reading. */
const summary = prepared(db =>
  db
    .select({
      seq: changeCounters.seq,
      membersChanged: anyIsNewer(members.orgId, members.seq),
      organisationChanged: anyIsNewer(organisations.id, organisations.seq),
    })
    .from(changeCounters)
    .where(isOfOrg(changeCounters.orgId))
    .prepare('board_summary')
);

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

async function readView(db: Queryable, view: View): Promise<ChangesUntil> {
  const { orgId, since, from, to } = view;
  const full = since === FROM_THE_START;
  const select = (full ? whole : changed)(db);
  const [{ seq, membersChanged, organisationChanged }, taskRows, routeRows] =
    await Promise.all([
      summary(db).execute({ orgId, since }).then(onlyRow),
      select.tasks.execute({ ...view }),
      select.routes.execute({ ...view }),
    ]);
  if (
    taskRows.length + routeRows.length === 0 &&
    !membersChanged &&
    !organisationChanged
  ) {
    return { changeSet: NO_CHANGES, seq };
  }
  const isShown = ({ date }: TaskRow) => from <= date && date <= to;
  const changeSet = {
    ...NO_CHANGES,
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
  return { changeSet, seq };
}

export const readBoard = (
  { db }: ServerContext,
  { orgId }: Actor,
  days: Days,
  since = FROM_THE_START
) => inSnapshot(db, snapshot => readView(snapshot, { orgId, ...days, since }));

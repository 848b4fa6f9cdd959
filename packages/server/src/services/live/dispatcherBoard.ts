// A dispatcher's days: whole at first, then only what changed.
import {
  MAX_POLL_TASKS,
  routeKey,
  t,
  type Task,
  type VisitTimes,
} from '@vanward/shared';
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
import { inSlices } from '../../slices';
import type { Actor } from '../actor';
import { invalidField } from '../errors';
import { showRoute, type RouteRow } from '../rows/routeRows';
import { loadTasks, showTasks, type TaskRow } from '../rows/taskRows';
import { selectMembers } from '../rows/memberRows';
import { readOrganisation } from '../rows/organisationRows';
import { listVisitTimes } from './boardVisits';
import {
  isInDays,
  NO_CHANGES,
  type ChangesUntil,
  type Days,
} from './changeSet';

/** More are read a slice at a time, so that other requests run in between. */
const TASKS_AT_ONCE = 150;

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
      .limit(TASKS_AT_ONCE)
      .prepare(`${name}_tasks`),
    taskIds: db
      .select({ id: tasks.id })
      .from(tasks)
      .where(and(isOfOrg(tasks.orgId), whichTasks))
      .limit(MAX_POLL_TASKS + 1)
      .prepare(`${name}_task_ids`),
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
  giveWay(): Promise<void>;
}

/** Parts the tasks into those of the view's days, with their visits, and those that have left them. */
async function splitTasks(
  db: Queryable,
  { orgId, from, to }: View,
  slices: Iterable<TaskRow[]> | AsyncIterable<TaskRow[]>,
  routeRows: RouteRow[]
) {
  const routeOf = new Map(routeRows.map(route => [routeKey(route), route]));
  const isShown = ({ date }: TaskRow) => from <= date && date <= to;
  const shown: Task[] = [];
  const visits: VisitTimes[] = [];
  const removedTaskIds: string[] = [];
  for await (const rows of slices) {
    const theirRoutes = [...new Set(rows.map(routeKey))].flatMap(
      key => routeOf.get(key) ?? []
    );
    const inView = rows.filter(isShown);
    const taskIds = inView.map(row => row.id);
    const [theirTasks, theirVisits] = await Promise.all([
      showTasks(db, inView, theirRoutes),
      listVisitTimes(db, { orgId, taskIds }),
    ]);
    shown.push(...theirTasks);
    visits.push(...theirVisits);
    removedTaskIds.push(
      ...rows.filter(row => !isShown(row)).map(row => row.id)
    );
  }
  return { tasks: shown, visits, removedTaskIds };
}

async function* loadInSlices(db: Queryable, view: View, ids: string[]) {
  for (const slice of inSlices(ids, TASKS_AT_ONCE)) {
    await view.giveWay();
    yield [...(await loadTasks(db, view.orgId, slice)).values()];
  }
}

async function readView(db: Queryable, view: View): Promise<ChangesUntil> {
  const { orgId, since } = view;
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
  const ids =
    taskRows.length === TASKS_AT_ONCE &&
    (await select.taskIds.execute({ ...view })).map(row => row.id);
  if (ids && ids.length > MAX_POLL_TASKS) {
    if (!full) return readView(db, { ...view, since: FROM_THE_START });
    throw invalidField('to', () =>
      t('These days have more than {max, number} tasks. Choose fewer days.', {
        max: MAX_POLL_TASKS,
      })
    );
  }
  const slices = ids ? loadInSlices(db, view, ids) : [taskRows];
  const changeSet = {
    ...NO_CHANGES,
    full,
    ...(await splitTasks(db, view, slices, routeRows)),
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
  { db, turns }: ServerContext,
  { orgId }: Actor,
  days: Days,
  since = FROM_THE_START
) =>
  inSnapshot(db, snapshot =>
    readView(snapshot, {
      orgId,
      ...days,
      since,
      giveWay: () => turns.giveWay(orgId),
    })
  );

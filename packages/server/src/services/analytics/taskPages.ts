// The visits and tasks behind the totals, sorted and a page at a time.
import {
  hasProof,
  UNSTARTED_STATES,
  type TaskFigures,
  type TaskPageQuery,
} from '@vanward/shared';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { tasks, visits } from '../../db/schema';
import type { Actor } from '../actor';
import { loadMemberNames } from '../rows/memberRows';
import { findRatings, type RatingRow } from '../rows/ratingRows';
import { loadTasks, requireTask, type TaskRow } from '../rows/taskRows';
import { loadVisits, type VisitRow } from '../rows/visitRows';
import { matchesFilter } from './filter';
import { countRatings } from './ratings';
import { isOfRatingsAlone, isSelected } from './selection';
import { selectPage } from './selectPage';
import { withRoomToSort } from './withRoomToSort';

/** A task in any other state is listed by its visit. Each side of the `or` has its own index. */
const isListedTask = (orgId: string, query: TaskPageQuery) =>
  and(
    matchesFilter(tasks, orgId, query),
    or(inArray(tasks.state, UNSTARTED_STATES), eq(tasks.state, 'cancelled'))
  );

function showRow(
  task: TaskRow,
  visit: VisitRow | undefined,
  names: Map<string | null, string>,
  ratings: RatingRow[]
): TaskFigures {
  const rating = ratings.find(
    ({ taskId, visitNumber }) =>
      taskId === task.id && visitNumber === visit?.number
  );
  const { title, address, date, driverId, state, windowStart, windowEnd } =
    visit ?? task;
  return {
    id: task.id,
    visitNumber: visit?.number ?? null,
    title,
    address,
    date,
    driverId,
    driverName: names.get(driverId) ?? null,
    state,
    recorded: visit !== undefined && hasProof(visit) && visit.recorded,
    windowStart: windowStart?.toISOString() ?? null,
    windowEnd: windowEnd?.toISOString() ?? null,
    arrivedAt: visit?.arrivedAt?.toISOString() ?? null,
    onTime: visit?.onTime ?? null,
    driveSeconds: visit?.driveSeconds ?? null,
    loadSeconds: visit?.loadSeconds ?? null,
    distanceM: visit?.distanceM ?? null,
    failReason: visit?.failReason ?? null,
    rating: rating ? { stars: rating.stars, comment: rating.comment } : null,
    doorSeconds: visit?.doorSeconds ?? null,
    plannedArrivalAt: visit?.plannedArrivalAt?.toISOString() ?? null,
    plannedDriveSeconds: visit?.plannedDriveSeconds ?? null,
    plannedDoorSeconds: visit?.plannedDoorSeconds ?? null,
    delaySeconds: visit?.delaySeconds ?? null,
  };
}

export const readTaskPage = (
  context: ServerContext,
  { orgId }: Actor,
  query: TaskPageQuery
) =>
  withRoomToSort(context.db, async db => {
    const selected = await isSelected(db, orgId, query);
    const isVisit = and(matchesFilter(visits, orgId, query), selected);
    const isTask = selected ? sql`false` : isListedTask(orgId, query);
    const count = async () =>
      isOfRatingsAlone(query)
        ? countRatings(db, orgId, query)
        : (await db.$count(visits, isVisit)) + (await db.$count(tasks, isTask));
    const { page, total } = await selectPage(db, orgId, query, {
      isVisit,
      isTask,
      count,
    });
    const taskIds = page.map(row => row.taskId);
    const [taskRows, visitRows, names, ratings] = await Promise.all([
      loadTasks(db, orgId, taskIds),
      loadVisits(db, orgId, taskIds),
      loadMemberNames(db, orgId),
      findRatings(
        db,
        taskIds.map(taskId => ({ orgId, taskId }))
      ),
    ]);
    return {
      total,
      tasks: page.map(({ taskId, number }) =>
        showRow(
          requireTask(taskRows, taskId),
          visitRows.get(taskId)?.find(visit => visit.number === number),
          names,
          ratings
        )
      ),
    };
  });

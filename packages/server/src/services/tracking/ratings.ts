// A client's rating of their visit. A poor one goes to Attention.
import { addDays, dateIn, POOR_STARS, t, type Rating } from '@vanward/shared';
import { and, desc, eq, getTableColumns, gte, lte, not } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { ratings, tasks } from '../../db/schema';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import { loadRating, writeRatings } from '../rows/ratingRows';
import { showTasks, touchTask } from '../rows/taskRows';
import { changeAsClient } from './openLink';
import { loadCompletion } from './proof';

const LISTED_DAYS = 30;
const MOST_LISTED = 200;

export const rateVisit = (
  context: ServerContext,
  token: string,
  { stars, comment }: Omit<Rating, 'ratedAt'>
) =>
  changeAsClient(context, token, async (change, task) => {
    const { tx, orgId, now } = change;
    const completion = await loadCompletion(tx, task);
    if (!completion)
      throw conflict('not_completed', () =>
        t('Only a completed visit can be rated')
      );
    const before = await loadRating(tx, task);
    if (before?.stars === stars && before.comment === comment) return;

    const { number: visitNumber, driverId, date } = completion.visit;
    await writeRatings(tx, [
      {
        orgId,
        taskId: task.id,
        visitNumber,
        driverId,
        date,
        stars,
        comment,
        ratedAt: now,
      },
    ]);
    const flags = task.flags.filter(flag => flag !== 'poor_rating');
    await touchTask(
      change,
      task.id,
      stars <= POOR_STARS
        ? { flags: [...flags, 'poor_rating'], reviewed: false }
        : { flags }
    );
  });

export async function listPoorlyRated(
  { db, clock }: ServerContext,
  { orgId, timezone }: Actor
) {
  const from = addDays(dateIn(clock.now(), timezone), -LISTED_DAYS);
  const rows = await db
    .select(getTableColumns(tasks))
    .from(ratings)
    .innerJoin(
      tasks,
      and(eq(tasks.orgId, ratings.orgId), eq(tasks.id, ratings.taskId))
    )
    .where(
      and(
        eq(ratings.orgId, orgId),
        gte(ratings.date, from),
        lte(ratings.stars, POOR_STARS),
        not(tasks.reviewed)
      )
    )
    .orderBy(desc(ratings.ratedAt))
    .limit(MOST_LISTED);
  return showTasks(
    db,
    rows.filter(row => row.flags.includes('poor_rating'))
  );
}

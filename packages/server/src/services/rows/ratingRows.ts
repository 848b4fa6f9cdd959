// Reading and writing a task's rating.
import type { Rating } from '@vanward/shared';
import { rowFinder, rowWriter } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import { ratings } from '../../db/schema';
import type { TaskRow } from './taskRows';

export type RatingRow = typeof ratings.$inferSelect;

export const findRatings = rowFinder(ratings, ['orgId', 'taskId']);

export const writeRatings = rowWriter(ratings, [ratings.orgId, ratings.taskId]);

export async function loadRating(
  db: Queryable,
  { orgId, id, state }: TaskRow
): Promise<Rating | null> {
  if (state !== 'completed') return null;
  const [row] = await findRatings(db, [{ orgId, taskId: id }]);
  if (!row) return null;
  return {
    stars: row.stars,
    comment: row.comment,
    ratedAt: row.ratedAt.toISOString(),
  };
}

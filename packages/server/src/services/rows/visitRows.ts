// Reading and writing visit rows.
import { rowFinder, rowsInto } from '../../db/bulk';
import { visits } from '../../db/schema';
import { groupedByTask } from './byTask';

export type VisitRow = typeof visits.$inferSelect;

export const findVisitsOfTasks = rowFinder(
  visits,
  ['orgId', 'taskId'],
  [visits.number]
);

export const loadVisits = groupedByTask(findVisitsOfTasks);

export const upsertVisits = rowsInto(visits, [
  visits.orgId,
  visits.taskId,
  visits.number,
]);

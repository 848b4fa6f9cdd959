// The times that the clients of several tasks would be told, reading each route once.
import { groupBy } from '@vanward/region';
import { isOpen, type ExpectedTime } from '@vanward/shared';
import type { ServerContext } from '../../context';
import type { Actor } from '../actor';
import { listPositions } from '../locations/positions';
import { listDrivers, loadDriverDays, momentOf } from '../planning/driverDays';
import { loadTasks } from '../rows/taskRows';
import { approachIn } from './approach';

export async function readExpectedTimes(
  context: ServerContext,
  actor: Actor,
  taskIds: string[]
) {
  const [{ db }, { orgId }] = [context, actor];
  const moment = momentOf(context, actor);
  const asked = await loadTasks(db, orgId, taskIds);
  const positions = await listPositions(db, orgId, { fresh: false });
  const planned = [...asked.values()].filter(
    task => task.driverId && isOpen(task.state)
  );

  const times: ExpectedTime[] = [];
  for (const [date, tasks] of groupBy(planned, task => task.date)) {
    const driverIds = tasks.map(task => task.driverId!);
    const drivers = await listDrivers(db, orgId, driverIds);
    for (const day of await loadDriverDays(db, orgId, drivers, date)) {
      for (const task of day.tasks.filter(({ id }) => asked.has(id))) {
        const { arrivalAt, outlook } = approachIn(day, task, positions, moment);
        if (arrivalAt && outlook)
          times.push({
            taskId: task.id,
            expectedAt: arrivalAt,
            late: outlook.isLate,
          });
      }
    }
  }
  return times;
}

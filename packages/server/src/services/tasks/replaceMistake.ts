// Makes the task that takes the place of a completion that was a mistake.
import { dateIn, replacementDateOf, replacementIdOf } from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import type { Actor } from '../actor';
import { readMember } from '../rows/memberRows';
import { loadTask, loadTasks } from '../rows/taskRows';
import { nextVersion } from './buildTask';
import { saveNextTry } from './retryTask';
import { saveTasks } from './saveTasks';

/** The replacement carries the whole order, so a rest that is still waiting would be sent twice. */
async function callOffNextTry(
  change: OrgChange,
  { memberId }: Actor,
  taskId: string
) {
  const { tx, orgId, now } = change;
  const { retriedAsId } = await loadTask(tx, orgId, taskId);
  const before = retriedAsId ? await loadTask(tx, orgId, retriedAsId) : null;
  if (before?.state !== 'unassigned' && before?.state !== 'assigned') return;
  await saveTasks(change, memberId, [
    {
      before,
      after: { ...nextVersion(before, now), state: 'cancelled', stateAt: now },
    },
  ]);
}

/** Gives both tasks' rows. The new one stays with the driver, if they still drive for the firm. */
export async function replaceMistake(
  change: OrgChange,
  actor: Actor,
  taskId: string,
  markedAt: Date
) {
  const { tx, orgId } = change;
  const id = replacementIdOf(taskId);
  // It exists where an entry of the office's was marked before the driver's own arrived.
  if (!(await loadTasks(tx, orgId, [id])).has(id)) {
    await callOffNextTry(change, actor, taskId);
    const mistake = await loadTask(tx, orgId, taskId);
    const driver = await readMember(tx, mistake.driverId!);
    await saveNextTry(change, actor, mistake, {
      id,
      date: replacementDateOf(mistake, dateIn(markedAt, actor.timezone)),
      driverId: driver.active && driver.role === 'driver' ? driver.id : null,
    });
  }
  return [...(await loadTasks(tx, orgId, [taskId, id])).values()];
}

// Makes the task that takes the place of a completion that was a mistake.
import {
  dateIn,
  isUnstarted,
  replacementDateOf,
  replacementIdOf,
} from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import { pastHoldings } from '../../db/schema';
import type { Actor } from '../actor';
import type { NewEvent } from '../rows/eventRows';
import { readMember } from '../rows/memberRows';
import { loadTask, loadTasks } from '../rows/taskRows';
import { cancelled, nextVersion } from './buildTask';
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
  if (!before || !isUnstarted(before)) return;
  await saveTasks(change, memberId, [
    { before, after: cancelled(before, now) },
  ]);
}

/** Their phone showed the new task as theirs, so the work that they did on it must still arrive. */
async function noteAsTakenFrom(
  change: OrgChange,
  driverId: string,
  taskId: string
) {
  const { tx, orgId, seq, now } = change;
  const before = await loadTask(tx, orgId, taskId);
  const after = nextVersion(before, now);
  await saveTasks(change, driverId, [{ before, after }]);
  await tx.insert(pastHoldings).values({
    orgId,
    taskId,
    driverId,
    seq,
    fromVersion: 0,
    untilVersion: after.version,
  });
}

/** Gives both tasks' rows. The new one stays with the driver, if they still drive for the firm. */
export async function replaceMistake(
  change: OrgChange,
  actor: Actor,
  { taskId, at: markedAt }: NewEvent
) {
  const { tx, orgId } = change;
  const id = replacementIdOf(taskId);
  // It exists where an entry of the office's was marked before the driver's own arrived.
  if (!(await loadTasks(tx, orgId, [id])).has(id)) {
    await callOffNextTry(change, actor, taskId);
    const mistake = await loadTask(tx, orgId, taskId);
    const driver = await readMember(tx, mistake.driverId!);
    const stillDrives = driver.active && driver.role === 'driver';
    await saveNextTry(change, actor, mistake, {
      id,
      date: replacementDateOf(mistake, dateIn(markedAt, actor.timezone)),
      driverId: stillDrives ? driver.id : null,
    });
    if (!stillDrives) await noteAsTakenFrom(change, driver.id, id);
  }
  return [...(await loadTasks(tx, orgId, [taskId, id])).values()];
}

// Trying a failed task again, as a linked new task.
import { randomUUID } from 'node:crypto';
import type { ParsedInput, taskApi } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { onlyRow } from '../../db/database';
import { documents } from '../../db/schema';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import { loadTasks, requireTask, showTasks } from '../rows/taskRows';
import { applyEdits } from './applyEdits';
import { freshRecord, nextVersion, onDate } from './buildTask';

async function copyDocuments(
  { tx, orgId }: OrgChange,
  fromTaskId: string,
  taskId: string
) {
  const attached = await tx
    .select()
    .from(documents)
    .where(and(eq(documents.orgId, orgId), eq(documents.taskId, fromTaskId)));
  if (attached.length === 0) return;
  await tx
    .insert(documents)
    .values(attached.map(row => ({ ...row, id: randomUUID(), taskId })));
}

export const retryTask = (
  context: ServerContext,
  actor: Actor,
  failedId: string,
  { id, date, driverId = null }: ParsedInput<typeof taskApi.retry>['body']
) =>
  changeOrg(context, actor.orgId, async change => {
    const stored = await loadTasks(change.tx, actor.orgId, [failedId, id]);
    const failed = requireTask(stored, failedId);
    const existing = stored.get(id);
    if (existing?.retryOfId === failedId)
      return onlyRow(await showTasks(change.tx, [existing]));
    if (existing)
      throw conflict('id_taken', 'Another task already has that id');
    if (failed.state !== 'failed')
      throw conflict('not_failed', 'Only a failed task can be tried again');
    if (failed.retriedAsId)
      throw conflict(
        'already_retried',
        'This task is already being tried again'
      );

    const retry = {
      ...onDate(failed, date, actor.timezone),
      ...freshRecord(change, driverId),
      id,
      retryOfId: failedId,
      locked: failed.locked && driverId === failed.driverId,
    };
    const saved = await applyEdits(change, actor, [
      { before: null, after: retry },
      {
        before: failed,
        after: { ...nextVersion(failed, change.now), retriedAsId: id },
      },
    ]);
    await copyDocuments(change, failedId, id);
    return onlyRow(saved);
  });

// One task at a time: creating it, changing it and trying it again.
import { hash, randomUUID } from 'node:crypto';
import type { ParsedInput, taskApi, TaskDraft } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { onlyRow } from '../../db/database';
import { documents } from '../../db/schema';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import { changeOrgBriefly } from '../live/briefChanges';
import { changeOrg, type OrgChange } from '../live/changeOrg';
import { freshRecord, newTask, nextVersion, onDate } from './edits';
import { loadTasks, requireTask, showTasks } from './taskRows';
import { applyEdits, updateTasks, type TaskUpdate } from './write';

/** A repeat is rare, so it is looked for only once the write has been refused. */
export async function createTask(
  context: ServerContext,
  actor: Actor,
  draft: TaskDraft
) {
  const draftDigest = hash('sha256', JSON.stringify(draft), 'base64url');
  try {
    return await changeOrgBriefly(context, actor.orgId, async change =>
      onlyRow(
        await applyEdits(change, actor, [
          { before: null, after: { ...newTask(change, draft), draftDigest } },
        ])
      )
    );
  } catch (refusal) {
    const [stored] = (
      await loadTasks(context.db, actor.orgId, [draft.id])
    ).values();
    if (!stored) throw refusal;
    const asCreated =
      stored.draftDigest === draftDigest
        ? newTask({ ...stored, now: stored.createdAt }, draft)
        : undefined;
    return onlyRow(await showTasks(context.db, [asCreated ?? stored]));
  }
}

export const updateTask = (
  context: ServerContext,
  actor: Actor,
  update: TaskUpdate
) =>
  changeOrgBriefly(context, actor.orgId, async change =>
    onlyRow(await updateTasks(change, actor, [update]))
  );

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

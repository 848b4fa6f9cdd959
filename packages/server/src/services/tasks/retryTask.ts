// A linked new task that tries a failed one again, sends the rest of a partial one, or replaces a mistake.
import { randomUUID } from 'node:crypto';
import { isMistake, restOf, t } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { onlyRow } from '../../db/database';
import { documents } from '../../db/schema';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import {
  loadTasks,
  requireTask,
  showTasks,
  type TaskRow,
} from '../rows/taskRows';
import { applyEdits } from './applyEdits';
import { idTaken } from './buildTask';
import { nextTry, triedAs, type Retry } from './nextTry';
import { dropForNextTry, pickupIdFor } from './retryPairs';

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

export async function saveNextTry(
  change: OrgChange,
  actor: Actor,
  last: TaskRow,
  request: Retry
) {
  const copy = await nextTry(change, last, request, actor.timezone);
  const next = { ...copy, pickupId: await pickupIdFor(change, last, copy) };
  const edits = [
    ...triedAs(last, next),
    ...(await dropForNextTry(change, actor, last, next)),
  ];
  const saved = await applyEdits(change, actor, edits);
  for (const { before, after } of edits)
    if (!before) await copyDocuments(change, after.retryOfId!, after.id);
  return onlyRow(saved);
}

export const retryTask = (
  context: ServerContext,
  actor: Actor,
  failedId: string,
  request: Retry
) =>
  changeOrg(context, actor.orgId, async change => {
    const { id } = request;
    const stored = await loadTasks(change.tx, actor.orgId, [failedId, id]);
    const failed = requireTask(stored, failedId);
    const existing = stored.get(id);
    if (existing?.retryOfId === failedId)
      return onlyRow(await showTasks(change.tx, [existing]));
    if (existing) throw idTaken();
    if (
      failed.state !== 'failed' &&
      !isMistake(failed) &&
      restOf(failed).length === 0
    )
      throw conflict('not_failed', () =>
        t(
          'Only a task that failed or left items undelivered can be tried again'
        )
      );
    if (failed.retriedAsId)
      throw conflict('already_retried', () =>
        t('This task is already being tried again')
      );
    return saveNextTry(change, actor, failed, request);
  });

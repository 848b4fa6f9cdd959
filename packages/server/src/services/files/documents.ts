// Attaching documents to a task and removing them.
import { randomUUID } from 'node:crypto';
import { MAX_DOCUMENTS, t } from '@vanward/shared';
import { and, eq, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { onlyRow } from '../../db/database';
import { documents } from '../../db/schema';
import { mayReach, type Actor } from '../actor';
import { ApiError, notFound } from '../errors';
import { changeOrg } from '../../db/changeOrg';
import { loadTask } from '../rows/taskRows';
import { recordFile } from '../tasks/changeRecord';
import { readDocument } from './contents';
import { showDocument } from '../rows/fileRows';
import { storeUpload } from './upload';

export async function attachDocument(
  context: ServerContext,
  actor: Actor,
  taskId: string,
  file: { name: string; bytes: Buffer },
  id: string = randomUUID()
) {
  await loadTask(context.db, actor.orgId, taskId);
  const { fileName, ...contents } = await readDocument(file, actor.locale);
  const row = await storeUpload(context, actor, {
    taskId,
    contents,
    async admit(db) {
      const related = await db
        .select()
        .from(documents)
        .where(
          and(
            eq(documents.orgId, actor.orgId),
            or(eq(documents.id, id), eq(documents.taskId, taskId))
          )
        );
      const earlier = related.find(document => document.id === id);
      if (earlier || related.length < MAX_DOCUMENTS) return earlier;
      throw new ApiError(422, 'too_many_files', () =>
        t('A task can have at most {max} documents', { max: MAX_DOCUMENTS })
      );
    },
    async insert(change, columns) {
      await recordFile(change, actor.memberId, taskId, 'document', {
        from: null,
        to: fileName,
      });
      return onlyRow(
        await change.tx
          .insert(documents)
          .values({ ...columns, id, fileName })
          .returning()
      );
    },
  });
  return showDocument(row);
}

export const detachDocument = (
  context: ServerContext,
  actor: Actor,
  id: string
) =>
  changeOrg(context, actor.orgId, async change => {
    const { orgId, memberId } = actor;
    const [removed] = await change.tx
      .delete(documents)
      .where(and(eq(documents.orgId, orgId), eq(documents.id, id)))
      .returning();
    if (
      !removed ||
      !mayReach(actor, await loadTask(change.tx, orgId, removed.taskId))
    )
      throw notFound('document');
    await recordFile(change, memberId, removed.taskId, 'document', {
      from: removed.fileName,
      to: null,
    });
  });

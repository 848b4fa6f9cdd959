// The order of every upload: bytes safely on disk first, then the row that names them.
import { randomUUID } from 'node:crypto';
import { t } from '@vanward/shared';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import type { proofs } from '../../db/schema';
import type { Actor } from '../actor';
import { conflict } from '../errors';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import type { Contents } from './contents';

type FileColumns = Omit<
  typeof proofs.$inferSelect,
  'id' | 'kind' | 'actionId' | 'takenAt'
>;

interface Upload<Row> {
  taskId: string;
  contents: Contents;
  /** The same upload, if it came before. Throws if there is no room for a new one. */
  admit(db: Queryable): Promise<Row | undefined>;
  insert(change: OrgChange, columns: FileColumns): Promise<Row>;
}

/** Bytes whose row is never written are left to the sweep. */
export async function storeUpload<Row extends { taskId: string }>(
  context: ServerContext,
  { orgId, memberId }: Actor,
  upload: Upload<Row>
) {
  const { taskId, contents } = upload;
  async function findEarlier(db: Queryable) {
    const earlier = await upload.admit(db);
    if (earlier && earlier.taskId !== taskId)
      throw conflict('id_taken', () =>
        t('A file of another task already has that id')
      );
    return earlier;
  }

  const repeated = await findEarlier(context.db);
  if (repeated) return repeated;
  const storageKey = randomUUID();
  await context.files.put(storageKey, contents.bytes);
  return changeOrg(context, orgId, async change => {
    // Asked again under the lock, which makes the limit hold for parallel uploads.
    const raced = await findEarlier(change.tx);
    if (raced) return raced;
    return upload.insert(change, {
      orgId,
      taskId,
      storageKey,
      mime: contents.mime,
      sizeBytes: contents.bytes.length,
      uploadedBy: memberId,
      createdAt: change.now,
    });
  });
}

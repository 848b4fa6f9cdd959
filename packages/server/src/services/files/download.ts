// Finds a stored file for whoever may read its task. Any member may read the logo.
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db/database';
import { documents, proofs } from '../../db/schema';
import type { Actor } from '../actor';
import { notFound } from '../errors';
import { readOrganisation } from '../rows/organisationRows';
import { loadTasks, mayRead, requireTask } from '../rows/taskRows';
import { LOGO_FILE } from './logo';

async function findUses(db: Queryable, orgId: string, storageKey: string) {
  const hasKey = (table: typeof documents | typeof proofs) =>
    and(eq(table.orgId, orgId), eq(table.storageKey, storageKey));
  const attached = await db.select().from(documents).where(hasKey(documents));
  if (attached.length > 0) return attached;
  const collected = await db.select().from(proofs).where(hasKey(proofs));
  return collected.map(proof => ({
    ...proof,
    fileName: proof.mime.replace('image/', `${proof.kind}.`),
  }));
}

export async function locateFile(
  { db, clock, files }: ServerContext,
  actor: Actor,
  storageKey: string
) {
  const uses = await findUses(db, actor.orgId, storageKey);
  if (uses.length === 0) {
    const { logoStorageKey } = await readOrganisation(db, actor.orgId);
    if (logoStorageKey === storageKey)
      return { path: files.pathOf(storageKey), ...LOGO_FILE };
  }
  const tasks = await loadTasks(
    db,
    actor.orgId,
    uses.map(use => use.taskId)
  );
  const readable = uses.find(use =>
    mayRead(actor, requireTask(tasks, use.taskId), clock.now())
  );
  if (!readable) throw notFound('file');
  return {
    path: files.pathOf(storageKey),
    mime: readable.mime,
    fileName: readable.fileName,
  };
}

// Signatures and photos, which may arrive before or after their action.
import {
  believableLoneTime,
  DAY_MS,
  MAX_PHOTOS,
  t,
  type fileApi,
  type ParsedInput,
} from '@vanward/shared';
import { and, eq, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { onlyRow, type Queryable } from '../../db/database';
import { pastHoldings, proofs, taskEvents } from '../../db/schema';
import type { Actor } from '../actor';
import { ApiError, conflict, invalidField, notFound } from '../errors';
import { loadTask, touchTask } from '../rows/taskRows';
import { recordFile } from '../tasks/changeRecord';
import { LARGE } from '../turns/turns';
import { countPixels, readProofImage } from './contents';
import { showProof } from '../rows/fileRows';
import { notePhotoAdded, notePhotoRemoved } from './photoFlag';
import { storeUpload } from './upload';

type ProofFields = ParsedInput<typeof fileApi.addProof>['body'];

const REMOVABLE_FOR_MS = 7 * DAY_MS;

/** Proof is taken whatever the task's date, and also once it has gone to someone else. */
async function checkEverHeld(
  db: Queryable,
  { orgId, memberId }: Actor,
  taskId: string
) {
  const task = await loadTask(db, orgId, taskId);
  const held =
    task.driverId === memberId ||
    (await db.$count(
      pastHoldings,
      and(
        eq(pastHoldings.orgId, orgId),
        eq(pastHoldings.taskId, taskId),
        eq(pastHoldings.driverId, memberId)
      )
    )) ||
    (await db.$count(
      taskEvents,
      and(
        eq(taskEvents.orgId, orgId),
        eq(taskEvents.taskId, taskId),
        eq(taskEvents.memberId, memberId),
        eq(taskEvents.byDriver, true)
      )
    ));
  if (!held) throw notFound('task');
}

/** The record of a removal also keeps out an upload that was still on its way. */
const wasRemoved = async (
  db: Queryable,
  { orgId, memberId }: Actor,
  taskId: string,
  photoId: string
) =>
  (await db.$count(
    taskEvents,
    and(
      eq(taskEvents.orgId, orgId),
      eq(taskEvents.taskId, taskId),
      eq(taskEvents.memberId, memberId),
      sql`${taskEvents.changes} -> 'photo' ->> 'from' = ${photoId}`
    )
  )) > 0;

/** Each driver has their own allowance, so that one cannot use up another's. */
async function admitProof(
  db: Queryable,
  actor: Actor,
  taskId: string,
  { id, kind }: ProofFields
) {
  const { orgId, memberId } = actor;
  if (kind === 'photo' && (await wasRemoved(db, actor, taskId, id)))
    throw conflict('photo_removed', () => t('That photo has been removed'));
  const isOfSameSort = and(
    eq(proofs.taskId, taskId),
    eq(proofs.kind, kind),
    eq(proofs.uploadedBy, memberId)
  );
  const related = await db
    .select()
    .from(proofs)
    .where(and(eq(proofs.orgId, orgId), or(eq(proofs.id, id), isOfSameSort)));
  const earlier = related.find(proof => proof.id === id);
  if (earlier || related.length < MAX_PHOTOS) return earlier;
  throw new ApiError(422, 'too_many_files', () =>
    t(
      '{kind, select, photo {You can add at most {max} photos to a task} other {You can add at most {max} signatures to a task}}',
      { kind, max: MAX_PHOTOS }
    )
  );
}

export async function addProof(
  context: ServerContext,
  actor: Actor,
  taskId: string,
  fields: ProofFields,
  bytes: Buffer,
  signal?: AbortSignal
) {
  const { id, kind, actionId = null } = fields;
  await checkEverHeld(context.db, actor, taskId);
  if (kind === 'signature' && !actionId)
    throw invalidField('actionId', () =>
      t('A signature needs the id of its Complete action')
    );
  const contents = await context.turns.ifLarge(
    (await countPixels(bytes)) > LARGE.pixels,
    { orgId: actor.orgId, signal },
    () => readProofImage(kind, bytes)
  );
  const row = await storeUpload(context, actor, {
    taskId,
    contents,
    admit: db => admitProof(db, actor, taskId, fields),
    async insert(change, columns) {
      const task = await touchTask(change, taskId);
      const signsCompletion =
        kind === 'signature' &&
        task.completionId === actionId &&
        task.driverId === actor.memberId;
      if (signsCompletion && !task.signatureKey)
        await touchTask(change, taskId, { signatureKey: columns.storageKey });
      if (kind === 'photo') await notePhotoAdded(change, task, actor.memberId);
      const takenAt = believableLoneTime(fields.takenAt, change.now);
      return onlyRow(
        await change.tx
          .insert(proofs)
          .values({ ...columns, id, kind, actionId, takenAt })
          .returning()
      );
    },
  });
  return showProof(row);
}

/** Its bytes are left to the sweep. */
export const removePhoto = (
  context: ServerContext,
  actor: Actor,
  taskId: string,
  photoId: string
) =>
  changeOrg(context, actor.orgId, async change => {
    const { tx, orgId, now } = change;
    await checkEverHeld(tx, actor, taskId);
    if (await wasRemoved(tx, actor, taskId, photoId)) return;
    const isThisPhoto = and(eq(proofs.orgId, orgId), eq(proofs.id, photoId));
    const [stored] = await tx.select().from(proofs).where(isThisPhoto);
    if (stored) {
      const isOwnPhoto =
        stored.kind === 'photo' &&
        stored.taskId === taskId &&
        stored.uploadedBy === actor.memberId;
      if (!isOwnPhoto) throw notFound('file');
      if (now.getTime() - stored.createdAt.getTime() > REMOVABLE_FOR_MS)
        throw conflict('too_late', () =>
          t('A photo can be removed only within a week')
        );
      await tx.delete(proofs).where(isThisPhoto);
    }
    await recordFile(change, actor.memberId, taskId, 'photo', {
      from: photoId,
      to: null,
    });
    await notePhotoRemoved(change, taskId);
  });

// Signatures and photos, which may arrive before or after their action.
import {
  believableLoneTime,
  MAX_PHOTOS,
  type fileApi,
  type ParsedInput,
} from '@vanward/shared';
import { and, eq, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { onlyRow, type Queryable } from '../../db/database';
import { pastHoldings, proofs, taskEvents } from '../../db/schema';
import type { Actor } from '../actor';
import { ApiError, invalidField, notFound } from '../errors';
import { loadTask, touchTask } from '../rows/taskRows';
import { readProofImage } from './contents';
import { showProof } from '../rows/fileRows';
import { storeUpload } from './upload';

type ProofFields = ParsedInput<typeof fileApi.addProof>['body'];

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

/** Each driver has their own allowance, so that one cannot use up another's. */
async function admitProof(
  db: Queryable,
  { orgId, memberId }: Actor,
  taskId: string,
  { id, kind }: ProofFields
) {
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
  throw new ApiError(
    422,
    'too_many_files',
    `You can add at most ${MAX_PHOTOS} ${kind}s to a task`
  );
}

export async function addProof(
  context: ServerContext,
  actor: Actor,
  taskId: string,
  fields: ProofFields,
  bytes: Buffer
) {
  const { id, kind, actionId = null } = fields;
  await checkEverHeld(context.db, actor, taskId);
  if (kind === 'signature' && !actionId)
    throw invalidField(
      'actionId',
      'A signature needs the id of its Complete action'
    );
  const row = await storeUpload(context, actor, {
    taskId,
    contents: await readProofImage(kind, bytes),
    admit: db => admitProof(db, actor, taskId, fields),
    async insert(change, columns) {
      const task = await touchTask(change, taskId);
      const signsCompletion =
        kind === 'signature' &&
        task.completionId === actionId &&
        task.driverId === actor.memberId;
      if (signsCompletion && !task.signatureKey)
        await touchTask(change, taskId, { signatureKey: columns.storageKey });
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

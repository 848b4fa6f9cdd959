// Creating tasks: one for a request, or any number inside a change.
import { hash } from 'node:crypto';
import {
  requirementsSchema,
  t,
  type ParsedInput,
  type taskApi,
  type TaskDraft,
  type TaskRequest,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { onlyRow } from '../../db/database';
import { mayReach, type Actor } from '../actor';
import { invalidField } from '../errors';
import { readOrganisation } from '../rows/organisationRows';
import { loadTasks, showTasks } from '../rows/taskRows';
import { applyEdits } from './applyEdits';
import { idTaken, newTask } from './buildTask';
import type { TaskEdit } from './changeRecord';
import { fillFromClients, requirePlace } from './clientLinks';
import { withPin } from './findPin';

/** Gives a draft what its firm usually requires at that type of stop, where it does not say itself. */
async function usualRequirements({ tx, orgId }: OrgChange) {
  const { requirements } = await readOrganisation(tx, orgId);
  return (draft: TaskDraft): TaskDraft => {
    const usual = requirements[draft.type];
    if (!usual) return draft;
    const {
      signatureRequired = usual.signatureRequired,
      photoRequired = usual.photoRequired,
      scanRequired = usual.scanRequired,
      checklistId = usual.checklistId,
    } = draft;
    return {
      ...draft,
      signatureRequired,
      photoRequired,
      scanRequired,
      checklistId,
    };
  };
}

/** Ids must be distinct. A task that already exists is given as it is. Edits `alongside` may link stored tasks to the new ones. */
export async function createTasks(
  change: OrgChange,
  actor: Actor,
  requests: TaskRequest[],
  alongside: TaskEdit[] = []
) {
  const drafts = (await fillFromClients(change, requests)).map(requirePlace);
  const stored = await loadTasks(
    change.tx,
    change.orgId,
    drafts.map(draft => draft.id)
  );
  const withUsual = await usualRequirements(change);
  const edits = drafts.map(draft => {
    const before = stored.get(draft.id) ?? null;
    if (before && !mayReach(actor, before)) throw idTaken();
    return {
      before,
      after: before ?? newTask(change, withUsual(draft), actor.sender),
    };
  });
  return applyEdits(change, actor, [...edits, ...alongside]);
}

/** A repeat is rare, so it is looked for only once the write has been refused. */
export async function createTask(
  context: ServerContext,
  actor: Actor,
  request: TaskRequest
) {
  const draftDigest = hash('sha256', JSON.stringify(request), 'base64url');
  try {
    const pinned = await withPin(context.db, actor.orgId, request);
    return await changeOrg(context, actor.orgId, async change => {
      const withUsual = await usualRequirements(change);
      const draft = requirePlace(
        onlyRow(await fillFromClients(change, [pinned]))
      );
      const after = {
        ...newTask(change, withUsual(draft), actor.sender),
        draftDigest,
      };
      return onlyRow(
        await applyEdits(change, actor, [{ before: null, after }])
      );
    });
  } catch (refusal) {
    const [stored] = (
      await loadTasks(context.db, actor.orgId, [request.id])
    ).values();
    if (!stored) throw refusal;
    if (!mayReach(actor, stored)) throw idTaken();
    const { lat, lng, pinSource } = stored;
    const found = request.lat === undefined && { lat, lng, pinSource };
    const asCreated =
      stored.draftDigest === draftDigest && !request.clientId
        ? newTask(
            { ...stored, now: stored.createdAt },
            {
              ...requirementsSchema.parse(stored),
              ...requirePlace({ ...request, ...found }),
            },
            actor.sender
          )
        : undefined;
    if (asCreated && !asCreated.durationTyped)
      asCreated.durationMin = stored.durationMin;
    return onlyRow(await showTasks(context.db, [asCreated ?? stored]));
  }
}

/** What belongs to the job as a whole may be given on either half. */
export async function createPair(
  context: ServerContext,
  actor: Actor,
  halves: ParsedInput<typeof taskApi.createPair>['body']
) {
  const pickupId = halves.pickup.id;
  if (halves.drop.id === pickupId)
    throw invalidField('drop.id', () => t('Give the drop an id of its own'));
  const { driverId, locked } = {
    ...halves.drop,
    ...halves.pickup,
  };
  const job = { driverId, locked };
  const pinned = (half: keyof typeof halves) =>
    withPin(context.db, actor.orgId, halves[half], `${half}.`);
  const [from, to] = [await pinned('pickup'), await pinned('drop')];
  return changeOrg(context, actor.orgId, async change => {
    const [pickup, drop] = await createTasks(change, actor, [
      { ...job, ...from, type: 'pickup' },
      { ...job, ...to, type: 'delivery', pickupId },
    ]);
    return { pickup: pickup!, drop: drop! };
  });
}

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
import {
  loadTasks,
  showTasks,
  type TaskEdit,
  type TaskRow,
} from '../rows/taskRows';
import { applyEdits } from './applyEdits';
import { idTaken, newTask } from './buildTask';
import { fillFromClients, requirePlace } from './clientLinks';
import { withPin } from './findPin';

/** It requires what its firm usually does at that type of stop, where the draft does not say. */
function usualTask(change: OrgChange, { sender }: Actor, draft: TaskDraft) {
  const usual = Object.entries(
    change.uses.requirements[draft.type] ?? {}
  ).filter(([name]) => draft[name as keyof TaskDraft] === undefined);
  return newTask(change, { ...draft, ...Object.fromEntries(usual) }, sender);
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
  const edits = drafts.map(draft => {
    const before = stored.get(draft.id) ?? null;
    if (before && !mayReach(actor, before)) throw idTaken();
    return { before, after: before ?? usualTask(change, actor, draft) };
  });
  return applyEdits(change, actor, [...edits, ...alongside]);
}

/** The task as this same request made it, whatever has happened to it since. */
function asCreated(stored: TaskRow, request: TaskRequest, { sender }: Actor) {
  const { lat, lng, pinSource, createdAt: now, durationMin } = stored;
  const found = request.lat === undefined && { lat, lng, pinSource };
  const draft = requirePlace({
    ...requirementsSchema.parse(stored),
    ...request,
    ...found,
  });
  const task = newTask({ ...stored, now }, draft, sender);
  return task.durationTyped ? task : { ...task, durationMin };
}

/** A repeat is rare, so it is looked for only once the write has been refused. */
export async function createTask(
  context: ServerContext,
  actor: Actor,
  request: TaskRequest
) {
  const [{ db }, { orgId }] = [context, actor];
  const draftDigest = hash('sha256', JSON.stringify(request), 'base64url');
  try {
    const pinned = await withPin(db, orgId, request);
    return await changeOrg(context, orgId, async change => {
      const filled = onlyRow(await fillFromClients(change, [pinned]));
      const task = usualTask(change, actor, requirePlace(filled));
      const edit = { before: null, after: { ...task, draftDigest } };
      return onlyRow(await applyEdits(change, actor, [edit]));
    });
  } catch (refusal) {
    const stored = (await loadTasks(db, orgId, [request.id])).get(request.id);
    if (!stored) throw refusal;
    if (!mayReach(actor, stored)) throw idTaken();
    const isRepeat = stored.draftDigest === draftDigest && !request.clientId;
    const task = isRepeat ? asCreated(stored, request, actor) : stored;
    return onlyRow(await showTasks(db, [task]));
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

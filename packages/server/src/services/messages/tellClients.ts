// Tell clients: the preview, and the press that stores each slot and queues its message.
import {
  isInSlot,
  slotOf,
  t,
  toIso,
  toMillis,
  type ParsedInput,
  type Slot,
  type slotApi,
  type SlotOffer,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import type { Queryable } from '../../db/database';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { ApiError } from '../errors';
import { messageTo } from '../mail/clientMessages';
import { queueMails } from '../mail/outgoing';
import { momentOf } from '../planning/driverDays';
import { readOrganisation } from '../rows/organisationRows';
import {
  loadTasks,
  requireTask,
  showTask,
  type TaskRow,
} from '../rows/taskRows';
import { saveTasks } from '../tasks/saveTasks';
import { readAllowance } from './allowance';
import { bookedByMs, listOffers } from './offers';

type Query = ParsedInput<typeof slotApi.preview>['query'];

async function offersFor(
  context: ServerContext,
  db: Queryable,
  orgId: string,
  { date, slotMin }: Query
) {
  const organisation = await readOrganisation(db, orgId);
  return listOffers(db, {
    ...momentOf(context, organisation),
    orgId,
    date,
    slotMin: slotMin ?? organisation.slotMin,
    canText: !!context.sms,
  });
}

export const previewSlots = async (
  context: ServerContext,
  orgId: string,
  query: Query
) => ({
  offers: await inSnapshot(context.db, db =>
    offersFor(context, db, orgId, query)
  ),
  allowance: await readAllowance(context, orgId),
});

/** The version stays as it is, so that telling makes no open editor or Undo stale. */
function withSlot(
  row: TaskRow,
  offer: SlotOffer,
  slot: Slot,
  now: Date
): TaskRow {
  const task = showTask(row);
  const [start, end] = [toIso(slot.start), toIso(slot.end)];
  const held = slotOf(task);
  if (held?.start === start && held.end === end) return row;
  const missedEnd = offer.missesWindow ? toIso(bookedByMs(task)) : null;
  const toldSlot = {
    date: row.date,
    start,
    end,
    toldAt: toIso(now),
    missedEnd,
  };
  return { ...row, toldSlot, updatedAt: now };
}

const overBudget = (wanted: number, left: number) =>
  new ApiError(422, 'over_budget', () =>
    t(
      '{count, plural, one {Nothing was sent, because your organisation has used up its messages for the day} other {Nothing was sent: this needs # messages, and your organisation has {left, number} left for the day}}',
      { count: wanted, left }
    )
  );

export async function tellClients(
  context: ServerContext,
  { orgId, memberId }: Actor,
  { date, slots }: ParsedInput<typeof slotApi.tell>['body']
) {
  const { left } = await readAllowance(context, orgId);
  const given = slots && new Map(slots.map(slot => [slot.taskId, slot]));
  return changeOrg(context, orgId, async change => {
    const { tx, now, canText } = change;
    const due: { offer: SlotOffer; slot: Slot }[] = [];
    const movedIds: string[] = [];
    for (const offer of await offersFor(context, tx, orgId, { date })) {
      const { taskId, standing, arrivalAt } = offer;
      const slot = given ? given.get(taskId) : offer.slot;
      if (!slot || standing !== 'to_tell') continue;
      if (isInSlot(slot, toMillis(arrivalAt!))) due.push({ offer, slot });
      else movedIds.push(taskId);
    }
    if (due.length > left) throw overBudget(due.length, left);

    const rows = await loadTasks(
      tx,
      orgId,
      due.map(({ offer }) => offer.taskId)
    );
    const edits = due.map(({ offer, slot }) => {
      const before = requireTask(rows, offer.taskId);
      return { before, after: withSlot(before, offer, slot, now) };
    });
    await saveTasks(
      change,
      memberId,
      edits.filter(({ before, after }) => after !== before)
    );
    await queueMails(
      change,
      edits.flatMap(({ after }) => messageTo(after, 'slot', canText))
    );
    return { told: due.length, movedIds };
  });
}

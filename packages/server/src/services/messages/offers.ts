// The slot that each of a day's clients would be told, and where things stand with them.
import {
  chooseSlot,
  dueByMs,
  forecastRoute,
  isInSlot,
  setsOffMs,
  slotOf,
  toIso,
  type Expectation,
  type Moment,
  type SlotOffer,
  type Task,
} from '@vanward/shared';
import type { Queryable } from '../../db/database';
import { messageTo } from '../mail/clientMessages';
import { findOptedOut } from '../mail/optOuts';
import { findStatuses, WORTH_ANOTHER_TRY } from '../mail/outgoing';
import {
  listDrivers,
  loadDriverDays,
  situationOf,
} from '../planning/driverDays';
import { loadUnassigned, showTask } from '../rows/taskRows';

interface Question extends Moment {
  orgId: string;
  date: string;
  slotMin: number;
  canText: boolean;
}

interface Stop {
  task: Task;
  expectation?: Expectation;
}

/** The day's tasks that no one has started. */
async function loadStops(
  db: Queryable,
  { orgId, date, nowMs, timezone }: Question
): Promise<Stop[]> {
  const days = await loadDriverDays(
    db,
    orgId,
    await listDrivers(db, orgId),
    date
  );
  const unassigned = await loadUnassigned(db, orgId, [date]);
  const assigned = days.flatMap(day => {
    const forecast = forecastRoute(situationOf(day, { nowMs, timezone }));
    const fromMs = setsOffMs(forecast, nowMs);
    return day.tasks
      .filter(task => task.state === 'assigned')
      .map(task => {
        const arrival = forecast.arrivals.get(task.id);
        return {
          task,
          expectation: arrival && { arrivalMs: arrival.atMs, fromMs },
        };
      });
  });
  return [...assigned, ...unassigned.map(row => ({ task: showTask(row) }))];
}

/** The slot that the client has, unless the van is now expected outside it. */
function keptSlot({ task, expectation }: Stop) {
  const slot = slotOf(task);
  return slot && (!expectation || isInSlot(slot, expectation.arrivalMs))
    ? slot
    : null;
}

function standingOf(
  { recipient, arrivalAt, mailStatus }: Omit<SlotOffer, 'standing'>,
  optedOut: Set<string>
): SlotOffer['standing'] {
  if (!recipient) return 'no_contact';
  if (mailStatus === 'address_refused') return 'bounced';
  if (mailStatus && !WORTH_ANOTHER_TRY.includes(mailStatus)) return 'told';
  if (optedOut.has(recipient)) return 'opted_out';
  return arrivalAt ? 'to_tell' : 'no_time';
}

/** When the task is due, whatever its client has been told. */
export const bookedByMs = (task: Task) => dueByMs({ ...task, toldSlot: null });

/** By driver, and in each route's order. */
export async function listOffers(
  db: Queryable,
  question: Question
): Promise<SlotOffer[]> {
  const { orgId, slotMin, canText } = question;
  const stops = await loadStops(db, question);
  const messages = stops.flatMap(({ task }) =>
    messageTo(task, 'slot', canText)
  );
  const contacts = new Map(messages.map(message => [message.taskId, message]));
  const statuses = await findStatuses(db, orgId, messages);
  const optedOut = await findOptedOut(
    db,
    orgId,
    messages.map(message => message.recipient)
  );

  return stops.map(stop => {
    const { task, expectation } = stop;
    const contact = contacts.get(task.id);
    const kept = keptSlot(stop);
    const offer = {
      taskId: task.id,
      title: task.title,
      clientName: task.clientName,
      address: task.address,
      reference: task.reference,
      driverId: task.driverId,
      toldSlot: task.toldSlot,
      recipient: contact?.recipient ?? null,
      byText: contact?.byText ?? false,
      slot:
        kept ?? (expectation ? chooseSlot(task, expectation, slotMin) : null),
      arrivalAt: expectation ? toIso(expectation.arrivalMs) : null,
      missesWindow: !!expectation && expectation.arrivalMs > bookedByMs(task),
      mailStatus: (kept && statuses.get(task.id)) ?? null,
    };
    return { ...offer, standing: standingOf(offer, optedOut) };
  });
}

// Which message a task's client is due, and where it goes.
import {
  addDays,
  dateIn,
  HOUR_MS,
  isMistake,
  MESSAGE_SWITCHES,
  phoneNumbersIn,
  type MessageKind,
  type Moment,
  type Task,
  type TaskState,
} from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import type { RecordedChange } from '../rows/eventRows';
import { readOrganisation } from '../rows/organisationRows';
import type { TaskRow } from '../rows/taskRows';
import { queueMails } from './outgoing';

/** Neither an internal number nor one with an extension. */
const TAKES_TEXTS = /^\+?\d{7,15}$/;

/** By mail where there is an address, since texts cost money. */
export function contactOf(
  { clientEmail, clientPhone }: Task | TaskRow,
  canText: boolean
) {
  if (clientEmail) return { recipient: clientEmail, byText: false };
  if (!canText || !clientPhone) return null;
  const number = phoneNumbersIn(clientPhone).find(({ dialled }) =>
    TAKES_TEXTS.test(dialled)
  );
  return number ? { recipient: number.dialled, byText: true } : null;
}

/** Each kind of message goes once for this: the slot that was told for the task's date, or else the date. */
export const occasionOf = ({ date, toldSlot }: Task | TaskRow) =>
  toldSlot?.date === date ? toldSlot.toldAt : date;

/** What to queue, which is nothing for a client who cannot be reached. */
export function messageTo(
  task: Task | TaskRow,
  kind: MessageKind,
  canText: boolean
) {
  const contact = contactOf(task, canText);
  return contact
    ? [{ ...contact, kind, taskId: task.id, occasion: occasionOf(task) }]
    : [];
}

/** The message that tells of each state, and for how many hours after the tap that is worth telling. */
const MESSAGE_OF_STATE: Partial<
  Record<TaskState, { kind: keyof typeof MESSAGE_SWITCHES; hours: number }>
> = {
  en_route: { kind: 'on_the_way', hours: 1 },
  completed: { kind: 'done', hours: 3 },
  failed: { kind: 'missed', hours: 12 },
};

/** The kind of message that the task's last step still calls for, if any. */
export function messageDueFor(task: TaskRow, nowMs: number) {
  const message = MESSAGE_OF_STATE[task.state];
  if (!message || isMistake(task)) return null;
  return nowMs - task.stateAt.getTime() < message.hours * HOUR_MS
    ? message.kind
    : null;
}

/** A driver may work past midnight, but an office that closes an earlier day's tasks is only tidying up. */
function isCurrent(
  { event, task }: RecordedChange,
  { nowMs, timezone }: Moment
) {
  return task.date >= addDays(dateIn(nowMs, timezone), event.byDriver ? -1 : 0);
}

/** Only the state in which a change leaves a task is told, so steps that an offline phone sends together make one message. */
export async function queueStepMessages(
  change: OrgChange,
  record: RecordedChange[]
) {
  const { tx, orgId, now, canText } = change;
  const steps = record.filter(
    ({ event, task }) =>
      !event.recorded &&
      event.fromState !== event.toState &&
      event.toState === task.state &&
      MESSAGE_OF_STATE[task.state] &&
      contactOf(task, canText)
  );
  if (steps.length === 0) return;
  const organisation = await readOrganisation(tx, orgId);
  const moment = { timezone: organisation.timezone, nowMs: now.getTime() };
  const tasks = new Set(
    steps.filter(step => isCurrent(step, moment)).map(({ task }) => task)
  );
  await queueMails(
    change,
    [...tasks].flatMap(task => {
      const kind = messageDueFor(task, moment.nowMs);
      return kind && organisation[MESSAGE_SWITCHES[kind]]
        ? messageTo(task, kind, canText)
        : [];
    })
  );
}

// The fields of a task that a driver can see, and how a change to each is told.
import {
  clockTimeIn,
  formatCount,
  formatDate,
  formatDuration,
  formatWindow,
  taskFieldsSchema,
  type Task,
  type TaskFields,
} from '@vanward/shared';
import { isEqual } from '../../helpers/differences';
import { typeLabels } from '../../helpers/words/taskTypes';

type Field = keyof TaskFields | 'clientNote';

export interface TaskEdit {
  was: Task;
  task: Task;
  /** What the driver knows the stop by. */
  stop: string;
  zone: string;
}

/** Every other field that a dispatcher can set is announced, so a new one needs no line here. */
const UNSEEN_FIELDS: Field[] = [
  'driverId',
  'locked',
  'skills',
  'pinSource',
  'clientEmail',
  'metadata',
  'clientId',
  'outsideHours',
];

export const VISIBLE_FIELDS = (
  [...Object.keys(taskFieldsSchema.shape), 'clientNote'] as Field[]
).filter(field => !UNSEEN_FIELDS.includes(field));

const pinMoved = ({ was, task, stop }: TaskEdit) =>
  task.address === was.address ? `Pin moved: ${stop}` : null;

function newWindow({ was, task, stop, zone }: TaskEdit) {
  const window = formatWindow(task, zone);
  if (window === formatWindow(was, zone) && task.date !== was.date) return null;
  return window
    ? `New time for ${stop}: ${window}`
    : `Now at any time: ${stop}`;
}

const detailsChanged = ({ stop }: TaskEdit) => `Details changed: ${stop}`;

/** These show on a locked screen too, so none quotes a phone number or a note. */
const SENTENCES: Partial<Record<Field, (edit: TaskEdit) => string | null>> = {
  title: ({ was, task }) => `${was.title} is now called ${task.title}`,
  type: ({ task, stop }) => `New type for ${stop}: ${typeLabels()[task.type]}`,
  address: ({ task, stop }) => `New address for ${stop}: ${task.address}`,
  lat: pinMoved,
  lng: pinMoved,
  date: ({ task, stop }) => `Moved to ${formatDate(task.date)}: ${stop}`,
  windowStart: newWindow,
  windowEnd: newWindow,
  secondWindowStart: newWindow,
  secondWindowEnd: newWindow,
  priority: ({ task, stop }) =>
    task.priority === 'urgent'
      ? `Now urgent: ${stop}`
      : `No longer urgent: ${stop}`,
  durationMin: ({ task, stop }) =>
    task.durationTyped
      ? `New duration for ${stop}: ${formatDuration(task.durationMin * 60)}`
      : null,
  load: ({ task, stop }) => `New load for ${stop}: ${formatCount(task.load)}`,
  weight: ({ stop }) => `Weight changed: ${stop}`,
  readyAt: ({ was, task, stop, zone }) => {
    if (task.date !== was.date) return null;
    return task.readyAt
      ? `Goods ready from ${clockTimeIn(task.readyAt, zone)}: ${stop}`
      : `Goods are ready: ${stop}`;
  },
  notes: ({ stop }) => `Notes changed: ${stop}`,
  clientNote: ({ task, stop }) =>
    task.clientNote
      ? `Note from the client: ${stop}`
      : `The client withdrew their note: ${stop}`,
  reference: ({ task, stop }) =>
    task.reference
      ? `New reference for ${stop}: ${task.reference}`
      : `Reference removed: ${stop}`,
  clientName: ({ task, stop }) =>
    task.clientName
      ? `New client for ${stop}: ${task.clientName}`
      : `Client removed: ${stop}`,
  clientPhone: ({ stop }) => `Phone number changed: ${stop}`,
  items: ({ stop }) => `Items changed: ${stop}`,
  amountDue: ({ task, stop }) =>
    task.amountDue
      ? `New amount to collect: ${stop}`
      : `Nothing to collect any more: ${stop}`,
  photoRequired: ({ task, stop }) =>
    task.photoRequired
      ? `Now needs a photo: ${stop}`
      : `No longer needs a photo: ${stop}`,
  scanRequired: ({ task, stop }) =>
    task.scanRequired
      ? `Now needs scanning: ${stop}`
      : `No longer needs scanning: ${stop}`,
  checklistId: ({ stop }) => `Checklist changed: ${stop}`,
  signatureRequired: ({ task, stop }) =>
    task.signatureRequired
      ? `Now needs a signature: ${stop}`
      : `No longer needs a signature: ${stop}`,
};

/** Fields that share a sentence share a line, under the first one's name. */
export function describeEdit(edit: TaskEdit) {
  const { was, task } = edit;
  const lines = new Map<Field, string>();
  for (const field of VISIBLE_FIELDS) {
    // A task stored by an earlier release lacks the newer fields, which is no change.
    if (!(field in was) || isEqual(was[field], task[field])) continue;
    const sentence = SENTENCES[field];
    const text = (sentence ?? detailsChanged)(edit);
    const first = VISIBLE_FIELDS.find(other => SENTENCES[other] === sentence);
    if (text) lines.set(first ?? field, text);
  }
  if (was.standingNote !== task.standingNote)
    lines.set('notes', SENTENCES.notes!(edit)!);
  return Array.from(lines, ([topic, text]) => ({ topic, text }));
}

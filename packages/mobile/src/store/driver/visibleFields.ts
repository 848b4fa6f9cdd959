// The fields of a task that a driver can see, and how a change to each is told.
import {
  formatCount,
  formatDate,
  formatDuration,
  formatTime,
  formatWindow,
  t,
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
  task.address === was.address ? t('Pin moved: {task}', { task: stop }) : null;

function newWindow({ was, task, stop, zone }: TaskEdit) {
  const window = formatWindow(task, zone);
  if (window === formatWindow(was, zone) && task.date !== was.date) return null;
  return window
    ? t('New time for {task}: {window}', { task: stop, window })
    : t('Now at any time: {task}', { task: stop });
}

const detailsChanged = ({ stop }: TaskEdit) =>
  t('Details changed: {task}', { task: stop });

/** These show on a locked screen too, so none quotes a phone number or a note. */
const SENTENCES: Partial<Record<Field, (edit: TaskEdit) => string | null>> = {
  title: ({ was, task }) =>
    t('{oldTitle} is now called {newTitle}', {
      oldTitle: was.title,
      newTitle: task.title,
    }),
  type: ({ task, stop }) =>
    t('New type for {task}: {type}', {
      task: stop,
      type: typeLabels()[task.type],
    }),
  address: ({ task, stop }) =>
    t('New address for {task}: {address}', {
      task: stop,
      address: task.address,
    }),
  lat: pinMoved,
  lng: pinMoved,
  date: ({ task, stop }) =>
    t('Moved to {date}: {task}', { date: formatDate(task.date), task: stop }),
  windowStart: newWindow,
  windowEnd: newWindow,
  secondWindowStart: newWindow,
  secondWindowEnd: newWindow,
  priority: ({ task, stop }) =>
    task.priority === 'urgent'
      ? t('Now urgent: {task}', { task: stop })
      : t('No longer urgent: {task}', { task: stop }),
  durationMin: ({ task, stop }) =>
    task.durationTyped
      ? t('New duration for {task}: {duration}', {
          task: stop,
          duration: formatDuration(task.durationMin * 60),
        })
      : null,
  load: ({ task, stop }) =>
    t('New load for {task}: {load}', {
      task: stop,
      load: formatCount(task.load),
    }),
  weight: ({ stop }) => t('Weight changed: {task}', { task: stop }),
  readyAt: ({ was, task, stop, zone }) => {
    if (task.date !== was.date) return null;
    return task.readyAt
      ? t('Goods ready from {time}: {task}', {
          time: formatTime(task.readyAt, zone),
          task: stop,
        })
      : t('Goods are ready: {task}', { task: stop });
  },
  notes: ({ stop }) => t('Notes changed: {task}', { task: stop }),
  clientNote: ({ task, stop }) =>
    task.clientNote
      ? t('Note from the client: {task}', { task: stop })
      : t('The client withdrew their note: {task}', { task: stop }),
  reference: ({ task, stop }) =>
    task.reference
      ? t('New reference for {task}: {reference}', {
          task: stop,
          reference: task.reference,
        })
      : t('Reference removed: {task}', { task: stop }),
  clientName: ({ task, stop }) =>
    task.clientName
      ? t('New client for {task}: {name}', {
          task: stop,
          name: task.clientName,
        })
      : t('Client removed: {task}', { task: stop }),
  clientPhone: ({ stop }) => t('Phone number changed: {task}', { task: stop }),
  items: ({ stop }) => t('Items changed: {task}', { task: stop }),
  amountDue: ({ task, stop }) =>
    task.amountDue
      ? t('New amount to collect: {task}', { task: stop })
      : t('Nothing to collect any more: {task}', { task: stop }),
  photoRequired: ({ task, stop }) =>
    task.photoRequired
      ? t('Now needs a photo: {task}', { task: stop })
      : t('No longer needs a photo: {task}', { task: stop }),
  scanRequired: ({ task, stop }) =>
    task.scanRequired
      ? t('Now needs scanning: {task}', { task: stop })
      : t('No longer needs scanning: {task}', { task: stop }),
  checklistId: ({ stop }) => t('Checklist changed: {task}', { task: stop }),
  signatureRequired: ({ task, stop }) =>
    task.signatureRequired
      ? t('Now needs a signature: {task}', { task: stop })
      : t('No longer needs a signature: {task}', { task: stop }),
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

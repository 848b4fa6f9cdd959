// How tasks are named in the dispatcher's messages.
import {
  plural,
  slotValues,
  type Task,
  type TaskFlag,
  type ToldSlot,
} from '@vanward/shared';

const FLAG_LABELS: Record<TaskFlag, string> = {
  completed_after_cancel: 'Completed after it was cancelled',
  completed_after_reassign: 'Completed after it was reassigned',
  completed_after_fail: 'Completed after it was marked failed',
  signature_missing: 'Completed without the required signature',
  pickup_missed: 'Its pickup failed or was cancelled',
  completed_before_pickup: 'Completed before its pickup',
  failed_after_reassign: 'An earlier driver could not do it',
  items_short: 'Some items did not change hands',
  amount_differs: 'The amount collected is not the amount due',
  scan_missing: 'Completed without a required scan',
  checklist_missing: 'Completed without its checklist',
  photo_missing: 'A required photo is missing',
  mistake: 'Completed by mistake',
  poor_rating: 'The client gave a poor rating',
  office_overruled: 'The driver’s own record replaced the office’s',
};

/** A newer server may raise a flag that this app has no words for. */
export const describeFlag = (flag: TaskFlag) =>
  FLAG_LABELS[flag] ?? 'Needs a second look';

const LONGEST_NAME = 40;

/** A long title would crowd the rest out of a message. */
export function shortTitle({ title }: Pick<Task, 'title'>) {
  const letters = [...title];
  return letters.length > LONGEST_NAME
    ? `${letters.slice(0, LONGEST_NAME).join('').trimEnd()}…`
    : title;
}

/** Picks the sentence that names one task by its title, or several by their count. */
export const aboutTasks = (
  tasks: readonly Task[],
  { one, other }: Record<'one' | 'other', (value: string) => string>
) =>
  plural(tasks.length, {
    one: tasks[0] ? one(shortTitle(tasks[0])) : '',
    other,
  });

/** Asked before a started task gets another driver or day, which returns it to assigned. */
export const underWayQuestion = (tasks: readonly Task[]) => ({
  title: 'Move work that is under way?',
  message: aboutTasks(tasks, {
    one: title =>
      `The driver has started “${title}”. Once it is moved, it must be started again.`,
    other: count =>
      `${count} tasks have been started. Once they are moved, they must be started again.`,
  }),
  confirmLabel: 'Move',
});

/** The subtitle of a sheet about some tasks. */
export const forTasks = (tasks: readonly Task[]) =>
  aboutTasks(tasks, {
    one: title => `For “${title}”`,
    other: count => `For ${count} tasks`,
  });

/** Said of a linked task, about its other half. */
export const describeOtherHalf = ({ type, address }: Task) =>
  type === 'pickup'
    ? `From the pickup at ${address}`
    : `For the drop at ${address}`;

export function describeToldSlot(told: ToldSlot, timezone: string) {
  if (told.undelivered) return 'Their slot did not reach them';
  const { date, slot } = slotValues(told, timezone);
  return `Was told ${date}, ${slot}`;
}

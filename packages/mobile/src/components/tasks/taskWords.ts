// How tasks are named in the dispatcher's messages.
import {
  slotValues,
  t,
  type Task,
  type TaskFlag,
  type ToldSlot,
} from '@vanward/shared';

const flagLabels = (): Record<TaskFlag, string> => ({
  completed_after_cancel: t('Completed after it was cancelled'),
  completed_after_reassign: t('Completed after it was reassigned'),
  completed_after_fail: t('Completed after it was marked failed'),
  signature_missing: t('Completed without the required signature'),
  pickup_missed: t('Its pickup failed or was cancelled'),
  completed_before_pickup: t('Completed before its pickup'),
  cancelled_after_pickup: t('Cancelled although its goods were picked up'),
  failed_after_reassign: t('An earlier driver could not do it'),
  items_short: t('Some items did not change hands'),
  amount_differs: t('The amount collected is not the amount due'),
  scan_missing: t('Completed without a required scan'),
  checklist_missing: t('Completed without its checklist'),
  photo_missing: t('A required photo is missing'),
  mistake: t('Completed by mistake'),
  poor_rating: t('The client gave a poor rating'),
  office_overruled: t('The driver’s own record replaced the office’s'),
});

/** A newer server may raise a flag that this app has no words for. */
export const describeFlag = (flag: TaskFlag) =>
  flagLabels()[flag] ?? t('Needs a second look');

const LONGEST_NAME = 40;

/** A long title would crowd the rest out of a message. */
export function shortTitle({ title }: Pick<Task, 'title'>) {
  const letters = [...title];
  return letters.length > LONGEST_NAME
    ? `${letters.slice(0, LONGEST_NAME).join('').trimEnd()}…`
    : title;
}

/** For a message that names one task by its title, or several by their count. */
export const firstTitle = ([first]: readonly Task[]) =>
  first ? shortTitle(first) : '';

/** Asked before a started task gets another driver or day, which returns it to assigned. */
export const underWayQuestion = (tasks: readonly Task[]) => ({
  title: t('Move work that is under way?'),
  message: t(
    '{count, plural, =1 {The driver has started “{task}”. Once it is moved, it must be started again.} other {# tasks have been started. Once they are moved, they must be started again.}}',
    { count: tasks.length, task: firstTitle(tasks) }
  ),
  confirmLabel: t('Move', { context: 'verb' }),
});

/** The subtitle of a sheet about some tasks. */
export const forTasks = (tasks: readonly Task[]) =>
  t('{count, plural, =1 {For “{task}”} other {For # tasks}}', {
    count: tasks.length,
    task: firstTitle(tasks),
  });

/** Said of a linked task, about its other half. */
export const describeOtherHalf = ({ type, address }: Task) =>
  type === 'pickup'
    ? t('From the pickup at {address}', { address })
    : t('For the drop at {address}', { address });

export function describeToldSlot(told: ToldSlot, timezone: string) {
  if (told.undelivered) return t('Their slot did not reach them');
  const { date, slot } = slotValues(told, timezone);
  return t('Was told {date}, {slot}', { date, slot });
}

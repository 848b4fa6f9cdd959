// How tasks are named in the dispatcher's messages.
import {
  addDays,
  countOf,
  formatDate,
  type Task,
  type TaskFlag,
} from '@vanward/shared';

const FLAG_LABELS: Record<TaskFlag, string> = {
  completed_after_cancel: 'Completed after it was cancelled',
  completed_after_reassign: 'Completed after it was reassigned',
  completed_after_fail: 'Completed after it was marked failed',
  signature_missing: 'Completed without the required signature',
  failed_after_reassign: 'An earlier driver could not do it',
};

/** A newer server may raise a flag that this app has no words for. */
export const describeFlag = (flag: TaskFlag) =>
  FLAG_LABELS[flag] ?? 'Needs a second look';

const LONGEST_NAME = 40;

/** A long title would crowd the rest out of a message. */
function shortened(title = '') {
  const letters = [...title];
  return letters.length > LONGEST_NAME
    ? `${letters.slice(0, LONGEST_NAME).join('').trimEnd()}…`
    : title;
}

export const nameTasks = (tasks: readonly Task[]) =>
  tasks.length === 1
    ? `“${shortened(tasks[0]?.title)}”`
    : countOf(tasks.length, 'task');

/** The day to which unfinished work goes: the next one, but never one that is over. */
export function dayAfter(date: string, today: string) {
  if (date < today) return { date: today, name: 'today' };
  const next = addDays(date, 1);
  return { date: next, name: date === today ? 'tomorrow' : formatDate(next) };
}

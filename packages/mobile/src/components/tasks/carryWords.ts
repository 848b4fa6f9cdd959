// Where unfinished work is carried to, and how that is put.
import { addDays, formatDate, t, type Task } from '@vanward/shared';
import type { TaskActions } from './taskActions';
import { firstTitle } from './taskWords';

/** The next working day, but never one that is over. */
export function carryTarget(
  from: string,
  { today, workDayFrom }: Pick<TaskActions, 'today' | 'workDayFrom'>
) {
  const date = workDayFrom(from < today ? today : addDays(from, 1));
  if (date === today) {
    return {
      date,
      labels: {
        chosen: t('Carry to today'),
        unfinished: t('Carry unfinished to today'),
      },
      summarise: (tasks: readonly Task[]) =>
        t(
          '{count, plural, =1 {Carried “{task}” to today} other {Carried # tasks to today}}',
          { count: tasks.length, task: firstTitle(tasks) }
        ),
    };
  }
  if (date === addDays(today, 1)) {
    return {
      date,
      labels: {
        chosen: t('Carry to tomorrow'),
        unfinished: t('Carry unfinished to tomorrow'),
      },
      summarise: (tasks: readonly Task[]) =>
        t(
          '{count, plural, =1 {Carried “{task}” to tomorrow} other {Carried # tasks to tomorrow}}',
          { count: tasks.length, task: firstTitle(tasks) }
        ),
    };
  }
  const day = formatDate(date);
  return {
    date,
    labels: {
      chosen: t('Carry to {date}', { date: day }),
      unfinished: t('Carry unfinished to {date}', { date: day }),
    },
    summarise: (tasks: readonly Task[]) =>
      t(
        '{count, plural, =1 {Carried “{task}” to {date}} other {Carried # tasks to {date}}}',
        { count: tasks.length, task: firstTitle(tasks), date: day }
      ),
  };
}

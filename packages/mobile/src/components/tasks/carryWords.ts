// Where unfinished work is carried to, and how that is put.
import { addDays, formatDate, type Task } from '@vanward/shared';
import { aboutTasks } from './taskWords';

/** The next day, but never one that is over. */
export function carryTarget(from: string, today: string) {
  if (from < today) {
    return {
      date: today,
      labels: {
        chosen: 'Carry to today',
        unfinished: 'Carry unfinished to today',
      },
      summarise: (tasks: readonly Task[]) =>
        aboutTasks(tasks, {
          one: title => `Carried “${title}” to today`,
          other: count => `Carried ${count} tasks to today`,
        }),
    };
  }
  const date = addDays(from, 1);
  if (from === today) {
    return {
      date,
      labels: {
        chosen: 'Carry to tomorrow',
        unfinished: 'Carry unfinished to tomorrow',
      },
      summarise: (tasks: readonly Task[]) =>
        aboutTasks(tasks, {
          one: title => `Carried “${title}” to tomorrow`,
          other: count => `Carried ${count} tasks to tomorrow`,
        }),
    };
  }
  const day = formatDate(date);
  return {
    date,
    labels: {
      chosen: `Carry to ${day}`,
      unfinished: `Carry unfinished to ${day}`,
    },
    summarise: (tasks: readonly Task[]) =>
      aboutTasks(tasks, {
        one: title => `Carried “${title}” to ${day}`,
        other: count => `Carried ${count} tasks to ${day}`,
      }),
  };
}

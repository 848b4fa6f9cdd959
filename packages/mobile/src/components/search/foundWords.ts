// What a caller wants to know of a task that was found: when it happened, or when it will.
import {
  dateIn,
  formatDue,
  formatTime,
  t,
  type ExpectedTime,
  type Task,
} from '@vanward/shared';
import { nameDay } from '../../helpers/words/nameDay';

const HAS_HAPPENED: Task['state'][] = [
  'arrived',
  'loading',
  'completed',
  'failed',
];

export function describeTiming(
  task: Task,
  expected: ExpectedTime | undefined,
  today: string,
  timezone: string
) {
  const dayOf = (instant: string) => nameDay(dateIn(instant, timezone), today);
  if (HAS_HAPPENED.includes(task.state)) {
    const time = formatTime(task.stateAt, timezone);
    return { day: dayOf(task.stateAt), time: t('At {time}', { time }) };
  }
  if (task.state === 'cancelled') return { day: nameDay(task.date, today) };

  const due = formatDue(task, timezone);
  if (!expected) return { day: nameDay(task.date, today), due };
  const { expectedAt, late } = expected;
  const time = formatTime(expectedAt, timezone);
  return {
    day: dayOf(expectedAt),
    due,
    late,
    time: late
      ? t('Late, expected {time}', { time })
      : t('Expected {time}', { time }),
  };
}

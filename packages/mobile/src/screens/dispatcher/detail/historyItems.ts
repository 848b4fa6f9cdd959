// A task's history in words, in the order in which it happened.
import {
  clockTimeIn,
  dateIn,
  formatDate,
  formatDuration,
  isActive,
  MINUTE_MS,
  STATE_LABELS,
  toMillis,
  type TaskDetail,
  type TaskEvent,
} from '@vanward/shared';
import type { TimelineItem } from '../../../components/ui';
import { STATE_TONES } from '../../../theme/stateTones';

/** A step that took longer than this to arrive was held up on the phone. */
const PROMPT_MS = 2 * MINUTE_MS;

const nameStep = ({ fromState, toState }: TaskEvent) =>
  toState === 'assigned' && isActive(fromState)
    ? 'Back to assigned'
    : STATE_LABELS[toState];

function describeStep(event: TaskEvent) {
  const delayMs = toMillis(event.receivedAt) - toMillis(event.at);
  return [
    `By ${event.memberName}`,
    event.reason && `“${event.reason}”`,
    delayMs > PROMPT_MS &&
      `Sent from the phone ${formatDuration(delayMs / 1000)} later`,
    event.recorded && 'Kept on record only; it did not change the task’s state',
  ]
    .filter(Boolean)
    .join('\n');
}

export function historyItems(
  task: Pick<TaskDetail, 'createdAt' | 'date' | 'events'>,
  timezone: string
): TimelineItem[] {
  function timeOf(at: string) {
    const date = dateIn(at, timezone);
    const time = clockTimeIn(at, timezone);
    return date === task.date ? time : `${formatDate(date)}, ${time}`;
  }

  // A phone's taps may arrive after what a dispatcher did later.
  const steps = [...task.events]
    .sort((a, b) => toMillis(a.at) - toMillis(b.at))
    .map((event): TimelineItem => ({
      key: event.id,
      title: nameStep(event),
      detail: describeStep(event),
      time: timeOf(event.at),
      tone: STATE_TONES[event.toState],
      faint: event.recorded,
    }));

  return [
    {
      key: 'created',
      title: 'Created',
      time: timeOf(task.createdAt),
      tone: 'neutral',
    },
    ...steps,
  ];
}

// A group of left-out stops and its remedy, in words.
import {
  formatCount,
  plural,
  type Adjustment,
  type LeftOutGroup,
} from '@vanward/shared';

/** By the kinds of change, in alphabetical order. */
const LABELS: Record<string, string> = {
  '': 'Add to the plan',
  call_in: 'Call in',
  capacity: 'Raise the capacity',
  'capacity weight': 'Raise the limits',
  hours: 'Extend hours',
  'hours longest_day': 'Extend hours',
  'hours reloads': 'Allow reloads and extend hours',
  'hours window': 'Extend hours and windows',
  longest_day: 'Allow a longer day',
  outside_hours: 'Go outside opening hours',
  ready: 'Have the goods ready sooner',
  reloads: 'Allow reloads',
  skills: 'Allow it for this day',
  weight: 'Raise the weight limit',
  window: 'Extend windows',
};

export function remedyLabel(adjustments: Adjustment[]) {
  const kinds = [...new Set(adjustments.map(({ kind }) => kind))].sort();
  return LABELS[kinds.join(' ')] ?? 'Make these changes';
}

export function describeGroupSize({ taskIds, remedy }: LeftOutGroup) {
  if (remedy && remedy.stopCount < taskIds.length)
    return `${formatCount(taskIds.length)} tasks, of which this puts in ${formatCount(remedy.stopCount)}`;
  return plural(taskIds.length, {
    one: '1 task',
    other: count => `${count} tasks`,
  });
}

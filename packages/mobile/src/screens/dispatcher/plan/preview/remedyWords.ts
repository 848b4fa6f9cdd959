// A group of left-out stops and its remedy, in words.
import { t, type Adjustment, type LeftOutGroup } from '@vanward/shared';

/** By the kinds of change, in alphabetical order. */
const remedyLabels = (): Record<string, string> => ({
  '': t('Add to the plan'),
  call_in: t('Call in'),
  capacity: t('Raise the capacity'),
  'capacity weight': t('Raise the limits'),
  hours: t('Extend hours'),
  'hours longest_day': t('Extend hours'),
  'hours reloads': t('Allow reloads and extend hours'),
  'hours window': t('Extend hours and windows'),
  longest_day: t('Allow a longer day'),
  outside_hours: t('Go outside opening hours'),
  ready: t('Have the goods ready sooner'),
  reloads: t('Allow reloads'),
  skills: t('Allow it for this day'),
  weight: t('Raise the weight limit'),
  window: t('Extend windows'),
});

export function remedyLabel(adjustments: Adjustment[]) {
  const kinds = [...new Set(adjustments.map(({ kind }) => kind))].sort();
  return remedyLabels()[kinds.join(' ')] ?? t('Make these changes');
}

export function describeGroupSize({ taskIds, remedy }: LeftOutGroup) {
  if (remedy && remedy.stopCount < taskIds.length)
    return t(
      '{count, plural, one {# task, of which this puts in {added, number}} other {# tasks, of which this puts in {added, number}}}',
      { count: taskIds.length, added: remedy.stopCount }
    );
  return t('{count, plural, one {# task} other {# tasks}}', {
    count: taskIds.length,
  });
}

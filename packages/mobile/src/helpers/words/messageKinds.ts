// The messages to clients, and the widths of slots, in words.
import { formatDuration, t, type MessageKind } from '@vanward/shared';

export const messageWords = (): Record<
  MessageKind,
  { title: string; when: string }
> => ({
  slot: { title: t('Time slot'), when: t('When you press Tell clients') },
  on_the_way: {
    title: t('On the way'),
    when: t('When the driver presses Start'),
  },
  running_late: {
    title: t('Running late'),
    when: t('When a van falls behind'),
  },
  done: {
    title: t('Done', { context: 'state' }),
    when: t('When the task is completed'),
  },
  missed: { title: t('Missed'), when: t('When the task fails') },
});

/** The usual widths, and the firm's own if it was set to another through the API. */
export const slotWidthOptions = (slotMin: number) =>
  [...new Set([30, 60, 120, 180, 240, slotMin])]
    .sort((a, b) => a - b)
    .map(value => ({ value, label: formatDuration(value * 60) }));

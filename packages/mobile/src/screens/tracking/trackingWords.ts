// A task's progress in a client's words.
import {
  dateIn,
  formatDate,
  formatDateTime,
  formatSlot,
  formatTime,
  hasTwelveHourClock,
  MINUTE_MS,
  t,
  toMillis,
  type TaskState,
  type Tracking,
} from '@vanward/shared';
import type { Tone } from '../../theme/themes';

export const workTitles = () => ({
  delivery: t('Your delivery'),
  pickup: t('Your pickup'),
  service: t('Your visit'),
});

const doneWords = () => ({
  delivery: t('Delivered'),
  pickup: t('Collected', { context: 'goods' }),
  service: t('Work done'),
});

const notDoneWords = () => ({
  delivery: t('Not delivered'),
  pickup: t('Not collected', { context: 'goods' }),
  service: t('Work not done'),
});

const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');
const unbrokenDate = (date: string) => unbroken(formatDate(date));

function expectation(tracking: Tracking, nowMs: number) {
  const { expected, slot, date, timezone } = tracking;
  const span = expected ?? slot;
  if (!span || toMillis(span.end) < nowMs - MINUTE_MS)
    return t('Booked for {date}', { date: unbrokenDate(date) });
  const day = dateIn(span.start, timezone);
  // A word joiner keeps the two times on one line, which has no room for both AM and PM.
  const dash = hasTwelveHourClock() ? '–' : '–\u2060';
  const times = unbroken(formatSlot(span, timezone)).replace('–', dash);
  return day > dateIn(nowMs, timezone)
    ? `${unbrokenDate(day)}, ${times}`
    : t('Today, {times}', { times });
}

function placeInQueue(
  { stopsBefore, slot, date, timezone }: Tracking,
  nowMs: number
) {
  if (stopsBefore === null && !slot)
    return t('A time will show here once a driver is chosen.');
  if (stopsBefore === null || date > dateIn(nowMs, timezone))
    return slot
      ? t('This narrows on the day, as your driver gets closer.')
      : t('This is our present plan, and may still change.');
  return stopsBefore === 0
    ? t('Yours is the next stop.')
    : t(
        '{count, plural, one {# stop before yours.} other {# stops before yours.}}',
        { count: stopsBefore }
      );
}

export function describeTracking(tracking: Tracking, nowMs: number) {
  const since = formatDateTime(tracking.stateAt, tracking.timezone);
  const firm = tracking.organisationName;
  const contact = t('Please contact {firm}.', { firm });
  if (tracking.missed) {
    return {
      headline: t('This visit was missed'),
      detail: t(
        'It was booked for {date}. If {firm} books another day, it will show here.',
        { date: unbrokenDate(tracking.date), firm }
      ),
    };
  }
  switch (tracking.state) {
    case 'unassigned':
    case 'assigned':
      return {
        headline: expectation(tracking, nowMs),
        detail: placeInQueue(tracking, nowMs),
      };
    case 'en_route':
      return {
        headline: tracking.arrivalAt
          ? t('Arriving about {time}', {
              time: formatTime(tracking.arrivalAt, tracking.timezone),
            })
          : t('Coming to you next'),
        detail: t('Your driver is on the way.'),
      };
    case 'arrived':
    case 'loading':
      return {
        headline: t('Your driver has arrived'),
        detail: t('They are at the address now.'),
      };
    case 'completed':
      return { headline: doneWords()[tracking.type], detail: since };
    case 'failed':
      return {
        headline: notDoneWords()[tracking.type],
        detail: `${since}. ${contact}`,
      };
    case 'cancelled':
      return { headline: t('Cancelled'), detail: contact };
  }
}

const STAGE_OF: Partial<Record<TaskState, number>> = {
  unassigned: 0,
  assigned: 0,
  en_route: 1,
  arrived: 2,
  loading: 2,
  completed: 3,
};

/** Null for a task that failed, or was cancelled or missed. */
export function progressOf({ state, type, missed }: Tracking) {
  const reached = STAGE_OF[state];
  if (reached === undefined || missed) return null;
  const tone: Tone = state === 'completed' ? 'success' : 'info';
  return {
    stages: [
      t('Booked'),
      t('On the way'),
      t('Arrived', { context: 'driver' }),
      doneWords()[type],
    ],
    reached,
    tone,
  };
}

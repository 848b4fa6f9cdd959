// A task's progress in a client's words.
import {
  clockTimeIn,
  dateIn,
  formatDate,
  formatDateTime,
  formatSlot,
  MINUTE_MS,
  plural,
  toMillis,
  type TaskState,
  type Tracking,
} from '@vanward/shared';
import type { Tone } from '../../theme/themes';

export const WORK = {
  delivery: 'Your delivery',
  pickup: 'Your pickup',
  service: 'Your visit',
};

const DONE = {
  delivery: 'Delivered',
  pickup: 'Collected',
  service: 'Work done',
};

const NOT_DONE = {
  delivery: 'Not delivered',
  pickup: 'Not collected',
  service: 'Work not done',
};

const unbrokenDate = (date: string) =>
  formatDate(date).replaceAll(' ', '\u00a0');

function expectation(tracking: Tracking, nowMs: number) {
  const { expected, slot, date, timezone } = tracking;
  const span = expected ?? slot;
  if (!span || toMillis(span.end) < nowMs - MINUTE_MS)
    return `Booked for ${unbrokenDate(date)}`;
  const day = dateIn(span.start, timezone);
  // A word joiner keeps the two times on one line.
  const times = formatSlot(span, timezone).replace('–', '–\u2060');
  return day > dateIn(nowMs, timezone)
    ? `${unbrokenDate(day)}, ${times}`
    : `Today, ${times}`;
}

function placeInQueue(
  { stopsBefore, slot, date, timezone }: Tracking,
  nowMs: number
) {
  if (stopsBefore === null && !slot)
    return 'A time will show here once a driver is chosen.';
  if (stopsBefore === null || date > dateIn(nowMs, timezone))
    return slot
      ? 'This narrows on the day, as your driver gets closer.'
      : 'This is our present plan, and may still change.';
  return stopsBefore === 0
    ? 'Yours is the next stop.'
    : plural(stopsBefore, {
        one: '1 stop before yours.',
        other: count => `${count} stops before yours.`,
      });
}

export function describeTracking(tracking: Tracking, nowMs: number) {
  const since = formatDateTime(tracking.stateAt, tracking.timezone);
  const contact = `Please contact ${tracking.organisationName}.`;
  if (tracking.missed) {
    return {
      headline: 'This visit was missed',
      detail: `It was booked for ${unbrokenDate(tracking.date)}. If ${tracking.organisationName} books another day, it will show here.`,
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
          ? `Arriving about ${clockTimeIn(tracking.arrivalAt, tracking.timezone)}`
          : 'Coming to you next',
        detail: 'Your driver is on the way.',
      };
    case 'arrived':
    case 'loading':
      return {
        headline: 'Your driver has arrived',
        detail: 'They are at the address now.',
      };
    case 'completed':
      return { headline: DONE[tracking.type], detail: since };
    case 'failed':
      return {
        headline: NOT_DONE[tracking.type],
        detail: `${since}. ${contact}`,
      };
    case 'cancelled':
      return { headline: 'Cancelled', detail: contact };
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
    stages: ['Booked', 'On the way', 'Arrived', DONE[type]],
    reached,
    tone,
  };
}

// A task's history in words, in the order in which it happened.
import {
  dateIn,
  describeFailReason,
  formatDate,
  formatDuration,
  formatShortDistance,
  formatTime,
  isActive,
  MINUTE_MS,
  stateLabels,
  t,
  toMillis,
  type HistoryEntry,
  type Organisation,
  type TaskDetail,
} from '@vanward/shared';
import type { TimelineItem } from '../../../../components/ui';
import { STATE_TONES } from '../../../../theme/stateTones';
import { describeChanges } from './changeWords';

type NameOf = (memberId: unknown) => string | undefined;

/** A step that took longer than this to arrive was held up on the phone. */
const PROMPT_MS = 2 * MINUTE_MS;

/** A driver's own outcome is a step even where it only takes the place of the office's. */
type Entry = HistoryEntry & { isStep: boolean };

function nameAssignment(
  { changes: { driverId } }: HistoryEntry,
  nameOf: NameOf
) {
  if (!driverId) return null;
  const [from, to] = [nameOf(driverId.from), nameOf(driverId.to)];
  if (from && to)
    return t('From {formerDriver} to {driver}', {
      formerDriver: from,
      driver: to,
    });
  if (to) return t('Assigned to {driver}', { driver: to });
  return from && t('Taken from {driver}', { driver: from });
}

function nameAuthor({ via, memberName }: HistoryEntry) {
  if (!via) return t('By {member}', { member: memberName });
  if (via.kind === 'standing_order') return t('By its standing order');
  if (via.kind === 'client_list')
    return t('By {member}, in Clients', { member: memberName });
  if (via.kind === 'client') return t('By the client');
  return via.kind === 'key'
    ? t('By {sender}, through the API', { sender: via.name })
    : t('By automatic dispatch');
}

function nameEntry(entry: Entry) {
  const { created, fromState, toState, changes } = entry;
  if (created) return t('Created');
  if (changes.dispatchObstacle) return t('No driver found');
  if (changes.driverId?.from && toState === 'assigned') return t('Handed over');
  if (changes.toldSlot) return t('Slot set');
  if (changes.loaded) return t('Checked into the van');
  if (!entry.isStep && entry.reason) return t('Marked as a mistake');
  if (!entry.isStep) return t('Edited');
  return toState === 'assigned' && isActive(fromState)
    ? t('Back to assigned')
    : stateLabels()[toState];
}

function listFacts(
  entry: HistoryEntry,
  { timezone, distanceUnit, currency }: Organisation
) {
  const { reason, metresFromPin, toState } = entry;
  const { driverId: _driverId, ...changes } = entry.changes;
  const delayMs = toMillis(entry.receivedAt) - toMillis(entry.at);
  const isAtTheDoor = !['en_route', 'assigned'].includes(toState);
  return [
    ...describeChanges(changes, timezone, currency),
    reason && t('“{text}”', { text: describeFailReason(reason) }),
    isAtTheDoor &&
      metresFromPin !== null &&
      t('{distance} from the pin', {
        distance: formatShortDistance(metresFromPin, distanceUnit),
      }),
    delayMs > PROMPT_MS &&
      t('Sent from the phone {duration} later', {
        duration: formatDuration(delayMs / 1000),
      }),
    entry.recorded &&
      t('Kept on record only; it did not change the task’s state'),
  ];
}

export function historyItems(
  task: Pick<TaskDetail, 'createdAt' | 'date' | 'history' | 'events'>,
  organisation: Organisation,
  nameOf: NameOf
): TimelineItem[] {
  function timeOf(at: string) {
    const date = dateIn(at, organisation.timezone);
    const time = formatTime(at, organisation.timezone);
    return date === task.date ? time : `${formatDate(date)}, ${time}`;
  }

  // A phone's taps may arrive after what a dispatcher did later.
  const items = task.history
    .map(entry => ({
      ...entry,
      isStep: task.events.some(({ id }) => id === entry.id),
    }))
    .sort(
      (a, b) =>
        Number(b.created) - Number(a.created) || toMillis(a.at) - toMillis(b.at)
    )
    .map((entry): TimelineItem => ({
      key: entry.id,
      title: nameEntry(entry),
      detail: [
        nameAuthor(entry),
        nameAssignment(entry, nameOf),
        ...listFacts(entry, organisation),
      ]
        .filter(Boolean)
        .join('\n'),
      time: timeOf(entry.at),
      tone:
        entry.isStep || entry.changes.driverId
          ? STATE_TONES[entry.toState]
          : 'neutral',
      faint: entry.recorded,
    }));

  // Releases before 2.0.0 did not record who created a task.
  if (!task.history[0]?.created)
    items.unshift({
      key: 'created',
      title: t('Created'),
      time: timeOf(task.createdAt),
      tone: 'neutral',
    });
  return items;
}

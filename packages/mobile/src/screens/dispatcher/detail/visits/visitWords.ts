// A visit in words: when it was, its figures, and what sets it apart from the task as it now is.
import {
  clockTimeIn,
  dateIn,
  formatDate,
  formatDistance,
  formatDuration,
  formatWindow,
  hasProof,
  type DistanceUnit,
  type TaskDetail,
  type Visit,
} from '@vanward/shared';

export const timeOfVisit = (visit: Visit) =>
  visit.startedAt ?? visit.arrivedAt ?? visit.endedAt ?? '';

/** "Thu 7 Jan, 09:00–09:20". */
export function describeTimes(visit: Visit, timezone: string) {
  const from = timeOfVisit(visit);
  if (!from) return formatDate(visit.date);
  const withDay = (at: string) =>
    `${formatDate(dateIn(at, timezone))}, ${clockTimeIn(at, timezone)}`;
  const { endedAt } = visit;
  if (!endedAt || withDay(endedAt) === withDay(from)) return withDay(from);
  return dateIn(endedAt, timezone) === dateIn(from, timezone)
    ? `${withDay(from)}–${clockTimeIn(endedAt, timezone)}`
    : `${withDay(from)} – ${withDay(endedAt)}`;
}

export const describeFigures = (
  { driveSeconds, loadSeconds, distanceM }: Visit,
  unit: DistanceUnit
) =>
  [
    driveSeconds !== null && `Driving ${formatDuration(driveSeconds)}`,
    loadSeconds !== null && `Loading ${formatDuration(loadSeconds)}`,
    distanceM !== null && `Distance ${formatDistance(distanceM, unit)}`,
  ]
    .filter(Boolean)
    .join(' · ');

export function listRemarks(visit: Visit, task: TaskDetail, timezone: string) {
  const day = formatDate(visit.date);
  const window = formatWindow(visit, timezone);
  const rebooked =
    visit.date !== task.date || window !== formatWindow(task, timezone);
  const { officeReason, photoIds = [] } = visit.outcome ?? {};
  const photosAwaited = photoIds.some(
    id =>
      !task.history.some(({ changes }) => changes.photo?.from === id) &&
      !task.proofs.some(proof => proof.id === id)
  );
  return [
    visit.address !== task.address && `The address was ${visit.address} then.`,
    visit.clientName &&
      visit.clientName !== task.clientName &&
      `The client was ${visit.clientName} then.`,
    rebooked &&
      (window
        ? `It was booked for ${day}, ${window}.`
        : `It was booked for any time on ${day}.`),
    visit.byOffice && 'The office entered this, not the driver.',
    visit.state === 'completed' &&
      officeReason &&
      `The office’s reason: “${officeReason}”`,
    visit.mistakeReason &&
      `It was marked as a mistake: “${visit.mistakeReason}”`,
    photosAwaited && 'The driver’s phone has not sent its photos yet.',
    visit.recorded &&
      hasProof(visit) &&
      'It is kept on record only, and does not count as the task’s outcome.',
  ].filter(Boolean);
}

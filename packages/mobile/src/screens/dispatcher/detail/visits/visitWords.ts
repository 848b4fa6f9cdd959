// A visit in words: when it was, its figures, and what sets it apart from the task as it now is.
import {
  dateIn,
  formatDate,
  formatDistance,
  formatDuration,
  formatTime,
  formatWindow,
  hasProof,
  t,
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
    `${formatDate(dateIn(at, timezone))}, ${formatTime(at, timezone)}`;
  const { endedAt } = visit;
  if (!endedAt || withDay(endedAt) === withDay(from)) return withDay(from);
  return dateIn(endedAt, timezone) === dateIn(from, timezone)
    ? `${withDay(from)}–${formatTime(endedAt, timezone)}`
    : `${withDay(from)} – ${withDay(endedAt)}`;
}

export const describeFigures = (
  { driveSeconds, loadSeconds, distanceM }: Visit,
  unit: DistanceUnit
) =>
  [
    driveSeconds !== null &&
      t('Driving {duration}', { duration: formatDuration(driveSeconds) }),
    loadSeconds !== null &&
      t('Loading {duration}', { duration: formatDuration(loadSeconds) }),
    distanceM !== null &&
      t('Distance {distance}', { distance: formatDistance(distanceM, unit) }),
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
    visit.address !== task.address &&
      t('The address was {address} then.', { address: visit.address }),
    visit.clientName &&
      visit.clientName !== task.clientName &&
      t('The client was {client} then.', { client: visit.clientName }),
    rebooked &&
      (window
        ? t('It was booked for {date}, with this window: {window}', {
            date: day,
            window,
          })
        : t('It was booked for any time on {date}.', { date: day })),
    visit.byOffice && t('The office entered this, not the driver.'),
    visit.state === 'completed' &&
      officeReason &&
      t('The office’s reason: “{reason}”', { reason: officeReason }),
    visit.mistakeReason &&
      t('It was marked as a mistake: “{reason}”', {
        reason: visit.mistakeReason,
      }),
    photosAwaited && t('The driver’s phone has not sent its photos yet.'),
    visit.recorded &&
      hasProof(visit) &&
      t('It is kept on record only, and does not count as the task’s outcome.'),
  ].filter(Boolean);
}

// A van as it will stand once its next stops are made.
import {
  forPlanning,
  isTask,
  millisAt,
  openTimetable,
  type Moment,
} from '@vanward/shared';
import { fromDepot, situationOf, type DayStart } from '../driverDays';

/** `count` is of waiting tasks, with no reload among them. */
export function startAfter(
  start: DayStart,
  count: number,
  moment: Moment
): DayStart {
  const { day } = start;
  const [made, waiting] = [
    day.waiting.slice(0, count),
    day.waiting.slice(count),
  ];
  const place = made.findLast(isTask);
  if (!place) return start;

  const { time } = openTimetable(
    forPlanning(situationOf(day, moment)),
    day.begun
  );
  const { steps, departure } = time(day.waiting);
  const last = steps.find(
    step => step.kind === 'stop' && step.index === count - 1
  )!;
  const freeMs = millisAt(day.date, last.end);
  const departedMs = start.departedMs ?? millisAt(day.date, departure);
  return {
    day: { ...day, begun: [...day.begun, ...made], waiting },
    place,
    freeMs,
    earliestMs: freeMs,
    departedMs,
    loadedMs: start.loadedMs ?? departedMs,
    loaded:
      start.loadedMs === null
        ? fromDepot(day, waiting.filter(isTask))
        : start.loaded,
  };
}

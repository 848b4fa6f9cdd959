// What one event does to its task's visits. Pure: docs/sync.md tells the same in words.
import {
  ACTIVE_STATES,
  wasOnTime,
  WINDOW_FIELDS,
  windowsEnd,
  type ActionType,
  type Outcome,
} from '@vanward/shared';
import { defaultsOf } from '../../db/bulk';
import { visits as visitsTable } from '../../db/schema';
import type { NewEvent } from '../rows/eventRows';
import type { VisitRow } from '../rows/visitRows';
import type { Booking } from './booking';

/** An event that came from an action, with what its sender knew. */
export interface Step extends NewEvent {
  type: ActionType;
  outcome: Outcome | null;
  /** As it stood in the version that the sender had. */
  booking: Booking;
  /** When the task was taken from the driver, if they had not heard. */
  lostAt: Date | null;
}

const TIME_OF = {
  en_route: 'startedAt',
  arrived: 'arrivedAt',
  loading: 'loadingAt',
} as const;

const isUnderWay = (state: string): state is keyof typeof TIME_OF =>
  ACTIVE_STATES.some(active => active === state);

const secondsBetween = (from: Date | null, until: Date | null) =>
  from &&
  until &&
  Math.max(0, Math.round((until.getTime() - from.getTime()) / 1000));

/** Distance needs the points, so `measureVisit` adds it. */
function withFigures(visit: VisitRow): VisitRow {
  const { state, startedAt, arrivedAt, loadingAt } = visit;
  // The office knows when it recorded an outcome, and not when the work ended.
  const endedAt = visit.outcome?.officeReason ? null : visit.endedAt;
  const driveEndedAt = startedAt && (arrivedAt ?? loadingAt ?? endedAt);
  return {
    ...visit,
    driveEndedAt,
    driveSeconds: secondsBetween(startedAt, driveEndedAt),
    loadSeconds: secondsBetween(loadingAt, endedAt),
    // Putting a task back takes its Arrived back too.
    onTime:
      state === 'put_back' ? null : wasOnTime(arrivedAt, windowsEnd(visit)),
  };
}

const NEW_VISIT = {
  ...defaultsOf(visitsTable),
  state: 'en_route',
  recorded: false,
  byOffice: false,
} as const;

/** A visit that someone else ended goes on if the driver's next step shows that they had not heard. */
function visitContinuedBy(step: Step, visits: VisitRow[]) {
  if (!step.byDriver) return visits.find(visit => isUnderWay(visit.state));
  const last = visits.findLast(
    visit =>
      visit.driverId === step.memberId && (visit.startedAt || !visit.byOffice)
  );
  if (!last || step.toState === 'en_route') return undefined;
  if (isUnderWay(last.state)) return last;
  const endedByOthers = last.state === 'unfinished' || last.byOffice;
  const carriedOn =
    step.recorded ||
    step.toState === 'completed' ||
    (last.byOffice && step.toState === 'failed') ||
    (last.recorded && last.date === step.booking.date);
  return endedByOthers && carriedOn ? last : undefined;
}

/** A visit keeps the day on which it began, and the windows that held on arrival. */
function bookingAfter(visit: VisitRow, { booking }: Step): Booking {
  const kept = { ...booking, date: visit.date };
  if (visit.arrivedAt)
    for (const field of WINDOW_FIELDS) kept[field] = visit[field];
  return kept;
}

function progressOf(visit: VisitRow, step: Step): Partial<VisitRow> {
  const { toState, at, recorded } = step;
  if (toState === 'completed' || toState === 'failed') {
    const confirmsOffice = visit.byOffice && visit.state === toState;
    return {
      state: toState,
      recorded: recorded && (!confirmsOffice || visit.recorded),
      byOffice: !step.byDriver,
      endedAt: at,
      endEventId: step.id,
      signerName: step.signerName,
      failReason: toState === 'failed' ? step.reason : null,
      outcome: step.outcome,
      mistakeReason: null,
    };
  }
  if (!isUnderWay(toState))
    return visit.byOffice
      ? { endedAt: at }
      : { state: 'put_back', recorded, endedAt: at, endEventId: step.id };

  const time = { [TIME_OF[toState]]: visit[TIME_OF[toState]] ?? at };
  if (!recorded) return { ...time, state: toState, recorded, endedAt: null };
  const lostAt = visit.endedAt ?? step.lostAt;
  const endedAt = lostAt && lostAt >= at ? lostAt : null;
  return visit.byOffice
    ? { ...time, endedAt }
    : { ...time, state: 'unfinished', recorded, endedAt };
}

/** What becomes of a visit when someone else moves the task. */
function overtaken(visit: VisitRow, { byDriver, at }: NewEvent) {
  if (isUnderWay(visit.state))
    return withFigures({ ...visit, state: 'unfinished', endedAt: at });
  return visit.byOffice && byDriver
    ? { ...visit, recorded: true, mistakeReason: null }
    : visit;
}

/** Gives the task's visits after a change of state. One that is unchanged is the same object. */
export function advanceVisits(
  visits: VisitRow[],
  event: NewEvent | Step,
  task: Pick<VisitRow, 'orgId' | 'driverId'>
) {
  if ('booking' in event && event.type === 'mistake')
    return visits.map(visit =>
      visit.state === 'completed' && !visit.recorded
        ? { ...visit, recorded: true, mistakeReason: event.reason }
        : visit
    );
  const next = visits.map(visit =>
    event.recorded ? visit : overtaken(visit, event)
  );
  if (!('booking' in event) || event.toState === 'cancelled') return next;
  const visit = visitContinuedBy(event, visits) ?? {
    ...NEW_VISIT,
    ...event.booking,
    orgId: task.orgId,
    taskId: event.taskId,
    number: visits.length + 1,
    driverId: event.byDriver ? event.memberId : task.driverId,
  };
  next[visit.number - 1] = withFigures({
    ...visit,
    ...bookingAfter(visit, event),
    ...progressOf(visit, event),
  });
  return next;
}

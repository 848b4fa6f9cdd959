// A driver's day as the rows of a run sheet: its stops with their expected times, and what lies between them.
import {
  clockTimeIn,
  describeHoursOn,
  describeItem,
  forecastRoute,
  formatAmount,
  formatMoney,
  formatWindow,
  isOpen,
  STATE_LABELS,
  type ForecastStep,
  type Load,
  type Organisation,
  type Task,
} from '@vanward/shared';
import { situationOf, type DriverDay } from '../planning/driverDays';
import type { PrintedEvent, PrintedStop } from './pages/drawRunSheet';

/** An imported task's title is often its client's name, which is then said once. */
export const joined = (...parts: (string | null | false)[]) =>
  [...new Set(parts)].filter(Boolean).join(' · ');

const describeLoad = (
  { load, weight }: Load,
  { loadUnit, weightUnit }: Organisation
) =>
  joined(
    load > 0 && `Load ${formatAmount(load, loadUnit)}`,
    weight > 0 && formatAmount(weight, weightUnit)
  );

const describeOrder = (
  { items, amountDue, photoRequired }: Task,
  { currency }: Organisation
) =>
  joined(
    items.map(describeItem).join(', '),
    !!amountDue && `Collect ${formatMoney(amountDue, currency)}`,
    photoRequired && 'Photo required'
  );

function describeStop(
  task: Task,
  expectedMs: number | undefined,
  organisation: Organisation
): PrintedStop {
  const { timezone } = organisation;
  const asked = task.signatureRequired ? 'Time and signature' : 'Time';
  return {
    number: task.routeIndex! + 1,
    address: task.address,
    details: joined(
      task.title,
      task.clientName,
      task.reference,
      describeHoursOn(task)
    ),
    notes: [describeOrder(task, organisation), task.standingNote, task.notes]
      .filter(Boolean)
      .join('\n'),
    expected: expectedMs ? `About ${clockTimeIn(expectedMs, timezone)}` : '',
    window: formatWindow(task, timezone) ?? '',
    work: `${task.durationMin} min ${task.type}`,
    load: describeLoad(task, organisation),
    signOff: isOpen(task.state) ? asked : STATE_LABELS[task.state],
    needsSignature: isOpen(task.state) && task.signatureRequired,
  };
}

export function runSheetRows(
  day: DriverDay,
  organisation: Organisation,
  nowMs: number
) {
  const { timezone } = organisation;
  const { startPlace, endPlace } = day.driver;
  const forecast = forecastRoute(situationOf(day, { nowMs, timezone }));
  const event = (
    title: string,
    times: number[],
    load?: Load
  ): PrintedEvent => ({
    title: joined(title, !!load && describeLoad(load, organisation)),
    time: [...new Set(times.map(ms => clockTimeIn(ms, timezone)))].join('–'),
  });
  const unlisted = new Map(
    day.tasks
      .filter(task => task.state !== 'cancelled')
      .map(task => [task.id, task])
  );

  function rowOf(step: ForecastStep) {
    const times = [step.startMs, step.endMs];
    if (step.kind === 'break') return event('Break', times);
    if (step.kind === 'reload') return event('Reload', times, step.aboard);
    if (step.kind === 'end') return event(`End at ${endPlace?.address}`, times);
    const task = unlisted.get(step.taskId)!;
    unlisted.delete(task.id);
    const expectedMs = forecast.arrivals.get(task.id)?.atMs;
    return describeStop(task, expectedMs, organisation);
  }

  const ahead = forecast.steps.map(rowOf);
  const [first] = forecast.steps;
  if (first && startPlace && day.begun.length === 0) {
    const leavesMs = first.startMs - first.waitMs - first.driveMs;
    const title = `Leave ${startPlace.address}`;
    ahead.unshift(event(title, [leavesMs], forecast.tripLoad));
  }
  const behind = [...unlisted.values()].map(task =>
    describeStop(task, undefined, organisation)
  );
  return [...behind, ...ahead];
}

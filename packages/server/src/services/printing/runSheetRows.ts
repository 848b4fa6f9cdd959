// A driver's day as the rows of a run sheet: its stops with their expected times, and what lies between them.
import {
  describeHoursOn,
  describeItem,
  forecastRoute,
  formatDue,
  formatLoad,
  formatMoney,
  formatTime,
  isOpen,
  otherHalves,
  pairLabel,
  stateLabels,
  t,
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

function describeLoad(load: Load, organisation: Organisation) {
  const goods = formatLoad(load, organisation);
  return goods && t('Load {amount}', { amount: goods });
}

const describeNeeds = (task: Task, other: Task | undefined, timezone: string) =>
  joined(
    task.priority === 'urgent' && t('Urgent'),
    !!other && pairLabel(task, other.routeIndex! + 1),
    !!task.readyAt &&
      t('Goods ready from {time}', {
        time: formatTime(task.readyAt, timezone),
      }),
    task.skills.length > 0 &&
      t('Needs {skills}', { skills: task.skills.join(', ') })
  );

const describeOrder = (
  { items, amountDue, photoRequired }: Task,
  { currency }: Organisation
) =>
  joined(
    items.map(describeItem).join(', '),
    !!amountDue &&
      t('Collect {amount}', { amount: formatMoney(amountDue, currency) }),
    photoRequired && t('Photo required')
  );

function describeStop(
  task: Task,
  expectedMs: number | undefined,
  organisation: Organisation
): Omit<PrintedStop, 'needs'> {
  const { timezone } = organisation;
  const asked = task.signatureRequired ? t('Time and signature') : t('Time');
  return {
    number: task.routeIndex! + 1,
    address: task.address,
    details: joined(
      task.title,
      task.clientName,
      task.reference,
      describeHoursOn(task)
    ),
    notes: [
      describeOrder(task, organisation),
      task.standingNote,
      task.notes,
      task.clientNote &&
        t('From the client: {note}', { note: task.clientNote }),
    ]
      .filter(Boolean)
      .join('\n'),
    expected: expectedMs
      ? t('About {time}', { time: formatTime(expectedMs, timezone) })
      : '',
    window: formatDue(task, timezone) ?? '',
    work: t(
      '{type, select, pickup {{minutes} min pickup} service {{minutes} min service} other {{minutes} min delivery}}',
      { type: task.type, minutes: task.durationMin }
    ),
    load: describeLoad(task, organisation),
    signOff: isOpen(task.state) ? asked : stateLabels()[task.state],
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
    time: [...new Set(times.map(ms => formatTime(ms, timezone)))].join('–'),
  });
  const unlisted = new Map(
    day.tasks
      .filter(task => task.state !== 'cancelled')
      .map(task => [task.id, task])
  );

  const halves = otherHalves(day.tasks);
  const stopRow = (task: Task, expectedMs?: number): PrintedStop => ({
    ...describeStop(task, expectedMs, organisation),
    needs: describeNeeds(task, halves.get(task.id), timezone),
  });

  function rowOf(step: ForecastStep) {
    const times = [step.startMs, step.endMs];
    if (step.kind === 'break') return event(t('Break'), times);
    if (step.kind === 'reload') return event(t('Reload'), times, step.aboard);
    if (step.kind === 'end')
      return event(
        t('End at {address}', { address: endPlace!.address }),
        times
      );
    const task = unlisted.get(step.taskId)!;
    unlisted.delete(task.id);
    const expectedMs = forecast.arrivals.get(task.id)?.atMs;
    return stopRow(task, expectedMs);
  }

  const ahead = forecast.steps.map(rowOf);
  const [first] = forecast.steps;
  if (first && startPlace && day.begun.length === 0) {
    const leavesMs = first.startMs - first.waitMs - first.driveMs;
    const title = t('Leave {address}', { address: startPlace.address });
    ahead.unshift(event(title, [leavesMs], forecast.tripLoad));
  }
  const behind = [...unlisted.values()].map(task => stopRow(task));
  return [...behind, ...ahead];
}
